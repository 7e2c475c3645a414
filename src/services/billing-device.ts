import type { BillingService } from './billing';
export const deviceBilling = {} as BillingService;
