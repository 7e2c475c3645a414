import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { isOfflineError } from '@/api/api-error';
import { requestApi, type Schemas } from '@/api/client';
import { queryPersister } from '@/api/query-client';
import type { Spot } from '@/spots/spot';
import { describeTide, getTideReading, type TideReading } from '@/tides/tide-reading';
import { getCurveValue, type TideTimeline, toTideTimeline } from '@/tides/tide-timeline';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';
import { useUnitFormat } from '@/units/useUnits';

export const TIDES_QUERY_NAME = 'tides';

/** Predictions do not change. A refresh only moves the 30 days on. */
const REFRESH_INTERVAL_MS = 6 * HOUR_MS;

export type TideTarget = Pick<Spot, 'lat' | 'lon' | 'tideStationId'>;

export function createTidesQuery({ lat, lon, tideStationId }: TideTarget): UseQueryOptions<Schemas['Tides']> {
  const query = { lat, lon, stationId: tideStationId ?? undefined };
  return {
    queryKey: [TIDES_QUERY_NAME, query],
    queryFn: ({ signal }) => requestApi('get', '/tides', { query, signal }),
    persister: queryPersister.persisterFn,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: ({ state }) => (state.error ? MINUTE_MS : REFRESH_INTERVAL_MS),
  };
}

export interface TidesResult {
  /** `undefined` until there is a response, `null` when no station is in range. */
  timeline: TideTimeline | null | undefined;
  error: unknown;
  refetch: () => void;
}

/** Returns a spot's tide from the device or the server. It does not follow the clock. */
export function useTides(spot: TideTarget): TidesResult {
  const { data, error, refetch } = useQuery({ ...createTidesQuery(spot), select: toTideTimeline });
  return { timeline: data, error, refetch: () => void refetch() };
}

export interface PresentTide extends TidesResult {
  nowMs: number;
  reading: TideReading | null;
  /** Why there is no reading, in riders' words. `null` with a reading and while loading. */
  problem: string | null;
}

/** Follows the clock by the minute. */
export function usePresentTide(spot: TideTarget): PresentTide {
  const tides = useTides(spot);
  const nowMs = useNow(MINUTE_MS);
  const reading = tides.timeline ? getTideReading(tides.timeline, nowMs) : null;
  return { ...tides, nowMs, reading, problem: reading ? null : describeProblem(tides) };
}

function describeProblem({ timeline, error }: TidesResult): string | null {
  if (timeline === null) return 'No tide station nearby';
  if (isOfflineError(error)) return 'No tide saved';
  return error || timeline ? 'Tide unavailable' : null;
}

/** Returns "Tide 4.8 ft and rising · high at 5:18 PM", or `null` without a reading. */
export function useTideDescription(spot: TideTarget): string | null {
  const { timeline, reading } = usePresentTide(spot);
  const format = useUnitFormat();
  return timeline && reading ? describeTide(reading, timeline.timeZone, format) : null;
}

/** Returns a function from a time to the tide height in meters, which is `null` where unknown. */
export function useTideHeightAt(spot: TideTarget): (timeMs: number) => number | null {
  const { timeline } = useTides(spot);
  return (timeMs) => (timeline ? getCurveValue(timeline.heightsM, timeMs) : null);
}
