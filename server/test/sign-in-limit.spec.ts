import { range } from 'es-toolkit';
import { describe, it } from 'vitest';
import { HANDLE_WINDOW_MS, MAX_SIGN_IN_COUNT_PER_HANDLE } from '../src/accounts/rate-limit.js';
import { type Caller, createInstallation, PASSWORD, signUp } from './support/accounts.js';
import { startTestServer, type TestServer } from './support/test-server.js';

const BEHIND_PROXY = { environment: { TRUSTED_PROXY_COUNT: '1' } };

interface SignInAttempt {
  handle?: string;
  password?: string;
  address?: string;
  installation?: Caller;
}

function postSignIn({ http }: TestServer, attempt: SignInAttempt = {}) {
  const { handle = 'kai', password = 'wrong', address = '198.51.100.1', installation } = attempt;
  return http
    .post('/auth/signin')
    .set({ ...installation?.headers, 'x-forwarded-for': address })
    .send({ handle, password });
}

/** Sends the allowed number of wrong passwords for "kai", each from another address. */
async function exhaustLimit(server: TestServer, installation?: Caller) {
  await Promise.all(
    range(MAX_SIGN_IN_COUNT_PER_HANDLE).map((index) =>
      postSignIn(server, { address: `192.0.2.${index}`, installation }).expect(401),
    ),
  );
}

/** Returns an installation that has signed up as `handle` and signed out. */
async function createSignedOutInstallation(server: TestServer, handle: string) {
  const installation = await createInstallation(server);
  const { headers } = await signUp(server, { handle, installation });
  await server.http.post('/auth/signout').set(headers).expect(204);
  return installation;
}

async function startWithExhaustedHandle() {
  const server = await startTestServer(BEHIND_PROXY);
  await exhaustLimit(server);
  return server;
}

describe('the sign-in limit per handle', () => {
  it('applies across client addresses', async () => {
    const server = await startWithExhaustedHandle();

    await postSignIn(server).expect(429, { message: 'Too many attempts. Try again in 15 min.' });
  });

  it('ignores letter case', async () => {
    await postSignIn(await startWithExhaustedHandle(), { handle: 'KAI' }).expect(429);
  });

  it('does not apply to other handles', async () => {
    await postSignIn(await startWithExhaustedHandle(), { handle: 'noa' }).expect(401);
  });

  it('ends with its window', async () => {
    const server = await startWithExhaustedHandle();

    server.clock.timeMs += HANDLE_WINDOW_MS;

    await postSignIn(server).expect(401);
  });

  it('applies to a new installation, even with the correct password', async () => {
    const server = await startWithExhaustedHandle();
    await signUp(server, { handle: 'kai' });
    const installation = await createInstallation(server);

    await postSignIn(server, { installation, password: PASSWORD }).expect(429);
  });

  it('applies to an installation of another account', async () => {
    const server = await startWithExhaustedHandle();
    const installation = await createSignedOutInstallation(server, 'noa');

    await postSignIn(server, { installation }).expect(429);
  });

  it('applies to an installation of a deleted account that had the handle', async () => {
    const server = await startWithExhaustedHandle();
    const installation = await createInstallation(server);
    const { headers } = await signUp(server, { handle: 'kai', installation });
    await server.http.delete('/account').set(headers).expect(204);
    await signUp(server, { handle: 'kai' });

    await postSignIn(server, { installation }).expect(429);
  });
});

describe('an installation that last signed in to the handle', () => {
  it('signs in after others have exhausted the limit', async () => {
    const server = await startTestServer(BEHIND_PROXY);
    const installation = await createSignedOutInstallation(server, 'Kai');

    await exhaustLimit(server);

    await postSignIn(server, { installation, password: PASSWORD }).expect(200);
  });

  it('has a limit of its own', async () => {
    const server = await startTestServer(BEHIND_PROXY);
    const installation = await createSignedOutInstallation(server, 'kai');

    await exhaustLimit(server, installation);

    await postSignIn(server, { installation }).expect(429);
  });
});
