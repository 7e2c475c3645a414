import appBoundaries from '@/time/time-zone-boundaries.json';
import { formatClockTime, formatDayAndTime, getTimeZone } from '@/time/time-zones';
import serverBoundaries from '../../server/data/time-zones.json';

const SEATTLE_TIME_ZONE = 'America/Los_Angeles';

describe('time zones', () => {
  it.each([
    ['Jordan River', 48.42, -124.05, 'America/Vancouver'],
    ['French Beach', 48.391, -123.944, 'America/Vancouver'],
    ['Tsawwassen', 49.007, -123.13, 'America/Vancouver'],
    ['Point Roberts', 48.972, -123.084, 'America/Los_Angeles'],
    ['100 m south of the border in Boundary Bay', 49.0012, -122.9, 'America/Los_Angeles'],
    ['100 m north of the border in Boundary Bay', 49.003, -122.9, 'America/Vancouver'],
    ['Lime Kiln Point', 48.516, -123.155, 'America/Los_Angeles'],
    ['Neah Bay', 48.38, -124.6, 'America/Los_Angeles'],
    ['the open sea off Tofino', 48.9, -126.6, 'America/Vancouver'],
    ['the open sea off Galveston', 28.8, -94.3, 'America/Chicago'],
    ['Sydney, outside the covered coasts', -33.89, 151.28, 'Australia/Sydney'],
  ])('finds the zone of %s', (_name, lat, lon, expected) => {
    expect(getTimeZone({ lat, lon })).toBe(expected);
  });

  it.each([
    ['Seattle', 47.662, -122.4375, '12:00 PM'],
    ['Vancouver', 49.28, -123.22, '1:00 PM PDT'],
    ['Galveston', 29.34, -94.75, '2:00 PM CST'],
  ])('gives the January clock time off %s', (_name, lat, lon, expected) => {
    expect(formatClockTime(Date.parse('2027-01-10T20:00Z'), getTimeZone({ lat, lon }))).toBe(expected);
  });

  it('names no zone in summer, when Vancouver and Seattle have the same time', () => {
    expect(formatClockTime(Date.parse('2027-07-10T20:00Z'), 'America/Vancouver')).toBe('1:00 PM');
  });

  it('names a zone without an abbreviation by its offset', () => {
    expect(formatClockTime(Date.parse('2027-01-10T20:00Z'), 'America/Sao_Paulo')).toBe('5:00 PM UTC-03');
  });

  it('has the same boundaries as the server', () => {
    expect(appBoundaries).toEqual(serverBoundaries);
  });

  it('adds the date to a time on another local day', () => {
    expect(
      formatDayAndTime(Date.parse('2027-01-10T07:00Z'), SEATTLE_TIME_ZONE, Date.parse('2027-01-10T09:00Z')),
    ).toBe('Jan 9, 11:00 PM');
  });
});
