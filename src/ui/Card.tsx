import { createContext, type ReactElement, use } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII } from './metrics';
import { useTheme } from './theme';

/** The color of cards. A sheet is itself a surface, so it raises the cards on it. */
export const CardColorContext = createContext<'surface' | 'surfaceRaised'>('surface');

export function useCardColor(): string {
  return useTheme()[use(CardColorContext)];
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.card, { backgroundColor: useCardColor() }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: 16, borderRadius: RADII.card, overflow: 'hidden' },
});
