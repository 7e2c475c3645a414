import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Param, Post, Put, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { Public } from '../http/public.decorator.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import {
  type Account,
  accountIdSchema,
  accountSchema,
  type AccountStatus,
  accountStatusSchema,
  type AuthSession,
  authSessionSchema,
  type Credentials,
  type InstallationToken,
  installationTokenSchema,
  type PasswordChange,
  passwordChangeSchema,
  signInSchema,
  signUpSchema,
} from './accounts.schemas.js';
import { AccountsService } from './accounts.service.js';
import { CurrentPrincipal, CurrentUserId, type Principal } from './principal.js';
import { RateLimit } from './rate-limit.js';
import { TokenService } from './token.service.js';

@Controller()
export class AccountsController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly tokens: TokenService,
  ) {}

  @Post('installations')
  @Public()
  @RateLimit({ perHour: 300 })
  @ResponseSchema(installationTokenSchema, HttpStatus.CREATED)
  createInstallation(): Promise<InstallationToken> {
    return this.tokens.createInstallation();
  }

  @Post('auth/signup')
  @Public()
  @RateLimit({ perHour: 60 })
  @ResponseSchema(authSessionSchema, HttpStatus.CREATED)
  signUp(
    @Body({ schema: signUpSchema }) body: Credentials,
    @Req() request: FastifyRequest,
  ): Promise<AuthSession> {
    return this.accounts.signUp(body, request.headers.authorization);
  }

  @Post('auth/signin')
  @Public()
  @RateLimit({ perHour: 100, isLimitedByHandle: true })
  @ResponseSchema(authSessionSchema)
  signIn(
    @Body({ schema: signInSchema }) body: Credentials,
    @Req() request: FastifyRequest,
  ): Promise<AuthSession> {
    return this.accounts.signIn(body, request.headers.authorization);
  }

  /** Also takes the anonymous token: after an offline sign-out, the app has no other. */
  @Post('auth/signout')
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@CurrentPrincipal() principal: Principal): Promise<void> {
    return this.tokens.revokeSessions({ id: principal.installationId });
  }

  @Get('account')
  @ResponseSchema(accountSchema)
  getAccount(@CurrentUserId() userId: string): Promise<Account> {
    return this.accounts.getUser(userId);
  }

  /** Tells a device whose session has ended whether the account was deleted. Only its devices know the id. */
  @Get('accounts/:id/status')
  @Public()
  @RateLimit({ perHour: 300 })
  @ResponseSchema(accountStatusSchema)
  getAccountStatus(@Param('id', { schema: accountIdSchema }) id: string): Promise<AccountStatus> {
    return this.accounts.getAccountStatus(id);
  }

  @Put('account/password')
  @RateLimit({ perHour: 20 })
  @HttpCode(HttpStatus.NO_CONTENT)
  changePassword(
    @CurrentUserId() userId: string,
    @CurrentPrincipal() { installationId }: Principal,
    @Body({ schema: passwordChangeSchema }) change: PasswordChange,
  ): Promise<void> {
    return this.accounts.changePassword(userId, installationId, change);
  }

  @Delete('account')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteAccount(@CurrentUserId() userId: string): Promise<void> {
    return this.accounts.deleteAccount(userId);
  }
}
