import pLimit from 'p-limit';
import type { Media } from '#contract';
import { normalisePhoto } from '#engine';
import type { Context } from '../platform/context.ts';
import { requireStorageRoom, savePicture } from './pictures.ts';

// A decoded photo can take hundreds of megabytes.
const decoding = pLimit(2);

export async function uploadPicture(ctx: Context, ownerId: string, file: Uint8Array): Promise<Media> {
  await requireStorageRoom(ctx, ownerId);
  return savePicture(ctx, ownerId, await decoding(() => normalisePhoto(file)));
}
