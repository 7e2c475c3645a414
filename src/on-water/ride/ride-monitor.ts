import { getElapsedMs } from '@/on-water/elapsed-time';
import { isCountdownSpoken } from '@/on-water/hooks/usePlotterSettings';
import { computeTrafficSnapshot, type TrafficSnapshot } from '@/on-water/traffic-snapshot';
import type { BoatFix, Traffic } from '@/on-water/types';
import { SpokenCountdown } from '@/on-water/wake-countdown';
import {
  type ActiveWarning,
  isPositionLost,
  NO_WARNINGS,
  selectVisibleWarnings,
  updateActiveWarnings,
  type VisibleWarnings,
} from '@/on-water/warnings/active-warnings';
import { Announcer } from '@/on-water/warnings/announcer';
import { findWarnings } from '@/on-water/warnings/find-warnings';
import { getOwnBoatMmsi } from '@/safety/own-boat';
import type { PositionFix } from '@/services/location';
import type { Services } from '@/services/services';
import { getRecordingFault, recordFix } from '@/sessions/hooks/useRecording';
import { logFailure } from '@/storage/failure-log';
import { SECOND_MS } from '@/time/durations';
import { getUnitFormat } from '@/units/useUnits';
import { mergeBoatFix } from './boat-fix';
import { StopNotification } from './stop-notification';
import { TrafficPoller } from './traffic-poller';

const TIMER_INTERVAL_MS = SECOND_MS;
/** The timer makes an update only when no fix has arrived for this long. */
const MAX_FIX_INTERVAL_MS = 1.5 * SECOND_MS;
const RESUBSCRIBE_INTERVAL_MS = 10 * SECOND_MS;

export interface RideState {
  /** Null until the first GPS fix. */
  snapshot: TrafficSnapshot | null;
  hasTraffic: boolean;
  warnings: VisibleWarnings;
}

export const INITIAL_RIDE_STATE: RideState = { snapshot: null, hasTraffic: false, warnings: NO_WARNINGS };

/**
 * Follows the boat and the ships, warns and records. Each fix drives an update, because Android stops timers
 * while the phone is locked. The timer only covers for missing fixes.
 */
export class RideMonitor {
  private readonly startedAtMs = Date.now();
  private readonly poller = new TrafficPoller(() => this.updateState());
  private readonly countdown = new SpokenCountdown();
  private readonly announcer;
  private readonly stopNotification;
  private readonly timer;
  private state = INITIAL_RIDE_STATE;
  private activeWarnings: ActiveWarning[] = [];
  private fix: BoatFix | null = null;
  private fixReceivedAtMs = this.startedAtMs;
  private subscribedAtMs = this.startedAtMs;

  constructor(
    private readonly services: Pick<Services, 'alarm' | 'push' | 'speech' | 'tracking'>,
    private readonly onUpdate: (state: RideState) => void,
  ) {
    this.announcer = new Announcer(services);
    this.stopNotification = new StopNotification(services.push);
    this.stopNotification.postponeNotification(this.startedAtMs);
    this.subscribeToFixes({ shouldPrompt: true });
    this.timer = setInterval(() => this.handleTimer(), TIMER_INTERVAL_MS);
  }

  /** Stops all work. The notification that warnings have stopped stays scheduled. */
  stopMonitoring(): void {
    const { alarm, speech, tracking } = this.services;
    clearInterval(this.timer);
    this.poller.stopPolling();
    tracking.stopTracking().catch((error) => logFailure('Stop tracking', error));
    speech.stopSpeaking();
    alarm.stopAlarm();
  }

  /** Stops at the rider's request, which needs no notification. */
  endRide(): void {
    this.stopNotification.cancelNotification();
    this.stopMonitoring();
  }

  private subscribeToFixes(options: { shouldPrompt: boolean }): void {
    this.subscribedAtMs = Date.now();
    // A failure shows as a lack of fixes, which raises the GPS warning and the next attempt.
    this.services.tracking
      .startTracking((fixes) => this.receiveFixes(fixes), options)
      .catch((error) => logFailure('Start tracking', error));
  }

  private receiveFixes(fixes: PositionFix[]): void {
    const nowMs = Date.now();
    const previousFix = this.fix;
    const isFirstDelivery = this.fixReceivedAtMs === this.startedAtMs;
    this.fixReceivedAtMs = nowMs;
    const clockOffsetMs = this.poller.traffic?.serverClockOffsetMs;
    for (const fix of fixes) this.fix = mergeBoatFix(this.fix, fix, nowMs, clockOffsetMs);
    // A fast device clock makes every fix look cached, and only a response reveals its offset.
    if (!this.fix && !isFirstDelivery && fixes[0]) void this.poller.pollIfDue(fixes[0], nowMs);
    if (this.fix !== previousFix) this.stopNotification.postponeNotification(nowMs);
    this.updateState();
    for (const fix of fixes) recordFix(fix, clockOffsetMs);
  }

  private handleTimer(): void {
    const nowMs = Date.now();
    if (getElapsedMs(this.fixReceivedAtMs, nowMs) >= MAX_FIX_INTERVAL_MS) this.updateState();
    if (nowMs - Math.max(this.fixReceivedAtMs, this.subscribedAtMs) >= RESUBSCRIBE_INTERVAL_MS) {
      this.subscribeToFixes({ shouldPrompt: false });
    }
  }

  private getOtherTraffic(): Traffic | null {
    const { traffic } = this.poller;
    const ownMmsi = getOwnBoatMmsi();
    return traffic && { ...traffic, vessels: traffic.vessels.filter(({ mmsi }) => mmsi !== ownMmsi) };
  }

  private updateState(): void {
    const { fix, startedAtMs } = this;
    const nowMs = Date.now();
    const traffic = this.getOtherTraffic();
    const snapshot = fix && computeTrafficSnapshot(fix, traffic, nowMs, this.state.snapshot);
    const currentWarnings = findWarnings({
      fix,
      traffic,
      hasTrafficRequestFailed: this.poller.hasRequestFailed,
      contacts: snapshot?.contacts ?? [],
      recordingFault: getRecordingFault(),
      startedAtMs,
      nowMs,
    });
    const times = { nowMs, fixTimeMs: fix?.timeMs ?? nowMs };
    this.activeWarnings = updateActiveWarnings(this.activeWarnings, currentWarnings, times).filter(
      ({ warning }) => !('vessel' in warning && warning.vessel.mmsi === getOwnBoatMmsi()),
    );
    const warnings = selectVisibleWarnings(this.activeWarnings);
    this.state = { snapshot, hasTraffic: traffic !== null, warnings };

    this.announcer.announceWarnings(warnings, nowMs);
    this.speakCountdown(nowMs);
    this.onUpdate(this.state);
    if (fix) void this.poller.pollIfDue(fix, nowMs);
  }

  private speakCountdown(nowMs: number): void {
    const { snapshot, warnings } = this.state;
    if (!snapshot || !isCountdownSpoken()) return;
    if (warnings.zoneWarning || isPositionLost(warnings) || this.announcer.isAnnouncing(nowMs)) return;
    const sentence = this.countdown.takeSentence(snapshot.wakeMeetings, getUnitFormat());
    if (sentence) this.services.speech.speakText(sentence);
  }
}
