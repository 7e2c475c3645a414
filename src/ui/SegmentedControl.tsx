import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Choice } from './Choice';
import { MIN_TOUCH_SIZE, RADII } from './metrics';
import { Text } from './Text';
import { useTheme } from './theme';

const TRACK_PADDING = 3;
const SLIDE_DURATION_MS = 180;
/** The segments share one row, whatever the text size. */
const MAX_FONT_SCALE = 1.3;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The thumb slides to the selection. Reanimated moves it at once under reduced motion. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const theme = useTheme();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const segmentPercent = 100 / options.length;
  const thumbIndex = useDerivedValue(() => withTiming(selectedIndex, { duration: SLIDE_DURATION_MS }));
  const thumbStyle = useAnimatedStyle(() => ({ left: `${thumbIndex.get() * segmentPercent}%` }));
  return (
    <View style={[styles.track, { backgroundColor: theme.background, borderColor: theme.surfaceRaised }]}>
      <View role="radiogroup" aria-label={label} style={styles.segments}>
        {selectedIndex >= 0 && (
          <Animated.View
            style={[
              styles.thumb,
              { width: `${segmentPercent}%`, backgroundColor: theme.separator },
              thumbStyle,
            ]}
          />
        )}
        {options.map((option, index) => (
          <Choice
            key={option.label}
            isSelected={index === selectedIndex}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <Text
              weight="semibold"
              align="center"
              color={index === selectedIndex ? 'label' : 'labelSecondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Choice>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { paddingHorizontal: TRACK_PADDING - 1, borderWidth: 1, borderRadius: RADII.tile },
  // The vertical padding is here, since a child's `hitSlop` does not extend past its parent.
  segments: { flexDirection: 'row', paddingVertical: TRACK_PADDING - 1 },
  thumb: {
    position: 'absolute',
    top: TRACK_PADDING - 1,
    bottom: TRACK_PADDING - 1,
    borderRadius: RADII.tile - TRACK_PADDING,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    paddingHorizontal: 4,
    justifyContent: 'center',
  },
});
