import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import type { Coordinate } from '../common/geometry.js';
import { DAY_MS, MINUTE_MS } from '../common/units.js';
import type { ScheduledSailing } from '../ferries/scheduled-sailings.js';
import type { Crossing } from '../ferries/timetable.js';
import { TimetableStore } from '../ferries/timetable-store.js';
import { findFerryHint, type SailingsByCrossing } from './ferry-hints.js';
import type { NoWakeHint, PinHazard } from './forecast.schemas.js';
import { ForecastService } from './forecast.service.js';
import { findPinHazard } from './pin-hazards.js';
import type { ForecastTarget } from './predictions.js';

/** A ship that leaves a berth within this distance can pass the pin with little notice. */
const STOPPED_SHIP_RADIUS_M = 15_000;
const SAILINGS_CACHE_DURATION_MS = MINUTE_MS;

/** Tells a rider what the list of wakes does not: why it is empty, and whether the pin lies in a track. */
@Injectable()
export class PinAdviceService {
  private cachedSailings: { timeMs: number; sailingsByCrossing: SailingsByCrossing } | null = null;

  constructor(
    private readonly forecast: ForecastService,
    private readonly timetables: TimetableStore,
    private readonly clock: Clock,
  ) {}

  findHazard(pin: Coordinate): PinHazard | undefined {
    return findPinHazard(pin, this.timetables.getCrossings());
  }

  findNoWakeHint(target: ForecastTarget): NoWakeHint | undefined {
    const nowMs = this.clock.getTimeMs();
    const ferryHint = target.filters.includeFerries && findFerryHint(target, this.getSailings(nowMs), nowMs);
    if (ferryHint) return ferryHint;
    const shipCount = this.forecast.countStoppedShips(target, STOPPED_SHIP_RADIUS_M);
    return shipCount > 0 ? { kind: 'stoppedShips', shipCount } : undefined;
  }

  private getSailings(nowMs: number): SailingsByCrossing {
    if (this.cachedSailings && nowMs - this.cachedSailings.timeMs < SAILINGS_CACHE_DURATION_MS) {
      return this.cachedSailings.sailingsByCrossing;
    }
    const sailingsByCrossing = new Map<Crossing, ScheduledSailing[]>();
    for (const sailing of this.timetables.getSailings(nowMs, nowMs + DAY_MS)) {
      sailingsByCrossing.set(sailing.crossing, [
        ...(sailingsByCrossing.get(sailing.crossing) ?? []),
        sailing,
      ]);
    }
    this.cachedSailings = { timeMs: nowMs, sailingsByCrossing };
    return sailingsByCrossing;
  }
}
