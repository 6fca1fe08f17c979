import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { DEFAULT_FIT } from '#contract';
import { normalisePhoto, openEngine } from '#engine';
import { accessoryPhoto } from '../../fixtures/accessories.ts';
import { garmentPhoto } from '../../fixtures/garments.ts';
import { personPhoto } from '../../fixtures/person.ts';
import { readConfig } from '../../server/src/platform/config.ts';
import { loadDonors } from '../src/body/skin/donors.ts';
import { measureFootwear } from '../src/body/measure/footwear.ts';
import { standInShoes } from '../src/body/skin/standIns.ts';
import { Label } from '../src/body/types.ts';
import { placeShoes } from '../src/dress/accessories/shoes.ts';
import { findPose } from '../src/garment/solid/pose.ts';
import { liftSkin } from '../src/garment/solid/skin.ts';
import { argMax, centroid, distance, mean, mix, point } from '../src/geometry/index.ts';
import { area, boundsOf, decode, maskOf, pick, planeOf, pointsIn, rgbOf } from '../src/image/index.ts';
import { lastMarks, lastSheets } from '../src/solid/last.ts';
import { projection, viewSheet } from '../src/solid/space.ts';
import { openStore, storeGarment } from '../src/store/index.ts';

describe('lifting a photo onto a form', () => {
  const last = { style: 'low', collar: 0.29 };
  const [sheet] = lastSheets(last);
  const camera = { roll: 0, zoom: 300, origin: point(40, 200) };

  test('finds how a shoe is turned', () => {
    const angle = (least, most) => fc.integer({ min: least, max: most }).map((tenths) => tenths / 10);
    const finds = (yaw, pitch) => {
      const project = projection({ ...camera, yaw, pitch });
      const outline = [-1, 1].flatMap((sign) => viewSheet(sheet, sign, project).flat());
      const { pose } = findPose(
        { sheets: [sheet], marks: lastMarks(last) },
        { marks: lastMarks(last).map(project), outline },
        { usual: [0, 0.6, 0, 0, 0], spread: [20, 0.8, 0.3, 0.2, 0.2] },
      );
      expect(Math.abs(pose[0] - yaw)).toBeLessThan(0.25);
      expect(Math.abs(pose[1] - pitch)).toBeLessThan(0.25);
    };
    fc.assert(fc.property(angle(-15, 15), angle(3, 10), finds), { seed: 1, numRuns: 4 });
  });

  test('lettering reads the same way on the flank that the photo does not show', async () => {
    // With the toe to the right, a bright stroke comes before a dim one.
    const size = { width: 380, height: 240 };
    const rgb = rgbOf(() =>
      planeOf(size, (_, x) => (Math.abs(x - 105) < 3 ? 1 : Math.abs(x - 135) < 3 ? 0 : 0.5)),
    );
    const project = projection({ ...camera, yaw: Math.PI / 2, pitch: 0 });
    const skin = await liftSkin(sheet, { project, toPhoto: (at) => at }, { rgb, own: maskOf(size, () => 1) });
    const [seen, unseen] = skin.map(({ width, data }) => {
      const row = Array.from({ length: width }, (_, x) => data[4 * (30 * width + x)]);
      return Math.sign(argMax(row.map((level) => -level)) - argMax(row));
    });
    // Columns run from heel to toe, which on the other flank is from right to left.
    expect([seen, unseen]).toEqual([1, -1]);
  });
});

