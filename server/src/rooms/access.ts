import { and, eq, getTableColumns, inArray, type SQL, type SQLWrapper } from 'drizzle-orm';
import { type Context, inTransaction } from '../platform/context.ts';
import { AppError } from '../platform/errors.ts';
import { roomMembers, type RoomRow, rooms } from './tables.ts';

/** Who acts, and in which room. */
export type Seat = { roomId: string; userId: string };

export const seatOf = (request: { params: { id: string }; member: { id: string } }): Seat => ({
  roomId: request.params.id,
  userId: request.member.id,
});

const selectSeat = ({ db }: Context, { roomId, userId }: Seat) =>
  db
    .select(getTableColumns(rooms))
    .from(rooms)
    .innerJoin(roomMembers, eq(roomMembers.roomId, rooms.id))
    .where(and(eq(rooms.id, roomId), eq(roomMembers.userId, userId)));

function onlyForMembers([room]: RoomRow[]): RoomRow {
  if (!room) throw new AppError('room_unavailable');
  return room;
}

/** A room that is missing and a room of others look the same. */
export const visibleRoom = async (ctx: Context, seat: Seat) => onlyForMembers(await selectSeat(ctx, seat));

/** Every change holds the room's row lock, which puts its changes in one order on all servers. */
export const inLockedRoom = <Result>(
  ctx: Context,
  seat: Seat,
  change: (ctx: Context, room: RoomRow) => Promise<Result>,
) =>
  inTransaction(ctx, async (ctx) => change(ctx, onlyForMembers(await selectSeat(ctx, seat).for('update'))));

export const inOpenRoom: typeof inLockedRoom = (ctx, seat, change) =>
  inLockedRoom(ctx, seat, (ctx, room) => {
    if (room.status === 'closed') throw new AppError('room_closed');
    return change(ctx, room);
  });

/** For changes that no member of the room asks for. Locks in id order, so that two callers cannot deadlock. */
export const lockRooms = ({ db }: Context, which: SQL | undefined): Promise<RoomRow[]> =>
  db.select().from(rooms).where(which).orderBy(rooms.id).for('update');

export const isRoomOf = ({ db }: Context, roomId: SQLWrapper, userId: string): SQL =>
  inArray(
    roomId,
    db.select({ id: roomMembers.roomId }).from(roomMembers).where(eq(roomMembers.userId, userId)),
  );
