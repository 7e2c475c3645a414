import type { Prediction, UnsizedShip } from '@/forecast/prediction';
import { MINUTE_MS } from '@/time/durations';

/** 2:02 PM in Seattle. */
export const NOW_MS = Date.parse('2027-01-10T22:02:00Z');

/** Returns a quality-7 wake that arrives `leadMinutes` after `NOW_MS`, give or take a minute. */
export function createPrediction(leadMinutes = 18, overrides: Partial<Prediction> = {}): Prediction {
  const toTime = (minutes: number) => new Date(NOW_MS + minutes * MINUTE_MS).toISOString();
  return {
    id: `prediction-${leadMinutes}`,
    passageId: `passage-${leadMinutes}`,
    mmsi: 366000001,
    vesselName: 'PACIFIC MERIDIAN',
    vesselType: 'cargo',
    lengthM: 300,
    passTime: toTime(leadMinutes - 4),
    arrivalTime: toTime(leadMinutes),
    earliestArrivalTime: toTime(leadMinutes - 1),
    latestArrivalTime: toTime(leadMinutes + 1),
    endTime: toTime(leadMinutes + 6),
    heightM: 0.42,
    periodS: 4.9,
    quality: 7,
    distanceM: 1000,
    courseDeg: 180,
    speedKn: 18,
    source: 'route',
    state: 'upcoming',
    isPossible: false,
    filterReason: null,
    ...overrides,
  };
}

export function createUnsizedShip(leadMinutes = 10): UnsizedShip {
  const { id, arrivalTime, distanceM, courseDeg } = createPrediction(leadMinutes);
  const ship = { mmsi: 366000009, vesselName: 'OCEAN GRACE', vesselType: 'cargo' } as const;
  return { id, arrivalTime, distanceM, courseDeg, ...ship, filterReason: null };
}

export function createForecastResponse(
  predictions: Prediction[] = [createPrediction()],
  feedStatus = 'live',
) {
  return { feedStatus, asOf: new Date(NOW_MS).toISOString(), predictions };
}
