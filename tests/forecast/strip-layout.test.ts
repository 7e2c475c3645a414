import { getTapAreas, hasQualityFigure, layOutBars } from '@/forecast/strip-layout';
import { createPrediction, NOW_MS } from '../support/predictions';

const HORIZON_MINUTES = 180;

it.each([
  ['positions separate wakes at their arrival times', [18, 90], [18, 90]],
  ['shifts a bar that would overlap the previous one', [18, 19], [18, 23]],
  ['shifts a bar by at most 10 min', [20, 20, 20, 20], [20, 25, 30, 30]],
  ['positions an arriving wake at the start', [-1], [0]],
  ['keeps a shifted bar within the strip', [178, 179], [178, 180]],
])('%s', (_name, leadMinutes, expectedMinutes) => {
  const bars = layOutBars(
    leadMinutes.map((minutes) => createPrediction(minutes)),
    NOW_MS,
  );
  expect(bars.map(({ fraction }) => Math.round(fraction * HORIZON_MINUTES))).toEqual(expectedMinutes);
});

describe('hasQualityFigure', () => {
  it.each([
    ['numbers each separate wake', [{ quality: 3 }, { quality: 7 }], 30, [true, true]],
    ['numbers the better of two close wakes', [{ quality: 3 }, { quality: 7 }], 5, [false, true]],
    ['numbers the earlier of two equal close wakes', [{ quality: 5 }, { quality: 5 }], 5, [true, false]],
    ['does not number an unsafe pass', [{ quality: 0, isUnsafe: true }], 30, [false]],
  ])('%s', (_name, wakes, intervalMinutes, expected) => {
    const bars = layOutBars(
      wakes.map((overrides, index) => createPrediction(20 + index * intervalMinutes, overrides)),
      NOW_MS,
    );
    expect(bars.map((bar) => hasQualityFigure(bar, bars))).toEqual(expected);
  });
});

it('divides the strip at the midpoints between bars', () => {
  const areas = getTapAreas(
    layOutBars([createPrediction(20), createPrediction(60), createPrediction(160)], NOW_MS),
  );
  expect(areas.map(({ width }) => Math.round(width * HORIZON_MINUTES))).toEqual([40, 70, 70]);
});
