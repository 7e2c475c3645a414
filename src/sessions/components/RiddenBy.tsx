import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { requestApi } from '@/api/client';
import { RIDER_COUNT_QUERY_NAME } from '@/sessions/session-cache';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

/** How many riders have a verified ride on a ship's wake, for the ship card. */
export function RiddenBy({ mmsi }: { mmsi: number }): ReactElement {
  const { data } = useQuery({
    queryKey: [RIDER_COUNT_QUERY_NAME, mmsi],
    queryFn: ({ signal }) =>
      requestApi('get', '/vessels/{mmsi}/riders', { path: { mmsi }, signal, tokenKind: 'none' }),
  });
  return (
    <View accessible style={styles.row}>
      <Icon name="checkCircle" size={20} color={data?.riderCount ? 'accent' : 'labelTertiary'} />
      <Text weight="semibold" style={styles.count}>
        RIDDEN BY {data?.riderCount ?? '–'}
      </Text>
      <Text color="labelSecondary">last 30 days</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 4, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  count: { flexGrow: 1 },
});
