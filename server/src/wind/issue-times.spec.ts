import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../common/units.js';
import { assignIssueTimes } from './issue-times.js';
import type { StoredModelForecast } from './wind-point.entity.js';

function createModel(overrides: Partial<StoredModelForecast> = {}): StoredModelForecast {
  const series = { speedsKn: [10, 12, 14], gustsKn: [], directionsDeg: [] };
  return { modelId: 'a', startMs: 0, issuedAtMs: 0, ...series, ...overrides };
}

describe('assignIssueTimes', () => {
  it.each([
    ['keeps the time of an unchanged run', createModel(), 0],
    [
      'keeps the time when only the requested hours move',
      createModel({ startMs: HOUR_MS, speedsKn: [12, 14, 9] }),
      0,
    ],
    ['gives a changed run the current time', createModel({ speedsKn: [10, 12, 15] }), 99],
  ])('%s', (_name, forecast, expectedMs) => {
    expect(assignIssueTimes([forecast], [createModel()], 99)[0]!.issuedAtMs).toBe(expectedMs);
  });

  it('dates a replayed response by the day on which it was made', () => {
    expect(assignIssueTimes([createModel()], [], 5 * DAY_MS)[0]!.issuedAtMs).toBe(2 * DAY_MS);
  });
});
