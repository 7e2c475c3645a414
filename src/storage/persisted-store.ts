import AsyncStorage from '@react-native-async-storage/async-storage';
import { cloneDeep } from 'es-toolkit';
import { proxy, snapshot, subscribe } from 'valtio';
import { mixed, number, object } from 'yup';
import { markEntryUnreadable, writeEntry } from './storage-writer';

const KEY_PREFIX = 'store/';
const BACKUP_KEY_SUFFIX = '.backup';
const UNREADABLE_KEY_PREFIX = 'unreadable/';

const entrySchema = object({ version: number().required(), state: mixed().required() });

export interface PersistedStoreOptions<State> {
  key: string;
  /** The format version. An entry of another version counts as unreadable. */
  version: number;
  schema: { validateSync: (value: unknown) => State };
  initialState: State;
  /** Keeps a second copy, for state that cannot be fetched again. It is read if the first is unreadable. */
  hasBackup?: boolean;
}

const storedTextByKey = new Map<string, string>();
const hydrators: (() => void)[] = [];

/**
 * Reads every stored entry. The app renders only afterwards, so a store holds its stored state from its first
 * use, however late its module loads.
 */
export async function loadStores(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  storedTextByKey.clear();
  await Promise.all(
    keys.map(async (key) => {
      const text = await AsyncStorage.getItem(key).catch(markEntryUnreadable);
      if (text) storedTextByKey.set(key, text);
    }),
  );
  for (const hydrateStore of hydrators) hydrateStore();
}

/** Returns a valtio proxy that is validated when read from the device and written back on every change. */
export function createPersistedStore<State extends object>(options: PersistedStoreOptions<State>): State {
  const storageKey = KEY_PREFIX + options.key;
  const storageKeys = options.hasBackup ? [storageKey, storageKey + BACKUP_KEY_SUFFIX] : [storageKey];
  const state = proxy(cloneDeep(options.initialState));
  let unsubscribe: (() => void) | undefined;

  function writeState(): void {
    const text = JSON.stringify({ version: options.version, state: snapshot(state) });
    for (const key of storageKeys) writeEntry(key, text);
  }

  function hydrateStore(): void {
    unsubscribe?.();
    const copies = storageKeys.map((key) => readStoredState(key, options));
    const storedState = copies.find((copy) => copy !== null);
    Object.assign(state, cloneDeep(options.initialState), storedState);
    if (storedState && copies.includes(null)) writeState();
    if (!storedState && storageKeys.some((key) => storedTextByKey.get(key))) markEntryUnreadable();
    unsubscribe = subscribe(state, writeState);
  }

  hydrators.push(hydrateStore);
  hydrateStore();
  return state;
}

function readStoredState<State>(
  storageKey: string,
  { version, schema }: PersistedStoreOptions<State>,
): State | null {
  const text = storedTextByKey.get(storageKey);
  if (!text) return null;
  try {
    const entry = entrySchema.validateSync(JSON.parse(text));
    if (entry.version !== version) throw new Error(`Expected version ${version}, found ${entry.version}`);
    return schema.validateSync(entry.state);
  } catch {
    // The text moves aside, so that the next write does not destroy what may still be recoverable.
    writeEntry(UNREADABLE_KEY_PREFIX + storageKey, text);
    writeEntry(storageKey, '');
    return null;
  }
}
