import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { CATEGORY_OF_TYPE } from '#contract';
import { CARE_TEXTS, careLabelPhoto } from '../../fixtures/careLabel.ts';
import { emptyScene, garmentPhoto } from '../../fixtures/garments.ts';
import { brandTallies, closetStats } from '../src/closet/stats.ts';
import { useServer } from './support/index.ts';

const server = useServer();

const postItem = async (member, fields = {}) =>
  member.post('/items', { imageUrl: await member.upload(), category: 'tops', color: 'white', ...fields });

/** From words such as `navy blazer`. */
async function addItems(member, ...descriptions) {
  const added = [];
  for (const [color, type] of descriptions.map((words) => words.split(' '))) {
    added.push((await postItem(member, { color, type, category: CATEGORY_OF_TYPE[type] })).body);
  }
  return added;
}
const idsOf = (entries) => entries.map(({ id }) => id);
const credits = async (member) => (await member.get('/me')).body.credits;

describe('items', () => {
  test('keep what was sent, with the price exact and our names as codes', async () => {
    const ann = await server.signUp({ language: 'de' });
    const fields = {
      color: 'Schwarz',
      style: 'Boho',
      brand: ' Nike ',
      price: '1.299,90 €',
      size: 'M',
      careLabel: "30° <b>'",
    };
    const { body: item } = await postItem(ann, fields);

    expect(item).toMatchObject({
      ...fields,
      color: 'black',
      brand: 'Nike',
      price: 1299.9,
      currency: 'EUR',
      type: null,
    });
    expect((await ann.get('/items')).body).toEqual({ items: [item], nextCursor: null });
  });

  test.each(['cheap', -1, 1e12, 0.0001])('refuse the price %s', async (price) => {
    expect((await postItem(await server.signUp(), { price })).body.code).toBe('invalid_price');
  });

  test('change field by field, and lose a type that no longer fits', async () => {
    const ann = await server.signUp();
    const { body: item } = await postItem(ann, { type: 'shirt', brand: 'Zara', price: 19.99, size: 'S' });
    const { body } = await ann.patch(`/items/${item.id}`, { category: 'outerwear', brand: ' ' });
    expect(body).toEqual({ ...item, category: 'outerwear', type: null, brand: null });
  });

  test("are filtered, searched in the member's language, and paged", async () => {
    const ann = await server.signUp({ language: 'tr' });
    const [dress, jeans] = await addItems(ann, 'red dress', 'blue jeans');
    const { body: top } = await postItem(ann, { brand: 'İpekyol', color: 'red', style: 'elegant' });
    const found = async (query) => idsOf((await ann.get(`/items?${new URLSearchParams(query)}`)).body.items);

    expect(await found({ category: 'bottoms' })).toEqual([jeans.id]);
    expect(await found({ q: 'KIRMIZI' })).toEqual([top.id, dress.id]);
    expect(await found({ q: 'ipek sik' })).toEqual([top.id]);
    expect(await found({ q: '%' })).toEqual([]);
    expect(await found({ limit: 1, cursor: top.id })).toEqual([jeans.id]);
  });

  test('count brands once whatever their spelling', async () => {
    const ann = await server.signUp();
    expect(await closetStats(server.ctx, ann.id)).toEqual({ outfits: 0, brands: 0, colors: [] });
    for (const brand of ['Nike', 'NIKE', ' Nike ', 'Zara', '']) await postItem(ann, { brand });
    await ann.post('/outfits', { name: 'One', itemIds: idsOf(await addItems(ann, 'red dress')) });

    expect(await closetStats(server.ctx, ann.id)).toEqual({
      outfits: 1,
      brands: 2,
      colors: ['white', 'red'],
    });
    expect(await brandTallies(server.ctx, ann.id)).toEqual([
      { brand: 'Nike', pieces: 3 },
      { brand: 'Zara', pieces: 1 },
    ]);
  });
});

