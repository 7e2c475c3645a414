import { identity } from 'es-toolkit';
import { requestApi } from '@/api/client';
import type { Coordinate } from '@/geometry/coordinates';
import type { BoundingBox } from '@/services/map';
import { useMapData } from './useMapData';

export interface Landmark extends Coordinate {
  name: string;
}

/** Returns the named beaches, points and bays in `bounds`, from the device when offline. */
export function useLandmarks(bounds: BoundingBox): Landmark[] | null {
  return useMapData<Landmark[], Landmark[]>(
    'landmarks',
    bounds,
    async (bbox) => {
      const { places } = await requestApi('get', '/places/landmarks', { query: { bbox } });
      return places.map(({ name, lat, lon }) => ({ name, lat, lon }));
    },
    identity,
  );
}
