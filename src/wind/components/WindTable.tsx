import { clamp } from 'es-toolkit';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatLocalTime } from '@/time/time-zones';
import { EdgeFade } from '@/ui/EdgeFade';
import { Text } from '@/ui/Text';
import { useUnits } from '@/units/useUnits';
import type { WindCursor, WindForecast, WindHour } from '@/wind/wind-hours';
import { createWindRows } from '@/wind/wind-table-rows';
import { COLUMN_WIDTH, HEADER_HEIGHT, MAX_TABLE_FONT_SCALE, ROW_HEIGHTS, WindColumn } from './WindColumn';

interface WindTableProps {
  forecast: WindForecast;
  hours: WindHour[];
  cursor: WindCursor;
  hasDetails: boolean;
  timeZone: string;
}

/** Every model by hour. The hours scroll to the cursor, while the labels and the day stay in view. */
export function WindTable({ forecast, hours, cursor, hasDetails, timeZone }: WindTableProps): ReactElement {
  const { speed: speedUnit } = useUnits();
  const hasCorrection = hours.some(({ isCorrected }) => isCorrected);
  const rows = createWindRows(forecast, hasCorrection, hasDetails);
  const listRef = useRef<FlatList<WindHour>>(null);
  const cursorIndex = Math.max(
    0,
    hours.findIndex(({ timeMs }) => timeMs === cursor.hourMs),
  );
  const [initialIndex] = useState(cursorIndex);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(initialIndex);
  const firstVisibleHour = hours[clamp(firstVisibleIndex, 0, hours.length - 1)];

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: cursorIndex * COLUMN_WIDTH });
  }, [cursorIndex]);

  return (
    <View style={styles.table}>
      <View aria-hidden>
        <Text variant="footnote" color="labelSecondary" allowFontScaling={false} style={styles.unit}>
          <Text variant="footnote" weight="bold" allowFontScaling={false}>
            {firstVisibleHour && formatLocalTime(firstVisibleHour.timeMs, timeZone, 'ddd D')}
          </Text>{' '}
          · {speedUnit}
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
        ref={listRef}
        testID="wind-hours"
        horizontal
        data={hours}
        keyExtractor={({ timeMs }) => String(timeMs)}
        getItemLayout={(_, index) => ({ length: COLUMN_WIDTH, offset: COLUMN_WIDTH * index, index })}
        initialScrollIndex={initialIndex}
        initialNumToRender={14}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.columns}
        onScroll={({ nativeEvent }) =>
          setFirstVisibleIndex(Math.round(nativeEvent.contentOffset.x / COLUMN_WIDTH))
        }
        renderItem={({ item, index }) => (
          <WindColumn
            hour={item}
            rows={rows}
            timeZone={timeZone}
            isFirst={index === 0 || index === cursorIndex}
            hasCorrection={hasCorrection}
            isSelected={item.timeMs === cursor.hourMs}
            onPress={() => cursor.selectHour(index === 0 ? null : item.timeMs)}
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
  unit: { height: HEADER_HEIGHT, lineHeight: HEADER_HEIGHT },
  label: { minWidth: 84, maxWidth: 104, justifyContent: 'center' },
  columns: { paddingRight: 16 },
});
