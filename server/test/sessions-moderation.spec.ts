import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { type Caller, createInstallation, signUp } from './support/accounts.js';
import { createBoatTrack, setPublic, uploadSession } from './support/sessions.js';
import { startTestServer } from './support/test-server.js';

const manual = readFileSync(new URL('../../docs/operations.md', import.meta.url), 'utf8');
const section = manual.slice(manual.indexOf('## Moderating public sessions'));
const [REPORTS_SQL, PUBLIC_SESSIONS_SQL] = section.match(/(?<=```sql\n)[^`]+/g) as [string, string];

async function startWithPublicSession() {
  const server = await startTestServer();
  const rider = await signUp(server, { handle: 'kai' });
  const { id } = await uploadSession(server, rider, createBoatTrack({ speedKn: 10 }));
  await setPublic(server, rider, id);
  return {
    server,
    rider,
    id,
    sendReport: (reporter: Pick<Caller, 'headers'>, reason = 'offensive') =>
      server.http.post(`/public-sessions/${id}/reports`).set(reporter.headers).send({ reason }),
    deleteAccount: (user: Caller) => server.http.delete('/account').set(user.headers).expect(204),
  };
}

it('rejects a report with an unknown reason', async () => {
  const { server, sendReport } = await startWithPublicSession();

  expect((await sendReport(await signUp(server), 'boring')).status).toBe(400);
});

describe('the documented query for reports', () => {
  it('counts signed-in and signed-out reporters', async () => {
    const { server, id, sendReport } = await startWithPublicSession();

    await sendReport(await signUp(server), 'offensive').expect(204);
    await sendReport(await createInstallation(server), 'fake').expect(204);

    expect(await server.dataSource.query(REPORTS_SQL)).toMatchObject([
      { id, handle: 'kai', report_count: '2', reasons: 'fake, offensive' },
    ]);
  });

  it('counts a repeated report once', async () => {
    const { server, sendReport } = await startWithPublicSession();
    const reporter = await signUp(server);

    await sendReport(reporter).expect(204);
    await sendReport(reporter).expect(204);

    expect(await server.dataSource.query(REPORTS_SQL)).toMatchObject([{ report_count: '1' }]);
  });

  it.each(['rider', 'reporter'] as const)('leaves out a deleted %s', async (role) => {
    const { server, rider, sendReport, deleteAccount } = await startWithPublicSession();
    const reporter = await signUp(server);
    await sendReport(reporter).expect(204);

    await deleteAccount({ rider, reporter }[role]);

    expect(await server.dataSource.query(REPORTS_SQL)).toEqual([]);
  });
});

describe('the documented query for public sessions', () => {
  it('lists a public session', async () => {
    const { server, id } = await startWithPublicSession();

    expect(await server.dataSource.query(PUBLIC_SESSIONS_SQL)).toMatchObject([{ id, handle: 'kai' }]);
  });

  it('leaves out a deleted rider', async () => {
    const { server, rider, deleteAccount } = await startWithPublicSession();

    await deleteAccount(rider);

    expect(await server.dataSource.query(PUBLIC_SESSIONS_SQL)).toEqual([]);
  });
});
