import { range } from 'es-toolkit';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/common/units.js';
import { PackedTrack } from '../../src/route-prediction/packed-track.js';
import type { RecordedTransit } from '../../src/route-prediction/transit.js';
import { HISTORY_DAY_COUNT } from '../../src/weekly-forecast/heard-hours.js';
import { type FleetVessel, getFleetRecord } from '../feed/fleet-vessel.js';

const POINT_INTERVAL_MS = 5 * MINUTE_MS;
/** The recorder ends the transit of a ship that never stops after this long. */
const MAX_TRANSIT_DURATION_MS = 12 * HOUR_MS;

/** Returns the four weeks of `ship` before `nowMs`. It repeats one cycle, so its transits share their points. */
export function createPastTransits(ship: FleetVessel, nowMs: number): RecordedTransit[] {
  const { mmsi, type, lengthM = null, beamM = null, draughtM = null } = ship.details;
  const durationMs = Math.round(
    Math.max(1, Math.floor(MAX_TRANSIT_DURATION_MS / ship.cycleMs)) * ship.cycleMs,
  );
  const lastStartMs = Math.round(nowMs - ((nowMs - ship.cycleStartMs) % ship.cycleMs) - durationMs);
  const points = range(lastStartMs, lastStartMs + durationMs, POINT_INTERVAL_MS).flatMap((timeMs) => {
    const { lat = null, lon = null, sog } = getFleetRecord(ship, timeMs) ?? {};
    return lat === null || lon === null ? [] : { timeMs, lat, lon, speedKn: sog ?? 0 };
  });
  const { bytes } = PackedTrack.fromPoints(points);
  return range(lastStartMs, nowMs - HISTORY_DAY_COUNT * DAY_MS, -durationMs).map((startMs) => ({
    id: `${mmsi}-${startMs}`,
    mmsi,
    type: type ?? 'cargo',
    lengthM,
    beamM,
    draughtM,
    track: new PackedTrack(startMs, bytes),
  }));
}
