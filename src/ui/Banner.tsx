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
  return (
    <FloatingSurface style={styles.banner}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <View role="status" style={styles.message}>
        <Text weight="semibold" color={color}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} hitSlop={{ left: 8, right: 16 }} style={styles.action}>
          <Text weight="bold" color="accent">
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
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  action: { minHeight: MIN_TOUCH_SIZE, paddingLeft: 8, justifyContent: 'center' },
});
