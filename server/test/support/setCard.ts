import type { Item, NewItem, Page, PostDetail, SetCard } from '#contract';
import { expectOk, type Answer, type Client, type TestMember } from './client.ts';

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
