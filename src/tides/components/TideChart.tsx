import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { cancelAnimation, clamp, useAnimatedStyle, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Spot } from '@/spots/spot';
import { CHART_HEIGHT, createChartScale, PLOT_HEIGHT } from '@/tides/chart-layout';
import { getX, getY } from '@/tides/curve-geometry';
import type { TideCursor } from '@/tides/hooks/useTideCursor';
import { getCurveValue, type TideTimeline } from '@/tides/tide-timeline';
import { MINUTE_MS } from '@/time/durations';
import { applyOpacity, useTheme } from '@/ui/theme';
import { TideCursorControl } from './TideCursorControl';
import { TideDays } from './TideDays';
import { TideMarks } from './TideMarks';

const KNOB_SIZE = 16;
/** A drag counts as sideways after this many points, and as the page's scroll if it first goes as far up or down. */
const DRAG_THRESHOLD = 8;

interface TideChartProps {
  spot: Spot;
  timeline: TideTimeline;
  cursor: TideCursor;
}

/** The tide curve, which slides under a fixed cursor by drag, fling or tap. */
export function TideChart({ spot, timeline, cursor }: TideChartProps): ReactElement {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const scale = createChartScale(timeline, width);
  const { positionMin, startScrubbing, glideTo } = cursor;
  const { heightsM } = timeline;
  const pointsPerMin = scale.pointsPerMs * MINUTE_MS;
  const firstMin = timeline.startMs / MINUTE_MS;
  const lastMin = timeline.endMs / MINUTE_MS;

  const pan = Gesture.Pan()
    .withTestId('tide-pan')
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => {
      'worklet';
      cancelAnimation(positionMin);
      scheduleOnRN(startScrubbing);
    })
    .onChange(({ changeX }) => {
      'worklet';
      positionMin.set(clamp(positionMin.get() - changeX / pointsPerMin, firstMin, lastMin));
    })
    .onEnd(({ velocityX }) => {
      'worklet';
      positionMin.set(withDecay({ velocity: -velocityX / pointsPerMin, clamp: [firstMin, lastMin] }));
    });
  const tap = Gesture.Tap()
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x }, isRecognized) => {
      'worklet';
      if (isRecognized)
        scheduleOnRN(glideTo, (positionMin.get() + (x - width / 2) / pointsPerMin) * MINUTE_MS);
    });

  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.round(width / 2 - getX(scale, positionMin.get() * MINUTE_MS)) }],
  }));
  const knobStyle = useAnimatedStyle(() => {
    const heightM = getCurveValue(heightsM, positionMin.get() * MINUTE_MS) ?? 0;
    return { transform: [{ translateY: getY(scale, heightM) - KNOB_SIZE / 2 }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        testID="tide-chart"
        collapsable={false}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <View aria-hidden style={styles.plot}>
            <View style={[styles.cursorLine, { backgroundColor: applyOpacity(theme.label, 0.3) }]} />
            <Animated.View style={[styles.strip, { width: getX(scale, timeline.endMs) }, stripStyle]}>
              <TideDays timeline={timeline} scale={scale} cursor={cursor} width={width} />
              <TideMarks spot={spot} timeline={timeline} scale={scale} />
            </Animated.View>
            <Animated.View
              style={[
                styles.knob,
                { backgroundColor: theme.label, borderColor: theme.background },
                knobStyle,
              ]}
            />
          </View>
        )}
        <TideCursorControl timeline={timeline} cursor={cursor} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, overflow: 'hidden' },
  plot: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
  strip: { position: 'absolute', left: 0, height: CHART_HEIGHT },
  cursorLine: { width: 1, height: PLOT_HEIGHT },
  knob: {
    position: 'absolute',
    top: 0,
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: KNOB_SIZE / 2,
    borderWidth: 2,
  },
});
