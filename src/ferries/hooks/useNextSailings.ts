import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { requestApi, type Schemas } from '@/api/client';
import type { BoundingBox } from '@/services/map';
import { MINUTE_MS } from '@/time/durations';

export interface NextSailing {
  departureMs: number;
  destination: string;
}

export type NextSailingsByMmsi = Partial<Record<number, NextSailing>>;

const NO_SAILINGS = {};

function selectNextSailings({ ferries }: Schemas['FerryMap']): NextSailingsByMmsi {
  return Object.fromEntries(
    ferries.map(({ mmsi, nextSailing: { departureTime, destination } }) => [
      mmsi,
      { departureMs: Date.parse(departureTime), destination },
    ]),
  );
}

/** Returns the next sailing of each ferry in `bounds`. Polls while `isActive`. */
export function useNextSailings(bounds: BoundingBox, isActive: boolean): NextSailingsByMmsi {
  const bbox = bounds.join(',');
  const { data } = useQuery({
    queryKey: ['ferries', bbox],
    queryFn: ({ signal }) => requestApi('get', '/ferries', { query: { bbox }, signal }),
    select: selectNextSailings,
    placeholderData: keepPreviousData,
    staleTime: MINUTE_MS,
    refetchInterval: MINUTE_MS,
    subscribed: isActive,
  });
  return data ?? NO_SAILINGS;
}
