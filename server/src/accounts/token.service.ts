import { HttpStatus, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { Clock } from '../common/clock.js';
import { DAY_MS } from '../common/units.js';
import { FieldErrorException } from '../http/field-error.exception.js';
import { Installation } from './installation.entity.js';
import type { Principal } from './principal.js';
import { createToken, hashToken, parseBearerToken } from './tokens.js';

@Injectable()
export class TokenService {
  constructor(
    @InjectRepository(Installation) private readonly installations: Repository<Installation>,
    private readonly clock: Clock,
  ) {}

  async createInstallation(): Promise<{ installationId: string; token: string }> {
    const token = createToken();
    const { id } = await this.installations.save({
      tokenHash: hashToken(token),
      lastSeenAt: new Date(this.clock.getTimeMs()),
    });
    return { installationId: id, token };
  }

  /** Attaches the installation to the user and returns a session token, which replaces any earlier one. */
  async createSession(installationId: string, userId: string): Promise<string> {
    const token = createToken();
    await this.installations.update(installationId, {
      userId,
      lastUserId: userId,
      sessionTokenHash: hashToken(token),
    });
    return token;
  }

  async revokeSessions(criteria: { id: string } | { userId: string }): Promise<void> {
    await this.installations.update(criteria, { userId: null, sessionTokenHash: null });
  }

  /** Resolves an Authorization header. Its 401 names `authorization`, which tells the app to discard the token. */
  async getPrincipal(authorization: string | undefined): Promise<Principal> {
    const token = parseBearerToken(authorization);
    if (!token) throw createTokenError('must be a bearer token');

    const [row] = await this.installations.query<(Principal & { lastSeenAt: Date })[]>(
      `SELECT installation.id AS "installationId", users.id AS "userId", last_seen_at AS "lastSeenAt"
       FROM installations installation
       LEFT JOIN users ON users.id = user_id AND session_token_hash = $1 AND deleted_at IS NULL
       WHERE token_hash = $1 OR (session_token_hash = $1 AND users.id IS NOT NULL)`,
      [hashToken(token)],
    );
    if (!row) throw createTokenError('is an unknown or revoked token');

    const { installationId, userId, lastSeenAt } = row;
    const nowMs = this.clock.getTimeMs();
    if (nowMs - lastSeenAt.getTime() > DAY_MS) {
      await this.installations.update(installationId, { lastSeenAt: new Date(nowMs) });
    }
    return { installationId, userId };
  }
}

function createTokenError(message: string): FieldErrorException {
  return new FieldErrorException({ authorization: message }, HttpStatus.UNAUTHORIZED);
}
