import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { POST_UNDO_MINUTES } from '#contract';
import { garmentPhoto } from '../../fixtures/garments.ts';
import { inTransaction } from '../src/platform/context.ts';
import { removeComment } from '../src/setCard/comments.ts';
import { plainPicture, useServer } from './support/index.ts';
import { addItem, cardOf, idsOf, postPhoto, redOverBlue } from './support/setCard.ts';
import { usesPostgres } from './support/storage.ts';
import { addBodyPhoto, fromPhoto, tryOnToEnd } from './support/tryOns.ts';

const server = useServer();

const signUp = (count: number) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const galleryOf = (owner, query = '') => owner.get(`/setcards/${owner.user.handle}/posts?${query}`);

async function colorAt(picture: Buffer, x: number, y: number) {
  const { data, info } = await sharp(picture).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const start = 3 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
  return [...data.subarray(start, start + 3)].map((value) => Math.round(value / 255));
}

describe('stats', () => {
  it('counts each brand once however it is spelt, and follows the closet at once', async () => {
    const [ann, ben] = await signUp(2);
    const items = [];
    for (const brand of ['Nike', 'Nike', ' NIKE ', 'COS', '  ', undefined])
      items.push(await addItem(ann, { brand }));
    await ann.post('/outfits', { name: 'Monday', itemIds: [items[3].id] });

    expect((await cardOf(ann, ben)).body).toMatchObject({
      stats: { outfits: 1, buddies: 0, brands: 2 },
      palette: ['blue'],
    });
    expect((await ben.get(`/setcards/${ann.user.handle}/brands`)).body.items).toEqual([
      { brand: 'Nike', pieces: 3 },
      { brand: 'COS', pieces: 1 },
    ]);

    await ann.delete(`/items/${items[3].id}`);
    expect((await cardOf(ann)).body.stats).toEqual({ outfits: 0, buddies: 0, brands: 1 });
  });

  it('shows a visitor nothing of the account', async () => {
    const [ann, ben] = await signUp(2);
    const { user } = (await ben.get(`/setcards/${ann.user.handle.toUpperCase()}`)).body;
    expect(Object.keys(user).sort()).toEqual([
      'avatarUrl',
      'coverUrl',
      'displayName',
      'handle',
      'id',
      'plan',
    ]);
  });
});

describe('the cover', () => {
  it('publishes only the framed part, and drops the cover that it replaces', async () => {
    const [ann, ben] = await signUp(2);
    const url = await ann.upload(await redOverBlue());
    const frame = async (top) =>
      (await ann.put('/me/cover', { url, region: { left: 0, top, width: 1, height: 0.4 } })).body.coverUrl;

    const upper = await frame(0);
    expect(await colorAt((await ben.get(upper)).body, 0.5, 0.9)).toEqual([1, 0, 0]);
    // This region runs past the lower edge.
    const lower = await frame(0.9);
    expect(await colorAt((await ben.get(lower)).body, 0.5, 0.1)).toEqual([0, 0, 1]);

    expect([(await ben.get(url)).status, (await ann.get(upper)).status]).toEqual([404, 404]);
    expect((await cardOf(ann, ben)).body).toMatchObject({
      user: { coverUrl: lower },
      coverThumbhash: expect.any(String),
      showsTryOn: false,
    });
  });
});

