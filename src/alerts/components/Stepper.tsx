import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/services/services';
import { RADII } from '@/ui/metrics';
import { RoundButton } from '@/ui/RoundButton';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

/** At a larger scale, a value such as "-1.20 m" leaves a 320 pt row no room for its title. */
const MAX_VALUE_FONT_SCALE = 1.25;

interface StepperProps {
  /** Completes the buttons' labels: "Raise the daily limit". */
  label: string;
  value: number;
  valueText: string;
  /** The least width of `valueText`. */
  valueWidth?: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  valueText,
  valueWidth = 28,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactElement {
  const theme = useTheme();
  const { haptics } = useServices();

  function addSteps(stepCount: number): void {
    haptics.playEffect('selection');
    onChange(clamp((Math.round(value / step) + stepCount) * step, min, max));
  }

  return (
    <View style={[styles.stepper, { backgroundColor: theme.surfaceRaised }]}>
      <RoundButton
        variant="plain"
        icon="remove"
        label={`Lower ${label}`}
        accessibilityValue={{ text: valueText }}
        disabled={value <= min}
        onPress={() => addSteps(-1)}
      />
      <Text
        variant="row"
        align="center"
        isTabular
        maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
        style={{ minWidth: valueWidth }}
      >
        {valueText}
      </Text>
      <RoundButton
        variant="plain"
        icon="add"
        label={`Raise ${label}`}
        accessibilityValue={{ text: valueText }}
        disabled={value >= max}
        onPress={() => addSteps(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The buttons are taller than a row's text, and would otherwise make this row taller than its neighbors.
  stepper: { marginVertical: -4, flexDirection: 'row', alignItems: 'center', borderRadius: RADII.pill },
});
