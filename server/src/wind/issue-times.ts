import { HOUR_MS } from '../common/units.js';
import type { ModelForecast } from './open-meteo.js';
import type { StoredModelForecast } from './wind-point.entity.js';

/** Dates each forecast by the download in which its speeds last changed, so that a stalled model shows its age. */
export function assignIssueTimes(
  forecasts: ModelForecast[],
  previousForecasts: StoredModelForecast[],
  nowMs: number,
): StoredModelForecast[] {
  return forecasts.map((forecast) => {
    const previous = previousForecasts.find(({ modelId }) => modelId === forecast.modelId);
    return {
      ...forecast,
      issuedAtMs: previous && isSameRun(previous, forecast) ? previous.issuedAtMs : nowMs,
    };
  });
}

/** The requested days move on at midnight, so only the hours that both responses span are compared. */
function isSameRun(previous: ModelForecast, next: ModelForecast): boolean {
  const sharedSpeedsKn = previous.speedsKn.slice((next.startMs - previous.startMs) / HOUR_MS);
  return (
    sharedSpeedsKn.length > 0 && sharedSpeedsKn.every((speedKn, index) => speedKn === next.speedsKn[index])
  );
}
