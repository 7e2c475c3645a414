import { LRUCache } from 'lru-cache';
import { MINUTE_MS, SECOND_MS } from '../../common/units.js';
import type { VesselPosition, VesselReport } from '../vessel.js';

/** A fix dated further ahead has a wrong date, not a fast clock. */
export const MAX_CLOCK_LEAD_MS = 10 * MINUTE_MS;
/** The difference between a transmitter's clock and a receiver's that has no delay. */
const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;
const PROMPT_SHARE_WINDOW_COUNT = 100;
/** In recorded traffic, 7% of reports come from transmitters whose clock is wrong. */
const MIN_PROMPT_SHARE = 0.8;
const MAX_VESSEL_COUNT = 20_000;
/** Up to this many vessels with wrong dates do not change the estimate of a source's clock. */
const MAX_OUTLIER_COUNT = 2;

interface TransmitterClock {
  isAccurate: boolean;
  lastFix: VesselPosition;
}

/**
 * Dates one source's fixes by the UTC second in each AIS position report. That second is the same through every
 * receiver, and shows a delay of up to 55 s that a relay's own time tag hides.
 */
export class FixTimer {
  private readonly transmitterClocks = new LRUCache<number, TransmitterClock>({ max: MAX_VESSEL_COUNT });
  /** Moving average of the share of reports whose second matches the time of their receipt. */
  private promptShare = 0;

  /** `position.timeMs` is the time of receipt. */
  getFixTimeMs(mmsi: number, position: VesselPosition, utcSecond: number): number {
    const latestTimeMs = position.timeMs + CLOCK_TOLERANCE_MS;
    const timeMs = latestTimeMs - ((latestTimeMs - utcSecond * SECOND_MS) % MINUTE_MS);
    const isPrompt = position.timeMs - timeMs <= CLOCK_TOLERANCE_MS;
    this.promptShare += (Number(isPrompt) - this.promptShare) / PROMPT_SHARE_WINDOW_COUNT;

    const clock = this.transmitterClocks.get(mmsi);
    const lastFix = clock?.lastFix;
    const isSecondStuck =
      lastFix?.timeMs === timeMs && (lastFix.lat !== position.lat || lastFix.lon !== position.lon);
    if (isSecondStuck) return position.timeMs;

    const isAccurate = isPrompt || (clock?.isAccurate ?? false);
    this.transmitterClocks.set(mmsi, { isAccurate, lastFix: { ...position, timeMs } });
    // Where nearly all reports are prompt, a vessel that never is has a wrong clock.
    return !isAccurate && this.promptShare >= MIN_PROMPT_SHARE ? position.timeMs : timeMs;
  }
}

/** Returns how far ahead of `nowMs` the clock that dated `reports` is, or 0. */
export function estimateClockLeadMs(reports: readonly VesselReport[], nowMs: number): number {
  const leadsByMmsi = new Map<number, number>();
  for (const { mmsi, position } of reports) {
    const leadMs = (position?.timeMs ?? Infinity) - nowMs;
    if (leadMs <= MAX_CLOCK_LEAD_MS) leadsByMmsi.set(mmsi, Math.max(leadMs, leadsByMmsi.get(mmsi) ?? 0));
  }
  const leadsMs = [...leadsByMmsi.values()].sort((a, b) => b - a);
  return leadsMs[Math.min(MAX_OUTLIER_COUNT, Math.floor((leadsMs.length - 1) / 2))] ?? 0;
}
