import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NextSailing } from '@/ferries/hooks/useNextSailings';
import { createCenteredRect } from '@/map/rects';
import { formatClockTime, getTimeZone } from '@/time/time-zones';
import { preventLineBreaks } from '@/ui/line-breaks';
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
  nextSailing: NextSailing | undefined;
  /** Whether `vessel` is a last known position. */
  isGrayed: boolean;
  onPress: () => void;
}

function describeSailing(vessel: Vessel, { departureMs, destination }: NextSailing): string {
  return `Next ${preventLineBreaks(formatClockTime(departureMs, getTimeZone(vessel)))} to ${destination}`;
}

/** A ship with the symbol that it has on the chart, the height of its wake and a ferry's next sailing. */
export function ShipRow({ vessel, nextSailing, isGrayed, onPress }: ShipRowProps): ReactElement {
  const theme = useTheme();
  const unitFormat = useUnitFormat();
  const isLargeText = useIsLargeText();
  const name = formatVesselName(vessel.name, vessel.type);
  const wakeHeight = vessel.wakeHeightM ? `about ${unitFormat.formatHeight(vessel.wakeHeightM).text}` : null;
  const sailing = nextSailing && describeSailing(vessel, nextSailing);
  const label = [name, describeVessel(vessel, unitFormat), wakeHeight && `Wake ${wakeHeight}`, sailing];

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
        <View style={styles.summary}>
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
        </View>
        {sailing && (
          <Text weight="semibold" color="ferry">
            {sailing}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 10 },
  symbol: { borderRadius: RADII.tile },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  wake: { alignItems: 'flex-end' },
});
