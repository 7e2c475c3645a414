import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

const SIZE = 22;

/** A wake's position in the order of arrival, which its meet point on the plotter also shows. */
export function WakeNumber({ number, isBest }: { number: number; isBest: boolean }): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.circle, { borderColor: theme.accent }, isBest && { backgroundColor: theme.accent }]}>
      {/* The digit is part of a fixed drawing, and its row's label gives a screen reader the wake. */}
      <Text variant="footnote" weight="bold" color={isBest ? 'onAccent' : 'accent'} allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
