import { AccountsService } from '../../src/accounts/accounts.service.js';
import type { StandIn, StandInContext } from '../stand-in.js';
import { TEST_HANDLES, TEST_PASSWORD } from './test-logins.js';

export function createAccountsStandIn({ hasSampleData, getApp }: StandInContext): StandIn {
  async function seedData(): Promise<string[]> {
    const accounts = getApp().get(AccountsService);
    const handles = Object.values(TEST_HANDLES);
    for (const handle of handles) {
      if (!(await accounts.findUser(handle))) await accounts.createUser({ handle, password: TEST_PASSWORD });
    }
    return [`Test logins: ${handles.join(', ')} (password: ${TEST_PASSWORD})`];
  }

  return hasSampleData ? { seedData } : {};
}
