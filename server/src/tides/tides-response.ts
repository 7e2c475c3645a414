import type { Station } from '@neaps/tide-database';
import { round } from 'es-toolkit';
import { type Coordinate, getDistanceM } from '../common/geometry.js';
import type { TimeSeries } from '../common/time-series.js';
import { METERS_PER_FOOT, MINUTE_MS } from '../common/units.js';
import { getFilterDatumM } from './chart-datum.js';
import type { CurrentPrediction } from './current-prediction.js';
import type { AlmanacDay } from './daylight.js';
import { getStationCoordinate, isNoaaStation } from './stations.js';
import type { TidePrediction } from './tide-prediction.js';
import type { StationResponse, TidesResponse } from './tides.schemas.js';

export function toStationResponse(station: Station, origin: Coordinate): StationResponse {
  const coordinate = getStationCoordinate(station);
  return {
    id: station.id,
    name: station.name,
    context: station.context ?? null,
    ...coordinate,
    distanceM: Math.round(getDistanceM(origin, coordinate)),
    source: isNoaaStation(station) ? 'NOAA' : station.source.name,
  };
}

export function toTideResponse(
  station: Station,
  origin: Coordinate,
  { curve, extremes }: TidePrediction,
): Pick<TidesResponse, 'station' | 'curve' | 'extremes'> {
  return {
    station: {
      ...toStationResponse(station, origin),
      datum: station.chart_datum ?? 'MSL',
      filterDatumFt: toRoundedFeet(getFilterDatumM(station)),
      attribution: station.attribution,
    },
    curve: { ...toCurveTiming(curve), heightsFt: curve.values.map(toRoundedFeet) },
    extremes: extremes.map(({ timeMs, isMaximum, value }) => ({
      time: toIsoMinute(timeMs),
      type: isMaximum ? 'H' : 'L',
      heightFt: toRoundedFeet(value),
    })),
  };
}

export function toCurrentResponse(
  station: Station,
  origin: Coordinate,
  { curve, events }: CurrentPrediction,
): TidesResponse['current'] {
  return {
    station: toStationResponse(station, origin),
    floodDirectionDeg: station.current?.flood_direction ?? null,
    ebbDirectionDeg: station.current?.ebb_direction ?? null,
    curve: { ...toCurveTiming(curve), speedsKn: curve.values.map((speedKn) => round(speedKn, 2)) },
    events: events.map(({ timeMs, type, value }) => ({
      time: toIsoMinute(timeMs),
      type: type === 'flood' || type === 'ebb' ? type : 'slack',
      speedKn: round(value, 2),
    })),
  };
}

export function toDayResponse(day: AlmanacDay): TidesResponse['days'][number] {
  return {
    date: day.date,
    start: toIsoMinute(day.startMs),
    end: toIsoMinute(day.endMs),
    sunrise: day.sunriseMs === null ? null : toIsoMinute(day.sunriseMs),
    sunset: day.sunsetMs === null ? null : toIsoMinute(day.sunsetMs),
    isPolarDay: day.isPolarDay,
    moonPhase: round(day.moonPhase, 3),
    moonIllumination: round(day.moonIllumination, 2),
  };
}

function toCurveTiming({ startMs, stepMs }: TimeSeries): { start: string; stepMin: number } {
  return { start: toIsoMinute(startMs), stepMin: stepMs / MINUTE_MS };
}

/** With two decimals, the small tide of the Gulf draws as a wavering line. */
function toRoundedFeet(heightM: number): number {
  return round(heightM / METERS_PER_FOOT, 3);
}

/** Rounds to the minute, as tide tables do. A clock display would truncate instead. */
function toIsoMinute(timeMs: number): string {
  return new Date(Math.round(timeMs / MINUTE_MS) * MINUTE_MS).toISOString();
}
