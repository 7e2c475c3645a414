import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { useTheme } from './theme';

/** A card of rows with separators between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.separated, { borderColor: theme.separator }]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0 },
  separated: { borderTopWidth: 1 },
});
