import { randomInt } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { foldText, HANDLE_LENGTH, signUpSchema, type OauthSignIn, type Session } from '#contract';
import { openSession } from '../accounts/sessions.ts';
import { createAccount } from '../accounts/signUp.ts';
import { type Context, underLock } from '../platform/context.ts';
import { AppError } from '../platform/errors.ts';
import { fetchAppleRefreshToken } from './apple.ts';
import { verifyIdToken } from './idToken.ts';
import { spendNonce } from './nonces.ts';
import { identities } from './tables.ts';

const HANDLE_DIGITS = 6;

function suggestHandle(name = ''): string {
  const stem = foldText(name).replace(/[^a-z]/g, '') || 'member';
  return (
    stem.slice(0, HANDLE_LENGTH.max - HANDLE_DIGITS) +
    randomInt(10 ** (HANDLE_DIGITS - 1), 10 ** HANDLE_DIGITS)
  );
}

async function createWithFreeHandle(ctx: Context, request: OauthSignIn, address: string): Promise<string> {
  const { displayName, language, inviteCode } = request;
  try {
    return await createAccount(ctx, {
      handle: suggestHandle(displayName),
      displayName,
      language,
      inviteCode,
      address,
    });
  } catch (error) {
    if (error instanceof AppError && error.code === 'handle_taken')
      return createWithFreeHandle(ctx, request, address);
    throw error;
  }
}

/** A member is known by provider and subject. The token's e-mail is never read, so it cannot link accounts. */
export async function signInWithProvider(
  ctx: Context,
  request: OauthSignIn,
  address: string,
): Promise<Session> {
  const { provider, idToken, authorizationCode } = request;
  const { sub: subject, nonce, name } = await verifyIdToken(ctx, provider, idToken);
  if (!(await spendNonce(ctx, nonce))) throw new AppError('id_token_invalid');
  const refreshToken =
    provider === 'apple' && authorizationCode
      ? await fetchAppleRefreshToken(ctx, authorizationCode)
      : undefined;
  const displayName = request.displayName || signUpSchema.shape.displayName.safeParse(name).data;

  // Two first sign-ins at once must make one account.
  const userId = await underLock(ctx, `identity ${provider} ${subject}`, async (ctx) => {
    const isThis = and(eq(identities.provider, provider), eq(identities.subject, subject));
    const [known] = await ctx.db.select().from(identities).where(isThis);
    if (known) {
      if (refreshToken) await ctx.db.update(identities).set({ refreshToken }).where(isThis);
      return known.userId;
    }
    const userId = await createWithFreeHandle(ctx, { ...request, displayName }, address);
    await ctx.db.insert(identities).values({ provider, subject, userId, refreshToken });
    return userId;
  });
  return openSession(ctx, userId);
}
