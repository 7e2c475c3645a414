import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../common/units.js';
import { backtestCorrection } from './wind-backtest.js';

const OBSERVATIONS = [0, 1].map((hour) => ({ stationId: 's', timeMs: hour * HOUR_MS, speedKn: 14 }));

function createRun(speedKn: number, availableTimeMs: number) {
  const identity = { stationId: 's', model: 'm', runTimeMs: availableTimeMs - HOUR_MS, availableTimeMs };
  return [0, 1].map((hour) => ({ ...identity, validTimeMs: hour * HOUR_MS, speedKn }));
}

describe('backtestCorrection', () => {
  it('scores the raw and the corrected forecast by lead', () => {
    expect(backtestCorrection(createRun(10, 0), OBSERVATIONS)).toEqual([
      { leadHours: 1, caseCount: 1, rawErrorKn: 4, correctedErrorKn: expect.closeTo(1.13) },
    ]);
  });

  it('ignores a run that arrived after the observation', () => {
    const forecasts = [...createRun(10, 0), ...createRun(14, HOUR_MS / 2)];
    expect(backtestCorrection(forecasts, OBSERVATIONS)[0]!.rawErrorKn).toBe(4);
  });
});
