import {
  skipToken,
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { isOfflineError } from '@/api/api-error';
import { requestApi, type Schemas } from '@/api/client';
import { queryPersister } from '@/api/query-client';
import type { paths } from '@/api/schema';
import { type Forecast, getOutlook, type Outlook } from '@/forecast/outlook';
import type { ForecastTarget, Prediction, UnsizedShip } from '@/forecast/prediction';
import { SECOND_MS } from '@/time/durations';
import { COUNTDOWN_INTERVAL_MS, useNow } from '@/time/useNow';
import { getFeedState } from '@/vessels/feed-state';

export const PREDICTIONS_QUERY_NAME = 'predictions';

const POLL_INTERVAL_MS = 15 * SECOND_MS;
const NO_PREDICTIONS: Prediction[] = [];
const NO_UNSIZED_SHIPS: UnsizedShip[] = [];

type PredictionsQuery = paths['/predictions']['get']['parameters']['query'];

/** A spot's settings travel as parameters, because the server does not store a signed-out user's spots. */
export function toPredictionsQuery(target: ForecastTarget): PredictionsQuery {
  const { lat, lon } = target;
  if (!('id' in target)) return { lat, lon };
  const { correction, arrivalOffsetMinutes, tideStationId } = target;
  const { minQuality, ...filters } = target.filters;
  return {
    lat,
    lon,
    correction,
    arrivalOffsetMinutes,
    ...filters,
    minWakeQuality: minQuality ?? undefined,
    minTideFt: filters.minTideFt ?? undefined,
    maxTideFt: filters.maxTideFt ?? undefined,
    tideStationId: tideStationId ?? undefined,
  };
}

export function getPredictionsQueryOptions(
  target: ForecastTarget | undefined,
): UseQueryOptions<Schemas['Forecast']> {
  const query = target && toPredictionsQuery(target);
  return {
    queryKey: [PREDICTIONS_QUERY_NAME, query],
    queryFn: query ? ({ signal }) => requestApi('get', '/predictions', { query, signal }) : skipToken,
    persister: target && 'id' in target ? queryPersister.persisterFn : undefined,
    refetchInterval: POLL_INTERVAL_MS,
  };
}

interface PredictionsResult extends Forecast {
  error: unknown;
  refetch: () => void;
}

/** Polls a target's forecast. It reads no clock, so it re-renders only when a request settles. */
export function usePredictions(
  target: ForecastTarget | undefined,
  { isPolling = true } = {},
): PredictionsResult {
  return toPredictionsResult(useQuery({ ...getPredictionsQueryOptions(target), subscribed: isPolling }));
}

/** As `usePredictions`, for each of `targets` in order. Targets with the same query share one request. */
export function usePredictionsOfTargets(
  targets: readonly ForecastTarget[],
  { isPolling = true } = {},
): PredictionsResult[] {
  const getKey = (target: ForecastTarget): string => JSON.stringify(toPredictionsQuery(target));
  const distinctTargets = uniqBy(targets, getKey);
  const results = useQueries({
    queries: distinctTargets.map(getPredictionsQueryOptions),
    subscribed: isPolling,
  });
  const keys = distinctTargets.map(getKey);
  return targets.flatMap((target) => results[keys.indexOf(getKey(target))] ?? []).map(toPredictionsResult);
}

function toPredictionsResult({
  data,
  error,
  dataUpdatedAt,
  refetch,
}: UseQueryResult<Schemas['Forecast']>): PredictionsResult {
  const errorState = isOfflineError(error) ? 'offline' : 'error';
  const feedState = data ? getFeedState(data) : null;
  return {
    state: error && feedState !== 'uncovered' ? errorState : (feedState ?? 'loading'),
    feedState,
    predictions: data?.predictions ?? NO_PREDICTIONS,
    unsizedShips: data?.unsizedShips ?? NO_UNSIZED_SHIPS,
    noWakeHint: data?.noWakeHint,
    pinHazard: data?.pinHazard,
    asOfMs: data?.asOf ? Date.parse(data.asOf) : null,
    receivedTimeMs: dataUpdatedAt,
    error,
    refetch: () => void refetch(),
  };
}

export type OutlookResult = Outlook & Pick<PredictionsResult, 'error' | 'refetch'>;

/** Follows the clock, so call it in the component that shows the countdown. */
export function useOutlook(
  target: ForecastTarget | undefined,
  options?: { isPolling: boolean },
): OutlookResult {
  const forecast = usePredictions(target, options);
  const nowMs = useNow(COUNTDOWN_INTERVAL_MS);
  return { ...getOutlook(forecast, nowMs), error: forecast.error, refetch: forecast.refetch };
}
