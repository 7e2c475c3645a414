import { describe, expect, it } from 'vitest';
import { findCoverageRegion, findCoverageRegionsInBox } from './coverage.js';

describe('findCoverageRegion', () => {
  it.each([
    ['San Diego', 32.7, -117.23, 'san-diego'],
    ['the Golden Gate', 37.82, -122.48, 'san-francisco-bay'],
    ['Portland', 45.55, -122.7, 'upper-columbia'],
    ['Seattle', 47.66, -122.44, 'puget-sound'],
    ['Prince Rupert', 54.31, -130.34, 'prince-rupert'],
    ['Galveston', 29.34, -94.77, 'galveston'],
    ['Brownsville', 25.96, -97.38, 'brownsville'],
  ])('covers %s', (_, lat, lon, expectedId) => {
    expect(findCoverageRegion({ lat, lon })?.id).toBe(expectedId);
  });

  it.each([
    ['Ensenada', 31.85, -116.63],
    ['Hood River', 45.72, -121.51],
    ['Ketchikan', 55.34, -131.65],
    ['New Orleans', 29.95, -90.06],
  ])('does not cover %s', (_, lat, lon) => {
    expect(findCoverageRegion({ lat, lon })).toBeNull();
  });

  it.each([
    ['Galveston Bay', 29.5, -94.87, true],
    ['the Columbia River', 46.14, -123.32, true],
    ['Puget Sound', 47.66, -122.44, false],
  ])('reports whether %s is a shallow channel', (_, lat, lon, expected) => {
    expect(findCoverageRegion({ lat, lon })?.isShallowChannel).toBe(expected);
  });
});

describe('findCoverageRegionsInBox', () => {
  it('returns every region that the box overlaps', () => {
    expect(findCoverageRegionsInBox([-95, 29.4, -94.8, 29.6]).map(({ id }) => id)).toEqual([
      'galveston',
      'houston',
    ]);
  });

  it('omits a region when only its bounding box overlaps', () => {
    expect(findCoverageRegionsInBox([-123.18, 45.5, -123.1, 45.55])).toEqual([]);
  });
});
