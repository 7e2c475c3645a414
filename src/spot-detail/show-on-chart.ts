import { router } from 'expo-router';
import { selectSpot } from '@/spots/hooks/useSpots';

export function showSpotOnChart(spotId: string): void {
  selectSpot(spotId);
  router.dismissAll();
  router.navigate('/');
}
