import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';
import type { Point } from '@/services/map';
import { useTheme } from '@/ui/theme';
import { FONTS } from '@/ui/typography';

interface PlotterLabelProps {
  point: Point;
  color: string;
  fontSize?: number;
  anchor?: 'start' | 'middle' | 'end';
  children: string;
}

/** Upright text at `point`, with a halo that keeps it readable over lines and hatching. */
export function PlotterLabel({
  point,
  color,
  fontSize = 14,
  anchor = 'middle',
  children,
}: PlotterLabelProps): ReactElement {
  const theme = useTheme();
  const layout = {
    x: point.x,
    y: point.y + fontSize * 0.36,
    fontSize,
    fontFamily: FONTS.bold,
    textAnchor: anchor,
  } as const;
  return (
    <>
      <SvgText
        {...layout}
        fill={theme.water}
        stroke={theme.water}
        strokeWidth={5}
        strokeLinejoin="round"
        opacity={0.9}
      >
        {children}
      </SvgText>
      <SvgText {...layout} fill={color}>
        {children}
      </SvgText>
    </>
  );
}
