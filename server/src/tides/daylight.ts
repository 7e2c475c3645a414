import { getMoonIllumination, getTimes } from 'suncalc';
import type { Coordinate } from '../common/geometry.js';
import { addDays, parseLocalTime } from '../common/time-zones.js';

export interface AlmanacDay {
  /** YYYY-MM-DD in the time zone of the coordinate. */
  date: string;
  startMs: number;
  endMs: number;
  /** `null` during polar day and polar night. */
  sunriseMs: number | null;
  sunsetMs: number | null;
  isPolarDay: boolean;
  /** At local noon: 0 is new, 0.5 is full. */
  moonPhase: number;
  moonIllumination: number;
}

/** Whether `timeMs` lies between sunrise and sunset at `coordinate`. */
export function isDaylight({ lat, lon }: Coordinate, timeMs: number): boolean {
  const { sunrise, sunset, alwaysUp } = getTimes(new Date(timeMs), lat, lon);
  if (!sunrise || !sunset) return alwaysUp === true;
  return timeMs >= sunrise.getTime() && timeMs <= sunset.getTime();
}

/** Returns the bounds, sun and moon of a calendar date in `timeZone`. A day lasts 23 to 25 hours. */
export function getAlmanacDay({ lat, lon }: Coordinate, date: string, timeZone: string): AlmanacDay {
  const noon = new Date(parseLocalTime(date, '12:00', timeZone));
  const { sunrise, sunset, alwaysUp } = getTimes(noon, lat, lon);
  const moon = getMoonIllumination(noon);
  return {
    date,
    startMs: parseLocalTime(date, '00:00', timeZone),
    endMs: parseLocalTime(addDays(date, 1), '00:00', timeZone),
    sunriseMs: sunrise?.getTime() ?? null,
    sunsetMs: sunset?.getTime() ?? null,
    isPolarDay: alwaysUp === true,
    moonPhase: moon.phase,
    moonIllumination: moon.fraction,
  };
}
