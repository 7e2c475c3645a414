import { SCORING_INTERVAL_MS } from '../accuracy/accuracy-parameters.js';
import { AccuracyRecord, getRegionId } from '../accuracy/accuracy-record.js';
import { ForecastScorer } from '../accuracy/forecast-scorer.js';
import type { IssuedTrack } from '../accuracy/sample-forecasts.js';
import { getWindowScale } from '../accuracy/window-calibration.js';
import type { Coordinate } from '../common/geometry.js';
import { joinTrack } from '../forecast/forecast-track.js';
import { getArrivalUncertaintyMs, isPassPossible } from '../route-prediction/arrival-window.js';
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

export interface IssuedPrediction {
  spot: BacktestSpot;
  arrivalTimeMs: number;
  /** Half the width of the calibrated arrival window; 0 when the pass has been observed. */
  uncertaintyMs: number;
  isPossible: boolean;
}

/** The predictions that are current from one report of a vessel until its next. */
export interface ReportForecast {
  report: Vessel;
  predictions: IssuedPrediction[];
}

export interface ReplayOptions {
  library: RouteLibrary;
  /** Whether the replayed reports are added to `library`, as they are on a server. */
  isRecording: boolean;
}

export interface Replay {
  forecasts: ReportForecast[];
  /** The record that a server would have after the last report. */
  record: AccuracyRecord;
}

/** Runs the production predictor, scorer and calibration, without the land test, over `reports` in time order. */
export function replayReports(
  reports: readonly Vessel[],
  spots: readonly BacktestSpot[],
  { library, isRecording }: ReplayOptions,
): Replay {
  const predictor = new RoutePredictor(library, () => null);
  const recorder = new TransitRecorder();
  const scorer = new ForecastScorer();
  const states = new Map<number, { track: TrackPoint[]; route: RoutePrediction | null }>();
  let record = new AccuracyRecord([], 0);
  let recordedAtMs = -Infinity;
  let scoredAtMs = -Infinity;

  const forecasts = reports.map((report) => {
    if (isRecording && report.timeMs - recordedAtMs >= RECORDING_INTERVAL_MS) {
      for (const transit of recorder.takeChangedTransits()) library.addTransit(transit);
      recordedAtMs = report.timeMs;
    }
    if (report.timeMs - scoredAtMs >= SCORING_INTERVAL_MS) {
      const outcomes = scorer.takeOutcomes(report.timeMs);
      if (outcomes.length > 0) record = record.addOutcomes(outcomes, report.timeMs);
      scoredAtMs = report.timeMs;
    }
    const newPoints = toTrack([report]);
    for (const point of newPoints) recorder.addPoint(report, point);

    const previous = states.get(report.mmsi);
    const track = [...(previous?.track ?? []), ...newPoints].filter(
      ({ timeMs }) => report.timeMs - timeMs <= RECENT_TRACK_DURATION_MS,
    );
    const route = predictor.predictRoute(report, track, previous?.route ?? null);
    states.set(report.mmsi, { track, route });

    const issuedTrack = joinTrack(track, route);
    scorer.addTrack(report.mmsi, issuedTrack, record);
    return { report, predictions: createPredictions(issuedTrack, spots, record, report.timeMs) };
  });
  return { forecasts, record };
}

function createPredictions(
  { points, observedUntilMs }: IssuedTrack,
  spots: readonly BacktestSpot[],
  record: AccuracyRecord,
  nowMs: number,
): IssuedPrediction[] {
  const passFinder = new PassFinder(points);
  return spots.flatMap((spot) =>
    passFinder
      .findPasses(spot)
      .filter(
        ({ point, arrivalTimeMs }) => arrivalTimeMs > nowMs && point.timeMs <= nowMs + FORECAST_HORIZON_MS,
      )
      .map((pass) => {
        const scale = getWindowScale(
          record.getWindowScales(getRegionId(spot)),
          pass.arrivalTimeMs - observedUntilMs,
        );
        return {
          spot,
          arrivalTimeMs: pass.arrivalTimeMs,
          uncertaintyMs: scale * getArrivalUncertaintyMs(points, pass),
          isPossible: isPassPossible(points, pass),
        };
      }),
  );
}
