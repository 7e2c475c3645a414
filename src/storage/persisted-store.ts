import AsyncStorage from '@react-native-async-storage/async-storage';
import { cloneDeep, range } from 'es-toolkit';
import { proxy, snapshot, subscribe } from 'valtio';
import { mixed, number, object, ValidationError } from 'yup';
import { logFailure } from './failure-log';
import { markEntryUnreadable, writeEntry } from './storage-writer';

const KEY_PREFIX = 'store/';
const BACKUP_KEY_SUFFIX = '.backup';
const UNREADABLE_KEY_PREFIX = 'unreadable/';

const entrySchema = object({ version: number().required(), state: mixed().required() });

export interface PersistedStoreOptions<State> {
  key: string;
  /** The format version. Raising it requires an entry in `migrations`. */
  version: number;
  /** By earlier version, the function that converts a state of that version to the next version. */
  migrations?: Record<number, (state: never) => unknown>;
  schema: { validateSync: (value: unknown) => State };
  initialState: State;
  /** Keeps a second copy, for state that cannot be fetched again. It is read if the first is unreadable. */
  hasBackup?: boolean;
}

/** Null until every entry has been read. */
let storedTextByKey: Map<string, string | null> | null = null;
/** The read that is running or has succeeded. */
let storesLoad: Promise<void> | null = null;
const hydrators: (() => void)[] = [];

/**
 * Reads every stored entry, or rejects and leaves every store unread. An unread store is never written. The app
 * renders only after a successful read, because the stores depend on each other: an empty queue would make the
 * tracks of its sessions look unused.
 */
export function loadStores(): Promise<void> {
  storesLoad = readEntries().catch((error: unknown) => {
    storesLoad = null;
    throw error;
  });
  return storesLoad;
}

/** For a task that can run with or without the app. A second read would reset the stores of the running app. */
export function ensureStoresLoaded(): Promise<void> {
  return storesLoad ?? loadStores();
}

async function readEntries(): Promise<void> {
  storedTextByKey = null;
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  storedTextByKey = new Map(
    await Promise.all(keys.map(async (key) => [key, await AsyncStorage.getItem(key)] as const)),
  );
  for (const hydrateStore of hydrators) hydrateStore();
}

/** Returns a valtio proxy that is validated when read from the device and written back on every change. */
export function createPersistedStore<State extends object>(options: PersistedStoreOptions<State>): State {
  const missingVersion = range(1, options.version).find((version) => !options.migrations?.[version]);
  if (missingVersion) throw new Error(`Store ${options.key} has no migration from version ${missingVersion}`);

  const storageKey = KEY_PREFIX + options.key;
  const storageKeys = options.hasBackup ? [storageKey, storageKey + BACKUP_KEY_SUFFIX] : [storageKey];
  const state = proxy(cloneDeep(options.initialState));
  let unsubscribe: (() => void) | undefined;

  function writeState(): void {
    if (!storedTextByKey) return;
    const text = JSON.stringify({ version: options.version, state: snapshot(state) });
    for (const key of storageKeys) writeEntry(key, text);
  }

  function hydrateStore(): void {
    unsubscribe?.();
    const copies = storageKeys.map((key) => readStoredState(key, options));
    const storedState = copies.find((copy) => copy !== null);
    Object.assign(state, cloneDeep(options.initialState), storedState);
    if (storedState && copies.includes(null)) writeState();
    if (!storedState && storageKeys.some((key) => storedTextByKey?.get(key))) markEntryUnreadable();
    unsubscribe = subscribe(state, writeState);
  }

  hydrators.push(hydrateStore);
  hydrateStore();
  return state;
}

function readStoredState<State>(
  storageKey: string,
  { version, migrations, schema }: PersistedStoreOptions<State>,
): State | null {
  const text = storedTextByKey?.get(storageKey);
  if (!text) return null;
  try {
    const entry = entrySchema.validateSync(JSON.parse(text));
    if (entry.version > version) throw new Error(`Expected version ${version}, found ${entry.version}`);
    const state = range(entry.version, version).reduce<unknown>(
      (earlierState, earlierVersion) => migrations?.[earlierVersion]?.(earlierState as never),
      entry.state,
    );
    return schema.validateSync(state);
  } catch (error) {
    // The message of a validation error quotes the stored value, which can be a coordinate.
    logFailure(`Parse ${storageKey}`, error instanceof ValidationError ? `Invalid ${error.path}` : error);
    // The text moves aside, so that the next write does not destroy what may still be recoverable.
    writeEntry(UNREADABLE_KEY_PREFIX + storageKey, text);
    writeEntry(storageKey, '');
    return null;
  }
}
