import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createCenteredRect } from '@/map/rects';
import { RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { useUnitFormat } from '@/units/useUnits';
import { HullSymbol } from '@/vessels/components/HullSymbol';
import { getHeadingDeg, type Vessel, VESSEL_COLORS } from '@/vessels/vessel';
import { describeVessel, formatTypeAndSpeed, formatVesselName } from '@/vessels/vessel-labels';
import { getHullSize } from '@/vessels/vessel-symbol';

const SYMBOL_FRAME = createCenteredRect(44, 44);
/** At this scale every hull has its full symbolic size, which fits the frame. */
const SYMBOL_METERS_PER_POINT = 70;

interface ShipRowProps {
  vessel: Vessel;
  /** Whether `vessel` is a last known position. */
  isGrayed: boolean;
  onPress: () => void;
}

/** A ship with the symbol that it has on the chart, and the height of its wake. */
export function ShipRow({ vessel, isGrayed, onPress }: ShipRowProps): ReactElement {
  const theme = useTheme();
  const unitFormat = useUnitFormat();
  const isLargeText = useIsLargeText();
  const name = formatVesselName(vessel.name, vessel.type);
  const wakeHeight = vessel.wakeHeightM ? `about ${unitFormat.formatHeight(vessel.wakeHeightM).text}` : null;
  const label = [name, describeVessel(vessel, unitFormat), wakeHeight && `Wake ${wakeHeight}`];

  return (
    <Touchable aria-label={label.filter(Boolean).join('. ')} onPress={onPress} style={styles.row}>
      <View style={[styles.symbol, { backgroundColor: theme.water }]}>
        <HullSymbol
          frame={SYMBOL_FRAME}
          hullSize={getHullSize(vessel, SYMBOL_METERS_PER_POINT)}
          headingDeg={getHeadingDeg(vessel)}
          color={theme[isGrayed ? 'inactiveVessel' : VESSEL_COLORS[vessel.type]]}
          isSelected={false}
        />
      </View>
      <View style={styles.text}>
        <Text variant="row">{name}</Text>
        <Text color="labelSecondary">{formatTypeAndSpeed(vessel, unitFormat)}</Text>
        {wakeHeight && isLargeText && <Text weight="semibold">Wake {wakeHeight}</Text>}
      </View>
      {wakeHeight && !isLargeText && (
        <View style={styles.wake}>
          <Text weight="semibold" isTabular>
            {wakeHeight}
          </Text>
          <Text color="labelSecondary">wake</Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 10 },
  symbol: { borderRadius: RADII.tile },
  text: { flex: 1 },
  wake: { alignItems: 'flex-end' },
});
