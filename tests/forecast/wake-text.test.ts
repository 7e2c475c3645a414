import { describeWake, describeWakeStrip, formatArrivalWindow, formatCountdown } from '@/forecast/wake-text';
import { getUnitFormat } from '@/units/useUnits';
import { createPrediction, NOW_MS } from '../support/predictions';

const TIME_ZONE = 'America/Los_Angeles';

describe('formatCountdown', () => {
  it.each([
    [18, 'in 18 min'],
    [18.9, 'in 18 min'],
    [1, 'in 1 min'],
    [0.5, 'in <1 min'],
    [66, 'in 1 h 6 min'],
    [120, 'in 2 h'],
    [0, 'Arriving now'],
  ])('formats a lead of %d min as "%s"', (leadMinutes, expectedText) => {
    expect(formatCountdown(createPrediction(leadMinutes), NOW_MS)).toBe(expectedText);
  });
});

describe('formatArrivalWindow', () => {
  it('gives a narrow window as a tolerance', () => {
    const arrivalWindow = {
      earliestArrivalTime: '2027-01-10T22:18:00Z',
      latestArrivalTime: '2027-01-10T22:22:00Z',
    };
    expect(formatArrivalWindow(createPrediction(18, arrivalWindow), TIME_ZONE)).toBe('± 2 min');
  });

  it('gives a wide window as a range', () => {
    const arrivalWindow = {
      earliestArrivalTime: '2027-01-10T22:12:00Z',
      latestArrivalTime: '2027-01-10T22:31:00Z',
    };
    expect(formatArrivalWindow(createPrediction(18, arrivalWindow), TIME_ZONE)).toBe('2:12–2:31 PM');
  });
});

describe('describeWakeStrip', () => {
  it('names the best of several wakes', () => {
    const predictions = [createPrediction(18, { quality: 4 }), createPrediction(58, { quality: 9 })];
    expect(describeWakeStrip(predictions, TIME_ZONE)).toBe(
      '2 wakes in the next 3 hours. The best is quality 9 at 3:00 PM',
    );
  });

  it('does not count a filtered wake', () => {
    const predictions = [createPrediction(18), createPrediction(58, { filterReason: 'ferry' })];
    expect(describeWakeStrip(predictions, TIME_ZONE)).toBe('1 wake in the next 3 hours');
  });
});

describe('describeWake', () => {
  it('gives no height for a ferry of unknown size', () => {
    const wake = createPrediction(18, { source: 'schedule', destination: 'Kingston', lengthM: null });
    expect(describeWake(wake, getUnitFormat())).toBe('Scheduled · Ferry to Kingston · size unknown');
  });
});
