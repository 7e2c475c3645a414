import { clamp } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { fitHeights, getX, getY, sliceCurve } from '@/tides/curve-geometry';
import { getCurveValue, type TideTimeline } from '@/tides/tide-timeline';
import { DAY_MS, HOUR_MS } from '@/time/durations';
import { useTheme } from '@/ui/theme';
import { CurveShape } from './CurveShape';

const PAST_DURATION_MS = 10 * HOUR_MS;

interface MiniTideCurveProps {
  timeline: TideTimeline;
  nowMs: number;
  /** Multiplies the stroke, the dot and the least height. */
  scale?: number;
}

/** The 24 hours around now, with a dot on the present. It fills the space that its parent has left. */
export function MiniTideCurve({ timeline, nowMs, scale = 1 }: MiniTideCurveProps): ReactElement {
  const theme = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const startMs = clamp(nowMs - PAST_DURATION_MS, timeline.startMs, timeline.endMs - DAY_MS);
  const curve = sliceCurve(timeline.heightsM, startMs, startMs + DAY_MS);
  const curveScale = {
    startMs,
    pointsPerMs: width / DAY_MS,
    ...fitHeights(curve.values, 8 * scale, height - 12 * scale),
  };
  const heightM = getCurveValue(curve, nowMs);
  return (
    <View
      aria-hidden
      style={{ flexGrow: 1, minHeight: 60 * scale }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <CurveShape
            curve={curve}
            scale={curveScale}
            baselineY={height}
            strokeWidth={2 * Math.sqrt(scale)}
          />
          {heightM !== null && (
            <Circle
              cx={getX(curveScale, nowMs)}
              cy={getY(curveScale, heightM)}
              r={4.5 * scale}
              fill={theme.label}
              stroke={theme.background}
              strokeWidth={2 * scale}
            />
          )}
        </Svg>
      )}
    </View>
  );
}
