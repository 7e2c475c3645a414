import { layOutBars } from '@/forecast/strip-layout';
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
