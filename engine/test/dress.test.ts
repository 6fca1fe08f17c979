import { mkdtemp, readFile, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import fc from 'fast-check';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { DEFAULT_FIT, FIT_STEPS } from '#contract';
import { normalisePhoto, openEngine } from '#engine';
import { garmentPhoto } from '../../fixtures/garments.ts';
import { personPhoto } from '../../fixtures/person.ts';
import { readConfig } from '../../server/src/platform/config.ts';
import { bendTowards } from '../src/body/measure/limb.ts';
import { faceTest } from '../src/body/scene/head.ts';
import { Label } from '../src/body/types.ts';
import { jointDistance, rowAt, sectionAt, limbLength } from '../src/dress/fit/anatomy.ts';
import { distance, linspace, move, point, subtract } from '../src/geometry/index.ts';
import { area, boundsOf, decode, distanceTo, maskOf, pick, shrink, withLabels } from '../src/image/index.ts';
import { openStore, storeBody, storeGarment } from '../src/store/index.ts';
import { colorOf, hueAt, HUES, shownIn } from './hues.ts';

let engine, photo, prepared, body;
const pieces = {};

beforeAll(async () => {
  engine = await openEngine({ modelsDir: readConfig(process.env).MODELS_DIR, threads: 1 });
  photo = await normalisePhoto(
    await personPhoto({
      skin: 'medium',
      top: { color: colorOf('oldTop'), sleeves: 'long' },
      bottoms: { color: colorOf('oldBottoms'), kind: 'trousers' },
    }),
  );
  prepared = await engine.prepareBody(photo);
  body = await openStore().body(prepared);
  const prepare = async (drawing, options, hints) =>
    (await engine.prepareGarment(await normalisePhoto(await garmentPhoto(drawing, options)), hints)).pieces[0]
      .prepared;
  for (const type of ['t_shirt', 'shirt', 'trousers', 'skirt', 'dress', 'jacket']) {
    pieces[type] = await prepare(type, { color: colorOf(type) }, { type });
  }
  pieces.printed = await prepare(
    't_shirt',
    { color: colorOf('t_shirt'), text: 'M.....' },
    { type: 't_shirt' },
  );
  pieces.sneakers = await prepare('shoes', { color: colorOf('skirt') }, { type: 'sneakers' });
  pieces.belt = await prepare('shoes', {}, { type: 'belt' });
});

async function wear(names, fit = {}) {
  const { picture, skipped } = await engine.dress(
    prepared,
    names.map((name) => pieces[name]),
    { ...DEFAULT_FIT, ...fit },
    'png',
  );
  const pixels = await decode(picture);
  const shown = shownIn(pixels);
  return { pixels, skipped, shown, bounds: (piece) => boundsOf(shrink(shown(piece), 2)) };
}

const bottomOf = ({ top, height }) => top + height;
const onTrunk = (level, across = 0) =>
  move(rowAt(body, level).centre, rowAt(body, level).across, across * rowAt(body, level).halfWidth);
const onLimb = (limb, share) => sectionAt(limb, share * limbLength(limb)).centre;

describe('a try-on', () => {
  test('is a JPEG of the photo’s size, marked as edited, and the same every time', async () => {
    const looks = await Promise.all([0, 1].map(() => engine.dress(prepared, [pieces.t_shirt])));
    const { format, width, height, xmp } = await sharp(looks[0].picture).metadata();
    expect({ format, width, height }).toEqual({ format: 'jpeg', width: body.width, height: body.height });
    expect(String(xmp)).toContain('DigitalSourceType');
    expect(Buffer.compare(looks[0].picture, looks[1].picture)).toBe(0);
  });

  test.each([
    [['t_shirt'], ['oldTop'], ['oldBottoms']],
    [['trousers'], ['oldBottoms'], ['oldTop']],
    [['dress'], ['oldTop', 'oldBottoms'], []],
    [['shirt', 'skirt'], ['oldTop', 'oldBottoms'], []],
  ])('of %j replaces %j and keeps %j', async (names, replaced, kept) => {
    const [{ shown }, before] = [await wear(names), shownIn(await decode(photo))];
    for (const name of names) expect(area(shown(name))).toBeGreaterThan(0.3 * body.unit ** 2);
    for (const old of replaced) expect(area(shown(old)) / area(before(old))).toBeLessThan(0.005);
    for (const old of kept) expect(area(shown(old)) / area(before(old))).toBeGreaterThan(0.8);
  });

  test('takes sleeves and length from the new garment', async () => {
    const [short, long] = [await wear(['t_shirt', 'skirt']), await wear(['shirt', 'trousers'])];
    for (const arm of body.arms) {
      expect(pick(short.shown('skin'), onLimb(arm, 0.75))).toBe(1);
      expect(pick(long.shown('shirt'), onLimb(arm, 0.75))).toBe(1);
    }
    for (const leg of body.legs) {
      expect(pick(short.shown('skin'), onLimb(leg, 0.85))).toBe(1);
      expect(pick(long.shown('trousers'), onLimb(leg, 0.85))).toBe(1);
    }
  });

  test('a sleeve goes round the elbow of a folded arm, and on to the wrist', async () => {
    const [arm, other] = body.arms;
    const raised = move(onLimb(arm, 0), point(-0.12, 0.1), body.unit);
    const folded = bendTowards(arm, subtract(raised, onLimb(arm, 1)));
    const wearer = await storeBody({ ...body, arms: [folded, other] }, photo);
    const { picture } = await engine.dress(wearer, [pieces.shirt], DEFAULT_FIT, 'png');
    const pixels = await decode(picture);
    const blue = maskOf(pixels, (index) => pixels.data[3 * index + 2] > pixels.data[3 * index] + 10);
    const { centre, radius } = sectionAt(folded, jointDistance(folded));

    for (const share of linspace(0.2, 0.9, 15)) expect(pick(blue, onLimb(folded, share))).toBe(1);
    for (const angle of linspace(0, Math.PI, 9))
      expect(pick(blue, move(centre, point(Math.cos(angle), Math.sin(angle)), radius))).toBe(1);
  });

  test('is the same on a body that was checked before it was prepared', async () => {
    await engine.checkBody(photo);
    expect(Buffer.compare(await engine.prepareBody(photo), prepared)).toBe(0);
  });

  test('keeps the own sleeves in front of a waistcoat, from shoulder to wrist', async () => {
    pieces.waistcoat = await storeGarment({
      ...(await openStore().garment(pieces.jacket)),
      sleeves: undefined,
    });
    const { shown } = await wear(['waistcoat'], { ease: FIT_STEPS });
    expect(pick(shown('jacket'), onTrunk(0.6))).toBe(1);
    const oldTop = shown('oldTop');
    for (const arm of body.arms)
      for (const share of linspace(0.3, 0.85, 8)) expect(pick(oldTop, onLimb(arm, share))).toBe(1);
  });

  test('writes each stage’s picture when asked', async () => {
    const stagesDir = await mkdtemp(join(tmpdir(), 'stages-'));
    onTestFinished(() => rm(stagesDir, { recursive: true }));
    await (await openEngine({ modelsDir: stagesDir, stagesDir })).dress(prepared, [pieces.dress]);
    expect((await readdir(stagesDir)).sort()).toEqual(['01-fit.png', '02-look.png']);
  });

  test('does not mirror a print', async () => {
    const { pixels } = await wear(['printed']);
    const whiteAcross = (from, to) =>
      linspace(0.1, 0.7, 120)
        .flatMap((level) => linspace(from, to, 40).map((across) => onTrunk(level, across)))
        .filter(({ x, y }) => pixels.data[3 * (Math.round(y) * pixels.width + Math.round(x)) + 1] > 170)
        .length;
    expect(whiteAcross(-0.7, -0.05)).toBeGreaterThan(1.5 * whiteAcross(0.05, 0.7));
  });

  test('leaves the face and the far background alone and the trunk covered, whatever the outfit and fit', async () => {
    const original = await decode(photo);
    const labels = { width: body.width, height: body.height, data: body.labels };
    const head = shrink(withLabels(labels, Label.skin, Label.hair), 4);
    const untouched = maskOf(
      labels,
      (index, x, y) => (head.data[index] && faceTest(body.head)({ x, y: y + 4 })) || x < 0.1 * body.width,
    );
    const step = fc.integer({ min: -FIT_STEPS, max: FIT_STEPS });
    const fits = fc.record({ ease: step, length: step, tucked: fc.boolean(), open: fc.boolean() });
    const outfits = fc.shuffledSubarray(['t_shirt', 'shirt', 'trousers', 'skirt', 'dress', 'jacket'], {
      minLength: 1,
      maxLength: 3,
    });
    await fc.assert(
      fc.asyncProperty(outfits, fits, async (names, fit) => {
        const { pixels, shown } = await wear(names, fit);
        expect(
          pixels.data.every(
            (value, byte) => !untouched.data[Math.floor(byte / 3)] || value === original.data[byte],
          ),
        ).toBe(true);
        const skin = shown('skin');
        expect(linspace(0.35, 1.15, 40).filter((level) => pick(skin, onTrunk(level, 0.1)))).toEqual([]);
      }),
      { seed: 4, numRuns: 5 },
    );
  });
});

describe('the fit controls', () => {
  test('move the hem and the width', async () => {
    const [short, long] = [
      await wear(['dress'], { length: -2, ease: -2 }),
      await wear(['dress'], { length: 2, ease: 2 }),
    ];
    expect(bottomOf(long.bounds('dress')) - bottomOf(short.bounds('dress'))).toBeGreaterThan(0.3 * body.unit);
    const widthAtWaist = (dress) =>
      linspace(-2, 2, 200).filter((across) => pick(dress, onTrunk(0.75, across))).length;
    expect(widthAtWaist(long.shown('dress'))).toBeGreaterThan(widthAtWaist(short.shown('dress')));
  });

  test('tuck a top into new bottoms', async () => {
    const [loose, tucked] = [
      await wear(['t_shirt', 'trousers']),
      await wear(['t_shirt', 'trousers'], { tucked: true }),
    ];
    expect(bottomOf(tucked.bounds('t_shirt'))).toBeLessThan(
      bottomOf(loose.bounds('t_shirt')) - 0.08 * body.unit,
    );
  });

  test('open outerwear over a new top, or over the person’s own', async () => {
    expect(pick((await wear(['jacket', 't_shirt'])).shown('t_shirt'), onTrunk(0.6))).toBe(1);
    expect(pick((await wear(['jacket', 't_shirt'], { open: false })).shown('t_shirt'), onTrunk(0.6))).toBe(0);
    expect(pick((await wear(['jacket'], { open: true })).shown('oldTop'), onTrunk(0.6))).toBe(1);
  });
});

describe('pieces that are not clothes, or cannot be worn', () => {
  test('shoes go on both feet', async () => {
    const { shown, skipped } = await wear(['sneakers']);
    const shoes = boundsOf(shown('skirt'));
    expect(skipped).toEqual([]);
    expect(shoes.left).toBeLessThan(body.feet[0].ankle.x);
    expect(shoes.left + shoes.width).toBeGreaterThan(body.feet[1].ankle.x);
    expect(shoes.top).toBeGreaterThan(onLimb(body.legs[0], 0.9).y);
  });

  test('a photo that stops above the feet takes trousers, but no shoes', async () => {
    const cropped = await normalisePhoto(await personPhoto({ cropped: 'feet' }));
    const partial = await engine.prepareBody(cropped, { partial: true });
    const { picture, skipped } = await engine.dress(partial, [pieces.trousers, pieces.sneakers]);
    const pixels = await decode(picture);
    const trousers = boundsOf(maskOf(pixels, (index) => Math.abs(hueAt(pixels, index) - HUES.trousers) < 12));
    expect(skipped).toEqual([{ index: 1, reason: 'wrong_view' }]);
    expect(bottomOf(trousers)).toBe(pixels.height);
  });

  test('each one left out is named', async () => {
    expect((await wear(['dress', 'belt', 'trousers'])).skipped).toEqual([
      { index: 1, reason: 'not_wearable' },
      { index: 2, reason: 'no_room' },
    ]);
  });

  test('a top that closed outerwear hides is named as covered', async () => {
    const jacket = await openStore().garment(pieces.jacket);
    pieces.parka = await storeGarment({ ...jacket, type: 'coat', neck: { ...jacket.neck, style: 'roll' } });
    expect((await wear(['t_shirt', 'parka'], { open: false })).skipped).toEqual([
      { index: 0, reason: 'covered' },
    ]);
    expect((await wear(['t_shirt', 'parka'], { open: true })).skipped).toEqual([]);
  });

  test('a skirt under the person’s own long coat is named as covered', async () => {
    const labels = body.labels.map((label) =>
      label === Label.legwear || label === Label.top ? Label.outer : label,
    );
    const inCoat = await storeBody({ ...body, labels }, photo);
    const shortSkirt = (wearer) =>
      engine.dress(wearer, [pieces.skirt], { ...DEFAULT_FIT, length: -2, ease: -2 });
    expect((await shortSkirt(inCoat)).skipped).toEqual([{ index: 0, reason: 'covered' }]);
    expect((await shortSkirt(prepared)).skipped).toEqual([]);
  });

  test('the photo never comes back unchanged', async () => {
    await expect(wear(['belt'])).rejects.toMatchObject({ code: 'nothing_to_wear' });
    await expect(wear([])).rejects.toMatchObject({ code: 'nothing_to_wear' });
  });
});

describe('prepared data', () => {
  test('is compact and keeps the photo exactly', async () => {
    expect(prepared.length).toBeLessThan(1_000_000);
    expect(pieces.shirt.length).toBeLessThan(500_000);
    expect(Buffer.compare(body.pixels, (await decode(photo)).data)).toBe(0);
  });

  test('of the wrong kind is not mistaken for the right one', async () => {
    await expect(engine.dress(pieces.shirt, [pieces.shirt])).rejects.toThrow(/Expected a body/);
  });
});

describe.runIf(process.env.EVAL_PHOTOS)('on real people', () => {
  test.each(['p055'])('%s keeps every pixel of the face under a whole outfit', async (name) => {
    const real = await normalisePhoto(await readFile(`${process.env.EVAL_PHOTOS}/people/${name}.jpg`));
    const person = await engine.prepareBody(real);
    const { head, pixels: before } = await openStore().body(person);
    const { picture } = await engine.dress(
      person,
      [pieces.shirt, pieces.trousers, pieces.jacket],
      DEFAULT_FIT,
      'png',
    );
    const after = await decode(picture);
    const changed = maskOf(after, (index) =>
      [0, 1, 2].some((channel) => after.data[3 * index + channel] !== before[3 * index + channel]),
    );
    expect(area(changed)).toBeGreaterThan(0.05 * changed.data.length);
    expect(pick(distanceTo(changed), head.nose)).toBeGreaterThan(0.8 * distance(head.nose, head.chin));
  });
});
