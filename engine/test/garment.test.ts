import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { CATEGORY_OF_TYPE, COLOR_SWATCHES } from '#contract';
import { emptyScene, garmentPhoto } from '../../fixtures/garments.ts';
import { personPhoto } from '../../fixtures/person.ts';
import { readConfig } from '../../server/src/platform/config.ts';
import { whiteBalance } from '../src/garment/cloth/backdrop.ts';
import { extendCloth } from '../src/garment/cloth/extend.ts';
import { evenLight } from '../src/garment/cloth/light.ts';
import { measureFolds } from '../src/garment/cloth/shading.ts';
import { readGarment } from '../src/garment/index.ts';
import { nameColor, sampleColors } from '../src/garment/tags/color.ts';
import { turn } from '../src/garment/view.ts';
import { distance } from '../src/geometry/index.ts';
import { area, boundsOf, channelOf, maskOf, planeOf, threshold, toPixels } from '../src/image/index.ts';
import { openModels } from '../src/models/index.ts';

const models = openModels(readConfig(process.env).MODELS_DIR, 1);
const readOne = async (photo, hints?) => (await readGarment(models, await photo, hints)).pieces[0];

const outlineOf = async (picture) => {
  const pixels = await toPixels(sharp(picture));
  const tight = sharp(picture).extract(boundsOf(threshold(channelOf(pixels, 3))));
  return threshold(channelOf(await toPixels(tight.resize(200, 200, { fit: 'fill' })), 3));
};

async function overlap(cutout, type) {
  const [found, drawn] = await Promise.all(
    [cutout, await garmentPhoto(type, { transparent: true })].map(outlineOf),
  );
  const both = area(maskOf(found, (index) => found.data[index] & drawn.data[index]));
  return both / (area(found) + area(drawn) - both);
}

describe('a garment on its own', () => {
  test.each([
    [
      't_shirt',
      'red',
      { kind: 'upper', neck: { style: 'crew' }, sleeves: [{ reach: 'upperArm' }, { reach: 'upperArm' }] },
    ],
    [
      'shirt',
      'blue',
      { layer: 'top', neck: { style: 'collar' }, sleeves: [{ reach: 'wrist' }, { reach: 'wrist' }] },
    ],
    ['jacket', 'brown', { layer: 'outer', neck: { style: 'collar' } }],
    ['dress', 'green', { layer: 'dress', sleeves: undefined }],
    ['trousers', 'navy', { kind: 'trousers', reach: 'ankle' }],
    ['skirt', 'purple', { kind: 'skirt' }],
    ['shoes', 'blue', { slot: 'shoes', shoe: { last: { style: 'low' } } }],
  ])('reads a %s, cuts it out and calls it %s', async (type, color, shape) => {
    const { tags, garment, cutout } = await readOne(garmentPhoto(type));
    expect(tags).toMatchObject({ category: CATEGORY_OF_TYPE[type] ?? 'shoes', color });
    expect(garment).toMatchObject(shape);
    expect(await overlap(cutout, type)).toBeGreaterThan(0.92);
  });

  test.each([90, 180])('stands a photo turned by %d degrees upright, unmirrored', async (angle) => {
    const marked = sharp(await garmentPhoto('t_shirt')).composite([
      { input: { create: { width: 70, height: 70, channels: 3, background: '#ff0' } }, left: 250, top: 350 },
    ]);
    const { cutout } = await readOne(
      sharp(await marked.toBuffer())
        .rotate(angle)
        .toBuffer(),
    );
    const { data, width, height } = await toPixels(sharp(cutout));
    const isYellow = (index) =>
      data[4 * index + 3] > 200 && data[4 * index + 1] > 180 && data[4 * index + 2] < 90;
    const corner = Array.from({ length: width * height }).findIndex((_, index) => isYellow(index));
    expect((corner % width) / width).toBeCloseTo(0.3, 0.8);
    expect(corner / width / height).toBeCloseTo(0.25, 0.8);
  });

  test('levels a garment that lies askew', async () => {
    const tilted = sharp(await garmentPhoto('t_shirt')).rotate(17, { background: '#e9e6e0' });
    const { cutout } = await readOne(tilted.toBuffer());
    expect(await overlap(cutout, 't_shirt')).toBeGreaterThan(0.92);
  });

  test('takes the inside of the back out of the neck', async () => {
    const { garment } = await readOne(garmentPhoto('t_shirt'));
    const { opening } = garment.neck;
    // Drawn 56 deep and 106 wide.
    const depth = opening[opening.length >> 1].y - opening[0].y;
    expect(depth / distance(opening[0], opening.at(-1))).toBeCloseTo(56 / 106, 0.7);
  });

  test('keeps the alpha of a picture that is cut out already', async () => {
    const { cutout, tags } = await readOne(garmentPhoto('shirt', { color: 'white', transparent: true }));
    expect(tags.color).toBe('white');
    expect(await overlap(cutout, 'shirt')).toBeGreaterThan(0.96);
  });

  test('finds the garment in a screenshot of a shop page', async () => {
    const text =
      '<text x="30" y="1160" font-size="40">Pleated skirt, 39.90</text><rect x="30" y="1240" width="690" height="90"/>';
    const page = sharp(await garmentPhoto('skirt'))
      .extend({ top: 100, bottom: 500, background: 'white' })
      .composite([{ input: Buffer.from(`<svg width="750" height="1600">${text}</svg>`) }]);
    expect(await overlap((await readOne(page.toBuffer())).cutout, 'skirt')).toBeGreaterThan(0.92);
  });

  test('lets the member overrule the type', async () => {
    const { tags, garment } = await readOne(garmentPhoto('shirt'), { type: 'jacket' });
    expect(tags).toMatchObject({ type: 'jacket', category: 'outerwear', confidence: 1 });
    expect(garment.layer).toBe('outer');
  });

  test.each([
    ['an empty room', emptyScene],
    [
      'a black picture',
      () =>
        sharp({ create: { width: 600, height: 800, channels: 3, background: 'black' } })
          .jpeg()
          .toBuffer(),
    ],
    [
      'a single pixel',
      () =>
        sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } })
          .jpeg()
          .toBuffer(),
    ],
  ])('refuses %s', async (_, photo) => {
    await expect(readOne(photo())).rejects.toMatchObject({ code: 'no_garment' });
  });
});

