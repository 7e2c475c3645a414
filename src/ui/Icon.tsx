import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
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
  const { fontScale } = useWindowDimensions();
  // On Android a symbol is text in a box of fixed size, which the system's text size would make it overflow.
  const symbolSize = Platform.OS === 'android' ? size / fontScale : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
        size={symbolSize}
        style={{ width: size, height: size }}
        tintColor={theme[color]}
      />
    </View>
  );
}
