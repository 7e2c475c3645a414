import AsyncStorage from '@react-native-async-storage/async-storage';
import { maxBy } from 'es-toolkit';
import type { BoundingBox } from '@/services/map';
import { getOverlapRatio } from './bounds';

const KEY_PREFIX = 'map/';
const INDEX_KEY = 'map-index';
/** Every pan can add an entry. */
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
  // Writes are serialized, because each one rewrites the index.
  lastWrite = lastWrite
    .then(() => writeEntry(KEY_PREFIX + key, JSON.stringify(value)))
    .catch(() => undefined);
  return lastWrite;
}

function getAreaKey(layer: string, bounds: BoundingBox): string {
  return `${layer}/${JSON.stringify(bounds)}`;
}

export function writeMapArea(layer: string, bounds: BoundingBox, value: unknown): Promise<void> {
  return writeMapCache(getAreaKey(layer, bounds), value);
}

/** Returns the stored area of `layer` that best matches `bounds`, or null when none overlaps them. */
export async function readClosestMapArea<Value>(layer: string, bounds: BoundingBox): Promise<Value | null> {
  const layerPrefix = `${KEY_PREFIX}${layer}/`;
  const candidates = ((await readEntry<CacheIndex>(INDEX_KEY)) ?? [])
    .filter(([key]) => key.startsWith(layerPrefix))
    .map(([key]) => ({ key, overlap: getOverlapRatio(JSON.parse(key.slice(layerPrefix.length)), bounds) }));
  const closest = maxBy(candidates, ({ overlap }) => overlap);
  return closest && closest.overlap > 0 ? readEntry<Value>(closest.key) : null;
}
