import type { ReactElement } from 'react';
import { G, Polyline } from 'react-native-svg';
import type { Coordinate } from '@/geometry/coordinates';
import { snapBounds } from '@/map/bounds';
import { Shoreline } from '@/map/components/Shoreline';
import { useLanes } from '@/map/hooks/useLanes';
import { getViewportBounds, getZoomForScale, projectCoordinate, type Viewport } from '@/map/projection';
import { getViewRadiusPt, type PlotterView } from '@/on-water/plotter-view';
import { useTheme } from '@/ui/theme';

function Lanes({ viewport }: { viewport: Viewport }): ReactElement {
  const theme = useTheme();
  const lanes = useLanes(snapBounds(getViewportBounds(viewport)));
  return (
    <G fill="none" stroke={theme.lane} strokeOpacity={0.6} strokeWidth={1.25} strokeDasharray="9 7">
      {lanes?.map(({ id, coordinates }) => (
        <Polyline
          key={id}
          points={coordinates
            .map((coordinate) => projectCoordinate(viewport, coordinate))
            .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
            .join(' ')}
        />
      ))}
    </G>
  );
}

/** Draws lanes and land in a north-up square around the boat, large enough to fill the screen at any rotation. */
export function PlotterChart({ view, center }: { view: PlotterView; center: Coordinate }): ReactElement {
  const radiusPt = getViewRadiusPt(view);
  const { x, y } = view.boatPoint;
  const viewport = {
    center,
    zoom: getZoomForScale(center, view.metersPerPoint),
    width: 2 * radiusPt,
    height: 2 * radiusPt,
  };
  return (
    <G transform={`translate(${x} ${y}) rotate(${-view.upBearingDeg}) translate(${-radiusPt} ${-radiusPt})`}>
      <Lanes viewport={viewport} />
      <Shoreline viewport={viewport} />
    </G>
  );
}
