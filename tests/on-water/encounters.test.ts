import { difference, memoize, range } from 'es-toolkit';
import fc from 'fast-check';
import { METERS_PER_SECOND_PER_KNOT } from '@/units/conversions';
import { type Encounter, getStateAt, simulateEntryTimeS, type Turn } from './support/encounter-simulation';
import { createShip, getCoordinate, NOW_MS } from './support/factories';
import { getAlarmTimesS } from './support/locked-ride';

jest.mock('@/on-water/ride/fetch-traffic');

const PARAMETERS = { seed: 9, numRuns: 1000, endOnFailure: true };
const TURN_PARAMETERS = { ...PARAMETERS, numRuns: 200 };
const DURATION_S = 240;
const REQUIRED_WARNING_S = 60;
/** Of a ship under way with a class A transponder. */
const REPORT_INTERVAL_S = 10;
/** From the end of a boat's turn to the first fix on its new course. */
const BOAT_TURN_DELAY_S = 2;
/** From a change in a ship's rate of turn until two reports 20 s apart show it and the app has fetched them. */
const SHIP_TURN_DELAY_S = 35;

const bearingArbitrary = fc.integer({ min: 0, max: 359 });
const createSpeedArbitrary = (minKn: number) =>
  fc.integer({ min: minKn, max: 35 }).map((speedKn) => speedKn * METERS_PER_SECOND_PER_KNOT);

function createTurnArbitrary(maxAngleDeg: number, ratesDegPerS: number[]): fc.Arbitrary<Turn> {
  return fc
    .tuple(
      fc.integer({ min: 0, max: 150 }),
      fc.integer({ min: 10, max: maxAngleDeg }),
      fc.constantFrom(...ratesDegPerS),
    )
    .map(([startS, angleDeg, rateDegPerS]) => ({
      startS,
      rateDegPerS,
      durationS: angleDeg / Math.abs(rateDegPerS),
    }));
}

const noTurnArbitrary = fc.constant(undefined);
const boatTurnArbitrary = createTurnArbitrary(180, [-20, -10, -3, 3, 10, 20]);
/** 10° to 30° a minute. */
const shipTurnArbitrary = createTurnArbitrary(45, [-1 / 2, -1 / 3, -1 / 6, 1 / 6, 1 / 3, 1 / 2]);

/** The boat passes a point near the ship at `passTimeS`. It may be stopped, or match the ship's velocity. */
function createEncounterArbitrary(
  boatTurns: fc.Arbitrary<Turn | undefined> = noTurnArbitrary,
  shipTurns: fc.Arbitrary<Turn | undefined> = noTurnArbitrary,
) {
  return fc
    .record({
      lengthM: fc.integer({ min: 10, max: 400 }),
      beamM: fc.integer({ min: 4, max: 60 }),
      shipCourseDeg: bearingArbitrary,
      driftDeg: fc.integer({ min: -20, max: 20 }),
      shipSpeedMPerS: createSpeedArbitrary(shipTurns === noTurnArbitrary ? 0 : 6),
      boatCourseDeg: bearingArbitrary,
      boatSpeedMPerS: fc.oneof({ weight: 4, arbitrary: createSpeedArbitrary(1) }, fc.constant(0)),
      hasShipVelocity: fc.integer({ min: 0, max: 19 }).map((value) => value === 0),
      passTimeS: fc.integer({ min: 20, max: DURATION_S }),
      passEastM: fc.integer({ min: -700, max: 700 }),
      passNorthM: fc.integer({ min: -700, max: 700 }),
      boatTurn: boatTurns,
      shipTurn: shipTurns,
    })
    .map(({ lengthM, beamM, driftDeg, passTimeS, ...values }): Encounter => {
      const shipVelocity = { courseDeg: values.shipCourseDeg, speedMPerS: values.shipSpeedMPerS };
      const boatVelocity = values.hasShipVelocity
        ? shipVelocity
        : { courseDeg: values.boatCourseDeg, speedMPerS: values.boatSpeedMPerS };
      const ship = { eastM: 0, northM: 0, ...shipVelocity, turn: values.shipTurn, lengthM, beamM, driftDeg };
      const boat = { eastM: 0, northM: 0, ...boatVelocity, turn: values.boatTurn };
      const [shipAtPass, boatAtPass] = [getStateAt(ship, passTimeS), getStateAt(boat, passTimeS)];
      const eastM = shipAtPass.eastM + values.passEastM - boatAtPass.eastM;
      const northM = shipAtPass.northM + values.passNorthM - boatAtPass.northM;
      return { ship, boat: { ...boat, eastM, northM } };
    })
    .noBias();
}

/** How old the ship's fix is, and the velocity of its position error, up to the rate that the margin allows. */
const oldFixArbitrary = fc
  .record({
    ageS: fc.integer({ min: 2, max: 300 }),
    courseDeg: bearingArbitrary,
    speedMPerS: fc.constantFrom(0, 0.25, 0.49),
  })
  .noBias();

