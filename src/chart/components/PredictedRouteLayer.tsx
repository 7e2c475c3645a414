import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { requestApi } from '@/api/client';
import { useServices } from '@/services/services';
import { SECOND_MS } from '@/time/durations';
import { useTheme } from '@/ui/theme';

const ROUTE_POLL_INTERVAL_MS = 20 * SECOND_MS;
const ROUTE_DASH_PATTERN = [3, 5] as const;

/** Where the forecast expects a ship to go. */
export function PredictedRouteLayer({
  mmsi,
  isActive,
}: {
  mmsi: number;
  isActive: boolean;
}): ReactElement | null {
  const theme = useTheme();
  const { Polyline } = useServices().map;
  const { data } = useQuery({
    queryKey: ['predicted-route', mmsi],
    queryFn: ({ signal }) => requestApi('get', '/predicted-routes/{mmsi}', { path: { mmsi }, signal }),
    refetchInterval: ROUTE_POLL_INTERVAL_MS,
    subscribed: isActive,
  });
  if (!data || data.points.length < 2) return null;
  return (
    <Polyline coordinates={data.points} color={theme.accent} width={2} dashPattern={ROUTE_DASH_PATTERN} />
  );
}