describe('posts', () => {
  it('pages a gallery newest first, with no gaps while posts are added', async () => {
    const [ann] = await signUp(1);
    const posted = [];
    for (const caption of ['one', 'two', 'three']) posted.unshift((await postPhoto(ann, caption)).id);

    const first = await galleryOf(ann, 'gallery=style&limit=2');
    await postPhoto(ann);
    const second = await galleryOf(ann, `gallery=style&limit=2&cursor=${first.body.nextCursor}`);
    expect([...idsOf(first), ...idsOf(second)]).toEqual(posted);
    expect(idsOf(await galleryOf(ann, 'gallery=tryon'))).toEqual([]);
  });

  it.each([
    ['style', 'mediaUrl'],
    ['tryon', 'refId'],
    ['outfits', 'refId'],
  ])('takes a picture alone for the %s gallery, and otherwise asks for %s', async (gallery, field) => {
    const [ann] = await signUp(1);
    const post = { gallery, refId: null, mediaUrl: await ann.upload() };
    expect((await ann.post('/posts', post)).body).toMatchObject(post);
    expect((await ann.post('/posts', { gallery })).body).toMatchObject({ params: { field } });
  });

  it('takes an empty parameter as none', async () => {
    const [ann] = await signUp(1);
    const { id } = await postPhoto(ann);
    expect(idsOf(await galleryOf(ann, 'gallery=&limit=&cursor='))).toEqual([id]);
  });

  it('makes one post of a repeated request', async () => {
    const [ann] = await signUp(1);
    const request = { gallery: 'style', mediaUrl: await ann.upload() };
    const answers = await Promise.all(
      [1, 2, 3].map(() => ann.post('/posts', request, { 'idempotency-key': 'tap' })),
    );
    expect([...new Set(answers.map(({ body }) => body.id))]).toEqual(idsOf(await galleryOf(ann)));
  });

  it('keeps a posted outfit whole, without prices, after its items are deleted', async () => {
    const [ann, ben] = await signUp(2);
    const top = await addItem(ann, { brand: 'COS', price: 49.9 }, await plainPicture('#ff0000'));
    const bottom = await addItem(ann, { category: 'bottoms' }, await plainPicture('#0000ff'));
    const outfit = (await ann.post('/outfits', { name: 'Monday', itemIds: [bottom.id, top.id] })).body;
    expect((await ben.get(top.imageUrl)).status).toBe(404);

    const { id } = (await ann.post('/posts', { gallery: 'outfits', refId: outfit.id })).body;
    for (const item of [top, bottom]) await ann.delete(`/items/${item.id}`);

    const post = (await ben.get(`/posts/${id}`)).body;
    expect(post.pieces).toContainEqual({
      imageUrl: top.imageUrl,
      category: 'tops',
      type: null,
      brand: 'COS',
    });
    expect((await ben.get(top.imageUrl)).status).toBe(200);
    const collage = (await ben.get(post.mediaUrl)).body;
    expect([await colorAt(collage, 0.5, 0.25), await colorAt(collage, 0.5, 0.7)]).toEqual([
      [1, 0, 0],
      [0, 0, 1],
    ]);
  });

  it('keeps a posted try-on whole, and marks a cover cut from it as edited', async () => {
    const [ann, ben] = await signUp(2);
    const bodyPhotoUrl = await addBodyPhoto(ann);
    const tryOn = await tryOnToEnd(ann, fromPhoto(await ann.upload(await garmentPhoto('t_shirt'))));
    const region = { left: 0, top: 0, width: 1, height: 0.4 };
    const { coverUrl } = (await ann.put('/me/cover', { url: tryOn.resultUrl, region })).body;
    const post = (await ann.post('/posts', { gallery: 'tryon', refId: tryOn.id })).body;
    await ann.delete(`/tryons/${tryOn.id}`);

    expect((await cardOf(ann, ben)).body.showsTryOn).toBe(true);
    expect(post).toMatchObject({ mediaUrl: tryOn.resultUrl, pieces: [{ category: 'tops' }] });
    const seen = await Promise.all(
      [post.mediaUrl, post.pieces[0].imageUrl, bodyPhotoUrl].map((url) => ben.get(url)),
    );
    expect(seen.map(({ status }) => status)).toEqual([200, 200, 404]);
    expect((await sharp((await ben.get(coverUrl)).body).metadata()).xmpAsString).toContain(
      'DigitalSourceType',
    );
  });

  it('edits and clears a caption', async () => {
    const [ann] = await signUp(1);
    const { id } = await postPhoto(ann, 'First');
    const edit = async (caption) => (await ann.patch(`/posts/${id}`, { caption })).body.caption;
    expect([await edit(' <b>Zweiter</b> '), await edit('  ')]).toEqual(['<b>Zweiter</b>', null]);
  });

  it('undoes a deletion with its likes, until it is too late', async () => {
    const [ann, ben] = await signUp(2);
    const { id, mediaUrl } = await postPhoto(ann);
    await ben.put(`/posts/${id}/like`);

    await ann.delete(`/posts/${id}`);
    await server.runPeriodic('purge-deleted-posts');
    expect([(await ben.get(`/posts/${id}`)).status, (await ben.get(mediaUrl)).status]).toEqual([404, 404]);
    expect([idsOf(await galleryOf(ann)), idsOf(await ann.get('/activity'))]).toEqual([[], []]);
    expect((await ann.post(`/posts/${id}/restore`)).body.likeCount).toBe(1);

    await ann.delete(`/posts/${id}`);
    server.clock.advance(POST_UNDO_MINUTES * 60 + 1);
    expect((await ann.post(`/posts/${id}/restore`)).status).toBe(404);
    await server.runPeriodic('purge-deleted-posts');
    expect((await ann.get(mediaUrl)).status).toBe(404);
  });

  it('picks the most liked as highlights, and the newest among equals', async () => {
    const [ann, ben] = await signUp(2);
    const ids = [];
    for (let count = 0; count < 4; count++) ids.push((await postPhoto(ann)).id);
    await ben.put(`/posts/${ids[0]}/like`);
    expect(idsOf(await ben.get(`/setcards/${ann.user.handle}/highlights`))).toEqual([ids[0], ids[3], ids[2]]);
  });
});

