import { and, eq, inArray } from 'drizzle-orm';
import { type ErrorCode, type Room, ROOM_MAX_MEMBERS } from '#contract';
import { membersById } from '../accounts/members.ts';
import { blockedAmong } from '../moderation/blocks.ts';
import type { Context } from '../platform/context.ts';
import { announce, withdrawInvites } from './notices.ts';
import { roomInvites, roomMembers, type RoomRow } from './tables.ts';

/** In the order they joined. */
const seatsOf = ({ db }: Context, roomIds: string[]) =>
  db.select().from(roomMembers).where(inArray(roomMembers.roomId, roomIds)).orderBy(roomMembers.id);

export const memberIdsOf = async (ctx: Context, roomId: string): Promise<string[]> =>
  (await seatsOf(ctx, [roomId])).map(({ userId }) => userId);

export async function describeRooms(ctx: Context, rows: RoomRow[]): Promise<Room[]> {
  const seats = await seatsOf(
    ctx,
    rows.map(({ id }) => id),
  );
  const people = await membersById(
    ctx,
    seats.map(({ userId }) => userId),
  );
  return rows.map(({ id, ownerId, name, inviteCode, status, createdAt }) => {
    const members = seats
      .filter(({ roomId }) => roomId === id)
      .flatMap(({ userId }) => people.get(userId) ?? []);
    const memberIds = members.map((member) => member.id);
    return { id, ownerId, name, memberIds, members, inviteCode, status, createdAt: createdAt.toISOString() };
  });
}

export const describeRoom = async (ctx: Context, row: RoomRow): Promise<Room> =>
  (await describeRooms(ctx, [row]))[0];

/** Seats a member in a locked room, or returns why not. A member who is already there stays. */
export async function admit(ctx: Context, room: RoomRow, userId: string): Promise<ErrorCode | undefined> {
  const memberIds = await memberIdsOf(ctx, room.id);
  if (memberIds.includes(userId)) return;
  if (room.status === 'closed') return 'room_closed';
  if ((await blockedAmong(ctx, userId, memberIds)).size > 0) return 'room_blocked';
  if (memberIds.length >= ROOM_MAX_MEMBERS) return 'room_full';

  await ctx.db.insert(roomMembers).values({ roomId: room.id, userId });
  await withdrawInvites(ctx, and(eq(roomInvites.roomId, room.id), eq(roomInvites.inviteeId, userId)));
  await announce(ctx, room.id, { type: 'room.updated', room: await describeRoom(ctx, room) });
}
