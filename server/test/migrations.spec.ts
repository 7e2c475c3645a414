import { describe, expect, it } from 'vitest';
import { Installation } from '../src/accounts/installation.entity.js';
import { AddLastUserToInstallations1799630722938 } from '../src/migrations/1799630722938-AddLastUserToInstallations.js';
import { createInstallation, signUp } from './support/accounts.js';
import { startTestServer } from './support/test-server.js';

describe('AddLastUserToInstallations', () => {
  it('copies the signed-in user of each existing installation', async () => {
    const server = await startTestServer();
    const user = await signUp(server);
    const anonymous = await createInstallation(server);
    const migration = new AddLastUserToInstallations1799630722938();

    await server.dataSource.transaction(async ({ queryRunner }) => {
      await migration.down(queryRunner!);
      await migration.up(queryRunner!);
    });

    expect(await server.dataSource.manager.find(Installation, { order: { userId: 'ASC' } })).toMatchObject([
      { id: user.installationId, lastUserId: user.userId },
      { id: anonymous.installationId, lastUserId: null },
    ]);
  });
});