describe('on a person', () => {
  const PURPLE = '#6a20b6';
  let engine, prepared, body;

  beforeAll(async () => {
    engine = await openEngine({ modelsDir: readConfig(process.env).MODELS_DIR, threads: 1 });
    prepared = await engine.prepareBody(
      await normalisePhoto(await personPhoto({ bottoms: { color: '#34466b', kind: 'shorts' } })),
    );
    body = await openStore().body(prepared);
  });

  async function wear(photo, type, alter = (piece) => piece) {
    const { pieces } = await engine.prepareGarment(await normalisePhoto(await photo), { type });
    const piece = await storeGarment(alter(await openStore().garment(pieces[0].prepared)));
    const pixels = await decode((await engine.dress(prepared, [piece], DEFAULT_FIT, 'png')).picture);
    const { data } = pixels;
    const shown = maskOf(
      pixels,
      (index) =>
        data[3 * index + 2] > 1.6 * data[3 * index + 1] + 10 && data[3 * index] > data[3 * index + 1],
    );
    const redAt = (picture, { x, y }) => picture[3 * (Math.round(y) * body.width + Math.round(x))];
    return { data, shown, change: (at) => redAt(data, at) - redAt(body.pixels, at) };
  }

  test('a hat covers the top of the head and leaves the middle of the face as it was', async () => {
    const { data, shown } = await wear(accessoryPhoto('beanie', PURPLE), 'hat');
    const { centre, crown, nose, chin, halfWidth } = body.head;
    const face = pointsIn(
      maskOf(body, (_, x, y) => distance(point(x, y), nose) < 0.8 * distance(nose, chin)),
    );
    expect(pick(shown, mix(centre, crown, 0.8))).toBe(1);
    expect(boundsOf(shown).width / halfWidth).toBeGreaterThan(2.1);
    expect(
      face.filter(({ x, y }) => data[3 * (y * body.width + x)] !== body.pixels[3 * (y * body.width + x)]),
    ).toEqual([]);
  });

  test('glasses that lay at a slant sit level over both eyes, without their open arm', async () => {
    const { shown } = await wear(accessoryPhoto('glasses', PURPLE), 'glasses');
    const { width, height } = boundsOf(shown);
    expect(body.head.eyes.map((eye) => pick(shown, eye))).toEqual([1, 1]);
    expect(height / width).toBeLessThan(0.42);
  });

  test('a bag hangs from a hand by its handle, and from a shoulder without one', async () => {
    const photo = accessoryPhoto('handbag', PURPLE);
    const inHand = await wear(photo, 'bag');
    const onShoulder = await wear(photo, 'bag', (piece) => ({ ...piece, bag: { ...piece.bag, grip: null } }));
    expect(boundsOf(inHand.shown).top).toBeGreaterThan(body.arms[0].sections.at(-1).centre.y);
    expect(boundsOf(onShoulder.shown).top).toBeLessThan(body.torso[2].centre.y);
  });

  test('new shoes leave nothing of the old ones, and shade the ground', async () => {
    const { data, shown, change } = await wear(garmentPhoto('shoes', { color: PURPLE }), 'sneakers');
    const old = maskOf(body, (index) => body.labels[index] === Label.shoes);
    const left = maskOf(
      body,
      (index) =>
        old.data[index] &&
        [0, 1, 2].every((channel) => data[3 * index + channel] === body.pixels[3 * index + channel]),
    );
    const floor = boundsOf(old).top + boundsOf(old).height;
    const middles = [-1, 1].map((sign) =>
      centroid(pointsIn(shown).filter(({ x }) => sign * (x - body.torso[20].centre.x) > 0)),
    );
    expect(area(left) / area(old)).toBeLessThan(0.01);
    expect(mean(middles.map(({ x }) => change(point(x, floor + 1))))).toBeLessThan(-8);
  });

  test('plain shoes stand in only for those that a hem hides', async () => {
    const low = body.legs[0].sections[30].centre.y * body.width;
    const labels = body.labels.map((label, index) => (label && index > low ? Label.legwear : label));
    expect(body.footwear.standIns).toBeNull();
    const photo = { ...body, channels: 3, data: body.pixels };
    const source = { photo, figure: { ...body, labels }, donors: await loadDonors() };
    const { standIns } = measureFootwear(photo, source.figure, (color) => standInShoes(source, color));
    standIns.forEach(({ shoe, collar }, side) => {
      expect(Math.abs(shoe.top + shoe.height - body.feet[side].toe.y)).toBeLessThan(0.08 * body.unit);
      expect(distance(centroid(collar), body.feet[side].ankle)).toBeLessThan(0.15 * body.unit);
    });
  });

  test('shoes under a skirt that reaches the floor are named as covered, unless it is replaced', () => {
    const knees = body.legs[0].sections[20].centre.y * body.width;
    const gowned = {
      ...body,
      labels: body.labels.map((label, index) => (index > knees ? Label.skirt : label)),
    };
    const shoe = { last: { style: 'low', collar: 0.29 }, skins: [] };
    expect(placeShoes(gowned, shoe, false)).toBe('covered');
    expect(placeShoes(gowned, shoe, true)).toHaveLength(2);
  });
});
