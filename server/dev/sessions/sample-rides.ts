import { clamp } from 'es-toolkit';
import {
  type Coordinate,
  getBearingDeg,
  getDestination,
  getDistanceM,
  normalizeBearingDeg,
} from '../../src/common/geometry.js';
import { METERS_PER_SECOND_PER_KNOT, SECOND_MS } from '../../src/common/units.js';
import type { BoatFix } from '../../src/sessions/track-statistics.js';
import { TEST_HANDLES } from '../accounts/test-logins.js';

const MAX_TURN_DEG_PER_S = 2;
const ACCELERATION_KN_PER_S = 0.3;
/** Wider than the turning circle at the highest speed, so that the boat cannot orbit a waypoint. */
const WAYPOINT_RADIUS_M = 350;

export interface SampleRide {
  id: string;
  handle: string;
  daysAgo: number;
  isPublic: boolean;
  launch: Coordinate;
  waypoints: [lat: number, lon: number, speedKn: number][];
}

// prettier-ignore
export const SAMPLE_RIDES: SampleRide[] = [
  {
    id: '5e551000-0000-4000-8000-000000000001', handle: TEST_HANDLES.subscriber, daysAgo: 1, isPublic: true,
    launch: { lat: 47.6815, lon: -122.4135 },
    waypoints: [[47.682, -122.43, 9], [47.673, -122.455, 12], [47.66, -122.462, 21], [47.648, -122.448, 11], [47.642, -122.462, 5], [47.66, -122.47, 13], [47.674, -122.462, 12], [47.686, -122.445, 18], [47.685, -122.41, 9]],
  },
  {
    id: '5e551000-0000-4000-8000-000000000002', handle: TEST_HANDLES.subscriber, daysAgo: 4, isPublic: false,
    launch: { lat: 47.6255, lon: -122.392 },
    waypoints: [[47.616, -122.405, 14], [47.612, -122.435, 12], [47.613, -122.462, 10], [47.623, -122.465, 4], [47.62, -122.44, 19], [47.624, -122.398, 8]],
  },
  {
    id: '5e551000-0000-4000-8000-000000000003', handle: TEST_HANDLES.subscriber, daysAgo: 9, isPublic: false,
    launch: { lat: 47.806, lon: -122.398 },
    waypoints: [[47.8, -122.42, 17], [47.796, -122.45, 11], [47.784, -122.44, 6], [47.792, -122.42, 13], [47.802, -122.398, 7]],
  },
  {
    id: '5e551000-0000-4000-8000-000000000004', handle: TEST_HANDLES.rider, daysAgo: 2, isPublic: true,
    launch: { lat: 47.592, lon: -122.398 },
    waypoints: [[47.598, -122.415, 16], [47.6, -122.45, 12], [47.588, -122.462, 5], [47.583, -122.44, 11], [47.588, -122.408, 15]],
  },
];

/** Drives through the waypoints with a boat's rates of turn and acceleration, one fix a second. */
export function simulateRide({ launch, waypoints }: SampleRide, startMs: number): BoatFix[] {
  let boat = { ...launch, timeMs: startMs, speedKn: 0 };
  let courseDeg: number | undefined;
  const fixes = [boat];
  for (const [lat, lon, targetSpeedKn] of waypoints) {
    while (getDistanceM(boat, { lat, lon }) > WAYPOINT_RADIUS_M) {
      const bearingDeg = getBearingDeg(boat, { lat, lon });
      courseDeg ??= bearingDeg;
      const errorDeg = normalizeBearingDeg(bearingDeg - courseDeg + 180) - 180;
      courseDeg += clamp(errorDeg / 30, -MAX_TURN_DEG_PER_S, MAX_TURN_DEG_PER_S);
      const speedKn =
        boat.speedKn + clamp(targetSpeedKn - boat.speedKn, -ACCELERATION_KN_PER_S, ACCELERATION_KN_PER_S);
      const position = getDestination(boat, speedKn * METERS_PER_SECOND_PER_KNOT, courseDeg);
      boat = { ...position, timeMs: boat.timeMs + SECOND_MS, speedKn };
      fixes.push(boat);
    }
  }
  return fixes;
}
