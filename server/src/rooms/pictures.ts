import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { type CanvasObject, idSchema, type NewCanvasObject } from '#contract';
import { piecesToWear } from '../closet/pieces.ts';
import { ownPicture } from '../media/pictures.ts';
import type { Context } from '../platform/context.ts';
import { AppError } from '../platform/errors.ts';
import { finishedTryOn } from '../tryOn/tryOns.ts';
import { isRoomOf } from './access.ts';
import { canvasObjects, canvasPieces } from './tables.ts';

/** What the room will see of the owner's outfit, item, try-on or selfie. Another member's is not found. */
export async function picturesOf(
  ctx: Context,
  ownerId: string,
  { refType, refId }: NewCanvasObject,
): Promise<Pick<CanvasObject, 'photoUrl' | 'pieces'>> {
  if (refType === 'selfie') return { photoUrl: (await ownPicture(ctx, ownerId, refId)).url, pieces: [] };
  if (!idSchema.safeParse(refId).success) throw new AppError('invalid_request', { field: 'refId' });
  if (refType === 'tryon')
    return { photoUrl: (await finishedTryOn(ctx, ownerId, refId)).resultUrl, pieces: [] };
  return { photoUrl: null, pieces: await piecesToWear(ctx, ownerId, refType, refId) };
}

/** The canvas objects that have a piece of this kind, or that match `itself`. */
export function objectsShowing({ db }: Context, piece: SQL, itself: SQL): SQL {
  const ids = union(
    db.select({ id: canvasObjects.id }).from(canvasObjects).where(itself),
    db.select({ id: canvasPieces.canvasObjectId }).from(canvasPieces).where(piece),
  );
  return inArray(canvasObjects.id, ids);
}

export async function isOnCanvasOf(ctx: Context, viewerId: string, url: string): Promise<boolean> {
  const showsIt = objectsShowing(ctx, eq(canvasPieces.imageUrl, url), eq(canvasObjects.photoUrl, url));
  const inViewersRoom = isRoomOf(ctx, canvasObjects.roomId, viewerId);
  return (await ctx.db.$count(canvasObjects, and(showsIt, inViewersRoom))) > 0;
}
