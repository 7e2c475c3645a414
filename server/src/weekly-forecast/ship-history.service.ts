import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { Coordinate } from '../common/geometry.js';
import { DAY_MS, HOUR_MS } from '../common/units.js';
import { ReceptionHistory } from '../reception/reception-history.js';
import { Job } from '../scheduler/job.decorator.js';
import { getCellsAround } from '../ship-history/history-grid.js';
import { ShipHistoryRepository } from '../ship-history/ship-history.repository.js';
import { HISTORY_DAY_COUNT, selectHeardHours } from './heard-hours.js';
import { findPastWakes, PAST_WAKE_SEARCH_RADIUS_M, type PastWake } from './past-wakes.js';

/** Transits are saved every 10 min, so the newest hour can still lack ships. */
const RECORDING_DELAY_MS = HOUR_MS;
/** With its stops, and the time that a wake travels. */
const MAX_SECTION_DURATION_MS = 6 * HOUR_MS;

export interface SpotHistory {
  /** The starts of the hours in which the water was heard live, or is covered by an import. */
  heardHoursMs: number[];
  wakes: PastWake[];
}

@Injectable()
export class ShipHistoryService {
  constructor(
    private readonly repository: ShipHistoryRepository,
    private readonly receptionHistory: ReceptionHistory,
    private readonly clock: Clock,
  ) {}

  async getSpotHistory(spot: Coordinate): Promise<SpotHistory> {
    const endMs = this.clock.getTimeMs() - RECORDING_DELAY_MS;
    const cells = getCellsAround(spot, PAST_WAKE_SEARCH_RADIUS_M);
    const heardHoursMs = selectHeardHours([
      ...(await this.receptionHistory.findHeardIntervals(spot, endMs - HISTORY_DAY_COUNT * DAY_MS, endMs)),
      ...(await this.repository.findImportedIntervals(cells)),
    ]);
    const [firstHourMs, lastHourMs] = [heardHoursMs[0], heardHoursMs.at(-1)];
    if (firstHourMs === undefined || lastHourMs === undefined) return { heardHoursMs, wakes: [] };

    const interval = { startMs: firstHourMs - MAX_SECTION_DURATION_MS, endMs: lastHourMs + HOUR_MS };
    const transits = await this.repository.findTransits(cells, interval);
    return { heardHoursMs, wakes: await findPastWakes(transits, spot) };
  }

  @Job({ name: 'delete-expired-ship-history', intervalMs: HOUR_MS, isLeaderOnly: true })
  deleteExpiredHistory(): Promise<void> {
    return this.repository.deleteExpiredHistory(this.clock.getTimeMs());
  }
}
