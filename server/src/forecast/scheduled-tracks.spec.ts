import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../common/units.js';
import { getOverdueDelayMs } from './scheduled-tracks.js';

describe('getOverdueDelayMs', () => {
  it.each([
    {
      name: 'delays the sailing of a docked ferry',
      overdueMin: 4.5,
      isFerryDocked: true,
      expectedMs: 5 * MINUTE_MS,
    },
    {
      name: 'cancels the sailing of a docked ferry after 30 min',
      overdueMin: 31,
      isFerryDocked: true,
      expectedMs: null,
    },
    { name: 'keeps the time of an unseen ferry for 10 min', overdueMin: 10, expectedMs: 0 },
    { name: 'keeps the timetable on a delayed feed', overdueMin: 31, isFeedLive: false, expectedMs: 0 },
  ])('$name', ({ overdueMin, isFerryDocked = false, isFeedLive = true, expectedMs }) => {
    expect(getOverdueDelayMs(overdueMin * MINUTE_MS, { isFerryDocked, isFeedLive })).toBe(expectedMs);
  });
});
