import { range } from 'es-toolkit';
import { describe, it } from 'vitest';
import { HANDLE_WINDOW_MS, MAX_SIGN_IN_COUNT_PER_HANDLE } from '../src/accounts/rate-limit.js';
import { startTestServer } from './support/test-server.js';

const BEHIND_PROXY = { environment: { TRUSTED_PROXY_COUNT: '1' } };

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

  it('applies across client addresses', async () => {
    const { trySignIn } = await startWithExhaustedHandle();

    await trySignIn('kai').expect(429, { message: 'Too many attempts. Try again in 15 min.' });
  });

  it('ignores letter case', async () => {
    const { trySignIn } = await startWithExhaustedHandle();

    await trySignIn('KAI').expect(429);
  });

  it('does not apply to other handles', async () => {
    const { trySignIn } = await startWithExhaustedHandle();

    await trySignIn('noa').expect(401);
  });

  it('ends with its window', async () => {
    const { server, trySignIn } = await startWithExhaustedHandle();

    server.clock.timeMs += HANDLE_WINDOW_MS;

    await trySignIn('kai').expect(401);
  });
});
