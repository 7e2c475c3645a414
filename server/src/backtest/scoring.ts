import { groupBy, minBy } from 'es-toolkit';
import {
  MAX_ACCURATE_ERROR_MS,
  MAX_MATCH_ERROR_MS,
  MAX_TRUE_ERROR_MS,
} from '../accuracy/accuracy-parameters.js';
import { MINUTE_MS } from '../common/units.js';
import { toTrack } from '../route-prediction/route-prediction.js';
import { MIN_UNDER_WAY_SPEED_KN, type Vessel } from '../vessels/vessel.js';
import { type Pass, PassFinder } from '../wakes/passes.js';
import type { BacktestSpot, ReportForecast, IssuedPrediction } from './replay.js';

const MAX_REPORT_AGE_MS = 20 * MINUTE_MS;
const JITTER_LEAD_MS = 45 * MINUTE_MS;
const SAMPLE_INTERVAL_MS = 5 * MINUTE_MS;

export interface TruePass {
  mmsi: number;
  spot: BacktestSpot;
  pass: Pass;
}

interface PredictionSample {
  mmsi: number;
  prediction: IssuedPrediction;
}

/** Each fraction is NaN when nothing was counted. */
export interface LeadScore {
  passCount: number;
  accurateFraction: number;
  recall: number;
  precision: number;
  possibleFraction: number;
  /** The precision of the predictions that are not marked as possible. */
  unmarkedPrecision: number;
  /** Of the recalled passes that had not been observed, the fraction that arrived inside the window. */
  windowFraction: number;
}

export function findTruePasses(reports: readonly Vessel[], spots: readonly BacktestSpot[]): TruePass[] {
  return Object.entries(groupBy(reports, ({ mmsi }) => mmsi)).flatMap(([mmsi, vesselReports]) => {
    const passFinder = new PassFinder(toTrack(vesselReports));
    return spots.flatMap((spot) =>
      passFinder.findPasses(spot).map((pass) => ({ mmsi: Number(mmsi), spot, pass })),
    );
  });
}

export function scoreLead(
  forecasts: readonly ReportForecast[],
  truePasses: readonly TruePass[],
  leadMs: number,
): LeadScore {
  const forecastsByMmsi = groupBy(forecasts, ({ report }) => report.mmsi);
  const outcomes = truePasses.flatMap(({ mmsi, spot, pass }) => {
    const timeMs = pass.arrivalTimeMs - leadMs;
    const forecast = forecastsByMmsi[mmsi]?.findLast(({ report }) => report.timeMs <= timeMs);
    if (!forecast || !isScored(forecast.report, timeMs)) return [];
    return findNearestPrediction(forecast.predictions, spot, pass.arrivalTimeMs);
  });

  const truePassesByMmsi = groupBy(truePasses, ({ mmsi }) => mmsi);
  const samples = Object.values(forecastsByMmsi).flatMap((vesselForecasts) =>
    samplePredictions(vesselForecasts, leadMs),
  );
  const isTrueSample = ({ mmsi, prediction }: PredictionSample): boolean =>
    (truePassesByMmsi[mmsi] ?? []).some(
      ({ spot, pass }) =>
        spot === prediction.spot &&
        Math.abs(pass.arrivalTimeMs - prediction.arrivalTimeMs) <= MAX_TRUE_ERROR_MS,
    );
  return {
    passCount: outcomes.length,
    accurateFraction: getFraction(outcomes, ({ errorMs }) => errorMs <= MAX_ACCURATE_ERROR_MS),
    recall: getFraction(outcomes, ({ errorMs }) => errorMs <= MAX_MATCH_ERROR_MS),
    precision: getFraction(samples, isTrueSample),
    possibleFraction: getFraction(samples, ({ prediction }) => prediction.isPossible),
    unmarkedPrecision: getFraction(
      samples.filter(({ prediction }) => !prediction.isPossible),
      isTrueSample,
    ),
    windowFraction: getFraction(
      outcomes.filter(({ errorMs, uncertaintyMs }) => errorMs <= MAX_MATCH_ERROR_MS && uncertaintyMs > 0),
      ({ errorMs, uncertaintyMs }) => errorMs <= uncertaintyMs,
    ),
  };
}

/** Returns how far each predicted arrival of the next 45 min moved at the vessel's next report, as a measure of jitter. */
export function getArrivalChangesMs(forecasts: readonly ReportForecast[]): number[] {
  return Object.values(groupBy(forecasts, ({ report }) => report.mmsi)).flatMap((vesselForecasts) =>
    vesselForecasts.flatMap(({ report, predictions }, index) =>
      predictions
        .filter(
          ({ arrivalTimeMs, uncertaintyMs }) =>
            uncertaintyMs > 0 && arrivalTimeMs - report.timeMs <= JITTER_LEAD_MS,
        )
        .flatMap(({ spot, arrivalTimeMs }) => {
          const { errorMs } = findNearestPrediction(
            vesselForecasts[index + 1]?.predictions ?? [],
            spot,
            arrivalTimeMs,
          );
          return errorMs <= MAX_MATCH_ERROR_MS ? errorMs : [];
        }),
    ),
  );
}

function findNearestPrediction(
  predictions: readonly IssuedPrediction[],
  spot: BacktestSpot,
  timeMs: number,
): { errorMs: number; uncertaintyMs: number } {
  const outcomes = predictions
    .filter((prediction) => prediction.spot === spot)
    .map(({ arrivalTimeMs, uncertaintyMs }) => ({
      errorMs: Math.abs(arrivalTimeMs - timeMs),
      uncertaintyMs,
    }));
  return minBy(outcomes, ({ errorMs }) => errorMs) ?? { errorMs: Infinity, uncertaintyMs: 0 };
}

/** Returns one vessel's predictions that are current at the multiple of 5 min nearest to `leadMs` before their arrival. */
function samplePredictions(forecasts: readonly ReportForecast[], leadMs: number): PredictionSample[] {
  return forecasts.flatMap(({ report, predictions }, index) =>
    predictions
      .filter(({ arrivalTimeMs }) => {
        const sampleTimeMs = Math.round((arrivalTimeMs - leadMs) / SAMPLE_INTERVAL_MS) * SAMPLE_INTERVAL_MS;
        const nextReportTimeMs = forecasts[index + 1]?.report.timeMs ?? Infinity;
        return (
          sampleTimeMs >= report.timeMs && sampleTimeMs < nextReportTimeMs && isScored(report, sampleTimeMs)
        );
      })
      .map((prediction) => ({ mmsi: report.mmsi, prediction })),
  );
}

function isScored(report: Vessel, timeMs: number): boolean {
  return timeMs - report.timeMs < MAX_REPORT_AGE_MS && (report.sog ?? 0) >= MIN_UNDER_WAY_SPEED_KN;
}

function getFraction<Item>(items: readonly Item[], isCounted: (item: Item) => boolean): number {
  return items.filter(isCounted).length / items.length;
}
