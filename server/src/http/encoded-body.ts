import { constants, type ZlibOptions } from 'node:zlib';
import type { Request, Response } from 'express';
import { waitForConcurrentRequests } from '../common/event-loop.js';

/** The default level takes several times as long, and saves little on these bodies. */
export const FAST_GZIP_OPTIONS: ZlibOptions = { level: constants.Z_BEST_SPEED };

export interface EncodedBody {
  json: string;
  gzip: Buffer | Promise<Buffer>;
}

/** For the polled routes, where the serializer and a compression stream would cost more than the answer itself. */
export async function sendEncodedBody(
  request: Request,
  response: Response,
  body: EncodedBody,
): Promise<void> {
  await waitForConcurrentRequests();
  response.type('json').vary('Accept-Encoding');
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(await body.gzip);
  else response.send(body.json);
}
