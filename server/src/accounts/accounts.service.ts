import { randomUUID } from 'node:crypto';
import { HttpStatus, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { hash, verify } from '@node-rs/argon2';
import { once } from 'es-toolkit';
import { IsNull, Repository } from 'typeorm';
import { Clock } from '../common/clock.js';
import { FieldErrorException } from '../http/field-error.exception.js';
import { type Account, type AuthSession, type Credentials, normalizeHandle } from './accounts.schemas.js';
import { TokenService } from './token.service.js';
import { User } from './user.entity.js';

/** Verified in place of a missing user's hash, so that an unknown handle takes as long as a wrong password. */
const getDummyHash = once(() => hash(randomUUID()));

@Injectable()
export class AccountsService {
  constructor(
    @InjectRepository(User) private readonly users: Repository<User>,
    private readonly tokens: TokenService,
    private readonly clock: Clock,
  ) {}

  async signUp(credentials: Credentials, authorization?: string): Promise<AuthSession> {
    const installationId = await this.findInstallationId(authorization);
    return this.startSession(await this.createUser(credentials), installationId);
  }

  async signIn({ handle, password }: Credentials, authorization?: string): Promise<AuthSession> {
    const installationId = await this.findInstallationId(authorization);
    const user = await this.findUser(handle);
    const isMatch = await verify(user?.passwordHash ?? (await getDummyHash()), normalizePassword(password));
    if (!user || !isMatch) {
      throw new FieldErrorException({ password: 'Wrong handle or password' }, HttpStatus.UNAUTHORIZED);
    }
    return this.startSession(user, installationId);
  }

  async createUser({ handle, password }: Credentials): Promise<Account> {
    const [user] = await this.users.query<Account[]>(
      `INSERT INTO users (handle, normalized_handle, password_hash, created_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT DO NOTHING RETURNING id, handle`,
      [
        handle,
        normalizeHandle(handle),
        await hash(normalizePassword(password)),
        new Date(this.clock.getTimeMs()),
      ],
    );
    if (!user) throw new FieldErrorException({ handle: 'That handle is taken' }, HttpStatus.CONFLICT);
    return user;
  }

  findUser(handle: string): Promise<User | null> {
    return this.users.findOneBy({ normalizedHandle: normalizeHandle(handle), deletedAt: IsNull() });
  }

  getAccount(userId: string): Promise<Account> {
    return this.users.findOneByOrFail({ id: userId });
  }

  /** The first update alone invalidates the user's tokens. `AccountsCleanup` deletes the rows later. */
  async deleteAccount(userId: string): Promise<void> {
    await this.users.update(userId, { deletedAt: new Date(this.clock.getTimeMs()) });
    await this.tokens.revokeSessions({ userId });
  }

  private async findInstallationId(authorization: string | undefined): Promise<string | null> {
    return authorization ? (await this.tokens.getPrincipal(authorization)).installationId : null;
  }

  private async startSession({ id, handle }: Account, installationId: string | null): Promise<AuthSession> {
    installationId ??= (await this.tokens.createInstallation()).installationId;
    return { token: await this.tokens.createSession(installationId, id), user: { id, handle } };
  }
}

/** Keyboards differ in whether they send an accented letter as one code point or two. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}
