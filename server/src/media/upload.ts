import pLimit from 'p-limit';
import sharp from 'sharp';
import type { Media } from '#contract';
import { normalisePhoto } from '#engine';
import type { Context } from '../platform/context.ts';
import { createTurns } from '../platform/inTurn.ts';
import { requireStorageRoom, savePicture } from './pictures.ts';

// A file is held in memory while it arrives, and a decoded photo can take hundreds of megabytes.
const receiving = createTurns(4);
const decoding = pLimit(2);

// No picture comes twice, so sharp's cache would only hold on to memory.
sharp.cache(false);

export const uploadPicture = (
  ctx: Context,
  ownerId: string,
  receive: () => Promise<Uint8Array>,
): Promise<Media> =>
  receiving(ownerId, async () => {
    const file = await receive();
    await requireStorageRoom(ctx, ownerId);
    return savePicture(ctx, ownerId, await decoding(() => normalisePhoto(file)));
  });
