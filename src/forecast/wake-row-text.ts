import { compact } from 'es-toolkit';
import { STAND_OFF_DISTANCE_TEXTS } from '@/safety/safety-distances';
import { formatClockTime } from '@/time/time-zones';
import { joinDetails, preventLineBreaks } from '@/ui/line-breaks';
import type { UnitFormat } from '@/units/measurements';
import { getArrivalTimeMs, getEndTimeMs, type Prediction, type UnsizedShip } from './prediction';
import {
  describeReadyTime,
  describeSilence,
  FILTER_REASON_LABELS,
  formatCountdown,
  formatDirection,
  formatSetDuration,
  formatWakeHeight,
} from './wake-text';

export interface WakeRowText {
  subtitle: string;
  /** Under the time. */
  timing: string;
  /** A third line, across the row. It can be empty. */
  note: string;
  isRunning: boolean;
}

export function describeUnsafePass(units: UnitFormat): string {
  const heightUnit = units.formatHeight(0).unit === 'm' ? 'm' : 'ft';
  return `Unsafe: within ${STAND_OFF_DISTANCE_TEXTS[heightUnit]}`;
}

/** A row with a `spotName` is one ship's arrival at that spot, and gives the distance in place of the direction. */
export function getWakeRowText(
  wake: Prediction | UnsizedShip,
  nowMs: number,
  timeZone: string,
  units: UnitFormat,
  spotName?: string,
): WakeRowText {
  const distance = `${units.formatDistance(wake.distanceM).text} off`;
  if (wake.isUnsafe) {
    return {
      subtitle: describeUnsafePass(units),
      timing: formatCountdown(wake, nowMs),
      note: '',
      isRunning: false,
    };
  }
  const filterNote = wake.filterReason ? FILTER_REASON_LABELS[wake.filterReason] : '';
  if (!('quality' in wake)) {
    const subtitle = joinDetails([spotName ? distance : formatDirection(wake), 'size unknown']);
    return { subtitle, timing: formatCountdown(wake, nowMs), note: filterNote, isRunning: false };
  }
  if (nowMs >= getArrivalTimeMs(wake)) {
    const subtitle = `Running until ${preventLineBreaks(formatClockTime(getEndTimeMs(wake), timeZone))}`;
    return { subtitle, timing: 'now', note: filterNote, isRunning: true };
  }
  const notes = [
    filterNote,
    spotName && wake.source === 'schedule' && 'Scheduled',
    wake.isPossible && 'Possible',
    wake.lengthM === null && 'Size unknown',
    describeSilence(wake, nowMs),
    describeReadyTime(wake, nowMs, timeZone),
  ];
  const origin = wake.source === 'schedule' ? 'Scheduled' : formatDirection(wake);
  return {
    subtitle: joinDetails([spotName ? distance : origin, formatWakeHeight(wake, units)]),
    timing: spotName ? formatCountdown(wake, nowMs) : formatSetDuration(wake),
    note: compact(notes).join(' · '),
    isRunning: false,
  };
}
