import { formatCountdown } from '@/on-water/wake-countdown';

it.each([
  [0, 'now'],
  [0.2, 'in 1 s'],
  [58, 'in 58 s'],
  [59.5, 'in 1 min 0 s'],
  [484, 'in 8 min 4 s'],
  [850, 'in 14 min'],
])('formats %d s as "%s"', (timeS, expected) => {
  expect(formatCountdown(timeS)).toBe(expected);
});
