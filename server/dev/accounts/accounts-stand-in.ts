import { AccountsService } from '../../src/accounts/accounts.service.js';
import { DAY_MS } from '../../src/common/units.js';
import { SubscriptionService } from '../../src/subscription/subscription.service.js';
import type { StandIn, StandInContext } from '../stand-in.js';
import { TEST_HANDLES, TEST_PASSWORD } from './test-logins.js';

const PLAN_DURATION_MS = 365 * DAY_MS;

export function createAccountsStandIn({ hasSampleData, getApp, clock }: StandInContext): StandIn {
  async function createUserIfAbsent(handle: string): Promise<string> {
    const accounts = getApp().get(AccountsService);
    const user =
      (await accounts.findUser(handle)) ?? (await accounts.createUser({ handle, password: TEST_PASSWORD }));
    return user.id;
  }

  async function seedData(): Promise<string[]> {
    await createUserIfAbsent(TEST_HANDLES.rider);
    const subscriberId = await createUserIfAbsent(TEST_HANDLES.subscriber);
    const expiresAt = new Date(clock.getTimeMs() + PLAN_DURATION_MS);
    await getApp().get(SubscriptionService).grantPlan(subscriberId, { plan: 'basic', expiresAt });
    return [`Test logins: ${Object.values(TEST_HANDLES).join(', ')} (password: ${TEST_PASSWORD})`];
  }

  return hasSampleData ? { seedData } : {};
}
