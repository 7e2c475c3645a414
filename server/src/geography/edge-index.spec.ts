import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { LonLat } from '../common/geometry.js';
import { EdgeIndex } from './edge-index.js';

function createDiamond(radiusDeg: number): LonLat[] {
  return [
    [-radiusDeg, 0],
    [0, radiusDeg],
    [radiusDeg, 0],
    [0, -radiusDeg],
  ];
}

const diamondWithHole = new EdgeIndex([createDiamond(2), createDiamond(1)]);

describe('EdgeIndex', () => {
  it.each([
    ['between the outline and the hole', 1.5, true],
    ['in the hole', 0, false],
    ['outside', 3, false],
  ])('classifies a point %s that is level with a vertex', (_, lon, expected) => {
    expect(diamondWithHole.containsPoint([lon, 0])).toBe(expected);
  });

  it('counts a crossing through a vertex once', () => {
    expect(diamondWithHole.findCrossingFractions([-4, 0], [4, 0])).toEqual([0.25, 0.375, 0.625, 0.75]);
  });

  it('finds an odd number of crossings exactly when one end is inside', () => {
    // The irrational offsets keep every end off the rings.
    const point = fc
      .tuple(fc.integer({ min: -300, max: 300 }), fc.integer({ min: -300, max: 300 }))
      .map(([x, y]): LonLat => [(x + Math.SQRT2) / 100, (y + Math.PI) / 100]);
    fc.assert(
      fc.property(point, point, (from, to) => {
        const isCountOdd = diamondWithHole.findCrossingFractions(from, to).length % 2 === 1;
        expect(isCountOdd).toBe(diamondWithHole.containsPoint(from) !== diamondWithHole.containsPoint(to));
      }),
      { seed: 1 },
    );
  });
});
