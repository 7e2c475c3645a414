import { type ReactElement, use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CardColorContext } from './Card';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { MIN_TOUCH_SIZE, RADII } from './metrics';
import { MAX_FONT_SCALES, Text } from './Text';
import { type ColorRole, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

/** A compact button shares its row, or floats over the chart. */
const MAX_COMPACT_FONT_SCALE = 1.5;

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
  // In a sheet the cards have the secondary button's own color.
  const isOnRaisedCard = use(CardColorContext) === 'surfaceRaised';
  const background = variant === 'secondary' && isOnRaisedCard ? 'separator' : colors.background;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: theme[background] },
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
        maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALES.row}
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
