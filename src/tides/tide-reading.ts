import { DAY_MS } from '@/time/durations';
import { formatClockTime } from '@/time/time-zones';
import { preventLineBreaks } from '@/ui/line-breaks';
import type { UnitFormat } from '@/units/measurements';
import { type CurrentTimeline, getCurveValue, type TideExtreme, type TideTimeline } from './tide-timeline';

/** A slower current would read "0.0 kn". */
const MAX_SLACK_SPEED_KN = 0.05;

export interface TideReading {
  heightM: number;
  trend: 'rising' | 'falling';
  nextExtreme: TideExtreme | undefined;
}

/** Returns `null` outside the timeline. */
export function getTideReading({ heightsM, extremes }: TideTimeline, timeMs: number): TideReading | null {
  const heightM = getCurveValue(heightsM, timeMs);
  if (heightM === null) return null;
  const nextExtreme = extremes.find((extreme) => extreme.timeMs > timeMs);
  // The extremes decide, because the rounded curve is level for a while around each of them.
  const isRising = nextExtreme ? nextExtreme.isHigh : !extremes.at(-1)?.isHigh;
  return { heightM, trend: isRising ? 'rising' : 'falling', nextExtreme };
}

/** Returns "high at 5:18 PM", with a no-break space in the time. */
export function describeExtreme({ isHigh, timeMs }: TideExtreme, timeZone: string): string {
  return `${isHigh ? 'high' : 'low'} at ${preventLineBreaks(formatClockTime(timeMs, timeZone))}`;
}

/** Returns "Tide 4.8 ft and rising · high at 5:18 PM". */
export function describeTide(reading: TideReading, timeZone: string, format: UnitFormat): string {
  const level = `Tide ${format.formatHeight(reading.heightM).text} and ${reading.trend}`;
  return reading.nextExtreme ? `${level} · ${describeExtreme(reading.nextExtreme, timeZone)}` : level;
}

/** Returns "flood 0.6 kn · slack 6:02 PM", or `null` outside the timeline. */
export function describeCurrent(
  { speedsKn, slackTimesMs }: CurrentTimeline,
  timeMs: number,
  timeZone: string,
  format: UnitFormat,
): string | null {
  const speedKn = getCurveValue(speedsKn, timeMs);
  if (speedKn === null) return null;
  if (Math.abs(speedKn) < MAX_SLACK_SPEED_KN) return 'slack water';
  const flow = `${speedKn > 0 ? 'flood' : 'ebb'} ${format.formatSpeed(Math.abs(speedKn)).text}`;
  // Some channels run one way for days. A clock time would then name the wrong day.
  const slackTimeMs = slackTimesMs.find((slackMs) => slackMs > timeMs && slackMs < timeMs + DAY_MS);
  return slackTimeMs === undefined
    ? flow
    : `${flow} · slack ${preventLineBreaks(formatClockTime(slackTimeMs, timeZone))}`;
}
