import type { PlanId } from '@/services/billing';

/** Prices come from the store. */
export const PLAN_DETAILS: Record<PlanId, { name: string; description: string }> = {
  basic: { name: 'Basic', description: 'Covers your share' },
  supporter: { name: 'Supporter', description: 'Helps pay for the ship feed' },
  patron: { name: 'Patron', description: 'Helps add new waters' },
};
