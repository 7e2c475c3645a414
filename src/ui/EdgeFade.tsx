import { type ReactElement, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useCardColor } from './Card';

interface EdgeFadeProps {
  /** The side on which the fade is opaque. */
  side: 'left' | 'right';
  /** Gives the size and position. */
  style: StyleProp<ViewStyle>;
}

/** Fades content into its card, so that a half-hidden number does not read as another number. */
export function EdgeFade({ side, style }: EdgeFadeProps): ReactElement {
  const color = useCardColor();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.fade, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={side === 'left' ? 0 : 1}
            x2={side === 'left' ? 1 : 0}
            y1={0}
            y2={0}
          >
            <Stop offset={0.15} stopColor={color} stopOpacity={1} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { pointerEvents: 'none' },
});
