import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { START_TIME_MS } from '../../test/support/manual-clock.js';
import { createVessel } from '../../test/support/vessels.js';
import { getDestination } from '../common/geometry.js';
import type { Vessel, VesselFix } from '../vessels/vessel.js';
import { createWakeSource } from '../wakes/wake-source.js';
import { createHull, getDistanceFromHullM } from './hull.js';
import { getVesselShapes } from './vessel-shapes.js';
import { findZoneAt } from './zones.js';

function getWake(vessel: Vessel, track: VesselFix[] = [vessel]) {
  const source = createWakeSource(vessel, { ...vessel, speedKn: vessel.sog!, courseDeg: null });
  return getVesselShapes(vessel, source, track).wake!;
}

describe('velocity', () => {
  it.each([
    ['follows the course, not the heading', { cog: 90, heading: 80 }, [9.26, 0]],
    ['follows the heading when there is no course', { cog: null, heading: 90 }, [9.26, 0]],
    ['is zero when there is no speed', { sog: null }, [0, 0]],
  ])('%s', (_name, overrides, [eastMPerS, northMPerS]) => {
    expect(getVesselShapes(createVessel(overrides), null, []).velocityMPerS).toEqual([
      expect.closeTo(eastMPerS),
      expect.closeTo(northMPerS),
    ]);
  });
});

describe('rate of turn', () => {
  it.each([
    ['is positive in a turn to starboard across north', 20, { cog: 350 }, 0.5],
    ['is negative in a turn to port', 20, { cog: 10 }, -0.5],
    ['ignores a change of 1°', 20, { cog: 1 }, 0],
    ['ignores a fix 2 min earlier', 120, { cog: 30 }, 0],
    ['ignores the course of a slow vessel', 20, { cog: 30, sog: 1 }, 0],
  ])('%s', (_name, ageS, overrides, expectedDegPerS) => {
    const track = [createVessel({ timeMs: START_TIME_MS - ageS * 1000, ...overrides }), createVessel()];
    expect(getVesselShapes(createVessel(), null, track).turnRateDegPerS).toBe(expectedDegPerS);
  });
});

describe('wake', () => {
  it('reaches 1 km from the track 264 s after a ship at 18 kn has passed', () => {
    const [eastM, northM] = getWake(createVessel()).lineEnds[0]!;
    const asternM = (northM / eastM) * 1000;
    expect(Math.abs(asternM) / 9.26).toBeCloseTo(264, 0);
  });

  it('is 0.42 m high 1 km from the track of a 300 m ship at 18 kn', () => {
    const { heightsM } = getWake(createVessel());
    expect(heightsM[(heightsM.length - 1) / 5]).toBeCloseTo(0.42, 2);
  });

  it('ends 5 km from the track', () => {
    expect(Math.abs(getWake(createVessel()).lineEnds[0]![0])).toBeCloseTo(5000, 0);
  });

  it('has no wait band behind a tow', () => {
    expect(getWake(createVessel({ aisShipType: 32 })).waitBands).toEqual([]);
  });

  it('has no start while the ship keeps its course', () => {
    const track = [createVessel({ timeMs: START_TIME_MS - 60_000, cog: 355 }), createVessel()];
    expect(getWake(createVessel(), track).formedSince).toBeNull();
  });

  it.each([
    ['a turn', { cog: 60 }],
    ['leaving the dock', { sog: 3 }],
  ])('starts at the first fix after %s', (_name, overrides) => {
    const track = [
      createVessel({ timeMs: START_TIME_MS - 120_000, ...overrides }),
      createVessel({ timeMs: START_TIME_MS - 60_000 }),
      createVessel(),
    ];
    expect(getWake(createVessel(), track).formedSince).toBe(new Date(START_TIME_MS - 60_000).toISOString());
  });
});

describe('wait bands', () => {
  const vesselArbitrary = fc
    .record({
      lengthM: fc.integer({ min: 20, max: 400 }),
      sog: fc.integer({ min: 8, max: 40 }),
      cog: fc.integer({ min: 0, max: 359 }),
      heading: fc.integer({ min: 0, max: 359 }),
    })
    .map(createVessel);

  function getBandCorners(vessel: Vessel) {
    return getWake(vessel)
      .waitBands.flat()
      .map(([eastM, northM]) => getDestination(getDestination(vessel, eastM, 90), northM, 0));
  }

  it('lie outside both zones', () => {
    fc.assert(
      fc.property(vesselArbitrary, (vessel) => {
        const zones = getBandCorners(vessel).map((corner) => findZoneAt(createHull(vessel), corner));
        expect(new Set(zones)).toEqual(new Set([null]));
      }),
      { seed: 1 },
    );
  });

  it('lie more than 500 yd from a ferry', () => {
    fc.assert(
      fc.property(vesselArbitrary, (vessel) => {
        const ferry: Vessel = { ...vessel, type: 'ferry' };
        const distancesM = getBandCorners(ferry).map((corner) =>
          getDistanceFromHullM(createHull(ferry), corner),
        );
        expect(Math.min(...distancesM)).toBeGreaterThan(457.2);
      }),
      { seed: 1 },
    );
  });
});
