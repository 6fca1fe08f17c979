import sharp from 'sharp';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { LANGUAGES } from '#contract';
import { emptyScene, garmentPhoto } from '../../../fixtures/garments.ts';
import { personPhoto } from '../../../fixtures/person.ts';
import { grant, setPremiumUntil } from '../../src/credits/wallet.ts';
import { addSeconds, DAY } from '../../src/platform/clock.ts';
import { useServer } from '../support/index.ts';
import { accountOf, allPages, storedFiles, tablesMentioning } from '../support/inspect.ts';
import { addBodyPhoto, fromPhoto, tryOnToEnd } from '../support/tryOns.ts';

const server = useServer({ PUBLIC_URL: 'https://looks.example' });
let ann, bob, shirt, bodyPhotoUrl;

beforeAll(async () => {
  ann = await server.signUp({ displayName: '<b>Ann</b> "{{name}}" $t(gone)', language: 'nl' });
  bob = await server.signUp();
  bodyPhotoUrl = await addBodyPhoto(ann);
  shirt = await ann.upload(await garmentPhoto('t_shirt', { color: '#c62828' }));
});

async function redShare(picture) {
  const pixels = await sharp(picture).removeAlpha().raw().toBuffer();
  let red = 0;
  for (let at = 0; at < pixels.length; at += 3)
    if (pixels[at] > 2.5 * pixels[at + 1] && pixels[at] > 100) red++;
  return red / (pixels.length / 3);
}

describe('refusals', () => {
  it('keeps the old body photo when a new one is unusable', async () => {
    const offer = async (photo) => ann.patch('/me', { bodyPhotoUrl: await ann.upload(await photo) });
    expect(await offer(emptyScene())).toMatchObject({ status: 422, body: { code: 'no_person' } });
    expect((await offer(personPhoto({ cropped: 'feet' }))).body.code).toBe('feet_cut_off');
    expect((await ann.get('/me')).body.bodyPhotoUrl).toBe(bodyPhotoUrl);
  });

  it('cost nothing', async () => {
    const ask = async (member, request) => (await member.post('/tryons', request)).body.code;
    const unwearable = {
      ...fromPhoto(await ann.upload(await garmentPhoto('shoes'))),
      type: 'other_accessory',
    };
    expect(await ask(bob, fromPhoto(await bob.upload()))).toBe('body_photo_required');
    expect(await ask(ann, fromPhoto(await ann.upload(await emptyScene())))).toBe('no_garment');
    const drawings = vi.spyOn(server.ctx.engine, 'dress');
    expect(await ask(ann, unwearable)).toBe('nothing_to_wear');
    expect(drawings).not.toHaveBeenCalled();
    expect(await ask(ann, fromPhoto(await bob.upload()))).toBe('not_found');
    expect(await ask(ann, { garmentSource: 'item', garmentRef: shirt })).toBe('not_found');
    expect(await accountOf(ann)).toMatchObject({ credits: 200, freeTryOnsLeft: 2 });
    expect((await ann.get('/tryons')).body.items).toEqual([]);
  });
});

