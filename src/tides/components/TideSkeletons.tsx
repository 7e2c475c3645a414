import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHART_HEIGHT } from '@/tides/chart-layout';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';
import { Skeleton } from '@/ui/Skeleton';

export function TideCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <Skeleton width={152} height={36} />
      <Skeleton width="72%" height={16} />
      <Skeleton height={CHART_HEIGHT} radius={12} />
      <Skeleton height={20} />
      <Skeleton width="60%" height={20} />
    </Card>
  );
}

export function TideTableSkeleton(): ReactElement {
  return (
    <View style={styles.table}>
      <Skeleton width={152} height={28} />
      <Skeleton width="80%" height={16} />
      {range(3).map((dayIndex) => (
        <Card key={dayIndex} style={styles.card}>
          <Skeleton width={96} height={20} />
          {range(4).map((rowIndex) => (
            <Skeleton key={rowIndex} height={16} />
          ))}
        </Card>
      ))}
    </View>
  );
}

export function StationListSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading stations">
      <ListGroup>
        {range(5).map((rowIndex) => (
          <View key={rowIndex} style={styles.station}>
            <Skeleton width="40%" height={17} />
            <Skeleton width="65%" height={13} />
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  table: { gap: 12 },
  station: { gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
});
