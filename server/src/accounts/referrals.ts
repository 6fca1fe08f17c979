import { randomInt } from 'node:crypto';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { users } from './tables.ts';

// People read codes out and type them, so look-alike characters are left out.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 10;

export const newReferralCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export async function findReferrer({ db }: Context, code: string): Promise<string | undefined> {
  const [referrer] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.referralCode, code.toUpperCase()));
  return referrer?.id;
}

/** False for a member who has a referrer already, or who names themselves. */
export async function setReferrer({ db }: Context, userId: string, referrerId: string): Promise<boolean> {
  const changed = await db
    .update(users)
    .set({ referredBy: referrerId })
    .where(and(eq(users.id, userId), isNull(users.referredBy), ne(users.id, referrerId)))
    .returning({ id: users.id });
  return changed.length > 0;
}
