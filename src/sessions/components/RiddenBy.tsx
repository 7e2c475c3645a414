import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { requestApi } from '@/api/client';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { RIDER_COUNT_QUERY_NAME } from '../session-cache';
import { formatCount } from '../session-text';

/** How many riders have a verified ride on a ship's wake, for the ship card. */
export function RiddenBy({ mmsi }: { mmsi: number }): ReactElement {
  const { data } = useQuery({
    queryKey: [RIDER_COUNT_QUERY_NAME, mmsi],
    queryFn: ({ signal }) =>
      requestApi('get', '/vessels/{mmsi}/riders', { path: { mmsi }, signal, tokenKind: 'none' }),
  });
  return (
    <ListGroup>
      <ListRow
        icon="people"
        title="Ridden by"
        subtitle="Verified, last 30 days"
        value={data ? formatCount(data.riderCount, 'rider') : '–'}
      />
    </ListGroup>
  );
}