function getShipFix(ship: Encounter['ship'], timeS: number) {
  const { eastM, northM, courseDeg, speedMPerS } = getStateAt(ship, timeS);
  const sog = speedMPerS / METERS_PER_SECOND_PER_KNOT;
  return { ...getCoordinate(eastM, northM), timeMs: NOW_MS + timeS * 1000, sog, cog: courseDeg };
}

/** Returns the server's shapes for the ship's report at `timeS`. */
function getReportedShip(ship: Encounter['ship'], timeS: number) {
  const track = [2, 1, 0].map((reportCount) => getShipFix(ship, timeS - reportCount * REPORT_INTERVAL_S));
  const heading = (track[2].cog + ship.driftDeg + 360) % 360;
  return createShip({ ...track[2], heading, lengthM: ship.lengthM, beamM: ship.beamM }, track);
}

/** Returns the seconds from `fromS` to the entry without an alarm, for a ship that reports every 10 s. */
async function getSilentTimesS({ boat, ship }: Encounter, fromS: number, entryTimeS: number) {
  const getReport = memoize((reportIndex: number) => getReportedShip(ship, reportIndex * REPORT_INTERVAL_S));
  const getShip = (timeS: number) => getReport(Math.floor(timeS / REPORT_INTERVAL_S));
  const [firstS, lastS] = [Math.floor(fromS), Math.floor(entryTimeS)];
  return difference(
    range(firstS, lastS + 1),
    await getAlarmTimesS({ boat, getShip, fromS: firstS - 4, toS: lastS }),
  );
}

jest.setTimeout(180_000);
beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

describe('with the phone locked, against a step-by-step simulation', () => {
  it('alarms throughout the 60 s before each of 1,000 zone entries, with old and wrong ship fixes', () =>
    fc.assert(
      fc.asyncProperty(createEncounterArbitrary(), oldFixArbitrary, async (encounter, { ageS, ...error }) => {
        const entryTimeS = simulateEntryTimeS(encounter, DURATION_S);
        fc.pre(entryTimeS !== null);
        const shapes = getReportedShip(encounter.ship, 0);
        const getShip = (timeS: number) => {
          const { eastM, northM } = getStateAt(
            { ...getStateAt(encounter.ship, timeS - ageS), ...error },
            ageS,
          );
          const updatedAt = new Date(NOW_MS + (timeS - ageS) * 1000).toISOString();
          return { ...shapes, ...getCoordinate(eastM, northM), updatedAt };
        };
        const [fromS, toS] = [
          Math.max(0, Math.floor(entryTimeS - REQUIRED_WARNING_S)),
          Math.floor(entryTimeS),
        ];
        expect(await getAlarmTimesS({ boat: encounter.boat, getShip, fromS, toS })).toEqual(
          range(fromS, toS + 1),
        );
      }),
      PARAMETERS,
    ));

  it('stays silent in 1,000 encounters that keep 5 m clear of the zones for 90 s', () =>
    fc.assert(
      fc.asyncProperty(createEncounterArbitrary(), async ({ boat, ship }) => {
        fc.pre(simulateEntryTimeS({ boat, ship }, 90, 5) === null);
        const getShip = (timeS: number) => getReportedShip(ship, timeS);
        expect(await getAlarmTimesS({ boat, getShip, fromS: 0, toS: 0 })).toEqual([]);
      }),
      PARAMETERS,
    ));

  it('alarms in 200 entries of a turning boat, 60 s ahead or as soon as it is on its new course', () =>
    fc.assert(
      fc.asyncProperty(createEncounterArbitrary(boatTurnArbitrary), async (encounter) => {
        const { startS, durationS } = encounter.boat.turn!;
        const entryTimeS = simulateEntryTimeS(encounter, DURATION_S);
        fc.pre(entryTimeS !== null && entryTimeS > startS);
        const fromS = Math.max(
          entryTimeS - REQUIRED_WARNING_S,
          Math.min(entryTimeS, startS + durationS + BOAT_TURN_DELAY_S + 1),
        );
        expect(await getSilentTimesS(encounter, fromS, entryTimeS)).toEqual([]);
      }),
      TURN_PARAMETERS,
    ));

  it('alarms in 200 entries with a turning ship, 60 s ahead or as soon as its reports show the turn', () =>
    fc.assert(
      fc.asyncProperty(createEncounterArbitrary(noTurnArbitrary, shipTurnArbitrary), async (encounter) => {
        const { startS } = encounter.ship.turn!;
        const entryTimeS = simulateEntryTimeS(encounter, DURATION_S);
        fc.pre(entryTimeS !== null && entryTimeS > startS + SHIP_TURN_DELAY_S);
        const fromS = Math.max(entryTimeS - REQUIRED_WARNING_S, startS + SHIP_TURN_DELAY_S);
        expect(await getSilentTimesS(encounter, fromS, entryTimeS)).toEqual([]);
      }),
      TURN_PARAMETERS,
    ));
});