describe('outfits', () => {
  test('lose a deleted item, and go with their last one', async () => {
    const ann = await server.signUp();
    const [top, jeans] = await addItems(ann, 'white shirt', 'blue jeans');
    const { body: both } = await ann.post('/outfits', {
      name: 'Both',
      itemIds: [jeans.id, top.id, jeans.id],
    });
    await ann.post('/outfits', { name: 'Top', itemIds: [top.id] });
    expect(both).toMatchObject({ itemIds: [jeans.id, top.id], source: 'manual', occasion: null });

    expect((await ann.delete(`/items/${top.id}`)).status).toBe(204);
    expect((await ann.get('/outfits')).body.items).toMatchObject([{ id: both.id, itemIds: [jeans.id] }]);
    expect((await ann.get(top.imageUrl)).status).toBe(404);
  });

  test('are not left empty by racing deletions', async () => {
    const ann = await server.signUp();
    const itemIds = idsOf(await addItems(ann, 'white shirt', 'blue jeans', 'black boots'));
    await ann.post('/outfits', { name: 'All', itemIds });
    await Promise.all(itemIds.map((id) => ann.delete(`/items/${id}`)));
    expect((await ann.get('/outfits')).body.items).toEqual([]);
  });

  test('leave their items behind when deleted', async () => {
    const ann = await server.signUp();
    const { body: outfit } = await ann.post('/outfits', {
      name: 'One',
      itemIds: idsOf(await addItems(ann, 'red dress')),
    });
    await ann.delete(`/outfits/${outfit.id}`);
    expect((await ann.get(`/outfits/${outfit.id}`)).status).toBe(404);
    expect((await ann.get('/items')).body.items).toHaveLength(1);
  });
});

test("another member's closet does not exist", async () => {
  const [ann, bob] = [await server.signUp(), await server.signUp()];
  const [item] = await addItems(ann, 'red dress');
  const [own] = await addItems(bob, 'red dress');
  const { body: outfit } = await ann.post('/outfits', { name: 'Mine', itemIds: [item.id] });
  const url = item.imageUrl;

  const answers = await Promise.all([
    bob.get(`/items/${item.id}`),
    bob.patch(`/items/${item.id}`, { size: 'L' }),
    bob.delete(`/items/${item.id}`),
    bob.get(`/outfits/${outfit.id}`),
    bob.delete(`/outfits/${outfit.id}`),
    bob.post('/outfits', { name: 'Hers', itemIds: [own.id, item.id] }),
    postItem(bob, { imageUrl: url }),
    postItem(bob, { originalUrl: url }),
    bob.patch(`/items/${own.id}`, { imageUrl: url }),
    ...['/items/analyse', '/items/read-brand', '/items/read-care-label', '/shopping-check'].map((path) =>
      bob.post(path, { url }),
    ),
  ]);
  expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 404));
});

describe('the stylist', () => {
  test('builds three outfits from owned items for 5 credits, and a new one next time', async () => {
    const ann = await server.signUp();
    const owned = await addItems(
      ann,
      'white shirt',
      'red t_shirt',
      'navy trousers',
      'blue jeans',
      'white sneakers',
    );
    const generate = async () =>
      (await ann.post('/stylist', { occasion: 'business' })).body.outfits.map(({ itemIds }) => itemIds);

    const first = await generate();
    expect(new Set(first.map(String)).size).toBe(3);
    expect(first[0]).toEqual(idsOf([owned[0], owned[2], owned[4]]));
    expect(idsOf(owned)).toEqual(expect.arrayContaining(first.flat()));
    expect(await credits(ann)).toBe(195);
    expect(new Set([...first, ...(await generate())].map(String)).size).toBe(4);
  });

  test('gives what exists and says why, and charges a repeated key once', async () => {
    const ann = await server.signUp();
    await addItems(ann, 'black dress');
    const generate = () => ann.post('/stylist', { occasion: 'elegant' }, { 'idempotency-key': 'tap' });

    const [first, second] = await Promise.all([generate(), generate()]);
    expect(first.body).toMatchObject({ outfits: [{ occasion: 'elegant' }], shortfall: 'too_few_pieces' });
    expect(second.body).toEqual(first.body);
    expect(await credits(ann)).toBe(195);
  });

  test('costs nothing when no outfit is possible', async () => {
    const ann = await server.signUp();
    await addItems(ann, 'white shirt', 'black boots');
    expect(await ann.post('/stylist', { occasion: 'casual' })).toMatchObject({
      status: 422,
      body: { code: 'no_outfit_possible' },
    });
    expect(await credits(ann)).toBe(200);
  });
});

