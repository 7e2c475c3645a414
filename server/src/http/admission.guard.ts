import { finished } from 'node:stream';
import {
  type CanActivate,
  type ExecutionContext,
  HttpException,
  HttpStatus,
  Injectable,
} from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import { memoize } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { SECOND_MS } from '../common/units.js';
import { RouteQueue } from './route-queue.js';

/** The app sends twelve requests to a route at once, and a mobile carrier puts many riders behind one address. */
export const MAX_CLIENT_REQUEST_COUNT = 64;
export const MAX_ROUTE_REQUEST_COUNT = 512;
const RETRY_AFTER_S = 1;
/** A handler continues after its client disconnects, so the request counts for this much longer. */
const ABORTED_REQUEST_MS = 2 * SECOND_MS;

/** The requests of one route that are queued or in progress. */
interface RouteLoad {
  queue: RouteQueue;
  requestCount: number;
  requestCountsByClient: Map<string, number>;
}

/** Keeps one client or one slow route from stalling the others. It limits concurrency, so an idle server rejects nothing. */
@Injectable()
export class AdmissionGuard implements CanActivate {
  private readonly getRouteLoad = memoize((_handler: unknown): RouteLoad => ({
    queue: new RouteQueue(),
    requestCount: 0,
    requestCountsByClient: new Map(),
  }));

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const client = normalizeIp(context.switchToHttp().getRequest<FastifyRequest>().ip ?? '');
    const response = context.switchToHttp().getResponse<FastifyReply>();
    const load = this.getRouteLoad(context.getHandler());
    if ((load.requestCountsByClient.get(client) ?? 0) >= MAX_CLIENT_REQUEST_COUNT) {
      rejectRequest(response, HttpStatus.TOO_MANY_REQUESTS, 'Too many requests at once. Try again shortly.');
    }
    if (load.requestCount >= MAX_ROUTE_REQUEST_COUNT) {
      rejectRequest(response, HttpStatus.SERVICE_UNAVAILABLE, 'The server is busy. Try again shortly.');
    }

    addRequestCount(load, client, 1);
    await load.queue.waitForTurn(client);
    const releaseRequest = (): void => addRequestCount(load, client, -1);
    finished(response.raw, (error) =>
      error ? setTimeout(releaseRequest, ABORTED_REQUEST_MS).unref() : releaseRequest(),
    );
    return true;
  }
}

function addRequestCount(load: RouteLoad, client: string, change: number): void {
  const clientRequestCount = (load.requestCountsByClient.get(client) ?? 0) + change;
  if (clientRequestCount > 0) load.requestCountsByClient.set(client, clientRequestCount);
  else load.requestCountsByClient.delete(client);
  load.requestCount += change;
}

function rejectRequest(response: FastifyReply, status: HttpStatus, message: string): never {
  response.header('Retry-After', String(RETRY_AFTER_S));
  throw new HttpException(message, status);
}
