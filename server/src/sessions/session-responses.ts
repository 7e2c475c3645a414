import { METERS_PER_FOOT } from '../common/units.js';
import type { TimeInterval } from '../reception/reception.js';
import type { Completeness } from './completeness.js';
import type { WakeMet } from './session.entity.js';
import type { Batch, CompletenessResponse, WakeMetResponse } from './sessions.schemas.js';
import type { BoatFix } from './track-statistics.js';

interface Period {
  startedAt: string;
  endedAt: string;
}

export function formatPeriod({ startedAt, endedAt }: { startedAt: Date; endedAt: Date }): Period {
  return { startedAt: startedAt.toISOString(), endedAt: endedAt.toISOString() };
}

function toPeriod({ startMs, endMs }: TimeInterval): Period {
  return formatPeriod({ startedAt: new Date(startMs), endedAt: new Date(endMs) });
}

export function toApiPoint({ timeMs, lat, lon, speedKn }: BoatFix): Batch['points'][number] {
  return { t: new Date(timeMs).toISOString(), lat, lon, kn: speedKn };
}

export function toWakeResponse({ time, minDistanceM, ...wake }: WakeMet): WakeMetResponse {
  const minDistanceFt = minDistanceM === null ? null : minDistanceM / METERS_PER_FOOT;
  return { ...wake, time: time.toISOString(), minDistanceFt };
}

export function toCompletenessResponse(completeness: Completeness): CompletenessResponse {
  return {
    ...completeness,
    gaps: completeness.gaps.map(toPeriod),
    unheardIntervals: completeness.unheardIntervals.map(toPeriod),
  };
}
