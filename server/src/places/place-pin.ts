import { roundCoordinate } from '../common/geometry.js';
import { findCoverageRegion } from '../geography/coverage.js';
import { findNearestWater } from '../geography/land.js';
import type { Place } from './places.schemas.js';

/** A town's coordinate is its center, which can lie well back from its waterfront. */
const MAX_TOWN_SHIFT_M = 4000;
const MAX_FEATURE_SHIFT_M = 1000;

/** Moves a place onto the nearest water. Returns null when it is outside coverage or too far inland. */
export function movePlaceToWater(place: Place): Place | null {
  if (!findCoverageRegion(place)) return null;
  const water = findNearestWater(place, place.kind === 'town' ? MAX_TOWN_SHIFT_M : MAX_FEATURE_SHIFT_M);
  return water && findCoverageRegion(water) ? { ...place, ...roundCoordinate(water) } : null;
}
