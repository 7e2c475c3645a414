import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { PlotterView } from '@/on-water/plotter-view';
import { useTheme } from '@/ui/theme';
import { METERS_PER_FOOT } from '@/units/conversions';
import { useUnitFormat, useUnits } from '@/units/useUnits';
import { PlotterLabel } from './PlotterLabel';

/** In feet or meters. */
const BAR_LENGTHS = [5000, 2000, 1000, 500, 300, 100, 50];
const MAX_BAR_WIDTH_PT = 110;
const INSET_PT = 8;

export function ScaleBar({ view }: { view: PlotterView }): ReactElement | null {
  const theme = useTheme();
  const { formatLength } = useUnitFormat();
  const metersPerUnit = useUnits().height === 'ft' ? METERS_PER_FOOT : 1;
  const lengthM = BAR_LENGTHS.map((length) => length * metersPerUnit).find(
    (candidateM) => candidateM / view.metersPerPoint <= MAX_BAR_WIDTH_PT,
  );
  if (lengthM === undefined) return null;

  const widthPt = lengthM / view.metersPerPoint;
  const x = view.clearArea.left + INSET_PT;
  const y = view.clearArea.bottom - INSET_PT;
  return (
    <>
      <Path
        d={`M${x} ${y - 5}v5h${widthPt}v-5`}
        fill="none"
        stroke={theme.labelSecondary}
        strokeWidth={1.5}
      />
      <PlotterLabel point={{ x: x + widthPt / 2, y: y - 14 }} color={theme.labelSecondary} fontSize={12}>
        {formatLength(lengthM).text}
      </PlotterLabel>
    </>
  );
}
