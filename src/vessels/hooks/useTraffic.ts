import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { isOfflineError } from '@/api/api-error';
import { requestApi, type Schemas } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { readMapCache, writeMapCache } from '@/map/map-cache';
import type { BoundingBox } from '@/services/map';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';
import { COUNTDOWN_INTERVAL_MS, useClockValue } from '@/time/useNow';
import { type FeedState, getFeedState } from '@/vessels/feed-state';
import type { Vessel } from '@/vessels/vessel';

const POLL_INTERVAL_MS = 10 * SECOND_MS;
/** A response older than this, as after time in the background, is drawn grayed until the next one. */
const CURRENT_AGE_MS = 90 * SECOND_MS;
const SNAPSHOT_CACHE_KEY = 'vessels';
const SNAPSHOT_QUERY_KEY = ['last-vessels'];
const NO_VESSELS: readonly Vessel[] = [];

interface Snapshot extends Readonly<Schemas['VesselList']> {
  bbox: string;
  receivedAtMs: number;
}

type PollResult = { snapshot: Snapshot; failure: null } | { snapshot: null; failure: 'offline' | 'failed' };

export interface Traffic {
  /** `outdated` is an old response while the next request is pending. */
  status: FeedState | 'loading' | 'outdated' | 'offline' | 'failed';
  vessels: readonly Vessel[];
  /** False when `vessels` are the last ones seen, which the chart grays and does not move. */
  isCurrent: boolean;
  receivedAtMs: number;
  /** Time of the newest fix. */
  asOfMs: number | null;
  retry: () => void;
}

function getSaveKey({ bbox, receivedAtMs }: Snapshot): string {
  return `${bbox}/${Math.floor(receivedAtMs / MINUTE_MS)}`;
}

/** Writes to the device once a minute for one area, which spares the storage of a wall display. */
function saveSnapshot(snapshot: Snapshot): void {
  const previous = queryClient.getQueryData<Snapshot | null>(SNAPSHOT_QUERY_KEY);
  queryClient.setQueryData(SNAPSHOT_QUERY_KEY, snapshot);
  if (!previous || getSaveKey(previous) !== getSaveKey(snapshot))
    void writeMapCache(SNAPSHOT_CACHE_KEY, snapshot);
}

/** Resolves with the failure in place of rejecting, since a query forgets its error during each retry and the banner would blink. */
async function pollVessels(bbox: string): Promise<PollResult> {
  try {
    const snapshot = {
      ...(await requestApi('get', '/vessels', { query: { bbox } })),
      bbox,
      receivedAtMs: Date.now(),
    };
    if (getFeedState(snapshot) !== 'uncovered') saveSnapshot(snapshot);
    return { snapshot, failure: null };
  } catch (error) {
    return { snapshot: null, failure: isOfflineError(error) ? 'offline' : 'failed' };
  }
}

/** Polls the ships in `bounds` while `isActive` and the app is in the foreground. Without a response it gives the last ships seen. */
export function useTraffic(bounds: BoundingBox | null, isActive: boolean): Traffic {
  const bbox = bounds?.join(',') ?? '';
  const poll = useQuery({
    queryKey: ['vessels', bbox],
    queryFn: () => pollVessels(bbox),
    enabled: bounds !== null,
    subscribed: isActive,
    placeholderData: keepPreviousData,
    staleTime: CURRENT_AGE_MS,
    gcTime: POLL_INTERVAL_MS,
    refetchInterval: POLL_INTERVAL_MS,
    refetchOnMount: 'always',
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
  });
  const lastSeen = useQuery({
    queryKey: SNAPSHOT_QUERY_KEY,
    queryFn: () => readMapCache<Snapshot>(SNAPSHOT_CACHE_KEY),
    staleTime: Infinity,
  });

  const latest = poll.data?.snapshot ?? lastSeen.data;
  const isOutdated = useClockValue(
    COUNTDOWN_INTERVAL_MS,
    (nowMs) => nowMs - (latest?.receivedAtMs ?? nowMs) > CURRENT_AGE_MS,
  );
  const current = isOutdated ? null : poll.data?.snapshot;
  const snapshot = current ?? lastSeen.data;
  return {
    status: current ? getFeedState(current) : (poll.data?.failure ?? (isOutdated ? 'outdated' : 'loading')),
    vessels: snapshot?.vessels ?? NO_VESSELS,
    isCurrent: Boolean(current),
    receivedAtMs: snapshot?.receivedAtMs ?? 0,
    asOfMs: snapshot?.asOf ? Date.parse(snapshot.asOf) : null,
    retry: () => void poll.refetch(),
  };
}
