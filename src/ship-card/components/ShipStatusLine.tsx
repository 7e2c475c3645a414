import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAge, SECOND_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';
import { preventLineBreaks } from '@/ui/line-breaks';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { type Vessel, VESSEL_COLORS } from '@/vessels/vessel';
import { VESSEL_TYPE_LABELS } from '@/vessels/vessel-labels';

/** The ship's type, in its color on the chart, and the age of its position. */
export function ShipStatusLine({ vessel, isGrayed }: { vessel: Vessel; isGrayed: boolean }): ReactElement {
  const theme = useTheme();
  const age = formatAge(useNow(SECOND_MS) - Date.parse(vessel.updatedAt));
  const dotColor = theme[isGrayed ? 'inactiveVessel' : VESSEL_COLORS[vessel.type]];

  return (
    <View style={styles.line}>
      <View style={[styles.dot, { backgroundColor: dotColor }]} />
      <Text color={isGrayed ? 'warning' : 'labelSecondary'} style={styles.text}>
        {VESSEL_TYPE_LABELS[vessel.type]} · {isGrayed ? 'last seen' : 'updated'} {preventLineBreaks(age)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  text: { flex: 1 },
});
