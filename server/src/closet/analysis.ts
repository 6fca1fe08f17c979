import type { z } from 'zod';
import { suggestStyle, type analysisRequestSchema, type ItemAnalysis, type Language } from '#contract';
import { inMembersTurn } from '../garments/prepared.ts';
import { readGarment } from '../garments/readGarment.ts';
import { ownPicture, readPicture } from '../media/pictures.ts';
import type { Context } from '../platform/context.ts';
import { AppError } from '../platform/errors.ts';
import { brandTallies } from './stats.ts';

async function readOwnPicture(ctx: Context, ownerId: string, url: string): Promise<Uint8Array> {
  await ownPicture(ctx, ownerId, url);
  return readPicture(ctx, url);
}

export async function suggestBrand(ctx: Context, ownerId: string, cutoutUrl: string): Promise<string | null> {
  const cutout = await readOwnPicture(ctx, ownerId, cutoutUrl);
  const ownBrands = (await brandTallies(ctx, ownerId)).map(({ brand }) => brand);
  return inMembersTurn(ownerId, () => ctx.engine.readBrand(cutout, ownBrands));
}

/** An item is one piece, so of a dressed person's whole look the first is taken. */
export async function analysePhoto(
  ctx: Context,
  ownerId: string,
  { url, take, readBrand }: z.output<typeof analysisRequestSchema>,
): Promise<ItemAnalysis> {
  const { pieces, takes } = await readGarment(ctx, ownerId, url, { take });
  const { confidence, ...piece } = pieces[0];
  return {
    ...piece,
    originalUrl: url,
    style: suggestStyle(piece),
    brand: readBrand ? await suggestBrand(ctx, ownerId, piece.imageUrl) : null,
    aiConfidence: confidence,
    takes: takes.filter((offered) => offered !== 'look'),
  };
}

export async function readCareLabel(
  ctx: Context,
  owner: { id: string; language: Language },
  url: string,
): Promise<string> {
  const photo = await readOwnPicture(ctx, owner.id, url);
  const text = await inMembersTurn(owner.id, () => ctx.engine.readCareLabel(photo, owner.language));
  if (!text) throw new AppError('no_label_text');
  return text;
}
