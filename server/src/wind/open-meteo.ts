import { round } from 'es-toolkit';
import { z } from 'zod';
import { describeFirstIssue } from '../common/errors.js';
import type { Coordinate } from '../common/geometry.js';
import { HOUR_MS, SECOND_MS } from '../common/units.js';
import { getKnotsPerUnit, toDirectionDeg, toSpeedKn } from './wind-units.js';

/** The finest grid first. `ncep_gfs_seamless` is HRRR wherever HRRR exists, and would count that model twice. */
const DEFAULT_MODEL_IDS = [
  'ncep_hrrr_conus',
  'ncep_nbm_conus',
  'gem_seamless',
  'ncep_gfs_global',
  'ecmwf_ifs025',
];

/** Open-Meteo's model ids with the names that riders know. */
export const WIND_MODEL_NAMES = new Map([
  ['ncep_hrrr_conus', 'HRRR'],
  ['ncep_nbm_conus', 'NBM'],
  ['gem_seamless', 'GEM'],
  ['ncep_gfs_global', 'GFS'],
  ['ncep_gfs_seamless', 'GFS'],
  ['ecmwf_ifs025', 'ECMWF'],
]);

/** Counted from midnight UTC, so seven local days in America take eight. */
const FORECAST_DAY_COUNT = 8;
/** The previous day contains the hours that a buoy reading just after midnight UTC is compared with. */
export const PAST_DAY_COUNT = 1;
/** Open-Meteo counts a request with more series than this as more than one call. */
const SERIES_COUNT_PER_CALL = 10;
const MAX_HOUR_COUNT = 1000;
const SPEED_FIELD = 'wind_speed_10m';
const GUST_FIELD = 'wind_gusts_10m';
const DIRECTION_FIELD = 'wind_direction_10m';
const HOURLY_FIELDS = [SPEED_FIELD, GUST_FIELD, DIRECTION_FIELD];

/** One model's hourly values from `startMs`. `null` marks an hour that the model does not give. */
export interface ModelForecast {
  modelId: string;
  startMs: number;
  speedsKn: (number | null)[];
  gustsKn: (number | null)[];
  directionsDeg: (number | null)[];
}

const responseSchema = z.object({
  utc_offset_seconds: z.number().default(0),
  hourly_units: z.record(z.string(), z.string()),
  hourly: z
    .object({ time: z.array(z.union([z.number(), z.iso.datetime({ local: true })])).max(MAX_HOUR_COUNT) })
    .catchall(z.unknown()),
});

const valuesSchema = z.array(z.number().nullable().catch(null)).catch([]);

export function getRequestedModelIds(baseUrl: string): string[] {
  return new URL(baseUrl).searchParams.get('models')?.split(',') ?? DEFAULT_MODEL_IDS;
}

/** Returns how many calls of Open-Meteo's daily limit one request uses. */
export function getCallWeight(baseUrl: string): number {
  return Math.max(1, (getRequestedModelIds(baseUrl).length * HOURLY_FIELDS.length) / SERIES_COUNT_PER_CALL);
}

/** Parameters that the operator put in `baseUrl`, such as `models` or `apikey`, are kept. */
export function createForecastUrl(baseUrl: string, { lat, lon }: Coordinate): string {
  const url = new URL(baseUrl);
  const parameters = {
    models: getRequestedModelIds(baseUrl).join(','),
    cell_selection: 'sea',
    forecast_days: String(FORECAST_DAY_COUNT),
    ...Object.fromEntries(url.searchParams),
    past_days: String(PAST_DAY_COUNT),
    latitude: String(lat),
    longitude: String(lon),
    hourly: HOURLY_FIELDS.join(','),
    wind_speed_unit: 'kn',
    timezone: 'GMT',
  };
  url.search = new URLSearchParams(parameters).toString();
  return url.href;
}

/**
 * Reads an Open-Meteo forecast response. A model with no value at the location is left out. A response for a
 * single model does not name it, so its id is `singleModelId`.
 */
export function parseOpenMeteoForecast(body: unknown, singleModelId = 'best_match'): ModelForecast[] {
  const result = responseSchema.safeParse(body);
  if (!result.success) throw new Error(`Not an Open-Meteo forecast: ${describeFirstIssue(result.error)}`);
  const { hourly, hourly_units: units, utc_offset_seconds: utcOffsetS } = result.data;
  const startMs = getStartMs(hourly.time, utcOffsetS);

  function readValues(field: string): (number | null)[] {
    const values = valuesSchema.parse(hourly[field]);
    return hourly.time.map((_, index) => values[index] ?? null);
  }

  function readSpeedsKn(field: string): (number | null)[] {
    const values = readValues(field);
    // Open-Meteo labels the unit of a field without values "undefined".
    if (values.every((value) => value === null)) return values;
    const knotsPerUnit = getKnotsPerUnit(units[field], field);
    return values
      .map((value) => toSpeedKn(value, knotsPerUnit))
      .map((speedKn) => speedKn && round(speedKn, 1));
  }

  const forecasts = Object.keys(hourly)
    .filter((field) => field.startsWith(SPEED_FIELD))
    .map((field) => {
      const suffix = field.slice(SPEED_FIELD.length);
      return {
        modelId: suffix.slice(1) || singleModelId,
        startMs,
        speedsKn: readSpeedsKn(field),
        gustsKn: readSpeedsKn(GUST_FIELD + suffix),
        directionsDeg: readValues(DIRECTION_FIELD + suffix).map(toDirectionDeg),
      };
    })
    .filter(({ speedsKn }) => speedsKn.some((speedKn) => speedKn !== null));
  if (forecasts.length === 0) throw new Error(`Open-Meteo forecast has no ${SPEED_FIELD} values`);
  return forecasts;
}

/** Numeric times are Unix seconds. Text times are wall-clock times at `utcOffsetS`. */
function getStartMs(times: (number | string)[], utcOffsetS: number): number {
  const timesMs = times.map((time) =>
    typeof time === 'number' ? time * SECOND_MS : Date.parse(`${time}Z`) - utcOffsetS * SECOND_MS,
  );
  const [startMs] = timesMs;
  if (startMs === undefined || timesMs.some((timeMs, index) => timeMs !== startMs + index * HOUR_MS)) {
    throw new Error('Open-Meteo forecast: hourly.time must list consecutive hours');
  }
  return startMs;
}
