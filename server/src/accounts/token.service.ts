import { HttpStatus, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { DAY_MS } from '../common/units.js';
import { FieldErrorException } from '../http/field-error.exception.js';
import { AccountsRepository } from './accounts.repository.js';
import type { Principal } from './principal.js';
import { createToken, hashToken, parseBearerToken } from './tokens.js';

@Injectable()
export class TokenService {
  constructor(
    private readonly repository: AccountsRepository,
    private readonly clock: Clock,
  ) {}

  async createInstallation(): Promise<{ installationId: string; token: string }> {
    const token = createToken();
    const lastSeenAt = new Date(this.clock.getTimeMs());
    return { installationId: await this.repository.insertInstallation(hashToken(token), lastSeenAt), token };
  }

  /** Attaches the installation to the user and returns a session token, which replaces any earlier one. */
  async createSession(installationId: string, userId: string): Promise<string> {
    const token = createToken();
    await this.repository.updateInstallation(installationId, {
      userId,
      lastUserId: userId,
      sessionTokenHash: hashToken(token),
    });
    return token;
  }

  async revokeSessions(criteria: { id: string } | { userId: string }): Promise<void> {
    await this.repository.clearSessions(criteria);
  }

  /** Resolves an Authorization header. Its 401 names `authorization`, which tells the app to discard the token. */
  async getPrincipal(authorization: string | undefined): Promise<Principal> {
    const token = parseBearerToken(authorization);
    if (!token) throw createTokenError('must be a bearer token');

    const row = await this.repository.findPrincipal(hashToken(token));
    if (!row) throw createTokenError('is an unknown or revoked token');

    const { installationId, userId, lastSeenAt } = row;
    const nowMs = this.clock.getTimeMs();
    if (nowMs - lastSeenAt.getTime() > DAY_MS) {
      await this.repository.updateInstallation(installationId, { lastSeenAt: new Date(nowMs) });
    }
    return { installationId, userId };
  }
}

function createTokenError(message: string): FieldErrorException {
  return new FieldErrorException({ authorization: message }, HttpStatus.UNAUTHORIZED);
}
