import { randomUUID } from 'node:crypto';
import { HttpStatus, Injectable, UnauthorizedException } from '@nestjs/common';
import { once } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { FieldErrorException } from '../http/field-error.exception.js';
import { AccountsRepository } from './accounts.repository.js';
import {
  type Account,
  type AccountStatus,
  type AuthSession,
  type Credentials,
  normalizeHandle,
  type PasswordChange,
} from './accounts.schemas.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { TokenService } from './token.service.js';
import type { User } from './user.entity.js';

/** Verified in place of a missing user's hash, so that an unknown handle takes as long as a wrong password. */
const getDummyHash = once(() => hashPassword(randomUUID()));

@Injectable()
export class AccountsService {
  constructor(
    private readonly repository: AccountsRepository,
    private readonly tokens: TokenService,
    private readonly clock: Clock,
  ) {}

  /** A retry after a lost response finds its own account on the installation, and signs in to it. */
  async signUp(credentials: Credentials, authorization?: string): Promise<AuthSession> {
    const installationId = await this.findInstallationId(authorization);
    const user = await this.findUser(credentials.handle);
    if (!user || !installationId || !(await this.repository.hasSession(installationId, user.id))) {
      return this.startSession(await this.createUser(credentials), installationId);
    }
    if (!(await verifyPassword(user.passwordHash, credentials.password))) {
      throw new FieldErrorException(
        { password: 'You already created this account. Use the password you chose then.' },
        HttpStatus.CONFLICT,
      );
    }
    return this.startSession(user, installationId);
  }

  async signIn({ handle, password }: Credentials, authorization?: string): Promise<AuthSession> {
    const installationId = await this.findInstallationId(authorization);
    const user = await this.findUser(handle);
    const isMatch = await verifyPassword(user?.passwordHash ?? (await getDummyHash()), password);
    if (!user || !isMatch) {
      throw new FieldErrorException({ password: 'Wrong handle or password' }, HttpStatus.UNAUTHORIZED);
    }
    return this.startSession(user, installationId);
  }

  async createUser({ handle, password }: Credentials): Promise<Account> {
    const account = await this.repository.insertUser({
      handle,
      normalizedHandle: normalizeHandle(handle),
      passwordHash: await hashPassword(password),
      createdAt: new Date(this.clock.getTimeMs()),
    });
    if (!account) throw new FieldErrorException({ handle: 'That handle is taken' }, HttpStatus.CONFLICT);
    return account;
  }

  findUser(handle: string): Promise<User | null> {
    return this.repository.findUser({ normalizedHandle: normalizeHandle(handle) });
  }

  async getUser(id: string): Promise<User> {
    const user = await this.repository.findUser({ id });
    if (!user) throw new UnauthorizedException('This account was deleted');
    return user;
  }

  /** A purged user is indistinguishable from one that never existed. */
  async getAccountStatus(id: string): Promise<AccountStatus> {
    return { isDeleted: (await this.repository.findUser({ id })) === null };
  }

  /** Signs out the user's other installations. */
  async changePassword(userId: string, installationId: string, change: PasswordChange): Promise<void> {
    const { passwordHash } = await this.getUser(userId);
    // A retry after a lost response finds the new password in place.
    const isAllowed =
      (await verifyPassword(passwordHash, change.currentPassword)) ||
      (await verifyPassword(passwordHash, change.newPassword));
    // A 401 would sign the app out.
    if (!isAllowed)
      throw new FieldErrorException({ currentPassword: 'Wrong password' }, HttpStatus.FORBIDDEN);
    await this.repository.replacePassword(userId, await hashPassword(change.newPassword), installationId);
  }

  /** The first update alone invalidates the user's tokens. `AccountsCleanup` deletes the rows later. */
  async deleteAccount(userId: string): Promise<void> {
    await this.repository.markUserDeleted(userId, new Date(this.clock.getTimeMs()));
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
