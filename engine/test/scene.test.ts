import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { personPhoto } from '../../fixtures/person.ts';
import { readConfig } from '../../server/src/platform/config.ts';
import { analyseBody } from '../src/body/index.ts';
import { palmOf, showsHand } from '../src/body/measure/hand.ts';
import { likeWearer } from '../src/body/parse/likeness.ts';
import { sortBags } from '../src/body/scene/bags.ts';
import { wholeBottoms } from '../src/body/scene/bottoms.ts';
import { matteHead } from '../src/body/scene/hair.ts';
import { inpaint } from '../src/body/scene/inpaint/index.ts';
import { withCleanRim } from '../src/body/scene/matte/rim.ts';
import { findOddities } from '../src/body/scene/oddities.ts';
import { SCENE } from '../src/body/scene/plate.ts';
import { partSeparates } from '../src/body/scene/separates.ts';
import { Label } from '../src/body/types.ts';
import { labelsOf, wholeView } from '../src/body/view.ts';
import { loadCreaseAtlas } from '../src/dress/index.ts';
import { Canvas } from '../src/dress/layer/canvas.ts';
import { alphaOf } from '../src/dress/layer/patch.ts';
import { eraseStrays } from '../src/dress/layer/strays.ts';
import { mean, point } from '../src/geometry/index.ts';
import { area, complement, decode, maskOf, newMask, pick, withLabels } from '../src/image/index.ts';
import { TOKEN_CHANNELS } from '../src/models/backbone.ts';
import { openModels } from '../src/models/index.ts';

function pictureOf({ width, height }, colorAt) {
  const data = new Uint8Array(3 * width * height);
  for (let index = 0; index < width * height; index++)
    data.set(colorAt(index % width, Math.floor(index / width)), 3 * index);
  return { width, height, channels: 3, data };
}
const colorAt = ({ width, data }, x, y) => [...data.subarray(3 * (y * width + x), 3 * (y * width + x + 1))];
const colorGap = (a, b) => Math.max(...[0, 1, 2].map((channel) => Math.abs(a[channel] - b[channel])));
function bytesAt({ left, top, width, height, data }, x, y) {
  if (x < left || y < top || x >= left + width || y >= top + height) return [0, 0, 0, 0];
  const start = 4 * ((y - top) * width + x - left);
  return [...data.subarray(start, start + 4)];
}

describe('inpainting', () => {
  const size = { width: 160, height: 120 };
  const wanted = maskOf(size, (_, x, y) => Math.abs(x - 80) < 20 && y > 15 && y < 105);
  const job = { known: complement(wanted), usable: complement(wanted), wanted };

  test.each([
    ['level boards', (x, y) => (y % 24 < 12 ? [200, 180, 150] : [70, 60, 50])],
    ['a wall that darkens sideways', (x, y) => [230 - x / 4, 225 - x / 4, 220 - y / 6]],
  ])('continues %s behind a person', (_, scene) => {
    const photo = pictureOf(size, (x, y) => (wanted.data[y * size.width + x] ? [255, 0, 0] : scene(x, y)));
    const [painted, truth] = [inpaint(photo, job, SCENE, 100), pictureOf(size, scene)];
    const errors = truth.data.map((value, byte) => Math.abs(value - painted.data[byte]));
    expect(mean(errors.filter((__, byte) => wanted.data[Math.floor(byte / 3)]))).toBeLessThan(2);
  });

  test.each([
    ['a slanting kerb', (x, y) => y - 0.4 * x > 25],
    ['a door frame', (x) => x > 88 && x < 96],
  ])('keeps %s straight', (_, isDark) => {
    const scene = (x, y) => (isDark(x, y) ? [70, 60, 50] : [210, 205, 195]);
    const photo = pictureOf(size, (x, y) => (wanted.data[y * size.width + x] ? [255, 0, 0] : scene(x, y)));
    const [painted, truth] = [inpaint(photo, job, SCENE, 100), pictureOf(size, scene)];
    const wrong = maskOf(size, (index) => Math.abs(truth.data[3 * index] - painted.data[3 * index]) > 70);
    expect(area(wrong) / area(wanted)).toBeLessThan(0.05);
  });

  test('lets a shadow on a bare wall fade evenly', () => {
    const scene = (x) => (x > 52 && x < 80 ? [160, 155, 150] : [215, 210, 205]);
    const photo = pictureOf(size, (x, y) => (wanted.data[y * size.width + x] ? [255, 0, 0] : scene(x)));
    const painted = inpaint(photo, job, SCENE, 100);
    const steps = Array.from({ length: 36 }, (_, x) =>
      colorGap(colorAt(painted, 62 + x, 60), colorAt(painted, 63 + x, 60)),
    );
    expect(Math.max(...steps)).toBeLessThan(8);
    expect(colorAt(painted, 64, 60)[0]).toBeLessThan(180);
  });

  test('changes no known pixel and leaves nothing of the hole, whatever its shape', () => {
    const boxes = fc.array(fc.tuple(fc.nat(60), fc.nat(50), fc.nat(40), fc.nat(40)), { maxLength: 3 });
    const property = fc.property(boxes, (holes) => {
      const small = { width: 61, height: 53 };
      const isHole = (x, y) =>
        x > 8 &&
        holes.some(([left, top, wide, high]) => x >= left && x < left + wide && y >= top && y < top + high);
      const hole = maskOf(small, (_, x, y) => isHole(x, y));
      const photo = pictureOf(small, (x, y) => (isHole(x, y) ? [255, 0, 0] : [40, 90, 140]));
      const { data } = inpaint(
        photo,
        { known: complement(hole), usable: complement(hole), wanted: hole },
        SCENE,
        200,
      );
      return data.every(
        (value, byte) => Math.abs(value - [40, 90, 140][byte % 3]) <= hole.data[Math.floor(byte / 3)],
      );
    });
    fc.assert(property, { seed: 1, numRuns: 25 });
  });
});

