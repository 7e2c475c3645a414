import { Injectable } from '@nestjs/common';
import { findLandfall, loadLandIndex } from '../geography/land.js';
import { RouteLibraryService } from '../route-prediction/route-library.service.js';
import { type RoutePrediction, toTrack } from '../route-prediction/route-prediction.js';
import { RoutePredictor } from '../route-prediction/route-predictor.js';
import { MIN_UNDER_WAY_SPEED_KN, type Vessel } from '../vessels/vessel.js';
import { isShuttle } from '../vessels/vessel-classes.js';
import { VesselStore } from '../vessels/vessel-store.js';
import type { TrackPoint } from '../wakes/track.js';
import { endRouteAtTerminal, getSailingRoute } from './ferry-routes.js';
import { type ForecastTrack, joinTrack } from './forecast-track.js';
import { PassageStore } from './passage-store.js';
import { appendPassages, extendPassages, identifyPassages } from './passages.js';
import type { SailingForecast } from './sailing-forecaster.js';
import { toTrackSailing } from './scheduled-tracks.js';

export interface VesselForecast {
  vessel: Vessel;
  sailingId: string | null;
  /** As the predictor gave it, before the timetable was applied. */
  route: RoutePrediction | null;
  /** Null for a vessel that has not moved in the last hour. */
  track: ForecastTrack | null;
}

/** Computes the part of a forecast that every spot shares: one vessel's track and passages. */
@Injectable()
export class VesselForecaster {
  private readonly predictor: RoutePredictor;

  constructor(
    private readonly vessels: VesselStore,
    private readonly passageStore: PassageStore,
    routeLibraryService: RouteLibraryService,
  ) {
    loadLandIndex();
    this.predictor = new RoutePredictor(routeLibraryService.library, findLandfall);
  }

  createForecast(
    vessel: Vessel,
    previous: VesselForecast | undefined,
    sailings: SailingForecast,
  ): VesselForecast {
    const { mmsi } = vessel;
    const sailing = sailings.sailingsByMmsi.get(mmsi);
    const sailingId = sailing?.id ?? null;
    const observedTrack = toTrack(this.vessels.getRecentTrack(mmsi));
    const position = observedTrack.at(-1);
    if (!position || observedTrack.every(({ speedKn }) => speedKn < MIN_UNDER_WAY_SPEED_KN)) {
      return { vessel, sailingId, route: null, track: null };
    }

    const route = this.predictor.predictRoute(vessel, observedTrack, previous?.route ?? null);
    const joinedTrack = joinTrack(observedTrack, applyTimetable(vessel, position, route, sailings));
    const observedPassages = extendPassages(this.passageStore.getLog(mmsi), observedTrack, sailingId);
    this.passageStore.setLog(mmsi, observedPassages, position.timeMs);
    const track: ForecastTrack = {
      ...joinedTrack,
      mmsi,
      details: sailingId === null ? vessel : { ...vessel, type: 'ferry' },
      sailing: sailing && toTrackSailing(sailing),
      passages: identifyPassages(mmsi, appendPassages(observedPassages, joinedTrack.points)),
    };
    return { vessel, sailingId, route, track };
  }
}

function applyTimetable(
  vessel: Vessel,
  position: TrackPoint,
  route: RoutePrediction | null,
  { sailingsByMmsi, terminals, untimetabledMmsis }: SailingForecast,
): RoutePrediction | null {
  if (untimetabledMmsis.has(vessel.mmsi)) return route;
  const sailing = sailingsByMmsi.get(vessel.mmsi);
  if (!sailing) return route && isShuttle(vessel) ? endRouteAtTerminal(route, terminals) : route;
  const crossing = getSailingRoute(position, route, sailing.path);
  // The ferry has departed and the timetable gives its destination, so no fork or departure remains.
  return crossing && { ...crossing, points: crossing.points.map((point) => ({ ...point, probability: 1 })) };
}
