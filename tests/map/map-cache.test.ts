import AsyncStorage from '@react-native-async-storage/async-storage';
import { readClosestMapArea, readMapCache, writeMapArea, writeMapCache } from '@/map/map-cache';

const LARGE_VALUE = 'x'.repeat(400_000);

describe('map cache', () => {
  it('finds the stored area with the highest overlap ratio', async () => {
    await writeMapArea('shoreline', [-130, 40, -120, 50], 'coast');
    await writeMapArea('shoreline', [-123, 47, -122, 48], 'sound');
    await writeMapArea('shoreline', [-122.5, 47.6, -122.4, 47.7], 'beach');
    expect(await readClosestMapArea('shoreline', [-122.8, 47.2, -122.1, 48.1])).toBe('sound');
  });

  it.each([
    ['another area', 'shoreline', -95],
    ['another layer', 'lanes', -123],
  ])('finds nothing in %s', async (_name, layer, west) => {
    await writeMapArea('shoreline', [-123, 47, -122, 48], 'sound');
    expect(await readClosestMapArea(layer, [west, 47, west + 1, 48])).toBeNull();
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
