import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDistanceM } from '../common/geometry.js';
import { findLandfall, findNearestWater, isFarInland, isOnLand, isWakeBlocked } from './land.js';

const OFF_WEST_POINT = { lat: 47.662, lon: -122.46 };
const BAINBRIDGE_INTERIOR = { lat: 47.65, lon: -122.54 };
/** The closest approach to Marrowstone Island's far side on a run from (48.10, -122.66) to (48.01, -122.645). */
const OFF_MARROWSTONE = { lat: 48.0585, lon: -122.653 };

describe('isWakeBlocked', () => {
  it('blocks a wake behind Marrowstone Island', () => {
    expect(isWakeBlocked(OFF_MARROWSTONE, { lat: 48.055, lon: -122.705 })).toBe(true);
  });

  it('passes the same wake to the near side of the island', () => {
    expect(isWakeBlocked(OFF_MARROWSTONE, { lat: 48.057, lon: -122.682 })).toBe(false);
  });

  it('passes a wake to a pin just behind the mapped shore', () => {
    const spot = { lat: 47.662, lon: -122.431 };
    expect({ isOnLand: isOnLand(spot), isBlocked: isWakeBlocked(OFF_WEST_POINT, spot) }).toEqual({
      isOnLand: true,
      isBlocked: false,
    });
  });

  it('passes a wake from a ship on mapped land', () => {
    expect(isWakeBlocked(BAINBRIDGE_INTERIOR, { lat: 47.65, lon: -122.49 })).toBe(false);
  });

  it.each([
    ['Morgans Point on the Houston channel', { lat: 29.675, lon: -94.979 }, { lat: 29.673, lon: -94.987 }],
    [
      'Baytown Nature Center on the Houston channel',
      { lat: 29.744, lon: -95.061 },
      { lat: 29.75, lon: -95.05 },
    ],
    ['Jones Beach on the Columbia', { lat: 46.142, lon: -123.32 }, { lat: 46.136, lon: -123.32 }],
    ['Sauvie Island on the Columbia', { lat: 45.789, lon: -122.777 }, { lat: 45.785, lon: -122.787 }],
  ])('passes a wake to %s', (_, ship, spot) => {
    expect({ isShipOnLand: isOnLand(ship), isBlocked: isWakeBlocked(ship, spot) }).toEqual({
      isShipOnLand: false,
      isBlocked: false,
    });
  });
});

describe('isOnLand', () => {
  it.each([
    ['Burrard Inlet off Cates Park', 49.297, -122.955],
    ['the Cathlamet Channel', 46.2, -123.392],
    ['Grizzly Bay', 38.11, -122.03],
    ['Corpus Christi Bay', 27.76, -97.3],
    ['Sabine Lake', 29.87, -93.83],
  ])('maps %s as water', (_, lat, lon) => {
    expect(isOnLand({ lat, lon })).toBe(false);
  });
});

describe('findLandfall', () => {
  it('stops a ship at the first coast', () => {
    const landfall = findLandfall(OFF_WEST_POINT, { lat: 47.662, lon: -122.7 });
    expect(getDistanceM(landfall!, { lat: 47.662, lon: -122.5 })).toBeLessThan(400);
  });

  it('stops a ship whose step ends a few meters into a coast', () => {
    const coast = findLandfall(OFF_WEST_POINT, { lat: 47.662, lon: -122.7 })!;
    expect(findLandfall(OFF_WEST_POINT, { ...coast, lon: coast.lon - 0.0001 })?.lon).toBeCloseTo(
      coast.lon,
      5,
    );
  });

  it('returns null over open water', () => {
    expect(findLandfall(OFF_WEST_POINT, { lat: 47.76, lon: -122.44 })).toBeNull();
  });

  it('does not stop a ship that starts on mapped land', () => {
    expect(findLandfall(BAINBRIDGE_INTERIOR, { lat: 47.65, lon: -122.3 })).toBeNull();
  });
});

describe('findNearestWater', () => {
  it('keeps a coordinate that is on the water', () => {
    expect(findNearestWater(OFF_WEST_POINT, 1000)).toEqual(OFF_WEST_POINT);
  });

  it('skips a creek that is too narrow for a point', () => {
    const sanRafael = { lat: 37.97353, lon: -122.53109 };
    expect(findNearestWater(sanRafael, 4000)).not.toBeNull();
  });

  it('returns null when the water is beyond the limit', () => {
    expect(findNearestWater(BAINBRIDGE_INTERIOR, 500)).toBeNull();
  });

  it('returns water for any coordinate near Puget Sound', () => {
    const coordinate = fc.record({
      lat: fc.integer({ min: 47_400, max: 48_200 }).map((value) => value / 1000),
      lon: fc.integer({ min: -122_700, max: -122_350 }).map((value) => value / 1000),
    });
    fc.assert(
      fc.property(coordinate, (start) => {
        expect(isOnLand(findNearestWater(start, 15_000)!)).toBe(false);
      }),
      { seed: 1 },
    );
  });
});

describe('isFarInland', () => {
  it.each([
    ['the hills east of Seattle', 47.4, -122.15, true],
    ['the unmapped Columbia at Hood River, outside coverage', 45.72, -121.51, false],
    ['a park behind a beach', 47.66, -122.42, false],
    ['the open ocean', 47, -127, false],
    ['a bank of the Columbia at Portland', 45.645, -122.755, false],
    ['land outside the detailed shoreline', 39.7, -105, false],
  ])('classifies %s', (_, lat, lon, expected) => {
    expect(isFarInland({ lat, lon })).toBe(expected);
  });
});
