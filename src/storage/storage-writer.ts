import AsyncStorage from '@react-native-async-storage/async-storage';
import { proxy, useSnapshot } from 'valtio';
import { SECOND_MS } from '@/time/durations';
import { logFailure } from './failure-log';

const RETRY_DELAY_MS = 10 * SECOND_MS;

interface StorageStatus {
  hasFailedWrite: boolean;
  /** Until the next change, which is at risk too. */
  isFailedWriteDismissed: boolean;
  hasUnreadableEntry: boolean;
}

const statusState = proxy<StorageStatus>({
  hasFailedWrite: false,
  isFailedWriteDismissed: false,
  hasUnreadableEntry: false,
});
const pendingTextByKey = new Map<string, string>();
let lastFlush = Promise.resolve(true);
let retryTimer: ReturnType<typeof setTimeout> | undefined;

export function useStorageStatus(): StorageStatus {
  return useSnapshot(statusState);
}

export function markEntryUnreadable(): void {
  statusState.hasUnreadableEntry = true;
}

export function dismissUnreadableEntry(): void {
  statusState.hasUnreadableEntry = false;
}

export function dismissFailedWrite(): void {
  statusState.isFailedWriteDismissed = true;
}

/** Writes an entry. If the write fails, the entry stays in memory and is retried until there is room. */
export function writeEntry(key: string, text: string): void {
  pendingTextByKey.set(key, text);
  statusState.isFailedWriteDismissed = false;
  void flushWrites();
}

/** Resolves to whether every change made so far is on the device. */
export async function flushWrites(): Promise<boolean> {
  // valtio notifies subscribers in a microtask, so the caller's own change is pending only after one.
  await Promise.resolve();
  lastFlush = lastFlush.then(writePendingEntries);
  return lastFlush;
}

async function writePendingEntries(): Promise<boolean> {
  let hasFailedWrite = false;
  for (const [key, text] of [...pendingTextByKey]) {
    try {
      await AsyncStorage.setItem(key, text);
      if (pendingTextByKey.get(key) === text) pendingTextByKey.delete(key);
    } catch (error) {
      logFailure('Write to storage', error);
      hasFailedWrite = true;
    }
  }
  statusState.hasFailedWrite = hasFailedWrite;
  clearTimeout(retryTimer);
  if (hasFailedWrite) retryTimer = setTimeout(flushWrites, RETRY_DELAY_MS);
  return !hasFailedWrite;
}
