import { describe, expect, it } from 'vitest';
import { formatClockTime, getLocalDate, parseLocalTime } from './time-zones.js';

describe('time zones', () => {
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
