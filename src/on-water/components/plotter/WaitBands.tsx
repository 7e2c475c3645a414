import { minBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Polygon } from 'react-native-svg';
import { getVectorLength, getVectorMean, type Vector } from '@/on-water/geometry/vectors';
import { type PlotterView, toScreenPoint, toSvgPoints } from '@/on-water/plotter-view';
import { useTheme } from '@/ui/theme';
import { PlotterLabel } from './PlotterLabel';

/** Zoomed out further, the label would cover more than its band. */
const MAX_LABELED_METERS_PER_POINT = 9;

/** Only the nearest band of the first wake is labeled. */
export function WaitBands({
  view,
  bandsByWake,
}: {
  view: PlotterView;
  bandsByWake: Vector[][][];
}): ReactElement {
  const theme = useTheme();
  const nearestCenter = minBy((bandsByWake[0] ?? []).map(getVectorMean), getVectorLength);
  return (
    <>
      {bandsByWake.flat().map((band, index) => (
        <Polygon
          key={index}
          points={toSvgPoints(view, band)}
          fill={theme.accent}
          fillOpacity={0.22}
          stroke={theme.accent}
          strokeDasharray="5 4"
          strokeWidth={1.25}
        />
      ))}
      {nearestCenter && view.metersPerPoint <= MAX_LABELED_METERS_PER_POINT && (
        <PlotterLabel point={toScreenPoint(view, nearestCenter)} color={theme.accent}>
          Wait here
        </PlotterLabel>
      )}
    </>
  );
}