describe('likes and comments', () => {
  it('keeps the counts equal to the lists under racing taps', async () => {
    const [ann, ...fans] = await signUp(5);
    const { id } = await postPhoto(ann);
    const path = `/posts/${id}`;
    const answers = await Promise.all(
      fans.flatMap((fan) => {
        const comment = () => fan.post(`${path}/comments`, { text: 'Wow' }, { 'idempotency-key': 'once' });
        return [fan.put, fan.put, fan.delete, fan.put, fan.delete, fan.put]
          .map((call) => call(`${path}/like`))
          .concat(comment(), comment());
      }),
    );
    expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([200]));

    const { likeCount, commentCount } = (await ann.get(path)).body;
    expect(likeCount).toBe(idsOf(await ann.get(`${path}/likes`)).length);
    expect([commentCount, idsOf(await ann.get(`${path}/comments`)).length]).toEqual([4, 4]);
    expect((await ann.get('/activity/news')).body.activity).toBe(likeCount + commentCount);
  });

  it('takes 500 characters, counting a joined emoji as one', async () => {
    const [ann] = await signUp(1);
    const { id } = await postPhoto(ann);
    const send = async (text) => (await ann.post(`/posts/${id}/comments`, { text })).status;
    expect([await send('👩‍👩‍👧'.repeat(500)), await send('a'.repeat(501)), await send(' \n ')]).toEqual([
      200, 400, 400,
    ]);
  });

  it('lets the author or the owner delete a comment, and counts that once', async () => {
    const [ann, ben, cem] = await signUp(3);
    const { id } = await postPhoto(ann);
    const comment = async () =>
      `/comments/${(await ben.post(`/posts/${id}/comments`, { text: 'Hi' })).body.id}`;
    const [first, second, third] = [await comment(), await comment(), await comment(), await comment()];

    expect([
      (await cem.delete(first)).status,
      (await ann.delete(first)).status,
      (await ben.delete(second)).status,
    ]).toEqual([404, 204, 204]);
    await Promise.all([ann.delete(third), ben.delete(third)]);
    expect((await cem.get(`/posts/${id}`)).body.commentCount).toBe(1);
  });

  it('uncounts a member who deletes their account', async () => {
    const [ann, ben, cem] = await signUp(3);
    const { id } = await postPhoto(ann);
    for (const fan of [ben, ben, cem]) {
      await fan.put(`/posts/${id}/like`);
      await fan.post(`/posts/${id}/comments`, { text: 'Hi' });
    }
    await ben.delete('/me');
    expect((await ann.get(`/posts/${id}`)).body).toMatchObject({ likeCount: 1, commentCount: 1 });
  });

  it.runIf(usesPostgres)('counts a comment once that is deleted while its author leaves', async () => {
    const [ann, ben] = await signUp(2);
    const { id } = await postPhoto(ann);
    const comment = (await ben.post(`/posts/${id}/comments`, { text: 'Hi' })).body;
    let leaving;
    await inTransaction(server.ctx, async (ctx) => {
      await removeComment(ctx, comment.id);
      leaving = ben.delete('/me');
      await sleep(500);
    });
    await leaving;
    expect((await ann.get(`/posts/${id}`)).body.commentCount).toBe(0);
  });

  it('tells the owner, and leaves unread what came after the entry last seen', async () => {
    const [ann, ben] = await signUp(2);
    const { id } = await postPhoto(ann);
    await ann.put(`/posts/${id}/like`);
    await ben.put(`/posts/${id}/like`);
    const [until] = idsOf(await ann.get('/activity'));
    await ben.post(`/posts/${id}/comments`, { text: 'Love it' });
    await ann.post('/activity/seen', { until });

    expect((await ann.get('/activity')).body.items).toMatchObject([
      { kind: 'comment', text: 'Love it', unread: true, actor: { id: ben.id }, post: { id } },
      { kind: 'like', unread: false },
    ]);
    expect((await ben.put(`/posts/${randomUUID()}/like`)).status).toBe(404);
  });
});
