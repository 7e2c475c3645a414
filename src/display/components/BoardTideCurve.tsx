import { clamp, range } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';
import { useBoardLayout } from '@/display/hooks/useBoardLayout';
import { CurveShape } from '@/tides/components/CurveShape';
import { fitHeights, getX, getY, sliceCurve } from '@/tides/curve-geometry';
import type { TideTimeline } from '@/tides/tide-timeline';
import { DAY_MS, HOUR_MS } from '@/time/durations';
import { formatLocalTime } from '@/time/time-zones';
import { useTheme } from '@/ui/theme';
import { FONTS } from '@/ui/typography';

const PAST_DURATION_MS = 3 * HOUR_MS;
const LANDSCAPE_TICK_INTERVAL_HOURS = 3;
const PORTRAIT_TICK_INTERVAL_HOURS = 6;
/** Least distance between the centers of two labels. */
const MIN_LABEL_SPACING = 72;
/** Least distance from the center of a label to an edge. */
const MIN_LABEL_MARGIN = 50;
const AXIS_HEIGHT = 50;
const CURVE_MARGIN = 30;

interface BoardTideCurveProps {
  timeline: TideTimeline;
  nowMs: number;
  heightM: number;
}

/** 24 h of tide over a time axis. It fills its parent, and the board's text gives a screen reader its values. */
export function BoardTideCurve({ timeline, nowMs, heightM }: BoardTideCurveProps): ReactElement {
  const theme = useTheme();
  const { isLandscape, scale } = useBoardLayout();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { timeZone } = timeline;

  const startMs = clamp(nowMs - PAST_DURATION_MS, timeline.startMs, timeline.endMs - DAY_MS);
  const curve = sliceCurve(timeline.heightsM, startMs, startMs + DAY_MS);
  const axisY = height - AXIS_HEIGHT * scale;
  const curveScale = {
    startMs,
    pointsPerMs: width / DAY_MS,
    ...fitHeights(curve.values, CURVE_MARGIN * scale, axisY - CURVE_MARGIN * scale),
  };
  const nowX = getX(curveScale, nowMs);
  const nowY = getY(curveScale, heightM);

  const intervalHours = isLandscape ? LANDSCAPE_TICK_INTERVAL_HOURS : PORTRAIT_TICK_INTERVAL_HOURS;
  const ticks = range(Math.ceil(startMs / HOUR_MS) * HOUR_MS, startMs + DAY_MS, HOUR_MS)
    .filter((timeMs) => Number(formatLocalTime(timeMs, timeZone, 'H')) % intervalHours === 0)
    .map((timeMs) => ({ timeMs, x: getX(curveScale, timeMs) }))
    .filter(
      ({ x }) =>
        Math.abs(x - nowX) > MIN_LABEL_SPACING * scale && Math.min(x, width - x) > MIN_LABEL_MARGIN * scale,
    );
  const labelProps = { y: height - 18 * scale, fontSize: 22 * scale, textAnchor: 'middle' } as const;

  return (
    <View aria-hidden style={styles.frame} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {ticks.map(({ timeMs, x }) => (
            <G key={timeMs}>
              <Line x1={x} x2={x} y2={axisY} stroke={theme.separator} />
              <SvgText {...labelProps} x={x} fontFamily={FONTS.regular} fill={theme.labelSecondary}>
                {formatLocalTime(timeMs, timeZone, 'h A')}
              </SvgText>
            </G>
          ))}
          <CurveShape curve={curve} scale={curveScale} baselineY={axisY} strokeWidth={4 * scale} />
          <Line x1={nowX} x2={nowX} y1={nowY} y2={axisY} stroke={theme.label} strokeWidth={2 * scale} />
          <Circle
            cx={nowX}
            cy={nowY}
            r={12 * scale}
            fill={theme.label}
            stroke={theme.background}
            strokeWidth={5 * scale}
          />
          <SvgText {...labelProps} x={nowX} fontFamily={FONTS.bold} fill={theme.label}>
            Now
          </SvgText>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
