import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/icons';
import { RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { type ColorRole, useTheme } from '@/ui/theme';
import { Touchable, type TouchableProps } from '@/ui/Touchable';
import { MAX_RIDE_FONT_SCALE, RIDE_TOUCH_SIZE } from './ride-metrics';

interface RideButtonProps extends TouchableProps {
  icon: IconName;
  iconColor?: ColorRole;
  /** Read by screen readers. */
  label: string;
  /** With text the button fills its row. Without, it is square. */
  text?: string;
}

export function RideButton({ icon, iconColor, label, text, ...props }: RideButtonProps): ReactElement {
  const theme = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, text !== undefined && styles.wide, { backgroundColor: theme.surfaceRaised }]}
      {...props}
    >
      <Icon name={icon} size={24} color={iconColor} />
      {text !== undefined && (
        <Text
          variant="row"
          weight="bold"
          isTabular
          style={styles.text}
          maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE}
        >
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: RIDE_TOUCH_SIZE,
    minHeight: RIDE_TOUCH_SIZE,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  wide: { flex: 1, paddingHorizontal: 8 },
  text: { flexShrink: 1 },
});
