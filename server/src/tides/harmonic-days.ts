import type { Station } from '@neaps/tide-database';
import { range } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { forEachInSlices } from '../common/event-loop.js';
import type { TimeSeries } from '../common/time-series.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../common/units.js';
import { createStationPredictor } from './station-predictor.js';

export const CURVE_STEP_MS = 15 * MINUTE_MS;

/** A diurnal station can pass more than a day without an extreme, and a curve needs one on each side. */
const PADDING_MS = 3 * DAY_MS;
/** A day takes about 1 KB. */
const MAX_CACHED_DAY_COUNT = 20_000;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

const levelsByStationDay = new LRUCache<string, number[]>({ max: MAX_CACHED_DAY_COUNT });

/** Sums the constituents of `station` plus `offset`, over `timeRange` and some days on each side. */
export function sumConstituents(station: Station, offset: number, timeRange: TimeRange): TimeSeries {
  const values = listDayStartsMs(timeRange).flatMap((dayStartMs) =>
    getDayLevels(station, dayStartMs).map((level) => level + offset),
  );
  return { startMs: getFirstDayStartMs(timeRange), stepMs: CURVE_STEP_MS, values };
}

/** Fills the cache in slices, so that a later `sumConstituents` does not block the event loop. */
export async function precomputeHarmonicDays(station: Station, timeRange: TimeRange): Promise<void> {
  await forEachInSlices(listDayStartsMs(timeRange), (dayStartMs) => void getDayLevels(station, dayStartMs));
}

function getFirstDayStartMs({ startMs }: TimeRange): number {
  return Math.floor((startMs - PADDING_MS) / DAY_MS) * DAY_MS;
}

function listDayStartsMs(timeRange: TimeRange): number[] {
  return range(getFirstDayStartMs(timeRange), timeRange.endMs + PADDING_MS, DAY_MS);
}

function getDayLevels(station: Station, dayStartMs: number): number[] {
  const key = `${station.id} ${dayStartMs}`;
  const cachedLevels = levelsByStationDay.get(key);
  if (cachedLevels) return cachedLevels;

  const lastSampleMs = dayStartMs + DAY_MS - CURVE_STEP_MS;
  const levels = createStationPredictor(station, (dayStartMs + lastSampleMs) / 2)
    .getTimelinePrediction({
      start: new Date(dayStartMs),
      end: new Date(lastSampleMs),
      timeFidelity: CURVE_STEP_MS / SECOND_MS,
    })
    .map(({ level }) => level);
  levelsByStationDay.set(key, levels);
  return levels;
}
