import { type ReactElement, type ReactNode, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { createCurvePaths, type CurveScale } from '@/tides/curve-geometry';
import type { Curve } from '@/tides/tide-timeline';
import { useTheme } from '@/ui/theme';

interface CurveShapeProps {
  curve: Curve;
  scale: CurveScale;
  baselineY: number;
  strokeWidth: number;
  /** Drawn over the area and under the line. */
  children?: ReactNode;
}

/** The tide's line over its fading area, inside an `Svg`. */
export function CurveShape({
  curve,
  scale,
  baselineY,
  strokeWidth,
  children,
}: CurveShapeProps): ReactElement {
  const theme = useTheme();
  const gradientId = useId();
  const { line, area } = createCurvePaths(curve, scale, baselineY);
  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={scale.topY}
          x2={0}
          y2={baselineY}
        >
          <Stop offset={0} stopColor={theme.tide} stopOpacity={0.48} />
          <Stop offset={1} stopColor={theme.tide} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={area} fill={`url(#${gradientId})`} />
      {children}
      <Path d={line} fill="none" stroke={theme.tide} strokeWidth={strokeWidth} strokeLinejoin="round" />
    </>
  );
}
