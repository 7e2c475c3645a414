import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type IconName, ICONS } from './icons';
import { type ColorRole, useTheme } from './theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'label' }: IconProps): ReactElement {
  const theme = useTheme();
  const [sfSymbol, materialSymbol] = ICONS[name];
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
        size={size}
        tintColor={theme[color]}
      />
    </View>
  );
}
