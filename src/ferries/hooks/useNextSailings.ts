import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { requestApi, type Schemas } from '@/api/client';
import type { BoundingBox } from '@/services/map';
import { MINUTE_MS } from '@/time/durations';

const NO_DEPARTURE_TIMES = {};

function selectDepartureTimes({ ferries }: Schemas['FerryMap']): Record<number, number> {
  return Object.fromEntries(
    ferries.map(({ mmsi, nextSailing }) => [mmsi, Date.parse(nextSailing.departureTime)]),
  );
}

/** Returns the next departure of each ferry in `bounds`, in epoch milliseconds by MMSI. Polls while `isActive`. */
export function useNextSailings(bounds: BoundingBox, isActive: boolean): Partial<Record<number, number>> {
  const bbox = bounds.join(',');
  const { data } = useQuery({
    queryKey: ['ferries', bbox],
    queryFn: ({ signal }) => requestApi('get', '/ferries', { query: { bbox }, signal }),
    select: selectDepartureTimes,
    placeholderData: keepPreviousData,
    staleTime: MINUTE_MS,
    refetchInterval: MINUTE_MS,
    subscribed: isActive,
  });
  return data ?? NO_DEPARTURE_TIMES;
}
