import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/query-client';
import { useConditionsEffects } from '@/conditions/hooks/useConditionsEffects';
import { deleteSpot, spotsState } from '@/spots/hooks/useSpots';
import { clearVisibleSpots } from '@/spots/sync/spot-owner';
import { TideSummary } from '@/tides/components/TideSummary';
import { DAY_MS } from '@/time/durations';
import { WindTile } from '@/wind/components/WindTile';
import { CONDITIONS_TIME_MS, createTides, createWind } from '../support/conditions';
import { installFakeApi } from '../support/fake-api';
import { createWrapper, renderWithServices } from '../support/render';
import { addTestSpot } from '../support/spots';

async function getCacheKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache'));
}

/** Caches two spots online, then clears the in-memory cache and goes offline. */
async function cacheTwoSpots() {
  installFakeApi({ 'GET /tides': createTides(), 'GET /wind': createWind() });
  const spots = [addTestSpot(), addTestSpot({ lat: 47.5 })] as const;
  const { unmount } = renderHook(useConditionsEffects, { wrapper: createWrapper() });
  await waitFor(async () => expect(await getCacheKeys()).toHaveLength(4));
  unmount();
  queryClient.clear();
  installFakeApi();
  return spots;
}

beforeEach(() => jest.useFakeTimers({ now: CONDITIONS_TIME_MS }));
afterEach(() => jest.useRealTimers());

describe('the conditions cache', () => {
  it('serves the tide of an unopened spot offline after 29 days', async () => {
    const [, spot] = await cacheTwoSpots();
    jest.setSystemTime(CONDITIONS_TIME_MS + 29 * DAY_MS);
    renderWithServices(<TideSummary spot={spot} />);
    expect(await screen.findByText('2.6 ft rising')).toBeOnTheScreen();
  });

  it('serves the wind offline', async () => {
    const [spot] = await cacheTwoSpots();
    renderWithServices(<WindTile spot={spot} />);
    expect(await screen.findByText('6 kn SW')).toBeOnTheScreen();
  });

  it('treats a corrupt entry as a cache miss', async () => {
    const [spot] = await cacheTwoSpots();
    for (const key of await getCacheKeys()) await AsyncStorage.setItem(key, '{"state":');
    renderWithServices(<TideSummary spot={spot} />);
    expect(await screen.findByText('No tide saved')).toBeOnTheScreen();
  });

  it('evicts the entries of spots that are removed from the device', async () => {
    await cacheTwoSpots();
    spotsState.ownerId = 'owner';
    renderHook(useConditionsEffects, { wrapper: createWrapper() });
    await act(() => jest.advanceTimersByTimeAsync(0));
    await act(async () => clearVisibleSpots());
    await waitFor(async () => expect(await getCacheKeys()).toEqual([]));
  });

  it('evicts the entries of a deleted spot at the next start', async () => {
    const [, spot] = await cacheTwoSpots();
    deleteSpot(spot.id);
    renderHook(useConditionsEffects, { wrapper: createWrapper() });
    await waitFor(async () =>
      expect(await getCacheKeys()).toEqual([
        expect.stringContaining('47.662'),
        expect.stringContaining('47.662'),
      ]),
    );
  });
});
