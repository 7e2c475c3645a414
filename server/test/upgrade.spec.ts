import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from '../dev/database.js';
import { FakePushSender } from '../dev/push/fake-push-sender.js';
import { PASSWORD } from './support/accounts.js';
import { ManualClock } from './support/manual-clock.js';
import { startTestServer } from './support/test-server.js';

const TEMPLATE_NAME = `wakefront_test_release_${process.pid}`;

const readFixture = (name: string) =>
  readFileSync(new URL(`fixtures/release-1.1.0/${name}`, import.meta.url), 'utf8');

const reads: { url: string; token: string; body: object }[] = JSON.parse(readFixture('reads.json'));
const uploads: { method: 'put' | 'post' | 'delete'; url: string; authorization: string; body?: object }[] =
  JSON.parse(readFixture('uploads.json'));
const { timeMs } = JSON.parse(readFixture('device.json'));

beforeAll(async () => {
  await createDatabaseIfAbsent(TEMPLATE_NAME);
  const client = new pg.Client(getDatabaseUrl(TEMPLATE_NAME));
  await client.connect();
  await client.query(readFixture('database.sql')).finally(() => client.end());
  execFileSync('npm', ['run', '--silent', 'execute', '--', 'src/migrate.ts'], {
    env: { ...process.env, DATABASE_URL: getDatabaseUrl(TEMPLATE_NAME) },
  });
});
afterAll(() => dropDatabase(TEMPLATE_NAME));

async function startUpgradedServer() {
  const name = `${TEMPLATE_NAME}_copy`;
  await createDatabaseIfAbsent(name, TEMPLATE_NAME);
  onTestFinished(() => dropDatabase(name));
  const adapters = { pushSender: new FakePushSender() };
  return startTestServer({ databaseUrl: getDatabaseUrl(name), clock: new ManualClock(timeMs), adapters });
}

describe('a database of release 1.1.0', () => {
  it('returns everything that the release returned', async () => {
    const { http } = await startUpgradedServer();

    for (const { url, token, body } of reads) {
      const response = await http.get(url).auth(token, { type: 'bearer' });
      expect({ url, body: response.body }).toMatchObject({ url, body });
    }
  });

  it('accepts the stored password', async () => {
    const { http } = await startUpgradedServer();

    const { body } = await http.post('/auth/signin').send({ handle: 'kai', password: PASSWORD });

    expect(body.user.handle).toBe('Kai');
  });

  it('accepts every upload that the app of that release had queued', async () => {
    const { http } = await startUpgradedServer();
    const failures = [];

    for (const { method, url, authorization, body } of uploads) {
      const response = await http[method](url).set({ authorization }).send(body);
      if (!response.ok) failures.push({ method, url, status: response.status, text: response.text });
    }

    expect(failures).toEqual([]);
  });
});
