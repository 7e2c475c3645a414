import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/query-client';
import { useForecastEffects } from '@/forecast/hooks/useForecastEffects';
import { getPredictionsQueryOptions } from '@/forecast/hooks/usePredictions';
import { deleteSpot, spotsState, updateSpot } from '@/spots/hooks/useSpots';
import { clearVisibleSpots } from '@/spots/sync/spot-owner';
import { installFakeApi } from '../support/fake-api';
import { addTestSpot } from '../support/spots';

async function getCacheKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache'));
}

/** Loads and stores the forecast of the only spot under its current settings. */
async function storeForecast() {
  const keyCount = (await getCacheKeys()).length;
  installFakeApi({ 'GET /predictions': { feedStatus: 'live', asOf: null, predictions: [] } });
  await queryClient.fetchQuery(getPredictionsQueryOptions(spotsState.spots[0]));
  await waitFor(async () => expect(await getCacheKeys()).toHaveLength(keyCount + 1));
}

let spotId: string;

beforeEach(async () => {
  spotId = addTestSpot().id;
  spotsState.ownerId = 'owner';
  await storeForecast();
  renderHook(useForecastEffects);
});

it('keeps the stored forecast through edits whose forecast has not loaded', async () => {
  await act(async () => updateSpot(spotId, { filters: { daylightOnly: true } }));
  await act(async () => updateSpot(spotId, { filters: { direction: 'north' } }));
  expect(await getCacheKeys()).toHaveLength(1);
});

it('keeps the stored forecast of a deleted spot for Undo', async () => {
  await act(async () => void deleteSpot(spotId));
  expect(await getCacheKeys()).toHaveLength(1);
});

it('deletes a stored forecast that a loaded one has superseded', async () => {
  await act(async () => updateSpot(spotId, { correction: 1.1 }));
  await storeForecast();
  await act(async () => updateSpot(spotId, { correction: 1.2 }));
  expect(await getCacheKeys()).toEqual([expect.stringContaining('"correction":1.1')]);
});

it('deletes the stored forecast of a spot that is removed from the device', async () => {
  await act(async () => clearVisibleSpots());
  expect(await getCacheKeys()).toEqual([]);
});
