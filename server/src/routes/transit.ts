import type { LonLat } from '../common/geometry.js';
import type { VesselDetails } from '../vessels/vessel.js';
import { PackedTrack } from './packed-track.js';

/** A longer passenger vessel is a cruise ship, which uses the shipping lanes. */
const MAX_FERRY_LENGTH_M = 200;

export type VesselKind = Pick<VesselDetails, 'type' | 'lengthM'>;

/** A path that a vessel took, or a lane. */
export interface Transit extends VesselKind {
  id: string;
  /** Null for an untimed route, whose points have no time or speed. */
  mmsi: number | null;
  track: PackedTrack;
}

export interface RecordedTransit extends Transit {
  mmsi: number;
}

export function isTimed({ mmsi }: Transit): boolean {
  return mmsi !== null;
}

/** Ferries shuttle between terminals and ships run between the sea and a berth, so neither predicts the other. */
export function isShuttle({ type, lengthM }: VesselKind): boolean {
  return type === 'ferry' || (type === 'passenger' && (lengthM ?? 0) <= MAX_FERRY_LENGTH_M);
}

export function createUntimedTransit(
  id: string,
  waypoints: readonly LonLat[],
  { type, lengthM }: VesselKind,
): Transit {
  const points = waypoints.map(([lon, lat]) => ({ timeMs: 0, lat, lon, speedKn: 0 }));
  return { id, mmsi: null, type, lengthM, track: PackedTrack.fromPoints(points) };
}
