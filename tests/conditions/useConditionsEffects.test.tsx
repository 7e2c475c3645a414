import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/query-client';
import { useConditionsEffects } from '@/conditions/hooks/useConditionsEffects';
import { deleteSpot } from '@/spots/hooks/useSpots';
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

/** Saves two spots online, then quits the app and takes the network away. */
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

describe('the saved tide and wind', () => {
  it('give a spot that was never opened its tide 29 days later, offline', async () => {
    const [, spot] = await cacheTwoSpots();
    jest.setSystemTime(CONDITIONS_TIME_MS + 29 * DAY_MS);
    renderWithServices(<TideSummary spot={spot} />);
    expect(await screen.findByText('2.6 ft rising')).toBeOnTheScreen();
  });

  it('give a spot its wind offline', async () => {
    const [spot] = await cacheTwoSpots();
    renderWithServices(<WindTile spot={spot} />);
    expect(await screen.findByText('6 kn SW')).toBeOnTheScreen();
  });

  it('count as absent when an entry is corrupt', async () => {
    const [spot] = await cacheTwoSpots();
    for (const key of await getCacheKeys()) await AsyncStorage.setItem(key, '{"state":');
    renderWithServices(<TideSummary spot={spot} />);
    expect(await screen.findByText('No tide saved')).toBeOnTheScreen();
  });

  it('of a deleted spot are removed at the next start', async () => {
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
