import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'map/';
const INDEX_KEY = 'map-index';
/** Android gives AsyncStorage 6 MB in all, and every pan can add an entry. */
const MAX_CACHE_LENGTH = 1_000_000;

/** Oldest first. */
type CacheIndex = [key: string, length: number][];

let lastWrite = Promise.resolve();

async function readEntry<Value>(storageKey: string): Promise<Value | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(storageKey)) ?? 'null');
  } catch {
    return null;
  }
}

async function writeEntry(storageKey: string, text: string): Promise<void> {
  const index = ((await readEntry<CacheIndex>(INDEX_KEY)) ?? []).filter(([key]) => key !== storageKey);
  index.push([storageKey, text.length]);

  let totalLength = index.reduce((sum, [, length]) => sum + length, 0);
  const evictedKeys: string[] = [];
  for (const [key, length] of index) {
    if (totalLength <= MAX_CACHE_LENGTH) break;
    evictedKeys.push(key);
    totalLength -= length;
  }
  await AsyncStorage.multiSet([
    [INDEX_KEY, JSON.stringify(index.slice(evictedKeys.length))],
    [storageKey, text],
  ]);
  if (evictedKeys.length > 0) await AsyncStorage.multiRemove(evictedKeys);
}

export function readMapCache<Value>(key: string): Promise<Value | null> {
  return readEntry<Value>(KEY_PREFIX + key);
}

/** Stores `value`, evicting the oldest entries past the size limit. What does not fit is fetched again, so a failure needs no report. */
export function writeMapCache(key: string, value: unknown): Promise<void> {
  // Writes take turns, because each one rewrites the index.
  lastWrite = lastWrite
    .then(() => writeEntry(KEY_PREFIX + key, JSON.stringify(value)))
    .catch(() => undefined);
  return lastWrite;
}

/** Fetches a value and keeps it on the device. When the fetch fails, returns the kept value if there is one. */
export async function loadThroughMapCache<Value>(
  key: string,
  fetchValue: () => Promise<Value>,
): Promise<Value> {
  try {
    const value = await fetchValue();
    void writeMapCache(key, value);
    return value;
  } catch (error) {
    const storedValue = await readMapCache<Value>(key);
    if (storedValue === null) throw error;
    return storedValue;
  }
}
