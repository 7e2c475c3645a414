import { Router } from 'express';
import { z } from 'zod';
import type { StandIn, StandInContext } from '../stand-in.js';
import { FakePushSender } from './fake-push-sender.js';

const failureSchema = z.object({ requestCount: z.coerce.number().int().min(0) });
const permissionSchema = z.object({ answer: z.enum(['allow', 'deny']) });

const CONTROL_SECTION = `<h2>Push</h2>
<p>A delivered push appears at the top of the app, with its buttons. <a href="/push/messages">Delivered pushes</a></p>
<form action="/push/permission">
  <label>Notification permission <select name="answer"><option>allow</option><option>deny</option></select></label>
  <button>Set</button>
</form>
<form action="/push/fail">
  <label>Gateway requests <input name="requestCount" type="number" min="0" value="2"></label>
  <button>Fail</button>
</form>`;

export function createPushStandIn(_context: StandInContext): StandIn {
  const sender = new FakePushSender();
  let isPermitted = true;

  const router = Router();
  router.get('/push/messages', (_request, response) => {
    response.json(sender.messages);
  });
  router.post('/push/fail', (request, response) => {
    sender.remainingFailureCount = failureSchema.parse(request.body).requestCount;
    response.end();
  });
  router.post('/push/permission', (request, response) => {
    isPermitted = permissionSchema.parse(request.body).answer === 'allow';
    response.end();
  });

  // What the app's fake `PushService` calls in place of the operating system.
  const appRouter = Router();
  appRouter.get('/push/permission', (_request, response) => {
    response.json({ isPermitted });
  });
  appRouter.get('/push/inbox', (request, response) => {
    response.json(sender.messages.filter(({ token }) => token === request.query.token));
  });

  return { router, appRouter, adapters: { pushSender: sender }, controlSection: CONTROL_SECTION };
}
