import { router } from 'expo-router';
import type { Coordinate } from '@/geometry/coordinates';

/** Opens the feedback form with the location filled in. */
export function openCoverageRequest({ lat, lon }: Coordinate): void {
  router.push({ pathname: '/feedback', params: { lat: lat.toFixed(4), lon: lon.toFixed(4) } });
}
