import { chunk, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeQuality, getQualityLevel, MAX_QUALITY } from '@/forecast/quality';
import { Card } from '@/ui/Card';
import { Choice } from '@/ui/Choice';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { applyOpacity, useTheme } from '@/ui/theme';
import { useUnitFormat } from '@/units/useUnits';
import { useWakeModel } from '@/vessels/hooks/useWakeModel';

/** Ten targets in one row would each be narrower than a thumb. */
const QUALITY_ROWS = chunk(range(1, MAX_QUALITY + 1), 5);
const INCLUDED_TINT_OPACITY = 0.16;

interface QualityPickerProps {
  value: number;
  onChange: (value: number) => void;
}

/** The minimum is filled, and the qualities above it, which also alert, are tinted. */
function QualityTile({ quality, value, onChange }: QualityPickerProps & { quality: number }): ReactElement {
  const theme = useTheme();
  const { color } = getQualityLevel(quality);
  const isSelected = quality === value;
  const isIncluded = quality >= value;
  const tint = isIncluded ? applyOpacity(theme[color], INCLUDED_TINT_OPACITY) : theme.background;
  const textColor = isIncluded ? color : 'labelTertiary';
  return (
    <Choice
      isSelected={isSelected}
      aria-label={describeQuality(quality)}
      style={[styles.tile, { backgroundColor: isSelected ? theme[color] : tint }]}
      onPress={() => onChange(quality)}
    >
      <Text variant="row" weight="bold" color={isSelected ? 'onAccent' : textColor}>
        {quality}
      </Text>
    </Choice>
  );
}

export function QualityPicker({ value, onChange }: QualityPickerProps): ReactElement {
  const units = useUnitFormat();
  const wakeModel = useWakeModel();
  const level = getQualityLevel(value);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Text variant="heading" isTabular>
          {value}{' '}
          <Text variant="heading" color={level.color}>
            {level.label}
          </Text>
          {value < MAX_QUALITY ? ' or better' : ' only'}
        </Text>
        {wakeModel && (
          <Text color="labelSecondary">
            about {units.formatHeight((value / MAX_QUALITY) * wakeModel.maxQualityHeightM).text}
          </Text>
        )}
      </View>
      <View role="radiogroup" aria-label="Minimum quality" style={styles.grid}>
        {QUALITY_ROWS.map((qualities) => (
          <View key={qualities[0]} style={styles.row}>
            {qualities.map((quality) => (
              <QualityTile key={quality} quality={quality} value={value} onChange={onChange} />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, gap: 12 },
  summary: {
    paddingHorizontal: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  grid: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
