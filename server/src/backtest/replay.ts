import type { Coordinate } from '../common/geometry.js';
import { getArrivalUncertaintyMs } from '../forecast/arrival-window.js';
import { joinTrack } from '../forecast/forecast-track.js';
import type { RouteLibrary } from '../route-prediction/route-library.js';
import { FORECAST_HORIZON_MS } from '../route-prediction/route-parameters.js';
import { type RoutePrediction, toTrack } from '../route-prediction/route-prediction.js';
import { RoutePredictor } from '../route-prediction/route-predictor.js';
import { RECORDING_INTERVAL_MS, TransitRecorder } from '../route-prediction/transit-recorder.js';
import type { Vessel } from '../vessels/vessel.js';
import { RECENT_TRACK_DURATION_MS } from '../vessels/vessel-store.js';
import { PassFinder } from '../wakes/passes.js';
import type { TrackPoint } from '../wakes/track.js';

export interface BacktestSpot extends Coordinate {
  name: string;
}

export interface StandingPrediction {
  spot: BacktestSpot;
  arrivalTimeMs: number;
  /** Half the width of the arrival window; 0 when the pass has been observed. */
  uncertaintyMs: number;
}

/** The predictions that stand from one report of a vessel until its next. */
export interface ReportForecast {
  report: Vessel;
  predictions: StandingPrediction[];
}

export interface ReplayOptions {
  library: RouteLibrary;
  /** Whether the replayed reports join the library as they pass, as they do on a server. */
  isRecording: boolean;
}

/** Runs the production predictor, without the land test, over `reports` in time order. */
export function replayReports(
  reports: readonly Vessel[],
  spots: readonly BacktestSpot[],
  { library, isRecording }: ReplayOptions,
): ReportForecast[] {
  const predictor = new RoutePredictor(library, () => null);
  const recorder = new TransitRecorder();
  const states = new Map<number, { track: TrackPoint[]; route: RoutePrediction | null }>();
  let recordedAtMs = -Infinity;

  return reports.map((report) => {
    if (isRecording && report.timeMs - recordedAtMs >= RECORDING_INTERVAL_MS) {
      for (const transit of recorder.takeChangedTransits()) library.addTransit(transit);
      recordedAtMs = report.timeMs;
    }
    const newPoints = toTrack([report]);
    for (const point of newPoints) recorder.addPoint(report, point);

    const previous = states.get(report.mmsi);
    const track = [...(previous?.track ?? []), ...newPoints].filter(
      ({ timeMs }) => report.timeMs - timeMs <= RECENT_TRACK_DURATION_MS,
    );
    const route = predictor.predictRoute(report, track, previous?.route ?? null);
    states.set(report.mmsi, { track, route });

    const { points } = joinTrack(track, route);
    const passFinder = new PassFinder(points);
    const predictions = spots.flatMap((spot) =>
      passFinder
        .findPasses(spot)
        .filter(
          ({ point, arrivalTimeMs }) =>
            arrivalTimeMs > report.timeMs && point.timeMs <= report.timeMs + FORECAST_HORIZON_MS,
        )
        .map((pass) => ({
          spot,
          arrivalTimeMs: pass.arrivalTimeMs,
          uncertaintyMs: getArrivalUncertaintyMs(points, pass),
        })),
    );
    return { report, predictions };
  });
}
