import { and, eq, getTableColumns } from 'drizzle-orm';
import { type Page, type PageQuery, type Room, ROOM_MAX_MEMBERS, type RoomInvite } from '#contract';
import { pageOfMembers } from '../accounts/memberPages.ts';
import { relationsWith } from '../buddies/relations.ts';
import { type Context, inTransaction } from '../platform/context.ts';
import { AppError, found } from '../platform/errors.ts';
import { keyset } from '../platform/paging.ts';
import { inOpenRoom, lockRooms, type Seat } from './access.ts';
import { admit, describeRoom, memberIdsOf } from './members.ts';
import { announceInvites, withdrawInvites } from './notices.ts';
import { roomInvites, rooms } from './tables.ts';

/** An invite holds no seat, so accepting one can still find the room full. */
export const inviteBuddies = (ctx: Context, seat: Seat, buddyIds: string[]): Promise<void> =>
  inOpenRoom(ctx, seat, async (ctx, room) => {
    const memberIds = await memberIdsOf(ctx, room.id);
    const inviteeIds = [...new Set(buddyIds)].filter((id) => !memberIds.includes(id));
    if (inviteeIds.length === 0) return;
    if (memberIds.length + inviteeIds.length > ROOM_MAX_MEMBERS) throw new AppError('room_full');
    const relationOf = await relationsWith(ctx, seat.userId, inviteeIds);
    if (inviteeIds.some((id) => relationOf(id) !== 'buddies')) throw new AppError('invite_buddies_only');
    const sent = await ctx.db
      .insert(roomInvites)
      .values(inviteeIds.map((inviteeId) => ({ roomId: room.id, inviterId: seat.userId, inviteeId })))
      .onConflictDoNothing()
      .returning();
    await announceInvites(ctx, sent);
  });

export async function listInvites(ctx: Context, userId: string, query: PageQuery): Promise<Page<RoomInvite>> {
  const page = keyset(roomInvites.id, query);
  const rows = await ctx.db
    .select({ ...getTableColumns(roomInvites), roomName: rooms.name, memberId: roomInvites.inviterId })
    .from(roomInvites)
    .innerJoin(rooms, eq(rooms.id, roomInvites.roomId))
    .where(and(eq(roomInvites.inviteeId, userId), page.where))
    .orderBy(page.orderBy)
    .limit(page.limit);
  return pageOfMembers(ctx, page.of(rows), (inviter, { id, roomId, roomName, createdAt }) => ({
    id,
    roomId,
    roomName,
    inviter,
    createdAt: createdAt.toISOString(),
  }));
}

const inviteTo = (userId: string, inviteId: string) =>
  and(eq(roomInvites.id, inviteId), eq(roomInvites.inviteeId, userId));

export const acceptInvite = (ctx: Context, userId: string, inviteId: string): Promise<Room> =>
  inTransaction(ctx, async (ctx) => {
    const [invite] = await ctx.db.select().from(roomInvites).where(inviteTo(userId, inviteId));
    const [room] = await lockRooms(ctx, eq(rooms.id, found(invite).roomId));
    const refusal = await admit(ctx, found(room), userId);
    if (refusal) throw new AppError(refusal);
    return describeRoom(ctx, room);
  });

export const declineInvite = (ctx: Context, userId: string, inviteId: string): Promise<void> =>
  withdrawInvites(ctx, inviteTo(userId, inviteId));
