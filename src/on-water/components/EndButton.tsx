import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { formatDuration, MINUTE_MS, SECOND_MS } from '@/time/durations';
import { COUNTDOWN_INTERVAL_MS, useNow } from '@/time/useNow';
import { applyOpacity, useTheme } from '@/ui/theme';
import { useIsNarrow } from '@/ui/useIsNarrow';
import { RideButton } from './RideButton';

const LONG_PRESS_DURATION_MS = SECOND_MS;
/** The fill shows how long to keep pressing, so it also runs under reduced motion. */
const FILL_TIMING = {
  duration: LONG_PRESS_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface EndButtonProps {
  /** Null unless a recording is running. */
  recordingStartMs: number | null;
  onEnd: () => void;
}

/** Ends the ride on a long press, so that a double tap or a bump cannot end the warnings. */
export function EndButton({ recordingStartMs, onEnd }: EndButtonProps): ReactElement {
  const theme = useTheme();
  const isNarrow = useIsNarrow();
  const nowMs = useNow(COUNTDOWN_INTERVAL_MS);
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const minuteCount = Math.floor(Math.max(0, nowMs - (recordingStartMs ?? nowMs)) / MINUTE_MS);
  const duration = formatDuration(minuteCount * MINUTE_MS).replaceAll(' ', '\u00A0');
  return (
    <RideButton
      isWide
      label="Hold to end"
      text={recordingStartMs === null ? 'Hold to end' : `Hold to end\u00A0· ${duration}`}
      icon={recordingStartMs === null || isNarrow ? undefined : 'stop'}
      iconColor="danger"
      delayLongPress={LONG_PRESS_DURATION_MS}
      onPressIn={() => progress.set(withTiming(1, FILL_TIMING))}
      onPressOut={() => progress.set(withTiming(0))}
      onLongPress={onEnd}
      accessibilityActions={[{ name: 'longpress', label: 'End the ride' }]}
      onAccessibilityAction={onEnd}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.fill,
          { backgroundColor: applyOpacity(theme.danger, 0.45) },
          fillStyle,
        ]}
      />
    </RideButton>
  );
}

const styles = StyleSheet.create({
  fill: { transformOrigin: 'left' },
});
