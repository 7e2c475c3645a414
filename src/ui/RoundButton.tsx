import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FloatingSurface } from './FloatingSurface';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { MIN_TOUCH_SIZE } from './metrics';
import { type ColorRole, useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  accent: { background: 'accent', icon: 'onAccent' },
  raised: { background: 'surfaceRaised', icon: 'label' },
  floating: { background: null, icon: 'label' },
  plain: { background: null, icon: 'accent' },
} as const satisfies Record<string, { background: ColorRole | null; icon: ColorRole }>;

interface RoundButtonProps extends TouchableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: number;
  iconColor?: ColorRole;
}

export function RoundButton({
  icon,
  label,
  variant = 'raised',
  size = MIN_TOUCH_SIZE,
  iconColor,
  ...props
}: RoundButtonProps): ReactElement {
  const theme = useTheme();
  const colors = VARIANT_COLORS[variant];
  const shape = [styles.center, { width: size, height: size, borderRadius: size / 2 }];
  const button = (
    <Touchable
      aria-label={label}
      {...props}
      style={[shape, colors.background && { backgroundColor: theme[colors.background] }, props.style]}
    >
      <Icon name={icon} size={size / 2} color={iconColor ?? colors.icon} />
    </Touchable>
  );
  return variant === 'floating' ? <FloatingSurface style={shape}>{button}</FloatingSurface> : button;
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
