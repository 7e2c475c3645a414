import type { AccountsRepository } from './accounts.repository.js';
import { normalizeHandle } from './accounts.schemas.js';
import { hashToken, parseBearerToken } from './tokens.js';

/**
 * Returns the key of the counter for a sign-in attempt. An installation that last signed in to `handle` has its
 * own counter, so that attempts by others cannot lock the owner out (OWASP's "device cookie"). All other
 * clients share the counter of the handle.
 */
export async function getSignInTracker(
  repository: AccountsRepository,
  handle: string,
  authorization: string | undefined,
): Promise<string> {
  const normalizedHandle = normalizeHandle(handle);
  const token = parseBearerToken(authorization);
  const lastSignIn = token ? await repository.findLastSignIn(hashToken(token)) : undefined;
  return lastSignIn?.normalizedHandle === normalizedHandle
    ? `installation:${lastSignIn.installationId}`
    : `handle:${normalizedHandle}`;
}