test('hair is lifted off the old top strand by strand, without its colour', () => {
  const [size, hair, top] = [{ width: 120, height: 160 }, [60, 40, 25], [220, 40, 150]];
  const thickness = (x, y) => (y < 70 ? 1 : y < 92 ? [1, 1, 0.5, 0, 0, 0.5][x % 6] : 0);
  const picture = pictureOf(size, (x, y) =>
    top.map((value, channel) => value + (hair[channel] - value) * thickness(x, y)),
  );
  const labels = { ...size, data: new Uint8Array(120 * 160).fill(Label.top).fill(Label.hair, 0, 120 * 86) };
  const lifted = matteHead(
    { box: { left: 0, top: 0, ...size }, picture, labels, unit: 250 },
    withLabels(labels, Label.hair),
  );
  const [strand, half, gap] = [61, 62, 63].map((x) => pick(lifted.coverage, point(x, 80)));
  expect(strand).toBeGreaterThan(0.95);
  expect(Math.abs(half - 0.5)).toBeLessThan(0.15);
  expect(gap).toBeLessThan(0.05);
  expect(colorGap(colorAt(lifted.picture, 62, 80), hair)).toBeLessThan(12);
  expect(pick(lifted.coverage, point(61, 89))).toBeGreaterThan(0.9);
});

test('a white cuff on a pale wall is found beside the person, and a door frame is not', () => {
  const size = { width: 300, height: 300 };
  const cover = maskOf(size, (_, x) => Math.abs(x - 150) < 40);
  const isCuff = (x, y) => x >= 190 && x < 202 && Math.abs(y - 80) < 20;
  const picture = pictureOf(size, (x, y) =>
    isCuff(x, y) ? [244, 244, 244] : x < 110 && y > 150 ? [120, 80, 40] : [228, 228, 226],
  );
  const odd = findOddities(picture, { surface: complement(cover), cover, least: 5 }, 250);
  expect([point(196, 80), point(196, 200), point(104, 220)].map((at) => pick(odd, at))).toEqual([1, 0, 0]);
});

