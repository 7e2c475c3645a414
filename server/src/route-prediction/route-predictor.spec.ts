import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createReports,
  DOGLEG,
  type Leg,
  OFFSHORE_START,
  type VoyageOptions,
} from '../../test/support/route-prediction.js';
import { type Coordinate, getDestination, toLonLat } from '../common/geometry.js';
import { DAY_MS, MINUTE_MS } from '../common/units.js';
import type { Vessel } from '../vessels/vessel.js';
import { PassFinder } from '../wakes/passes.js';
import { getArrivalUncertaintyMs, isPassPossible } from './arrival-window.js';
import { RouteLibrary } from './route-library.js';
import { type RoutePrediction, toTrack } from './route-prediction.js';
import { RoutePredictor } from './route-predictor.js';
import { recordTransits } from './track-files.js';
import { createUntimedTransit, type Transit } from './transit.js';

const VOYAGE = createReports(DOGLEG);
/** Beside the second leg, and out of reach of a ship that keeps its first course. */
const SPOT_AFTER_TURN = getDestination(VOYAGE[40]!, 1000, 0);
const WESTWARD_DOGLEG = [DOGLEG[0]!, { ...DOGLEG[1]!, cog: 270 }];
const FERRY = { type: 'ferry', lengthM: 120 } as const;
const ROUND_TRIP: Leg[] = [
  { cog: 0, sog: 15, minutes: 20 },
  { cog: 0, sog: 0, minutes: 15 },
  { cog: 180, sog: 15, minutes: 20 },
  { cog: 0, sog: 0, minutes: 2 },
];

/** Records each voyage as made by another vessel on an earlier day. */
function recordVoyages(voyages: Leg[][], options: VoyageOptions = {}) {
  return voyages.flatMap((legs, index) =>
    recordTransits(createReports(legs, { mmsi: 1000 + index, startMs: -(index + 1) * DAY_MS, ...options })),
  );
}

/** Feeds the reports to a predictor one by one, and returns the route after each. */
function predictRoutes(transits: Transit[], reports: Vessel[]) {
  const library = new RouteLibrary();
  for (const transit of transits) library.addTransit(transit);
  const predictor = new RoutePredictor(library, () => null);
  let route: RoutePrediction | null = null;
  return reports.map(
    (report, index) => (route = predictor.predictRoute(report, toTrack(reports.slice(0, index + 1)), route)),
  );
}

function predictRoute(transits: Transit[], reports = VOYAGE.slice(0, 6)) {
  return predictRoutes(transits, reports).at(-1)!;
}

function getPassMinutes(route: RoutePrediction, spot: Coordinate = SPOT_AFTER_TURN) {
  return new PassFinder(route.points)
    .findPasses(spot)
    .map(({ point }) => Math.round(point.timeMs / MINUTE_MS));
}

function getPossibleFlags({ points }: RoutePrediction, spot: Coordinate = SPOT_AFTER_TURN) {
  return new PassFinder(points).findPasses(spot).map((pass) => isPassPossible(points, pass));
}

function getUncertaintyMs({ points }: RoutePrediction, spot: Coordinate = SPOT_AFTER_TURN) {
  return getArrivalUncertaintyMs(points, new PassFinder(points).findPasses(spot)[0]!);
}

