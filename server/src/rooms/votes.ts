import { and, eq, inArray } from 'drizzle-orm';
import type { ReactionKind, RoomSnapshot } from '#contract';
import type { Context } from '../platform/context.ts';
import { AppError, found } from '../platform/errors.ts';
import { inOpenRoom, type Seat } from './access.ts';
import { isObjectIn } from './canvas.ts';
import { announce } from './notices.ts';
import { canvasObjects, reactions, selfieRatings } from './tables.ts';

async function objectIn({ db }: Context, roomId: string, id: string) {
  const [object] = await db
    .select({ refType: canvasObjects.refType, addedBy: canvasObjects.addedBy })
    .from(canvasObjects)
    .where(isObjectIn(roomId, id));
  return found(object);
}

export const toggleReaction = (ctx: Context, seat: Seat, canvasObjectId: string, kind: ReactionKind) =>
  inOpenRoom(ctx, seat, async (ctx) => {
    const { roomId, userId } = seat;
    await objectIn(ctx, roomId, canvasObjectId);
    const reaction = { canvasObjectId, userId, kind };
    const added = await ctx.db.insert(reactions).values(reaction).onConflictDoNothing().returning();
    const active = added.length > 0;
    if (!active) {
      await ctx.db
        .delete(reactions)
        .where(
          and(
            eq(reactions.canvasObjectId, canvasObjectId),
            eq(reactions.userId, userId),
            eq(reactions.kind, kind),
          ),
        );
    }
    await announce(ctx, roomId, { type: 'reaction.changed', reaction: { roomId, ...reaction }, active });
  });

/** A member's new rating replaces their earlier one. */
export const rateSelfie = (ctx: Context, seat: Seat, canvasObjectId: string, stars: number) =>
  inOpenRoom(ctx, seat, async (ctx) => {
    const { refType, addedBy } = await objectIn(ctx, seat.roomId, canvasObjectId);
    if (refType !== 'selfie' || addedBy === seat.userId) throw new AppError('not_rateable');
    const rating = { canvasObjectId, userId: seat.userId, stars };
    await ctx.db
      .insert(selfieRatings)
      .values(rating)
      .onConflictDoUpdate({ target: [selfieRatings.canvasObjectId, selfieRatings.userId], set: { stars } });
    await announce(ctx, seat.roomId, { type: 'selfie.rated', rating });
  });

export async function listVotes(
  { db }: Context,
  roomId: string,
  objectIds: string[],
): Promise<Pick<RoomSnapshot, 'reactions' | 'ratings'>> {
  const given = await db.select().from(reactions).where(inArray(reactions.canvasObjectId, objectIds));
  return {
    reactions: given.map((reaction) => ({ roomId, ...reaction })),
    ratings: await db.select().from(selfieRatings).where(inArray(selfieRatings.canvasObjectId, objectIds)),
  };
}
