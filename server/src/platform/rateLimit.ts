import { eq, lte, sql } from 'drizzle-orm';
import type { ErrorCode } from '#contract';
import { addSeconds } from './clock.ts';
import type { Context } from './context.ts';
import { AppError } from './errors.ts';
import { hashSecret } from './secrets.ts';
import { rateWindows } from './tables.ts';

/** Counts in the database, so that a limit holds across servers. Keys name people, so only hashes are kept. */
export async function countAttempt({ db, clock }: Context, key: string, seconds: number) {
  const now = clock.now();
  const hasEnded = lte(rateWindows.endsAt, now);
  const [window] = await db
    .insert(rateWindows)
    .values({ key: hashSecret(key), attempts: 1, endsAt: addSeconds(now, seconds) })
    .onConflictDoUpdate({
      target: rateWindows.key,
      set: {
        attempts: sql`case when ${hasEnded} then 1 else ${rateWindows.attempts} + 1 end`,
        endsAt: sql`case when ${hasEnded} then excluded.ends_at else ${rateWindows.endsAt} end`,
      },
    })
    .returning();
  return { attempts: window.attempts, millisecondsLeft: window.endsAt.getTime() - now.getTime() };
}

export const rateLimited = (max: number, millisecondsLeft: number, code: ErrorCode = 'rate_limited') =>
  new AppError(code, { max, seconds: Math.ceil(millisecondsLeft / 1000) });

export async function limitRate(
  ctx: Context,
  key: string,
  limit: { max: number; seconds: number; code?: ErrorCode },
) {
  if (!ctx.config.RATE_LIMITS) return;
  const { attempts, millisecondsLeft } = await countAttempt(ctx, key, limit.seconds);
  if (attempts > limit.max) throw rateLimited(limit.max, millisecondsLeft, limit.code);
}

export const forgetAttempts = ({ db }: Context, key: string) =>
  db.delete(rateWindows).where(eq(rateWindows.key, hashSecret(key)));

export const dropEndedWindows = ({ db, clock }: Context) =>
  db.delete(rateWindows).where(lte(rateWindows.endsAt, clock.now()));
