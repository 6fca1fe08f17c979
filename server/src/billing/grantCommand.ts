import { getUser, memberByHandle } from '../accounts/members.ts';
import type { Context } from '../platform/context.ts';
import { OperatorError } from '../platform/operatorError.ts';
import { giftPremium } from './subscriptions.ts';

const MOST_MONTHS = 120;

export async function grantPremium(ctx: Context, handle: string, typedMonths = '1'): Promise<string> {
  const months = Number(typedMonths);
  if (!Number.isInteger(months) || months < 1 || months > MOST_MONTHS) {
    throw new OperatorError(`Months must be a whole number from 1 to ${MOST_MONTHS}.`);
  }
  const member = await memberByHandle(ctx, handle);
  await giftPremium(ctx, member.id, months);
  const { premiumUntil } = await getUser(ctx, member.id);
  return `@${member.handle} has Premium until ${premiumUntil}.`;
}
