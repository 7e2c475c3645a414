import { DAY_MS, HOUR_MS } from '../common/units.js';
import { type ModelForecast, PAST_DAY_COUNT } from './open-meteo.js';
import type { StoredModelForecast } from './wind-point.entity.js';

/** Dates each forecast by the download in which its speeds last changed, so that a stalled model shows its age. */
export function assignIssueTimes(
  forecasts: ModelForecast[],
  previousForecasts: StoredModelForecast[],
  nowMs: number,
): StoredModelForecast[] {
  return forecasts.map((forecast) => {
    const previous = previousForecasts.find(({ modelId }) => modelId === forecast.modelId);
    const receivedAtMs = previous && isSameRun(previous, forecast) ? previous.issuedAtMs : nowMs;
    // A response starts `PAST_DAY_COUNT` days before the day on which it was made, which dates a replayed one.
    const responseDayEndMs = forecast.startMs + (PAST_DAY_COUNT + 1) * DAY_MS;
    return { ...forecast, issuedAtMs: Math.min(receivedAtMs, responseDayEndMs) };
  });
}

/** The requested days move on at midnight, so only the hours that both responses span are compared. */
function isSameRun(previous: ModelForecast, next: ModelForecast): boolean {
  const sharedSpeedsKn = previous.speedsKn.slice((next.startMs - previous.startMs) / HOUR_MS);
  return (
    sharedSpeedsKn.length > 0 && sharedSpeedsKn.every((speedKn, index) => speedKn === next.speedsKn[index])
  );
}