test('gap analysis starts at five items', async () => {
  const ann = await server.signUp();
  await addItems(ann, 'white shirt', 'blue shirt', 'blue jeans', 'white sneakers');
  expect((await ann.get('/gaps')).body.message).toBe('Add at least 5 items');

  await addItems(ann, 'olive jacket');
  const missing = (await ann.get('/gaps')).body.gaps.flatMap(({ types }) => types);
  expect(missing).toContain('blazer');
  expect(missing).not.toContain('shirt');
});

describe('with the engine', () => {
  test('a photo becomes a cut-out with tags that can be saved as they are', async () => {
    const ann = await server.signUp();
    const url = await ann.upload(await garmentPhoto('t_shirt', { color: '#c62828', text: 'ADIDAS' }));
    const { body: analysis } = await ann.post('/items/analyse', { url });
    expect(analysis).toMatchObject({ originalUrl: url, category: 'tops', color: 'red', brand: 'Adidas' });
    const { body: cutout } = await ann.get(analysis.imageUrl);
    expect((await sharp(cutout).stats()).isOpaque).toBe(false);
    expect((await ann.get(`${analysis.imageUrl}?size=medium`)).body).toEqual(cutout);
    expect((await sharp((await ann.get(`${analysis.imageUrl}?size=thumb`)).body).metadata()).width).toBe(480);

    const { takes, ...suggested } = analysis;
    const { body: item } = await ann.post('/items', analysis);
    expect(item).toMatchObject(suggested);
    const { body: bare } = await postItem(ann, { imageUrl: analysis.imageUrl });
    expect(bare).toMatchObject({ type: analysis.type, aiConfidence: analysis.aiConfidence });

    for (const { id } of [bare, item]) await ann.delete(`/items/${id}`);
    expect([(await ann.get(url)).status, (await ann.get(item.imageUrl)).status]).toEqual([404, 404]);
  });

  test('a photo with no garment is refused, and costs nothing', async () => {
    const ann = await server.signUp();
    const url = await ann.upload(await emptyScene());
    for (const path of ['/items/analyse', '/shopping-check']) {
      expect(await ann.post(path, { url })).toMatchObject({ status: 422, body: { code: 'no_garment' } });
    }
    expect(await credits(ann)).toBe(200);
  });

  test('a care label is read, or asked for again', async () => {
    const ann = await server.signUp({ language: 'de' });
    const read = async (lines) =>
      (
        await ann.post('/items/read-care-label', {
          url: await ann.upload(await careLabelPhoto(lines, { tilt: 7 })),
        })
      ).body;
    expect(await read(CARE_TEXTS.de)).toEqual({ text: CARE_TEXTS.de.join('\n') });
    expect((await read([])).code).toBe('no_label_text');
  });

  test('one member’s readings wait for each other, and not in the engine’s queue', async () => {
    const [ann, bob] = [await server.signUp(), await server.signUp({ language: 'tr' })];
    const [annsUrl, bobsUrl] = [await ann.upload(), await bob.upload()];
    const asked = vi.spyOn(server.ctx.engine, 'readCareLabel');
    onTestFinished(() => asked.mockRestore());
    const read = (member, url) => member.post('/items/read-care-label', { url });

    const many = Array.from({ length: 4 }, () => read(ann, annsUrl));
    await expect.poll(() => asked.mock.calls.length, { timeout: 30_000 }).toBeGreaterThan(0);
    await Promise.all([...many, read(bob, bobsUrl)]);
    expect(asked.mock.calls.map(([, language]) => language).slice(-2)).toEqual(['en', 'en']);
  });

  test('a shopping check lists what goes with the item for 2 credits', async () => {
    const ann = await server.signUp();
    const [jeans] = await addItems(ann, 'black jeans', 'white shirt', 'purple skirt');
    const { body } = await ann.post('/shopping-check', {
      url: await ann.upload(await garmentPhoto('t_shirt', { color: '#c62828' })),
    });
    expect(body.item.category).toBe('tops');
    expect(body.matches).toMatchObject([{ itemId: jeans.id, reasons: [{}, { code: 'both_suit' }] }]);
    expect(await credits(ann)).toBe(198);
  });
});
