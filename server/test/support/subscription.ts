import { BILLING_PERIOD_MS } from '../../dev/billing/fake-store.js';
import { Entitlement } from '../../src/subscription/entitlement.entity.js';
import type { Caller } from './accounts.js';
import type { TestServer } from './test-server.js';

/** Gives the caller's installation a plan that ends after `durationMs` and does not renew. Returns the caller. */
export async function addPlan<Subscriber extends Caller>(
  { dataSource, clock }: TestServer,
  caller: Subscriber,
  durationMs = BILLING_PERIOD_MS,
) {
  const { installationId } = caller;
  const expiresAt = new Date(clock.getTimeMs() + durationMs);
  await dataSource.manager.upsert(Entitlement, { installationId, plan: 'basic', expiresAt }, [
    'installationId',
  ]);
  return caller;
}

export async function lapsePlan(server: TestServer, caller: Caller) {
  await addPlan(server, caller, 0);
}
