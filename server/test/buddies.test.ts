import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { useServer } from './support/index.ts';
import { makeBuddies } from './support/rooms.ts';
import { cardOf, idsOf, postPhoto } from './support/setCard.ts';

const server = useServer();

const signUp = (count: number) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const relation = async (viewer, other) => (await cardOf(other, viewer)).body.relation;

const command = (name: string, ...args: string[]) =>
  server.ctx.features
    .flatMap((feature) => feature.commands ?? [])
    .find(({ usage }) => usage.split(' ')[0] === name)
    .run(server.ctx, ...args);

describe('buddies', () => {
  it('counts a request only once it is accepted, and on both cards', async () => {
    const [ann, ben] = await signUp(2);
    await ann.put(`/buddies/${ben.id}`);
    expect((await ann.put(`/buddies/${ben.id}`)).body.relation).toBe('sent');
    expect(idsOf(await ben.get('/buddies?relation=received'))).toEqual([ann.id]);
    expect((await ben.get('/activity/news')).body.buddyRequests).toBe(1);
    expect((await cardOf(ann)).body.stats.buddies).toBe(0);

    expect((await ben.put(`/buddies/${ann.id}`)).body.relation).toBe('buddies');
    expect(idsOf(await ann.get('/buddies'))).toEqual([ben.id]);
    expect([(await cardOf(ann)).body.stats.buddies, (await cardOf(ben)).body.stats.buddies]).toEqual([1, 1]);

    await ben.delete(`/buddies/${ann.id}`);
    expect((await cardOf(ann)).body.stats.buddies).toBe(0);
  });

  it('forgets a declined request on both sides', async () => {
    const [ann, ben] = await signUp(2);
    await ann.put(`/buddies/${ben.id}`);
    await ben.delete(`/buddies/${ann.id}`);
    expect([await relation(ann, ben), await relation(ben, ann)]).toEqual(['none', 'none']);
  });

  it('makes buddies of two requests that cross', async () => {
    const [ann, ben] = await signUp(2);
    await Promise.all([ann.put(`/buddies/${ben.id}`), ben.put(`/buddies/${ann.id}`)]);
    expect([await relation(ann, ben), await relation(ben, ann)]).toEqual(['buddies', 'buddies']);
  });

  it('refuses oneself, however the id is written', async () => {
    const [ann] = await signUp(1);
    for (const path of [`/buddies/${ann.id}`, `/buddies/${ann.id.toUpperCase()}`, `/blocks/${ann.id}`]) {
      expect((await ann.put(path)).body.code).toBe('not_with_yourself');
    }
  });

  it('finds handles by their start, as people type them', async () => {
    const [seeker] = await signUp(1);
    const ilker = await server.signUp({ handle: 'ilker_k' });
    await server.signUp({ handle: 'ilkerxk' });
    const search = async (text) => idsOf(await seeker.get(`/members?q=${encodeURIComponent(text)}`));
    expect(await search(' @İLKER_')).toEqual([ilker.id]);
    expect(await search('%')).toEqual([]);
  });
});

