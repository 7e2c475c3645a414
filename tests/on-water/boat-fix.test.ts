import { mergeBoatFix } from '@/on-water/ride/boat-fix';
import type { PositionFix } from '@/services/location';
import { createBoatFix, getCoordinate, NOW_MS } from './support/factories';

const PREVIOUS = createBoatFix(0, 0, { courseDeg: 45, speedMPerS: 5 });

/** A fix 8 m east of `PREVIOUS`, 1 s later. */
function createFix(overrides: Partial<PositionFix>): PositionFix {
  return {
    ...getCoordinate(8, 0),
    timeMs: NOW_MS + 1000,
    speedKn: 18,
    courseDeg: 80,
    accuracyM: 5,
    ...overrides,
  };
}

it('takes the reported speed and course', () => {
  expect(mergeBoatFix(PREVIOUS, createFix({}), NOW_MS + 1000)).toMatchObject({
    speedMPerS: expect.closeTo(9.26),
    courseDeg: 80,
  });
});

it.each([
  ['iOS', { speedKn: null, courseDeg: null }],
  ['Android', { speedKn: 0, courseDeg: 0 }],
])('derives the motion from the last fix when %s reports none', (_platform, motion) => {
  expect(mergeBoatFix(PREVIOUS, createFix(motion), NOW_MS + 1000)).toMatchObject({
    speedMPerS: expect.closeTo(8),
    courseDeg: expect.closeTo(90),
  });
});

it('keeps the last course of a boat that has stopped', () => {
  expect(mergeBoatFix(PREVIOUS, createFix({ speedKn: 0.3 }), NOW_MS + 1000)).toMatchObject({
    speedMPerS: 0,
    courseDeg: 45,
  });
});

it('dates a fix by its receipt when the clock of the device is 3 min slow', () => {
  expect(mergeBoatFix(null, createFix({ timeMs: NOW_MS + 180_000 }), NOW_MS)?.timeMs).toBe(NOW_MS);
});

it('accepts a fix in satellite time when the clock of the device is 3 min fast', () => {
  expect(mergeBoatFix(null, createFix({ timeMs: NOW_MS - 180_000 }), NOW_MS, -180_000)?.timeMs).toBe(NOW_MS);
});

it('ignores an approximate location', () => {
  expect(mergeBoatFix(PREVIOUS, createFix({ accuracyM: 2000 }), NOW_MS + 1000)).toBe(PREVIOUS);
});

it('ignores a cached position', () => {
  expect(mergeBoatFix(null, createFix({ timeMs: NOW_MS - 60_000 }), NOW_MS)).toBeNull();
});
