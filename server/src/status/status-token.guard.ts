import { createHash, timingSafeEqual } from 'node:crypto';
import { type CanActivate, type ExecutionContext, Injectable, UnauthorizedException } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import type { FastifyRequest } from 'fastify';
import type { Settings } from '../settings/settings.js';

/** Admits only the operator. It needs no query, and admits nobody while `STATUS_TOKEN` is unset. */
@Injectable()
export class StatusTokenGuard implements CanActivate {
  constructor(private readonly config: ConfigService<Settings, true>) {}

  canActivate(context: ExecutionContext): boolean {
    const token = this.config.get('STATUS_TOKEN', { infer: true });
    const { authorization = '' } = context.switchToHttp().getRequest<FastifyRequest>().headers;
    if (token && timingSafeEqual(hashText(authorization), hashText(`Bearer ${token}`))) return true;
    throw new UnauthorizedException("Send the server's STATUS_TOKEN as a bearer token");
  }
}

/** `timingSafeEqual` needs inputs of one length. */
function hashText(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}
