import { range } from 'es-toolkit';
import fc from 'fast-check';
import { computeSituation } from '@/on-water/situation';
import { findWarnings } from '@/on-water/warnings/find-warnings';
import { METERS_PER_SECOND_PER_KNOT } from '@/units/conversions';
import { type Encounter, advanceMotion, simulateEntryTimeS } from './support/encounter-simulation';
import { createBoatFix, createShip, createTraffic, getCoordinate, NOW_MS } from './support/factories';

const ENCOUNTER_COUNT = 1000;
const DURATION_S = 240;
const REQUIRED_WARNING_S = 60;

const bearingArbitrary = fc.integer({ min: 0, max: 359 });
const createSpeedArbitrary = (minKn: number) =>
  fc.integer({ min: minKn, max: 35 }).map((speedKn) => speedKn * METERS_PER_SECOND_PER_KNOT);

/** The boat passes a point near the ship at `passTimeS`. It may be stopped, or match the ship's velocity. */
const encounterArbitrary = fc
  .record({
    lengthM: fc.integer({ min: 10, max: 400 }),
    beamM: fc.integer({ min: 4, max: 60 }),
    shipCourseDeg: bearingArbitrary,
    driftDeg: fc.integer({ min: -20, max: 20 }),
    shipSpeedMPerS: createSpeedArbitrary(0),
    boatCourseDeg: bearingArbitrary,
    boatSpeedMPerS: fc.oneof({ weight: 4, arbitrary: createSpeedArbitrary(1) }, fc.constant(0)),
    hasShipVelocity: fc.integer({ min: 0, max: 19 }).map((value) => value === 0),
    passTimeS: fc.integer({ min: 20, max: DURATION_S }),
    passEastM: fc.integer({ min: -700, max: 700 }),
    passNorthM: fc.integer({ min: -700, max: 700 }),
  })
  .map((values): Encounter => {
    const ship = {
      eastM: 0,
      northM: 0,
      courseDeg: values.shipCourseDeg,
      headingDeg: (values.shipCourseDeg + values.driftDeg + 360) % 360,
      speedMPerS: values.shipSpeedMPerS,
      lengthM: values.lengthM,
      beamM: values.beamM,
    };
    const shipAtPass = advanceMotion(ship, values.passTimeS);
    const boatAtPass = {
      eastM: shipAtPass.eastM + values.passEastM,
      northM: shipAtPass.northM + values.passNorthM,
      courseDeg: values.hasShipVelocity ? ship.courseDeg : values.boatCourseDeg,
      speedMPerS: values.hasShipVelocity ? ship.speedMPerS : values.boatSpeedMPerS,
    };
    return { ship, boat: advanceMotion(boatAtPass, -values.passTimeS) };
  })
  .noBias();

/** How old the ship's fix is, and the velocity of its position error, up to the rate that the margin allows. */
const fixArbitrary = fc
  .record({
    ageS: fc.integer({ min: 2, max: 300 }),
    errorCourseDeg: bearingArbitrary,
    errorSpeedMPerS: fc.constantFrom(0, 0.25, 0.49),
  })
  .noBias();

const FRESH_FIX = { ageS: 0, errorCourseDeg: 0, errorSpeedMPerS: 0 };

/** Returns a function that runs the app's update on the server's shapes and on what the app knows at `timeS`. */
function createWarningProbe({ boat, ship }: Encounter, shipFix: typeof FRESH_FIX) {
  const shapes = createShip({
    lengthM: ship.lengthM,
    beamM: ship.beamM,
    sog: ship.speedMPerS / METERS_PER_SECOND_PER_KNOT,
    cog: ship.courseDeg,
    heading: ship.headingDeg,
  });
  const positionError = { courseDeg: shipFix.errorCourseDeg, speedMPerS: shipFix.errorSpeedMPerS };

  return function hasZoneWarning(timeS: number): boolean {
    const nowMs = NOW_MS + timeS * 1000;
    const reported = advanceMotion(
      { ...advanceMotion(ship, timeS - shipFix.ageS), ...positionError },
      shipFix.ageS,
    );
    const updatedAt = new Date(nowMs - shipFix.ageS * 1000).toISOString();
    const traffic = createTraffic([
      { ...shapes, ...getCoordinate(reported.eastM, reported.northM), updatedAt },
    ]);
    const { eastM, northM, courseDeg, speedMPerS } = advanceMotion(boat, timeS - 1);
    const fix = createBoatFix(eastM, northM, { courseDeg, speedMPerS, timeMs: nowMs - 1000 });
    const { contacts } = computeSituation(fix, traffic, nowMs);
    const input = { fix, traffic, hasTrafficRequestFailed: false, contacts, startedAtMs: NOW_MS, nowMs };
    return findWarnings(input).some(({ kind }) => kind === 'zone');
  };
}

describe('against a step-by-step simulation', () => {
  it('warns throughout the 60 s before each of 1,000 zone entries, or from the start if that is sooner', () => {
    fc.assert(
      fc.property(encounterArbitrary, fixArbitrary, (encounter, shipFix) => {
        const entryTimeS = simulateEntryTimeS(encounter, DURATION_S);
        fc.pre(entryTimeS !== null);
        const hasZoneWarning = createWarningProbe(encounter, shipFix);
        const firstTimeS = Math.max(0, Math.floor(entryTimeS - REQUIRED_WARNING_S));
        const silentTimesS = range(firstTimeS, Math.floor(entryTimeS) + 1).filter(
          (timeS) => !hasZoneWarning(timeS),
        );
        expect(silentTimesS).toEqual([]);
      }),
      { seed: 9, numRuns: ENCOUNTER_COUNT },
    );
  });

  it('stays silent in 1,000 encounters that keep 5 m clear of the zones for 90 s', () => {
    fc.assert(
      fc.property(encounterArbitrary, (encounter) => {
        fc.pre(simulateEntryTimeS(encounter, 90, 5) === null);
        expect(createWarningProbe(encounter, FRESH_FIX)(0)).toBe(false);
      }),
      { seed: 9, numRuns: ENCOUNTER_COUNT },
    );
  });
});
