import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { describeQuality, getQualityLevel, MAX_QUALITY } from '@/forecast/quality';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

const RING = { cx: 50, cy: 50, r: 45.5, strokeWidth: 9, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const SWEEP_TIMING = { duration: 500, easing: Easing.out(Easing.cubic) };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Sweeps to each new quality. Reanimated skips the sweep under reduced motion. */
function QualityArc({ quality, color }: { quality: number; color: string }): ReactElement {
  const filledFraction = useSharedValue(0);
  useEffect(
    () => filledFraction.set(withTiming(quality / MAX_QUALITY, SWEEP_TIMING)),
    [filledFraction, quality],
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - filledFraction.get()),
  }));
  return (
    <AnimatedCircle
      {...RING}
      stroke={color}
      strokeLinecap="round"
      strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
      transform="rotate(-90 50 50)"
      animatedProps={animatedProps}
    />
  );
}

/** The text is sized to the ring and not to the system's text size. The label gives both values to a screen reader. */
export function QualityRing({ quality, size = 64 }: { quality: number; size?: number }): ReactElement {
  const theme = useTheme();
  const { label, color } = getQualityLevel(quality);
  return (
    <View
      accessible
      role="img"
      aria-label={describeQuality(quality)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={theme.separator} />
        {quality > 0 && <QualityArc quality={quality} color={theme[color]} />}
      </Svg>
      <Text
        weight="extraBold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.42 }}
      >
        {quality}
      </Text>
      <Text
        weight="bold"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.17, lineHeight: size * 0.2 }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
