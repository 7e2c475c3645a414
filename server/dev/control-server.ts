import express, { type ErrorRequestHandler, type Express } from 'express';
import { z } from 'zod';
import { getErrorMessage } from '../src/common/errors.js';
import { renderControlPage } from './control-page.js';
import type { StandIn } from './stand-in.js';

const advanceSchema = z.object({ durationMs: z.number().min(0) });

const handleError: ErrorRequestHandler = (error: unknown, _request, response, _next) => {
  response
    .status(400)
    .json({ message: error instanceof z.ZodError ? z.prettifyError(error) : getErrorMessage(error) });
};

/** Serves the fake outside services, their controls and the control page. */
export function createControlServer(
  standIns: StandIn[],
  advanceClock: (durationMs: number) => Promise<number>,
): Express {
  const server = express();
  server.use(express.json());
  server.get('/', (_request, response) => {
    response.send(renderControlPage(standIns.flatMap((standIn) => standIn.controlSection ?? [])));
  });
  server.post('/clock/advance', async (request, response) => {
    response.json({ timeMs: await advanceClock(advanceSchema.parse(request.body).durationMs) });
  });
  for (const { router } of standIns) {
    if (router) server.use(router);
  }
  server.use(handleError);
  return server;
}
