import AsyncStorage from '@react-native-async-storage/async-storage';
import { number, object } from 'yup';
import { createPersistedStore, loadStores } from '@/storage/persisted-store';
import { flushWrites } from '@/storage/storage-writer';
import { fillStorage } from '../support/storage';

function createCounterStore(key: string) {
  return createPersistedStore({
    key,
    version: 1,
    schema: object({ count: number().required() }),
    initialState: { count: 0 },
  });
}

const counter = createCounterStore('counter');
const otherCounter = createCounterStore('other');

const UNREADABLE_ENTRIES = [
  ['truncated JSON', '{"version":1,"state":{"cou'],
  ['the wrong shape', '{"version":1,"state":{"count":"many"}}'],
  ['an unknown version', '{"version":2,"state":{"count":5}}'],
];

describe('createPersistedStore', () => {
  it('restores its state after a restart', async () => {
    counter.count = 3;
    await flushWrites();
    await loadStores();
    expect(counter.count).toBe(3);
  });

  it('restores a store whose module loads after the start', async () => {
    await AsyncStorage.setItem('store/late', '{"version":1,"state":{"count":7}}');
    await loadStores();
    expect(createCounterStore('late').count).toBe(7);
  });

  it.each(UNREADABLE_ENTRIES)('starts from the initial state on %s', async (_name, text) => {
    await AsyncStorage.setItem('store/counter', text);
    await loadStores();
    expect(counter.count).toBe(0);
  });

  it.each(UNREADABLE_ENTRIES)('keeps a copy of an entry with %s', async (_name, text) => {
    await AsyncStorage.setItem('store/counter', text);
    await loadStores();
    await flushWrites();
    expect(await AsyncStorage.getItem('unreadable/store/counter')).toBe(text);
  });

  it('opens the other stores when one entry is corrupt', async () => {
    otherCounter.count = 4;
    await flushWrites();
    await AsyncStorage.setItem('store/counter', '{');
    await loadStores();
    expect(otherCounter.count).toBe(4);
  });

  it.each(['getAllKeys', 'getItem'] as const)(
    'does not overwrite an entry after %s rejects',
    async (method) => {
      counter.count = 3;
      await flushWrites();
      jest.mocked(AsyncStorage[method]).mockRejectedValueOnce(new Error('I/O error'));
      await expect(loadStores()).rejects.toThrow('I/O error');

      counter.count = 1;
      await flushWrites();
      await loadStores();
      expect(counter.count).toBe(3);
    },
  );

  it('applies each migration in order', async () => {
    await AsyncStorage.setItem('store/migrated', '{"version":1,"state":{"total":2}}');
    await loadStores();
    const store = createPersistedStore({
      key: 'migrated',
      version: 3,
      migrations: {
        1: ({ total }: { total: number }) => ({ count: total }),
        2: ({ count }: { count: number }) => ({ count: count * 10 }),
      },
      schema: object({ count: number().required() }),
      initialState: { count: 0 },
    });
    expect(store.count).toBe(20);
  });

  it('rejects a version that has no migration', () => {
    const options = { key: 'raised', version: 2, schema: object(), initialState: {} };
    expect(() => createPersistedStore(options)).toThrow('Store raised has no migration from version 1');
  });

  it('reports a change as unwritten while storage is full', async () => {
    const restoreStorage = fillStorage();
    counter.count = 9;
    expect(await flushWrites().finally(restoreStorage)).toBe(false);
  });

  it('retries a change that failed on full storage', async () => {
    const restoreStorage = fillStorage();
    counter.count = 9;
    await flushWrites().finally(restoreStorage);

    await flushWrites();
    await loadStores();
    expect(counter.count).toBe(9);
  });
});
