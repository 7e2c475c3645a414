import type { BoundingBox } from '../common/geometry.js';
import { isInBox } from '../geography/boxes.js';
import { getBundledPlaces } from './bundled-places.js';
import type { Place } from './places.schemas.js';

/** More than a close view and its margin contain. */
const MAX_LANDMARK_COUNT = 300;

/** Returns the named shore features in `bbox`. Towns are omitted, since a phone's base map labels them. */
export function findLandmarks(bbox: BoundingBox): Place[] {
  return getBundledPlaces()
    .filter((place) => place.kind !== 'town' && isInBox(place, bbox))
    .slice(0, MAX_LANDMARK_COUNT);
}
