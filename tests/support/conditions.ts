import { range } from 'es-toolkit';
import type { Schemas } from '@/api/client';
import { DAY_MS, HOUR_MS } from '@/time/durations';

/** 2:02 PM in Seattle. */
export const CONDITIONS_TIME_MS = Date.parse('2027-01-10T22:02:00Z');
export const TIDE_START_MS = Date.parse('2027-01-10T08:00:00Z');

const DAY_COUNT = 31;
const STATION = {
  name: 'Meadow Point',
  context: null,
  lat: 47.69,
  lon: -122.4,
  distanceM: 3704,
  source: 'NOAA',
};

function toIsoTime(hoursFromStart: number) {
  return new Date(TIDE_START_MS + hoursFromStart * HOUR_MS).toISOString();
}

/** Lows of 0 ft at midnight and noon, highs of 10 ft at 6 AM and 6 PM, and slack water at each of them. */
export function createTides(overrides: Partial<Schemas['Tides']> = {}): Schemas['Tides'] {
  const phases = range(DAY_COUNT * 96 + 1).map((index) => (2 * Math.PI * index) / 48);
  const timing = { start: toIsoTime(0), stepMin: 15 };
  const extremeHours = range(0, DAY_COUNT * 24, 6);
  return {
    timeZone: 'America/Los_Angeles',
    station: { ...STATION, id: 'noaa/1', datum: 'MLLW', attribution: 'Neaps tide database' },
    curve: { ...timing, heightsFt: phases.map((phase) => 5 - 5 * Math.cos(phase)) },
    extremes: extremeHours.map((hour) => ({
      time: toIsoTime(hour),
      type: hour % 12 ? 'H' : 'L',
      heightFt: hour % 12 ? 10 : 0,
    })),
    current: {
      station: { ...STATION, id: 'noaa/2', name: 'West Point' },
      floodDirectionDeg: 200,
      ebbDirectionDeg: 20,
      curve: { ...timing, speedsKn: phases.map(Math.sin) },
      events: extremeHours.map((hour) => ({ time: toIsoTime(hour), type: 'slack', speedKn: 0 })),
    },
    days: range(DAY_COUNT).map((dayIndex) => ({
      date: new Date(TIDE_START_MS + dayIndex * DAY_MS).toISOString().slice(0, 10),
      start: toIsoTime(dayIndex * 24),
      end: toIsoTime(dayIndex * 24 + 24),
      sunrise: toIsoTime(dayIndex * 24 + 8),
      sunset: toIsoTime(dayIndex * 24 + 16.5),
      isPolarDay: false,
      moonPhase: 0.1 + dayIndex / 100,
      moonIllumination: 0.09 + dayIndex / 100,
    })),
    ...overrides,
  };
}

/** Hourly wind from 2 PM, whose first two hours a buoy corrects. */
export function createWind(speedsKn: (number | null)[] = [6, 6, 7, 11, 14, 16]) {
  const series = {
    speedsKn,
    gustsKn: speedsKn.map((speedKn) => speedKn && speedKn + 3),
    directionsDeg: speedsKn.map(() => 225),
  };
  const fetchedAt = '2027-01-10T21:40:00.000Z';
  return {
    forecast: {
      pointId: '47.65,-122.45',
      start: '2027-01-10T22:00:00.000Z',
      fetchedAt,
      correctedHourCount: 2,
      blend: series,
      models: [{ ...series, id: 'hrrr', name: 'HRRR', issuedAt: fetchedAt, correctedSpeedsKn: [4, 5] }],
    },
    buoy: {
      id: 'WPOW1',
      distanceM: 200,
      time: '2027-01-10T21:50:00.000Z',
      speedKn: 6,
      gustKn: 8,
      directionDeg: 225,
    },
  } satisfies Schemas['Wind'];
}
