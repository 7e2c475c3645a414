import { minBy } from 'es-toolkit';
import { type Coordinate, createRuler, toLonLat } from '../common/geometry.js';
import { createSailingPath, getCrossingGeometry } from '../ferries/crossing-geometry.js';
import type { ScheduledSailing } from '../ferries/scheduled-sailings.js';
import type { Crossing } from '../ferries/timetable.js';
import { hasBoxOverlap } from '../geography/boxes.js';
import { isWakeBlocked } from '../geography/land.js';
import { FORECAST_HORIZON_MS } from '../route-prediction/route-parameters.js';
import { type Pass, PassFinder } from '../wakes/passes.js';
import { MAX_PASS_DISTANCE_M } from '../wakes/wake-model.js';
import type { NoWakeHint } from './forecast.schemas.js';

/** A rider can see a ferry at this distance, and would ask why it is not listed. */
const MAX_VISIBLE_DISTANCE_M = 8000;

/** The coming sailings of each crossing, by departure. */
export type SailingsByCrossing = ReadonlyMap<Crossing, readonly ScheduledSailing[]>;

const passFinders = new WeakMap<ScheduledSailing, PassFinder>();

/** Returns the first timetabled wake beyond the forecast, or else why a ferry that sails nearby makes none at `pin`. */
export function findFerryHint(
  pin: Coordinate,
  sailingsByCrossing: SailingsByCrossing,
  nowMs: number,
): NoWakeHint | undefined {
  const visibleBox = createRuler(pin.lat).bufferPoint(toLonLat(pin), MAX_VISIBLE_DISTANCE_M);
  const sailingLists = [...sailingsByCrossing]
    .filter(([crossing]) => hasBoxOverlap(getCrossingGeometry(crossing).corridorBox, visibleBox))
    .map(([, sailings]) => sailings);
  return (
    findLaterWake(pin, sailingLists, nowMs + FORECAST_HORIZON_MS) ??
    findFerryWithoutWake(pin, sailingLists, nowMs)
  );
}

function findLaterWake(
  pin: Coordinate,
  sailingLists: (readonly ScheduledSailing[])[],
  horizonMs: number,
): NoWakeHint | undefined {
  const wakes = sailingLists
    // The first sailing that ends beyond the horizon can pass the pin before it, so the second is searched too.
    .flatMap((sailings) => sailings.filter(({ arrivalMs }) => arrivalMs > horizonMs).slice(0, 2))
    .flatMap((sailing) => findPasses(sailing, pin).map((pass) => ({ sailing, pass })))
    .filter(({ pass }) => pass.point.timeMs > horizonMs && !isWakeBlocked(pass.point, pin));
  const first = minBy(wakes, ({ pass }) => pass.arrivalTimeMs);
  return (
    first && {
      kind: 'laterWake',
      destination: first.sailing.crossing.destination.name,
      arrivalTime: new Date(first.pass.arrivalTimeMs).toISOString(),
    }
  );
}

function findFerryWithoutWake(
  pin: Coordinate,
  sailingLists: (readonly ScheduledSailing[])[],
  nowMs: number,
): NoWakeHint | undefined {
  const candidates = sailingLists
    .flatMap((sailings) => sailings.find(({ departureMs }) => departureMs >= nowMs) ?? [])
    .filter(({ departureMs }) => departureMs <= nowMs + FORECAST_HORIZON_MS)
    .map((sailing) => ({
      sailing,
      passes: findPasses(sailing, pin),
      distanceM: Math.round(getCrossingGeometry(sailing.crossing).line.projectPoint(pin).offsetM),
    }))
    .filter(
      ({ passes, distanceM }) =>
        distanceM <= MAX_VISIBLE_DISTANCE_M && passes.every(({ point }) => isWakeBlocked(point, pin)),
    );
  const first = minBy(candidates, ({ sailing }) => sailing.departureMs);
  if (!first) return undefined;
  const { sailing, passes, distanceM } = first;
  const causeWithoutPass = distanceM > MAX_PASS_DISTANCE_M ? 'distance' : 'speed';
  return {
    kind: 'ferryWithoutWake',
    cause: passes.length > 0 ? 'land' : causeWithoutPass,
    destination: sailing.crossing.destination.name,
    departureTime: new Date(sailing.departureMs).toISOString(),
    distanceM,
  };
}

function findPasses(sailing: ScheduledSailing, pin: Coordinate): Pass[] {
  const passFinder = passFinders.get(sailing) ?? new PassFinder(createSailingPath(sailing));
  passFinders.set(sailing, passFinder);
  return passFinder.findPasses(pin);
}
