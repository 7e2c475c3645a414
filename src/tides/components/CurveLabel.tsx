import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { type CurveScale, getX } from '@/tides/curve-geometry';
import { MINUTE_MS } from '@/time/durations';

const LABEL_WIDTH = 72;
/** Half the width of the widest text, "12:00 AM", and a margin. */
const TEXT_HALF_WIDTH = 30;
const FADE_DURATION_MS = 120;

/** The part of the curve that is on screen: `width` points centered on the cursor. */
export interface CurveViewport {
  positionMin: SharedValue<number>;
  width: number;
}

interface CurveLabelProps {
  timeMs: number;
  top: number;
  scale: CurveScale;
  viewport: CurveViewport;
  children: ReactNode;
}

/** Text centered on a time. It fades out at the chart's edge instead of being cut. */
export function CurveLabel({ timeMs, top, scale, viewport, children }: CurveLabelProps): ReactElement {
  const { positionMin, width } = viewport;
  const { pointsPerMs } = scale;
  const fadeStyle = useAnimatedStyle(() => {
    const edgeDistance = width / 2 - Math.abs(timeMs - positionMin.get() * MINUTE_MS) * pointsPerMs;
    return { opacity: withTiming(edgeDistance >= TEXT_HALF_WIDTH ? 1 : 0, { duration: FADE_DURATION_MS }) };
  });
  return (
    <Animated.View style={[styles.label, { left: getX(scale, timeMs) - LABEL_WIDTH / 2, top }, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', width: LABEL_WIDTH },
});
