import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeQuality, getQualityLevel } from '@/forecast/quality';
import { RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { applyOpacity, useTheme } from '@/ui/theme';

export const BADGE_SIZE = 44;
/** The largest scale at which "10" fits the default badge. */
const MAX_FONT_SCALE = 1.35;

interface QualityBadgeProps {
  quality: number;
  size?: number;
  isDimmed?: boolean;
}

export function QualityBadge({ quality, size = BADGE_SIZE, isDimmed }: QualityBadgeProps): ReactElement {
  const theme = useTheme();
  const color = isDimmed ? 'labelSecondary' : getQualityLevel(quality).color;
  const backgroundColor = applyOpacity(theme[color], isDimmed ? 0.06 : 0.15);
  return (
    <View
      accessible
      role="img"
      aria-label={describeQuality(quality)}
      style={[styles.badge, { width: size, height: size, backgroundColor }]}
    >
      <Text variant="heading" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {quality}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.tile, alignItems: 'center', justifyContent: 'center' },
});
