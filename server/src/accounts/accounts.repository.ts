import { Injectable } from '@nestjs/common';
import { EntityManager, IsNull, LessThan, Not } from 'typeorm';
import type { Account } from './accounts.schemas.js';
import { Installation } from './installation.entity.js';
import type { Principal } from './principal.js';
import { RateLimitCounter } from './rate-limit-counter.entity.js';
import { User } from './user.entity.js';

type NewUser = Pick<User, 'handle' | 'normalizedHandle' | 'passwordHash' | 'createdAt'>;
type PrincipalRow = Principal & Pick<Installation, 'lastSeenAt'>;
type CounterRow = Pick<RateLimitCounter, 'requestCount' | 'expiresAt'>;

interface LastSignInRow {
  installationId: string;
  normalizedHandle: string;
}

const NO_SESSION = { userId: null, sessionTokenHash: null };

/** Users, installations and rate limit counters. The finders ignore a deleted user. */
@Injectable()
export class AccountsRepository {
  constructor(private readonly manager: EntityManager) {}

  /** Returns undefined if the handle is taken. */
  async insertUser(user: NewUser): Promise<Account | undefined> {
    const [account] = await this.manager.query<Account[]>(
      `INSERT INTO users (handle, normalized_handle, password_hash, created_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT DO NOTHING RETURNING id, handle`,
      [user.handle, user.normalizedHandle, user.passwordHash, user.createdAt],
    );
    return account;
  }

  findUser(criteria: Pick<User, 'id'> | Pick<User, 'normalizedHandle'>): Promise<User | null> {
    return this.manager.findOneBy(User, { ...criteria, deletedAt: IsNull() });
  }

  /** Also signs the user out everywhere but on `installationId`, and takes away those devices' own sign-in counters. */
  replacePassword(userId: string, passwordHash: string, installationId: string): Promise<void> {
    return this.manager.transaction(async (manager) => {
      await manager.update(User, userId, { passwordHash });
      await manager.update(
        Installation,
        { lastUserId: userId, id: Not(installationId) },
        { ...NO_SESSION, lastUserId: null },
      );
    });
  }

  async markUserDeleted(userId: string, deletedAt: Date): Promise<void> {
    await this.manager.update(User, userId, { deletedAt });
  }

  async deleteMarkedUsers(): Promise<void> {
    await this.manager.delete(User, { deletedAt: Not(IsNull()) });
  }

  /** Returns the installation's id. */
  async insertInstallation(tokenHash: string, lastSeenAt: Date): Promise<string> {
    return (await this.manager.save(this.manager.create(Installation, { tokenHash, lastSeenAt }))).id;
  }

  async updateInstallation(id: string, fields: Partial<Installation>): Promise<void> {
    await this.manager.update(Installation, id, fields);
  }

  hasSession(installationId: string, userId: string): Promise<boolean> {
    return this.manager.existsBy(Installation, { id: installationId, userId });
  }

  async clearSessions(criteria: { id: string } | { userId: string }): Promise<void> {
    await this.manager.update(Installation, criteria, NO_SESSION);
  }

  /** `tokenHash` is that of an installation token or of a session token. */
  async findPrincipal(tokenHash: string): Promise<PrincipalRow | undefined> {
    const [row] = await this.manager.query<PrincipalRow[]>(
      `SELECT installation.id AS "installationId", users.id AS "userId", last_seen_at AS "lastSeenAt"
       FROM installations installation
       LEFT JOIN users ON users.id = user_id AND session_token_hash = $1 AND deleted_at IS NULL
       WHERE token_hash = $1 OR (session_token_hash = $1 AND users.id IS NOT NULL)`,
      [tokenHash],
    );
    return row;
  }

  async findLastSignIn(installationTokenHash: string): Promise<LastSignInRow | undefined> {
    const [row] = await this.manager.query<LastSignInRow[]>(
      `SELECT installations.id AS "installationId", normalized_handle AS "normalizedHandle"
       FROM installations JOIN users ON users.id = last_user_id AND deleted_at IS NULL
       WHERE token_hash = $1`,
      [installationTokenHash],
    );
    return row;
  }

  async deleteInstallationsSeenBefore(time: Date): Promise<void> {
    await this.manager.delete(Installation, { lastSeenAt: LessThan(time) });
  }

  /** A counter that has expired at `now` restarts at 1 and expires at `windowEnd`. */
  async incrementCounter(key: string, now: Date, windowEnd: Date): Promise<CounterRow> {
    const [row] = await this.manager.query<[CounterRow]>(
      `INSERT INTO rate_limit_counters AS counter (key, request_count, expires_at) VALUES ($1, 1, $3)
       ON CONFLICT (key) DO UPDATE SET
         request_count = CASE WHEN counter.expires_at > $2 THEN counter.request_count + 1 ELSE 1 END,
         expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
       RETURNING request_count AS "requestCount", expires_at AS "expiresAt"`,
      [key, now, windowEnd],
    );
    return row;
  }

  async deleteCountersExpiredBefore(time: Date): Promise<void> {
    await this.manager.delete(RateLimitCounter, { expiresAt: LessThan(time) });
  }
}
