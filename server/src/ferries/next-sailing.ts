import { minBy } from 'es-toolkit';
import { getDistanceM } from '../common/geometry.js';
import { HOUR_MS, MINUTE_MS } from '../common/units.js';
import type { Vessel } from '../vessels/vessel.js';
import { isDockedAt } from './sailing-matcher.js';
import type { ScheduledSailing } from './scheduled-sailings.js';
import { getRouteId } from './timetable.js';

/** A sailing remains a docked ferry's next one until this long after its departure time. */
export const MAX_OVERDUE_MS = 10 * MINUTE_MS;
/** The longest wait for a departure on the last route. After it, a departure on any route is selected. */
const MAX_LAYOVER_MS = 2 * HOUR_MS;

/**
 * Returns the sailing that `vessel` is likely to make next. Timetables name no vessel, so this is the first
 * departure from the terminal that it is at or bound for, on its last route if possible.
 */
export function findNextSailing(
  vessel: Vessel,
  currentSailing: ScheduledSailing | null,
  lastRouteId: string | null,
  availableSailings: ScheduledSailing[],
): ScheduledSailing | null {
  const departures = currentSailing
    ? getOnwardSailings(currentSailing, availableSailings)
    : getSailingsFromBerth(vessel, availableSailings);
  return selectDeparture(departures, lastRouteId);
}

/** Returns `first` and the sailings that its vessel is likely to make after it, at most `count` in all. */
export function listOnwardSailings(
  first: ScheduledSailing | null,
  availableSailings: ScheduledSailing[],
  count: number,
): ScheduledSailing[] {
  if (!first || count === 0) return [];
  const next = selectDeparture(getOnwardSailings(first, availableSailings), getRouteId(first.crossing));
  return [first, ...listOnwardSailings(next, availableSailings, count - 1)];
}

function selectDeparture(
  departures: ScheduledSailing[],
  lastRouteId: string | null,
): ScheduledSailing | null {
  const [first] = departures;
  if (!first) return null;
  const isOnLastRoute = ({ crossing, departureMs }: ScheduledSailing): boolean =>
    getRouteId(crossing) === lastRouteId && departureMs - first.departureMs <= MAX_LAYOVER_MS;
  return departures.find(isOnLastRoute) ?? first;
}

function getOnwardSailings(current: ScheduledSailing, sailings: ScheduledSailing[]): ScheduledSailing[] {
  const { agencyName, destination } = current.crossing;
  return sailings.filter(
    ({ crossing, departureMs }) =>
      crossing.origin.id === destination.id &&
      crossing.agencyName === agencyName &&
      departureMs >= current.arrivalMs,
  );
}

/** Two operators can have terminals side by side, so only the nearest counts. */
function getSailingsFromBerth(vessel: Vessel, sailings: ScheduledSailing[]): ScheduledSailing[] {
  const nearby = sailings.filter(({ crossing }) => isDockedAt(vessel, crossing, 'origin'));
  const nearest = minBy(nearby, ({ crossing }) => getDistanceM(vessel, crossing.origin));
  return nearby.filter(({ crossing }) => crossing.origin.id === nearest?.crossing.origin.id);
}
