import type { Station } from '@neaps/tide-database';
import { LRUCache } from 'lru-cache';
import type { Coordinate } from '../common/geometry.js';
import { interpolateSeries, type TimeSeries } from '../common/time-series.js';
import { DAY_MS, RADIANS_PER_DEGREE } from '../common/units.js';
import { predictCurrent } from './current-prediction.js';
import { PredictionCache } from './prediction-cache.js';
import { findCurrentStation } from './stations.js';

/** A farther station says little about the water that a ship is in. */
const MAX_STATION_DISTANCE_KM = 4;
/** Positions that round alike, within about 1 km, share one search for a station. */
const CELLS_PER_DEG = 100;
const MAX_CACHED_CELL_COUNT = 50_000;
const MAX_CACHED_DAY_COUNT = 2000;

interface Cell {
  station: Station | null;
  /** The day that was read last. The passes of every spot read the same one. */
  day?: { startMs: number; curve: TimeSeries };
}

const cellsByKey = new LRUCache<number, Cell>({ max: MAX_CACHED_CELL_COUNT });
const dayPredictions = new PredictionCache(predictCurrent, MAX_CACHED_DAY_COUNT);

/** Returns the predicted tidal current along `courseDeg`: negative against it, and 0 with no station on the same water. */
export function getFollowingCurrentKn(position: Coordinate, timeMs: number, courseDeg: number): number {
  const cell = getCell(position);
  const { station } = cell;
  if (!station) return 0;
  const startMs = Math.floor(timeMs / DAY_MS) * DAY_MS;
  if (cell.day?.startMs !== startMs) {
    const { curve } = dayPredictions.getPrediction(station, { startMs, endMs: startMs + DAY_MS });
    cell.day = { startMs, curve };
  }
  const floodSpeedKn = interpolateSeries(cell.day.curve, timeMs) ?? 0;
  const directionDeg = floodSpeedKn > 0 ? station.current?.flood_direction : station.current?.ebb_direction;
  if (typeof directionDeg !== 'number') return 0;
  return Math.abs(floodSpeedKn) * Math.cos((courseDeg - directionDeg) * RADIANS_PER_DEGREE);
}

function getCell({ lat, lon }: Coordinate): Cell {
  const row = Math.round(lat * CELLS_PER_DEG);
  const column = Math.round(lon * CELLS_PER_DEG);
  const key = row * 360 * CELLS_PER_DEG + column;
  const cachedCell = cellsByKey.get(key);
  if (cachedCell) return cachedCell;

  const center = { lat: row / CELLS_PER_DEG, lon: column / CELLS_PER_DEG };
  const cell = { station: findCurrentStation(center, MAX_STATION_DISTANCE_KM) };
  cellsByKey.set(key, cell);
  return cell;
}
