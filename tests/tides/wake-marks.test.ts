import { selectMarkedWakes } from '@/tides/wake-marks';
import { MINUTE_MS } from '@/time/durations';
import { createPrediction } from '../support/predictions';

const MIN_INTERVAL_MS = 45 * MINUTE_MS;

describe('selectMarkedWakes', () => {
  it('marks the best of wakes that are close together', () => {
    const wakes = [
      createPrediction(10, { quality: 3 }),
      createPrediction(30, { quality: 6 }),
      createPrediction(90, { quality: 2 }),
    ];
    expect(selectMarkedWakes(wakes, MIN_INTERVAL_MS).map(({ quality }) => quality)).toEqual([6, 2]);
  });

  it('marks no filtered wake', () => {
    expect(selectMarkedWakes([createPrediction(10, { filterReason: 'tide' })], MIN_INTERVAL_MS)).toEqual([]);
  });
});
