import {
  assumedType,
  idSchema,
  isColor,
  type OutfitPiece,
  type TryOnPiece,
  type TryOnRequest,
} from '#contract';
import { piecesToWear } from '../closet/pieces.ts';
import { cutoutTags } from '../garments/cutoutTags.ts';
import { readGarment } from '../garments/readGarment.ts';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/errors.ts';

export type Piece = Omit<TryOnPiece, 'skipped'>;

/** What the member wrote wins; the engine's reading fills in what they left open. */
async function fromCloset(ctx: Context, piece: OutfitPiece): Promise<Piece> {
  const { itemId, imageUrl, category } = piece;
  const read = await cutoutTags(ctx, imageUrl);
  return {
    itemId,
    imageUrl,
    category,
    type: piece.type ?? (read?.category === category ? read.type : assumedType({ ...piece, style: '' })),
    color: isColor(piece.color) ? piece.color : (read?.color ?? 'multicolor'),
  };
}

/** The pieces that a request names. A photo without a garment is refused here, before anything is paid. */
export async function piecesOf(ctx: Context, ownerId: string, request: TryOnRequest): Promise<Piece[]> {
  const { garmentSource, garmentRef, take, type } = request;
  if (garmentSource === 'photo') {
    const { pieces } = await readGarment(ctx, ownerId, garmentRef, { take, type });
    return pieces.map((piece) => ({ ...piece, itemId: null }));
  }
  const pieces = await piecesToWear(ctx, ownerId, garmentSource, found(idSchema.safeParse(garmentRef).data));
  return Promise.all(pieces.map((piece) => fromCloset(ctx, piece)));
}
