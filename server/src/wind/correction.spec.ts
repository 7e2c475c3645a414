import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../common/units.js';
import { averageDirectionsDeg, correctSpeedKn, getDistanceWeight, toTenMeterSpeedKn } from './correction.js';

describe('correctSpeedKn', () => {
  it.each([
    [0, 14],
    [3, 11.47],
    [7, 10],
  ])('corrects 10 kn by a residual of 4 kn after %d h to %d kn', (leadHours, expectedKn) => {
    expect(correctSpeedKn(10, leadHours * HOUR_MS, { timeMs: 0, speedKn: 4, distanceWeight: 1 })).toBeCloseTo(
      expectedKn,
    );
  });

  it('never gives a negative speed', () => {
    expect(correctSpeedKn(2, 0, { timeMs: 0, speedKn: -9, distanceWeight: 1 })).toBe(0);
  });
});

describe('getDistanceWeight', () => {
  it.each([
    [5000, 1],
    [25_000, 0.5],
    [50_000, 0],
  ])('weights a buoy %d m away by %d', (distanceM, expected) => {
    expect(getDistanceWeight(distanceM)).toBe(expected);
  });
});

describe('toTenMeterSpeedKn', () => {
  it.each([
    ['46025', 11.06],
    ['WPOW1', 10],
  ])('turns 10 kn at %s into %d kn', (stationId, expectedKn) => {
    expect(toTenMeterSpeedKn(stationId, 10)).toBeCloseTo(expectedKn);
  });
});

describe('averageDirectionsDeg', () => {
  it.each([
    [[350, 10], 0],
    [[180, 270], 225],
    [[90, 270], null],
    [[], null],
  ])('averages %j to %s', (directionsDeg, expected) => {
    expect(averageDirectionsDeg(directionsDeg)).toBe(expected);
  });
});
