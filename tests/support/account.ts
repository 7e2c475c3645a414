import { type Account, loadAuthState, saveInstallationToken, saveAuthSession } from '@/api/auth-state';
import { createTestServices } from './services';

export const KAI: Account = { id: '11111111-1111-4111-8111-111111111111', handle: 'kai' };
export const NOA: Account = { id: '22222222-2222-4222-8222-222222222222', handle: 'noa' };

// Every test of a file that imports this module starts signed out, with no token.
beforeEach(() => loadAuthState(createTestServices().tokenStorage));

/** Signs in without a request. The session token is `HANDLE-token`. */
export async function signInTestUser(user = KAI) {
  await saveInstallationToken('installation-token');
  await saveAuthSession({ token: `${user.handle}-token`, user });
  return user;
}