test('a thing with the features of the person is theirs, though the parser missed it', () => {
  const [columns, rows, side] = [12, 10, 4];
  const isPerson = (column) => column === 5 || column === 6;
  const isThing = (column, row) => column === 7 && row > 5;
  const data = new Float32Array(columns * rows * TOKEN_CHANNELS);
  for (let token = 0; token < columns * rows; token++) {
    const [column, row] = [token % columns, Math.floor(token / columns)];
    data[(token + 1) * TOKEN_CHANNELS - (isPerson(column) || isThing(column, row) ? 1 : 2)] = 1;
  }
  const person = maskOf({ width: side * columns, height: side * rows }, (_, x) =>
    isPerson(Math.floor(x / side)),
  );
  const alike = likeWearer({ data, dims: [1, rows, columns, TOKEN_CHANNELS] }, person, person);
  expect([point(30, 34), point(30, 6), point(18, 34)].map((at) => pick(alike, at))).toEqual([1, 0, 0]);
});

test('the rim of a hand keeps none of the colour of the cloth behind it', () => {
  const [size, skin, cloth] = [{ width: 60, height: 60 }, [220, 170, 140], [10, 10, 90]];
  const within = (radius) => maskOf(size, (_, x, y) => Math.hypot(x - 30, y - 30) < radius);
  const [hand, labels] = [within(17), within(18)];
  const picture = pictureOf(size, (x, y) => (hand.data[y * size.width + x] ? skin : cloth));
  const view = { box: { left: 0, top: 0, ...size }, picture, labels, unit: 400 };
  const cleaned = withCleanRim(view, labels, complement(labels));
  expect(colorGap(colorAt(cleaned.picture, 47, 30), skin)).toBeLessThan(20);
});

