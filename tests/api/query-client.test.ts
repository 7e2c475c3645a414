import { hashKey } from '@tanstack/react-query';
import { queryClient, queryPersister } from '@/api/query-client';

const QUERY_KEY = ['log'];

async function persistResponse(response: string) {
  queryClient.setQueryData(QUERY_KEY, response);
  await queryPersister.persistQueryByKey(QUERY_KEY, queryClient);
}

describe('queryPersister', () => {
  it('stores no response for a query whose latest is too large for Android to read', async () => {
    await persistResponse('first page');

    await persistResponse('x'.repeat(2_000_000));

    expect(await queryPersister.retrieveQuery(hashKey(QUERY_KEY))).toBeUndefined();
  });
});
