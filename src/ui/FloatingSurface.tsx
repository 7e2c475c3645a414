import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII } from './metrics';
import { applyOpacity, darkTheme, useTheme } from './theme';

/** The material of everything that floats over the chart. */
export function FloatingSurface({ style, ...props }: ViewProps): ReactElement {
  const theme = useTheme();
  // Glass adds white highlights, which the night theme must not have.
  if (theme === darkTheme && isLiquidGlassAvailable()) {
    return (
      <GlassView
        colorScheme="dark"
        tintColor={applyOpacity(theme.surface, 0.8)}
        style={[styles.shape, style]}
        {...props}
      />
    );
  }
  const colors = { backgroundColor: theme.surface, borderColor: theme.separator };
  return <View style={[styles.shape, styles.opaque, colors, style]} {...props} />;
}

const styles = StyleSheet.create({
  shape: { borderRadius: RADII.floatingCard },
  opaque: { borderWidth: 1, boxShadow: '0 6px 20px rgba(0, 0, 0, 0.4)' },
});
