import type { BillingService, Entitlement } from '@/services/billing';
import type { NotificationAction, PushService } from '@/services/push';

export const NO_ENTITLEMENT: Entitlement = { plan: 'none', expiresAt: null };
export const ACTIVE_ENTITLEMENT: Entitlement = { plan: 'basic', expiresAt: '2027-02-09T22:02:00Z' };
export const LAPSED_ENTITLEMENT: Entitlement = { plan: 'none', expiresAt: '2027-01-02T22:02:00Z' };

export function createTestBilling(overrides: Partial<BillingService> = {}): BillingService {
  return {
    getPlans: jest.fn(async () => [
      { id: 'basic' as const, localizedPrice: '2,99 €' },
      { id: 'supporter' as const, localizedPrice: '5,99 €' },
      { id: 'patron' as const, localizedPrice: '11,99 €' },
    ]),
    purchasePlan: jest.fn(async (plan) => `receipt:${plan}`),
    restorePurchases: jest.fn(async () => null),
    getEntitlement: jest.fn(async () => NO_ENTITLEMENT),
    ...overrides,
  };
}

/** `launchAction` is reported to every new listener, as after a cold start. */
export function createTestPush(overrides: Partial<PushService> = {}, launchAction?: NotificationAction) {
  const listeners = new Set<(action: NotificationAction) => void>();
  const push: PushService = {
    checkPermission: jest.fn(async () => 'granted' as const),
    registerDevice: jest.fn(async () => ({
      status: 'registered' as const,
      token: 'ExponentPushToken[test]',
    })),
    scheduleNotification: jest.fn(async () => undefined),
    cancelNotification: jest.fn(async () => undefined),
    onAction(listener) {
      listeners.add(listener);
      if (launchAction) listener(launchAction);
      return () => listeners.delete(listener);
    },
    ...overrides,
  };
  return {
    ...push,
    fireAction: (action: NotificationAction) => listeners.forEach((listener) => listener(action)),
  };
}
