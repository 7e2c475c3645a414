import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FloatingSurface } from './FloatingSurface';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { MIN_TOUCH_SIZE } from './metrics';
import { Text } from './Text';
import type { ColorRole } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

/** Banners float over the chart and do not scroll, so a long message must still fit a small phone. */
const MAX_FONT_SCALE = 1.5;

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  icon?: IconName;
  color?: ColorRole;
  action?: LabeledAction;
}

/** A status line, such as "Ship feed delayed". */
export function Banner({ message, icon, color = 'warning', action }: BannerProps): ReactElement {
  useAnnouncement(message);
  const isLargeText = useIsLargeText();
  return (
    <FloatingSurface style={[styles.banner, isLargeText && action && styles.wrappingBanner]}>
      {icon && !isLargeText && <Icon name={icon} size={18} color={color} />}
      <View role="status" style={styles.message}>
        <Text weight="semibold" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} hitSlop={{ left: 8, right: 16 }} style={styles.action}>
          <Text weight="bold" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  wrappingBanner: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  action: { minHeight: MIN_TOUCH_SIZE, paddingLeft: 8, justifyContent: 'center' },
});
