import AsyncStorage from '@react-native-async-storage/async-storage';
import { array, type InferType, number, object, string } from 'yup';

// Not a persisted store, because it records the failures of those stores.
const STORAGE_KEY = 'failure-log';
const MAX_ENTRY_COUNT = 100;
const MAX_TEXT_LENGTH = 1000;

const entrySchema = object({
  /** The operation that failed, such as "Upload rating". */
  operation: string().required(),
  message: string().defined(),
  stack: string().nullable().defined(),
  lastTimeMs: number().required(),
  count: number().required(),
});

export type FailureEntry = InferType<typeof entrySchema>;

let unwrittenEntries: FailureEntry[] = [];
let lastWrite = Promise.resolve();

/**
 * Records a failure on the device. It never throws. Riders can share the log, so `operation` must contain no
 * coordinates, tokens or text that they typed.
 */
export function logFailure(operation: string, error: unknown): void {
  const entry = {
    operation,
    message: String(error).slice(0, MAX_TEXT_LENGTH),
    stack: (error instanceof Error && error.stack?.slice(0, MAX_TEXT_LENGTH)) || null,
    lastTimeMs: Date.now(),
    count: 1,
  };
  unwrittenEntries = mergeEntries(unwrittenEntries, [entry]);
  lastWrite = lastWrite.then(writeEntries);
}

/** Returns the failures, oldest first. A repeated failure is one entry with a count. */
export async function readFailureLog(): Promise<FailureEntry[]> {
  await lastWrite;
  return mergeEntries(await readStoredEntries().catch(() => []), unwrittenEntries);
}

export async function clearFailureLog(): Promise<void> {
  await lastWrite;
  unwrittenEntries = [];
  await AsyncStorage.removeItem(STORAGE_KEY);
}

async function writeEntries(): Promise<void> {
  const entries = unwrittenEntries.splice(0);
  if (entries.length === 0) return;
  try {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(mergeEntries(await readStoredEntries(), entries)));
  } catch {
    unwrittenEntries = mergeEntries(entries, unwrittenEntries);
  }
}

async function readStoredEntries(): Promise<FailureEntry[]> {
  const text = await AsyncStorage.getItem(STORAGE_KEY);
  try {
    return array(entrySchema).validateSync(JSON.parse(text ?? '[]')) ?? [];
  } catch {
    return [];
  }
}

function mergeEntries(olderEntries: FailureEntry[], newerEntries: FailureEntry[]): FailureEntry[] {
  const entriesByKey = new Map<string, FailureEntry>();
  for (const entry of [...olderEntries, ...newerEntries]) {
    const key = `${entry.operation}\n${entry.message}`;
    const count = entry.count + (entriesByKey.get(key)?.count ?? 0);
    // Deleting the key first moves a repeated failure to the end.
    entriesByKey.delete(key);
    entriesByKey.set(key, { ...entry, count });
  }
  return [...entriesByKey.values()].slice(-MAX_ENTRY_COUNT);
}
