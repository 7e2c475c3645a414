import type { Station } from '@neaps/tide-database';
import { HttpStatus, Injectable } from '@nestjs/common';
import { range } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { Clock } from '../common/clock.js';
import type { Coordinate } from '../common/geometry.js';
import { interpolateSeries, type TimeSeries } from '../common/time-series.js';
import { addDays, getLocalDate, getTimeZone, parseLocalTime } from '../common/time-zones.js';
import { DAY_MS, METERS_PER_FOOT } from '../common/units.js';
import { FieldErrorException } from '../http/field-error.exception.js';
import { predictCurrent } from './current-prediction.js';
import { getAlmanacDay } from './daylight.js';
import { PredictionCache } from './prediction-cache.js';
import {
  findCurrentStation,
  findDefaultTideStation,
  findTideStationById,
  findTideStations,
  getStationCoordinate,
} from './stations.js';
import { predictTide } from './tide-prediction.js';
import { toCurrentResponse, toDayResponse, toStationResponse, toTideResponse } from './tides-response.js';
import type { TidesQuery, TidesResponse, TideStationsResponse } from './tides.schemas.js';

/** The first day is partly over, so 30 whole days ahead take 31. */
const DAY_COUNT = 31;
const MAX_CACHED_COORDINATE_COUNT = 50_000;
const MAX_CACHED_DAY_COUNT = 4000;
/** A month takes about 60 KB. */
const MAX_CACHED_MONTH_COUNT = 100;

@Injectable()
export class TidesService {
  private readonly defaultStations = new LRUCache<string, { station: Station | null }>({
    max: MAX_CACHED_COORDINATE_COUNT,
  });
  private readonly dayPredictions = new PredictionCache(predictTide, MAX_CACHED_DAY_COUNT);
  private readonly tidePredictions = new PredictionCache(predictTide, MAX_CACHED_MONTH_COUNT);
  private readonly currentPredictions = new PredictionCache(predictCurrent, MAX_CACHED_MONTH_COUNT);

  constructor(private readonly clock: Clock) {}

  /** Returns feet above chart datum, or `null` with no station in range. An unknown `stationId` counts as none. */
  getTideHeightFt(coordinate: Coordinate, stationId: string | null, timeMs: number): number | null {
    const station = this.selectStation(coordinate, stationId);
    const heightM = station && interpolateSeries(this.getDayCurve(station, timeMs), timeMs);
    return heightM === null ? null : heightM / METERS_PER_FOOT;
  }

  getTides(query: TidesQuery): TidesResponse {
    const coordinate = getQueryCoordinate(query);
    const timeZone = getTimeZone(coordinate);
    const firstDate = this.getFirstDate(query.start, timeZone);
    const timeRange = {
      startMs: parseLocalTime(firstDate, '00:00', timeZone),
      endMs: parseLocalTime(addDays(firstDate, DAY_COUNT), '00:00', timeZone),
    };
    const station = this.selectStation(coordinate, query.stationId ?? null);
    const currentStation = findCurrentStation(coordinate);
    return {
      timeZone,
      ...(station
        ? toTideResponse(station, coordinate, this.tidePredictions.getPrediction(station, timeRange))
        : { station: null, curve: null, extremes: [] }),
      current:
        currentStation &&
        toCurrentResponse(
          currentStation,
          coordinate,
          this.currentPredictions.getPrediction(currentStation, timeRange),
        ),
      days: range(DAY_COUNT).map((dayIndex) =>
        toDayResponse(getAlmanacDay(coordinate, addDays(firstDate, dayIndex), timeZone)),
      ),
    };
  }

  getNearbyStations(coordinate: Coordinate): TideStationsResponse {
    return {
      stations: findTideStations(coordinate).map(({ station, isAcrossLand }) => ({
        ...toStationResponse(station, coordinate),
        isAcrossLand,
      })),
    };
  }

  private getFirstDate(start: string | undefined, timeZone: string): string {
    if (start === undefined) return getLocalDate(this.clock.getTimeMs(), timeZone);
    return start.includes('T') ? getLocalDate(Date.parse(start), timeZone) : start;
  }

  /** A saved `stationId` can be missing from a later release of the database; its spot then gets the default. */
  private selectStation(coordinate: Coordinate, stationId: string | null): Station | null {
    const chosenStation = stationId ? findTideStationById(stationId) : null;
    if (chosenStation) return chosenStation;
    const key = `${coordinate.lat},${coordinate.lon}`;
    const entry = this.defaultStations.get(key) ?? {
      station: findDefaultTideStation(coordinate),
    };
    this.defaultStations.set(key, entry);
    return entry.station;
  }

  private getDayCurve(station: Station, timeMs: number): TimeSeries {
    const startMs = Math.floor(timeMs / DAY_MS) * DAY_MS;
    return this.dayPredictions.getPrediction(station, { startMs, endMs: startMs + DAY_MS }).curve;
  }
}

function getQueryCoordinate({ lat, lon, stationId }: TidesQuery): Coordinate {
  if (lat !== undefined && lon !== undefined) return { lat, lon };
  if (lat !== undefined || lon !== undefined || stationId === undefined) {
    throw new FieldErrorException({ [lat === undefined ? 'lat' : 'lon']: 'give lat and lon, or stationId' });
  }
  const station = findTideStationById(stationId);
  if (!station) throw new FieldErrorException({ stationId: 'is not a tide station' }, HttpStatus.NOT_FOUND);
  return getStationCoordinate(station);
}
