import { requestApi } from '@/api/client';
import type { Coordinate } from '@/geometry/coordinates';
import { decodePolyline } from '@/map/polyline';
import type { BoundingBox } from '@/services/map';
import { useMapData } from './useMapData';

/** Returns the shipping lanes that cross `bounds`, or null while there are none to draw. */
export function useLanes(bounds: BoundingBox): { id: string; coordinates: Coordinate[] }[] | null {
  return useMapData(
    'lanes',
    bounds,
    (bbox) => requestApi('get', '/lanes', { query: { bbox } }),
    (response) => response.lanes.map(({ id, polyline }) => ({ id, coordinates: decodePolyline(polyline) })),
  );
}
