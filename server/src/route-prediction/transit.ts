import type { LonLat } from '../common/geometry.js';
import type { VesselKind } from '../vessels/vessel-classes.js';
import { PackedTrack } from './packed-track.js';

/** A path that a vessel took, or a lane. */
export interface Transit extends VesselKind {
  id: string;
  /** Null for an untimed route, whose points have no time or speed. */
  mmsi: number | null;
  track: PackedTrack;
}

export interface RecordedTransit extends Transit {
  mmsi: number;
  beamM: number | null;
  /** As last reported during the transit. */
  draughtM: number | null;
}

export function isTimed({ mmsi }: Transit): boolean {
  return mmsi !== null;
}

export function createUntimedTransit(
  id: string,
  waypoints: readonly LonLat[],
  { type, lengthM }: VesselKind,
): Transit {
  const points = waypoints.map(([lon, lat]) => ({ timeMs: 0, lat, lon, speedKn: 0 }));
  return { id, mmsi: null, type, lengthM, track: PackedTrack.fromPoints(points) };
}
