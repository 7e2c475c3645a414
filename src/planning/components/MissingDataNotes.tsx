import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

export function MissingDataNotes({ notes }: { notes: string[] }): ReactElement | null {
  if (notes.length === 0) return null;
  return (
    <Card style={styles.card}>
      {notes.map((note) => (
        <View key={note} style={styles.note}>
          <Icon name="info" size={20} color="warning" />
          <Text color="labelSecondary" style={styles.text}>
            {note}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  note: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