describe('a try-on', () => {
  it('uses the free tries, then 20 credits, and has the engine read each photo once', async () => {
    const steps = ['analyseGarment', 'prepareGarment'].map((step) => vi.spyOn(server.ctx.engine, step));
    const preview = (await ann.post('/garments/preview', { url: shirt })).body;
    expect(preview).toMatchObject({ pieces: [{ category: 'tops', color: 'red' }], takes: [], take: null });

    const request = { ...fromPhoto(shirt), type: preview.pieces[0].type };
    const tryOns = [
      await tryOnToEnd(ann, request),
      await tryOnToEnd(ann, request),
      await tryOnToEnd(ann, request),
    ];
    expect(tryOns).toMatchObject([
      { status: 'done', costCredits: 0, usedFreeTry: true, beforeUrl: bodyPhotoUrl, aspect: 0.75 },
      {
        status: 'done',
        costCredits: 0,
        usedFreeTry: true,
        pieces: [{ imageUrl: preview.pieces[0].imageUrl }],
      },
      { status: 'done', costCredits: 20, usedFreeTry: false },
    ]);
    expect(await accountOf(ann)).toMatchObject({ credits: 180, ledgerSum: 180, freeTryOnsLeft: 0 });
    expect(await allPages(ann, '/tryons', 2)).toEqual(tryOns.toReversed());
    for (const step of steps) expect(step).toHaveBeenCalledOnce();
    await grant(server.ctx, {
      userId: ann.id,
      credits: 1000,
      reason: 'purchase',
      refId: 'for the other tests',
    });
  });

  it('shows the garment, is marked as edited at every size, and is private', async () => {
    const { id, resultUrl } = await tryOnToEnd(ann, fromPhoto(shirt));
    expect(await redShare((await ann.get(bodyPhotoUrl)).body)).toBeLessThan(0.005);
    for (const size of ['', '?size=thumb', '?size=medium']) {
      const picture = (await ann.get(resultUrl + size)).body;
      expect(await redShare(picture)).toBeGreaterThan(0.03);
      expect((await sharp(picture).metadata()).xmpAsString).toContain('DigitalSourceType');
    }
    const attempts = [
      bob.get(resultUrl),
      bob.get(bodyPhotoUrl),
      bob.get(`/tryons/${id}`),
      bob.delete(`/tryons/${id}`),
      bob.post(`/tryons/${id}/fit`, {}),
      bob.post(`/tryons/${id}/share`),
    ];
    for (const answer of await Promise.all(attempts)) expect(answer.status).toBe(404);
  });

  it('is charged once for a repeated key, and refuses that key for another request', async () => {
    const { credits } = await accountOf(ann);
    const send = (request) => ann.post('/tryons', request, { 'idempotency-key': 'tap' });
    const answers = await Promise.all([1, 2, 3].map(() => send(fromPhoto(shirt))));
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
    expect((await send({ ...fromPhoto(shirt), fit: { tucked: true } })).body.code).toBe(
      'idempotency_key_reused',
    );
    expect((await accountOf(ann)).credits).toBe(credits - 20);
  });

  it('is free while Premium lasts', async () => {
    await setPremiumUntil(server.ctx, ann.id, addSeconds(server.clock.now(), DAY));
    expect((await tryOnToEnd(ann, fromPhoto(shirt))).costCredits).toBe(0);
    server.clock.advance(DAY);
    expect((await tryOnToEnd(ann, fromPhoto(shirt))).costCredits).toBe(20);
  });

  it('is redrawn with another fit at no cost', async () => {
    const first = await tryOnToEnd(ann, fromPhoto(shirt));
    const [before, { credits }] = [
      await redShare((await ann.get(first.resultUrl)).body),
      await accountOf(ann),
    ];
    const { body } = await ann.post(`/tryons/${first.id}/fit`, { ease: 2, length: 2 });
    expect(body).toMatchObject({ id: first.id, fit: { ease: 2, length: 2, tucked: false } });
    expect(await redShare((await ann.get(body.resultUrl)).body)).toBeGreaterThan(before);
    expect((await ann.get(first.resultUrl)).status).toBe(404);
    expect((await accountOf(ann)).credits).toBe(credits);
  });

  it('knows when its piece has been added to the closet', async () => {
    const { id, pieces } = await tryOnToEnd(ann, fromPhoto(shirt));
    const item = (await ann.post('/items', (await ann.post('/items/analyse', { url: shirt })).body)).body;
    expect([pieces[0].itemId, (await ann.get(`/tryons/${id}`)).body.pieces[0].itemId]).toEqual([
      null,
      item.id,
    ]);
  });

  it('finds out what an item is that was saved from a plain photo', async () => {
    const imageUrl = await ann.upload(await garmentPhoto('skirt'));
    const item = (await ann.post('/items', { imageUrl, category: 'bottoms', color: 'blue' })).body;
    const { status, pieces } = await tryOnToEnd(ann, { garmentSource: 'item', garmentRef: item.id });
    expect({ status, pieces }).toMatchObject({
      status: 'done',
      pieces: [{ itemId: item.id, type: 'skirt' }],
    });
  });

  it('wears a closet outfit, lists what it left out, and outlives the items', async () => {
    async function addItem(type, fields = {}) {
      const url = await ann.upload(await garmentPhoto(type));
      return (await ann.post('/items', { ...(await ann.post('/items/analyse', { url })).body, ...fields }))
        .body.id;
    }
    const itemIds = [
      await addItem('shirt'),
      await addItem('trousers'),
      await addItem('shoes', { category: 'accessories', type: 'other_accessory' }),
    ];
    const outfit = (await ann.post('/outfits', { name: 'Monday', itemIds })).body;
    const { id, pieces } = await tryOnToEnd(ann, { garmentSource: 'outfit', garmentRef: outfit.id });
    expect(pieces.map(({ itemId, skipped }) => [itemId, skipped])).toEqual([
      [itemIds[0], null],
      [itemIds[1], null],
      [itemIds[2], 'not_wearable'],
    ]);

    await ann.delete(`/items/${itemIds[0]}`);
    const [kept] = (await ann.post(`/tryons/${id}/fit`, { tucked: true })).body.pieces;
    expect(kept.itemId).toBeNull();
    expect((await ann.get(kept.imageUrl)).status).toBe(200);
  });
});

