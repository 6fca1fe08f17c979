import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { lockRooms } from './access.ts';
import { announceObject, dropObject } from './canvas.ts';
import { objectsShowing } from './pictures.ts';
import { canvasObjects, canvasPieces, rooms } from './tables.ts';

/** Takes deleted items, outfits and try-ons off every canvas, in closed rooms too. */
export async function withdrawContent(ctx: Context, ids: string[]): Promise<void> {
  const { db } = ctx;
  const isDeletedPiece = inArray(canvasPieces.itemId, ids);
  const affected = objectsShowing(ctx, isDeletedPiece, inArray(canvasObjects.refId, ids));
  await lockRooms(
    ctx,
    inArray(rooms.id, db.select({ id: canvasObjects.roomId }).from(canvasObjects).where(affected)),
  );

  for (const object of await db.select().from(canvasObjects).where(affected)) {
    const pieces = object.pieces.filter(({ itemId }) => !ids.includes(itemId));
    if (ids.includes(object.refId) || pieces.length === 0) {
      await dropObject(ctx, object.roomId, object.id);
    } else {
      await db.update(canvasObjects).set({ pieces }).where(eq(canvasObjects.id, object.id));
      await announceObject(ctx, { ...object, pieces });
    }
  }
  await db.delete(canvasPieces).where(isDeletedPiece);
}
