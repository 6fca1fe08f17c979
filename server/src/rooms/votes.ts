import { inArray, sql } from 'drizzle-orm';
import type { ReactionKind, RoomSnapshot } from '#contract';
import type { Context } from '../platform/context.ts';
import { queryRows } from '../platform/database/queryRows.ts';
import { AppError, found } from '../platform/errors.ts';
import { inOpenRoom, type Seat } from './access.ts';
import { isObjectIn } from './canvas.ts';
import { announce } from './notices.ts';
import { canvasObjects, reactions, selfieRatings } from './tables.ts';

export const toggleReaction = (ctx: Context, seat: Seat, canvasObjectId: string, kind: ReactionKind) =>
  inOpenRoom(ctx, seat, async (ctx) => {
    const { roomId, userId } = seat;
    // One statement, since reactions are the commonest event. No row means no such object in this room.
    const [toggled] = await queryRows<{ active: boolean }>(
      ctx.db,
      sql`with object as (select id from ${canvasObjects} where ${isObjectIn(roomId, canvasObjectId)}),
          taken_back as (
            delete from ${reactions} using object
            where canvas_object_id = object.id and user_id = ${userId} and kind = ${kind} returning kind),
          given as (
            insert into ${reactions} (canvas_object_id, user_id, kind)
            select id, ${userId}, ${kind} from object where not exists (select from taken_back))
          select not exists (select from taken_back) as active from object`,
    );
    const reaction = { roomId, canvasObjectId, userId, kind };
    await announce(ctx, roomId, { type: 'reaction.changed', reaction, active: found(toggled).active });
  });

/** A member's new rating replaces their earlier one. */
export const rateSelfie = (ctx: Context, seat: Seat, canvasObjectId: string, stars: number) =>
  inOpenRoom(ctx, seat, async (ctx) => {
    const [object] = await ctx.db.select().from(canvasObjects).where(isObjectIn(seat.roomId, canvasObjectId));
    const { refType, addedBy } = found(object);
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
