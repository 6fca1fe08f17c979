import { and, eq, isNull } from 'drizzle-orm';
import type { ReportRequest, ReportTarget } from '#contract';
import { discardPictures } from '../media/sweep.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { AppError, found } from '../platform/errors.ts';
import { reports } from './tables.ts';

export type Report = typeof reports.$inferSelect;

const keeperOf = (ctx: Context, target: ReportTarget) =>
  found(ctx.features.map((feature) => feature.reportable?.[target]).find(Boolean));

export async function fileReport(ctx: Context, reporterId: string, request: ReportRequest): Promise<void> {
  const { authorId, text, pictureUrl } = found(
    await keeperOf(ctx, request.target).find(ctx, reporterId, request.targetId),
  );
  if (authorId === reporterId) throw new AppError('not_with_yourself');

  const complaint = { reason: request.reason, text, pictureUrl, outcome: null, resolvedAt: null };
  await ctx.db
    .insert(reports)
    .values({ ...request, ...complaint, reporterId, authorId })
    // A second report reopens the first: a caption may have changed since that was dismissed.
    .onConflictDoUpdate({ target: [reports.targetId, reports.reporterId], set: complaint });
}

/** Oldest first. */
export const openReports = (ctx: Context, limit: number): Promise<Report[]> =>
  ctx.db.select().from(reports).where(isNull(reports.outcome)).orderBy(reports.id).limit(limit);

export async function findOpenReport(ctx: Context, id: string): Promise<Report | undefined> {
  const [report] = await ctx.db
    .select()
    .from(reports)
    .where(and(eq(reports.id, id), isNull(reports.outcome)));
  return report;
}

/** Settles every open report of the same thing, and returns how many there were. */
export async function resolveReport(ctx: Context, report: Report, outcome: NonNullable<Report['outcome']>) {
  const settled = await inTransaction(ctx, async (ctx) => {
    if (outcome === 'removed') await keeperOf(ctx, report.target).remove(ctx, report.targetId);
    return ctx.db
      .update(reports)
      .set({ outcome, resolvedAt: ctx.clock.now(), text: null, pictureUrl: null })
      .where(and(eq(reports.targetId, report.targetId), isNull(reports.outcome)))
      .returning({ id: reports.id });
  });
  if (report.pictureUrl) await discardPictures(ctx, [report.pictureUrl]);
  return settled.length;
}
