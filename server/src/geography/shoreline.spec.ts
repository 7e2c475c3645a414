import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { BoundingBox } from '../common/geometry.js';
import { getBoundingBox } from './boxes.js';
import { EdgeIndex } from './edge-index.js';
import { getShoreline, MAX_SHORELINE_POINT_COUNT } from './shoreline.js';

describe('getShoreline', () => {
  it('stays within the point limit at any zoom', () => {
    const bbox = fc
      .tuple(
        fc.integer({ min: -132, max: -122 }),
        fc.integer({ min: 47, max: 54 }),
        fc.integer({ min: -7, max: 7 }),
      )
      .map(([lon, lat, exponent]): BoundingBox => [
        lon - 2 ** exponent,
        lat - 2 ** exponent,
        lon + 2 ** exponent,
        lat + 2 ** exponent,
      ]);
    fc.assert(
      fc.property(bbox, (box) => {
        expect(getShoreline(box).flat(2).length).toBeLessThanOrEqual(MAX_SHORELINE_POINT_COUNT);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it('clips land just outside the box', () => {
    expect(getBoundingBox(getShoreline([-121, 46, -120, 47]).flat(2))).toEqual([
      -121.05, 45.95, -119.95, 47.05,
    ]);
  });

  it('returns nothing for the open ocean', () => {
    expect(getShoreline([-140, 40, -139, 41])).toEqual([]);
  });

  it('shows water along the upper Columbia', () => {
    const land = new EdgeIndex(getShoreline([-123, 45.9, -122.7, 46.2]).flat());
    expect(land.containsPoint([-122.879, 46.03])).toBe(false);
  });

  it('shows land between the covered coasts', () => {
    expect(new EdgeIndex(getShoreline([-130, 25, -90, 55]).flat()).containsPoint([-105, 39.7])).toBe(true);
  });
});