describe('a share link', () => {
  let tryOn, link, path;
  beforeAll(async () => {
    tryOn = await tryOnToEnd(ann, fromPhoto(shirt));
    link = (await ann.post(`/tryons/${tryOn.id}/share`)).body;
    path = new URL(link.url).pathname;
  });

  it('shows anyone a page with a preview and the invite, and keeps the name as text', async () => {
    const page = (await server.anonymous.get(path)).body;
    expect(page).toContain(`<meta property="og:image" content="https://looks.example${path}/look.jpg">`);
    expect(page).toContain(`href="/app/invite/${ann.user.referralCode}"`);
    expect(page).toContain(
      '<h1>&lt;b&gt;Ann&lt;/b&gt; &quot;{{name}}&quot; $t(gone) heeft een look gepast</h1>',
    );
    expect((await server.anonymous.get(`${path}/look.jpg`)).body).toEqual(
      (await ann.get(tryOn.resultUrl)).body,
    );
    expect((await bob.get(tryOn.resultUrl)).status).toBe(404);
  });

  it.each(LANGUAGES)('speaks %s to a visitor who asks for it', async (language) => {
    const page = (await server.anonymous.get(path, { 'accept-language': language })).body;
    expect(page).toContain(`<html lang="${language}">`);
    expect(page).not.toContain('undefined');
  });

  it('is listed once, and is dead as soon as it is revoked', async () => {
    expect((await ann.post(`/tryons/${tryOn.id}/share`)).body).toEqual(link);
    expect((await ann.get('/shares')).body.items).toEqual([link]);
    expect((await bob.delete(`/shares/${link.id}`)).status).toBe(404);
    await ann.delete(`/shares/${link.id}`);
    expect((await server.anonymous.get(path)).status).toBe(404);
    expect((await server.anonymous.get(`${path}/look.jpg`)).status).toBe(404);
    expect((await ann.post(`/tryons/${tryOn.id}/share`)).body.url).not.toBe(link.url);
  });

  it('goes with its try-on', async () => {
    const { url } = (await ann.post(`/tryons/${tryOn.id}/share`)).body;
    expect((await ann.delete(`/tryons/${tryOn.id}`)).status).toBe(204);
    expect((await server.anonymous.get(new URL(url).pathname)).status).toBe(404);
    expect((await ann.get(tryOn.resultUrl)).status).toBe(404);
  });
});

describe('removal', () => {
  it('of the body photo takes it out of old try-ons too', async () => {
    const { id, resultUrl } = await tryOnToEnd(ann, fromPhoto(shirt));
    await ann.patch('/me', { bodyPhotoUrl: null });
    expect((await ann.get(bodyPhotoUrl)).status).toBe(404);
    expect((await ann.get(`/tryons/${id}`)).body).toMatchObject({ beforeUrl: null, resultUrl });
    expect((await ann.post(`/tryons/${id}/fit`, {})).body.code).toBe('body_photo_gone');
  });

  it('of the account leaves no row and no file', async () => {
    expect(await tablesMentioning(server.ctx, ann.id)).toContain('try_ons');
    for (const member of [ann, bob]) expect((await member.delete('/me')).status).toBe(204);
    expect((await ann.get('/me')).status).toBe(401);
    for (const trace of [ann.id, ann.user.handle, '/media/'])
      expect(await tablesMentioning(server.ctx, trace)).toEqual([]);
    expect(await storedFiles(server.ctx)).toEqual([]);
  });
});
