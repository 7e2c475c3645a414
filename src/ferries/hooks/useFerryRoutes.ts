import { requestApi } from '@/api/client';
import type { Coordinate } from '@/geometry/coordinates';
import { useMapData } from '@/map/hooks/useMapData';
import { decodePolyline } from '@/map/polyline';
import type { BoundingBox } from '@/services/map';

interface FerryRoute {
  id: string;
  coordinates: Coordinate[];
}

/** Returns the routes in `bounds`, from the device when offline, or null while there are none to draw. */
export function useFerryRoutes(bounds: BoundingBox): FerryRoute[] | null {
  return useMapData(
    'ferry-routes',
    bounds,
    async (bbox) => {
      const { routes } = await requestApi('get', '/ferries', { query: { bbox } });
      return routes.map(({ id, polyline }) => ({ id, polyline }));
    },
    (routes) => routes.map(({ id, polyline }) => ({ id, coordinates: decodePolyline(polyline) })),
  );
}
