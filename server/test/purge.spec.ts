import { describe, expect, it } from 'vitest';
import { PURGE_INTERVAL_MS } from '../src/accounts/accounts-cleanup.js';
import { signUp } from './support/accounts.js';
import { createUserOwner, findRowsContaining, PRIVATE_TEXT } from './support/owned-data.js';
import { startTestServer } from './support/test-server.js';

describe('the purge', () => {
  it('leaves no row of a deleted user', async () => {
    const server = await startTestServer();
    const owner = await createUserOwner(server);
    await server.http.delete('/account').set(owner.headers).expect(204);

    await server.advanceClock(PURGE_INTERVAL_MS);

    expect(await findRowsContaining(server, [...owner.rowKeys, PRIVATE_TEXT])).toEqual([]);
  });

  it("leaves another user's rows", async () => {
    const server = await startTestServer();
    const owner = await createUserOwner(server);
    const rowsBefore = await findRowsContaining(server, owner.rowKeys);
    await server.http
      .delete('/account')
      .set((await signUp(server)).headers)
      .expect(204);

    await server.advanceClock(PURGE_INTERVAL_MS);

    expect(await findRowsContaining(server, owner.rowKeys)).toEqual(rowsBefore);
  });

  it('reaches every table with a user_id column through a cascading foreign key', async () => {
    const { dataSource } = await startTestServer();

    const tablesWithoutCascade = await dataSource.query(
      `SELECT attrelid::regclass::text AS name
       FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
       WHERE attname = 'user_id' AND relkind = 'r' AND relnamespace = 'public'::regnamespace AND NOT EXISTS (
         SELECT FROM pg_constraint WHERE conrelid = attrelid AND conkey = ARRAY[attnum] AND confdeltype = 'c'
       )`,
    );

    // An installation belongs to the device. Deleting the user only detaches it.
    expect(tablesWithoutCascade).toEqual([{ name: 'installations' }]);
  });
});
