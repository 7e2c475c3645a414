import { act, renderHook } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';

beforeEach(() => jest.useFakeTimers({ now: 40 * SECOND_MS }));
afterEach(() => jest.useRealTimers());

describe('useNow', () => {
  it.each([
    [19, 40 * SECOND_MS],
    [20, MINUTE_MS],
    [80, 2 * MINUTE_MS],
  ])('ticks on multiples of its interval: after %i s it returns %i', (elapsedS, expectedMs) => {
    const { result } = renderHook(() => useNow(MINUTE_MS));
    act(() => jest.advanceTimersByTime(elapsedS * SECOND_MS));
    expect(result.current).toBe(expectedMs);
  });
});
