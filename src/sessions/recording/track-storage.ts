import AsyncStorage from '@react-native-async-storage/async-storage';
import { chunk, range } from 'es-toolkit';
import type { Coordinate } from '@/geometry/coordinates';
import { flushWrites, markEntryUnreadable, writeEntry } from '@/storage/storage-writer';

export interface TrackPoint extends Coordinate {
  timeMs: number;
  speedKn: number | null;
}

const KEY_PREFIX = 'track/';
const MICRODEGREES_PER_DEGREE = 1e6;
const TENTHS_PER_KNOT = 10;
const UNKNOWN_SPEED = -1;
const FIELD_COUNT = 4;

/** The chunks that are not yet on the device, so that a track survives full storage while the app runs. */
const unwrittenTextByKey = new Map<string, string>();

export function writeChunk(sessionId: string, chunkIndex: number, points: TrackPoint[]): void {
  const key = getChunkKey(sessionId, chunkIndex);
  const text = encodeChunk(points);
  unwrittenTextByKey.set(key, text);
  writeEntry(key, text);
  void flushWrites().then((isWritten) => {
    if (isWritten && unwrittenTextByKey.get(key) === text) unwrittenTextByKey.delete(key);
  });
}

/** A missing or damaged chunk costs only its own points. */
export async function readTrack(sessionId: string, chunkCount: number): Promise<TrackPoint[]> {
  const keys = range(chunkCount).map((chunkIndex) => getChunkKey(sessionId, chunkIndex));
  // Copied first, because a chunk can leave the map after the read below has missed it.
  const unwrittenTexts = keys.map((key) => unwrittenTextByKey.get(key));
  const storedTextByKey = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
  return keys.flatMap((key, index) => decodeChunk(unwrittenTexts[index] ?? storedTextByKey.get(key)));
}

/** Deletes the chunks of every session that `isInUse` rejects. */
export async function deleteUnusedTracks(isInUse: (sessionId: string) => boolean): Promise<void> {
  await flushWrites();
  const keys = [...(await AsyncStorage.getAllKeys()), ...unwrittenTextByKey.keys()];
  const unusedKeys = keys.filter((key) => key.startsWith(KEY_PREFIX) && !isInUse(key.split('/')[1] ?? ''));
  for (const key of unusedKeys) unwrittenTextByKey.delete(key);
  if (unusedKeys.length > 0) await AsyncStorage.multiRemove(unusedKeys);
}

function getChunkKey(sessionId: string, chunkIndex: number): string {
  return `${KEY_PREFIX}${sessionId}/${chunkIndex}`;
}

/** Stores each field as an integer difference from the previous point, which takes about 15 bytes a point. */
function encodeChunk(points: TrackPoint[]): string {
  const values = points.flatMap(({ timeMs, lat, lon, speedKn }) =>
    [
      timeMs,
      lat * MICRODEGREES_PER_DEGREE,
      lon * MICRODEGREES_PER_DEGREE,
      speedKn === null ? UNKNOWN_SPEED : speedKn * TENTHS_PER_KNOT,
    ].map(Math.round),
  );
  return values.map((value, index) => value - (values[index - FIELD_COUNT] ?? 0)).join();
}

function decodeChunk(text: string | null | undefined): TrackPoint[] {
  if (!text) return [];
  const differences = text.split(',').map(Number);
  if (differences.length % FIELD_COUNT !== 0 || !differences.every(Number.isInteger)) {
    markEntryUnreadable();
    return [];
  }
  const values: number[] = [];
  for (const difference of differences) values.push(difference + (values.at(-FIELD_COUNT) ?? 0));
  return chunk(values, FIELD_COUNT).map(([timeMs = 0, lat = 0, lon = 0, speed = UNKNOWN_SPEED]) => ({
    timeMs,
    lat: lat / MICRODEGREES_PER_DEGREE,
    lon: lon / MICRODEGREES_PER_DEGREE,
    speedKn: speed === UNKNOWN_SPEED ? null : speed / TENTHS_PER_KNOT,
  }));
}
