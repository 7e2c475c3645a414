import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../common/time-zones.js';
import { findRouteGaps, isDateInGap } from './route-gaps.js';
import type { Service, Timetable } from './timetable.js';

const TODAY = '2027-01-11';
const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

function findGaps(...services: Partial<Service>[]) {
  const [origin, destination] = ['A', 'B'].map((id) => ({ id, name: id, lat: 48, lon: -123 }));
  const timetable: Timetable = {
    agencyName: 'Sound Ferries',
    timeZone: 'America/Los_Angeles',
    crossings: [
      {
        agencyName: 'Sound Ferries',
        routeName: 'Route',
        origin: origin!,
        destination: destination!,
        waypoints: [],
      },
    ],
    services: services.map((service) => ({
      calendar: null,
      addedDates: [],
      removedDates: [],
      departures: [[0, 0, 1800]],
      ...service,
    })),
  };
  return findRouteGaps(timetable, TODAY);
}

function createService(startDate: string, endDate = '2035-12-31', weekdays = EVERY_WEEKDAY) {
  return { calendar: { startDate, endDate, weekdays } };
}

describe('findRouteGaps', () => {
  it('finds none in a daily service', () => {
    expect(findGaps(createService('2026-01-01'))).toEqual([]);
  });

  it('finds none in a weekly service', () => {
    expect(findGaps(createService('2026-01-01', '2035-12-31', [0]))).toEqual([]);
  });

  it('finds the days before a service starts', () => {
    expect(findGaps(createService('2027-02-17'))).toMatchObject([
      { startDate: TODAY, endDate: '2027-02-16' },
    ]);
  });

  it('finds the days between two services', () => {
    expect(findGaps(createService('2026-01-01', '2027-01-31'), createService('2027-03-01'))).toMatchObject([
      { startDate: '2027-02-01', endDate: '2027-02-28' },
    ]);
  });

  it('gives no end to the gap after the last sailing', () => {
    expect(findGaps(createService('2026-01-01', '2027-01-31'))).toMatchObject([
      { startDate: '2027-02-01', endDate: null },
    ]);
  });

  it('never includes a date with a sailing', () => {
    const property = fc.property(fc.array(fc.integer({ min: -20, max: 90 })), (dayOffsets) => {
      const addedDates = dayOffsets.map((dayOffset) => addDays(TODAY, dayOffset));
      const gaps = findGaps({ addedDates });
      expect(addedDates.filter((date) => gaps.some((gap) => isDateInGap(date, gap)))).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });
});
