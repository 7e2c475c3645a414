import { clamp } from 'es-toolkit';

/**
 * Returns server time minus device time, from a response to a request that was sent at `sentAtMs`. The server read
 * its clock during the request, so only a `serverTime` outside that interval proves an offset.
 */
export function getServerClockOffsetMs(serverTime: string, sentAtMs: number, receivedAtMs: number): number {
  const serverTimeMs = Date.parse(serverTime);
  return serverTimeMs - clamp(serverTimeMs, sentAtMs, receivedAtMs);
}
