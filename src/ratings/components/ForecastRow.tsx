import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QualityBadge } from '@/forecast/components/QualityBadge';
import type { Wave } from '@/ratings/wave';
import type { Spot } from '@/spots/spot';
import { useTideHeightAt } from '@/tides/hooks/useTides';
import { formatDayAndTime, getTimeZone } from '@/time/time-zones';
import { joinDetails } from '@/ui/line-breaks';
import { Text } from '@/ui/Text';
import { useUnitFormat } from '@/units/useUnits';

/** The wave that is being rated, with the conditions that its rating stores. */
export function ForecastRow({ wave, spot, nowMs }: { wave: Wave; spot: Spot; nowMs: number }): ReactElement {
  const { formatHeight } = useUnitFormat();
  const tideHeightM = useTideHeightAt(spot)(wave.arrivalTimeMs);
  const details = [
    wave.direction,
    `about ${formatHeight(wave.heightM).text}`,
    tideHeightM !== null && `tide ${formatHeight(tideHeightM).text}`,
  ];
  return (
    <View accessible style={styles.row}>
      <QualityBadge quality={wave.predictedQuality} />
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <Text variant="row" style={styles.title}>
            {wave.vesselName}
          </Text>
          <Text variant="row" isTabular style={styles.title}>
            {formatDayAndTime(wave.arrivalTimeMs, getTimeZone(spot), nowMs)}
          </Text>
        </View>
        <Text color="labelSecondary">{joinDetails(compact(details))}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  lines: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  title: { flexShrink: 1 },
});
