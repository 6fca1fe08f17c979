import sharp from 'sharp';
import type { Item, NewItem, Page, PostDetail, SetCard } from '#contract';
import { expectOk, plainPicture, type Answer, type Client, type TestMember } from './client.ts';

export const idsOf = ({ body }: Answer<Page<{ id: string }>>): string[] => body.items.map(({ id }) => id);

export const cardOf = (owner: TestMember, viewer: Client = owner) =>
  viewer.get<SetCard>(`/setcards/${owner.user.handle}`);

export const postPhoto = async (member: Client, caption?: string, picture?: Uint8Array) =>
  expectOk(
    await member.post<PostDetail>('/posts', {
      gallery: 'style',
      mediaUrl: await member.upload(picture),
      caption,
    }),
  );

export async function addItem(member: Client, fields: Partial<NewItem> = {}, picture?: Uint8Array) {
  const item = {
    imageUrl: await member.upload(picture),
    category: 'tops',
    color: 'blue',
    style: 'casual',
    ...fields,
  };
  return expectOk(await member.post<Item>('/items', item));
}

/** Its upper half is red and its lower half blue, which tells what a crop took. */
export async function redOverBlue(): Promise<Buffer> {
  const upperHalf = await sharp(await plainPicture('#ff0000'))
    .resize(600, 400)
    .toBuffer();
  return sharp(await plainPicture('#0000ff'))
    .composite([{ input: upperHalf, top: 0, left: 0 }])
    .jpeg()
    .toBuffer();
}
