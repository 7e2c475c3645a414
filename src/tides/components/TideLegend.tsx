import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '@/ui/Text';
import { type ColorRole, useTheme } from '@/ui/theme';

/** Keeps the legend in proportion to the chart, whose geometry is fixed. */
const MAX_LABEL_FONT_SCALE = 1.4;

export function TideLegend({ hasCurrent }: { hasCurrent: boolean }): ReactElement {
  return (
    <View aria-hidden={hasCurrent} style={styles.legend}>
      {hasCurrent ? (
        <>
          <LegendItem label="Slack" color="warning" shape={styles.diamond} />
          <LegendItem label="Flood" color="tide" shape={styles.thickLine} />
          <LegendItem label="Ebb" color="coastline" shape={styles.thinLine} />
        </>
      ) : (
        <Text variant="footnote" color="labelTertiary">
          No current station nearby
        </Text>
      )}
      <LegendItem label="Wake" color="accent" shape={styles.dot} />
    </View>
  );
}

function LegendItem({
  label,
  color,
  shape,
}: {
  label: string;
  color: ColorRole;
  shape: ViewStyle;
}): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.item}>
      <View style={[shape, { backgroundColor: theme[color] }]} />
      <Text variant="footnote" color="labelTertiary" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  diamond: { width: 7, height: 7, transform: [{ rotate: '45deg' }] },
  thickLine: { width: 14, height: 3 },
  thinLine: { width: 14, height: 1.5 },
  dot: { width: 7, height: 7, borderRadius: 4 },
});
