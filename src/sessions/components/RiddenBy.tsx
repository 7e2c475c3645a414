import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { requestApi } from '@/api/client';
import { RIDER_COUNT_QUERY_NAME } from '@/sessions/session-cache';
import { Icon } from '@/ui/Icon';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

/** How many riders have a verified ride on a ship's wake, for the ship card. Renders nothing if the count fails to load. */
export function RiddenBy({ mmsi }: { mmsi: number }): ReactElement | null {
  const { data, isPending } = useQuery({
    queryKey: [RIDER_COUNT_QUERY_NAME, mmsi],
    queryFn: ({ signal }) =>
      requestApi('get', '/vessels/{mmsi}/riders', { path: { mmsi }, signal, tokenKind: 'none' }),
  });
  if (!data) return isPending ? <Skeleton width="50%" height={20} /> : null;
  return (
    <View accessible style={styles.row}>
      <Icon name="checkCircle" size={20} color={data.riderCount > 0 ? 'accent' : 'labelTertiary'} />
      <Text weight="semibold" style={styles.count}>
        RIDDEN BY {data.riderCount}
      </Text>
      <Text color="labelSecondary">last 30 days</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 4, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  count: { flexGrow: 1 },
});
