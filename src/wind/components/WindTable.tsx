import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EdgeFade } from '@/ui/EdgeFade';
import { Text } from '@/ui/Text';
import { useUnits } from '@/units/useUnits';
import type { WindForecast, WindHour } from '@/wind/wind-hours';
import { createWindRows } from '@/wind/wind-table-rows';
import { COLUMN_WIDTH, HEADER_HEIGHT, MAX_TABLE_FONT_SCALE, ROW_HEIGHTS, WindColumn } from './WindColumn';

interface WindTableProps {
  forecast: WindForecast;
  hours: WindHour[];
  hasDetails: boolean;
  timeZone: string;
}

/** Every model by hour. The labels stay put while the hours scroll. */
export function WindTable({ forecast, hours, hasDetails, timeZone }: WindTableProps): ReactElement {
  const { speed: speedUnit } = useUnits();
  const hasCorrection = hours.some(({ isCorrected }) => isCorrected);
  const rows = createWindRows(forecast, hasCorrection, hasDetails);
  return (
    <View style={styles.table}>
      <View aria-hidden>
        <Text variant="footnote" color="labelSecondary" allowFontScaling={false} style={styles.unit}>
          {speedUnit}
        </Text>
        {rows.map(({ key, kind, label }) => {
          const isDetail = kind === 'speed' || kind === 'direction';
          return (
            <View key={key} style={[styles.label, { height: ROW_HEIGHTS[kind] }]}>
              <Text
                variant={isDetail ? 'footnote' : 'body'}
                weight={kind === 'blend' ? 'bold' : 'regular'}
                color={isDetail ? 'labelTertiary' : 'label'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
              >
                {label}
              </Text>
            </View>
          );
        })}
      </View>
      <FlatList
        horizontal
        data={hours}
        keyExtractor={({ timeMs }) => String(timeMs)}
        getItemLayout={(_, index) => ({ length: COLUMN_WIDTH, offset: COLUMN_WIDTH * index, index })}
        initialNumToRender={14}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.columns}
        renderItem={({ item, index }) => (
          <WindColumn
            hour={item}
            rows={rows}
            timeZone={timeZone}
            isFirst={index === 0}
            hasCorrection={hasCorrection}
          />
        )}
      />
      <EdgeFade side="right" style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The hours run to the card's edge, which shows that they scroll.
  table: { flexDirection: 'row', gap: 8, marginRight: -16 },
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, width: 20 },
  unit: { height: HEADER_HEIGHT },
  label: { minWidth: 72, maxWidth: 104, justifyContent: 'center' },
  columns: { paddingRight: 16 },
});
