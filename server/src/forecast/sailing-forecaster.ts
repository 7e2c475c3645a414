import { Injectable } from '@nestjs/common';
import { uniqBy } from 'es-toolkit';
import type { Coordinate } from '../common/geometry.js';
import { HOUR_MS } from '../common/units.js';
import { FerrySchedule, type Sailing } from '../ferries/ferry-schedule.js';
import { isDockedAt } from '../ferries/sailing-matcher.js';
import { FORECAST_HORIZON_MS } from '../route-prediction/route-parameters.js';
import type { Vessel } from '../vessels/vessel.js';
import { isShuttle } from '../vessels/vessel-classes.js';
import { VesselStore } from '../vessels/vessel-store.js';
import type { ForecastTrack } from './forecast-track.js';
import { createScheduledTrack, getOverdueDelayMs } from './scheduled-tracks.js';

/** A sailing that ended longer ago than this has no wake left on the water. */
const LOOKBACK_MS = HOUR_MS;

export interface SailingForecast {
  /** Of the sailings that no live vessel has taken over. */
  tracks: ForecastTrack[];
  /** The sailings that live vessels are making. */
  sailingsByMmsi: Map<number, Sailing>;
  /** Where timetabled sailings begin or end. */
  terminals: Coordinate[];
  /** Ferries on a route that is in a timetable gap. They are forecast as if there were no timetable. */
  untimetabledMmsis: Set<number>;
}

/** Divides the timetable between scheduled tracks and live vessels, so that each sailing is predicted once. */
@Injectable()
export class SailingForecaster {
  private tracksByKey = new Map<string, ForecastTrack>();

  constructor(
    private readonly schedule: FerrySchedule,
    private readonly vessels: VesselStore,
  ) {}

  createForecast(nowMs: number): SailingForecast {
    const sailings = this.schedule.getSailings(nowMs - LOOKBACK_MS, nowMs + FORECAST_HORIZON_MS);
    const ferries = this.vessels.getVessels().filter(isShuttle);
    const sailingsByMmsi = new Map<number, Sailing>();
    const tracksByKey = new Map<string, ForecastTrack>();
    for (const sailing of sailings) {
      if (sailing.mmsi !== null) {
        if (sailing.isUnderWay) sailingsByMmsi.set(sailing.mmsi, sailing);
        continue;
      }
      const delayMs = this.getDelayMs(sailing, ferries, nowMs);
      if (delayMs === null) continue;
      const key = [sailing.id, sailing.arrivalMs, sailing.lengthM, delayMs].join();
      tracksByKey.set(key, this.tracksByKey.get(key) ?? createScheduledTrack(sailing, delayMs));
    }
    this.tracksByKey = tracksByKey;

    const terminals = uniqBy(
      sailings.flatMap(({ crossing }) => [crossing.origin, crossing.destination]),
      ({ lat, lon }) => `${lat},${lon}`,
    );
    const untimetabledMmsis = new Set(
      ferries.filter((ferry) => this.schedule.isOnUntimetabledRoute(ferry)).map(({ mmsi }) => mmsi),
    );
    return { tracks: [...tracksByKey.values()], sailingsByMmsi, terminals, untimetabledMmsis };
  }

  private getDelayMs({ crossing, departureMs }: Sailing, ferries: Vessel[], nowMs: number): number | null {
    if (nowMs <= departureMs) return 0;
    return getOverdueDelayMs(nowMs - departureMs, {
      isFerryDocked: ferries.some((ferry) => isDockedAt(ferry, crossing, 'origin')),
      isFeedLive: this.vessels.getFeedStatus(crossing.origin).feedStatus === 'live',
    });
  }
}
