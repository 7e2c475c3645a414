import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { Injectable, type OnApplicationBootstrap, type OnModuleInit } from '@nestjs/common';
import { chunk } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import type { Coordinate } from '../common/geometry.js';
import { MINUTE_MS, SECOND_MS } from '../common/units.js';
import { findCoverageRegion } from '../geography/coverage.js';
import { FORECAST_HORIZON_MS } from '../routes/route-prediction.js';
import { TaskScheduler } from '../scheduler/task-scheduler.js';
import { TidesService } from '../tides/tides.service.js';
import { RECENT_TRACK_DURATION_MS, VesselStore } from '../vessels/vessel-store.js';
import { isRelevantVessel } from './forecast-track.js';
import { createPredictions, type ForecastTarget, type Prediction } from './predictions.js';
import { TrackIndex } from './track-index.js';
import { type VesselForecast, VesselForecaster } from './vessel-forecaster.js';

const REFRESH_INTERVAL_MS = SECOND_MS;
const REFRESH_BATCH_VESSEL_COUNT = 8;
/** A wake stays listed this long after its arrival, while the headline reads "Arriving now". */
const ARRIVING_DURATION_MS = 2 * MINUTE_MS;

/** Keeps an index of every relevant vessel's track, and reads any spot's wakes from it. */
@Injectable()
export class ForecastService implements OnModuleInit, OnApplicationBootstrap {
  private readonly forecasts = new Map<number, VesselForecast>();
  private index = new TrackIndex([]);

  constructor(
    private readonly vessels: VesselStore,
    private readonly forecaster: VesselForecaster,
    private readonly tides: TidesService,
    private readonly clock: Clock,
    private readonly scheduler: TaskScheduler,
  ) {}

  onModuleInit(): void {
    this.scheduler.registerTask({
      name: 'refresh-forecast',
      stage: 'forecast',
      intervalMs: REFRESH_INTERVAL_MS,
      isLeaderOnly: false,
      run: () => this.refresh(),
    });
  }

  /** Runs before the server listens, so that a restart never answers "no ships" from an empty index. */
  onApplicationBootstrap(): Promise<void> {
    return this.refresh();
  }

  /** Returns the wakes due at `target` in order of arrival. A caller that needs only the next few saves time with `untilMs`. */
  getPredictions(target: ForecastTarget, { untilMs = Infinity }: { untilMs?: number } = {}): Prediction[] {
    if (!findCoverageRegion(target)) return [];
    const nowMs = this.clock.getTimeMs();
    return createPredictions(this.index.findPasses(target), target, {
      conditions: this.tides,
      isPassIncluded: ({ point, arrivalTimeMs }) =>
        point.timeMs <= nowMs + FORECAST_HORIZON_MS &&
        arrivalTimeMs >= nowMs - ARRIVING_DURATION_MS &&
        arrivalTimeMs <= untilMs,
    });
  }

  /** Returns the path that the vessel is expected to take from its latest fix. */
  getPredictedRoute(mmsi: number): Coordinate[] {
    const { route, track } = this.forecasts.get(mmsi) ?? {};
    if (!route || !track) return [];
    const untilMs = this.clock.getTimeMs() + FORECAST_HORIZON_MS;
    return track.points.filter(({ timeMs }) => timeMs >= track.observedUntilMs && timeMs <= untilMs);
  }

  private async refresh(): Promise<void> {
    const changedVessels = this.vessels
      .getVessels()
      .filter((vessel) => isRelevantVessel(vessel) && this.forecasts.get(vessel.mmsi)?.vessel !== vessel);
    for (const batch of chunk(changedVessels, REFRESH_BATCH_VESSEL_COUNT)) {
      for (const vessel of batch) this.forecasts.set(vessel.mmsi, this.forecaster.createForecast(vessel));
      await yieldToEventLoop();
    }
    this.dropLostVessels();
    this.index = new TrackIndex([...this.forecasts.values()].flatMap(({ track }) => track ?? []));
  }

  /** A vessel that has gone silent loses its route, but the wakes that it was seen to make still arrive. */
  private dropLostVessels(): void {
    const nowMs = this.clock.getTimeMs();
    for (const [mmsi, { vessel, route, track }] of this.forecasts) {
      const currentVessel = this.vessels.getVessel(mmsi);
      if (
        nowMs - vessel.timeMs > RECENT_TRACK_DURATION_MS ||
        (currentVessel && !isRelevantVessel(currentVessel))
      ) {
        this.forecasts.delete(mmsi);
      } else if (!currentVessel && route && track) {
        const points = track.points.filter(({ timeMs }) => timeMs <= track.observedUntilMs);
        this.forecasts.set(mmsi, { vessel, route: null, track: { ...track, points } });
      }
    }
  }
}
