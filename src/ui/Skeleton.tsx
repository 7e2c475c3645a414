import { type ReactElement, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { applyOpacity, useTheme } from './theme';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

/** A pulsing block in place of content that is loading. Reanimated stops the pulse under reduced motion. */
export function Skeleton({ width = '100%', height, radius = 8 }: SkeletonProps): ReactElement {
  const theme = useTheme();
  // Translucent, so that it shows on the page, on a card and on a raised card alike.
  const backgroundColor = applyOpacity(theme.coastline, 0.45);
  const opacity = useSharedValue(0.9);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[{ width, height, borderRadius: radius, backgroundColor }, pulseStyle]}
    />
  );
}
