import { and, eq, gt, lte, ne, type SQL } from 'drizzle-orm';
import type { Session } from '#contract';
import { addSeconds, DAY } from '../platform/clock.ts';
import type { Context } from '../platform/context.ts';
import { publish } from '../platform/events.ts';
import type { SignedIn } from '../platform/http/routes.ts';
import { sessionEnded } from '../platform/http/sockets.ts';
import { hashSecret, newSecret } from '../platform/secrets.ts';
import { getUser } from './members.ts';
import { sessions, users } from './tables.ts';

/** A session ends after this long without use. */
const IDLE_SECONDS = 90 * DAY;

export async function openSession(ctx: Context, userId: string): Promise<Session> {
  const token = newSecret();
  const expiresAt = addSeconds(ctx.clock.now(), IDLE_SECONDS);
  await ctx.db.insert(sessions).values({ userId, tokenHash: hashSecret(token), expiresAt });
  return { token, user: await getUser(ctx, userId) };
}

export async function authenticate({ db, clock }: Context, token: string): Promise<SignedIn | undefined> {
  const [session] = await db
    .select({ id: users.id, language: users.language, sessionId: sessions.id, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, hashSecret(token)), gt(sessions.expiresAt, clock.now())));
  if (!session) return undefined;

  const expiresAt = addSeconds(clock.now(), IDLE_SECONDS);
  if (addSeconds(session.expiresAt, DAY) < expiresAt) {
    await db.update(sessions).set({ expiresAt }).where(eq(sessions.id, session.sessionId));
  }
  return session;
}

async function endWhere(ctx: Context, condition: SQL | undefined): Promise<void> {
  const ended = await ctx.db.delete(sessions).where(condition).returning({ id: sessions.id });
  for (const { id } of ended) await publish(ctx, sessionEnded, id, null);
}

export const endSession = (ctx: Context, sessionId: string) => endWhere(ctx, eq(sessions.id, sessionId));

export const endSessionsOf = (ctx: Context, userId: string, keptId?: string) =>
  endWhere(ctx, and(eq(sessions.userId, userId), keptId ? ne(sessions.id, keptId) : undefined));

export const endExpiredSessions = (ctx: Context) => endWhere(ctx, lte(sessions.expiresAt, ctx.clock.now()));
