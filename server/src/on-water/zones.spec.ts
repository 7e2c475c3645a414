import fc from 'fast-check';
import { pointInPolygon, polygonArea, polygonHull } from 'geometric';
import { describe, expect, it } from 'vitest';
import { getDestination } from '../common/geometry.js';
import { createHull, getDistanceFromHullM, type HullReport, isHullMmsi } from './hull.js';
import { getOffset } from './offsets.js';
import { getWarningZones } from './warning-zones.js';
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
    aisShipType: fc.constantFrom(null, 31, 32),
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

  it.each([
    ['at rest', 0, null],
    ['under way', 5, 'bow'],
    ['of unreported speed', null, 'bow'],
  ])('classifies a point 450 m ahead of a 9 m boat %s', (_name, sog, expected) => {
    const hull = createTestHull({ type: 'other', lengthM: 9, beamM: 3, sog });
    expect(findZoneAt(hull, getPosition(0, 450))).toBe(expected);
  });

  it.each([
    [31, 6, 280, 'stand-off'],
    [31, 6, 330, null],
    [32, 6, 780, 'stand-off'],
    [32, 0, 280, null],
    [52, 6, 280, null],
  ])(
    'astern of a tug of type %d at %d kn, classifies a point at %d m',
    (aisShipType, sog, asternM, expected) => {
      const hull = createTestHull({ type: 'other', lengthM: 30, beamM: 10, aisShipType, sog });
      expect(findZoneAt(hull, getPosition(0, -asternM))).toBe(expected);
    },
  );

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
        const { standOff, bow, tow } = getZoneShapes(hull);
        for (const zone of [standOff, bow ?? standOff, tow ?? standOff]) {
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

describe('getWarningZones', () => {
  function isWarned(overrides: Partial<HullReport>, eastM: number, northM: number) {
    const hull = createTestHull(overrides);
    const offset = getOffset(hull.center, getPosition(eastM, northM));
    return getWarningZones(hull).some(({ polygon }) => pointInPolygon(offset, polygon));
  }

  it.each([
    ['unknown', null, true],
    ['known', 150, false],
  ])('with the antenna %s, classifies a point 230 m astern of the hull', (_name, antennaToBowM, expected) => {
    expect(isWarned({ antennaToBowM }, 0, -150 - 230)).toBe(expected);
  });

  it('adds only half the beam to either side', () => {
    expect(isWarned({}, 20 + 20 + 95, -200)).toBe(false);
  });

  it('contains the real zones wherever the antenna is', () => {
    const caseArbitrary = fc.record({
      antennaToBowM: fc.integer({ min: 1, max: 299 }),
      antennaToPortM: fc.integer({ min: 1, max: 39 }),
      heading: fc.option(fc.integer({ min: 0, max: 359 })),
      eastM: fc.integer({ min: -500, max: 500 }),
      northM: fc.integer({ min: -500, max: 500 }),
    });
    fc.assert(
      fc.property(caseArbitrary, ({ eastM, northM, heading, ...antenna }) => {
        const motion = { sog: 0, cog: null, heading };
        fc.pre(findZoneAt(createTestHull({ ...motion, ...antenna }), getPosition(eastM, northM)) !== null);
        expect(isWarned(motion, eastM, northM)).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

it.each([
  [366_999_712, true],
  [1_193_046, true],
  [999_999_999, true],
  [111_366_501, false],
  [970_123_456, false],
  [972_123_456, false],
  [974_123_456, false],
  [993_661_234, false],
])('isHullMmsi(%d) is %s', (mmsi, expected) => {
  expect(isHullMmsi(mmsi)).toBe(expected);
});
