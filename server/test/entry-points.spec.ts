import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from '../dev/database.js';

const GRANT_PLAN = ['src/cli.ts', 'grant-plan', 'kai', 'basic'];

function runEntryPoint(command: string[], databaseName: string) {
  return spawnSync('npm', ['run', '--silent', 'execute', '--', ...command], {
    encoding: 'utf8',
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(databaseName),
      TRUSTED_PROXY_COUNT: '0',
      VESSEL_FEED_URL: 'http://127.0.0.1:9',
    },
  });
}

describe.each([
  ['the server', ['src/main.ts']],
  ['an operator command', GRANT_PLAN],
])('%s', (_name, command) => {
  it('asks for the migrations that the database lacks', async () => {
    const databaseName = `wakefront_test_${randomUUID().replaceAll('-', '')}`;
    await createDatabaseIfAbsent(databaseName);
    onTestFinished(() => dropDatabase(databaseName));

    expect(runEntryPoint(command, databaseName)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Run "npm run migrate" first'),
    });
  });

  it('names DATABASE_URL when it cannot connect', () => {
    expect(runEntryPoint(command, 'wakefront_absent')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Cannot connect to DATABASE_URL'),
    });
  });
});
