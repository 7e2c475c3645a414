import { range, round } from 'es-toolkit';
import { type Coordinate, normalizeBearingDeg } from '../../src/common/geometry.js';
import { DAY_MS, HOUR_MS, METERS_PER_SECOND_PER_KNOT, MINUTE_MS } from '../../src/common/units.js';

export interface SyntheticBuoy extends Coordinate {
  id: string;
  hasAnemometer: boolean;
}

/** Real NDBC stations. Their readings here are invented. */
export const SYNTHETIC_BUOYS: SyntheticBuoy[] = [
  { id: 'WPOW1', lat: 47.662, lon: -122.436, hasAnemometer: true },
  { id: 'PTWW1', lat: 48.111, lon: -122.76, hasAnemometer: true },
  { id: '46146', lat: 49.34, lon: -123.73, hasAnemometer: true },
  { id: 'ASTO3', lat: 46.207, lon: -123.768, hasAnemometer: true },
  { id: 'FTPC1', lat: 37.806, lon: -122.466, hasAnemometer: true },
  { id: 'LJAC1', lat: 32.867, lon: -117.257, hasAnemometer: true },
  { id: '46254', lat: 32.868, lon: -117.267, hasAnemometer: false },
  { id: 'EPTT2', lat: 29.481, lon: -94.917, hasAnemometer: true },
];

const MODELS = [
  { id: 'ncep_hrrr_conus', speedFactor: 1.15, biasKn: 0.5, veerDeg: 0, hourCount: 48 },
  { id: 'ncep_gfs_global', speedFactor: 0.8, biasKn: 3.5, veerDeg: 15, hourCount: Infinity },
  { id: 'ecmwf_ifs025', speedFactor: 1.05, biasKn: -0.5, veerDeg: -10, hourCount: Infinity },
];
const FORECAST_HOUR_COUNT = 9 * 24;
const GUST_FACTOR = 1.35;
const READING_INTERVAL_MS = 10 * MINUTE_MS;
const WEATHER_CYCLE_MS = 5 * DAY_MS;

/** A light morning, an evening breeze, and a slow cycle of windier days. */
function getTrueWind({ lon }: Coordinate, timeMs: number): { speedKn: number; directionDeg: number } {
  const solarHour = (timeMs / HOUR_MS + lon / 15) % 24;
  const breeze = Math.exp(-(((solarHour - 18.5) / 2.6) ** 2));
  const cycle = Math.sin((2 * Math.PI * timeMs) / WEATHER_CYCLE_MS);
  return { speedKn: 4.5 + 11 * breeze + 1.5 * cycle, directionDeg: 225 + 30 * breeze + 20 * cycle };
}

/** Returns a response of Open-Meteo's forecast API that starts on the previous day. */
export function createOpenMeteoResponse(coordinate: Coordinate, nowMs: number): object {
  const startMs = (Math.floor(nowMs / DAY_MS) - 1) * DAY_MS;
  const timesMs = range(FORECAST_HOUR_COUNT).map((hourIndex) => startMs + hourIndex * HOUR_MS);
  const units: Record<string, string> = { time: 'iso8601' };
  const hourly: Record<string, unknown[]> = {
    time: timesMs.map((timeMs) => new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DDThh:mm'.length)),
  };
  // Each hour's run differs a little from the last, as real runs do.
  const runBiasKn = (Math.floor(nowMs / HOUR_MS) % 3) / 10;
  for (const model of MODELS) {
    const winds = timesMs.map((timeMs) => {
      if (timeMs > nowMs + model.hourCount * HOUR_MS) return null;
      const { speedKn, directionDeg } = getTrueWind(coordinate, timeMs);
      return {
        speedKn: speedKn * model.speedFactor + model.biasKn + runBiasKn,
        directionDeg: normalizeBearingDeg(directionDeg + model.veerDeg),
      };
    });
    hourly[`wind_speed_10m_${model.id}`] = winds.map((wind) => wind && round(wind.speedKn, 1));
    hourly[`wind_gusts_10m_${model.id}`] = winds.map((wind) => wind && round(wind.speedKn * GUST_FACTOR, 1));
    hourly[`wind_direction_10m_${model.id}`] = winds.map((wind) => wind && Math.round(wind.directionDeg));
    units[`wind_speed_10m_${model.id}`] = 'kn';
    units[`wind_gusts_10m_${model.id}`] = 'kn';
    units[`wind_direction_10m_${model.id}`] = '°';
  }
  return {
    latitude: coordinate.lat,
    longitude: coordinate.lon,
    utc_offset_seconds: 0,
    hourly_units: units,
    hourly,
  };
}

/** Returns NDBC's `latest_obs.txt`. Like the real file, it lags behind the stations' own files. */
export function createLatestObservations(nowMs: number): string {
  return [
    '#STN LAT LON YYYY MM DD hh mm WDIR WSPD GST',
    '#text deg deg yr mo day hr mn degT m/s m/s',
    ...SYNTHETIC_BUOYS.map(
      (buoy) => `${buoy.id} ${buoy.lat} ${buoy.lon} ${formatReading(buoy, nowMs - 2 * READING_INTERVAL_MS)}`,
    ),
  ].join('\n');
}

/** Returns a station's `realtime2` file, the newest reading first. */
export function createRealtimeObservations(buoy: SyntheticBuoy, nowMs: number): string {
  return [
    '#YY MM DD hh mm WDIR WSPD GST',
    '#yr mo dy hr mn degT m/s m/s',
    ...range(1, 13).map((index) => formatReading(buoy, nowMs - index * READING_INTERVAL_MS)),
  ].join('\n');
}

function formatReading(buoy: SyntheticBuoy, latestTimeMs: number): string {
  const timeMs = Math.floor(latestTimeMs / READING_INTERVAL_MS) * READING_INTERVAL_MS;
  const time = new Date(timeMs).toISOString().split(/[-T:]/).slice(0, 5).join(' ');
  if (!buoy.hasAnemometer) return `${time} MM MM MM`;
  const { speedKn, directionDeg } = getTrueWind(buoy, timeMs);
  const speedMps = speedKn * METERS_PER_SECOND_PER_KNOT;
  return `${time} ${Math.round(directionDeg)} ${speedMps.toFixed(1)} ${(speedMps * GUST_FACTOR).toFixed(1)}`;
}
