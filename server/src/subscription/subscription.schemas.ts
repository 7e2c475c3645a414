import { z } from 'zod';
import { createTextSchema, timeSchema } from '../common/schemas.js';
import { PLANS } from './plans.js';

const MAX_RECEIPT_LENGTH = 100_000;

export const entitlementSchema = z
  .object({
    plan: z.enum(['none', ...PLANS]).describe('`none` also after a lapse'),
    expiresAt: timeSchema.nullable().describe('When the plan ends or ended. Null if there never was one'),
  })
  .meta({ id: 'Entitlement' });
export type EntitlementResponse = z.infer<typeof entitlementSchema>;

export const receiptSchema = z.strictObject({ receipt: createTextSchema(MAX_RECEIPT_LENGTH) });
export type ReceiptRequest = z.infer<typeof receiptSchema>;
