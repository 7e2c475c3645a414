import { formatClockTime, formatDayAndTime, getTimeZone } from '@/time/time-zones';

const SEATTLE_TIME_ZONE = 'America/Los_Angeles';

describe('time zones', () => {
  it.each([
    ['Seattle', 47.662, -122.4375, '12:00 PM'],
    ['Vancouver', 49.28, -123.22, '1:00 PM'],
    ['Galveston', 29.34, -94.75, '2:00 PM'],
  ])('gives the January clock time off %s', (_name, lat, lon, expected) => {
    expect(formatClockTime(Date.parse('2027-01-10T20:00Z'), getTimeZone({ lat, lon }))).toBe(expected);
  });

  it('adds the date to a time on another local day', () => {
    expect(
      formatDayAndTime(Date.parse('2027-01-10T07:00Z'), SEATTLE_TIME_ZONE, Date.parse('2027-01-10T09:00Z')),
    ).toBe('Jan 9, 11:00 PM');
  });
});
