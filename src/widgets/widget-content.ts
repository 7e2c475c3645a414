import { clamp, range } from 'es-toolkit';
import type { Schemas } from '@/api/client';
import { getOutlook } from '@/forecast/outlook';
import { NO_WAKE_HEADLINES } from '@/forecast/outlook-text';
import { getArrivalTimeMs, isRideable } from '@/forecast/prediction';
import { formatShipName } from '@/forecast/wake-text';
import { formatCompassPoint } from '@/geometry/compass';
import { getTideReading } from '@/tides/tide-reading';
import { getCurveValue, type TideTimeline } from '@/tides/tide-timeline';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';
import {
  formatBareClockTime,
  formatClockTime,
  formatDayAndTime,
  formatLocalTime,
  getZoneLabel,
} from '@/time/time-zones';
import type { Measurement, UnitFormat } from '@/units/measurements';
import { getFeedState } from '@/vessels/feed-state';
import { getWindHours, type WindForecast } from '@/wind/wind-hours';
import { getWindVerdict } from '@/wind/wind-verdict';

/** Two missed refreshes at the systems' usual best. Ships that were out of range can be due by then. */
export const MAX_FORECAST_AGE_MS = HOUR_MS;
export const TIDE_DOT_INDEX = 4;

const TIDE_POINT_COUNT = 21;
const TIDE_POINT_INTERVAL_MS = 40 * MINUTE_MS;
const LATER_WAKE_COUNT = 2;
const WIND_HOUR_COUNT = 8;
const REFRESH_ACTION = 'Tap to refresh';

/** Stands in for a reading that a widget cannot show. */
export interface Notice {
  headline: string;
  /** For one line of the lock screen. */
  summary: string;
  detail?: string;
  action?: string;
}

export interface WakeContent {
  arrivalTimeMs: number;
  isArriving: boolean;
  isPossible: boolean;
  clockTime: string;
  zoneLabel: string | null;
  quality: number;
  shipName: string;
  /** "Then 9:12 (6), 9:21 (6)". */
  laterWakes: string | null;
  asOf: string;
}

export interface TideContent {
  height: Measurement;
  arrow: string;
  /** "Low 10:20 AM". */
  nextExtreme: string | null;
  clockTime: string;
  /** Evenly spaced, with the present at `TIDE_DOT_INDEX`. */
  heightsM: number[];
}

export interface WindContent {
  speed: Measurement;
  direction: string | null;
  verdict: string | null;
  /** Hourly, from the present. */
  speedsKn: number[];
  asOf: string;
}

export interface ReceivedForecast {
  response: Schemas['Forecast'];
  receivedTimeMs: number;
}

export function isNotice(content: object): content is Notice {
  return 'headline' in content;
}

export function getWakeContent(
  forecast: ReceivedForecast | undefined,
  timeMs: number,
  timeZone: string,
): WakeContent | Notice {
  if (!forecast)
    return { headline: NO_WAKE_HEADLINES.offline, summary: 'No forecast', action: REFRESH_ACTION };
  const { response, receivedTimeMs } = forecast;
  const feedState = getFeedState(response);
  if (feedState === 'uncovered')
    return { headline: NO_WAKE_HEADLINES.uncovered, summary: 'Ships not tracked' };
  if (timeMs >= receivedTimeMs + MAX_FORECAST_AGE_MS) {
    const detail = `Last update ${formatDayAndTime(receivedTimeMs, timeZone, timeMs)}`;
    return { headline: 'Forecast is out of date', summary: 'Out of date', detail, action: REFRESH_ACTION };
  }

  const asOfMs = response.asOf ? Date.parse(response.asOf) : receivedTimeMs;
  const { predictions, unsizedShips = [] } = response;
  // A screen's age limits assume polling. A widget states the age instead, so the outlook is taken as fresh.
  const { nextWake, reason, dueWakes } = getOutlook(
    { state: feedState, feedState, predictions, unsizedShips, asOfMs, receivedTimeMs: timeMs },
    timeMs,
  );
  if (!nextWake) {
    const summary = reason === 'delayed' ? 'Ship feed delayed' : 'No wake forecast';
    return {
      headline: NO_WAKE_HEADLINES[reason],
      summary,
      detail: `as of ${formatDayAndTime(asOfMs, timeZone, timeMs)}`,
    };
  }

  const arrivalTimeMs = getArrivalTimeMs(nextWake);
  const laterWakes = dueWakes
    .filter((wake) => wake !== nextWake && isRideable(wake))
    .slice(0, LATER_WAKE_COUNT)
    .map((wake) => `${formatLocalTime(getArrivalTimeMs(wake), timeZone, 'h:mm')} (${wake.quality})`);
  return {
    arrivalTimeMs,
    isArriving: timeMs >= arrivalTimeMs,
    isPossible: nextWake.isPossible,
    clockTime: formatBareClockTime(arrivalTimeMs, timeZone),
    zoneLabel: getZoneLabel(arrivalTimeMs, timeZone),
    quality: nextWake.quality,
    shipName: formatShipName(nextWake),
    laterWakes: laterWakes.length > 0 ? `Then ${laterWakes.join(', ')}` : null,
    asOf: `as of ${formatBareClockTime(asOfMs, timeZone)}`,
  };
}

/** `timeline` is `null` for a spot with no station in range. */
export function getTideContent(
  timeline: TideTimeline | null | undefined,
  timeMs: number,
  units: UnitFormat,
): TideContent | Notice {
  if (timeline === null) return { headline: 'No tide station nearby', summary: 'No station' };
  const reading = timeline && getTideReading(timeline, timeMs);
  if (!timeline || !reading) return { headline: 'No tide saved', summary: 'No tide', action: REFRESH_ACTION };

  const { heightM, trend, nextExtreme } = reading;
  const { timeZone, heightsM, startMs, endMs } = timeline;
  return {
    height: units.formatHeight(heightM),
    arrow: trend === 'rising' ? '↑' : '↓',
    nextExtreme: nextExtreme
      ? `${nextExtreme.isHigh ? 'High' : 'Low'} ${formatClockTime(nextExtreme.timeMs, timeZone)}`
      : null,
    clockTime: formatBareClockTime(timeMs, timeZone),
    heightsM: range(TIDE_POINT_COUNT).map((index) => {
      const pointTimeMs = timeMs + (index - TIDE_DOT_INDEX) * TIDE_POINT_INTERVAL_MS;
      return getCurveValue(heightsM, clamp(pointTimeMs, startMs, endMs)) ?? heightM;
    }),
  };
}

export function getWindContent(
  forecast: WindForecast | null | undefined,
  timeMs: number,
  timeZone: string,
  units: UnitFormat,
): WindContent | Notice {
  const hours = forecast ? getWindHours(forecast, timeMs) : [];
  const [present] = hours;
  if (!forecast || !present)
    return { headline: 'Wind unavailable', summary: 'No wind data', action: REFRESH_ACTION };
  return {
    speed: units.formatSpeed(present.speedKn, 0),
    direction: present.directionDeg === null ? null : formatCompassPoint(present.directionDeg),
    verdict: getWindVerdict(hours, timeZone),
    speedsKn: hours.slice(0, WIND_HOUR_COUNT).map(({ speedKn }) => speedKn),
    asOf: `as of ${formatDayAndTime(Date.parse(forecast.fetchedAt), timeZone, timeMs)}`,
  };
}
