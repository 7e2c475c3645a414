import { minBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Polygon } from 'react-native-svg';
import { getVectorLength, getVectorMean, type Vector } from '@/on-water/geometry/vectors';
import { type PlotterView, toScreenPoint, toSvgPoints } from '@/on-water/plotter-view';
import { useTheme } from '@/ui/theme';
import { PlotterLabel } from './PlotterLabel';

/** Zoomed out further, the label would cover more than its band. */
const MAX_LABELED_METERS_PER_POINT = 9;

export function WaitBands({ view, bands }: { view: PlotterView; bands: Vector[][] }): ReactElement {
  const theme = useTheme();
  const nearestCenter = minBy(bands.map(getVectorMean), getVectorLength);
  return (
    <>
      {bands.map((band, index) => (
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
