import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/ui/Card';
import { RADII } from '@/ui/metrics';
import { Skeleton } from '@/ui/Skeleton';
import { THUMBNAIL_SIZE } from './SessionCard';

export function SessionCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <Skeleton {...THUMBNAIL_SIZE} radius={RADII.tile} />
      <View style={styles.lines}>
        <Skeleton width="80%" height={16} />
        <Skeleton width="60%" height={12} />
        <Skeleton width="45%" height={12} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flex: 1, gap: 10 },
});
