import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { CHART_HEIGHT, PLOT_HEIGHT } from '@/tides/chart-layout';
import { type CurveScale, getX, getY, sliceCurve } from '@/tides/curve-geometry';
import { type CurrentTimeline, getCurveValue, type TideDay, type TideTimeline } from '@/tides/tide-timeline';
import { HOUR_MS } from '@/time/durations';
import { useTheme } from '@/ui/theme';
import { CurveShape } from './CurveShape';

export interface TideDayProps {
  timeline: TideTimeline;
  day: TideDay;
  scale: CurveScale;
}

/** One day of the chart: night, curve, highs and lows, and the current along the baseline. */
export function TideDayPlot({ timeline, day, scale: chartScale }: TideDayProps): ReactElement {
  const theme = useTheme();
  const scale = { ...chartScale, startMs: day.startMs };
  // A mark near midnight is drawn by both days, each of which clips it to its own part.
  const isInView = (timeMs: number): boolean =>
    timeMs > day.startMs - HOUR_MS && timeMs < day.endMs + HOUR_MS;
  return (
    <Svg
      width={Math.round(getX(scale, day.endMs))}
      height={CHART_HEIGHT}
      style={[styles.plot, { left: Math.round(getX(chartScale, day.startMs)) }]}
    >
      <CurveShape
        curve={sliceCurve(timeline.heightsM, day.startMs, day.endMs)}
        scale={scale}
        baselineY={PLOT_HEIGHT}
        strokeWidth={2.5}
      >
        {getNights(day).map(([startMs, endMs]) => (
          <Rect
            key={startMs}
            x={getX(scale, startMs)}
            width={getX(scale, endMs) - getX(scale, startMs)}
            height={PLOT_HEIGHT}
            fill={theme.background}
            fillOpacity={0.5}
          />
        ))}
      </CurveShape>
      {timeline.extremes
        .filter(({ timeMs }) => isInView(timeMs))
        .map(({ timeMs, heightM }) => (
          <Circle key={timeMs} cx={getX(scale, timeMs)} cy={getY(scale, heightM)} r={3.5} fill={theme.tide} />
        ))}
      {timeline.current &&
        getFlows(timeline.current, day).map(({ startMs, endMs, isFlood }) => (
          <Line
            key={startMs}
            x1={getX(scale, startMs)}
            x2={getX(scale, endMs)}
            y1={PLOT_HEIGHT}
            y2={PLOT_HEIGHT}
            stroke={isFlood ? theme.tide : theme.coastline}
            strokeWidth={isFlood ? 3 : 1.5}
          />
        ))}
      {timeline.current?.slackTimesMs.filter(isInView).map((timeMs) => (
        <Path
          key={timeMs}
          d={`M${getX(scale, timeMs)} ${PLOT_HEIGHT - 6}l5.5 6l-5.5 6l-5.5 -6Z`}
          fill={theme.warning}
        />
      ))}
    </Svg>
  );
}

function getNights({ startMs, endMs, sunriseMs, sunsetMs, isPolarDay }: TideDay): [number, number][] {
  if (sunriseMs === null || sunsetMs === null) return isPolarDay ? [] : [[startMs, endMs]];
  // In a far northern summer the sun sets after midnight.
  return [
    [startMs, Math.max(startMs, sunriseMs)],
    [Math.min(sunsetMs, endMs), endMs],
  ];
}

/** Splits a day at its slacks. */
function getFlows(
  { slackTimesMs, speedsKn }: CurrentTimeline,
  day: TideDay,
): { startMs: number; endMs: number; isFlood: boolean }[] {
  const slacksMs = slackTimesMs.filter((timeMs) => timeMs > day.startMs && timeMs < day.endMs);
  return [day.startMs, ...slacksMs].map((startMs, index) => {
    const endMs = slacksMs[index] ?? day.endMs;
    return { startMs, endMs, isFlood: (getCurveValue(speedsKn, (startMs + endMs) / 2) ?? 0) > 0 };
  });
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', top: 0 },
});
