import type { ReactElement } from 'react';
import { usePredictedRoute } from '@/chart/hooks/usePredictedRoute';
import { useServices } from '@/services/services';
import { useTheme } from '@/ui/theme';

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
  const route = usePredictedRoute(mmsi, isActive);
  if (!route) return null;
  return <Polyline coordinates={route} color={theme.accent} width={2} dashPattern={ROUTE_DASH_PATTERN} />;
}