describe('a dressed person', () => {
  const person = personPhoto({
    top: { color: '#c62828', sleeves: 'long' },
    bottoms: { color: '#3f76c0', kind: 'trousers' },
  });

  test('gives the whole look unless asked for less', async () => {
    const { pieces, takes, take } = await readGarment(models, await person);
    expect({ takes, take }).toEqual({ takes: ['top', 'bottom', 'look'], take: 'look' });
    expect(pieces.map(({ garment, tags }) => [garment.kind, tags.color])).toEqual([
      ['upper', 'red'],
      ['trousers', 'blue'],
    ]);
  });

  test('gives the bottoms alone', async () => {
    const { pieces } = await readGarment(models, await person, { take: 'bottom' });
    expect(pieces.map(({ tags }) => tags.category)).toEqual(['bottoms']);
  });
});

describe('cloth', () => {
  const size = { width: 240, height: 240 };
  const everywhere = maskOf(size, () => true);
  const painted = (colorAt) => ({
    ...size,
    channels: 3,
    data: Uint8Array.from(
      { length: 3 * 240 * 240 },
      (_, index) => colorAt(Math.floor(index / 3) % 240, Math.floor(index / 720))[index % 3],
    ),
  });
  const colorAt = ({ data }, x, y) => [...data.subarray(3 * (240 * y + x), 3 * (240 * y + x + 1))];

  const colorOf = (picture, context?) =>
    nameColor(models, sampleColors(picture, everywhere), {
      light: 'studio',
      type: 't_shirt',
      ...context,
    }).then(({ color }) => color);

  test.each(Object.entries(COLOR_SWATCHES).filter(([name]) => name !== 'multicolor'))(
    'the swatch for %s gets its own name',
    async (name, swatch) => {
      const bytes = Buffer.from(swatch.slice(1), 'hex');
      expect(await colorOf(painted(() => bytes))).toBe(name);
    },
  );

  test('dark jeans are blue, and a darker shade of them is navy on a sweater', async () => {
    expect(
      await colorOf(
        painted(() => [52, 74, 110]),
        { type: 'jeans' },
      ),
    ).toBe('blue');
    expect(await colorOf(painted(() => [36, 50, 82]))).toBe('navy');
  });

  test('a print does not change the colour, and many colours are multicolour', async () => {
    const printed = painted((x, y) => (Math.hypot(x - 120, y - 100) < 60 ? [240, 200, 40] : [30, 40, 80]));
    const rainbow = painted(
      (_, y) =>
        [
          [200, 40, 40],
          [240, 210, 60],
          [50, 140, 90],
          [60, 120, 190],
        ][(y >> 3) % 4],
    );
    expect(await colorOf(printed)).toBe('navy');
    expect(await colorOf(rainbow)).toBe('multicolor');
  });

  test('a shoe is named for its upper, however thick its white sole', async () => {
    const shoe = painted((_, y) => (y < 130 && y % 13 > 1 ? [28, 36, 72] : [240, 240, 238]));
    expect(await colorOf(shoe, { type: 'sneakers' })).toBe('navy');
  });

  test('what is white in a room is light grey in a studio', async () => {
    const pale = painted(() => [200, 200, 202]);
    expect([await colorOf(pale, { light: 'room' }), await colorOf(pale)]).toEqual(['white', 'grey']);
  });

  test('a red and white check is red, not pink', async () => {
    const check = painted((x, y) => (((x >> 3) + (y >> 3)) % 2 ? [190, 30, 40] : [240, 238, 236]));
    expect(await colorOf(check)).toBe('red');
  });

  test('a shadow is lifted while a print keeps its colour', () => {
    const shaded = (x) => [60, 110, 190].map((value) => value * (0.85 + (0.3 * x) / 240));
    const picture = painted((x, y) => (Math.hypot(x - 120, y - 120) < 20 ? [250, 210, 30] : shaded(x)));
    const even = evenLight(picture, everywhere, { smoothing: 0.6, detailed: 0, print: 'seen' });
    const slope = (pixels) => colorAt(pixels, 200, 40)[2] - colorAt(pixels, 40, 40)[2];
    expect(slope(even)).toBeLessThan(slope(picture) / 3);
    colorAt(even, 120, 120).forEach((value, channel) =>
      expect(Math.abs(value - [250, 210, 30][channel])).toBeLessThan(5),
    );
  });

  test('folds are measured, and ironed out of plain cloth with their tint', () => {
    const folded = painted((x) =>
      [150, 110, 90].map((value, channel) => value * (1 + 0.04 * (3 + channel) * Math.sin(x / 4))),
    );
    const ironed = evenLight(folded, everywhere, {
      smoothing: 0.85,
      detailed: 0,
      print: 'unlikely',
    });
    expect(
      measureFolds(
        painted(() => [150, 110, 90]),
        everywhere,
        false,
      ),
    ).toBe(0);
    expect(measureFolds(folded, everywhere, false)).toBeGreaterThan(0.9);
    expect(measureFolds(ironed, everywhere, false)).toBeLessThan(0.5);
  });

  test('a pale blue garment on a dark floor is not taken for blue light', () => {
    const garment = { ...planeOf(size, (_, x) => Number(x > 60)), map: turn(0) };
    const [red, , blue] = whiteBalance(
      painted((x) => (x > 60 ? [185, 200, 215] : [90, 90, 90])),
      garment,
    );
    expect(red).toBeCloseTo(blue);
  });

  test('hidden cloth is made of known cloth only, and stripes carry on', () => {
    fc.assert(
      fc.property(fc.integer({ min: 5, max: 230 }), (edge) => {
        const stripe = (y) => (y & 8 ? [0, 0, 90] : [255, 255, 255]);
        const picture = painted((x, y) => (x < edge ? stripe(y) : [255, 0, 0]));
        extendCloth(
          picture,
          maskOf(size, (_, x) => x < edge),
        );
        expect(Buffer.compare(picture.data, painted((_, y) => stripe(y)).data)).toBe(0);
      }),
      { seed: 1, numRuns: 8 },
    );
  });
});
