import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/units.js';
import { groupByHourOfDay, selectHeardHours } from './heard-hours.js';

describe('selectHeardHours', () => {
  it('omits an hour with a long outage', () => {
    const intervals = [
      { startMs: 0, endMs: 70 * MINUTE_MS },
      { startMs: 100 * MINUTE_MS, endMs: 3 * HOUR_MS },
    ];
    expect(selectHeardHours(intervals)).toEqual([0, 2 * HOUR_MS]);
  });

  it('counts an hour that two intervals cover once', () => {
    const interval = { startMs: 0, endMs: HOUR_MS };
    expect(selectHeardHours([interval, interval])).toEqual([0]);
  });

  it('keeps the latest four weeks', () => {
    expect(selectHeardHours([{ startMs: 0, endMs: 40 * DAY_MS }])[0]).toBe(12 * DAY_MS);
  });
});

describe('groupByHourOfDay', () => {
  it('groups by the local hour across a clock change', () => {
    const startMs = Date.parse('2027-03-10T08:00:00Z');
    const hoursMs = selectHeardHours([{ startMs, endMs: startMs + 8 * DAY_MS }]);
    const utcHours = groupByHourOfDay(hoursMs, 'America/Los_Angeles')[9]!.map((timeMs) =>
      new Date(timeMs).getUTCHours(),
    );
    expect(utcHours).toEqual([17, 17, 17, 17, 16, 16, 16, 16]);
  });

  it('pools all hours when there are fewer than seven days', () => {
    const hoursMs = selectHeardHours([{ startMs: 0, endMs: 2 * DAY_MS }]);
    expect(groupByHourOfDay(hoursMs, 'UTC')[9]).toHaveLength(48);
  });
});
