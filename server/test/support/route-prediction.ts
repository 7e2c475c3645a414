import { range } from 'es-toolkit';
import { type Coordinate, getDestination } from '../../src/common/geometry.js';
import { METERS_PER_SECOND_PER_KNOT, MINUTE_MS } from '../../src/common/units.js';
import { UNKNOWN_DETAILS, type Vessel } from '../../src/vessels/vessel.js';

/** Open water inside the coverage, far from land and from every bundled lane. */
export const OFFSHORE_START = { lat: 47.3, lon: -124.9 };

export interface Leg {
  cog: number;
  sog: number;
  minutes: number;
}

/** North for 20 min, then east for 30 min, at 15 kn. */
export const DOGLEG: Leg[] = [
  { cog: 0, sog: 15, minutes: 20 },
  { cog: 90, sog: 15, minutes: 30 },
];

export type VoyageOptions = Partial<Vessel> & { start?: Coordinate; startMs?: number };

/** Returns a report for each minute of the voyage, and one at its end. */
export function createReports(
  legs: Leg[],
  { start = OFFSHORE_START, startMs = 0, ...overrides }: VoyageOptions = {},
): Vessel[] {
  const minuteLegs = legs.flatMap((leg) => range(leg.minutes).map(() => leg));
  let position = start;
  return [...minuteLegs, legs.at(-1)!].map(({ cog, sog }, minute) => {
    const report: Vessel = {
      ...UNKNOWN_DETAILS,
      mmsi: 366_000_100,
      name: 'TEST VOYAGER',
      type: 'cargo',
      lengthM: 300,
      beamM: 40,
      timeMs: startMs + minute * MINUTE_MS,
      lat: position.lat,
      lon: position.lon,
      sog,
      cog,
      heading: cog,
      ...overrides,
    };
    position = getDestination(position, sog * METERS_PER_SECOND_PER_KNOT * 60, cog);
    return report;
  });
}

export function formatMarineCadastre(reports: Vessel[]) {
  const rows = reports.map(({ mmsi, timeMs, lat, lon, sog, cog, lengthM }) =>
    [mmsi, new Date(timeMs).toISOString().slice(0, 19), lat, lon, sog, cog, 70, lengthM].join(),
  );
  return ['MMSI,BaseDateTime,LAT,LON,SOG,COG,VesselType,Length', ...rows].join('\n');
}
