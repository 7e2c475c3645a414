import { Injectable } from '@nestjs/common';
import { findLandfall, loadLandIndex } from '../geography/land.js';
import { predictByDeadReckoning } from '../routes/dead-reckoning.js';
import {
  MIN_UNDER_WAY_SPEED_KN,
  type RoutePrediction,
  toMovingFix,
  toTrack,
} from '../routes/route-prediction.js';
import type { Vessel } from '../vessels/vessel.js';
import { VesselStore } from '../vessels/vessel-store.js';
import { type ForecastTrack, joinTrack } from './forecast-track.js';
import { PassageStore } from './passage-store.js';
import { createPassageId, extendPassages } from './passages.js';

export interface VesselForecast {
  vessel: Vessel;
  route: RoutePrediction | null;
  /** Null for a vessel that has not moved in the last hour. */
  track: ForecastTrack | null;
}

/** Computes the part of a forecast that every spot shares: one vessel's track and passages. */
@Injectable()
export class VesselForecaster {
  constructor(
    private readonly vessels: VesselStore,
    private readonly passageStore: PassageStore,
  ) {
    loadLandIndex();
  }

  createForecast(vessel: Vessel): VesselForecast {
    const { mmsi } = vessel;
    const observedTrack = toTrack(this.vessels.getRecentTrack(mmsi));
    if (observedTrack.every(({ speedKn }) => speedKn < MIN_UNDER_WAY_SPEED_KN)) {
      return { vessel, route: null, track: null };
    }
    const fix = toMovingFix(vessel);
    const route = fix && predictByDeadReckoning(fix, findLandfall);
    const joinedTrack = joinTrack(observedTrack, route);

    const observedPassages = extendPassages(this.passageStore.getLog(mmsi), observedTrack);
    this.passageStore.setLog(mmsi, observedPassages, joinedTrack.observedUntilMs);
    const passages = extendPassages(
      { passages: observedPassages, lastFixTimeMs: Infinity },
      joinedTrack.points,
    ).map((passage) => ({ id: createPassageId(mmsi, passage), startMs: passage.startMs }));
    return { vessel, route, track: { ...joinedTrack, mmsi, details: vessel, passages } };
  }
}
