import { SECOND_MS } from '../common/units.js';
import {
  type PredictedPoint,
  type RoutePrediction,
  toObservedPoint,
} from '../route-prediction/route-prediction.js';
import type { VesselDetails } from '../vessels/vessel.js';
import type { TrackPoint } from '../wakes/track.js';
import type { PredictionSource } from './forecast.schemas.js';

/** A route that is older than the latest fix lies slightly beside it. A longer joining segment keeps the course true. */
const MIN_JOIN_MS = 20 * SECOND_MS;

/** Everything about one vessel or sailing that does not depend on the spot. */
export interface ForecastTrack {
  mmsi: number | null;
  details: Pick<VesselDetails, 'name' | 'type' | 'lengthM' | 'beamM' | 'draughtM'>;
  /** The timetabled sailing that one of `passages` serves. */
  sailing?: { passageId: string; destination: string };
  /** The observed track, for wakes that are still traveling, followed by the predicted one. */
  points: PredictedPoint[];
  observedUntilMs: number;
  /** The source of the points after `observedUntilMs`. */
  source: PredictionSource;
  /** In time order. */
  passages: { id: string; startMs: number }[];
}

export function joinTrack(
  observedTrack: readonly TrackPoint[],
  route: RoutePrediction | null,
): Pick<ForecastTrack, 'points' | 'observedUntilMs' | 'source'> {
  const observedUntilMs = observedTrack.at(-1)?.timeMs ?? -Infinity;
  const predictedPoints = route?.points.filter(({ timeMs }) => timeMs > observedUntilMs + MIN_JOIN_MS) ?? [];
  return {
    points: [...observedTrack.map(toObservedPoint), ...predictedPoints],
    observedUntilMs,
    source: route?.source ?? 'observed',
  };
}
