import { z } from 'zod';
import { FEED_STATUSES } from './reception.js';

const REJECTION_CAUSES = [
  'duplicate',
  'outdated',
  'jump',
  'sharedMmsi',
  'uncovered',
  'wrongDate',
  'invalid',
] as const;
export type RejectionCause = (typeof REJECTION_CAUSES)[number];

const sourceHealthSchema = z.object({
  isConnected: z.boolean(),
  lastError: z.string().nullable().describe('Why the source is not connected'),
  delayS: z.number().nullable().describe('Median age on arrival of the fixes of vessels under way'),
  clockLeadS: z.number().nullable().describe("How far the source's clock is ahead"),
  acceptedCount: z.int().describe('Since the current leader started'),
  rejectedCounts: z.record(z.enum(REJECTION_CAUSES), z.int()),
});
export type SourceHealth = z.infer<typeof sourceHealthSchema>;

const ageSchema = z.number().nullable().describe('Time since the newest fix inside coverage');

export const feedReportSchema = z.object({
  sources: z.array(sourceHealthSchema.extend({ name: z.string(), ageS: ageSchema })),
  regions: z.array(
    z.object({
      id: z.string(),
      status: z.enum(FEED_STATUSES).describe('Live while any water in the region is heard'),
      ageS: ageSchema,
    }),
  ),
});
export type FeedReport = z.infer<typeof feedReportSchema>;
