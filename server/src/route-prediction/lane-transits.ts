import { getLanes } from '../geography/lanes.js';
import { createUntimedTransit, type Transit } from './transit.js';

const LANE_VESSEL_KIND = { type: 'cargo', lengthM: null } as const;

/** Returns the bundled lanes as untimed transits, one for each direction of travel. */
export function createLaneTransits(): Transit[] {
  return getLanes().flatMap(({ id, waypoints, isOneWay }) => [
    createUntimedTransit(`lane-${id}`, waypoints, LANE_VESSEL_KIND),
    ...(isOneWay
      ? []
      : [createUntimedTransit(`lane-${id}-reversed`, waypoints.toReversed(), LANE_VESSEL_KIND)]),
  ]);
}
