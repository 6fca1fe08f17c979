import { and, eq } from 'drizzle-orm';
import type { NewRoom, Page, PageQuery, Room } from '#contract';
import { type Context, inTransaction } from '../platform/context.ts';
import { AppError } from '../platform/errors.ts';
import { keyset } from '../platform/paging.ts';
import { newSecret } from '../platform/secrets.ts';
import { inLockedRoom, isRoomOf, type Seat, visibleRoom } from './access.ts';
import { inviteBuddies } from './invites.ts';
import { describeRoom, describeRooms } from './members.ts';
import { announce, withdrawInvites } from './notices.ts';
import { roomInvites, roomMembers, rooms } from './tables.ts';

const INVITE_CODE_BYTES = 12;

export const createRoom = (ctx: Context, ownerId: string, { name, buddyIds = [] }: NewRoom): Promise<Room> =>
  inTransaction(ctx, async (ctx) => {
    const inviteCode = newSecret(INVITE_CODE_BYTES);
    const [room] = await ctx.db.insert(rooms).values({ ownerId, name, inviteCode }).returning();
    const seat = { roomId: room.id, userId: ownerId };
    await ctx.db.insert(roomMembers).values(seat);
    if (buddyIds.length > 0) await inviteBuddies(ctx, seat, buddyIds);
    return describeRoom(ctx, room);
  });

export const getRoom = async (ctx: Context, seat: Seat): Promise<Room> =>
  describeRoom(ctx, await visibleRoom(ctx, seat));

export async function listRooms(ctx: Context, userId: string, query: PageQuery): Promise<Page<Room>> {
  const page = keyset(rooms.id, query);
  const rows = await ctx.db
    .select()
    .from(rooms)
    .where(and(isRoomOf(ctx, rooms.id, userId), page.where))
    .orderBy(page.orderBy)
    .limit(page.limit);
  const { items, nextCursor } = page.of(rows);
  return { items: await describeRooms(ctx, items), nextCursor };
}

export const closeRoom = (ctx: Context, seat: Seat): Promise<Room> =>
  inLockedRoom(ctx, seat, async (ctx, room) => {
    if (room.ownerId !== seat.userId) throw new AppError('room_owner_only');
    if (room.status === 'open') {
      await ctx.db.update(rooms).set({ status: 'closed' }).where(eq(rooms.id, room.id));
      await withdrawInvites(ctx, eq(roomInvites.roomId, room.id));
      await announce(ctx, room.id, { type: 'room.closed' });
    }
    return describeRoom(ctx, { ...room, status: 'closed' });
  });
