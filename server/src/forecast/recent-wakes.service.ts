import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { forEachInSlices } from '../common/event-loop.js';
import { createRuler, toLonLat } from '../common/geometry.js';
import { DAY_MS } from '../common/units.js';
import { findCoverageRegion } from '../geography/coverage.js';
import { toTrack } from '../route-prediction/route-prediction.js';
import { TidesService } from '../tides/tides.service.js';
import { VesselHistory, type VesselTrack } from '../vessels/vessel-history.js';
import { MAX_FIX_GAP_MS, MAX_WAKE_DELAY_MS, PASS_SEARCH_RADIUS_M, PassFinder } from '../wakes/passes.js';
import { type ForecastTrack, joinTrack } from './forecast-track.js';
import { PassageStore } from './passage-store.js';
import { identifyPassages } from './passages.js';
import { createPredictions, type ForecastTarget, type Prediction } from './predictions.js';
import type { TrackPasses } from './track-index.js';

const RECENT_DURATION_MS = DAY_MS;

/** Reconstructs the wakes that have reached a spot from recorded tracks, with the ids that the forecast gave them. */
@Injectable()
export class RecentWakesService {
  constructor(
    private readonly history: VesselHistory,
    private readonly passageStore: PassageStore,
    private readonly tides: TidesService,
    private readonly clock: Clock,
  ) {}

  /** Returns the wakes that arrived in the last 24 h, newest first. */
  async getRecentWakes(target: ForecastTarget): Promise<Prediction[]> {
    if (!findCoverageRegion(target)) return [];
    const nowMs = this.clock.getTimeMs();
    const fromMs = nowMs - RECENT_DURATION_MS;
    const box = createRuler(target.lat).bufferPoint(toLonLat(target), PASS_SEARCH_RADIUS_M);
    const vesselTracks = await this.history.findTracksInBox(
      fromMs - MAX_WAKE_DELAY_MS - MAX_FIX_GAP_MS,
      nowMs,
      box,
    );
    const trackPasses: TrackPasses[] = [];
    await forEachInSlices(vesselTracks, (vesselTrack) => {
      const track = this.createTrack(vesselTrack);
      if (track) trackPasses.push({ track, passes: new PassFinder(track.points).findPasses(target) });
    });
    return createPredictions(trackPasses, target, {
      conditions: this.tides,
      isPassIncluded: ({ arrivalTimeMs }) => arrivalTimeMs > fromMs && arrivalTimeMs <= nowMs,
    }).reverse();
  }

  /** Only a relevant vessel has passages. */
  private createTrack({ mmsi, fixes, ...details }: VesselTrack): ForecastTrack | null {
    const log = this.passageStore.getLog(mmsi);
    if (!log) return null;
    const passages = identifyPassages(mmsi, log.passages);
    return { ...joinTrack(toTrack(fixes), null), mmsi, details, passages };
  }
}
