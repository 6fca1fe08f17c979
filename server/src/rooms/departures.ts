import { and, eq, inArray, or } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { inLockedRoom, isRoomOf, lockRooms, type Seat } from './access.ts';
import { memberIdsOf } from './members.ts';
import { announce, withdrawInvites } from './notices.ts';
import {
  canvasObjects,
  messages,
  reactions,
  roomInvites,
  roomMembers,
  type RoomRow,
  rooms,
  selfieRatings,
} from './tables.ts';

async function clearCanvasOf({ db }: Context, { roomId, userId }: Seat): Promise<void> {
  const inRoom = eq(canvasObjects.roomId, roomId);
  await db.delete(canvasObjects).where(and(inRoom, eq(canvasObjects.addedBy, userId)));
  const objectIds = db.select({ id: canvasObjects.id }).from(canvasObjects).where(inRoom);
  for (const votes of [reactions, selfieRatings]) {
    await db.delete(votes).where(and(eq(votes.userId, userId), inArray(votes.canvasObjectId, objectIds)));
  }
}

/** The member's pictures, votes and invites go with them. A room passes to whoever has been in it longest. */
async function unseat(ctx: Context, room: RoomRow, userId: string): Promise<void> {
  const { db } = ctx;
  await db.delete(roomMembers).where(and(eq(roomMembers.roomId, room.id), eq(roomMembers.userId, userId)));
  await clearCanvasOf(ctx, { roomId: room.id, userId });
  await withdrawInvites(ctx, and(eq(roomInvites.roomId, room.id), eq(roomInvites.inviterId, userId)));
  await announce(ctx, room.id);
  if (room.ownerId !== userId) return;

  const [heirId] = await memberIdsOf(ctx, room.id);
  if (heirId) await db.update(rooms).set({ ownerId: heirId }).where(eq(rooms.id, room.id));
  else await db.delete(rooms).where(eq(rooms.id, room.id));
}

export const leaveRoom = (ctx: Context, seat: Seat): Promise<void> =>
  inLockedRoom(ctx, seat, (ctx, room) => unseat(ctx, room, seat.userId));

const roomsSpokenIn = ({ db }: Context, userId: string) =>
  db.select({ id: messages.roomId }).from(messages).where(eq(messages.senderId, userId));

/** The blocked member goes, except from a room of their own: nobody takes over a room by blocking its owner. */
export async function separate(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  // Locking the rooms of either makes a join that races with the block finish first, or see the block.
  const isTheirs = [isRoomOf(ctx, rooms.id, blockerId), isRoomOf(ctx, rooms.id, blockedId)];
  await lockRooms(ctx, or(...isTheirs));
  for (const room of await lockRooms(ctx, and(...isTheirs)))
    await unseat(ctx, room, room.ownerId === blockedId ? blockerId : blockedId);
  const pair = [blockerId, blockedId];
  // What one of them said before leaving must go from the other's open chat too.
  for (const [readerId, senderId] of [pair, pair.toReversed()]) {
    const showsSender = and(
      isRoomOf(ctx, rooms.id, readerId),
      inArray(rooms.id, roomsSpokenIn(ctx, senderId)),
    );
    for (const room of await lockRooms(ctx, showsSender)) await announce(ctx, room.id);
  }
  await withdrawInvites(ctx, and(inArray(roomInvites.inviterId, pair), inArray(roomInvites.inviteeId, pair)));
}

/** Rooms that the member left earlier still show their messages, so those are refreshed too. */
export async function leaveEveryRoom(ctx: Context, userId: string): Promise<void> {
  const visited = await lockRooms(
    ctx,
    or(isRoomOf(ctx, rooms.id, userId), inArray(rooms.id, roomsSpokenIn(ctx, userId))),
  );
  for (const room of visited) await unseat(ctx, room, userId);
}
