import { getElapsedMs } from '@/on-water/elapsed-time';
import type { Services } from '@/services/services';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';
import { getWarningKey, type VisibleWarnings } from './active-warnings';
import type { Caution } from './find-warnings';
import { getSpokenWarnings } from './warning-text';

const ZONE_VIBRATION_INTERVAL_MS = 2 * SECOND_MS;
const ZONE_REPEAT_INTERVAL_MS = 10 * SECOND_MS;
const DATA_REPEAT_INTERVAL_MS = MINUTE_MS;
/** A caution is announced again only after its cause has been absent this long. */
const CAUTION_RESET_DELAY_MS = 5 * MINUTE_MS;
/** Speech waits for the tone to end. The delay is counted in updates, because timers stop on a locked phone. */
export const TONE_DURATION_MS = 900;
/** The tone and the longest spoken warning. */
const ANNOUNCEMENT_DURATION_MS = 6 * SECOND_MS;

/** Announces each new warning by tone, vibration and speech, and repeats those that last. */
export class Announcer {
  private previousKeys: string[] = [];
  private readonly cautionSeenMsByKey = new Map<string, number>();
  private toneTimeMs = -Infinity;
  private vibrationTimeMs = -Infinity;
  /** Null unless a tone has played and its speech is still due. */
  private unspokenCautions: Caution[] | null = null;

  constructor(private readonly services: Pick<Services, 'alarm' | 'speech'>) {}

  /** Call it on every update. */
  announceWarnings(warnings: VisibleWarnings, nowMs: number): void {
    const { alarm, speech } = this.services;
    const { zoneWarning, dataWarnings } = warnings;
    if (this.unspokenCautions) {
      if (getElapsedMs(this.toneTimeMs, nowMs) < TONE_DURATION_MS) return;
      const text = getSpokenWarnings(warnings, this.unspokenCautions);
      if (text) speech.speakText(text);
      this.unspokenCautions = null;
    }

    const keys = (zoneWarning ? [zoneWarning, ...dataWarnings] : dataWarnings).map(getWarningKey);
    const newCautions = this.takeNewCautions(warnings.cautions, nowMs);
    const hasNewWarning = newCautions.length > 0 || keys.some((key) => !this.previousKeys.includes(key));
    this.previousKeys = keys;
    const repeatIntervalMs = zoneWarning ? ZONE_REPEAT_INTERVAL_MS : DATA_REPEAT_INTERVAL_MS;
    const isToneDue =
      hasNewWarning || (keys.length > 0 && getElapsedMs(this.toneTimeMs, nowMs) >= repeatIntervalMs);

    const level = zoneWarning ? 'danger' : 'caution';
    if (isToneDue) {
      alarm.playTone(level);
      this.toneTimeMs = nowMs;
      this.unspokenCautions = newCautions;
    }
    if (
      isToneDue ||
      (zoneWarning && getElapsedMs(this.vibrationTimeMs, nowMs) >= ZONE_VIBRATION_INTERVAL_MS)
    ) {
      alarm.playVibration(level);
      this.vibrationTimeMs = nowMs;
    }
  }

  /** Whether other speech would interrupt a warning. */
  isAnnouncing(nowMs: number): boolean {
    return getElapsedMs(this.toneTimeMs, nowMs) < ANNOUNCEMENT_DURATION_MS;
  }

  private takeNewCautions(cautions: Caution[], nowMs: number): Caution[] {
    const newCautions = cautions.filter(
      (caution) =>
        nowMs - (this.cautionSeenMsByKey.get(getWarningKey(caution)) ?? -Infinity) >= CAUTION_RESET_DELAY_MS,
    );
    for (const caution of cautions) this.cautionSeenMsByKey.set(getWarningKey(caution), nowMs);
    return newCautions;
  }
}
