import fc from 'fast-check';
import { describeRun, findBetterRun, findReachableRun, getLeaveTimeMs } from '@/planning/wake-run';
import { MINUTE_MS } from '@/time/durations';
import { createPrediction, NOW_MS } from '../support/predictions';

const SMALL_WAKE = createPrediction(5, { quality: 3 });
const GOOD_WAKES = [40, 50, 62].map((leadMinutes) => createPrediction(leadMinutes, { quality: 6 }));

describe('findReachableRun', () => {
  it('counts the time to leave from the early edge of the window', () => {
    const run = findReachableRun([SMALL_WAKE, ...GOOD_WAKES], NOW_MS, 25)!;
    expect(getLeaveTimeMs(run.readyTimeMs, 25)).toBe(NOW_MS + 14 * MINUTE_MS);
  });

  it('omits a wake that comes before the rider can', () => {
    expect(findReachableRun(GOOD_WAKES, NOW_MS, 45)!.wakes).toEqual(GOOD_WAKES.slice(1));
  });

  it('omits a filtered wake', () => {
    expect(findReachableRun([createPrediction(40, { filterReason: 'tide' })], NOW_MS, 10)).toBeUndefined();
  });

  it('prefers a certain wake to a better possible one', () => {
    const wakes = [
      createPrediction(30, { quality: 9, isPossible: true }),
      createPrediction(120, { quality: 6 }),
    ];
    expect(findReachableRun(wakes, NOW_MS, 10)!.wakes).toEqual([wakes[1]]);
  });

  it('offers small wakes when no good one is in reach', () => {
    expect(findReachableRun([createPrediction(40, { quality: 4 })], NOW_MS, 10)!.wakes).toHaveLength(1);
  });

  it('never has a time to leave before the present minute', () => {
    const wakes = fc.array(fc.tuple(fc.nat(180), fc.nat(10)));
    const property = fc.property(wakes, fc.nat(120), (pairs, travelMinutes) => {
      const predictions = pairs
        .sort(([a], [b]) => a - b)
        .map(([lead, quality]) => createPrediction(lead, { quality }));
      const run = findReachableRun(predictions, NOW_MS, travelMinutes);
      expect(getLeaveTimeMs(run?.readyTimeMs ?? Infinity, travelMinutes)).toBeGreaterThanOrEqual(NOW_MS);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('findBetterRun', () => {
  it('finds good wakes after a small one', () => {
    expect(findBetterRun([SMALL_WAKE, ...GOOD_WAKES], SMALL_WAKE)!.wakes).toEqual(GOOD_WAKES);
  });

  it('finds nothing that is only one point better', () => {
    const nextWake = createPrediction(5, { quality: 5 });
    expect(findBetterRun([nextWake, ...GOOD_WAKES], nextWake)).toBeUndefined();
  });
});

it('describes a run by its count, quality and times', () => {
  const run = findReachableRun(GOOD_WAKES, NOW_MS, 5)!;
  expect(describeRun(run, 'America/Los_Angeles')).toBe('3 good wakes, 2:42 to 3:04\u00A0PM');
});
