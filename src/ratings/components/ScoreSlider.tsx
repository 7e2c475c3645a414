import Slider from '@react-native-community/slider';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getQualityLevel, MAX_QUALITY } from '@/forecast/quality';
import { useServices } from '@/services/services';
import { MIN_TOUCH_SIZE } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

/** Without these, a screen reader speaks the position as a percentage. */
const SPOKEN_SCORES = range(MAX_QUALITY + 1).map(String);

interface ScoreSliderProps {
  label: string;
  minLabel: string;
  maxLabel: string;
  value: number;
  onChange: (value: number) => void;
}

export function ScoreSlider({ label, minLabel, maxLabel, value, onChange }: ScoreSliderProps): ReactElement {
  const theme = useTheme();
  const { haptics } = useServices();
  const { color } = getQualityLevel(value);
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.line}>
        <Text variant="row">{label}</Text>
        <Text variant="heading" color={color} isTabular>
          {value}
        </Text>
      </View>
      <Slider
        accessibilityLabel={label}
        aria-valuemin={0}
        aria-valuemax={MAX_QUALITY}
        aria-valuenow={value}
        accessibilityUnits="points"
        accessibilityIncrements={SPOKEN_SCORES}
        tapToSeek
        minimumValue={0}
        maximumValue={MAX_QUALITY}
        step={1}
        value={value}
        minimumTrackTintColor={theme[color]}
        maximumTrackTintColor={theme.coastline}
        thumbTintColor={theme.label}
        style={styles.slider}
        onValueChange={(nextValue) => {
          if (nextValue === value) return;
          haptics.playEffect('selection');
          onChange(nextValue);
        }}
      />
      <View style={styles.line}>
        <Text variant="footnote" color="labelSecondary">
          {minLabel}
        </Text>
        <Text variant="footnote" color="labelSecondary">
          {maxLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 16, paddingVertical: 10 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  slider: { height: MIN_TOUCH_SIZE },
});