describe('a person in gloves', () => {
  const TROUSERS = [52, 70, 107];
  let body;
  beforeAll(async () => {
    const photo = await personPhoto({
      skin: 'light',
      gloves: '#202024',
      top: { color: '#b03a30', sleeves: 'long' },
    });
    body = await analyseBody(openModels(readConfig(process.env).MODELS_DIR, 2), await decode(photo));
  });

  /** The same person, with boxes of [left, top, right, bottom] painted and labelled. */
  function wearing(label, color, ...boxes) {
    const [labels, data] = [body.labels.slice(), body.pixels.slice()];
    for (const [left, top, right, bottom] of boxes) {
      for (let y = top; y < bottom; y++) {
        labels.fill(label, y * body.width + left, y * body.width + right);
        for (let x = left; x < right; x++) data.set(color, 3 * (y * body.width + x));
      }
    }
    const figure = { ...body, labels, arms: body.arms.map((arm) => ({ ...arm, handVisible: true })) };
    return { figure, view: wholeView({ width: body.width, height: body.height, channels: 3, data }, figure) };
  }
  const bagsOf = (color, ...boxes) => {
    const { view, figure } = wearing(Label.bag, color, ...boxes);
    return sortBags(view, figure, newMask(view.labels));
  };

  test('loses them with the top, and has drawn hands and arms in the tone of the face', () => {
    [243, 507].forEach((x, side) => {
      expect(alphaOf(body.outfit.upperArea, { left: x, top: 520, width: 1, height: 1 }).data[0]).toBe(1);
      expect(body.arms[side].handDrawn).toBe(true);
      expect(bytesAt(body.foreground.hands[side], x, 520)[3]).toBe(0);
      const { x: armX, y: armY } = body.arms[side].sections[28].centre;
      expect(
        colorGap(bytesAt(body.bare.arms[side], Math.round(armX), Math.round(armY)), [232, 184, 152]),
      ).toBeLessThan(45);
    });
  });

  test('shows no hand where trousers cut it off', () => {
    const { figure } = wearing(Label.legwear, TROUSERS, [470, 512, 550, 600]);
    expect(showsHand(labelsOf(figure), body.arms[1], body.unit)).toBe(false);
  });

  test('keeps a bag in the hand, and gives a strap to one at the hip', () => {
    const palm = Math.round(palmOf(body.arms[1], body.unit).y);
    const held = bagsOf([200, 160, 40], [470, palm + 8, 580, 650]);
    expect([pick(held.kept, point(530, 600)), held.straps.length]).toEqual([1, 0]);
    const slung = bagsOf([200, 160, 40], [340, 400, 420, 470]);
    expect([pick(slung.kept, point(380, 440)), slung.straps.length]).toEqual([1, 1]);
  });

  test('drops a bag that shows only in part, or that cannot be told from the clothes', () => {
    expect(
      area(bagsOf([200, 160, 40], [330, 380, 360, 480], [330, 450, 430, 480], [400, 380, 430, 480]).kept),
    ).toBe(0);
    expect(area(bagsOf([170, 56, 46], [340, 350, 420, 430]).kept)).toBe(0);
  });

  test('loses both halves of a thing that an arm parts, or neither', () => {
    const { x, y } = body.arms[1].sections[36].centre;
    const [left, top] = [Math.round(x), Math.round(y)];
    const { kept } = bagsOf(
      [200, 160, 40],
      [left - 70, top, left - 14, top + 60],
      [left + 14, top, left + 60, top + 60],
    );
    expect(pick(kept, point(left - 40, top + 30))).toBe(pick(kept, point(left + 40, top + 30)));
  });

  test('keeps a small thing in the hand, with the part of it that the parser missed', () => {
    const palm = Math.round(palmOf(body.arms[1], body.unit).y);
    const { view, figure } = wearing(Label.bag, [200, 160, 40], [495, palm + 8, 520, palm + 38]);
    const missed = maskOf(view.labels, (_, x, y) => x >= 520 && x < 545 && y > palm + 20 && y < palm + 38);
    const { kept, inScene } = sortBags(view, figure, missed);
    expect([pick(kept, point(505, palm + 25)), pick(inScene, point(535, palm + 25))]).toEqual([1, 1]);
  });

  test('loses a bag whose strap would pass through the air', () => {
    expect(area(bagsOf([200, 160, 40], [505, 330, 575, 400]).kept)).toBe(0);
  });

  test('has a top and a skirt where a dress is of two cloths, and a dress where it is of one', () => {
    const labelsAfter = (skirtColor) => {
      const { view, figure } = wearing(Label.dress, [176, 58, 48], [300, 260, 450, 700]);
      for (let y = 470; y < 700; y++)
        for (let x = 300; x < 450; x++) view.picture.data.set(skirtColor, 3 * (y * body.width + x));
      partSeparates(view, figure);
      return [460, 480].map((y) => pick(labelsOf(figure), point(375, y)));
    };
    expect(labelsAfter(TROUSERS)).toEqual([Label.top, Label.skirt]);
    expect(labelsAfter([170, 56, 46])).toEqual([Label.dress, Label.dress]);
  });

  test('is left with nothing that floats beside the figure', () => {
    // With its forearm gone, one glove hangs from nothing.
    const { figure } = wearing(Label.background, [0, 0, 0], [200, 440, 280, 490]);
    const canvas = new Canvas(figure);
    eraseStrays(canvas, figure, body.outfit.upperArea);
    expect(colorGap(colorAt(canvas.pixels, 243, 520), colorAt(canvas.pixels, 190, 520))).toBeLessThan(15);
    expect(colorAt(canvas.pixels, 507, 520)).toEqual(colorAt({ ...body, data: body.pixels }, 507, 520));
  });

  test('has trousers of their own outline, though a phone beside them was taken for them', async () => {
    const { view, figure } = wearing(Label.legwear, TROUSERS, [440, 560, 478, 585]);
    const lower = withLabels(view.labels, Label.legwear);
    const [trousers] = wholeBottoms(view, figure, lower, await loadCreaseAtlas());
    expect([bytesAt(trousers, 474, 572)[3], bytesAt(trousers, 430, 572)[3]]).toEqual([0, 255]);
  });

  test('has whole trousers under a coat, with nothing of the coat on them', async () => {
    const { view, figure } = wearing(Label.outer, [210, 170, 90], [275, 400, 475, 690]);
    const [trousers] = wholeBottoms(
      view,
      figure,
      withLabels(view.labels, Label.legwear),
      await loadCreaseAtlas(),
    );
    for (const [x, y] of [
      [375, 490],
      [330, 560],
      [420, 620],
      [330, 685],
    ]) {
      expect(bytesAt(trousers, x, y)[3]).toBe(255);
      expect(colorGap(bytesAt(trousers, x, y), TROUSERS)).toBeLessThan(25);
    }
    expect(bytesAt(trousers, 278, 670)[3]).toBe(0);
  });
});
