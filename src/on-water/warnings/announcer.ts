import type { Services } from '@/services/services';
import { SECOND_MS } from '@/time/durations';
import { getWarningKey, type VisibleWarnings } from './hold-warnings';
import { getSpokenWarnings } from './warning-text';

const ZONE_VIBRATION_INTERVAL_MS = 2 * SECOND_MS;
const ZONE_SPEECH_INTERVAL_MS = 10 * SECOND_MS;
const DATA_SPEECH_INTERVAL_MS = 60 * SECOND_MS;

export type Announcer = (warnings: VisibleWarnings, nowMs: number) => void;

/** Returns a function, to call on every update, that speaks and vibrates for new warnings and repeats lasting ones. */
export function createAnnouncer({ haptics, speech }: Pick<Services, 'haptics' | 'speech'>): Announcer {
  let previousKeys: string[] = [];
  let spokenAtMs = -Infinity;
  let vibratedAtMs = -Infinity;

  return (warnings, nowMs) => {
    const { zoneWarning, dataWarnings } = warnings;
    const keys = (zoneWarning ? [zoneWarning, ...dataWarnings] : dataWarnings).map(getWarningKey);
    const hasNewWarning = keys.some((key) => !previousKeys.includes(key));
    previousKeys = keys;
    if (keys.length === 0) return;

    const speechIntervalMs = zoneWarning ? ZONE_SPEECH_INTERVAL_MS : DATA_SPEECH_INTERVAL_MS;
    const isSpeechDue = hasNewWarning || nowMs - spokenAtMs >= speechIntervalMs;
    if (isSpeechDue) {
      speech.speakText(getSpokenWarnings(warnings));
      spokenAtMs = nowMs;
    }
    if (isSpeechDue || (zoneWarning && nowMs - vibratedAtMs >= ZONE_VIBRATION_INTERVAL_MS)) {
      haptics.playEffect('warning');
      vibratedAtMs = nowMs;
    }
  };
}
