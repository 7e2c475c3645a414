import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/query-client';
import { useForecastEffects } from '@/forecast/hooks/useForecastEffects';
import { getPredictionsQueryOptions } from '@/forecast/hooks/usePredictions';
import { updateSpot } from '@/spots/hooks/useSpots';
import { installFakeApi } from '../support/fake-api';
import { addTestSpot } from '../support/spots';

async function getCacheKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache'));
}

it('deletes only the stored forecast that a new correction has superseded', async () => {
  installFakeApi({ 'GET /predictions': { feedStatus: 'live', asOf: null, predictions: [] } });
  const spots = [addTestSpot(), addTestSpot({ lat: 47.5 })] as const;
  await Promise.all(spots.map((spot) => queryClient.fetchQuery(getPredictionsQueryOptions(spot))));
  await waitFor(async () => expect(await getCacheKeys()).toHaveLength(2));
  renderHook(useForecastEffects);

  await act(async () => updateSpot(spots[0].id, { correction: 1.1 }));

  await waitFor(async () => expect(await getCacheKeys()).toEqual([expect.stringContaining('47.5')]));
});
