import { pick } from 'es-toolkit';
import { z } from 'zod';
import { type Coordinate, getDestination, normalizeBearingDeg } from '../../src/common/geometry.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/common/units.js';
import { normalizePosition } from '../../src/vessels/ais-values.js';
import { advanceFix, VESSEL_TYPES } from '../../src/vessels/vessel.js';
import { getWakeDelayS } from '../../src/wakes/wake-model.js';
import { getReportTimes, type RecordSource } from './record-source.js';

const VOYAGE_DURATION_MS = 4 * HOUR_MS;

/** Numbers are coerced because the control page posts strings. */
export const shipRequestSchema = z.object({
  lat: z.coerce.number().min(-90).max(90),
  lon: z.coerce.number().min(-180).max(180),
  /** When set, the ship passes `lat`, `lon` after this many minutes. Otherwise it is there now. */
  passInMinutes: z.coerce.number().default(0),
  /** Replaces `passInMinutes`: the wake reaches `lat`, `lon` after this many minutes. */
  arrivalInMinutes: z.coerce.number().optional(),
  /** How far `lat`, `lon` lies from the track: to starboard when positive, to port when negative. */
  distanceM: z.coerce.number().default(0),
  sog: z.coerce.number().min(0).default(18),
  cog: z.coerce.number().min(0).default(0),
  mmsi: z.coerce.number().int().positive().optional(),
  name: z.string().default('PACIFIC TRIAL'),
  type: z.enum(VESSEL_TYPES).default('cargo'),
  lengthM: z.coerce.number().nullable().default(300),
  beamM: z.coerce.number().nullable().default(42),
  draughtM: z.coerce.number().optional(),
  destination: z.string().optional(),
  navigationalStatus: z.coerce.number().optional(),
  aisShipType: z.coerce.number().optional(),
  /** Minutes of track that the ship reports for the time before its injection. */
  historyMinutes: z.coerce.number().min(0).max(1440).default(0),
  /** Each fix is this old when the feed delivers it. */
  fixAgeS: z.coerce.number().min(0).default(0),
});

export type ShipRequest = Partial<z.infer<typeof shipRequestSchema>> & Coordinate;

export interface InjectedShip {
  mmsi: number;
  passTimeMs: number;
  /** When the wake reaches the requested point, by the wake model. */
  arrivalTimeMs: number;
  getRecords: RecordSource;
}

/** Creates a ship that keeps its course and speed for four hours. */
export function createInjectedShip(request: ShipRequest, defaultMmsi: number, nowMs: number): InjectedShip {
  const ship = shipRequestSchema.parse(request);
  const { mmsi = defaultMmsi, name, type, lengthM, beamM, sog, cog, distanceM } = ship;
  const wakeDelayMs = sog > 0 ? getWakeDelayS(sog, Math.abs(distanceM)) * SECOND_MS : 0;
  const passTimeMs =
    ship.arrivalInMinutes === undefined
      ? nowMs + ship.passInMinutes * MINUTE_MS
      : nowMs + ship.arrivalInMinutes * MINUTE_MS - wakeDelayMs;
  const passPoint = getDestination(ship, distanceM, normalizeBearingDeg(cog - 90));
  // With a "not available" speed or course the ship stays at its pass point.
  const passFix = normalizePosition({ ...passPoint, timeMs: passTimeMs, sog, cog });
  if (!passFix) throw new Error(`distanceM ${distanceM} puts the ship off the globe`);
  let hasReported = false;

  const getRecords: RecordSource = (fromMs, toMs) => {
    const startMs = hasReported ? fromMs : nowMs - ship.historyMinutes * MINUTE_MS;
    hasReported = true;
    return getReportTimes(startMs, toMs)
      .filter((timeMs) => timeMs <= nowMs + VOYAGE_DURATION_MS)
      .map((timeMs) => timeMs - ship.fixAgeS * SECOND_MS)
      .map((timeMs) => ({
        mmsi,
        name,
        type,
        lengthM,
        beamM,
        ...pick(ship, ['draughtM', 'destination', 'navigationalStatus', 'aisShipType']),
        sog,
        cog,
        heading: cog,
        ...advanceFix(passFix, timeMs),
        updatedAt: new Date(timeMs).toISOString(),
      }));
  };
  return { mmsi, passTimeMs, arrivalTimeMs: passTimeMs + wakeDelayMs, getRecords };
}
