import { formatCount } from '@/units/counts';
import type { UnitFormat } from '@/units/measurements';
import { getBestMeeting, type WakeMeeting } from './wake-meetings';

/** From here on, seconds are more precise than the prediction. */
const MIN_MINUTES_ONLY_S = 600;
const SPOKEN_MARKS_S = [0, 10, 30, 60, 120, 300];
/** A mark that was missed by more than this is skipped, because its words would be wrong. */
const MAX_MARK_DELAY_S = 4;
const SPOKEN_UNITS: Record<string, string> = { ft: 'feet', m: 'meters' };

export interface CountdownPart {
  value: string;
  unit: string;
}

/** Returns "1 min 36 s", "58 s", "14 min" or "Now" in parts. With its units, it cannot be read as a clock time. */
export function getCountdownParts(timeS: number): CountdownPart[] {
  const totalS = Math.ceil(timeS);
  if (totalS === 0) return [{ value: 'Now', unit: '' }];
  if (totalS >= MIN_MINUTES_ONLY_S) return [{ value: String(Math.round(totalS / 60)), unit: 'min' }];
  if (totalS < 60) return [{ value: String(totalS), unit: 's' }];
  return [
    { value: String(Math.floor(totalS / 60)), unit: 'min' },
    { value: String(totalS % 60), unit: 's' },
  ];
}

/** Returns "in 1 min 36 s" or "now". */
export function formatCountdown(timeS: number): string {
  if (timeS === 0) return 'now';
  return ['in', ...getCountdownParts(timeS).flatMap(({ value, unit }) => [value, unit])].join(' ');
}

function getSpokenMark(markS: number, heightM: number, format: UnitFormat): string {
  if (markS === 0) return 'Wake now.';
  if (markS < 60) return `Wake in ${markS} seconds.`;
  const { value, unit } = format.formatHeight(heightM);
  return `Wake in ${formatCount(markS / 60, 'minute')}. About ${value} ${SPOKEN_UNITS[unit]}.`;
}

/** Counts down to the best wake, with one sentence at each mark. */
export class SpokenCountdown {
  private lastMarkKey: string | null = null;

  /** Returns the sentence that is due, once. Call it on every update. */
  takeSentence(meetings: WakeMeeting[], format: UnitFormat): string | null {
    const meeting = getBestMeeting(meetings);
    if (!meeting) return null;
    const markS = SPOKEN_MARKS_S.find((candidateS) => meeting.timeS <= candidateS);
    if (markS === undefined || markS - meeting.timeS > MAX_MARK_DELAY_S) return null;
    const markKey = `${meeting.contact.vessel.mmsi} ${markS}`;
    if (markKey === this.lastMarkKey) return null;
    this.lastMarkKey = markKey;
    return getSpokenMark(markS, meeting.heightM, format);
  }
}
