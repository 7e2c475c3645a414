import { LEADS_MIN } from '../accuracy/accuracy-parameters.js';
import type { AccuracyRecord } from '../accuracy/accuracy-record.js';
import { MINUTE_MS } from '../common/units.js';
import { createLaneTransits } from '../route-prediction/lane-transits.js';
import { RouteLibrary } from '../route-prediction/route-library.js';
import { recordTransits } from '../route-prediction/track-files.js';
import type { Transit } from '../route-prediction/transit.js';
import type { Vessel } from '../vessels/vessel.js';
import { type BacktestSpot, replayReports, type ReportForecast } from './replay.js';
import { findTruePasses, getArrivalChangesMs, type LeadScore, scoreLead, type TruePass } from './scoring.js';

export interface BacktestInput {
  /** Both lists of reports are in time order. */
  historyReports: Vessel[];
  testReports: Vessel[];
  spots: BacktestSpot[];
  routes: Transit[];
}

export interface MethodResult {
  /** One for each of `LEADS_MIN`. */
  scores: LeadScore[];
  arrivalChangesMs: number[];
}

export interface BacktestResult {
  truePasses: TruePass[];
  forecasts: ReportForecast[];
  record: AccuracyRecord;
  routePrediction: MethodResult;
  deadReckoning: MethodResult;
}

export function runBacktest({ historyReports, testReports, spots, routes }: BacktestInput): BacktestResult {
  const truePasses = findTruePasses(testReports, spots);
  const scoreForecasts = (forecasts: ReportForecast[]): MethodResult => ({
    scores: LEADS_MIN.map((leadMin) => scoreLead(forecasts, truePasses, leadMin * MINUTE_MS)),
    arrivalChangesMs: getArrivalChangesMs(forecasts),
  });

  const library = new RouteLibrary();
  for (const transit of [...routes, ...createLaneTransits(), ...recordTransits(historyReports)]) {
    library.addTransit(transit);
  }
  const { forecasts, record } = replayReports(testReports, spots, { library, isRecording: true });
  // With a library that stays empty, the same predictor falls back to dead reckoning for every report.
  const baseline = replayReports(testReports, spots, {
    library: new RouteLibrary(),
    isRecording: false,
  });
  return {
    truePasses,
    forecasts,
    record,
    routePrediction: scoreForecasts(forecasts),
    deadReckoning: scoreForecasts(baseline.forecasts),
  };
}
