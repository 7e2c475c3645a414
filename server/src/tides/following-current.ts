import type { Station } from '@neaps/tide-database';
import { round } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Coordinate } from '../common/geometry.js';
import { interpolateSeries } from '../common/time-series.js';
import { DAY_MS, RADIANS_PER_DEGREE } from '../common/units.js';
import { predictCurrent } from './current-prediction.js';
import { PredictionCache } from './prediction-cache.js';
import { findCurrentStation } from './stations.js';

/** A farther station says little about the water that a ship is in. */
const MAX_STATION_DISTANCE_KM = 4;
/** Positions that round alike, within about 1 km, share one search for a station. */
const CELL_DECIMALS = 2;
const MAX_CACHED_CELL_COUNT = 50_000;
const MAX_CACHED_DAY_COUNT = 2000;

const stationsByCell = new LRUCache<string, { station: Station | null }>({ max: MAX_CACHED_CELL_COUNT });
const dayPredictions = new PredictionCache(predictCurrent, MAX_CACHED_DAY_COUNT);

/** Returns the predicted tidal current along `courseDeg`: negative against it, and 0 with no station on the same water. */
export function getFollowingCurrentKn(position: Coordinate, timeMs: number, courseDeg: number): number {
  const station = findStationOfCell(position);
  if (!station) return 0;
  const startMs = Math.floor(timeMs / DAY_MS) * DAY_MS;
  const { curve } = dayPredictions.getPrediction(station, { startMs, endMs: startMs + DAY_MS });
  const floodSpeedKn = interpolateSeries(curve, timeMs) ?? 0;
  const directionDeg = floodSpeedKn > 0 ? station.current?.flood_direction : station.current?.ebb_direction;
  if (typeof directionDeg !== 'number') return 0;
  return Math.abs(floodSpeedKn) * Math.cos((courseDeg - directionDeg) * RADIANS_PER_DEGREE);
}

function findStationOfCell({ lat, lon }: Coordinate): Station | null {
  const center = { lat: round(lat, CELL_DECIMALS), lon: round(lon, CELL_DECIMALS) };
  const key = `${center.lat},${center.lon}`;
  const cachedEntry = stationsByCell.get(key);
  if (cachedEntry) return cachedEntry.station;

  const station = findCurrentStation(center, MAX_STATION_DISTANCE_KM);
  stationsByCell.set(key, { station });
  return station;
}
