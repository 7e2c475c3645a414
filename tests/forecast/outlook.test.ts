import { type Forecast, getOutlook } from '@/forecast/outlook';
import { MINUTE_MS } from '@/time/durations';
import { createPrediction, createUnsizedShip, NOW_MS } from '../support/predictions';

function createForecast(overrides: Partial<Forecast> = {}): Forecast {
  const response = { feedState: 'live', predictions: [], unsizedShips: [], asOfMs: NOW_MS } as const;
  return { ...response, state: 'live', receivedTimeMs: NOW_MS, ...overrides };
}

describe('getOutlook', () => {
  it('keeps a wake for 2 min after its arrival', () => {
    const predictions = [createPrediction(-1.9), createPrediction(30)];
    expect(getOutlook(createForecast({ predictions }), NOW_MS).nextWake).toBe(predictions[0]);
  });

  it('advances to the following wake 2 min after an arrival', () => {
    const predictions = [createPrediction(-2), createPrediction(30)];
    expect(getOutlook(createForecast({ predictions }), NOW_MS).nextWake).toBe(predictions[1]);
  });

  it('skips a filtered wake', () => {
    const predictions = [createPrediction(5, { filterReason: 'ferry' }), createPrediction(30)];
    expect(getOutlook(createForecast({ predictions }), NOW_MS).nextWake).toBe(predictions[1]);
  });

  it('distinguishes filtered wakes from no ships', () => {
    const predictions = [createPrediction(5, { filterReason: 'tide' })];
    expect(getOutlook(createForecast({ predictions }), NOW_MS).reason).toBe('allFiltered');
  });

  it('reports no ships on a live feed', () => {
    expect(getOutlook(createForecast(), NOW_MS).reason).toBe('noShips');
  });

  it.each(['delayed', 'unheard', 'uncovered', 'offline', 'error'] as const)(
    'reports %s, not no ships',
    (state) => {
      expect(getOutlook(createForecast({ state }), NOW_MS).reason).toBe(state);
    },
  );

  it('does not report no ships from an old response', () => {
    expect(getOutlook(createForecast(), NOW_MS + 6 * MINUTE_MS).reason).toBe('outdated');
  });

  it.each([
    [1, null],
    [6, 6 * MINUTE_MS],
  ])('gives a response of %d min the stale age %s', (ageMinutes, staleAgeMs) => {
    expect(getOutlook(createForecast(), NOW_MS + ageMinutes * MINUTE_MS).staleAgeMs).toBe(staleAgeMs);
  });

  it.each(['live', 'offline', 'error'] as const)('counts down a response of 15 min when %s', (state) => {
    const forecast = createForecast({ state, predictions: [createPrediction(30)] });
    expect(getOutlook(forecast, NOW_MS + 15 * MINUTE_MS).nextWake).toBeDefined();
  });

  it.each(['live', 'offline', 'error'] as const)(
    'does not count down a response of 16 min when %s',
    (state) => {
      const forecast = createForecast({ state, predictions: [createPrediction(30)] });
      expect(getOutlook(forecast, NOW_MS + 16 * MINUTE_MS).nextWake).toBeUndefined();
    },
  );

  it('does not count down the wakes of a delayed feed after going offline', () => {
    const forecast = createForecast({
      state: 'offline',
      feedState: 'delayed',
      predictions: [createPrediction()],
    });
    expect(getOutlook(forecast, NOW_MS).reason).toBe('offline');
  });

  it.each([
    [-5.9, 1],
    [-6, 0],
  ])('lists a 6 min set that arrived %d min from now %d times', (leadMinutes, wakeCount) => {
    const forecast = createForecast({ predictions: [createPrediction(leadMinutes)] });
    expect(getOutlook(forecast, NOW_MS).listedWakes).toHaveLength(wakeCount);
  });

  it('never leads with an unsafe pass', () => {
    const predictions = [createPrediction(5, { isUnsafe: true })];
    expect(getOutlook(createForecast({ predictions }), NOW_MS).reason).toBe('allUnsafe');
  });

  it('does not report no ships while one of unknown size is due', () => {
    expect(getOutlook(createForecast({ unsizedShips: [createUnsizedShip()] }), NOW_MS).reason).toBe(
      'sizeUnknown',
    );
  });
});
