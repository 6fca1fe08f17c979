import { and, eq, isNotNull } from 'drizzle-orm';
import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import { addSeconds, HOUR } from '../platform/clock.ts';
import type { Context } from '../platform/context.ts';
import { APPLE_ISSUER } from './providers.ts';
import { identities, pendingRevocations } from './tables.ts';

const TIMEOUT_MS = 5000;

async function callApple(ctx: Context, endpoint: 'token' | 'revoke', fields: Record<string, string>) {
  const { APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY, APPLE_AUTH_URL } = ctx.config;
  if (!APPLE_CLIENT_ID || !APPLE_TEAM_ID || !APPLE_KEY_ID || !APPLE_PRIVATE_KEY) {
    throw new Error('Revoking Apple sign-ins needs APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY');
  }
  const clientSecret = await new SignJWT({ iss: APPLE_TEAM_ID, sub: APPLE_CLIENT_ID, aud: APPLE_ISSUER })
    .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
    .setIssuedAt(ctx.clock.now())
    .setExpirationTime(addSeconds(ctx.clock.now(), HOUR))
    .sign(await importPKCS8(APPLE_PRIVATE_KEY, 'ES256'));
  const response = await fetch(`${APPLE_AUTH_URL}/${endpoint}`, {
    method: 'POST',
    body: new URLSearchParams({ client_id: APPLE_CLIENT_ID, client_secret: clientSecret, ...fields }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`Apple answered ${response.status}: ${await response.text()}`);
  return response;
}

/** The sign-in is already proven, so a failure here is logged and does not keep the member out. */
export async function fetchAppleRefreshToken(ctx: Context, code: string): Promise<string | undefined> {
  try {
    const response = await callApple(ctx, 'token', { grant_type: 'authorization_code', code });
    return z.object({ refresh_token: z.string() }).parse(await response.json()).refresh_token;
  } catch (err) {
    ctx.log.warn({ err }, 'No Apple token was kept for revoking later');
    return undefined;
  }
}

/** Deleting an account must not depend on Apple being reachable, so the token is revoked afterwards. */
export async function queueAppleRevocation({ db }: Context, userId: string): Promise<void> {
  const tokens = db
    .select({ refreshToken: identities.refreshToken })
    .from(identities)
    .where(and(eq(identities.userId, userId), isNotNull(identities.refreshToken)));
  await db.insert(pendingRevocations).select(tokens).onConflictDoNothing();
}

async function revoke(ctx: Context, refreshToken: string): Promise<void> {
  await callApple(ctx, 'revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
  await ctx.db.delete(pendingRevocations).where(eq(pendingRevocations.refreshToken, refreshToken));
}

/** A token that fails is kept for the next run, and does not hold up those behind it. */
export async function revokeAppleTokens(ctx: Context): Promise<void> {
  const pending = await ctx.db.select().from(pendingRevocations);
  for (const { refreshToken } of pending) {
    await revoke(ctx, refreshToken).catch((err: unknown) =>
      ctx.log.error({ err }, 'An Apple token was not revoked'),
    );
  }
}
