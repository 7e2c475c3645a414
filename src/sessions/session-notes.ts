import { sumBy } from 'es-toolkit';
import type { Schemas } from '@/api/client';
import { formatDuration, MINUTE_MS, SECOND_MS } from '@/time/durations';
import { formatClockTime, getTimeZone } from '@/time/time-zones';
import type { IconName } from '@/ui/icons';
import { preventLineBreaks } from '@/ui/line-breaks';
import type { SessionOverview, SessionPeriod, TruncationReason } from './session';
import { formatPeriod } from './session-text';
import { MAX_TRACK_GAP_MS } from './track-statistics';

const MAX_LISTED_PERIOD_COUNT = 6;
/** A smaller correction changes no displayed time by more than a minute. */
const MIN_REPORTED_CLOCK_OFFSET_MS = MINUTE_MS;

/** A statement of what a summary is missing, or of how it was corrected. */
export interface SessionNote {
  icon: IconName;
  title: string;
  subtitle: string;
}

function getDurationMs({ startedAt, endedAt }: SessionPeriod): number {
  return Date.parse(endedAt) - Date.parse(startedAt);
}

function formatPeriods(periods: SessionPeriod[], timeZone: string): string {
  const texts = periods.slice(0, MAX_LISTED_PERIOD_COUNT).map((period) => formatPeriod(period, timeZone));
  const omittedCount = periods.length - texts.length;
  return omittedCount > 0 ? `${texts.join(', ')} and ${omittedCount} more` : texts.join(', ');
}

function describeTruncation(session: SessionOverview, reason: TruncationReason): SessionNote {
  const endTime = preventLineBreaks(formatClockTime(Date.parse(session.endedAt), getTimeZone(session)));
  const subtitles: Record<TruncationReason, string> = {
    'storage-full': `Your phone’s storage was full. Nothing after ${endTime} was saved.`,
    'time-limit': `A recording ends after 12 hours. Nothing after ${endTime} was recorded.`,
    interrupted: `The recording was interrupted. Nothing after ${endTime} was saved.`,
  };
  return { icon: 'warning', title: 'Track cut short', subtitle: subtitles[reason] };
}

/** Without `gaps`, as before the upload, only the total that the duration excludes is known. */
function describeGaps(session: SessionOverview, gaps: SessionPeriod[]): SessionNote | null {
  const excludedMs = getDurationMs(session) - session.durationS * SECOND_MS;
  const hasExcludedTime = excludedMs > MAX_TRACK_GAP_MS;
  if (gaps.length === 0 && !hasExcludedTime) return null;
  const sentences = [
    gaps.length > 0 && `${formatPeriods(gaps, getTimeZone(session))}.`,
    hasExcludedTime && `Time and distance leave out ${preventLineBreaks(formatDuration(excludedMs))}.`,
    'Wakes you met then may be missing.',
  ];
  return {
    icon: 'locationOff',
    title: `No GPS track for ${formatDuration(Math.max(excludedMs, sumBy(gaps, getDurationMs)))}`,
    subtitle: sentences.filter(Boolean).join(' '),
  };
}

function describeUnheardIntervals(session: SessionOverview, intervals: SessionPeriod[]): SessionNote {
  return {
    icon: 'ship',
    title: `No ship data for ${formatDuration(Math.max(MINUTE_MS, sumBy(intervals, getDurationMs)))}`,
    subtitle: `${formatPeriods(intervals, getTimeZone(session))}. We couldn’t hear ships where you were, so wakes may be missing.`,
  };
}

function describeClockOffset(clockOffsetMs: number): SessionNote {
  return {
    icon: 'clock',
    title: 'Times corrected',
    subtitle: `Your phone’s clock was ${formatDuration(Math.abs(clockOffsetMs))} ${clockOffsetMs > 0 ? 'slow' : 'fast'}.`,
  };
}

/** Returns no note for a complete session. */
export function getSessionNotes(
  session: SessionOverview,
  {
    truncationReason,
    gaps = [],
    unheardIntervals = [],
    clockOffsetMs = 0,
  }: Partial<Schemas['SessionCompleteness']> = {},
): SessionNote[] {
  return [
    truncationReason ? describeTruncation(session, truncationReason) : null,
    describeGaps(session, gaps),
    unheardIntervals.length > 0 ? describeUnheardIntervals(session, unheardIntervals) : null,
    Math.abs(clockOffsetMs) >= MIN_REPORTED_CLOCK_OFFSET_MS ? describeClockOffset(clockOffsetMs) : null,
  ].filter((note) => note !== null);
}
