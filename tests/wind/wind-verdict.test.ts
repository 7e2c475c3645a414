import { HOUR_MS } from '@/time/durations';
import { getWindHours } from '@/wind/wind-hours';
import { getWindVerdict } from '@/wind/wind-verdict';
import { CONDITIONS_TIME_MS, createWind } from '../support/conditions';

function getHours(speedsKn: (number | null)[], elapsedHours = 0) {
  return getWindHours(createWind(speedsKn).forecast, CONDITIONS_TIME_MS + elapsedHours * HOUR_MS);
}

describe('getWindHours', () => {
  it('drops the hours that have passed', () => {
    expect(getHours([1, 2, 3], 1).map(({ speedKn }) => speedKn)).toEqual([2, 3]);
  });

  it('is empty once the forecast has expired', () => {
    expect(getHours([1, 2, 3], 3)).toEqual([]);
  });

  it('is empty when the current hour has no value', () => {
    expect(getHours([null, 2, 3])).toEqual([]);
  });

  it('marks the hours past the correction', () => {
    expect(getHours([1, 2, 3]).map(({ isCorrected }) => isCorrected)).toEqual([true, true, false]);
  });
});

describe('getWindVerdict', () => {
  it.each([
    [[6, 6, 7, 11, 14], 'Light. Clean faces until 5\u00A0PM.'],
    [[6, 9, 6, 6], 'Light. Clean faces for the next 3 hours.'],
    [[10, 14, 22], 'Breezy. Some chop, building at 3\u00A0PM.'],
    [[24, 21, 15, 9], 'Strong. Blown out, easing at 4\u00A0PM.'],
    [[15], 'Windy. Choppy faces.'],
  ])('for %j kn returns "%s"', (speedsKn, expected) => {
    expect(getWindVerdict(getHours(speedsKn), 'America/Los_Angeles')).toBe(expected);
  });
});