describe('blocking', () => {
  it('hides each from the other at once, and parts them', async () => {
    const [ann, ben] = await signUp(2);
    await makeBuddies(ann, ben);
    const posts = new Map([
      [ann, await postPhoto(ann)],
      [ben, await postPhoto(ben)],
    ]);
    await ann.put(`/blocks/${ben.id}`);

    for (const [viewer, other] of [
      [ann, ben],
      [ben, ann],
    ]) {
      expect((await cardOf(other, viewer)).status).toBe(404);
      expect((await viewer.get(`/posts/${posts.get(other).id}`)).status).toBe(404);
      expect((await viewer.get(posts.get(other).mediaUrl)).status).toBe(404);
      expect((await viewer.put(`/buddies/${other.id}`)).status).toBe(404);
      expect(idsOf(await viewer.get(`/members?q=${other.user.handle}`))).toEqual([]);
      expect((await cardOf(viewer)).body.stats.buddies).toBe(0);
    }
    expect([idsOf(await ann.get('/blocks')), idsOf(await ben.get('/blocks'))]).toEqual([[ben.id], []]);
  });

  it('is lifted only by the one who made it', async () => {
    const [ann, ben] = await signUp(2);
    await ann.put(`/blocks/${ben.id}`);
    await ben.delete(`/blocks/${ann.id}`);
    expect((await cardOf(ann, ben)).status).toBe(404);
    await ann.delete(`/blocks/${ben.id}`);
    expect(await relation(ben, ann)).toBe('none');
  });

  it('takes likes and comments out of lists, counts and activity, for the two alone', async () => {
    const [ann, ben, cem] = await signUp(3);
    const { id } = await postPhoto(ann);
    await ben.put(`/posts/${id}/like`);
    await ben.post(`/posts/${id}/comments`, { text: 'Hm' });
    const seenBy = async (viewer) => {
      const { likeCount, commentCount } = (await viewer.get(`/posts/${id}`)).body;
      const lists = [await viewer.get(`/posts/${id}/likes`), await viewer.get(`/posts/${id}/comments`)];
      return [likeCount, commentCount, ...lists.map((list) => idsOf(list).length)];
    };

    await ann.put(`/blocks/${ben.id}`);
    expect(await seenBy(ann)).toEqual([0, 0, 0, 0]);
    expect(await seenBy(cem)).toEqual([1, 1, 1, 1]);
    expect(idsOf(await ann.get('/activity'))).toEqual([]);
    expect((await ann.get('/activity/news')).body.activity).toBe(0);

    await ann.delete(`/blocks/${ben.id}`);
    expect(await seenBy(ann)).toEqual([1, 1, 1, 1]);
  });

  it('wins against a request that races it', async () => {
    const [ann, ...others] = await signUp(6);
    await Promise.all(
      others.flatMap((other) => [other.put(`/buddies/${ann.id}`), ann.put(`/blocks/${other.id}`)]),
    );
    expect((await ann.get('/activity/news')).body.buddyRequests).toBe(0);
  });
});

describe('reports', () => {
  const report = (member, target, targetId) => member.post('/reports', { target, targetId, reason: 'spam' });
  const firstOpenId = async () => (await command('reports')).split(' ')[0];

  it('shows the operator what was reported as inert text, and removes it for good', async () => {
    const [ann, ben, cem] = await signUp(3);
    const post = await postPhoto(ann, 'Buy\nnow \u001b[2J\u009b\u202e');
    for (const member of [ben, ben, cem]) expect((await report(member, 'post', post.id)).status).toBe(204);
    await ann.patch(`/posts/${post.id}`, { caption: 'Harmless' });

    const listing = await command('reports');
    expect(listing).toContain(`post by @${ann.user.handle}, reported by @${ben.user.handle}`);
    expect(listing).toContain(String.raw`"Buy\nnow \u001b[2J\u{9b}\u{202e}"`);

    const file = join(server.ctx.config.DATA_DIR, 'reported.png');
    await command('report-picture', await firstOpenId(), file);
    expect(await sharp(file).metadata()).toMatchObject({ format: 'png', width: 600 });

    expect(await command('resolve-report', await firstOpenId(), 'remove')).toContain('Reports closed: 2');
    expect((await ben.get(`/posts/${post.id}`)).status).toBe(404);
    expect((await ann.post(`/posts/${post.id}/restore`)).status).toBe(404);
    expect(await command('reports')).toBe('No open reports.');
  });

  it('keeps a dismissed comment, and uncounts a removed one', async () => {
    const [ann, ben] = await signUp(2);
    const post = await postPhoto(ann);
    const comment = (await ben.post(`/posts/${post.id}/comments`, { text: 'Rude' })).body;

    for (const [action, commentCount] of [
      ['dismiss', 1],
      ['remove', 0],
    ]) {
      await report(ann, 'comment', comment.id);
      await command('resolve-report', await firstOpenId(), action);
      expect((await ann.get(`/posts/${post.id}`)).body.commentCount).toBe(commentCount);
    }
  });

  it('refuses one’s own content, unknown content and unknown reports', async () => {
    const [ann] = await signUp(1);
    const post = await postPhoto(ann);
    expect((await report(ann, 'post', post.id)).status).toBe(422);
    expect((await report(ann, 'comment', post.id)).status).toBe(404);
    await expect(command('resolve-report', 'nonsense', 'remove')).rejects.toThrow('no open report');
  });
});
