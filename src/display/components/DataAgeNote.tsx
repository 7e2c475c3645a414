import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoardLayout } from '@/display/hooks/useBoardLayout';
import { Icon } from '@/ui/Icon';
import { BoardText } from './BoardText';

/** Warns that what a board shows is not current. */
export function DataAgeNote({ message }: { message: string }): ReactElement {
  const { scale } = useBoardLayout();
  return (
    <View role="status" style={[styles.note, { gap: 10 * scale, marginTop: 8 * scale }]}>
      <Icon name="clock" size={Math.max(16, 30 * scale)} color="warning" />
      <BoardText size={28} weight="semibold" color="warning" style={styles.message}>
        {message}
      </BoardText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center' },
  message: { flexShrink: 1 },
});
