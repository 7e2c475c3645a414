import type { Prediction } from '@/forecast/prediction';
import {
  addPrompts,
  pickPromptedPredictions,
  type Prompt,
  prunePrompts,
  updatePrompts,
} from '@/ratings/prompts';
import { describeCorrectionChange } from '@/ratings/rating-text';
import { getWaveState, toWave } from '@/ratings/wave';
import { MINUTE_MS } from '@/time/durations';
import { createPrediction, NOW_MS } from '../support/predictions';

const createForecast = (...predictions: Prediction[]) => ({ spotId: 'spot', predictions });
const createFerry = (leadMinutes: number) => createPrediction(leadMinutes, { vesselType: 'ferry' });
const createPrompts = (prediction: Prediction, reason: Prompt['reason'] = 'selected') =>
  addPrompts([], createForecast(prediction), reason);

describe('getWaveState', () => {
  it.each([
    [14, false, 'upcoming'],
    [15, false, 'passed'],
    [24 * 60, false, 'passed'],
    [24 * 60 + 1, false, 'expired'],
    [24 * 60 + 1, true, 'rated'],
  ])('%i min after the arrival, rated %s, is %s', (ageMinutes, isRated, expected) => {
    expect(getWaveState(toWave('spot', createPrediction(-ageMinutes)), NOW_MS, isRated)).toBe(expected);
  });
});

describe('pickPromptedPredictions', () => {
  const filtered = createPrediction(5, { filterReason: 'tide' });

  it.each([
    ['only the next ship', [], [createPrediction(10), createPrediction(20)], ['prediction-10']],
    ['no filtered wave', [], [filtered, createPrediction(20)], ['prediction-20']],
    [
      'a ferry and the ship after it',
      [],
      [createFerry(5), createPrediction(20)],
      ['prediction-5', 'prediction-20'],
    ],
    ['no second ferry in a day', createPrompts(createFerry(-60)), [createFerry(5)], []],
  ])('picks %s', (_name, prompts, predictions, expectedIds) => {
    const picked = pickPromptedPredictions(prompts, createForecast(...predictions), NOW_MS);

    expect(picked.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('updatePrompts', () => {
  it('follows a changed arrival', () => {
    const forecast = createForecast(createPrediction(25, { id: 'prediction-18' }));

    expect(updatePrompts(createPrompts(createPrediction(18)), forecast, NOW_MS)).toMatchObject([
      { arrivalTimeMs: NOW_MS + 25 * MINUTE_MS },
    ]);
  });

  it('drops the prompt of a ship that turned away', () => {
    expect(updatePrompts(createPrompts(createPrediction(18)), createForecast(), NOW_MS)).toEqual([]);
  });

  it('keeps the prompt of a wave that arrived and left the forecast', () => {
    expect(updatePrompts(createPrompts(createPrediction(-5)), createForecast(), NOW_MS)).toHaveLength(1);
  });
});

describe('prunePrompts', () => {
  const selection = { spotIds: ['spot', 'other'], selectedSpotId: 'other' };

  it.each([
    ['drops an unarrived wave of a deselected spot', createPrompts(createPrediction(18)), 0],
    ['keeps an arrived wave of a deselected spot', createPrompts(createPrediction(-5)), 1],
    ['keeps an alerted wave', createPrompts(createPrediction(18), 'alerted'), 1],
    ['drops an expired wave', createPrompts(createPrediction(-25 * 60), 'alerted'), 0],
  ])('%s', (_name, prompts, expectedCount) => {
    expect(prunePrompts(prompts, selection, NOW_MS)).toHaveLength(expectedCount);
  });
});

it.each([
  [1.04, 'Wakes at Alki are now forecast 4% bigger than before.'],
  [0.9, 'Wakes at Alki are now forecast 10% smaller than before.'],
  [1.001, 'Heights at Alki stay as they are.'],
])('describes a correction from 1 to %f', (correction, expected) => {
  expect(describeCorrectionChange('Alki', { previousCorrection: 1, correction })).toBe(expected);
});
