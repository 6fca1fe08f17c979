import type { Context } from '../platform/context.ts';
import { charge, checkPaidCall, type PaidCall } from './charges.ts';

/**
 * For paid work that ends within its request and changes nothing. Payment follows success, so neither a failure
 * nor a crash leaves anything to refund. The answer, plain JSON, is kept for a repeat of the call.
 */
export async function runPaid<Answer>(
  ctx: Context,
  call: PaidCall,
  work: () => Promise<Answer>,
): Promise<Answer> {
  const earlier = await checkPaidCall(ctx, call);
  if (earlier) return earlier.answer as Answer;
  const answer = await work();
  const paid = await charge(ctx, call, call.key ? answer : undefined);
  return paid.repeated ? (paid.answer as Answer) : answer;
}
