import type { NativeStackNavigationOptions } from 'expo-router';
import { useTheme } from './theme';
import { FONTS } from './typography';

/** The options of every stack. `Screen` turns the header on. */
export function useStackOptions(): NativeStackNavigationOptions {
  const theme = useTheme();
  return {
    headerShown: false,
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerTitleAlign: 'center',
    headerTintColor: theme.accent,
    headerStyle: { backgroundColor: theme.background },
    headerTitleStyle: { color: theme.label, fontFamily: FONTS.bold, fontSize: 17 },
    contentStyle: { backgroundColor: theme.background },
  };
}
