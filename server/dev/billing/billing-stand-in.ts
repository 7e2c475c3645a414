import { Router } from 'express';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { Entitlement } from '../../src/subscription/entitlement.entity.js';
import { type Plan, PLANS } from '../../src/subscription/plans.js';
import type { StandIn, StandInContext } from '../stand-in.js';
import { FakeStore, PURCHASE_OUTCOMES } from './fake-store.js';

const PRICES: Record<Plan, string> = { basic: '$2.99', supporter: '$5.99', patron: '$11.99' };

const outcomeSchema = z.object({ outcome: z.enum(PURCHASE_OUTCOMES) });

const CONTROL_SECTION = `<h2>Store</h2>
<form action="/billing/outcome">
  <label>Purchases <select name="outcome">${PURCHASE_OUTCOMES.map((name) => `<option>${name}</option>`).join('')}</select></label>
  <button>Set</button>
</form>
<form action="/billing/lapse"><button>Lapse every plan</button></form>
<p>The app reads its plan again when it returns to the foreground.</p>`;

export function createBillingStandIn({ clock, getApp }: StandInContext): StandIn {
  const store = new FakeStore(clock);
  const router = Router();
  router.post('/billing/outcome', (request, response) => {
    store.outcome = outcomeSchema.parse(request.body).outcome;
    response.end();
  });
  router.post('/billing/lapse', async (_request, response) => {
    store.lapsePurchases();
    // The server would learn of the lapse at its next daily check, and granted plans have no receipt.
    const now = new Date(clock.getTimeMs());
    await getApp().get(DataSource).manager.updateAll(Entitlement, { expiresAt: now, verifyAt: null });
    response.end();
  });
  return {
    router,
    appRouter: createStoreRouter(store),
    adapters: { receiptVerifier: store },
    controlSection: CONTROL_SECTION,
  };
}

/** What the app's fake `BillingService` calls in place of the App Store or Google Play. */
function createStoreRouter(store: FakeStore): Router {
  const router = Router();
  router.use('/store', (_request, response, next) => {
    if (store.outcome === 'unreachable') response.sendStatus(503);
    else next();
  });
  router.get('/store/plans', (_request, response) => {
    response.json(PLANS.map((id) => ({ id, localizedPrice: PRICES[id] })));
  });
  router.post('/store/purchases/:plan', (request, response) => {
    const plan = z.enum(PLANS).parse(request.params.plan);
    if (store.outcome === 'fail') response.sendStatus(402);
    else response.json({ receipt: store.outcome === 'cancel' ? null : store.createReceipt(plan) });
  });
  router.get('/store/purchases/latest', (_request, response) => {
    response.json({ receipt: store.latestReceipt });
  });
  return router;
}
