import type { BillingService } from '@/services/billing';
export const fakeBilling = {} as BillingService;
