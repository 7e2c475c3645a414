import { formatArrivalWindow, formatCountdown } from '@/forecast/wake-text';
import { createPrediction, NOW_MS } from '../support/predictions';

const TIME_ZONE = 'America/Los_Angeles';

describe('formatCountdown', () => {
  it.each([
    [18, 'in 18 min'],
    [18.9, 'in 18 min'],
    [0.5, 'in 1 min'],
    [66, 'in 1 h 6 min'],
    [120, 'in 2 h'],
    [0, 'Arriving now'],
  ])('formats a lead of %d min as "%s"', (leadMinutes, expected) => {
    expect(formatCountdown(createPrediction(leadMinutes), NOW_MS)).toBe(expected);
  });
});

describe('formatArrivalWindow', () => {
  it('gives a narrow window as a tolerance', () => {
    const window = { earliestArrivalTime: '2027-01-10T22:18:00Z', latestArrivalTime: '2027-01-10T22:22:00Z' };
    expect(formatArrivalWindow(createPrediction(18, window), TIME_ZONE)).toBe('± 2 min');
  });

  it('gives a wide window as a range', () => {
    const window = { earliestArrivalTime: '2027-01-10T22:12:00Z', latestArrivalTime: '2027-01-10T22:31:00Z' };
    expect(formatArrivalWindow(createPrediction(18, window), TIME_ZONE)).toBe('2:12–2:31 PM');
  });
});
