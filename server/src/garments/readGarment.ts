import { and, eq } from 'drizzle-orm';
import type { GarmentPreview } from '#contract';
import { ENGINE_VERSION, type AnalysedPiece, type GarmentHints, type GarmentTags, type Photo } from '#engine';
import { writeBeside } from '../media/files.ts';
import { ownPicture, readPicture, requireStorageRoom, savePicture } from '../media/pictures.ts';
import type { Context } from '../platform/context.ts';
import { garmentFile, inMembersTurn } from './prepared.ts';
import { cutouts } from './tables.ts';

export type StoredReading = Omit<GarmentPreview, 'pieces'> & {
  pieces: (GarmentTags & { imageUrl: string })[];
};

const readingKey = ({ take, type }: GarmentHints) => [ENGINE_VERSION, take, type].join('/');

/** Hints that only repeat what the engine found by itself ask for nothing new. */
const confirms = ({ take, type }: GarmentHints, { pieces, take: taken }: StoredReading) =>
  (!take || !taken || take === taken) && (!type || (pieces.length === 1 && pieces[0].type === type));

async function findReading(
  { db }: Context,
  url: string,
  hints: GarmentHints,
): Promise<StoredReading | undefined> {
  const rows = await db
    .select()
    .from(cutouts)
    .where(and(eq(cutouts.photoUrl, url), eq(cutouts.reading, readingKey(hints))))
    .orderBy(cutouts.position);
  if (!rows.length) return undefined;
  const [{ takes, take }] = rows;
  return { pieces: rows.map((row) => ({ ...row.tags, imageUrl: row.url })), takes, take };
}

async function findSuitable(
  ctx: Context,
  url: string,
  hints: GarmentHints,
): Promise<StoredReading | undefined> {
  const unhinted = await findReading(ctx, url, {});
  if (!hints.take && !hints.type) return unhinted;
  return unhinted && confirms(hints, unhinted) ? unhinted : findReading(ctx, url, hints);
}

async function storePiece(ctx: Context, ownerId: string, { cutout, thumbhash, tags }: AnalysedPiece) {
  const { url } = await savePicture(ctx, ownerId, cutout, thumbhash);
  return { url, tags };
}

/** Nobody waits for this. A try-on that comes sooner takes its turn after it, and one that finds nothing makes it anew. */
function prepareAfterwards(ctx: Context, ownerId: string, photo: Photo, hints: GarmentHints, urls: string[]) {
  const prepare = async () => {
    const { pieces } = await ctx.engine.prepareGarment(photo, hints);
    for (const [position, { tags, prepared }] of pieces.entries())
      await writeBeside(ctx, urls[position], garmentFile(tags.type), prepared);
  };
  inMembersTurn(ownerId, prepare).catch((err: unknown) =>
    ctx.log.warn({ err }, 'A garment was left unprepared'),
  );
}

async function makeReading(
  ctx: Context,
  ownerId: string,
  photoUrl: string,
  hints: GarmentHints,
): Promise<StoredReading> {
  const [photo] = await Promise.all([readPicture(ctx, photoUrl), requireStorageRoom(ctx, ownerId)]);
  const { pieces, takes, take = null } = await ctx.engine.analyseGarment(photo, hints);
  const stored = await Promise.all(pieces.map((piece) => storePiece(ctx, ownerId, piece)));
  await ctx.db
    .insert(cutouts)
    .values(
      stored.map((piece, position) => ({
        ...piece,
        photoUrl,
        reading: readingKey(hints),
        position,
        takes,
        take,
      })),
    )
    .onConflictDoNothing();
  prepareAfterwards(
    ctx,
    ownerId,
    photo,
    hints,
    stored.map(({ url }) => url),
  );
  return { pieces: stored.map(({ url, tags }) => ({ ...tags, imageUrl: url })), takes, take };
}

/** Cuts out what a member's photo shows, and starts preparing it. The engine reads each photo once. */
export async function readGarment(
  ctx: Context,
  ownerId: string,
  url: string,
  hints: GarmentHints = {},
): Promise<StoredReading> {
  await ownPicture(ctx, ownerId, url);
  const stored = () => findSuitable(ctx, url, hints);
  return (
    (await stored()) ??
    inMembersTurn(ownerId, async () => (await stored()) ?? makeReading(ctx, ownerId, url, hints))
  );
}
