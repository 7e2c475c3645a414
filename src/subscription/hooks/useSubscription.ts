import { useSnapshot } from 'valtio';
import { object, string } from 'yup';
import type { Entitlement } from '@/services/billing';
import { createPersistedStore } from '@/storage/persisted-store';

export const ENTITLEMENT_QUERY_KEY = ['entitlement'];

/** The server's last response. It applies past `expiresAt`, because an unreachable server may hide a renewal. */
const entitlementState = createPersistedStore<Entitlement>({
  key: 'entitlement',
  version: 1,
  schema: object({
    plan: string()
      .oneOf(['none', 'basic', 'supporter', 'patron'] as const)
      .required(),
    expiresAt: string().nullable().defined(),
  }),
  initialState: { plan: 'none', expiresAt: null },
});

export interface Subscription extends Entitlement {
  isSubscribed: boolean;
  isLapsed: boolean;
}

export function useSubscription(): Subscription {
  const { plan, expiresAt } = useSnapshot(entitlementState);
  return { plan, expiresAt, isSubscribed: plan !== 'none', isLapsed: plan === 'none' && expiresAt !== null };
}

export function hasActivePlan(): boolean {
  return entitlementState.plan !== 'none';
}

export function setEntitlement({ plan, expiresAt }: Entitlement): void {
  Object.assign(entitlementState, { plan, expiresAt });
}
