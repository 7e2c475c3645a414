import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { HANDLE_WINDOW_MS, MAX_SIGN_IN_COUNT_PER_HANDLE } from '../src/accounts/rate-limit.js';
import { createInstallation, signUp } from './support/accounts.js';
import { startTestServer, type TestServer } from './support/test-server.js';

const FEEDBACK_LIMIT = 30;
const BEHIND_PROXY = { environment: { TRUSTED_PROXY_COUNT: '1' } };

/** Sends one request for each X-Forwarded-For value, alternating between `servers`, and counts the refusals. */
async function countRefusals(servers: TestServer[], forwardedForValues: string[]) {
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
      await countRefusals(
        [first, second],
        createValues(() => '192.0.2.1'),
      ),
    ).toBe(1);
  });

  it('counts the clients behind a proxy separately', async () => {
    const server = await startTestServer(BEHIND_PROXY);

    expect(
      await countRefusals(
        [server],
        createValues((index) => `192.0.2.${index}`),
      ),
    ).toBe(0);
  });

  it('ignores addresses that the client put before the one from the proxy', async () => {
    const server = await startTestServer(BEHIND_PROXY);

    expect(
      await countRefusals(
        [server],
        createValues((index) => `192.0.2.${index}, 198.51.100.1`),
      ),
    ).toBe(1);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const server = await startTestServer();

    expect(
      await countRefusals(
        [server],
        createValues((index) => `192.0.2.${index}`),
      ),
    ).toBe(1);
  });
});

describe('the sign-in limit per handle', () => {
  async function startWithExhaustedHandle() {
    const server = await startTestServer(BEHIND_PROXY);
    const trySignIn = (handle: string, address = '198.51.100.1') =>
      server.http.post('/auth/signin').set('x-forwarded-for', address).send({ handle, password: 'wrong' });
    await Promise.all(
      range(MAX_SIGN_IN_COUNT_PER_HANDLE).map((index) => trySignIn('kai', `192.0.2.${index}`)),
    );
    return { server, trySignIn };
  }

  it('holds across addresses and letter case', async () => {
    const { trySignIn } = await startWithExhaustedHandle();

    await trySignIn('KAI').expect(429, { message: 'Too many attempts. Try again in 15 min.' });
  });

  it('leaves other handles alone', async () => {
    const { trySignIn } = await startWithExhaustedHandle();

    await trySignIn('noa').expect(401);
  });

  it('ends with its window', async () => {
    const { server, trySignIn } = await startWithExhaustedHandle();

    server.clock.timeMs += HANDLE_WINDOW_MS;

    await trySignIn('kai').expect(401);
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
