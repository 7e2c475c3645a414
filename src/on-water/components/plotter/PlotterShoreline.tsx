import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import type { Coordinate } from '@/geometry/coordinates';
import { Shoreline } from '@/map/components/Shoreline';
import { getZoomForScale } from '@/map/projection';
import { getViewRadiusPt, type PlotterView } from '@/on-water/plotter-view';

/** Draws a north-up square around the boat, large enough to fill the screen however it is turned. */
export function PlotterShoreline({ view, center }: { view: PlotterView; center: Coordinate }): ReactElement {
  const radiusPt = getViewRadiusPt(view);
  const { x, y } = view.boatPoint;
  const zoom = getZoomForScale(center, view.metersPerPoint);
  return (
    <G transform={`translate(${x} ${y}) rotate(${-view.upBearingDeg}) translate(${-radiusPt} ${-radiusPt})`}>
      <Shoreline viewport={{ center, zoom, width: 2 * radiusPt, height: 2 * radiusPt }} />
    </G>
  );
}