describe('RoutePredictor', () => {
  it('follows a past transit around its turn', () => {
    expect(getPassMinutes(predictRoute(recordVoyages([DOGLEG])))).toEqual([40]);
  });

  it('follows an untimed route at the present speed', () => {
    const lane = createUntimedTransit(
      'lane',
      [0, 20, 50].map((index) => toLonLat(VOYAGE[index]!)),
      VOYAGE[0]!,
    );

    expect(getPassMinutes(predictRoute([lane]))).toEqual([40]);
  });

  it('slows where past transits slowed', () => {
    const slowingDogleg = [DOGLEG[0]!, { cog: 90, sog: 10, minutes: 45 }];

    expect(getPassMinutes(predictRoute(recordVoyages([slowingDogleg])))).toEqual([50]);
  });

  it('times a faster ship between the past transit and its own speed', () => {
    const [passMinute] = getPassMinutes(
      predictRoute(recordVoyages([DOGLEG]), createReports([{ cog: 0, sog: 20, minutes: 5 }])),
    );

    expect(passMinute).toBeGreaterThan(30);
    expect(passMinute).toBeLessThan(35);
  });

  it('takes the branch that most transits took', () => {
    const route = predictRoute(recordVoyages([WESTWARD_DOGLEG, DOGLEG, DOGLEG]));

    expect(getPassMinutes(route)).toEqual([40]);
  });

  it('prefers the branch that the vessel itself took', () => {
    const ownTransit = recordVoyages([DOGLEG], { mmsi: VOYAGE[0]!.mmsi });

    const route = predictRoute([...recordVoyages([WESTWARD_DOGLEG, WESTWARD_DOGLEG]), ...ownTransit]);

    expect(getPassMinutes(route)).toEqual([40]);
  });

  it('prefers the branch that a ship took an hour ago to those of earlier days', () => {
    const recentTransit = recordVoyages([DOGLEG], { mmsi: 2000, startMs: -60 * MINUTE_MS });

    const route = predictRoute([...recordVoyages([WESTWARD_DOGLEG, WESTWARD_DOGLEG]), ...recentTransit]);

    expect(getPassMinutes(route)).toEqual([40]);
  });

  it('ends where most transits berthed', () => {
    const berthing = [DOGLEG[0]!, { cog: 0, sog: 0, minutes: 2 }];

    expect(getPassMinutes(predictRoute(recordVoyages([berthing, berthing, berthing, DOGLEG])))).toEqual([]);
  });

  it('continues straight on where the recordings end under way', () => {
    const route = predictRoute(recordVoyages([[DOGLEG[0]!, { ...DOGLEG[1]!, minutes: 5 }]]));

    expect(getPassMinutes(route)).toEqual([40]);
  });

  it('has more uncertainty where past transits differed', () => {
    const getPointUncertaintyMs = (speedsKn: number[]) =>
      predictRoute(recordVoyages(speedsKn.map((sog) => [DOGLEG[0]!, { cog: 90, sog, minutes: 60 }])))
        .points[35]!.uncertaintyMs;

    expect(getPointUncertaintyMs([10, 15, 20])).toBeGreaterThan(1.5 * getPointUncertaintyMs([15, 15, 15]));
  });

  it('has more uncertainty for a ship with sparse fixes', () => {
    const transits = recordVoyages([DOGLEG]);

    const sparseRoute = predictRoute(transits, [VOYAGE[0]!, VOYAGE[12]!]);

    expect(getUncertaintyMs(sparseRoute)).toBeGreaterThan(
      getUncertaintyMs(predictRoute(transits, VOYAGE.slice(0, 13))) + MINUTE_MS,
    );
  });

  it('does not mark a pass that every transit made as possible', () => {
    expect(getPossibleFlags(predictRoute(recordVoyages([DOGLEG, DOGLEG])))).toEqual([false]);
  });

  it.each([
    { name: 'beyond a fork', spot: SPOT_AFTER_TURN, expected: true },
    { name: 'before a fork', spot: getDestination(VOYAGE[12]!, 500, 270), expected: false },
  ])('gives isPossible $expected for a pass $name', ({ spot, expected }) => {
    const route = predictRoute(recordVoyages([WESTWARD_DOGLEG, DOGLEG, DOGLEG]));

    expect(getPossibleFlags(route, spot)).toEqual([expected]);
  });

  it.each([
    { minutes: 15, expected: false },
    { minutes: 45, expected: true },
  ])('gives isPossible $expected for a dead-reckoned pass in $minutes min', ({ minutes, expected }) => {
    const reports = createReports([{ cog: 0, sog: 15, minutes }]);

    const route = predictRoute([], reports.slice(0, 1));

    expect(getPossibleFlags(route, getDestination(reports.at(-1)!, 1000, 90))).toEqual([expected]);
  });

  it.each([
    { name: 'with an empty library', transits: [] },
    { name: 'in the first 3 min', reports: VOYAGE.slice(0, 3) },
    {
      name: 'far beside the route',
      transits: recordVoyages([DOGLEG], { start: getDestination(OFFSHORE_START, 1500, 90) }),
    },
    {
      name: 'against the direction of the route',
      reports: createReports([{ cog: 180, sog: 15, minutes: 5 }], { start: VOYAGE[15] }),
    },
    { name: 'for a ship on a ferry route', transits: recordVoyages([DOGLEG], FERRY) },
  ])('uses dead reckoning $name', ({ transits = recordVoyages([DOGLEG]), reports }) => {
    expect(predictRoute(transits, reports).source).toBe('dead-reckoning');
  });

  it('gives no route for a ship at rest', () => {
    expect(predictRoute([], createReports([{ cog: 0, sog: 0.3, minutes: 5 }]))).toBeNull();
  });

  it('keeps a route through noise in the reported speed and course', () => {
    const reports = [...VOYAGE.slice(0, 4), { ...VOYAGE[4]!, sog: 15.2, cog: 1 }];

    const routes = predictRoutes(recordVoyages([DOGLEG]), reports);

    expect(routes[4]).toBe(routes[3]);
  });

  it('replaces a route at once when the ship slows', () => {
    const reports = [...VOYAGE.slice(0, 4), { ...VOYAGE[4]!, sog: 12 }];

    const [before, after] = predictRoutes(recordVoyages([DOGLEG]), reports).slice(-2);

    expect(getPassMinutes(after!)[0]).toBeGreaterThan(getPassMinutes(before!)[0]!);
  });

  it('gives finite points in time order for any voyages', () => {
    const legs = fc.array(
      fc.record({
        cog: fc.integer({ min: 0, max: 359 }),
        sog: fc.integer({ min: 0, max: 35 }),
        minutes: fc.integer({ min: 1, max: 25 }),
      }),
      { minLength: 1, maxLength: 4 },
    );
    fc.assert(
      fc.property(
        fc.array(legs, { minLength: 1, maxLength: 4 }),
        fc.constantFrom({}, FERRY),
        (endings, kind) => {
          const voyages = endings.map((ending) => [{ cog: 0, sog: 15, minutes: 8 }, ...ending]);
          const routes = predictRoutes(recordVoyages(voyages, kind), createReports(voyages[0]!, kind));
          const isValidRoute = ({ points }: RoutePrediction) =>
            points.every(
              (point, index) =>
                Object.values(point).every(Number.isFinite) &&
                point.timeMs > (points[index - 1]?.timeMs ?? -1),
            );
          expect(routes.filter((route) => route && !isValidRoute(route))).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });
});

describe('RoutePredictor for a ferry', () => {
  const transits = recordVoyages([ROUND_TRIP], FERRY);
  const midwaySpot = getDestination(VOYAGE[10]!, 1000, 90);
  const predictRouteAfterStop = (minutes: number) =>
    predictRoute(transits, createReports([ROUND_TRIP[0]!, { cog: 0, sog: 0, minutes }], FERRY));

  it('predicts the return crossing after the usual stop', () => {
    const route = predictRoute(transits, createReports(ROUND_TRIP, FERRY).slice(0, 6));

    expect(getPassMinutes(route, midwaySpot)).toEqual([10, 45]);
  });

  it('marks only the crossing after the stop as possible', () => {
    const route = predictRoute(transits, createReports(ROUND_TRIP, FERRY).slice(0, 6));

    expect(getPossibleFlags(route, midwaySpot)).toEqual([false, true]);
  });

  it('marks the next crossing of a docked ferry as possible', () => {
    expect(getPossibleFlags(predictRouteAfterStop(5), midwaySpot)).toEqual([true]);
  });

  it('keeps the return crossing while the ferry is docked', () => {
    expect(getPassMinutes(predictRouteAfterStop(5), midwaySpot)).toEqual([45]);
  });

  it('delays the return crossing while the ferry stays longer than usual', () => {
    expect(getPassMinutes(predictRouteAfterStop(30), midwaySpot)[0]).toBeGreaterThanOrEqual(60);
  });

  it('gives no route for a ferry that has been docked for 50 min', () => {
    expect(predictRouteAfterStop(50)).toBeNull();
  });
});

describe('RoutePredictor for a ship on a steady course near a lane', () => {
  const lane = createUntimedTransit(
    'lane',
    [getDestination(OFFSHORE_START, 5000, 180), getDestination(OFFSHORE_START, 30_000, 0)].map(toLonLat),
    VOYAGE[0]!,
  );
  /** `offsetM` is the ship's first position east of the northbound lane. */
  const getSource = (offsetM: number, legs: Leg[]) =>
    predictRoute([lane], createReports(legs, { start: getDestination(OFFSHORE_START, offsetM, 90) })).source;

  it.each([
    { name: 'on it', offsetM: 100, cog: 0, expected: 'route' },
    { name: 'converging on it', offsetM: 900, cog: 353, expected: 'route' },
    { name: 'parallel to it', offsetM: 700, cog: 0, expected: 'dead-reckoning' },
    { name: 'diverging from it', offsetM: -200, cog: 9, expected: 'dead-reckoning' },
    { name: 'crossing it', offsetM: 1500, cog: 330, expected: 'dead-reckoning' },
  ])('uses $expected for a ship $name', ({ offsetM, cog, expected }) => {
    expect(getSource(offsetM, [{ cog, sog: 15, minutes: 5 }])).toBe(expected);
  });

  it('follows the lane once a ship beside it changes course', () => {
    const legs = [
      { cog: 20, sog: 15, minutes: 3 },
      { cog: 0, sog: 15, minutes: 3 },
    ];

    expect(getSource(200, legs)).toBe('route');
  });
});
