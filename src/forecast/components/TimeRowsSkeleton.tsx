import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/ui/ListGroup';
import { Skeleton } from '@/ui/Skeleton';

/** The placeholder for rows of two lines with a time on the right, such as arrivals or sailings. */
export function TimeRowsSkeleton({ label, rowCount }: { label: string; rowCount: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label}>
      <ListGroup>
        {range(rowCount).map((index) => (
          <View key={index} style={styles.row}>
            <View style={styles.line}>
              <Skeleton width="50%" height={17} />
              <Skeleton width="22%" height={17} />
            </View>
            <View style={styles.line}>
              <Skeleton width="36%" height={14} />
              <Skeleton width="16%" height={14} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 7, paddingHorizontal: 14, paddingVertical: 15 },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
});
