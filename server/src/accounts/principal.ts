import { createParamDecorator, type ExecutionContext, UnauthorizedException } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

/** The caller. `userId` is null for an installation's anonymous token. */
export interface Principal {
  installationId: string;
  userId: string | null;
}

export type AuthenticatedRequest = FastifyRequest & { principal?: Principal };

export function getRequestPrincipal(context: ExecutionContext): Principal {
  const { principal } = context.switchToHttp().getRequest<AuthenticatedRequest>();
  if (!principal) throw new Error('A @Public() route has no principal; call TokenService.getPrincipal');
  return principal;
}

export const CurrentPrincipal = createParamDecorator((_data: unknown, context) =>
  getRequestPrincipal(context),
);

/** Responds with 401 to an anonymous token. */
export const CurrentUserId = createParamDecorator((_data: unknown, context) => {
  const { userId } = getRequestPrincipal(context);
  if (!userId) throw new UnauthorizedException('Sign in to do this');
  return userId;
});
