import { describeAccuracy } from '@/accuracy/useAccuracyNote';

const ACCURACY = { leadMinutes: 20, toleranceMinutes: 2, forecastCount: 200, accurateCount: 157 };

describe('describeAccuracy', () => {
  it('gives the share in tenths, and says what it measures', () => {
    expect(describeAccuracy(ACCURACY)).toBe(
      'Here, 8 of 10 forecasts made 20 min ahead were within 2 min this week. It measures ships, not waves.',
    );
  });

  it.each([
    { accurateCount: 199, expected: '9 of 10' },
    { accurateCount: 200, expected: '10 of 10' },
  ])('says $expected for $accurateCount of 200', ({ accurateCount, expected }) => {
    expect(describeAccuracy({ ...ACCURACY, accurateCount })).toContain(`Here, ${expected}`);
  });
});
