import { bbox, type Station, stationsById } from '@neaps/tide-database';
import { countBy, windowed } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { interpolateSeries } from '../common/time-series.js';
import { DAY_MS, HOUR_MS } from '../common/units.js';
import type { CurveExtreme } from './harmonic-curve.js';
import { isUsableTideStation } from './stations.js';
import { predictTide, removeMinorPairs } from './tide-prediction.js';

const START_MS = Date.parse('2027-01-10T00:00Z');
const MONTH = { startMs: START_MS, endMs: START_MS + 31 * DAY_MS };

function isOrdered(extremes: CurveExtreme[]) {
  return windowed(extremes, 2).every(
    ([first, second]) =>
      second!.timeMs > first!.timeMs &&
      second!.isMaximum !== first!.isMaximum &&
      second!.value > first!.value === second!.isMaximum,
  );
}

function hasFiniteCurve(station: Station) {
  return predictTide(station, MONTH).curve.values.every(Number.isFinite);
}

function hasOrderedExtremes(station: Station) {
  const { extremes } = predictTide(station, MONTH);
  return extremes.length > 0 && isOrdered(extremes);
}

describe('predictTide', () => {
  describe.each<[string, Station[]]>([
    ['every station of the West Coast', bbox([-134, 31, -116.5, 56], { filter: isUsableTideStation })],
    ['every station of Texas', bbox([-98, 25, -93, 30.5], { filter: isUsableTideStation })],
    [
      'a station where the library returns consecutive extremes of one kind',
      [stationsById.get('ticon/miyakeshima-ma71-jpn-jodc_jma')!],
    ],
  ])('at %s', (_name, stations) => {
    it('gives a finite curve', () => {
      expect(stations.filter((station) => !hasFiniteCurve(station)).map(({ id }) => id)).toEqual([]);
    });

    it('alternates highs and lows in time order', () => {
      expect(stations.filter((station) => !hasOrderedExtremes(station)).map(({ id }) => id)).toEqual([]);
    });
  });

  it('gives Galveston days with a single extreme and days with four', () => {
    const year = { startMs: START_MS, endMs: START_MS + 365 * DAY_MS };
    const { extremes } = predictTide(stationsById.get('noaa/8771450')!, year);
    const dailyCounts = Object.values(countBy(extremes, ({ timeMs }) => Math.floor(timeMs / DAY_MS)));
    expect(dailyCounts).toEqual(expect.arrayContaining([1, 4]));
  });

  it("passes a subordinate station's curve through its extremes", () => {
    const { curve, extremes } = predictTide(stationsById.get('noaa/9414305')!, MONTH);
    const errorsM = extremes.map(({ timeMs, value }) => Math.abs(interpolateSeries(curve, timeMs)! - value));
    expect(Math.max(...errorsM)).toBeLessThan(0.005);
  });
});

describe('removeMinorPairs', () => {
  it('returns ordered extremes for any offsets', () => {
    const shiftArbitrary = fc.record({
      timeMs: fc.integer({ min: -8 * HOUR_MS, max: 8 * HOUR_MS }),
      value: fc.double({ min: -1, max: 1, noNaN: true }),
    });
    fc.assert(
      fc.property(fc.array(shiftArbitrary, { maxLength: 20 }), (shifts) => {
        const extremes = shifts.map(({ timeMs, value }, index) => ({
          timeMs: index * 6 * HOUR_MS + timeMs,
          value: (index % 2) + value,
          isMaximum: index % 2 === 1,
        }));
        expect(isOrdered(removeMinorPairs(extremes))).toBe(true);
      }),
      { seed: 4 },
    );
  });
});
