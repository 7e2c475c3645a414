import { getNextOccurrenceMs } from '@/alerts/snooze-time';

describe('getNextOccurrenceMs', () => {
  it.each([
    ['later today', '17:00', '2027-01-10T14:02:30-08:00', '2027-01-10T17:00-08:00'],
    ['tomorrow', '07:00', '2027-01-10T14:02-08:00', '2027-01-11T07:00-08:00'],
    ['tomorrow for the current minute', '14:02', '2027-01-10T14:02-08:00', '2027-01-11T14:02-08:00'],
    ['after clocks go forward', '07:00', '2027-03-13T22:00-08:00', '2027-03-14T07:00-07:00'],
    ['after clocks go back', '07:00', '2026-10-31T22:00-07:00', '2026-11-01T07:00-08:00'],
    ['in the future for a skipped time', '02:10', '2027-03-14T01:50-08:00', '2027-03-14T03:10-07:00'],
  ])('returns a time %s', (_name, timeOfDay, now, expected) => {
    expect(getNextOccurrenceMs(timeOfDay, 'America/Los_Angeles', Date.parse(now))).toBe(Date.parse(expected));
  });
});
