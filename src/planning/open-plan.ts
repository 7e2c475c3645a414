import { router } from 'expo-router';

export function openWeek(spotId: string): void {
  router.push({ pathname: '/week/[spotId]', params: { spotId } });
}

export function openDay(spotId: string, date: string): void {
  router.push({ pathname: '/day/[spotId]', params: { spotId, date } });
}
