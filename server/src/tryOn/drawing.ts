import { and, eq } from 'drizzle-orm';
import type { Fit, SkipReason, TryOn } from '#contract';
import { orRefusal, Refusal, type PreparedBody, type PreparedGarment } from '#engine';
import { preparedBody, preparedGarment } from '../garments/prepared.ts';
import { savePicture } from '../media/pictures.ts';
import { discardPictures } from '../media/sweep.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { AppError } from '../platform/errors.ts';
import type { Piece } from './sources.ts';
import { tryOnPieces } from './tables.ts';

/** A garment for each piece; a refusal in place of one that the engine could not make out. */
type Ingredients = { body: PreparedBody; garments: (PreparedGarment | Refusal)[] };

/** `skipped` has an entry for each piece. */
type Drawing = { picture: Uint8Array; skipped: (SkipReason | null)[] };

type Subject = Pick<TryOn, 'ownerId' | 'beforeUrl'> & { pieces: Piece[] };
type Drawn = Pick<TryOn, 'id' | 'ownerId' | 'pieces'>;

export async function prepare(ctx: Context, { ownerId, beforeUrl, pieces }: Subject): Promise<Ingredients> {
  if (!beforeUrl) throw new AppError('body_photo_gone');
  const [body, ...garments] = await Promise.all([
    preparedBody(ctx, ownerId, beforeUrl),
    ...pieces.map((piece) => orRefusal(preparedGarment(ctx, ownerId, piece))),
  ]);
  return { body, garments };
}

/** One piece that cannot be read does not spoil an outfit: it is left out, like those that the engine skips. */
export function usableGarments({ garments }: Ingredients): PreparedGarment[] {
  const usable = garments.filter((garment): garment is PreparedGarment => !(garment instanceof Refusal));
  const refusal = garments.find((garment) => garment instanceof Refusal);
  if (refusal && !usable.length) throw refusal;
  return usable;
}

export async function draw({ engine }: Context, ingredients: Ingredients, fit: Fit): Promise<Drawing> {
  const { body, garments } = ingredients;
  const usable = usableGarments(ingredients);
  const { picture, skipped } = await engine.dress(body, usable, fit);
  const reasonFor = (garment: PreparedGarment) =>
    skipped.find(({ index }) => usable[index] === garment)?.reason ?? null;
  return {
    picture,
    skipped: garments.map((garment) => (garment instanceof Refusal ? 'wrong_view' : reasonFor(garment))),
  };
}

async function markSkipped({ db }: Context, { id, pieces }: Drawn, { skipped }: Drawing): Promise<void> {
  for (const [position, reason] of skipped.entries()) {
    if (reason === pieces[position].skipped) continue;
    await db
      .update(tryOnPieces)
      .set({ skipped: reason })
      .where(and(eq(tryOnPieces.tryOnId, id), eq(tryOnPieces.position, position)));
  }
}

/** Stores the picture and has `attach` put it on the try-on. If that throws, nothing is left behind. */
export async function keep(
  ctx: Context,
  tryOn: Drawn,
  drawing: Drawing,
  attach: (ctx: Context, resultUrl: string) => Promise<void>,
): Promise<void> {
  const { url } = await savePicture(ctx, tryOn.ownerId, drawing.picture);
  try {
    await inTransaction(ctx, async (ctx) => {
      await attach(ctx, url);
      await markSkipped(ctx, tryOn, drawing);
    });
  } catch (error) {
    await discardPictures(ctx, [url]);
    throw error;
  }
}
