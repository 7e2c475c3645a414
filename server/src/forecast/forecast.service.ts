import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { AccuracyService } from '../accuracy/accuracy.service.js';
import { Clock } from '../common/clock.js';
import { forEachInSlices } from '../common/event-loop.js';
import { type Coordinate, createRuler } from '../common/geometry.js';
import { findCoverageRegion } from '../geography/coverage.js';
import { FORECAST_HORIZON_MS } from '../route-prediction/route-parameters.js';
import { TidesService } from '../tides/tides.service.js';
import { isFixExpired, isMoving, type Vessel } from '../vessels/vessel.js';
import { isRelevantVessel, isShuttle, isUnsizedShip } from '../vessels/vessel-classes.js';
import { RECENT_TRACK_DURATION_MS, VesselStore } from '../vessels/vessel-store.js';
import { measureDistanceM } from '../wakes/track.js';
import { joinTrack } from './forecast-track.js';
import {
  createPredictions,
  type ForecastTarget,
  getArrivalOffsetMs,
  listUnsizedShips,
  type Prediction,
  type PredictionOptions,
  type UnsizedShip,
} from './predictions.js';
import { SailingForecaster } from './sailing-forecaster.js';
import { TrackIndex } from './track-index.js';
import { type VesselForecast, VesselForecaster } from './vessel-forecaster.js';

/** Limits the arrival times of the wakes. A caller that needs only the next few saves time with it. */
interface ArrivalRange {
  afterMs?: number;
  untilMs?: number;
}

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
    private readonly accuracy: AccuracyService,
    private readonly clock: Clock,
  ) {}

  /** Runs before the server listens, so that a restart never reports "no ships" from an empty index. */
  onApplicationBootstrap(): Promise<void> {
    return this.refreshForecasts();
  }

  /** Returns the wakes due or running at `target` in order of arrival. */
  getPredictions(target: ForecastTarget, range?: ArrivalRange): Prediction[] {
    return this.getWakes(target, range).predictions;
  }

  /** As `getPredictions`, with the ships of unknown size beside them. */
  getWakes(
    target: ForecastTarget,
    { afterMs = -Infinity, untilMs = Infinity }: ArrivalRange = {},
  ): { predictions: Prediction[]; unsizedShips: UnsizedShip[] } {
    const region = findCoverageRegion(target);
    if (!region) return { predictions: [], unsizedShips: [] };
    const nowMs = this.clock.getTimeMs();
    const trackPasses = this.index.findPasses(target, untilMs - getArrivalOffsetMs(target));
    const options: PredictionOptions = {
      conditions: this.tides,
      windowScales: this.accuracy.getWindowScales(region.id),
      isPassIncluded: ({ passTimeMs, arrivalTimeMs, endTimeMs }) =>
        passTimeMs <= nowMs + FORECAST_HORIZON_MS &&
        endTimeMs > nowMs &&
        arrivalTimeMs > afterMs &&
        arrivalTimeMs <= untilMs,
    };
    return {
      predictions: createPredictions(trackPasses, target, options),
      unsizedShips: listUnsizedShips(trackPasses, target, options),
    };
  }

  /** Counts the large ships, and no ferries, that lie at a berth or at anchor within `radiusM` of `position`. */
  countStoppedShips(position: Coordinate, radiusM: number): number {
    const ruler = createRuler(position.lat);
    return [...this.forecasts.values()].filter(
      ({ vessel }) =>
        !isMoving(vessel) && !isShuttle(vessel) && measureDistanceM(ruler, vessel, position) <= radiusM,
    ).length;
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
      const isListed = sailingId !== null || isRelevantVessel(vessel) || isUnsizedShip(vessel);
      if (!isListed) this.forecasts.delete(vessel.mmsi);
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
    this.accuracy.setTracks(vesselTracks);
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
