import type { Schemas } from '@/api/client';
import { HOUR_MS } from '@/time/durations';

export type WindForecast = Schemas['WindForecast'];

/** One hour of the mean of the models. */
export interface WindHour {
  /** The hour's index in the arrays of the forecast and its models. */
  index: number;
  timeMs: number;
  speedKn: number;
  gustKn: number | null;
  directionDeg: number | null;
  isCorrected: boolean;
}

/** Returns the hours from the present one on. Returns none when the forecast does not cover the present. */
export function getWindHours({ start, blend, correctedHourCount }: WindForecast, nowMs: number): WindHour[] {
  const startMs = Date.parse(start);
  // A device clock that is a little behind the server's still gets the first hour.
  const firstIndex = Math.max(0, Math.floor((nowMs - startMs) / HOUR_MS));
  const hours = blend.speedsKn.flatMap((speedKn, index): WindHour[] => {
    if (index < firstIndex || speedKn === null) return [];
    return [
      {
        index,
        timeMs: startMs + index * HOUR_MS,
        speedKn,
        gustKn: blend.gustsKn[index] ?? null,
        directionDeg: blend.directionsDeg[index] ?? null,
        isCorrected: index < correctedHourCount,
      },
    ];
  });
  return hours[0]?.index === firstIndex ? hours : [];
}
