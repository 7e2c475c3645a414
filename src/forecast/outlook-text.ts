import { compact } from 'es-toolkit';
import type { Schemas } from '@/api/client';
import { formatAge } from '@/time/durations';
import { formatClockTime, formatLocalTime } from '@/time/time-zones';
import { preventLineBreaks } from '@/ui/line-breaks';
import { formatCount } from '@/units/counts';
import type { UnitFormat } from '@/units/measurements';
import type { NoWakeReason, Outlook } from './outlook';
import { findNextWake, getArrivalTimeMs, getEndTimeMs, isRideable } from './prediction';
import { describeSilence, formatShipName } from './wake-text';

export const NO_WAKE_HEADLINES: Record<NoWakeReason, string> = {
  loading: 'Looking for ships…',
  outdated: 'Updating the forecast…',
  noShips: 'No ships due for this spot in the next 3 h',
  allFiltered: 'No wakes match this spot’s filters in the next 3 h',
  allUnsafe: 'Ships pass too close to ride here',
  sizeUnknown: 'A ship of unknown size is due',
  delayed: 'Waiting for ship positions',
  unheard: 'We can’t hear ships here yet',
  uncovered: 'Ships aren’t tracked here',
  offline: 'No current ship forecast',
  error: 'The forecast didn’t load',
};

function formatTime(timeMs: number, timeZone: string): string {
  return preventLineBreaks(formatClockTime(timeMs, timeZone));
}

/** Returns "Forecast from 4 min ago", or null for a fresh forecast. */
export function describeForecastAge({ staleAgeMs }: Outlook): string | null {
  return staleAgeMs === null ? null : `Forecast from ${preventLineBreaks(formatAge(staleAgeMs))}`;
}

/** Returns what is old about the headline: the forecast, its ship's fix, both, or null. */
export function describeStaleness(outlook: Outlook): string | null {
  const { nextWake, nowMs } = outlook;
  const notes = compact([describeForecastAge(outlook), nextWake && describeSilence(nextWake, nowMs)]);
  return notes.length > 0 ? notes.join(' · ') : null;
}

/** Returns the line under a headline that has no wake, such as "Last forecast: Pacific Meridian at 2:20 PM". */
export function explainNoWake(outlook: Outlook, timeZone: string, units: UnitFormat): string | null {
  const { reason, dueWakes, listedWakes, unsizedShips, noWakeHint, nowMs } = outlook;
  const wake = findNextWake(reason === 'sizeUnknown' ? unsizedShips : dueWakes, nowMs);
  if (wake) {
    const arrival = `${formatShipName(wake)} at ${formatTime(getArrivalTimeMs(wake), timeZone)}`;
    if (reason === 'sizeUnknown') return arrival;
    return `${reason === 'unheard' ? 'Still expected' : 'Last forecast'}: ${arrival}`;
  }
  if (reason === 'allUnsafe') return 'Move the pin away from the ships’ track.';
  if (reason !== 'noShips') return null;

  const runningWake = listedWakes.findLast(isRideable);
  if (runningWake)
    return `The last wake is running until ${formatTime(getEndTimeMs(runningWake), timeZone)}.`;
  return noWakeHint ? describeHint(noWakeHint, nowMs, timeZone, units) : null;
}

function describeHint(
  hint: Schemas['NoWakeHint'],
  nowMs: number,
  timeZone: string,
  units: UnitFormat,
): string {
  switch (hint.kind) {
    case 'laterWake': {
      const timeMs = Date.parse(hint.arrivalTime);
      const isToday = formatLocalTime(timeMs, timeZone, 'D') === formatLocalTime(nowMs, timeZone, 'D');
      const time = `${isToday ? '' : 'tomorrow at '}${formatTime(timeMs, timeZone)}`;
      return `Next timetabled wake: ${time}, ferry to ${hint.destination}.`;
    }
    case 'ferryWithoutWake': {
      const causes = {
        distance: `passes ${preventLineBreaks(units.formatDistance(hint.distanceM).text)} off, just out of range`,
        speed: 'is too slow here to make a wake',
        land: 'passes behind land',
      };
      const departure = formatTime(Date.parse(hint.departureTime), timeZone);
      return `The ${departure} ferry to ${hint.destination} ${causes[hint.cause]}.`;
    }
    case 'stoppedShips':
      return `Not counted until under way: ${formatCount(hint.shipCount, 'ship')} at a berth or anchored nearby.`;
  }
}
