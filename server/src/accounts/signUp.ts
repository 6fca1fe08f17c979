import type { Language, Session, SignUp } from '#contract';
import { openWallet } from '../credits/wallet.ts';
import { newId } from '../platform/columns.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { AppError, violates } from '../platform/errors.ts';
import { hashPassword } from './passwords.ts';
import { newReferralCode } from './referrals.ts';
import { openSession } from './sessions.ts';
import { users } from './tables.ts';

type NewAccount = {
  handle: string;
  displayName?: string;
  language?: Language;
  inviteCode?: string;
  /** The client's, for rate limits. */
  address: string;
  email?: string;
  passwordHash?: string;
};

function explainConflict(error: unknown): never {
  if (violates(error, 'users_email_unique')) throw new AppError('email_taken');
  if (violates(error, 'users_handle_unique')) throw new AppError('handle_taken');
  throw error;
}

/** Returns the new member's id. */
export const createAccount = (
  ctx: Context,
  { inviteCode, address, ...account }: NewAccount,
): Promise<string> =>
  inTransaction(ctx, async (ctx) => {
    const userId = newId();
    await ctx.db.insert(users).values({
      ...account,
      id: userId,
      displayName: account.displayName || account.handle,
      language: account.language ?? 'en',
      referralCode: newReferralCode(),
      createdAt: ctx.clock.now(),
    });
    await openWallet(ctx, userId);
    for (const feature of ctx.features)
      await feature.onSignUp?.(ctx, { userId, inviteCode: inviteCode || undefined, address });
    return userId;
  }).catch(explainConflict);

export async function signUp(
  ctx: Context,
  { password, ...account }: SignUp,
  address: string,
): Promise<Session> {
  const userId = await createAccount(ctx, {
    ...account,
    address,
    passwordHash: await hashPassword(password),
  });
  return openSession(ctx, userId);
}
