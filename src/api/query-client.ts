import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { focusManager, hashKey, onlineManager, QueryClient, type QueryKey } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { DAY_MS } from '@/time/durations';

const CACHE_KEY_PREFIX = 'cache';
const CACHE_MAX_AGE_MS = 30 * DAY_MS;
/** Raise it when a cached response changes shape: entries of another version are dropped. */
const CACHE_VERSION = '1';
/** Android writes an entry of over 2 MB, then fails every read that includes it. A long log can reach that. */
const MAX_ENTRY_LENGTH = 1_000_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A request is always attempted, and its failure is what marks a screen offline. Polling is the retry.
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

/** Pass `queryPersister.persisterFn` as a query's `persister` to keep its response on the device. */
export const queryPersister = experimental_createQueryPersister({
  prefix: CACHE_KEY_PREFIX,
  buster: CACHE_VERSION,
  maxAge: CACHE_MAX_AGE_MS,
  storage: {
    getItem: (key) => AsyncStorage.getItem(key),
    async setItem(key, value) {
      // A response that does not fit on the device is fetched again, so the failure needs no report.
      if (value.length <= MAX_ENTRY_LENGTH) await AsyncStorage.setItem(key, value).catch(() => undefined);
      else await AsyncStorage.removeItem(key);
    },
    removeItem: (key) => AsyncStorage.removeItem(key),
    async entries() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(CACHE_KEY_PREFIX));
      return (await AsyncStorage.multiGet(keys)).map(([key, value]): [string, string] => [key, value ?? '']);
    },
  },
});

/** Deletes the stored responses whose query key starts with `queryName`, except those of `keptKeys`. */
export async function deleteCachedResponses(queryName: string, keptKeys: QueryKey[]): Promise<void> {
  // The persister stores a query under `prefix-queryHash`, and a hash is the key as JSON.
  const namePrefix = `${CACHE_KEY_PREFIX}-[${JSON.stringify(queryName)},`;
  const keptStorageKeys = new Set(keptKeys.map((key) => `${CACHE_KEY_PREFIX}-${hashKey(key)}`));
  const storageKeys = await AsyncStorage.getAllKeys();
  const unusedKeys = storageKeys.filter((key) => key.startsWith(namePrefix) && !keptStorageKeys.has(key));
  if (unusedKeys.length > 0) await AsyncStorage.multiRemove(unusedKeys);
}

/** Deletes the responses whose query key contains `userId`, in memory and on the device. */
export async function deleteUserResponses(userId: string): Promise<void> {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(userId) });
  const storageKeys = await AsyncStorage.getAllKeys();
  const userKeys = storageKeys.filter((key) => key.startsWith(CACHE_KEY_PREFIX) && key.includes(userId));
  if (userKeys.length > 0) await AsyncStorage.multiRemove(userKeys);
}

/** Stops polling in the background, and refetches on return and on reconnection. Returns the cleanup. */
export function connectQueriesToDevice(): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active')),
    addNetworkStateListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
