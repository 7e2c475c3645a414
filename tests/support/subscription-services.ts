import type { BillingService } from '@/services/billing';
import type { PushService } from '@/services/push';
export const createTestBilling = () => ({}) as BillingService;
export const createTestPush = () => ({}) as PushService;
