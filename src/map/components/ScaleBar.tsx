import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LABEL_FONT_SIZE_PT, LABEL_LINE_HEIGHT_PT } from '@/map/label-text';
import { layOutScaleBar } from '@/map/scale-bar';
import type { Size } from '@/services/map';
import { Text } from '@/ui/Text';
import { applyOpacity, useTheme } from '@/ui/theme';
import { useUnits } from '@/units/useUnits';

const PADDING_PT = 6;
export const SCALE_BAR_MAX_SIZE: Size = { width: 104, height: 32 };

export function ScaleBar({ metersPerPoint }: { metersPerPoint: number }): ReactElement {
  const theme = useTheme();
  const { label, widthPt } = layOutScaleBar(
    metersPerPoint,
    SCALE_BAR_MAX_SIZE.width - 2 * PADDING_PT,
    useUnits(),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${label}`}
      style={[styles.backing, { backgroundColor: applyOpacity(theme.water, 0.7) }]}
    >
      <Text weight="semibold" allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
      <View style={[styles.bar, { width: widthPt, borderColor: theme.label }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  backing: { alignItems: 'center', padding: PADDING_PT, paddingTop: 4, borderRadius: 8 },
  label: { fontSize: LABEL_FONT_SIZE_PT, lineHeight: LABEL_LINE_HEIGHT_PT },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
