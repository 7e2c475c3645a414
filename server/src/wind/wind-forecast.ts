import { dropRightWhile, isNotNil, range, round } from 'es-toolkit';
import { interpolateSeries } from '../common/time-series.js';
import { HOUR_MS } from '../common/units.js';
import type { Buoy } from './buoy.entity.js';
import {
  averageDirectionsDeg,
  averageSpeedsKn,
  correctSpeedKn,
  getCorrectionEndMs,
  getDistanceWeight,
  type Residual,
  toTenMeterSpeedKn,
} from './correction.js';
import { type ModelForecast, WIND_MODEL_NAMES } from './open-meteo.js';
import type { StoredModelForecast, WindPoint } from './wind-point.entity.js';
import type { WindForecastResponse, WindModelResponse } from './wind.schemas.js';

/** Returns each model's residual by model id. `forecasts` are those for the buoy's own position. */
export function getResiduals(
  buoy: Buoy,
  forecasts: ModelForecast[],
  distanceM: number,
): Map<string, Residual> {
  const timeMs = buoy.observedAt.getTime();
  const observedKn = toTenMeterSpeedKn(buoy.id, buoy.speedKn);
  const residuals = new Map<string, Residual>();
  for (const { modelId, startMs, speedsKn } of forecasts) {
    const forecastKn = interpolateSeries({ startMs, stepMs: HOUR_MS, values: speedsKn }, timeMs);
    if (forecastKn === null) continue;
    residuals.set(modelId, {
      timeMs,
      speedKn: observedKn - forecastKn,
      distanceWeight: getDistanceWeight(distanceM),
    });
  }
  return residuals;
}

/** Returns the hours from the present one on, or `null` when the stored forecast has run out. */
export function buildForecast(
  point: Pick<WindPoint, 'id' | 'fetchedAt' | 'models'>,
  residuals: Map<string, Residual>,
  nowMs: number,
): WindForecastResponse | null {
  const startMs = Math.floor(nowMs / HOUR_MS) * HOUR_MS;
  const models = point.models
    .map((model) => buildModel(model, residuals.get(model.modelId), startMs))
    .filter(({ speedsKn }) => speedsKn.length > 0);
  if (models.length === 0) return null;
  return {
    pointId: point.id,
    start: new Date(startMs).toISOString(),
    fetchedAt: point.fetchedAt.toISOString(),
    correctedHourCount: Math.max(...models.map(({ correctedSpeedsKn }) => correctedSpeedsKn.length)),
    blend: blendModels(models),
    models,
  };
}

function buildModel(
  model: StoredModelForecast,
  residual: Residual | undefined,
  startMs: number,
): WindModelResponse {
  const firstIndex = Math.round((startMs - model.startMs) / HOUR_MS);
  const hourCount = dropRightWhile(model.speedsKn, (speedKn) => speedKn === null).length - firstIndex;
  const selectHours = (values: (number | null)[]): (number | null)[] =>
    range(Math.max(0, hourCount)).map((hourIndex) => values[firstIndex + hourIndex] ?? null);
  const speedsKn = selectHours(model.speedsKn);
  return {
    id: model.modelId,
    name: WIND_MODEL_NAMES.get(model.modelId) ?? model.modelId.replaceAll('_', ' ').toUpperCase(),
    issuedAt: new Date(model.issuedAtMs).toISOString(),
    speedsKn,
    correctedSpeedsKn: residual ? correctHours(speedsKn, startMs, residual) : [],
    gustsKn: selectHours(model.gustsKn),
    directionsDeg: selectHours(model.directionsDeg),
  };
}

function correctHours(speedsKn: (number | null)[], startMs: number, residual: Residual): (number | null)[] {
  const hourCount = Math.floor((getCorrectionEndMs(residual) - startMs) / HOUR_MS) + 1;
  return speedsKn
    .slice(0, Math.max(0, hourCount))
    .map((speedKn, hourIndex) =>
      speedKn === null ? null : round(correctSpeedKn(speedKn, startMs + hourIndex * HOUR_MS, residual), 1),
    );
}

function blendModels(models: WindModelResponse[]): WindForecastResponse['blend'] {
  const hours = range(Math.max(...models.map(({ speedsKn }) => speedsKn.length))).map((index) => {
    const speedKn = averageSpeedsKn(
      models.map((model) => model.correctedSpeedsKn[index] ?? model.speedsKn[index]).filter(isNotNil),
    );
    // A gust is averaged as its excess over the model's own speed, so that it moves with the correction.
    const gustExcessKn = averageSpeedsKn(
      models.map((model) => getGustExcessKn(model, index)).filter(isNotNil),
    );
    return {
      speedKn: speedKn === null ? null : round(speedKn, 1),
      gustKn: speedKn === null || gustExcessKn === null ? null : round(speedKn + gustExcessKn, 1),
      directionDeg: averageDirectionsDeg(models.map((model) => model.directionsDeg[index]).filter(isNotNil)),
    };
  });
  return {
    speedsKn: hours.map(({ speedKn }) => speedKn),
    gustsKn: hours.map(({ gustKn }) => gustKn),
    directionsDeg: hours.map(({ directionDeg }) => directionDeg),
  };
}

function getGustExcessKn({ speedsKn, gustsKn }: WindModelResponse, index: number): number | null {
  const [speedKn, gustKn] = [speedsKn[index], gustsKn[index]];
  return isNotNil(speedKn) && isNotNil(gustKn) ? Math.max(0, gustKn - speedKn) : null;
}
