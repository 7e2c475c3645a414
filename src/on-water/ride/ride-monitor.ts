import { computeSituation, type Situation } from '@/on-water/situation';
import type { BoatFix, Traffic } from '@/on-water/types';
import { createAnnouncer } from '@/on-water/warnings/announcer';
import { findWarnings } from '@/on-water/warnings/find-warnings';
import {
  type HeldWarning,
  holdWarnings,
  selectVisibleWarnings,
  type VisibleWarnings,
} from '@/on-water/warnings/hold-warnings';
import type { PositionFix } from '@/services/location';
import type { Services } from '@/services/services';
import { SECOND_MS } from '@/time/durations';
import { mergeBoatFix } from './boat-fix';
import { fetchTraffic } from './fetch-traffic';
import { startPositionWatch } from './position-watch';

const UPDATE_INTERVAL_MS = SECOND_MS;
const TRAFFIC_INTERVAL_MS = 5 * SECOND_MS;

export interface RideState {
  /** Null until the first GPS fix. */
  situation: Situation | null;
  hasTraffic: boolean;
  warnings: VisibleWarnings;
}

export interface RideListeners {
  onUpdate: (state: RideState) => void;
  /** Receives every fix as the device reports it. */
  onFix: (fix: PositionFix) => void;
}

/** Follows the boat and the ships, and warns. It runs on its own timers, apart from rendering. */
export class RideMonitor {
  private readonly startedAtMs = Date.now();
  private readonly abortController = new AbortController();
  private readonly announceWarnings;
  private readonly stopPositionWatch;
  private readonly timers;
  private fix: BoatFix | null = null;
  private traffic: Traffic | null = null;
  private isRequestingTraffic = false;
  private hasTrafficRequestFailed = false;
  private heldWarnings: HeldWarning[] = [];

  constructor(
    private readonly services: Pick<Services, 'haptics' | 'location' | 'speech'>,
    private readonly listeners: RideListeners,
  ) {
    this.announceWarnings = createAnnouncer(services);
    this.stopPositionWatch = startPositionWatch(services.location, (fix) => this.receiveFix(fix));
    this.timers = [
      setInterval(() => this.updateState(), UPDATE_INTERVAL_MS),
      setInterval(() => void this.refreshTraffic(), TRAFFIC_INTERVAL_MS),
    ];
  }

  stopMonitoring(): void {
    this.abortController.abort();
    this.timers.forEach((timer) => clearInterval(timer));
    this.stopPositionWatch();
    this.services.speech.stopSpeaking();
  }

  private receiveFix(fix: PositionFix): void {
    const hadFix = this.fix !== null;
    this.fix = mergeBoatFix(this.fix, fix, Date.now());
    if (!hadFix) void this.refreshTraffic();
    this.listeners.onFix(fix);
  }

  private async refreshTraffic(): Promise<void> {
    if (!this.fix || this.isRequestingTraffic) return;
    this.isRequestingTraffic = true;
    const hadTraffic = this.traffic !== null;
    try {
      this.traffic = await fetchTraffic(this.fix, this.abortController.signal);
    } catch {
      // The last ships stay and are advanced. Their age raises the warning.
      this.hasTrafficRequestFailed = true;
    } finally {
      this.isRequestingTraffic = false;
    }
    // The first ships and their warnings do not wait for the next tick.
    if (!hadTraffic && this.traffic) this.updateState();
  }

  private updateState(): void {
    const { fix, traffic, hasTrafficRequestFailed, startedAtMs } = this;
    const nowMs = Date.now();
    const situation = fix && computeSituation(fix, traffic, nowMs);
    const contacts = situation?.contacts ?? [];
    const current = findWarnings({ fix, traffic, hasTrafficRequestFailed, contacts, startedAtMs, nowMs });
    this.heldWarnings = holdWarnings(this.heldWarnings, current, nowMs);
    const warnings = selectVisibleWarnings(this.heldWarnings);
    this.listeners.onUpdate({ situation, hasTraffic: traffic !== null, warnings });
    this.announceWarnings(warnings, nowMs);
  }
}
