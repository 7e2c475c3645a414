import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stepper } from '@/alerts/components/Stepper';
import { formatTiming } from '@/ratings/rating-text';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

const MAX_LATE_MINUTES = 15;
/** Fits "15 min early", so that the buttons stay under the finger as the text changes. */
const VALUE_WIDTH = 100;
const CLEAR_HIT_SLOP = 12;

interface TimingRowProps {
  /** Null until the rider sets it. Negative if the wave was early. */
  lateMinutes: number | null;
  onChange: (lateMinutes: number | null) => void;
}

export function TimingRow({ lateMinutes, onChange }: TimingRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="row">First wave came</Text>
        {lateMinutes === null ? (
          <Text color="labelSecondary">Optional</Text>
        ) : (
          <Touchable aria-label="Clear the timing" hitSlop={CLEAR_HIT_SLOP} onPress={() => onChange(null)}>
            <Text color="accent">Clear</Text>
          </Touchable>
        )}
      </View>
      <Stepper
        label="the minutes late"
        value={lateMinutes ?? 0}
        valueText={formatTiming(lateMinutes)}
        valueWidth={VALUE_WIDTH}
        min={-MAX_LATE_MINUTES}
        max={MAX_LATE_MINUTES}
        // The first press of either button gives "On time".
        onChange={(minutes) => onChange(lateMinutes === null ? 0 : minutes)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 14,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 14,
  },
  text: { flexShrink: 1, alignItems: 'flex-start' },
});
