import { proxy } from 'valtio';
import { object, string } from 'yup';
import type { TokenStorage } from '@/storage/token-storage';
import type { components } from './schema';

const INSTALLATION_TOKEN_KEY = 'installation';
const SESSION_KEY = 'session';

export type Account = components['schemas']['Account'];
export type AuthSession = components['schemas']['AuthSession'];

const sessionSchema = object({
  token: string().required(),
  user: object({ id: string().required(), handle: string().required() }).required(),
});

interface AuthState {
  session: AuthSession | null;
  installationToken: string | null;
  /** The user of the last session, if the server ended it. */
  revokedUserId: string | null;
}

/** Mirrors the secure store, which contains the user together with the token so that the two cannot disagree. */
export const authState = proxy<AuthState>({ session: null, installationToken: null, revokedUserId: null });

let tokenStorage: TokenStorage | undefined;

export async function loadAuthState(storage: TokenStorage): Promise<void> {
  tokenStorage = storage;
  Object.assign(authState, { session: null, installationToken: null, revokedUserId: null });
  authState.installationToken = await storage.getToken(INSTALLATION_TOKEN_KEY);
  authState.session = parseSession(await storage.getToken(SESSION_KEY));
}

export function getUserId(): string | null {
  return authState.session?.user.id ?? null;
}

export async function saveInstallationToken(token: string): Promise<void> {
  await tokenStorage?.setToken(INSTALLATION_TOKEN_KEY, token);
  authState.installationToken = token;
}

export async function saveAuthSession(session: AuthSession): Promise<void> {
  await tokenStorage?.setToken(SESSION_KEY, JSON.stringify(session));
  Object.assign(authState, { session, revokedUserId: null });
}

export async function clearAuthSession({ isRevoked }: { isRevoked: boolean }): Promise<void> {
  Object.assign(authState, { session: null, revokedUserId: isRevoked ? getUserId() : null });
  await tokenStorage?.deleteToken(SESSION_KEY);
}

/** An unreadable session counts as signed out. Signing in restores everything that it stood for. */
function parseSession(text: string | null): AuthSession | null {
  try {
    return text ? sessionSchema.validateSync(JSON.parse(text)) : null;
  } catch {
    return null;
  }
}
