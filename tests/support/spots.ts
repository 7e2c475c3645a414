import { addSpot } from '@/spots/hooks/useSpots';
import type { NewSpot } from '@/spots/spot';

export function addTestSpot(overrides: Partial<NewSpot> = {}) {
  return addSpot({ name: 'West Point', lat: 47.662, lon: -122.4375, source: 'search', ...overrides })!;
}
