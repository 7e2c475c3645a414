import { clamp, isEqual } from 'es-toolkit';
import { Fragment, memo, type ReactElement } from 'react';
import { useLanes } from '@/map/hooks/useLanes';
import type { BoundingBox } from '@/services/map';
import { useServices } from '@/services/services';
import { applyOpacity, useTheme } from '@/ui/theme';

const LANE_WIDTH_M = 600;
const MAX_LANE_WIDTH_PT = 16;
const LANE_DASH_PATTERN = [7, 6] as const;

function LanesLayerContent({
  bounds,
  metersPerPoint,
}: {
  bounds: BoundingBox;
  metersPerPoint: number;
}): ReactElement {
  const theme = useTheme();
  const { Polyline } = useServices().map;
  const lanes = useLanes(bounds);
  const bandWidthPt = clamp(Math.round(LANE_WIDTH_M / metersPerPoint), 1, MAX_LANE_WIDTH_PT);

  return (
    <>
      {lanes?.map(({ id, coordinates }) => (
        <Fragment key={id}>
          <Polyline coordinates={coordinates} color={applyOpacity(theme.lane, 0.07)} width={bandWidthPt} />
          <Polyline
            coordinates={coordinates}
            color={applyOpacity(theme.lane, 0.5)}
            width={1}
            dashPattern={LANE_DASH_PATTERN}
          />
        </Fragment>
      ))}
    </>
  );
}

/** The shipping lanes, in the magenta of a paper chart. */
export const LanesLayer = memo(LanesLayerContent, isEqual);
