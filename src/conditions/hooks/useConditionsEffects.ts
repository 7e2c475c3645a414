import { useQueries } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useEffect } from 'react';
import { useSnapshot } from 'valtio';
import { deleteCachedResponses } from '@/api/query-client';
import { spotsState } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { createTidesQuery, TIDES_QUERY_NAME } from '@/tides/hooks/useTides';
import { HOUR_MS } from '@/time/durations';
import { createWindQuery, WIND_QUERY_NAME } from '@/wind/hooks/useWind';

const BACKGROUND_WIND_INTERVAL_MS = HOUR_MS;

/** Keeps the tide and wind of every saved spot on the device, whether or not a screen shows it. */
export function useConditionsEffects(): void {
  const { spots, ownerId } = useSnapshot(spotsState);
  // Two spots can share a position, and a query may be listed only once.
  useQueries({
    queries: uniqBy(spots, ({ lat, lon, tideStationId }) => `${lat},${lon},${tideStationId}`).map((spot) => ({
      ...createTidesQuery(spot),
      notifyOnChangeProps: [],
    })),
  });
  useQueries({
    queries: uniqBy(spots, ({ lat, lon }) => `${lat},${lon}`).map((spot) => ({
      ...createWindQuery(spot),
      staleTime: BACKGROUND_WIND_INTERVAL_MS,
      refetchInterval: BACKGROUND_WIND_INTERVAL_MS,
      notifyOnChangeProps: [],
    })),
  });

  // Only at start and on a change of owner, so that an undone deletion still has its tide offline.
  useEffect(() => void deleteUnusedResponses(spotsState.spots), [ownerId]);
}

async function deleteUnusedResponses(spots: readonly Spot[]): Promise<void> {
  await deleteCachedResponses(
    TIDES_QUERY_NAME,
    // The nearest station's tide is the fallback while a chosen station's cannot be downloaded.
    spots
      .flatMap((spot) => [spot, { ...spot, tideStationId: null }])
      .map((target) => createTidesQuery(target).queryKey),
  );
  await deleteCachedResponses(
    WIND_QUERY_NAME,
    spots.map((spot) => createWindQuery(spot).queryKey),
  );
}
