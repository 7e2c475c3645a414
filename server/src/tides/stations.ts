import { near, qualityFilter, type Station, stationsById } from '@neaps/tide-database';
import { memoize, sortBy, sumBy } from 'es-toolkit';
import { type Coordinate, getDistanceM } from '../common/geometry.js';
import { getDatumOffsetM } from './chart-datum.js';
import { getWaterDistanceM } from './water-distance.js';

const MAX_TIDE_STATION_DISTANCE_KM = 80;
/** Currents change from one headland to the next, so a station is valid only in its own channel. */
const MAX_CURRENT_STATION_DISTANCE_KM = 8;
const MAX_CANDIDATE_COUNT = 12;
const DAILY_CONSTITUENT_NAMES = new Set(['M2', 'S2', 'K1', 'O1']);
const MIN_DAILY_AMPLITUDE_M = 0.01;
/** A station across land ranks as if it were this many times as far away. */
const LAND_DISTANCE_FACTOR = 5;

export interface NearbyStation {
  station: Station;
  isAcrossLand: boolean;
  /** The distance by water, or the penalized direct distance for a station across land. */
  rankDistanceM: number;
}

export function getStationCoordinate({ latitude, longitude }: Station): Coordinate {
  return { lat: latitude, lon: longitude };
}

/** Returns the station whose constituents predict the current at `station`, which can be `station` itself. */
export function getCurrentReference(station: Station): Station | null {
  const referenceId = station.current?.offsets?.reference;
  const reference = referenceId ? stationsById.get(referenceId) : station;
  return reference?.harmonic_constituents.length ? reference : null;
}

/** In the United States only NOAA's stations count: the others there are mostly river gauges with derived datums. */
export const isUsableTideStation = memoize(
  (station: Station): boolean =>
    station.kind === 'tide' &&
    qualityFilter(station) &&
    station.license.commercial_use &&
    (station.country_code !== 'US' || isNoaaStation(station)) &&
    hasDailyTide(station) &&
    getDatumOffsetM(station) !== null,
  { getCacheKey: ({ id }) => id },
);

/** False for a station without constituents, and for a lake gauge whose only cycle is the seasons. */
function hasDailyTide(station: Station): boolean {
  const constituents = station.harmonic_constituents.filter(({ name }) => DAILY_CONSTITUENT_NAMES.has(name));
  return sumBy(constituents, ({ amplitude }) => amplitude) >= MIN_DAILY_AMPLITUDE_M;
}

export function isUsableCurrentStation(station: Station): boolean {
  return station.kind === 'current' && getCurrentReference(station) !== null;
}

export function isNoaaStation(station: Station): boolean {
  return station.id.startsWith('noaa/');
}

/** Takes a database id such as `noaa/9447130`, or NOAA's own number. */
export function findTideStationById(stationId: string): Station | null {
  const station = stationsById.get(stationId) ?? stationsById.get(`noaa/${stationId}`);
  return station && isUsableTideStation(station) ? station : null;
}

/** Lists the tide stations that can serve `coordinate`, the best first. */
export function findTideStations(coordinate: Coordinate): NearbyStation[] {
  const candidates = findCandidates(coordinate, MAX_TIDE_STATION_DISTANCE_KM, isUsableTideStation);
  return sortBy(
    candidates.map((candidate) => rankStation(candidate, coordinate)),
    ['rankDistanceM'],
  );
}

/** Returns the first of `findTideStations`, without the land tests for stations that are too far to win. */
export function findDefaultTideStation(coordinate: Coordinate): Station | null {
  let best: NearbyStation | null = null;
  for (const candidate of findCandidates(coordinate, MAX_TIDE_STATION_DISTANCE_KM, isUsableTideStation)) {
    if (best && getDistanceM(coordinate, getStationCoordinate(candidate)) > best.rankDistanceM) break;
    const ranked = rankStation(candidate, coordinate);
    if (!best || ranked.rankDistanceM < best.rankDistanceM) best = ranked;
  }
  return best?.station ?? null;
}

export function findCurrentStation(
  coordinate: Coordinate,
  maxDistanceKm = MAX_CURRENT_STATION_DISTANCE_KM,
): Station | null {
  const candidates = findCandidates(coordinate, maxDistanceKm, isUsableCurrentStation);
  return candidates.find((candidate) => !rankStation(candidate, coordinate).isAcrossLand) ?? null;
}

/** Sorted by direct distance. */
function findCandidates(
  { lat, lon }: Coordinate,
  maxDistanceKm: number,
  filter: (station: Station) => boolean,
): Station[] {
  const matches = near({ lat, lon, maxDistance: maxDistanceKm, maxResults: MAX_CANDIDATE_COUNT, filter });
  return matches.map(([station]) => station);
}

function rankStation(station: Station, coordinate: Coordinate): NearbyStation {
  const stationCoordinate = getStationCoordinate(station);
  const waterDistanceM = getWaterDistanceM(coordinate, stationCoordinate);
  return {
    station,
    isAcrossLand: waterDistanceM === null,
    rankDistanceM: waterDistanceM ?? getDistanceM(coordinate, stationCoordinate) * LAND_DISTANCE_FACTOR,
  };
}
