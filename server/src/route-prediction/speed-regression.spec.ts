import { describe, expect, it } from 'vitest';
import { removeSpeedTrend, type Timing } from './speed-regression.js';

function createTiming(logSpeedRatio: number, value: number): Timing {
  return { value, logSpeedRatio, speedKn: 12, weight: 1 };
}

describe('removeSpeedTrend', () => {
  it("moves the times on a trend to the time at the vessel's own speed", () => {
    const timings = [0, 0.2, 0.4].map((logRatio) => createTiming(logRatio, 1000 * Math.exp(0.3 * logRatio)));

    const errors = removeSpeedTrend(timings).map(({ value }) => Math.abs(value - 1000));

    expect(Math.max(...errors)).toBeLessThan(10);
  });

  it('keeps the times of transits that share one speed', () => {
    const timings = [createTiming(0.25, 1000), createTiming(0.25, 1500)];

    expect(removeSpeedTrend(timings)).toEqual(timings);
  });
});
