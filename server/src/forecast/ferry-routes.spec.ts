import { describe, expect, it } from 'vitest';
import { createReports, DOGLEG, type Leg } from '../../test/support/route-prediction.js';
import { getDistanceM } from '../common/geometry.js';
import { MINUTE_MS } from '../common/units.js';
import { type RoutePrediction, toObservedPoint, toTrack } from '../route-prediction/route-prediction.js';
import { endRouteAtTerminal, getSailingRoute } from './ferry-routes.js';

const STOP = { cog: 0, sog: 0, minutes: 10 };
const CROSSING = { cog: 0, sog: 15, minutes: 20 };

function createRoute(legs: Leg[]): RoutePrediction {
  return { source: 'route', points: toTrack(createReports(legs)).map(toObservedPoint) };
}

describe('endRouteAtTerminal', () => {
  const roundTrip = createRoute([CROSSING, STOP, { ...CROSSING, cog: 180 }]);

  it('truncates a round trip at its terminal stop', () => {
    expect(endRouteAtTerminal(roundTrip, [roundTrip.points[20]!]).points).toHaveLength(21);
  });

  it('keeps a route that passes a terminal at speed', () => {
    expect(endRouteAtTerminal(roundTrip, [roundTrip.points[10]!])).toBe(roundTrip);
  });
});

describe('getSailingRoute', () => {
  const path = createRoute(DOGLEG).points;
  const destination = path.at(-1)!;

  it('keeps the route of past transits when it leads to the destination', () => {
    const route = createRoute([DOGLEG[0]!, { cog: 90, sog: 18, minutes: 25 }, STOP]);

    expect(getSailingRoute(path[0]!, route, path)!.points.at(-1)!.timeMs).toBe(45 * MINUTE_MS);
  });

  it('follows the timetable when past transits lead to another terminal', () => {
    const { points } = getSailingRoute(path[0]!, createRoute([CROSSING, STOP]), path)!;

    expect(getDistanceM(points.at(-1)!, destination)).toBeLessThan(1);
  });

  it('shifts the timetable by the delay of the ferry', () => {
    const latePosition = { ...path[10]!, timeMs: 17 * MINUTE_MS };

    expect(getSailingRoute(latePosition, null, path)!.points.at(-1)!.timeMs).toBeCloseTo(57 * MINUTE_MS, 0);
  });
});
