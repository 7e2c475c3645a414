import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCompassPoint } from '@/geometry/compass';
import { formatLocalTime } from '@/time/time-zones';
import { Text } from '@/ui/Text';
import { applyOpacity, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useUnitFormat } from '@/units/useUnits';
import type { WindHour } from '@/wind/wind-hours';
import type { WindRow, WindRowKind } from '@/wind/wind-table-rows';
import { getWindLevel } from '@/wind/wind-verdict';
import { WindArrow } from './WindArrow';

export const COLUMN_WIDTH = 44;
export const HEADER_HEIGHT = 24;
export const ROW_HEIGHTS: Record<WindRowKind, number> = { blend: 32, model: 32, speed: 22, direction: 26 };
/** The cells have a fixed size. A screen reader gets each column as one sentence. */
export const MAX_TABLE_FONT_SCALE = 1.15;

interface WindColumnProps {
  hour: WindHour;
  rows: WindRow[];
  timeZone: string;
  isFirst: boolean;
  /** Whether the table has corrected hours, from which this one must be told apart. */
  hasCorrection: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** One hour of the expert table. */
export function WindColumn({
  hour,
  rows,
  timeZone,
  isFirst,
  hasCorrection,
  isSelected,
  onPress,
}: WindColumnProps): ReactElement {
  const theme = useTheme();
  const { formatSpeed } = useUnitFormat();
  const localHour = Number(formatLocalTime(hour.timeMs, timeZone, 'H'));
  const isMidnight = localHour === 0;
  const hourPattern = isFirst || localHour % 6 === 0 ? 'hA' : 'h';
  const isOutlined = hasCorrection && !hour.isCorrected;
  const readings = rows.flatMap(({ kind, fullLabel, values }) => {
    const value = values[hour.index] ?? null;
    if (value === null) return [];
    return `${fullLabel} ${kind === 'direction' ? formatCompassPoint(value) : formatSpeed(value, 0).text}`;
  });
  const title = `${formatLocalTime(hour.timeMs, timeZone, 'dddd h A')}, ${hour.isCorrected ? 'corrected' : 'uncorrected'}`;
  return (
    <Touchable
      aria-label={`${title}: ${readings.join(', ')}`}
      accessibilityHint="Moves the tide and wind to this hour"
      onPress={onPress}
      style={[styles.column, isSelected && { backgroundColor: applyOpacity(theme.label, 0.14) }]}
    >
      <Text
        variant="footnote"
        align="center"
        color={isMidnight || isSelected ? 'label' : 'labelTertiary'}
        weight={isMidnight || isSelected ? 'semibold' : 'regular'}
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.header}
      >
        {formatLocalTime(hour.timeMs, timeZone, isMidnight ? 'ddd' : hourPattern)}
      </Text>
      {rows.map(({ key, kind, values }) => (
        <View key={key} style={[styles.slot, { height: ROW_HEIGHTS[kind] }]}>
          <WindCell kind={kind} value={values[hour.index] ?? null} isOutlined={isOutlined} />
        </View>
      ))}
    </Touchable>
  );
}

interface WindCellProps {
  kind: WindRowKind;
  value: number | null;
  isOutlined: boolean;
}

function WindCell({ kind, value, isOutlined }: WindCellProps): ReactElement {
  const theme = useTheme();
  const { formatSpeed } = useUnitFormat();
  if (value !== null && kind === 'direction') return <WindArrow directionDeg={value} size={14} />;
  if (value === null || kind === 'speed') {
    return (
      <Text
        variant="footnote"
        color={value === null ? 'labelTertiary' : 'labelSecondary'}
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
      >
        {value === null ? '–' : formatSpeed(value, 0).value}
      </Text>
    );
  }
  const { color } = getWindLevel(value);
  const isSolid = kind === 'blend' && !isOutlined;
  const colors = {
    backgroundColor: applyOpacity(theme[color], isSolid ? 1 : 0.16),
    borderColor: applyOpacity(theme[color], kind === 'blend' ? 1 : 0),
  };
  return (
    <View style={[styles.cell, colors]}>
      <Text
        weight={kind === 'blend' ? 'bold' : 'regular'}
        color={isSolid ? 'onAccent' : 'label'}
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
      >
        {formatSpeed(value, 0).value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: COLUMN_WIDTH, borderRadius: 9 },
  header: { height: HEADER_HEIGHT, lineHeight: HEADER_HEIGHT, fontSize: 12 },
  slot: { alignItems: 'center', justifyContent: 'center' },
  cell: {
    width: COLUMN_WIDTH - 3,
    height: 29,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1,
  },
});
