import fc from 'fast-check';
import { pointInPolygon, polygonArea, polygonHull } from 'geometric';
import { describe, expect, it } from 'vitest';
import { getDestination } from '../common/geometry.js';
import { createHull, getDistanceFromHullM, type HullReport } from './hull.js';
import { getOffset } from './offsets.js';
import { findZoneAt, getSecurityRadiusM, getZoneShapes, STAND_OFF_DISTANCE_M } from './zones.js';

const CENTER = { lat: 47.66, lon: -122.46 };

/** A 300 × 40 m ship heading north at 18 kn. */
function createTestHull(overrides: Partial<HullReport> = {}) {
  return createHull({
    ...CENTER,
    type: 'cargo',
    lengthM: 300,
    beamM: 40,
    antennaToBowM: null,
    antennaToPortM: null,
    sog: 18,
    cog: 0,
    heading: 0,
    ...overrides,
  });
}

function getPosition(eastM: number, northM: number) {
  return getDestination(getDestination(CENTER, eastM, 90), northM, 0);
}

const hullArbitrary = fc
  .record({
    lengthM: fc.option(fc.integer({ min: 8, max: 400 })),
    beamM: fc.option(fc.integer({ min: 3, max: 60 })),
    sog: fc.option(fc.integer({ min: 0, max: 40 })),
    cog: fc.option(fc.integer({ min: 0, max: 359 })),
    heading: fc.option(fc.integer({ min: 0, max: 359 })),
  })
  .map(createTestHull);

describe('getDistanceFromHullM', () => {
  it.each([
    ['the side', 120, 0, 100],
    ['the bow', 0, 250, 100],
    ['a quarter', -50, -190, 50],
    ['on deck', 5, 100, 0],
  ])('measures from %s', (_name, eastM, northM, expectedM) => {
    expect(getDistanceFromHullM(createTestHull(), getPosition(eastM, northM))).toBeCloseTo(expectedM, 1);
  });

  it('positions the hull around its antenna', () => {
    expect(getDistanceFromHullM(createTestHull({ antennaToBowM: 260 }), getPosition(0, 360))).toBeCloseTo(
      100,
      1,
    );
  });

  it('positions the hull beside an antenna on its port rail', () => {
    expect(getDistanceFromHullM(createTestHull({ antennaToPortM: 1 }), getPosition(139, 0))).toBeCloseTo(
      100,
      1,
    );
  });

  it('covers every heading around the antenna of a hull with no direction', () => {
    const hull = createTestHull({ antennaToBowM: 260, sog: 0, heading: null });
    expect(getDistanceFromHullM(hull, getPosition(-260, 0))).toBe(0);
  });

  it('rotates the hull by its heading', () => {
    const hull = createTestHull({ cog: 45, heading: 45 });
    expect(getDistanceFromHullM(hull, getDestination(CENTER, 250, 45))).toBeCloseTo(100, 1);
  });
});

describe('findZoneAt', () => {
  it.each([
    ['299 ft off the side', 20 + 91.1, 0, 'stand-off'],
    ['301 ft off the side', 20 + 91.8, 0, null],
    ['299 ft astern', 0, -150 - 91.1, 'stand-off'],
    ['59 s ahead', 0, 150 + 546, 'bow'],
    ['61 s ahead', 0, 150 + 565, null],
    ['wider than the stand-off zone, far ahead', 200, 600, 'bow'],
    ['as wide, near the bow', 200, 200, null],
  ])('classifies a point %s', (_name, eastM, northM, expected) => {
    expect(findZoneAt(createTestHull(), getPosition(eastM, northM))).toBe(expected);
  });

  it('keeps 500 m ahead of a stopped ship', () => {
    expect(findZoneAt(createTestHull({ sog: 0 }), getPosition(0, 150 + 499))).toBe('bow');
  });

  it('puts the bow zone at the leading end of a double-ended ferry', () => {
    expect(findZoneAt(createTestHull({ cog: 180, heading: 0 }), getPosition(0, -500))).toBe('bow');
  });

  it('ignores the course of a stopped hull', () => {
    const hull = createTestHull({ sog: 0.1, cog: 0, heading: null });
    expect(findZoneAt(hull, getPosition(230, 0))).toBe('stand-off');
  });

  it('surrounds a moving hull of unknown direction with its bow zone', () => {
    expect(findZoneAt(createTestHull({ cog: null, heading: null }), getPosition(-600, 0))).toBe('bow');
  });

  it('assumes a large hull when the size is not reported', () => {
    const hull = createTestHull({ lengthM: null, beamM: null });
    expect(findZoneAt(hull, getPosition(0, -270))).toBe('stand-off');
  });
});

describe('getZoneShapes', () => {
  it('returns convex zones', () => {
    fc.assert(
      fc.property(hullArbitrary, (hull) => {
        const { standOff, bow } = getZoneShapes(hull);
        for (const zone of bow ? [standOff, bow] : [standOff]) {
          expect(polygonArea(zone)).toBeCloseTo(polygonArea(polygonHull(zone)!), 3);
        }
      }),
      { seed: 1 },
    );
  });

  it('bounds the stand-off zone 300 ft from the hull, to within 3 m', () => {
    const positionArbitrary = fc
      .tuple(fc.integer({ min: 80, max: 320 }), fc.integer({ min: 0, max: 359 }))
      .map(([distanceM, bearingDeg]) => getDestination(CENTER, distanceM, bearingDeg));
    fc.assert(
      fc.property(hullArbitrary, positionArbitrary, (hull, position) => {
        const excessM = getDistanceFromHullM(hull, position) - STAND_OFF_DISTANCE_M;
        fc.pre(excessM < 0 || excessM > 3);
        expect(pointInPolygon(getOffset(CENTER, position), getZoneShapes(hull).standOff)).toBe(excessM < 0);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('getSecurityRadiusM', () => {
  it.each(['ferry', 'passenger', 'tanker'] as const)('keeps 500 yd from the ends of a %s', (type) => {
    expect(getSecurityRadiusM(createTestHull(), type)).toBeCloseTo(151.3 + 457.2, 0);
  });

  it('gives a cargo ship no ring', () => {
    expect(getSecurityRadiusM(createTestHull(), 'cargo')).toBeNull();
  });
});
