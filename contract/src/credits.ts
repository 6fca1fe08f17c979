import { z } from 'zod';
import type { User } from './accounts.ts';
import { idSchema, timeSchema } from './common.ts';

export const SIGN_UP_CREDITS = 200;
export const FREE_TRY_ONS = 2;
export const REFERRAL_CREDITS = 100;
export const PREMIUM_CREDITS = 1000;

export const COSTS = { tryon: 20, stylist: 5, shopping_check: 2 } as const;
export type PaidAction = keyof typeof COSTS;

export type Quote = { credits: number; usesFreeTry: boolean };

/** What an action costs this member now. The app shows it and the server charges it. */
export function quote(action: PaidAction, member: Pick<User, 'plan' | 'freeTryOnsLeft'>): Quote {
  if (member.plan === 'premium') return { credits: 0, usesFreeTry: false };
  if (action === 'tryon' && member.freeTryOnsLeft > 0) return { credits: 0, usesFreeTry: true };
  return { credits: COSTS[action], usesFreeTry: false };
}

export const CREDIT_REASONS = [
  'signup',
  'tryon',
  'stylist',
  'shopping_check',
  'referral',
  'purchase',
  'premium_grant',
  'refund',
] as const;
export type CreditReason = (typeof CREDIT_REASONS)[number];

export const creditTxSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    delta: z.int(),
    reason: z.enum(CREDIT_REASONS),
    refId: z.string().nullable(),
    createdAt: timeSchema,
  })
  .meta({ id: 'CreditTx' });
export type CreditTx = z.infer<typeof creditTxSchema>;
