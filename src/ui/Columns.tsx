import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasRoomForColumns } from './usePageStyle';

/** Two groups of cards: side by side where there is room, else stacked. Its page sets `hasColumns`. */
export function Columns({ leading, trailing }: { leading: ReactNode; trailing: ReactNode }): ReactElement {
  const isSideBySide = useHasRoomForColumns();
  const columnStyle = [styles.stack, isSideBySide && styles.column];
  return (
    <View style={isSideBySide ? styles.row : styles.stack}>
      <View style={columnStyle}>{leading}</View>
      <View style={columnStyle}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 16 },
  stack: { gap: 12 },
  column: { flex: 1 },
});
