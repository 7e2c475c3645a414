import { describe, expect, it, onTestFinished } from 'vitest';
import { DataSource } from 'typeorm';
import { createConnectionOptions, SERVER_TIMEOUTS } from '../src/database/connection-options.js';
import { signUp } from './support/accounts.js';
import { startDatabaseProxy } from './support/database-proxy.js';
import { blockWrites } from './support/server-process.js';
import { createTestDatabase, startTestServer } from './support/test-server.js';

const LOCK_SQL = 'SELECT pg_advisory_xact_lock(1)';

async function connect(databaseUrl: string, timeouts = { statementMs: 1000, lockMs: 1000 }) {
  const dataSource = await new DataSource(createConnectionOptions(databaseUrl, timeouts)).initialize();
  onTestFinished(() => dataSource.destroy());
  return dataSource;
}

describe('a database connection', () => {
  it('cancels a statement that exceeds its timeout', async () => {
    const dataSource = await connect(await createTestDatabase());
    await expect(dataSource.query('SELECT pg_sleep(60)')).rejects.toThrow('timeout');
  });

  it('loses the locks of a transaction whose process has stopped', async () => {
    const databaseUrl = await createTestDatabase();
    const proxy = await startDatabaseProxy(databaseUrl, 'immediate');
    const stoppedRunner = (await connect(proxy.databaseUrl)).createQueryRunner();
    await stoppedRunner.startTransaction();
    await stoppedRunner.query(LOCK_SQL);
    proxy.freezeConnections();

    const otherServer = await connect(databaseUrl, SERVER_TIMEOUTS);

    await expect(otherServer.query(LOCK_SQL)).resolves.toHaveLength(1);
  });

  it('fails a query when PostgreSQL is frozen', async () => {
    const proxy = await startDatabaseProxy(await createTestDatabase(), 'immediate');
    const dataSource = await connect(proxy.databaseUrl);
    await dataSource.query('SELECT');
    proxy.freezeConnections();

    await expect(dataSource.query('SELECT')).rejects.toThrow('PostgreSQL sent no response');
  });

  it('is replaced after a transaction on a frozen PostgreSQL', async () => {
    const proxy = await startDatabaseProxy(await createTestDatabase(), 'immediate');
    const dataSource = await connect(proxy.databaseUrl);
    const transaction = dataSource.transaction((manager) => {
      proxy.freezeConnections();
      return manager.query('SELECT');
    });
    await expect(transaction).rejects.toThrow('timeout');

    await expect(dataSource.query('SELECT')).resolves.toHaveLength(1);
  });
});

describe('a request that waits too long for a lock', () => {
  it('gets 503', async () => {
    const server = await startTestServer();
    const { headers } = await signUp(server);
    onTestFinished((await blockWrites(server, 'feedback')).releaseLock);

    await server.http.post('/feedback').set(headers).send({ text: 'More ships' }).expect(503);
  });
});
