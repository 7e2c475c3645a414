import { Argument, Command, InvalidArgumentError } from 'commander';
import { type DataSource, IsNull } from 'typeorm';
import { normalizeHandle } from '../accounts/accounts.schemas.js';
import { User } from '../accounts/user.entity.js';
import { type Clock, SystemClock } from '../common/clock.js';
import { DAY_MS } from '../common/units.js';
import { runWithDataSource } from '../database/run-with-data-source.js';
import { type Plan, PLANS } from './plans.js';
import { SubscriptionRepository } from './subscription.repository.js';
import { SubscriptionService } from './subscription.service.js';

const DEFAULT_DAY_COUNT = 31;
const MAX_DAY_COUNT = 36_500;

interface Grant {
  handle: string;
  plan: Plan | 'none';
  dayCount: number;
}

export function createGrantPlanCommand(): Command {
  return new Command('grant-plan')
    .description('Give an account a plan without a store purchase')
    .argument('<handle>', 'handle of the account')
    .addArgument(new Argument('<plan>', '"none" ends an earlier grant').choices([...PLANS, 'none']))
    .option('--days <count>', 'length of the grant', parseDayCount, DEFAULT_DAY_COUNT)
    .action(async (handle: string, plan: Grant['plan'], { days }: { days: number }) => {
      const grant = { handle, plan, dayCount: days };
      console.log(await runWithDataSource((dataSource) => applyGrant(dataSource, new SystemClock(), grant)));
    });
}

/** Returns the line to print. */
export async function applyGrant(
  dataSource: DataSource,
  clock: Clock,
  { handle, plan, dayCount }: Grant,
): Promise<string> {
  const user = await dataSource.manager.findOneBy(User, {
    normalizedHandle: normalizeHandle(handle),
    deletedAt: IsNull(),
  });
  if (!user) throw new Error(`No account has the handle "${handle}"`);

  const subscriptions = new SubscriptionService(new SubscriptionRepository(dataSource.manager), clock);
  if (plan === 'none') {
    await subscriptions.revokeGrant(user.id);
    return `${user.handle} has no granted plan`;
  }
  const expiresAt = new Date(clock.getTimeMs() + dayCount * DAY_MS);
  await subscriptions.grantPlan(user.id, { plan, expiresAt });
  return `${user.handle} has the ${plan} plan until ${expiresAt.toISOString()}`;
}

function parseDayCount(text: string): number {
  const dayCount = Number(text);
  if (Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= MAX_DAY_COUNT) return dayCount;
  throw new InvalidArgumentError(`Expected a whole number from 1 to ${MAX_DAY_COUNT}.`);
}
