import { round } from 'es-toolkit';
import { METERS_PER_FOOT, METERS_PER_MILE, METERS_PER_NAUTICAL_MILE } from './conversions';

export const HEIGHT_UNITS = ['ft', 'm'] as const;
export const SPEED_UNITS = ['kn', 'mph', 'km/h'] as const;
export const DISTANCE_UNITS = ['nm', 'mi', 'km'] as const;

export interface UnitPreferences {
  height: (typeof HEIGHT_UNITS)[number];
  speed: (typeof SPEED_UNITS)[number];
  distance: (typeof DISTANCE_UNITS)[number];
}

/** A value converted for display: "1.4", "ft" and "1.4 ft". */
export interface Measurement {
  value: string;
  unit: string;
  text: string;
}

export interface UnitFormat {
  /** Wave and tide heights. */
  formatHeight: (heightM: number) => Measurement;
  /** Hull sizes and short ranges, in whole feet or meters. */
  formatLength: (lengthM: number) => Measurement;
  formatDistance: (distanceM: number) => Measurement;
  formatSpeed: (speedKn: number, fractionDigits?: number) => Measurement;
}

export const METERS_PER_UNIT = {
  ft: METERS_PER_FOOT,
  m: 1,
  nm: METERS_PER_NAUTICAL_MILE,
  mi: METERS_PER_MILE,
  km: 1000,
};
const METERS_PER_HOUR_PER_UNIT = { kn: METERS_PER_NAUTICAL_MILE, mph: METERS_PER_MILE, 'km/h': 1000 };

function createMeasurement(amount: number, unit: string, fractionDigits: number): Measurement {
  // Rounding first keeps a tide just below the datum from reading "-0.0". `toLocaleString` is slow on Hermes.
  const value = round(amount, fractionDigits)
    .toFixed(fractionDigits)
    .replace(/\B(?=(\d{3})+(?!\d))/g, ',');
  return { value, unit, text: `${value} ${unit}` };
}

export function createUnitFormat({ height, speed, distance }: UnitPreferences): UnitFormat {
  return {
    // A wake is a few tenths of a meter, so meters need a second decimal to tell two wakes apart.
    formatHeight: (heightM) =>
      createMeasurement(heightM / METERS_PER_UNIT[height], height, height === 'm' ? 2 : 1),
    formatLength: (lengthM) => createMeasurement(lengthM / METERS_PER_UNIT[height], height, 0),
    formatDistance: (distanceM) => createMeasurement(distanceM / METERS_PER_UNIT[distance], distance, 1),
    formatSpeed: (speedKn, fractionDigits = 1) =>
      createMeasurement(
        (speedKn * METERS_PER_NAUTICAL_MILE) / METERS_PER_HOUR_PER_UNIT[speed],
        speed,
        fractionDigits,
      ),
  };
}
