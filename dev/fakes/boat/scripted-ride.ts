import { minBy } from 'es-toolkit';
import { requestApi } from '@/api/client';
import { getDestination, getDistanceM } from '@/geometry/coordinates';
import { SECOND_MS } from '@/time/durations';
import { METERS_PER_SECOND_PER_KNOT } from '@/units/conversions';
import { boatState, startScript } from './simulated-boat';

const WEST_COAST_BOX = '-135,32,-117,56';
const MIN_SHIP_LENGTH_M = 200;
const MIN_SHIP_SPEED_KN = 15;
const START_AHEAD_M = 750;
const START_ABEAM_M = 560;

/**
 * Moves the boat beside the nearest fast cargo ship and drives a two-minute ride: toward its bow zone, away
 * after the warning, down its side to the wake, and along the wake. Resolves to whether it found a ship.
 */
export async function startScriptedRide(): Promise<boolean> {
  const { vessels } = await requestApi('get', '/vessels', { query: { bbox: WEST_COAST_BOX } });
  const candidates = vessels.flatMap(({ type, lengthM, sog, cog, ...vessel }) =>
    type === 'cargo' &&
    (lengthM ?? 0) >= MIN_SHIP_LENGTH_M &&
    sog !== null &&
    sog >= MIN_SHIP_SPEED_KN &&
    cog !== null
      ? [{ ...vessel, sog, cog }]
      : [],
  );
  const ship = minBy(candidates, (candidate) => getDistanceM(boatState, candidate));
  if (!ship) return false;

  const fixAgeS = (Date.now() - Date.parse(ship.updatedAt)) / SECOND_MS;
  const ahead = getDestination(
    ship,
    ship.sog * METERS_PER_SECOND_PER_KNOT * fixAgeS + START_AHEAD_M,
    ship.cog,
  );
  const getCourseDeg = (turnDeg: number): number => Math.round(ship.cog + turnDeg) % 360;
  startScript(getDestination(ahead, START_ABEAM_M, ship.cog + 90), [
    { courseDeg: getCourseDeg(270), speedKn: 18, durationS: 22 },
    { courseDeg: getCourseDeg(180), speedKn: 18, durationS: 78 },
    { courseDeg: getCourseDeg(35), speedKn: 12, durationS: 25 },
    { courseDeg: getCourseDeg(35), speedKn: 0, durationS: 1 },
  ]);
  return true;
}
