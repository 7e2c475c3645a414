import { z } from 'zod';
import { accuracyReportSchema } from '../accuracy/accuracy.schemas.js';
import { alertStatusSchema } from '../alerts/alert-monitor.js';
import { feedReportSchema } from '../reception/feed-status.schemas.js';
import { windStatusSchema } from '../wind/wind.schemas.js';

const timetableStatusSchema = z.object({
  agencyName: z.string(),
  lastServiceDate: z.string().nullable(),
  expiresInS: z.number(),
  gaps: z.array(z.object({ routeName: z.string(), from: z.string(), to: z.string().nullable() })),
});

const jobStatusSchema = z.object({ name: z.string(), failureCount: z.int() });

export const serverStatusSchema = z.object({
  status: z.enum(['ok', 'degraded']),
  problems: z.array(z.string()),
  isLeader: z.boolean(),
  ...feedReportSchema.shape,
  timetables: z.array(timetableStatusSchema),
  wind: windStatusSchema.nullable().describe('Null while the database does not respond'),
  alerts: alertStatusSchema.nullable().describe('Null while the database does not respond'),
  accuracy: accuracyReportSchema,
  jobs: z.array(jobStatusSchema),
});
export type ServerStatus = z.infer<typeof serverStatusSchema>;

/** What the modules report, before it is judged. */
export type StatusReport = Omit<ServerStatus, 'status' | 'problems'>;
