import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadThroughMapCache, readMapCache, writeMapCache } from '@/map/map-cache';

const LARGE_VALUE = 'x'.repeat(400_000);
const failToFetch = () => Promise.reject(new Error('Network Error'));

describe('map cache', () => {
  it('answers from the device when the fetch fails', async () => {
    await writeMapCache('shoreline', { polygons: [] });
    expect(await loadThroughMapCache('shoreline', failToFetch)).toEqual({ polygons: [] });
  });

  it('passes the failure on when nothing is stored', async () => {
    await expect(loadThroughMapCache('shoreline', failToFetch)).rejects.toThrow('Network Error');
  });

  it('evicts the oldest entry past its size limit', async () => {
    await Promise.all(['first', 'second', 'third'].map((key) => writeMapCache(key, LARGE_VALUE)));
    expect(await AsyncStorage.getAllKeys()).toEqual(['map-index', 'map/second', 'map/third']);
  });

  it('reads a corrupt entry as missing', async () => {
    await AsyncStorage.setItem('map/vessels', '{"vessels":[');
    expect(await readMapCache('vessels')).toBeNull();
  });

  it('stores again after a write failed on a full device', async () => {
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));
    await writeMapCache('vessels', 1);
    await writeMapCache('vessels', 2);
    expect(await readMapCache('vessels')).toBe(2);
  });
});
