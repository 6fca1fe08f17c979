import { and, eq, gt, lte } from 'drizzle-orm';
import { addSeconds, HOUR } from '../platform/clock.ts';
import type { Context } from '../platform/context.ts';
import { hashSecret, newSecret } from '../platform/secrets.ts';
import { nonces } from './tables.ts';

export async function issueNonce({ db, clock }: Context): Promise<string> {
  const nonce = newSecret();
  await db.insert(nonces).values({ hash: hashSecret(nonce), expiresAt: addSeconds(clock.now(), HOUR) });
  return nonce;
}

/** True once for each nonce that this server issued. */
export async function spendNonce({ db, clock }: Context, nonce: string): Promise<boolean> {
  const spent = await db
    .delete(nonces)
    .where(and(eq(nonces.hash, hashSecret(nonce)), gt(nonces.expiresAt, clock.now())))
    .returning();
  return spent.length > 0;
}

export const dropExpiredNonces = ({ db, clock }: Context) =>
  db.delete(nonces).where(lte(nonces.expiresAt, clock.now()));
