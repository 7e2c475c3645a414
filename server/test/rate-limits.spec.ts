import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { createInstallation, signUp } from './support/accounts.js';
import { startTestServer, type TestServer } from './support/test-server.js';

const FEEDBACK_LIMIT = 30;
const BEHIND_PROXY = { environment: { TRUSTED_PROXY_COUNT: '1' } };

/** Sends one request for each X-Forwarded-For value, alternating between `servers`, and counts the rejections. */
async function countRejections(servers: TestServer[], forwardedForValues: string[]) {
  const { headers } = await createInstallation(servers[0]!);
  const responses = await Promise.all(
    forwardedForValues.map((value, index) =>
      servers[index % servers.length]!.http.post('/feedback')
        .set({ ...headers, 'x-forwarded-for': value })
        .send({ text: 'Hello' }),
    ),
  );
  return responses.filter(({ status }) => status === 429).length;
}

const createValues = (createValue: (index: number) => string) => range(FEEDBACK_LIMIT + 1).map(createValue);

describe('the limit per client address', () => {
  it('is shared by the servers of one database', async () => {
    const first = await startTestServer();
    const second = await startTestServer({ databaseUrl: first.databaseUrl });

    expect(
      await countRejections(
        [first, second],
        createValues(() => '192.0.2.1'),
      ),
    ).toBe(1);
  });

  it('counts the clients behind a proxy separately', async () => {
    const server = await startTestServer(BEHIND_PROXY);

    expect(
      await countRejections(
        [server],
        createValues((index) => `192.0.2.${index}`),
      ),
    ).toBe(0);
  });

  it('ignores addresses that the client put before the one from the proxy', async () => {
    const server = await startTestServer(BEHIND_PROXY);

    expect(
      await countRejections(
        [server],
        createValues((index) => `192.0.2.${index}, 198.51.100.1`),
      ),
    ).toBe(1);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const server = await startTestServer();

    expect(
      await countRejections(
        [server],
        createValues((index) => `192.0.2.${index}`),
      ),
    ).toBe(1);
  });
});

describe('a public read route', () => {
  it('queries neither a counter nor a token', async () => {
    const server = await startTestServer();
    const { headers } = await signUp(server);
    const query = vi.spyOn(server.dataSource, 'query');

    await server.http.get('/predictions?lat=47.7&lon=-122.4').set(headers).expect(200);

    expect(query).not.toHaveBeenCalled();
  });
});
