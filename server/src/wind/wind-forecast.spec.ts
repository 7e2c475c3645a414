import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../common/units.js';
import { buildForecast, getResiduals } from './wind-forecast.js';
import type { StoredModelForecast } from './wind-point.entity.js';

function createModel(overrides: Partial<StoredModelForecast> = {}): StoredModelForecast {
  const series = { speedsKn: [10, 12, 14], gustsKn: [], directionsDeg: [] };
  return { modelId: 'a', startMs: 0, issuedAtMs: 0, ...series, ...overrides };
}

function createPoint(...models: StoredModelForecast[]) {
  return { id: '0,0', fetchedAt: new Date(0), models };
}

describe('getResiduals', () => {
  it('compares the reading with the forecast for its minute', () => {
    const buoy = { id: 'WPOW1', lat: 0, lon: 0, speedKn: 8, gustKn: null, directionDeg: null };
    const residuals = getResiduals({ ...buoy, observedAt: new Date(HOUR_MS / 2) }, [createModel()], 0);
    expect(residuals.get('a')?.speedKn).toBe(-3);
  });
});

describe('buildForecast', () => {
  it('starts at the present hour', () => {
    expect(buildForecast(createPoint(createModel()), new Map(), 1.5 * HOUR_MS)?.blend.speedsKn).toEqual([
      12, 14,
    ]);
  });

  it('is null once every hour has passed', () => {
    expect(buildForecast(createPoint(createModel()), new Map(), 3 * HOUR_MS)).toBeNull();
  });

  it('blends only the models that give an hour', () => {
    const point = createPoint(createModel(), createModel({ modelId: 'b', speedsKn: [20, null, null] }));
    expect(buildForecast(point, new Map(), 0)?.blend.speedsKn).toEqual([15, 12, 14]);
  });

  it.each([
    [1, 7],
    [0.2, 3],
    [0.01, 0],
  ])('counts, at a buoy weight of %d, %d hours as corrected', (distanceWeight, expectedCount) => {
    const residuals = new Map([['a', { timeMs: 0, speedKn: 5, distanceWeight }]]);
    const point = createPoint(createModel({ speedsKn: Array(24).fill(10) }));
    expect(buildForecast(point, residuals, 0)?.correctedHourCount).toBe(expectedCount);
  });

  it('moves the gust with the corrected speed', () => {
    const residuals = new Map([['a', { timeMs: 0, speedKn: 5, distanceWeight: 1 }]]);
    expect(buildForecast(createPoint(createModel({ gustsKn: [13] })), residuals, 0)?.blend.gustsKn[0]).toBe(
      18,
    );
  });
});
