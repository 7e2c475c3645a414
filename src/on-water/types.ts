import type { Schemas } from '@/api/client';
import type { Coordinate } from '@/geometry/coordinates';
import type { Vector } from './geometry/vectors';

// The API's vectors have exactly two items, which the generated `number[]` does not say.
type OnWaterWakeResponse = Schemas['OnWaterWake'];
type WarningZoneResponse = Schemas['WarningZone'];
type OnWaterVesselResponse = Schemas['OnWaterVessel'];

export interface OnWaterWake extends OnWaterWakeResponse {
  lineEnds: Vector[];
  waitBands: Vector[][];
}

export interface WarningZone extends WarningZoneResponse {
  polygon: Vector[];
}

export type ZoneKind = WarningZone['kind'];

export interface OnWaterVessel extends OnWaterVesselResponse {
  velocityMPerS: Vector;
  hullOutline: Vector[];
  standOffZone: Vector[];
  bowZone: Vector[] | null;
  zoneOutline: Vector[];
  warningZones: WarningZone[];
  wake: OnWaterWake | null;
}

/** The last response from the server. */
export interface Traffic {
  feedStatus: Schemas['FeedStatus'];
  vessels: OnWaterVessel[];
  receivedAtMs: number;
  /** Add it to the device's time to get the server's. */
  serverClockOffsetMs: number;
}

/** The boat's last usable GPS fix. */
export interface BoatFix extends Coordinate {
  timeMs: number;
  speedMPerS: number;
  /** Null until the boat has moved. A stopped boat keeps its last course. */
  courseDeg: number | null;
}
