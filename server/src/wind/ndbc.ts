import { zipObject } from 'es-toolkit';
import type { Coordinate } from '../common/geometry.js';
import { coordinateSchema, timeSchema } from '../common/schemas.js';
import { getKnotsPerUnit, toDirectionDeg, toSpeedKn } from './wind-units.js';

/** `latest_obs` has about 900 lines. `realtime2` has up to 11,000, the newest first, of which only the first matter. */
const MAX_LINE_COUNT = 2000;
const STATION_ID_PATTERN = /^[A-Z0-9]{4,8}$/;

export interface NdbcObservation {
  stationId: string;
  /** `null` in `realtime2` files, which have no position. */
  position: Coordinate | null;
  timeMs: number;
  /** `null` at a buoy with no anemometer. */
  speedKn: number | null;
  gustKn: number | null;
  directionDeg: number | null;
}

/**
 * Reads NDBC `latest_obs` or `realtime2` text by its column names, and skips damaged lines. A `realtime2` file
 * does not name its station, so its rows get `fileStationId`.
 */
export function parseNdbcObservations(text: string, fileStationId: string): NdbcObservation[] {
  const [names = [], unitLabels = [], ...rows] = text
    .split('\n', MAX_LINE_COUNT)
    .map((line) => line.trim())
    .filter(Boolean)
    .map((line) => line.replace(/^#/, '').split(/\s+/));
  if (!names.includes('WSPD')) throw new Error('Not NDBC observations: the first line has no WSPD column');
  const knotsPerUnit = getKnotsPerUnit(unitLabels[names.indexOf('WSPD')], 'WSPD');

  return rows
    .filter((cells) => cells.length === names.length)
    .flatMap((cells) => {
      const row: Record<string, string | undefined> = zipObject(names, cells);
      const stationId = (row.STN ?? fileStationId).toUpperCase();
      const time = timeSchema.safeParse(`${row.YYYY ?? row.YY}-${row.MM}-${row.DD}T${row.hh}:${row.mm}:00Z`);
      if (!time.success || !STATION_ID_PATTERN.test(stationId)) return [];
      const position = coordinateSchema.safeParse({ lat: parseCell(row.LAT), lon: parseCell(row.LON) });
      return {
        stationId,
        position: position.data ?? null,
        timeMs: Date.parse(time.data),
        speedKn: toSpeedKn(parseCell(row.WSPD), knotsPerUnit),
        gustKn: toSpeedKn(parseCell(row.GST), knotsPerUnit),
        directionDeg: toDirectionDeg(parseCell(row.WDIR)),
      };
    });
}

/** NDBC writes `MM` for a missing value. */
function parseCell(cell: string | undefined): number | null {
  const value = Number(cell);
  return Number.isFinite(value) ? value : null;
}
