import type { DataSource } from 'typeorm';
import { normalizeHandle } from './accounts.schemas.js';
import { hashToken, parseBearerToken } from './tokens.js';

/**
 * Returns the key of the counter for a sign-in attempt. An installation that last signed in to `handle` has its
 * own counter, so that attempts by others cannot lock the owner out (OWASP's "device cookie"). All other
 * clients share the counter of the handle.
 */
export async function getSignInTracker(
  dataSource: DataSource,
  handle: string,
  authorization: string | undefined,
): Promise<string> {
  const normalizedHandle = normalizeHandle(handle);
  const token = parseBearerToken(authorization);
  const installation = token ? await findInstallation(dataSource, token) : undefined;
  return installation?.lastHandle === normalizedHandle
    ? `installation:${installation.id}`
    : `handle:${normalizedHandle}`;
}

interface KnownInstallation {
  id: string;
  lastHandle: string;
}

/** Ignores a deleted user, whose handle can belong to a new account. */
async function findInstallation(
  dataSource: DataSource,
  token: string,
): Promise<KnownInstallation | undefined> {
  const [installation] = await dataSource.query<KnownInstallation[]>(
    `SELECT installations.id, normalized_handle AS "lastHandle"
     FROM installations JOIN users ON users.id = last_user_id AND deleted_at IS NULL
     WHERE token_hash = $1`,
    [hashToken(token)],
  );
  return installation;
}
