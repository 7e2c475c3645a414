import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { MIN_TOUCH_SIZE, RADII } from './metrics';
import { Text } from './Text';
import { type ColorRole, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', label: 'onAccent' },
  secondary: { background: 'surfaceRaised', label: 'label' },
  destructive: { background: 'dangerSurface', label: 'onDanger' },
  plain: { background: null, label: 'accent' },
} as const satisfies Record<string, { background: ColorRole | null; label: ColorRole }>;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const colors = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        colors.background && { backgroundColor: theme[colors.background] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={theme[colors.label]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 20} color={colors.label} />}
      <Text
        variant={isCompact ? 'body' : 'row'}
        weight="semibold"
        color={colors.label}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADII.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
