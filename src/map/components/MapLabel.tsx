import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { LabelSide } from '@/map/label-placement';
import { LABEL_FONT_SIZE_PT, LABEL_LINE_HEIGHT_PT, type LabelText } from '@/map/label-text';
import { Text } from '@/ui/Text';
import { applyOpacity, useTheme } from '@/ui/theme';

/** The text hugs the symbol, because its box is a little wider than it is. */
const ALIGNMENTS: Record<LabelSide, ViewStyle['alignItems']> = {
  right: 'flex-start',
  left: 'flex-end',
  above: 'center',
  below: 'center',
  'above-left': 'flex-end',
  'below-left': 'flex-end',
  'above-right': 'flex-start',
  'below-right': 'flex-start',
};

/** Fills a marker whose frame is `getLabelSize(text)`. It ignores the system's text size, which would break placement. */
export function MapLabel({ text, side }: { text: LabelText; side: LabelSide }): ReactElement {
  const theme = useTheme();
  // The backing keeps lanes and the provider's own labels from showing through the text.
  const style = [styles.line, { backgroundColor: applyOpacity(theme.water, 0.7) }];
  return (
    <View style={[styles.label, { alignItems: ALIGNMENTS[side] }]}>
      <Text weight="bold" color={text.color} numberOfLines={1} allowFontScaling={false} style={style}>
        {text.title}
      </Text>
      {text.subtitle && (
        <Text color="labelSecondary" numberOfLines={1} allowFontScaling={false} style={style}>
          {text.subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  line: {
    maxWidth: '100%',
    fontSize: LABEL_FONT_SIZE_PT,
    lineHeight: LABEL_LINE_HEIGHT_PT,
    paddingHorizontal: 3,
    borderRadius: 4,
  },
});
