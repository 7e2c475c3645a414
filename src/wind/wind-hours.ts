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

/** The hour that the wind card shows. `null` is the present. */
export interface WindCursor {
  hourMs: number | null;
  selectHour: (hourMs: number | null) => void;
}

/**
 * Returns the hours from the one that contains `timeMs`, whose values are interpolated to that time. Returns none
 * when the forecast does not cover `timeMs`.
 */
export function getWindHours({ start, blend, correctedHourCount }: WindForecast, timeMs: number): WindHour[] {
  const startMs = Date.parse(start);
  // A device clock that is a little behind the server's still gets the first hour.
  const firstIndex = Math.max(0, Math.floor((timeMs - startMs) / HOUR_MS));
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
  const [first, second] = hours;
  if (first?.index !== firstIndex) return [];
  if (second?.index !== firstIndex + 1) return hours;
  return [interpolateHour(first, second, Math.max(0, timeMs - first.timeMs) / HOUR_MS), ...hours.slice(1)];
}

function interpolateHour(hour: WindHour, nextHour: WindHour, fraction: number): WindHour {
  const { speedKn, gustKn, directionDeg } = hour;
  // The direction turns through the smaller angle, so 350° to 10° passes north.
  const turnDeg =
    directionDeg === null || nextHour.directionDeg === null
      ? 0
      : ((nextHour.directionDeg - directionDeg + 540) % 360) - 180;
  return {
    ...hour,
    speedKn: speedKn + (nextHour.speedKn - speedKn) * fraction,
    gustKn: gustKn === null ? null : gustKn + ((nextHour.gustKn ?? gustKn) - gustKn) * fraction,
    directionDeg: directionDeg === null ? null : (directionDeg + turnDeg * fraction + 360) % 360,
  };
}
