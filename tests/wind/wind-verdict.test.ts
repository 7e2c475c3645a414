import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';
import { getWindHours } from '@/wind/wind-hours';
import { describeForecastAge, getWindVerdict } from '@/wind/wind-verdict';
import { CONDITIONS_TIME_MS, createWind } from '../support/conditions';

function getHours(speedsKn: (number | null)[], elapsedHours = 0) {
  return getWindHours(createWind(speedsKn).forecast, CONDITIONS_TIME_MS + elapsedHours * HOUR_MS);
}

describe('getWindHours', () => {
  it('drops the hours that have passed', () => {
    expect(getHours([1, 2, 3], 1).map(({ index }) => index)).toEqual([1, 2]);
  });

  it('interpolates the present speed', () => {
    const [present] = getWindHours(createWind([6, 12]).forecast, CONDITIONS_TIME_MS + 48 * MINUTE_MS);
    expect(present?.speedKn).toBeCloseTo(11);
  });

  it('interpolates the present direction across north', () => {
    const { forecast } = createWind([6, 6]);
    const blend = { ...forecast.blend, directionsDeg: [340, 40] };
    const [present] = getWindHours({ ...forecast, blend }, CONDITIONS_TIME_MS + 28 * MINUTE_MS);
    expect(present?.directionDeg).toBeCloseTo(10);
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

describe('describeForecastAge', () => {
  it.each([
    [4 * DAY_MS, 'Forecast from 4 days ago'],
    [6 * HOUR_MS, null],
  ])('for a fresh download of a run %d ms old returns %s', (runAgeMs, expected) => {
    const { forecast } = createWind();
    const models = [
      { ...forecast.models[0]!, issuedAt: new Date(CONDITIONS_TIME_MS - runAgeMs).toISOString() },
    ];
    expect(describeForecastAge({ ...forecast, models }, CONDITIONS_TIME_MS)).toBe(expected);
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
