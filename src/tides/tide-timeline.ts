import type { Schemas } from '@/api/client';
import { MINUTE_MS } from '@/time/durations';
import { METERS_PER_FOOT } from '@/units/conversions';

type Tides = Schemas['Tides'];

/** Values at a fixed interval. */
export interface Curve {
  startMs: number;
  stepMs: number;
  values: number[];
}

export interface TideExtreme {
  timeMs: number;
  isHigh: boolean;
  heightM: number;
}

export interface TideDay extends Pick<
  Schemas['AlmanacDay'],
  'isPolarDay' | 'moonPhase' | 'moonIllumination'
> {
  startMs: number;
  endMs: number;
  sunriseMs: number | null;
  sunsetMs: number | null;
}

export interface CurrentTimeline extends Omit<Schemas['TidalCurrent'], 'curve' | 'events'> {
  /** Flood is positive, ebb negative. */
  speedsKn: Curve;
  slackTimesMs: number[];
}

/** A spot's tide for about 30 days, in meters and epoch milliseconds. */
export interface TideTimeline {
  timeZone: string;
  station: NonNullable<Tides['station']>;
  startMs: number;
  endMs: number;
  heightsM: Curve;
  extremes: TideExtreme[];
  current: CurrentTimeline | null;
  days: TideDay[];
}

/** Returns `null` for a spot with no tide station in range. */
export function toTideTimeline({
  timeZone,
  station,
  curve,
  extremes,
  current,
  days,
}: Tides): TideTimeline | null {
  if (!station || !curve) return null;
  const heightsM = toCurve(
    curve,
    curve.heightsFt.map((heightFt) => heightFt * METERS_PER_FOOT),
  );
  return {
    timeZone,
    station,
    startMs: heightsM.startMs,
    endMs: heightsM.startMs + (heightsM.values.length - 1) * heightsM.stepMs,
    heightsM,
    extremes: extremes.map(({ time, type, heightFt }) => ({
      timeMs: Date.parse(time),
      isHigh: type === 'H',
      heightM: heightFt * METERS_PER_FOOT,
    })),
    current: current && toCurrentTimeline(current),
    days: days.map(({ start, end, sunrise, sunset, ...sky }) => ({
      ...sky,
      startMs: Date.parse(start),
      endMs: Date.parse(end),
      sunriseMs: sunrise === null ? null : Date.parse(sunrise),
      sunsetMs: sunset === null ? null : Date.parse(sunset),
    })),
  };
}

function toCurrentTimeline({ curve, events, ...description }: Schemas['TidalCurrent']): CurrentTimeline {
  return {
    ...description,
    speedsKn: toCurve(curve, curve.speedsKn),
    slackTimesMs: events.filter(({ type }) => type === 'slack').map(({ time }) => Date.parse(time)),
  };
}

function toCurve({ start, stepMin }: { start: string; stepMin: number }, values: number[]): Curve {
  return { startMs: Date.parse(start), stepMs: stepMin * MINUTE_MS, values };
}

/** Interpolates linearly. Returns `null` outside the curve. */
export function getCurveValue({ startMs, stepMs, values }: Curve, timeMs: number): number | null {
  'worklet';
  const position = (timeMs - startMs) / stepMs;
  const previous = values[Math.floor(position)];
  const next = values[Math.ceil(position)];
  if (previous === undefined || next === undefined) return null;
  return previous + (next - previous) * (position - Math.floor(position));
}

/** Returns the index of the day that contains `timeMs`, or of the nearest day. */
export function getDayIndex({ days }: TideTimeline, timeMs: number): number {
  const dayIndex = days.findIndex(({ endMs }) => timeMs < endMs);
  return dayIndex === -1 ? days.length - 1 : dayIndex;
}

/** Returns the start of the day that `getDayIndex` finds, or 0 with no timeline. */
export function getDayStartMs(timeline: TideTimeline | null, timeMs: number): number {
  return timeline?.days[getDayIndex(timeline, timeMs)]?.startMs ?? 0;
}

export function getDayExtremes({ extremes }: TideTimeline, { startMs, endMs }: TideDay): TideExtreme[] {
  return extremes.filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs);
}
