import { z } from 'zod';
import { idSchema } from './common.ts';

export const REPORT_TARGETS = ['post', 'comment', 'message'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const REPORT_REASONS = ['spam', 'harassment', 'nudity', 'impersonation', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** `POST /reports`. Reporting the same thing twice makes one report. */
export const reportRequestSchema = z.object({
  target: z.enum(REPORT_TARGETS),
  targetId: idSchema,
  reason: z.enum(REPORT_REASONS),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;
