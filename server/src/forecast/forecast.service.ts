import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { forEachInSlices } from '../common/event-loop.js';
import type { Coordinate } from '../common/geometry.js';
import { MINUTE_MS } from '../common/units.js';
import { findCoverageRegion } from '../geography/coverage.js';
import { FORECAST_HORIZON_MS } from '../route-prediction/route-parameters.js';
import { TidesService } from '../tides/tides.service.js';
import { isFixExpired, type Vessel } from '../vessels/vessel.js';
import { isRelevantVessel } from '../vessels/vessel-classes.js';
import { RECENT_TRACK_DURATION_MS, VesselStore } from '../vessels/vessel-store.js';
import { joinTrack } from './forecast-track.js';
import { createPredictions, type ForecastTarget, type Prediction } from './predictions.js';
import { SailingForecaster } from './sailing-forecaster.js';
import { TrackIndex } from './track-index.js';
import { type VesselForecast, VesselForecaster } from './vessel-forecaster.js';

/** A wake stays listed this long after its arrival, while the headline reads "Arriving now". */
const ARRIVING_DURATION_MS = 2 * MINUTE_MS;

/** Keeps an index of every relevant vessel's track, and reads any spot's wakes from it. */
@Injectable()
export class ForecastService implements OnApplicationBootstrap {
  private readonly forecasts = new Map<number, VesselForecast>();
  private index = new TrackIndex([]);

  constructor(
    private readonly vessels: VesselStore,
    private readonly vesselForecaster: VesselForecaster,
    private readonly sailingForecaster: SailingForecaster,
    private readonly tides: TidesService,
    private readonly clock: Clock,
  ) {}

  /** Runs before the server listens, so that a restart never answers "no ships" from an empty index. */
  onApplicationBootstrap(): Promise<void> {
    return this.refreshForecasts();
  }

  /** Returns the wakes due at `target` in order of arrival. A caller that needs only the next few saves time with `untilMs`. */
  getPredictions(target: ForecastTarget, { untilMs = Infinity }: { untilMs?: number } = {}): Prediction[] {
    if (!findCoverageRegion(target)) return [];
    const nowMs = this.clock.getTimeMs();
    return createPredictions(this.index.findPasses(target, untilMs), target, {
      conditions: this.tides,
      isPassIncluded: ({ point, arrivalTimeMs }) =>
        point.timeMs <= nowMs + FORECAST_HORIZON_MS &&
        arrivalTimeMs >= nowMs - ARRIVING_DURATION_MS &&
        arrivalTimeMs <= untilMs,
    });
  }

  /** Returns the path that the vessel is expected to take from its latest fix to the end of its passage. */
  getPredictedRoute(mmsi: number): Coordinate[] {
    const track = this.forecasts.get(mmsi)?.track;
    if (!track) return [];
    const { points, passages, observedUntilMs } = track;
    const untilMs = Math.min(
      this.clock.getTimeMs() + FORECAST_HORIZON_MS,
      passages.find(({ startMs }) => startMs > observedUntilMs)?.startMs ?? Infinity,
    );
    const route = points.filter(({ timeMs }) => timeMs >= observedUntilMs && timeMs <= untilMs);
    return route.length > 1 ? route : [];
  }

  async refreshForecasts(): Promise<void> {
    const sailings = this.sailingForecaster.createForecast(this.clock.getTimeMs());
    const changedVessels: Vessel[] = [];
    for (const vessel of this.vessels.getVessels()) {
      const previous = this.forecasts.get(vessel.mmsi);
      const sailingId = sailings.sailingsByMmsi.get(vessel.mmsi)?.id ?? null;
      if (sailingId === null && !isRelevantVessel(vessel)) this.forecasts.delete(vessel.mmsi);
      else if (previous?.vessel !== vessel || previous.sailingId !== sailingId) changedVessels.push(vessel);
    }
    await forEachInSlices(changedVessels, (vessel) => {
      const forecast = this.vesselForecaster.createForecast(
        vessel,
        this.forecasts.get(vessel.mmsi),
        sailings,
      );
      this.forecasts.set(vessel.mmsi, forecast);
    });
    this.expireForecasts();
    const vesselTracks = [...this.forecasts.values()].flatMap(({ track }) => track ?? []);
    this.index = new TrackIndex([...vesselTracks, ...sailings.tracks]);
  }

  /** A vessel that has gone silent loses its route, but the wakes that it was seen to make still arrive. */
  private expireForecasts(): void {
    const nowMs = this.clock.getTimeMs();
    for (const [mmsi, forecast] of this.forecasts) {
      const { vessel, track } = forecast;
      if (nowMs - vessel.timeMs > RECENT_TRACK_DURATION_MS) {
        this.forecasts.delete(mmsi);
      } else if (track && track.source !== 'observed' && isFixExpired(vessel, nowMs)) {
        const observedTrack = track.points.filter(({ timeMs }) => timeMs <= track.observedUntilMs);
        this.forecasts.set(mmsi, {
          ...forecast,
          route: null,
          track: { ...track, ...joinTrack(observedTrack, null) },
        });
      }
    }
  }
}
