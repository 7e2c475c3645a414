import { near, qualityFilter, type Station, stationsById } from '@neaps/tide-database';
import { sortBy } from 'es-toolkit';
import type { Coordinate } from '../common/geometry.js';
import { findNearestWater, isWakeBlocked } from '../geography/land.js';

const MAX_TIDE_STATION_DISTANCE_KM = 80;
/** Currents change from one headland to the next, so a station speaks only for its own channel. */
const MAX_CURRENT_STATION_DISTANCE_KM = 8;
const MAX_CANDIDATE_COUNT = 12;
/** A station across land ranks as if it were this many times as far away. */
const LAND_DISTANCE_FACTOR = 4;
/** Gauges stand on piers and riverbanks, which the coarse shoreline maps as land. */
const MAX_SHORE_DISTANCE_M = 1000;

export interface NearbyStation {
  station: Station;
  distanceM: number;
  isAcrossLand: boolean;
}

export function getStationCoordinate({ latitude, longitude }: Station): Coordinate {
  return { lat: latitude, lon: longitude };
}

/** Returns the height of mean sea level, about which the constituents oscillate, above chart datum. */
export function getDatumOffsetM({ datums, chart_datum: chartDatum }: Station): number | null {
  const chartDatumM = chartDatum ? datums[chartDatum] : undefined;
  return datums.MSL === undefined || chartDatumM === undefined ? null : datums.MSL - chartDatumM;
}

/** Returns the station whose constituents predict the current at `station`, which can be `station` itself. */
export function getCurrentReference(station: Station): Station | null {
  const referenceId = station.current?.offsets?.reference;
  const reference = referenceId ? stationsById.get(referenceId) : station;
  return reference?.harmonic_constituents.length ? reference : null;
}

/** In the United States only NOAA's stations count: the others there are mostly river gauges with derived datums. */
export function isUsableTideStation(station: Station): boolean {
  return (
    station.kind === 'tide' &&
    qualityFilter(station) &&
    station.license.commercial_use &&
    (station.country_code !== 'US' || isNoaaStation(station)) &&
    station.harmonic_constituents.length > 0 &&
    getDatumOffsetM(station) !== null
  );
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
  return sortBy(findNearbyStations(coordinate, MAX_TIDE_STATION_DISTANCE_KM, isUsableTideStation), [
    ({ distanceM, isAcrossLand }) => distanceM * (isAcrossLand ? LAND_DISTANCE_FACTOR : 1),
  ]);
}

export function findCurrentStation(coordinate: Coordinate): Station | null {
  const candidates = findNearbyStations(coordinate, MAX_CURRENT_STATION_DISTANCE_KM, isUsableCurrentStation);
  return candidates.find(({ isAcrossLand }) => !isAcrossLand)?.station ?? null;
}

function findNearbyStations(
  coordinate: Coordinate,
  maxDistanceKm: number,
  filter: (station: Station) => boolean,
): NearbyStation[] {
  const { lat, lon } = coordinate;
  return near({ lat, lon, maxDistance: maxDistanceKm, maxResults: MAX_CANDIDATE_COUNT, filter }).map(
    ([station, distanceKm]) => ({
      station,
      distanceM: distanceKm * 1000,
      isAcrossLand: hasLandBetween(station, coordinate),
    }),
  );
}

function hasLandBetween(station: Station, coordinate: Coordinate): boolean {
  const stationWater = findNearestWater(getStationCoordinate(station), MAX_SHORE_DISTANCE_M);
  // A station in a slough that the shoreline lacks shares its water only with a spot that is off the map too.
  return stationWater
    ? isWakeBlocked(stationWater, coordinate)
    : findNearestWater(coordinate, MAX_SHORE_DISTANCE_M) !== null;
}
