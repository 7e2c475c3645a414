import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QualityBadge } from '@/forecast/components/QualityBadge';
import type { Wave } from '@/ratings/wave';
import type { Spot } from '@/spots/spot';
import { formatDayAndTime, getTimeZone } from '@/time/time-zones';
import { preventLineBreaks } from '@/ui/line-breaks';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { useUnitFormat } from '@/units/useUnits';

interface WaveRowProps {
  wave: Pick<Wave, 'vesselName' | 'arrivalTimeMs' | 'heightM' | 'predictedQuality'>;
  spot: Spot;
  nowMs: number;
  trailing?: ReactNode;
}

/** A past wave as it was forecast. */
export function WaveRow({ wave, spot, nowMs, trailing }: WaveRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { formatHeight } = useUnitFormat();
  return (
    <View style={styles.row}>
      <QualityBadge quality={wave.predictedQuality} />
      <View style={styles.text}>
        <Text variant="row">{wave.vesselName}</Text>
        <Text color="labelSecondary">
          {formatDayAndTime(wave.arrivalTimeMs, getTimeZone(spot), nowMs)} ·{' '}
          {preventLineBreaks(formatHeight(wave.heightM).text)}
        </Text>
        {isLargeText && trailing && <View style={styles.stacked}>{trailing}</View>}
      </View>
      {!isLargeText && trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  text: { flex: 1 },
  stacked: { marginTop: 8, alignItems: 'flex-start' },
});
