import { describe, expect, it } from 'vitest';
import { createVessel } from '../../test/support/vessels.js';
import { toLonLat } from '../common/geometry.js';
import { MINUTE_MS } from '../common/units.js';
import type { Vessel } from '../vessels/vessel.js';
import { type SailingAssignment, updateAssignments } from './sailing-assignments.js';
import type { ScheduledSailing } from './scheduled-sailings.js';
import type { Crossing, Terminal } from './timetable.js';

const CITY: Terminal = { id: 'city', name: 'City', lat: 47.6, lon: -122.35 };
const WEST: Terminal = { id: 'west', name: 'West', lat: 47.6, lon: -122.55 };
const SOUTHWEST: Terminal = { id: 'southwest', name: 'Southwest', lat: 47.53, lon: -122.55 };

function createSailing(departureMinute: number, origin = CITY, destination = WEST): ScheduledSailing {
  const waypoints = [origin, destination].map(toLonLat);
  return {
    id: `${destination.id} ${departureMinute}`,
    crossing: { agencyName: 'Sound Ferries', routeName: 'Route', origin, destination, waypoints },
    departureMs: departureMinute * MINUTE_MS,
    arrivalMs: (departureMinute + 30) * MINUTE_MS,
  };
}

/** By default the ferry has just left City, westbound. */
function createFerry(minute: number, overrides: Partial<Vessel> = {}) {
  const vessel = createVessel({
    type: 'ferry',
    lat: 47.6,
    lon: -122.355,
    cog: 270,
    timeMs: minute * MINUTE_MS,
    ...overrides,
  });
  return { vessel, track: [vessel] };
}

function assignFerries(
  ferries: ReturnType<typeof createFerry>[],
  sailings: ScheduledSailing[],
  assignments: SailingAssignment[] = [],
  untimetabledCrossings: Crossing[] = [],
) {
  return updateAssignments(
    assignments,
    ferries,
    { sailings, untimetabledCrossings },
    ferries[0]!.vessel.timeMs,
  );
}

describe('updateAssignments', () => {
  it('assigns a ferry that has left the dock', () => {
    expect(assignFerries([createFerry(1)], [createSailing(0)]).saved).toMatchObject([
      { sailingId: 'west 0', mmsi: 366000001, isUnderWay: true },
    ]);
  });

  it.each<[string, Partial<Vessel>]>([
    ['is still docked', { sog: 0 }],
    ['is arriving', { cog: 90 }],
    ['is far off the route', { lat: 47.65 }],
  ])('does not assign a ferry that %s', (_description, overrides) => {
    expect(assignFerries([createFerry(1, overrides)], [createSailing(0)]).saved).toEqual([]);
  });

  it('treats a ferry between two departures as late, not early', () => {
    expect(assignFerries([createFerry(13)], [createSailing(0), createSailing(20)]).saved).toMatchObject([
      { sailingId: 'west 0' },
    ]);
  });

  it('gives a sailing to only one of two ferries', () => {
    expect(
      assignFerries([createFerry(1), createFerry(1, { mmsi: 2, lat: 47.605 })], [createSailing(0)]).saved,
    ).toMatchObject([{ mmsi: 366000001 }]);
  });

  it('does not assign a vessel that was seen to come from elsewhere', () => {
    const { vessel } = createFerry(15, { lon: -122.45 });
    const track = [{ ...vessel, lat: 47.8, timeMs: -30 * MINUTE_MS }, vessel];
    expect(assignFerries([{ vessel, track }], [createSailing(0)]).saved).toEqual([]);
  });

  describe('beside a route in a timetable gap', () => {
    const untimetabledCrossings = [createSailing(0, CITY, SOUTHWEST).crossing];

    it('assigns a ferry that leaves on time', () => {
      expect(
        assignFerries([createFerry(1)], [createSailing(0)], [], untimetabledCrossings).saved,
      ).toHaveLength(1);
    });

    it('does not assign a ferry that fits both routes and would be 40 min late', () => {
      expect(assignFerries([createFerry(41)], [createSailing(0)], [], untimetabledCrossings).saved).toEqual(
        [],
      );
    });

    it('releases the sailing when its ferry follows the route in the gap', () => {
      const sailings = [createSailing(0)];
      const assignments = assignFerries([createFerry(1)], sailings).saved;
      const ferry = createFerry(15, { lat: 47.565, lon: -122.45, cog: 243 });
      expect(assignFerries([ferry], sailings, assignments, untimetabledCrossings).releasedSailingIds).toEqual(
        ['west 0'],
      );
    });
  });

  describe('with a ferry under way', () => {
    const sailings = [createSailing(0)];
    const assignments = assignFerries([createFerry(1)], sailings).saved;

    it('ends the assignment at the destination', () => {
      const docked = createFerry(31, { lon: WEST.lon, sog: 0 });
      expect(assignFerries([docked], sailings, assignments).saved).toMatchObject([{ isUnderWay: false }]);
    });

    it('keeps the assignment of a ferry that is late', () => {
      expect(assignFerries([createFerry(45, { lon: -122.5 })], sailings, assignments).saved).toEqual([]);
    });

    it('keeps the assignment of a ferry that leaves its line', () => {
      expect(assignFerries([createFerry(10, { lat: 47.65 })], sailings, assignments)).toMatchObject({
        saved: [],
        releasedSailingIds: [],
      });
    });

    it('moves the assignment when the ferry follows another route', () => {
      const ferry = createFerry(15, { lat: 47.565, lon: -122.45, cog: 243 });
      expect(
        assignFerries([ferry], [...sailings, createSailing(0, CITY, SOUTHWEST)], assignments),
      ).toMatchObject({
        saved: [{ sailingId: 'southwest 0' }],
        releasedSailingIds: ['west 0'],
      });
    });
  });
});
