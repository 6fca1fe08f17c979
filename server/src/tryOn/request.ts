import { and, eq } from 'drizzle-orm';
import {
  fitSchema,
  MAX_UNFINISHED_TRY_ONS,
  TRY_ON_TIME_LIMIT_SECONDS,
  type TryOn,
  type TryOnRequest,
} from '#contract';
import { getUser } from '../accounts/members.ts';
import { charge, checkPaidCall, type PaidCall } from '../credits/charges.ts';
import { inMembersTurn } from '../garments/prepared.ts';
import { requireStorageRoom } from '../media/pictures.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { AppError } from '../platform/errors.ts';
import type { Queue } from '../platform/jobs.ts';
import { prepare, usableGarments } from './drawing.ts';
import { piecesOf, type Piece } from './sources.ts';
import { isUnfinished, tryOnPieces, tryOns } from './tables.ts';
import { getTryOn } from './tryOns.ts';

export const tryOnQueue: Queue<{ id: string }> = {
  name: 'try-on',
  timeLimitSeconds: TRY_ON_TIME_LIMIT_SECONDS,
};

type Order = { call: PaidCall; request: TryOnRequest; beforeUrl: string; pieces: Piece[] };

/** The charge, the try-on and its job commit together. Returns the try-on's id. */
const place = (ctx: Context, { call, request, beforeUrl, pieces }: Order): Promise<string> =>
  inTransaction(ctx, async (ctx) => {
    const { id, repeated, credits, usesFreeTry, createdAt } = await charge(ctx, call);
    if (repeated) return id;

    const unfinished = await ctx.db.$count(tryOns, and(eq(tryOns.ownerId, call.userId), isUnfinished));
    if (unfinished >= MAX_UNFINISHED_TRY_ONS)
      throw new AppError('too_many_try_ons', { max: MAX_UNFINISHED_TRY_ONS });

    const { garmentSource, garmentRef } = request;
    await ctx.db.insert(tryOns).values({
      id,
      ownerId: call.userId,
      garmentSource,
      garmentRef,
      garmentPhotoUrl: garmentSource === 'photo' ? garmentRef : null,
      beforeUrl,
      fit: fitSchema.parse(request.fit ?? {}),
      costCredits: credits,
      usedFreeTry: usesFreeTry,
      createdAt,
    });
    await ctx.db
      .insert(tryOnPieces)
      .values(pieces.map((piece, position) => ({ ...piece, tryOnId: id, position })));
    // Everyone's first job goes before anyone's second, so a long queue holds up only its own member.
    await ctx.jobs.send(ctx.db, tryOnQueue, { id }, -unfinished);
    return id;
  });

/** Shoes and accessories may have no place on this photo. If none has, that is a refusal, before anything is paid. */
async function requireSomethingToWear(
  ctx: Context,
  ownerId: string,
  beforeUrl: string,
  pieces: Piece[],
): Promise<void> {
  if (pieces.some(({ category }) => category !== 'shoes' && category !== 'accessories')) return;
  const ingredients = await prepare(ctx, { ownerId, beforeUrl, pieces });
  await inMembersTurn(ownerId, () =>
    ctx.engine.requireWearable(ingredients.body, usableGarments(ingredients)),
  );
}

export async function requestTryOn(
  ctx: Context,
  userId: string,
  request: TryOnRequest,
  key?: string,
): Promise<TryOn> {
  const call: PaidCall = { userId, action: 'tryon', key, request };
  const earlier = await checkPaidCall(ctx, call);
  if (earlier) return getTryOn(ctx, userId, earlier.id);

  const { bodyPhotoUrl } = await getUser(ctx, userId);
  if (!bodyPhotoUrl) throw new AppError('body_photo_required');
  await requireStorageRoom(ctx, userId);
  const pieces = await piecesOf(ctx, userId, request);
  await requireSomethingToWear(ctx, userId, bodyPhotoUrl, pieces);
  return getTryOn(ctx, userId, await place(ctx, { call, request, beforeUrl: bodyPhotoUrl, pieces }));
}
