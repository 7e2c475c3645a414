import { describeMoon } from '@/tides/moon';
import { describeCurrent, describeTide, getTideReading } from '@/tides/tide-reading';
import { toTideTimeline } from '@/tides/tide-timeline';
import { DAY_MS, HOUR_MS } from '@/time/durations';
import { createUnitFormat } from '@/units/measurements';
import { createTides, TIDE_START_MS } from '../support/conditions';

const timeline = toTideTimeline(createTides())!;
const format = createUnitFormat({ height: 'ft', speed: 'kn', distance: 'nm' });

describe('the tide reading', () => {
  it.each([
    [15, 'Tide 5.0 ft and rising · high at 6:00\u00A0PM'],
    [18, 'Tide 10.0 ft and falling · low at 12:00\u00A0AM'],
    [31 * 24 - 3, 'Tide 5.0 ft and falling'],
  ])('at hour %d is "%s"', (hour, expected) => {
    const reading = getTideReading(timeline, TIDE_START_MS + hour * HOUR_MS)!;
    expect(describeTide(reading, timeline.timeZone, format)).toBe(expected);
  });

  it.each([-1, 32 * DAY_MS])('is absent %d ms after the start', (offsetMs) => {
    expect(getTideReading(timeline, TIDE_START_MS + offsetMs)).toBeNull();
  });
});

describe('describeCurrent', () => {
  it.each([
    [15, 'flood 1.0 kn · slack 6:00\u00A0PM'],
    [9, 'ebb 1.0 kn · slack 12:00\u00A0PM'],
    [12, 'slack water'],
  ])('at hour %d gives "%s"', (hour, expected) => {
    const timeMs = TIDE_START_MS + hour * HOUR_MS;
    expect(describeCurrent(timeline.current!, timeMs, timeline.timeZone, format)).toBe(expected);
  });

  it('names no slack that is more than a day away', () => {
    const current = { ...timeline.current!, slackTimesMs: [TIDE_START_MS + 3 * DAY_MS] };
    expect(describeCurrent(current, TIDE_START_MS + 3 * HOUR_MS, timeline.timeZone, format)).toBe(
      'flood 1.0 kn',
    );
  });
});

describe('describeMoon', () => {
  it.each([
    [0.99, 0, 'New moon'],
    [0.1, 0.09, 'Waxing 9%'],
    [0.51, 1, 'Full moon'],
    [0.75, 0.5, 'Waning 50%'],
  ])('names phase %d with illumination %d "%s"', (moonPhase, moonIllumination, expected) => {
    expect(describeMoon({ moonPhase, moonIllumination }).text).toBe(expected);
  });
});
