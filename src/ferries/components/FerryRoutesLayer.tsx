import type { ReactElement } from 'react';
import { useFerryRoutes } from '@/ferries/hooks/useFerryRoutes';
import type { BoundingBox } from '@/services/map';
import { useServices } from '@/services/services';
import { applyOpacity, useTheme } from '@/ui/theme';

const DOT_PATTERN = [2, 5] as const;

/** The ferry routes, dotted as on a paper chart. */
export function FerryRoutesLayer({ bounds }: { bounds: BoundingBox }): ReactElement {
  const { Polyline } = useServices().map;
  const color = applyOpacity(useTheme().ferry, 0.7);
  const routes = useFerryRoutes(bounds);
  return (
    <>
      {routes?.map(({ id, coordinates }) => (
        <Polyline key={id} coordinates={coordinates} color={color} width={1.5} dashPattern={DOT_PATTERN} />
      ))}
    </>
  );
}
