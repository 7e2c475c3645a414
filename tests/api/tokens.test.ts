import { signIn } from '@/account/hooks/useAccount';
import { getUserId, loadAuthState, saveInstallationToken } from '@/api/auth-state';
import { requestApi } from '@/api/client';
import { spotsState } from '@/spots/hooks/useSpots';
import { KAI, signInTestUser } from '../support/account';
import { ErrorResponse, installFakeApi } from '../support/fake-api';
import { createTestServices } from '../support/services';
import { addTestSpot } from '../support/spots';

const TOKEN_ERROR = new ErrorResponse(401, {
  fieldErrors: { authorization: 'is an unknown or revoked token' },
});

const postFeedback = () => requestApi('post', '/feedback', { body: { topic: 'general', text: 'Hi' } });

function installApiThatAccepts(token: string) {
  return installFakeApi({
    'POST /installations': { token },
    'POST /feedback': ({ headers }) => (headers.Authorization === `Bearer ${token}` ? {} : TOKEN_ERROR),
  });
}

async function revokeSession() {
  await signInTestUser();
  installFakeApi({ 'GET /account': TOKEN_ERROR });
  await expect(requestApi('get', '/account')).rejects.toMatchObject({ status: 401 });
}

describe('the installation token', () => {
  it('is not created for a public route', async () => {
    const requests = installFakeApi({ 'GET /health': {} });

    await requestApi('get', '/health');

    expect(requests.map(({ url }) => url)).toEqual(['/health']);
  });

  it('is created once for concurrent calls that need it', async () => {
    const requests = installApiThatAccepts('new');

    await Promise.all([postFeedback(), postFeedback()]);

    expect(requests.filter(({ url }) => url === '/installations')).toHaveLength(1);
  });

  it('is replaced when the server no longer knows it', async () => {
    await saveInstallationToken('forgotten');
    const requests = installApiThatAccepts('new');

    await postFeedback();

    expect(requests.at(-1)?.headers.Authorization).toBe('Bearer new');
  });

  it('is kept after a wrong password', async () => {
    await saveInstallationToken('kept');
    const requests = installFakeApi({
      'POST /auth/signin': new ErrorResponse(401, { fieldErrors: { password: 'Wrong handle or password' } }),
    });

    await expect(signIn({ handle: 'kai', password: 'wrong' })).rejects.toMatchObject({ status: 401 });

    expect(requests).toHaveLength(1);
  });
});

describe('the session', () => {
  it('survives a restart', async () => {
    const { tokenStorage } = createTestServices();
    await loadAuthState(tokenStorage);
    await signInTestUser();

    await loadAuthState(tokenStorage);

    expect(getUserId()).toBe(KAI.id);
  });

  it('counts as signed out when its entry is corrupt', async () => {
    const { tokenStorage } = createTestServices();
    await tokenStorage.setToken('session', '{"token":');

    await loadAuthState(tokenStorage);

    expect(getUserId()).toBeNull();
  });

  it('ends on a 401', async () => {
    await revokeSession();

    expect(getUserId()).toBeNull();
  });

  it('leaves the spots on the device when it is revoked', async () => {
    addTestSpot();

    await revokeSession();

    expect(spotsState.spots).toHaveLength(1);
  });
});

it('sets a timeout of 15 s on each request', async () => {
  const requests = installFakeApi({ 'GET /health': {} });

  await requestApi('get', '/health');

  expect(requests[0]?.timeout).toBe(15_000);
});
