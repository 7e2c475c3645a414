import { type Forecast, getOutlook } from '@/forecast/outlook';
import { MINUTE_MS } from '@/time/durations';
import { createPrediction, NOW_MS } from '../support/predictions';

function createForecast(overrides: Partial<Forecast> = {}): Forecast {
  return { state: 'live', predictions: [], receivedTimeMs: NOW_MS, ...overrides };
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

  it.each(['delayed', 'uncovered', 'offline', 'error'] as const)('reports %s, not no ships', (state) => {
    expect(getOutlook(createForecast({ state }), NOW_MS).reason).toBe(state);
  });

  it('does not report no ships from an old response', () => {
    expect(getOutlook(createForecast(), NOW_MS + 6 * MINUTE_MS).reason).toBe('loading');
  });

  it('marks a wake from an old response as updating', () => {
    const outlook = getOutlook(
      createForecast({ predictions: [createPrediction(30)] }),
      NOW_MS + 6 * MINUTE_MS,
    );
    expect(outlook).toMatchObject({ isUpdating: true });
  });
});
