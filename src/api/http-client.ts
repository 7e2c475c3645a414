import { type AxiosRequestConfig, create } from 'axios';
import { SECOND_MS } from '@/time/durations';
import { toApiError } from './api-error';
import { clearAuthSession, saveInstallationToken, authState } from './auth-state';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export const httpClient = create({ baseURL: process.env.EXPO_PUBLIC_API_URL, timeout: REQUEST_TIMEOUT_MS });

/**
 * `current` sends the session token, else the installation token if there is one. `installation` always sends
 * the installation token. `none` identifies nobody.
 */
export type TokenKind = 'current' | 'installation' | 'none';

let pendingInstallationToken: Promise<string> | null = null;

/** Sends a request with a token. A rejected session token signs out; a rejected or missing installation token is replaced. */
export async function sendRequest<Body>(config: AxiosRequestConfig, tokenKind: TokenKind): Promise<Body> {
  if (tokenKind === 'none') return sendWithToken(config, null);
  if (tokenKind === 'current' && authState.session) return sendAsUser(config, authState.session.token);

  const token = tokenKind === 'installation' ? await getInstallationToken() : authState.installationToken;
  try {
    return await sendWithToken(config, token);
  } catch (error) {
    if (!isTokenError(error)) throw error;
    if (authState.installationToken === token) authState.installationToken = null;
    return sendWithToken(config, await getInstallationToken());
  }
}

async function sendAsUser<Body>(config: AxiosRequestConfig, token: string): Promise<Body> {
  try {
    return await sendWithToken(config, token);
  } catch (error) {
    // The user can have signed in again while the request was in flight.
    if (toApiError(error).status === 401 && authState.session?.token === token) {
      await clearAuthSession({ isRevoked: true });
    }
    throw error;
  }
}

async function sendWithToken<Body>(config: AxiosRequestConfig, token: string | null): Promise<Body> {
  const headers = token ? { Authorization: `Bearer ${token}` } : undefined;
  return (await httpClient.request<Body>({ ...config, headers })).data;
}

/** Concurrent callers share one new installation. */
async function getInstallationToken(): Promise<string> {
  if (authState.installationToken) return authState.installationToken;
  pendingInstallationToken ??= createInstallationToken().finally(() => (pendingInstallationToken = null));
  return pendingInstallationToken;
}

async function createInstallationToken(): Promise<string> {
  const { token } = await sendWithToken<{ token: string }>({ method: 'post', url: '/installations' }, null);
  await saveInstallationToken(token);
  return token;
}

/** A wrong password and a route that needs an account also return 401, but name no `authorization` field. */
function isTokenError(error: unknown): boolean {
  const { status, fieldErrors } = toApiError(error);
  return status === 401 && 'authorization' in fieldErrors;
}
