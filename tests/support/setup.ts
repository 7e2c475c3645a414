import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryClient } from '@/api/query-client';
import { loadStores } from '@/storage/persisted-store';
import { flushWrites } from '@/storage/storage-writer';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
// Off iOS a symbol loads its font after mounting, which would update every component outside `act`.
jest.mock('expo-symbols', () => ({ SymbolView: () => null }));

// A finite `gcTime` leaves a timer that keeps Jest from exiting.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

async function resetDevice() {
  queryClient.clear();
  await flushWrites();
  await AsyncStorage.clear();
  await loadStores();
}

beforeEach(resetDevice);
// An upload left in the queue would be retried forever, which keeps Jest from exiting.
afterAll(resetDevice);
