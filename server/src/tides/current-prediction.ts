import type { CurrentData, Station } from '@neaps/tide-database';
import { sortBy } from 'es-toolkit';
import type { TimeSeries } from '../common/time-series.js';
import { MINUTE_MS } from '../common/units.js';
import {
  type CurvePoint,
  type HarmonicCurve,
  isInTimeRange,
  type Keyframe,
  predictHarmonicCurve,
  rescaleCurve,
  sliceCurve,
  type TimeRange,
} from './harmonic-curve.js';
import { getCurrentReference } from './stations.js';

type CurrentOffsets = NonNullable<CurrentData['offsets']>;

export interface CurrentEvent extends CurvePoint {
  type: 'slack-before-flood' | 'flood' | 'slack-before-ebb' | 'ebb';
}

/** Speeds in knots: flood is positive, ebb is negative. */
export interface CurrentPrediction {
  curve: TimeSeries;
  /** Slacks and the speed maxima between them, in time order. */
  events: CurrentEvent[];
}

export function predictCurrent(station: Station, timeRange: TimeRange): CurrentPrediction {
  const referenceStation = getCurrentReference(station);
  if (!referenceStation) throw new Error(`Station ${station.id} has no reference with constituents`);
  const reference = predictHarmonicCurve(
    referenceStation,
    referenceStation.current?.mean_flow ?? 0,
    timeRange,
  );
  const referenceEvents = findEvents(reference);
  const offsets = station.current?.offsets;
  if (!offsets) {
    return {
      curve: sliceCurve(reference.series, timeRange),
      events: referenceEvents.filter((event) => isInTimeRange(event, timeRange)),
    };
  }
  const events = removeReversedEvents(referenceEvents.map((event) => applyOffsets(event, offsets)));
  return {
    curve: rescaleCurve(reference.series, events, timeRange),
    events: events.filter((event) => isInTimeRange(event, timeRange)),
  };
}

function findEvents({ series, extremes }: HarmonicCurve): CurrentEvent[] {
  // A maximum below zero is the weakest point between two ebbs: neither a flood nor a slack.
  const speedMaxima = extremes
    .filter(({ isMaximum, value }) => isMaximum === value > 0)
    .map(({ timeMs, value }): CurrentEvent => ({ timeMs, value, type: value > 0 ? 'flood' : 'ebb' }));
  return sortBy([...speedMaxima, ...findSlacks(series)], ['timeMs']);
}

function findSlacks({ startMs, stepMs, values }: TimeSeries): CurrentEvent[] {
  return values.flatMap((speedKn, index): CurrentEvent[] => {
    const nextSpeedKn = values[index + 1];
    if (nextSpeedKn === undefined || speedKn > 0 === nextSpeedKn > 0) return [];
    const timeMs = startMs + (index + speedKn / (speedKn - nextSpeedKn)) * stepMs;
    return [{ timeMs, value: 0, type: nextSpeedKn > 0 ? 'slack-before-flood' : 'slack-before-ebb' }];
  });
}

function applyOffsets(reference: CurrentEvent, offsets: CurrentOffsets): CurrentEvent & Keyframe {
  const timeOffsetMin = {
    'slack-before-flood': offsets.slack_before_flood,
    flood: offsets.flood_time,
    'slack-before-ebb': offsets.slack_before_ebb,
    ebb: offsets.ebb_time,
  }[reference.type];
  const speedRatio = reference.type === 'flood' ? offsets.flood_speed_ratio : offsets.ebb_speed_ratio;
  return {
    type: reference.type,
    timeMs: reference.timeMs + (timeOffsetMin ?? 0) * MINUTE_MS,
    value: reference.value * (speedRatio ?? 1),
    reference,
  };
}

/**
 * Unequal offsets can end a short flood or ebb before it begins, or move its maximum outside it. The first is removed
 * with both its slacks, since the current does not reverse. The second is moved to the middle of its two slacks.
 */
export function removeReversedEvents<Event extends CurrentEvent>(events: Event[]): Event[] {
  const ordered: Event[] = [];
  let maxima: Event[] = [];
  for (const event of events) {
    if (!isSlack(event)) {
      maxima.push(event);
      continue;
    }
    const slackIndex = ordered.findLastIndex(isSlack);
    const previousSlack = ordered[slackIndex];
    if (previousSlack && event.timeMs - previousSlack.timeMs < MINUTE_MS) {
      const removedEvents = ordered.splice(ordered.slice(0, slackIndex).findLastIndex(isSlack) + 1);
      maxima = removedEvents.filter((removed) => !isSlack(removed));
    } else {
      ordered.push(...fitMaximaToInterval(maxima, previousSlack?.timeMs ?? -Infinity, event.timeMs), event);
      maxima = [];
    }
  }
  return [...ordered, ...fitMaximaToInterval(maxima, ordered.at(-1)?.timeMs ?? -Infinity, Infinity)];
}

function fitMaximaToInterval<Event extends CurrentEvent>(
  maxima: Event[],
  startMs: number,
  endMs: number,
): Event[] {
  const inside = sortBy(maxima, ['timeMs']).filter(({ timeMs }) => timeMs > startMs && timeMs < endMs);
  const [first] = maxima;
  if (inside.length > 0 || !first || !Number.isFinite(endMs - startMs)) return inside;
  return [{ ...first, timeMs: (startMs + endMs) / 2 }];
}

export function isSlack({ type }: CurrentEvent): boolean {
  return type === 'slack-before-flood' || type === 'slack-before-ebb';
}
