import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Station } from '@neaps/tide-database';
import { HttpStatus, Injectable } from '@nestjs/common';
import { range } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { Clock } from '../common/clock.js';
import type { Coordinate } from '../common/geometry.js';
import { SerialQueue } from '../common/serial-queue.js';
import { interpolateSeries, type TimeSeries } from '../common/time-series.js';
import { addDays, getLocalDate, getTimeZone, parseLocalTime } from '../common/time-zones.js';
import { DAY_MS, METERS_PER_FOOT } from '../common/units.js';
import { FieldErrorException } from '../http/field-error.exception.js';
import { getFilterDatumM } from './chart-datum.js';
import { predictCurrent } from './current-prediction.js';
import { getAlmanacDay } from './daylight.js';
import { precomputeHarmonicDays, type TimeRange } from './harmonic-days.js';
import { PredictionCache } from './prediction-cache.js';
import {
  findCurrentStation,
  findDefaultTideStation,
  findTideStationById,
  findTideStations,
  getCurrentReference,
  getStationCoordinate,
} from './stations.js';
import { predictTide, type TidePrediction } from './tide-prediction.js';
import { toCurrentResponse, toDayResponse, toStationResponse, toTideResponse } from './tides-response.js';
import type { TidesQuery, TidesResponse, TideStationsResponse } from './tides.schemas.js';

/** The first day is partly over, so 30 whole days ahead take 31. */
const DAY_COUNT = 31;
const MAX_CACHED_COORDINATE_COUNT = 50_000;
const MAX_CACHED_DAY_COUNT = 4000;

export interface StationTide extends TidePrediction {
  /** Subtract it from a height to compare that with a spot's tide filter. */
  filterDatumM: number;
}

@Injectable()
export class TidesService {
  private readonly defaultStations = new LRUCache<string, { station: Station | null }>({
    max: MAX_CACHED_COORDINATE_COUNT,
  });
  private readonly dayPredictions = new PredictionCache(predictTide, MAX_CACHED_DAY_COUNT);
  private readonly requestQueue = new SerialQueue();

  constructor(private readonly clock: Clock) {}

  /**
   * Returns the tide in feet above the zero of tide filters, or `null` with no station in range. An unknown
   * `stationId` counts as none.
   */
  getFilterHeightFt(coordinate: Coordinate, stationId: string | null, timeMs: number): number | null {
    const station = this.selectStation(coordinate, stationId);
    if (!station) return null;
    const heightM = interpolateSeries(this.getDayCurve(station, timeMs), timeMs);
    return heightM === null ? null : (heightM - getFilterDatumM(station)) / METERS_PER_FOOT;
  }

  /** Returns the curve and extremes in meters above chart datum, or `null` with no station in range. */
  async getTidePrediction(
    coordinate: Coordinate,
    stationId: string | null,
    timeRange: TimeRange,
  ): Promise<StationTide | null> {
    const station = this.selectStation(coordinate, stationId);
    return (
      station && {
        ...(await predictTideInSlices(station, timeRange)),
        filterDatumM: getFilterDatumM(station),
      }
    );
  }

  getTides(query: TidesQuery): Promise<TidesResponse> {
    const coordinate = getQueryCoordinate(query);
    return this.requestQueue.runTask(() => this.computeTides(coordinate, query));
  }

  getNearbyStations(coordinate: Coordinate): Promise<TideStationsResponse> {
    return this.requestQueue.runTask(() => ({
      stations: findTideStations(coordinate).map(({ station, isAcrossLand }) => ({
        ...toStationResponse(station, coordinate),
        isAcrossLand,
      })),
    }));
  }

  private async computeTides(coordinate: Coordinate, query: TidesQuery): Promise<TidesResponse> {
    const timeZone = getTimeZone(coordinate);
    const firstDate = this.getFirstDate(query.start, timeZone);
    const timeRange = {
      startMs: parseLocalTime(firstDate, '00:00', timeZone),
      endMs: parseLocalTime(addDays(firstDate, DAY_COUNT), '00:00', timeZone),
    };
    const station = this.selectStation(coordinate, query.stationId ?? null);
    await yieldToEventLoop();
    const tide =
      station && toTideResponse(station, coordinate, await predictTideInSlices(station, timeRange));
    await yieldToEventLoop();
    const current = await computeCurrent(coordinate, timeRange);
    await yieldToEventLoop();
    const days = range(DAY_COUNT).map((dayIndex) =>
      toDayResponse(getAlmanacDay(coordinate, addDays(firstDate, dayIndex), timeZone)),
    );
    await yieldToEventLoop();
    return { timeZone, ...(tide ?? { station: null, curve: null, extremes: [] }), current, days };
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

async function predictTideInSlices(station: Station, timeRange: TimeRange): Promise<TidePrediction> {
  await precomputeHarmonicDays(station, timeRange);
  return predictTide(station, timeRange);
}

async function computeCurrent(
  coordinate: Coordinate,
  timeRange: TimeRange,
): Promise<TidesResponse['current']> {
  const station = findCurrentStation(coordinate);
  const referenceStation = station && getCurrentReference(station);
  if (!station || !referenceStation) return null;
  await precomputeHarmonicDays(referenceStation, timeRange);
  return toCurrentResponse(station, coordinate, predictCurrent(station, timeRange));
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
