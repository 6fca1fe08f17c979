import { PICTURE_MAX_SIDE, type CardPicture, type CardPictureRequest, type User } from '#contract';
import { updateProfile } from '../accounts/profile.ts';
import { ownPicture, readPicture, savePicture } from '../media/pictures.ts';
import type { Context } from '../platform/context.ts';
import { drawCrop } from './drawing.ts';

const MAX_WIDTHS: Record<CardPicture, number> = { cover: PICTURE_MAX_SIDE, avatar: 320 };

export async function setCardPicture(
  ctx: Context,
  userId: string,
  slot: CardPicture,
  { url, region }: CardPictureRequest,
): Promise<User> {
  await ownPicture(ctx, userId, url);
  const crop = await savePicture(
    ctx,
    userId,
    await drawCrop(await readPicture(ctx, url), region, MAX_WIDTHS[slot]),
  );
  return updateProfile(ctx, userId, { [`${slot}Url`]: crop.url });
}
