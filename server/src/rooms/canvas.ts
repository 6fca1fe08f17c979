import { and, eq } from 'drizzle-orm';
import {
  CANVAS_MAX_OBJECTS,
  type CanvasObject,
  type NewCanvasObject,
  type Placement,
  topLayer,
} from '#contract';
import type { Context } from '../platform/context.ts';
import { AppError, found } from '../platform/errors.ts';
import { inOpenRoom, type Seat } from './access.ts';
import { postMessage } from './chat.ts';
import { announce } from './notices.ts';
import { picturesOf } from './pictures.ts';
import { canvasObjects, canvasPieces } from './tables.ts';

type ObjectRow = typeof canvasObjects.$inferSelect;

// Objects that arrive without a position take these in turn, so that they do not hide each other.
const SPOTS = [
  { x: 0.5, y: 0.5 },
  { x: 0.18, y: 0.3 },
  { x: 0.82, y: 0.7 },
  { x: 0.82, y: 0.3 },
  { x: 0.18, y: 0.7 },
  { x: 0.35, y: 0.4 },
  { x: 0.65, y: 0.6 },
];

const describeObject = (row: ObjectRow): CanvasObject => ({ ...row, updatedAt: row.updatedAt.toISOString() });

export const isObjectIn = (roomId: string, id: string) =>
  and(eq(canvasObjects.roomId, roomId), eq(canvasObjects.id, id));

export async function listObjects({ db }: Context, roomId: string): Promise<CanvasObject[]> {
  const rows = await db.select().from(canvasObjects).where(eq(canvasObjects.roomId, roomId));
  return rows.map(describeObject);
}

export async function announceObject(ctx: Context, row: ObjectRow): Promise<CanvasObject> {
  const object = describeObject(row);
  await announce(ctx, row.roomId, { type: 'canvas.updated', object });
  return object;
}

export const addObject = (ctx: Context, seat: Seat, request: NewCanvasObject): Promise<CanvasObject> =>
  inOpenRoom(ctx, seat, async (ctx, room) => {
    const { id, refType, refId, text } = request;
    const present = await listObjects(ctx, room.id);
    const repeated = present.find((object) => object.id === id);
    if (repeated) return repeated;
    if (present.length >= CANVAS_MAX_OBJECTS) throw new AppError('canvas_full', { max: CANVAS_MAX_OBJECTS });

    const spot = SPOTS[present.length % SPOTS.length];
    const placement = { x: request.x ?? spot.x, y: request.y ?? spot.y, scale: 1, z: topLayer(present) };
    const history = { addedBy: seat.userId, movedBy: seat.userId, updatedAt: ctx.clock.now() };
    const pictures = await picturesOf(ctx, seat.userId, request);
    const [row] = await ctx.db
      .insert(canvasObjects)
      .values({ id, roomId: room.id, refType, refId, ...pictures, ...placement, ...history })
      .onConflictDoNothing()
      .returning();
    if (!row) throw new AppError('invalid_request', { field: 'id' });
    if (row.pieces.length > 0) {
      await ctx.db
        .insert(canvasPieces)
        .values(row.pieces.map((piece) => ({ ...piece, canvasObjectId: row.id })));
    }

    const object = await announceObject(ctx, row);
    if (text) await postMessage(ctx, room, { senderId: seat.userId, text, attachmentRef: row.id });
    return object;
  });

/** The write that takes the room's lock last wins. */
export const moveObject = (ctx: Context, seat: Seat, id: string, { x, y, scale, z }: Placement) =>
  inOpenRoom(ctx, seat, async (ctx) => {
    const [row] = await ctx.db
      .update(canvasObjects)
      .set({ x, y, scale, z, movedBy: seat.userId, updatedAt: ctx.clock.now() })
      .where(isObjectIn(seat.roomId, id))
      .returning();
    await announceObject(ctx, found(row));
  });

/** Takes an object, with its votes, off a locked room's canvas. */
export async function dropObject(ctx: Context, roomId: string, id: string): Promise<void> {
  const removed = await ctx.db.delete(canvasObjects).where(isObjectIn(roomId, id)).returning();
  if (removed.length > 0) await announce(ctx, roomId, { type: 'canvas.removed', id });
}

export const removeObject = (ctx: Context, seat: Seat, id: string): Promise<void> =>
  inOpenRoom(ctx, seat, (ctx) => dropObject(ctx, seat.roomId, id));
