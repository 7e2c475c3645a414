import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { requestApi, type Schemas } from '@/api/client';
import type { Coordinate } from '@/geometry/coordinates';
import { decodePolyline } from '@/map/polyline';
import type { BoundingBox } from '@/services/map';
import { MINUTE_MS } from '@/time/durations';

type FerryMap = Schemas['FerryMap'];

export interface FerryRoute {
  id: string;
  coordinates: Coordinate[];
}

/** The query keeps the identity of a selection that a poll left equal, so the chart does not redraw. */
function useFerryMap<Selection>(
  bounds: BoundingBox,
  select: (ferryMap: FerryMap) => Selection,
): Selection | undefined {
  const bbox = bounds.join(',');
  return useQuery({
    queryKey: ['ferries', bbox],
    queryFn: ({ signal }) => requestApi('get', '/ferries', { query: { bbox }, signal }),
    select,
    placeholderData: keepPreviousData,
    staleTime: MINUTE_MS,
    refetchInterval: MINUTE_MS,
  }).data;
}

function selectRoutes({ routes }: FerryMap): FerryRoute[] {
  return routes.map(({ id, polyline }) => ({ id, coordinates: decodePolyline(polyline) }));
}

function selectDepartureTimes({ ferries }: FerryMap): Record<number, number> {
  return Object.fromEntries(
    ferries.map(({ mmsi, nextSailing }) => [mmsi, Date.parse(nextSailing.departureTime)]),
  );
}

const NO_ROUTES: FerryRoute[] = [];
const NO_DEPARTURE_TIMES = {};

export function useFerryRoutes(bounds: BoundingBox): FerryRoute[] {
  return useFerryMap(bounds, selectRoutes) ?? NO_ROUTES;
}

/** Returns the next departure of each ferry in `bounds`, in epoch milliseconds by MMSI. */
export function useNextSailings(bounds: BoundingBox): Partial<Record<number, number>> {
  return useFerryMap(bounds, selectDepartureTimes) ?? NO_DEPARTURE_TIMES;
}
