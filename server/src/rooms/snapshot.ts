import { PAGE_SIZE, type RoomSnapshot } from '#contract';
import type { Context } from '../platform/context.ts';
import { type Seat, visibleRoom } from './access.ts';
import { listObjects } from './canvas.ts';
import { readMessages } from './chat.ts';
import { describeRoom } from './members.ts';
import { listVotes } from './votes.ts';

async function readRoom(ctx: Context, seat: Seat): Promise<RoomSnapshot> {
  const room = await visibleRoom(ctx, seat);
  const objects = await listObjects(ctx, room.id);
  const latest = await readMessages(ctx, seat, { limit: PAGE_SIZE.default });
  return {
    seq: room.seq,
    room: await describeRoom(ctx, room),
    objects,
    ...(await listVotes(
      ctx,
      room.id,
      objects.map(({ id }) => id),
    )),
    messages: latest.items.toReversed(),
    earlierCursor: latest.nextCursor,
  };
}

/** Read at one instant, so it holds exactly the changes up to its `seq`. */
export const takeSnapshot = (ctx: Context, seat: Seat): Promise<RoomSnapshot> =>
  ctx.db.transaction((db) => readRoom({ ...ctx, db }, seat), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
