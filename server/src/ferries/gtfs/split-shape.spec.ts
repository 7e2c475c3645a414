import { describe, expect, it } from 'vitest';
import { type LonLat, toCoordinate } from '../../common/geometry.js';
import { splitShape } from './split-shape.js';

const HOME: LonLat = [-123, 48];
const NORTH_BEND: LonLat = [-122.95, 48.02];
const ISLAND: LonLat = [-122.9, 48];
const SOUTH_BEND: LonLat = [-122.95, 47.98];

describe('splitShape', () => {
  it('gives a straight line without a shape', () => {
    expect(splitShape([], [HOME, ISLAND].map(toCoordinate))).toEqual([[HOME, ISLAND]]);
  });

  it('splits a round trip at the far terminal', () => {
    expect(
      splitShape([HOME, NORTH_BEND, ISLAND, SOUTH_BEND, HOME], [HOME, ISLAND, HOME].map(toCoordinate)),
    ).toEqual([
      [HOME, NORTH_BEND, ISLAND],
      [ISLAND, SOUTH_BEND, HOME],
    ]);
  });

  it('reverses a shape that is drawn in the other direction', () => {
    expect(splitShape([HOME, NORTH_BEND, ISLAND], [ISLAND, HOME].map(toCoordinate))).toEqual([
      [ISLAND, NORTH_BEND, HOME],
    ]);
  });
});
