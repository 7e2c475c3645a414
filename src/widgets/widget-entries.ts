import { range, uniq } from 'es-toolkit';
import { ARRIVING_DURATION_MS, getArrivalTimeMs, isRideable } from '@/forecast/prediction';
import type { TideTimeline } from '@/tides/tide-timeline';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';
import { getTimeZone } from '@/time/time-zones';
import type { UnitFormat } from '@/units/measurements';
import type { WindForecast } from '@/wind/wind-hours';
import {
  getTideContent,
  getWakeContent,
  getWindContent,
  MAX_FORECAST_AGE_MS,
  type Notice,
  type ReceivedForecast,
  type TideContent,
  type WakeContent,
  type WindContent,
} from './widget-content';
import type { WidgetSpot } from './widget-spot';

const TIMELINE_DURATION_MS = 3 * DAY_MS;
/** iOS keeps a drawn view of every entry within a small memory limit, so later entries are further apart. */
const STEP_RANGES = [
  { startMs: 0, endMs: 4 * HOUR_MS, stepMs: 20 * MINUTE_MS },
  { startMs: 4 * HOUR_MS, endMs: 18 * HOUR_MS, stepMs: HOUR_MS },
  { startMs: 18 * HOUR_MS, endMs: TIMELINE_DURATION_MS, stepMs: 2 * HOUR_MS },
];

const MISSING_SPOT_ENTRIES = {
  noSpot: {
    path: 'new-spot',
    notice: { headline: 'No spot yet', summary: 'No spot yet', action: 'Tap to add one' },
  },
  deleted: {
    path: 'settings/widgets',
    notice: { headline: 'This spot was deleted', summary: 'Spot deleted', action: 'Tap to pick another' },
  },
};

export interface WidgetData {
  spot: WidgetSpot;
  forecast?: ReceivedForecast;
  tide?: TideTimeline | null;
  wind?: WindForecast | null;
  units: UnitFormat;
}

/** What all four widgets say from `timeMs` until the next entry. */
export interface WidgetEntry {
  timeMs: number;
  path: string;
  /** Null without a spot. */
  spotName: string | null;
  wake: WakeContent | Notice;
  tide: TideContent | Notice;
  wind: WindContent | Notice;
}

export function createEntry({ spot, forecast, tide, wind, units }: WidgetData, timeMs: number): WidgetEntry {
  if (typeof spot === 'string') {
    const { path, notice } = MISSING_SPOT_ENTRIES[spot];
    return { timeMs, path, spotName: null, wake: notice, tide: notice, wind: notice };
  }
  const timeZone = getTimeZone(spot);
  return {
    timeMs,
    path: `spots/${spot.id}`,
    spotName: spot.name,
    wake: getWakeContent(forecast, timeMs, timeZone),
    tide: getTideContent(tide, timeMs, units),
    wind: getWindContent(wind, timeMs, timeZone, units),
  };
}

/** Returns the entries from `nowMs` on, in order. The last has no reading, since it stays until the next refresh. */
export function createEntries(data: WidgetData, nowMs: number): WidgetEntry[] {
  const endMs = nowMs + TIMELINE_DURATION_MS;
  const timesMs = uniq([...listStepTimesMs(nowMs), ...listEventTimesMs(data)])
    .filter((timeMs) => timeMs > nowMs && timeMs < endMs)
    .sort((first, second) => first - second);
  return [
    ...[nowMs, ...timesMs].map((timeMs) => createEntry(data, timeMs)),
    createEntry({ ...data, tide: data.tide && undefined, wind: undefined }, endMs),
  ];
}

function listStepTimesMs(nowMs: number): number[] {
  const hourStartMs = nowMs - (nowMs % HOUR_MS);
  return STEP_RANGES.flatMap(({ startMs, endMs, stepMs }) =>
    range(hourStartMs + startMs, hourStartMs + endMs, stepMs),
  );
}

/** Returns the moments at which a wake, the forecast or a tide's next extreme stops being true. */
function listEventTimesMs({ forecast, tide }: WidgetData): number[] {
  const extremeTimesMs = tide?.extremes.map(({ timeMs }) => timeMs) ?? [];
  if (!forecast) return extremeTimesMs;
  const { predictions, unsizedShips = [] } = forecast.response;
  const expiryTimeMs = forecast.receivedTimeMs + MAX_FORECAST_AGE_MS;
  const wakeTimesMs = [...predictions, ...unsizedShips]
    .filter(isRideable)
    .map(getArrivalTimeMs)
    .flatMap((timeMs) => [timeMs, timeMs + ARRIVING_DURATION_MS])
    .filter((timeMs) => timeMs < expiryTimeMs);
  return [...extremeTimesMs, ...wakeTimesMs, expiryTimeMs];
}
