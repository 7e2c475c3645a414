import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type CountdownPart, formatCountdown, getCountdownParts } from '@/on-water/wake-countdown';
import type { WakeMeeting } from '@/on-water/wake-meetings';
import { Text } from '@/ui/Text';
import type { ColorRole } from '@/ui/theme';
import { useIsNarrow } from '@/ui/useIsNarrow';
import { useUnitFormat } from '@/units/useUnits';
import { formatVesselName } from '@/vessels/vessel-labels';
import { MAX_RIDE_FONT_SCALE } from './ride-metrics';
import { WakeNumber } from './WakeNumber';

function Figure({ parts, color }: { parts: CountdownPart[]; color: ColorRole }): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Text
      variant={isNarrow ? 'title' : 'hero'}
      color={color}
      isTabular
      style={!isNarrow && styles.figure}
      numberOfLines={1}
    >
      {parts.flatMap(({ value, unit }, index) => [
        value,
        <Text
          key={unit}
          variant="row"
          color={color}
        >{` ${unit}${index < parts.length - 1 ? '  ' : ''}`}</Text>,
      ])}
    </Text>
  );
}

interface BestWakeProps {
  meeting: WakeMeeting;
  number: number;
  isOnlyWake: boolean;
}

export function BestWake({ meeting, number, isOnlyWake }: BestWakeProps): ReactElement {
  const { vessel } = meeting.contact;
  const name = formatVesselName(vessel.name, vessel.type);
  const height = useUnitFormat().formatHeight(meeting.heightM);
  const isNarrow = useIsNarrow();
  const captionProps = {
    variant: 'caption',
    color: 'labelSecondary',
    maxFontSizeMultiplier: MAX_RIDE_FONT_SCALE,
  } as const;
  return (
    <View
      accessible
      role="group"
      aria-label={`Best wake: ${name}, ${height.text}, ${formatCountdown(meeting.timeS)}`}
    >
      <View style={styles.row}>
        <WakeNumber number={number} isBest />
        <Text {...captionProps} numberOfLines={1} style={styles.name}>
          {isOnlyWake ? name : `Best · ${name}`}
        </Text>
        <Text {...captionProps}>{isNarrow ? 'Size' : 'Size there'}</Text>
      </View>
      <View style={styles.row}>
        <Figure parts={getCountdownParts(meeting.timeS)} color="accent" />
        <Figure parts={[height]} color="label" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  name: { flex: 1 },
  figure: { fontSize: 44, lineHeight: 52 },
});
