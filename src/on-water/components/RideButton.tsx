import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/icons';
import { RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { type ColorRole, useTheme } from '@/ui/theme';
import { Touchable, type TouchableProps } from '@/ui/Touchable';
import { MAX_RIDE_FONT_SCALE, RIDE_TOUCH_SIZE } from './ride-metrics';

interface RideButtonProps extends TouchableProps {
  /** Read by screen readers. */
  label: string;
  text?: string;
  icon?: IconName;
  iconColor?: ColorRole;
  /** Takes the free width of its row. */
  isWide?: boolean;
  isSelected?: boolean;
  /** Drawn behind the text. */
  children?: ReactNode;
}

export function RideButton({
  label,
  text,
  icon,
  iconColor,
  isWide,
  isSelected,
  children,
  ...props
}: RideButtonProps): ReactElement {
  const theme = useTheme();
  const color = isSelected ? 'onAccent' : 'label';
  const backgroundColor = isSelected ? theme.accent : theme.surfaceRaised;
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isWide && styles.wide, { backgroundColor }]}
      {...props}
    >
      {children}
      {icon && <Icon name={icon} size={22} color={iconColor ?? color} />}
      {text !== undefined && (
        <Text
          variant="row"
          weight="bold"
          color={color}
          align="center"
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
    paddingHorizontal: 14,
    borderRadius: RADII.button,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  wide: { flex: 1, paddingHorizontal: 6 },
  text: { flexShrink: 1 },
});
