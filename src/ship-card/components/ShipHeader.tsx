import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAge, SECOND_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';
import { RoundButton } from '@/ui/RoundButton';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { type Vessel, VESSEL_COLORS } from '@/vessels/vessel';
import { formatVesselName, VESSEL_TYPE_LABELS } from '@/vessels/vessel-labels';

interface ShipHeaderProps {
  vessel: Vessel;
  isGreyed: boolean;
  onClose: () => void;
}

export function ShipHeader({ vessel, isGreyed, onClose }: ShipHeaderProps): ReactElement {
  const theme = useTheme();
  const age = formatAge(useNow(SECOND_MS) - Date.parse(vessel.updatedAt));
  const name = formatVesselName(vessel.name, vessel.type);
  const dotColor = theme[isGreyed ? 'inactiveVessel' : VESSEL_COLORS[vessel.type]];

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        <View style={styles.typeLine}>
          <View style={[styles.dot, { backgroundColor: dotColor }]} />
          <Text color={isGreyed ? 'warning' : 'labelSecondary'} style={styles.text}>
            {VESSEL_TYPE_LABELS[vessel.type]} · {isGreyed ? 'last seen' : 'updated'} {age}
          </Text>
        </View>
      </View>
      <RoundButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
  typeLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
