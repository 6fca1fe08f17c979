import { and, eq } from 'drizzle-orm';
import type { GarmentType } from '#contract';
import { ENGINE_VERSION, type PreparedBody, type PreparedGarment } from '#engine';
import { readBeside, writeBeside } from '../media/files.ts';
import { readPicture } from '../media/pictures.ts';
import type { Context } from '../platform/context.ts';
import { createTurns } from '../platform/inTurn.ts';
import { cutouts } from './tables.ts';

/** Keyed by member: nobody can fill the engine's queue, and a double tap finds the first tap's result. */
export const inMembersTurn = createTurns();

const BODY_FILE = `body-v${ENGINE_VERSION}`;
export const garmentFile = (type: GarmentType) => `${type}-v${ENGINE_VERSION}`;

async function prepareOnce(
  ctx: Context,
  ownerId: string,
  url: string,
  name: string,
  prepare: () => Promise<Uint8Array>,
) {
  const stored = () => readBeside(ctx, url, name);
  const store = async () => {
    const prepared = await prepare();
    await writeBeside(ctx, url, name, prepared);
    return prepared;
  };
  return (await stored()) ?? inMembersTurn(ownerId, async () => (await stored()) ?? store());
}

export const preparedBody = (ctx: Context, ownerId: string, url: string): Promise<PreparedBody> =>
  prepareOnce(ctx, ownerId, url, BODY_FILE, async () => ctx.engine.prepareBody(await readPicture(ctx, url)));

/** Refuses a photo that will not do. The rest of the work goes on while the member picks a garment. */
export async function checkBodyPhoto(ctx: Context, ownerId: string, url: string): Promise<void> {
  if (await readBeside(ctx, url, BODY_FILE)) return;
  await inMembersTurn(ownerId, async () => ctx.engine.checkBody(await readPicture(ctx, url)));
  preparedBody(ctx, ownerId, url).catch((err: unknown) =>
    ctx.log.warn({ err }, 'A body photo was left unprepared'),
  );
}

/** The photo shows more than the cut-out, but a type can only be asked of it if it gave that piece alone. */
async function bestSource({ db }: Context, cutoutUrl: string) {
  const [cutout] = await db.select().from(cutouts).where(eq(cutouts.url, cutoutUrl));
  if (!cutout) return { url: cutoutUrl };
  const pieces = await db.$count(
    cutouts,
    and(eq(cutouts.photoUrl, cutout.photoUrl), eq(cutouts.reading, cutout.reading)),
  );
  return pieces > 1 ? { url: cutoutUrl } : { url: cutout.photoUrl, take: cutout.take ?? undefined };
}

/** Stored just after the piece was read. It is prepared again after a change of its type or of the engine. */
export const preparedGarment = (
  ctx: Context,
  ownerId: string,
  { imageUrl, type }: { imageUrl: string; type: GarmentType },
): Promise<PreparedGarment> =>
  prepareOnce(ctx, ownerId, imageUrl, garmentFile(type), async () => {
    const { url, take } = await bestSource(ctx, imageUrl);
    const { pieces } = await ctx.engine.prepareGarment(await readPicture(ctx, url), { take, type });
    return pieces[0].prepared;
  });
