import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getVectorLength } from '@/on-water/geometry/vectors';
import type { Situation } from '@/on-water/situation';
import { formatStopwatch, SECOND_MS } from '@/time/durations';
import { Text } from '@/ui/Text';
import { useIsNarrow } from '@/ui/useIsNarrow';
import { METERS_PER_SECOND_PER_KNOT } from '@/units/conversions';
import { useUnitFormat, useUnits } from '@/units/useUnits';
import { MAX_RIDE_FONT_SCALE } from './ride-metrics';

interface ReadoutProps {
  label: string;
  reading: { value: string; unit: string } | null;
}

function Readout({ label, reading }: ReadoutProps): ReactElement {
  const isNarrow = useIsNarrow();
  const spokenValue = reading ? `${reading.value} ${reading.unit}`.trim() : 'none';
  return (
    <View accessible role="group" aria-label={`${label}: ${spokenValue}`} style={styles.readout}>
      <Text
        variant="caption"
        color="labelSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE}
      >
        {label}
      </Text>
      <Text
        variant={isNarrow ? 'heading' : 'hero'}
        weight="extraBold"
        color={reading ? 'label' : 'labelTertiary'}
        isTabular
        maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {reading?.value ?? '–'}
        {reading?.unit ? <Text color="labelSecondary" style={styles.unit}>{` ${reading.unit}`}</Text> : null}
      </Text>
    </View>
  );
}

/** `situation` is null while the boat's position is unknown. */
export function RideReadouts({ situation }: { situation: Situation | null }): ReactElement {
  const { formatHeight, formatSpeed } = useUnitFormat();
  const isNarrow = useIsNarrow();
  // A longer unit than kn leaves no room for a decimal.
  const speedFractionDigits = useUnits().speed === 'kn' ? 1 : 0;
  const meeting = situation?.wakeMeeting ?? null;
  return (
    <View style={styles.row}>
      <Readout
        label="Wake in"
        reading={meeting && { value: formatStopwatch(meeting.timeS * SECOND_MS), unit: '' }}
      />
      <Readout label={isNarrow ? 'Size' : 'Size there'} reading={meeting && formatHeight(meeting.heightM)} />
      <Readout
        label="Speed"
        reading={
          situation &&
          formatSpeed(
            getVectorLength(situation.boat.velocity) / METERS_PER_SECOND_PER_KNOT,
            speedFractionDigits,
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  readout: { flex: 1 },
  unit: { letterSpacing: 0 },
});
