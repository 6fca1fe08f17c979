import {
  assumedType,
  idSchema,
  isColor,
  type OutfitPiece,
  type TryOnPiece,
  type TryOnRequest,
} from '#contract';
import { type GarmentTags, orRefusal, Refusal } from '#engine';
import { piecesToWear } from '../closet/pieces.ts';
import { cutoutTags } from '../garments/cutoutTags.ts';
import { readGarment } from '../garments/readGarment.ts';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/errors.ts';

export type Piece = Omit<TryOnPiece, 'skipped'>;

type Reading = GarmentTags & { imageUrl: string };

/** An item that was saved from a plain photo, with no type, is read now: a skirt must not be worn as jeans. */
async function readingOf(ctx: Context, ownerId: string, piece: OutfitPiece): Promise<Reading | undefined> {
  const { imageUrl, category, type } = piece;
  const tags = await cutoutTags(ctx, imageUrl);
  if (tags || type) return tags && { ...tags, imageUrl };
  const take = category === 'bottoms' ? 'bottom' : undefined;
  const reading = await orRefusal(readGarment(ctx, ownerId, imageUrl, { take }));
  return reading instanceof Refusal ? undefined : reading.pieces.find((read) => read.category === category);
}

/** What the member wrote wins; the engine's reading fills in what they left open. */
async function fromCloset(ctx: Context, ownerId: string, piece: OutfitPiece): Promise<Piece> {
  const { itemId, category } = piece;
  const read = await readingOf(ctx, ownerId, piece);
  return {
    itemId,
    imageUrl: read?.imageUrl ?? piece.imageUrl,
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
  return Promise.all(pieces.map((piece) => fromCloset(ctx, ownerId, piece)));
}
