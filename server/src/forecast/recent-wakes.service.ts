import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { createRuler, toLonLat } from '../common/geometry.js';
import { findCoverageRegion } from '../geography/coverage.js';
import { TidesService } from '../tides/tides.service.js';
import { PASS_SEARCH_RADIUS_M, PassFinder } from '../wakes/passes.js';
import { joinTrack } from './forecast-track.js';
import { PassageStore } from './passage-store.js';
import { identifyPassages } from './passages.js';
import { createPredictions, type ForecastTarget, type Prediction } from './predictions.js';
import { RECENT_DURATION_MS, RecentTrackStore } from './recent-track-store.js';
import type { TrackPasses } from './track-index.js';

/** Reconstructs the wakes that have reached a spot from recorded tracks, with the ids that the forecast gave them. */
@Injectable()
export class RecentWakesService {
  constructor(
    private readonly tracks: RecentTrackStore,
    private readonly passageStore: PassageStore,
    private readonly tides: TidesService,
    private readonly clock: Clock,
  ) {}

  /** Returns the wakes that arrived in the last 24 h, newest first. */
  getRecentWakes(target: ForecastTarget): Prediction[] {
    if (!findCoverageRegion(target)) return [];
    const nowMs = this.clock.getTimeMs();
    return createPredictions(this.findPasses(target), target, {
      conditions: this.tides,
      isPassIncluded: ({ arrivalTimeMs }) =>
        arrivalTimeMs > nowMs - RECENT_DURATION_MS && arrivalTimeMs <= nowMs,
    }).reverse();
  }

  private findPasses(target: ForecastTarget): TrackPasses[] {
    const box = createRuler(target.lat).bufferPoint(toLonLat(target), PASS_SEARCH_RADIUS_M);
    return this.tracks.findTracksInBox(box).flatMap(({ vessel, points }) => {
      const { mmsi } = vessel;
      const log = this.passageStore.getLog(mmsi);
      const passes = new PassFinder(points).findPasses(target);
      if (!log || passes.length === 0) return [];
      const passages = identifyPassages(mmsi, log.passages);
      return { track: { ...joinTrack(points, null), mmsi, details: vessel, passages }, passes };
    });
  }
}
