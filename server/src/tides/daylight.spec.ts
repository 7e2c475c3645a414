import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../common/units.js';
import { getAlmanacDay, isDaylight } from './daylight.js';

const SEATTLE = { lat: 47.66, lon: -122.44 };
const SVALBARD = { lat: 78.2, lon: 15.6 };

describe('isDaylight', () => {
  it.each([
    ['before sunrise', SEATTLE, '2027-01-10T15:45Z', false],
    ['after sunrise', SEATTLE, '2027-01-10T16:05Z', true],
    ['before a sunset on the next UTC date', SEATTLE, '2027-01-11T00:30Z', true],
    ['after sunset', SEATTLE, '2027-01-11T00:45Z', false],
    ['at midnight in polar day', SVALBARD, '2027-06-21T23:00Z', true],
    ['at noon in polar night', SVALBARD, '2027-01-10T11:00Z', false],
  ])('%s', (_name, coordinate, time, expected) => {
    expect(isDaylight(coordinate, Date.parse(time))).toBe(expected);
  });
});

describe('getAlmanacDay', () => {
  it('lasts 23 hours when daylight saving time starts', () => {
    const { startMs, endMs } = getAlmanacDay(SEATTLE, '2027-03-14', 'America/Los_Angeles');
    expect(endMs - startMs).toBe(23 * HOUR_MS);
  });

  it('has a full moon on 22 January 2027', () => {
    expect(getAlmanacDay(SEATTLE, '2027-01-22', 'America/Los_Angeles').moonPhase).toBeCloseTo(0.5, 1);
  });
});
