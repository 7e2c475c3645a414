import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from '../../dev/database.js';
import { FakePushSender } from '../../dev/push/fake-push-sender.js';
import { signUp } from '../support/accounts.js';
import { addShipHistory, createShipTrack, SHIP_MMSI, uploadSession } from '../support/sessions.js';
import { writeTemporaryFile } from '../support/temporary-files.js';
import { startTestServer } from '../support/test-server.js';

/** Runs the `pg_dump` and `pg_restore` lines of the manual, and returns the address of the restored database. */
async function runDocumentedCommands(databaseUrl: string) {
  const name = `wakefront_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabaseIfAbsent(name);
  onTestFinished(() => dropDatabase(name));
  const commands = (await readFile('../docs/operations.md', 'utf8')).match(/^pg_(dump|restore) .*/gm) ?? [];
  const scriptPath = await writeTemporaryFile('backup.sh', commands.join('\n'));
  await promisify(execFile)('sh', ['-e', scriptPath], {
    cwd: dirname(scriptPath),
    env: { ...process.env, DATABASE_URL: databaseUrl, EMPTY_DATABASE_URL: getDatabaseUrl(name) },
  });
  return getDatabaseUrl(name);
}

describe('the documented backup and restore', () => {
  it('keeps the wakes that a session uploaded afterwards has met', async () => {
    const adapters = { pushSender: new FakePushSender() };
    const server = await startTestServer({ adapters });
    const user = await signUp(server);
    await addShipHistory(server, createShipTrack());

    const databaseUrl = await runDocumentedCommands(server.databaseUrl);

    const restoredServer = await startTestServer({ databaseUrl, adapters });
    expect((await uploadSession(restoredServer, user)).wakes).toMatchObject([{ mmsi: SHIP_MMSI }]);
  });
});
