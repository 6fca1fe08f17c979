import type { Item, Outfit, PostDetail, ShareLink, User } from '#contract';
import { garmentPhoto } from '../../../fixtures/garments.ts';
import { expectOk } from '../support/client.ts';
import { postSelfie, roomOf } from '../support/rooms.ts';
import type { TestServer } from '../support/server.ts';
import { addItem, postPhoto } from '../support/setCard.ts';
import { addBodyPhoto, fromPhoto, tryOnToEnd } from '../support/tryOns.ts';

export const WHOLE = { left: 0, top: 0, width: 1, height: 1 };
const PRICE = 4711.25;

/** An owner with one of everything, another member, and one whom the owner has blocked. */
export async function setScene(server: TestServer) {
  const [owner, other, blocked, guest] = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
  const make = async <Made = { id: string }>(path: string, body?: unknown) =>
    expectOk(await owner.post<Made>(path, body));

  // The others have body photos too, so that a try-on is refused for the right reason.
  const [bodyPhotoUrl] = await Promise.all([owner, other, blocked].map((member) => addBodyPhoto(member)));
  const garmentUrl = await owner.upload(await garmentPhoto('t_shirt'));
  const item = await make<Item>('/items', {
    ...(await make('/items/analyse', { url: garmentUrl, readBrand: false })),
    price: PRICE,
  });
  await addItem(owner, { category: 'bottoms' });
  const outfit = await make<Outfit>('/outfits', { name: 'A private outfit', itemIds: [item.id] });
  const tryOn = await tryOnToEnd(owner, fromPhoto(garmentUrl));
  const share = await make<ShareLink>(`/tryons/${tryOn.id}/share`);

  const postedItem = await addItem(owner, { price: PRICE, originalUrl: await owner.upload() });
  const postedOutfit = await make('/outfits', { name: 'Posted', itemIds: [postedItem.id] });
  const post = await make<PostDetail>('/posts', { gallery: 'outfits', refId: postedOutfit.id });

  const uncroppedUrl = await owner.upload();
  await owner.put('/me/cover', { url: uncroppedUrl, region: WHOLE });
  const { coverUrl, avatarUrl } = expectOk(
    await owner.put<User>('/me/avatar', { url: uncroppedUrl, region: WHOLE }),
  );

  const room = await roomOf([owner, guest], 'A private room');
  const selfie = await postSelfie(owner, room);
  expectOk(await owner.put(`/blocks/${blocked.id}`));

  const privatePictures = {
    'the body photo': bodyPhotoUrl,
    'a garment photo': garmentUrl,
    'a cut-out in the closet': item.imageUrl,
    'the original of a posted piece': postedItem.originalUrl,
    'a try-on that is not posted': tryOn.resultUrl,
    'the photo that the cover was cut from': uncroppedUrl,
    'a selfie in a room': selfie.photoUrl,
  };
  const shownPictures = {
    'the cover': coverUrl,
    'the avatar': avatarUrl,
    'a post': post.mediaUrl,
    'a piece of a post': postedItem.imageUrl,
  };
  const secrets = [
    ...Object.values(privatePictures),
    owner.user.email,
    String(PRICE),
    outfit.name,
    room.name,
  ];

  return {
    ...{ server, owner, other, blocked, guest, make },
    ...{
      garmentUrl,
      item,
      outfit,
      tryOn,
      share,
      post,
      room,
      privatePictures,
      shownPictures,
      secrets,
    },
    newPost: () => postPhoto(owner),
  };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
