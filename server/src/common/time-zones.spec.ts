import fc from 'fast-check';
import { find } from 'geo-tz';
import { describe, expect, it } from 'vitest';
import { formatClockTime, getLocalDate, getTimeZone, parseLocalTime } from './time-zones.js';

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

  it('agrees with the full boundaries around the Canadian border', () => {
    const latitudes = fc.integer({ min: 48_200, max: 49_200 }).map((value) => value / 1000);
    const longitudes = fc.integer({ min: -124_700, max: -122_500 }).map((value) => value / 1000);
    fc.assert(
      fc.property(latitudes, longitudes, (lat, lon) => {
        expect(find(lat, lon)).toContain(getTimeZone({ lat, lon }));
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('names the zone for a viewer whose clock shows another time', () => {
    expect(formatClockTime(Date.parse('2027-01-10T20:00Z'), 'America/Vancouver', 'America/Los_Angeles')).toBe(
      '1:00 PM PDT',
    );
  });

  it('keeps Vancouver at UTC−7 in January', () => {
    expect(formatClockTime(Date.parse('2027-01-10T20:00Z'), 'America/Vancouver')).toBe('1:00 PM');
  });

  it('returns the local date when UTC is already on the next day', () => {
    expect(getLocalDate(Date.parse('2027-01-11T03:00Z'), 'America/Los_Angeles')).toBe('2027-01-10');
  });

  it('parses a wall-clock time after a clock change', () => {
    expect(parseLocalTime('2027-03-14', '12:00', 'America/Los_Angeles')).toBe(
      Date.parse('2027-03-14T19:00Z'),
    );
  });
});
