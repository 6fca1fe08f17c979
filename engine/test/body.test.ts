import { readFile } from 'node:fs/promises';
import { beforeAll, describe, expect, test } from 'vitest';
import { readIndex } from '../../bench/quality/photos.ts';
import { emptyScene } from '../../fixtures/garments.ts';
import { personPhoto } from '../../fixtures/person.ts';
import { readConfig } from '../../server/src/platform/config.ts';
import { checkPhoto } from '../src/body/figure.ts';
import { analyseBody } from '../src/body/index.ts';
import { labelAt, SKIN } from '../src/body/labels.ts';
import { measureLight } from '../src/body/light.ts';
import { Label } from '../src/body/types.ts';
import { labelsOf } from '../src/body/view.ts';
import { distance, mean, move, point } from '../src/geometry/index.ts';
import { decode, NO_STAGES } from '../src/image/index.ts';
import { openModels } from '../src/models/index.ts';

const models = openModels(readConfig(process.env).MODELS_DIR, 2);
const prepare = async (options, bodyOptions) =>
  analyseBody(models, await decode(await personPhoto(options)), bodyOptions);
const verdict = async (bytes) =>
  checkPhoto(models, await decode(bytes), false, NO_STAGES).then(
    () => 'accepted',
    (error) => error.code ?? Promise.reject(error),
  );

/** The bytes of a patch at a point of the photo. */
function bytesAt({ left, top, width, height, data }, { x, y }) {
  const channels = data.length / (width * height);
  const [column, row] = [Math.round(x) - left, Math.round(y) - top];
  if (column < 0 || row < 0 || column >= width || row >= height) return Array(channels).fill(0);
  return [...data.subarray(channels * (row * width + column), channels * (row * width + column + 1))];
}
const photoOf = ({ width, height, pixels }) => ({ left: 0, top: 0, width, height, data: pixels });
const colorGap = (a, b) => Math.max(...[0, 1, 2].map((channel) => Math.abs(a[channel] - b[channel])));

function meanColor(bytes, channels, isWanted) {
  const pixels = Array.from({ length: bytes.length / channels }, (_, pixel) => pixel).filter(isWanted);
  return [0, 1, 2].map((channel) => mean(pixels.map((pixel) => bytes[channels * pixel + channel])));
}

describe('the body check', () => {
  test.each([
    ['head_cut_off', { cropped: 'head' }],
    ['feet_cut_off', { cropped: 'feet' }],
    ['several_people', { doubled: true }],
    ['too_small', { height: 240 }],
    ['too_dark', { brightness: 0.12 }],
  ])('refuses with %s', async (code, options) => {
    expect(await verdict(await personPhoto(options))).toBe(code);
  });

  test('finds no person in an empty room, nor in a picture of one pixel', async () => {
    expect(await verdict(await emptyScene())).toBe('no_person');
    const pixel = { width: 1, height: 1, channels: 3, data: Uint8Array.of(200, 200, 200) };
    await expect(analyseBody(models, pixel)).rejects.toMatchObject({ code: 'no_person' });
  });

  test('with `partial`, continues the legs below the photo', async () => {
    const { legs, height } = await prepare({ cropped: 'feet' }, { partial: true });
    for (const { sections } of legs) {
      expect(sections.at(-1).centre.y).toBeGreaterThan(height);
      expect(Math.abs(sections.at(-1).centre.x - sections[0].centre.x)).toBeLessThan(50);
    }
  });
});

describe('the body model', () => {
  let body;
  beforeAll(async () => {
    body = await prepare();
  });

  test('labels what the photo shows', () => {
    const at = (x, y) => labelAt(labelsOf(body), point(x, y));
    const places = [at(375, 65), at(375, 140), at(375, 350), at(330, 750), at(325, 935), at(100, 500)];
    expect(places).toEqual([Label.hair, Label.skin, Label.top, Label.legwear, Label.shoes, Label.background]);
    expect([at(258, 430), at(492, 430)]).toEqual([Label.arm, Label.arm + 1]);
  });

  test('measures the drawn forearm and waist', () => {
    for (const { sections, handVisible } of body.arms) {
      expect(handVisible).toBe(true);
      expect(sections[28].bare).toBe(true);
      expect(Math.abs(sections[28].radius - 16)).toBeLessThan(3);
    }
    expect(Math.abs(body.torso[13].halfWidth - 76)).toBeLessThan(7);
    expect(Math.abs(body.yaw)).toBeLessThan(0.25);
  });

  test('keeps a large build large, in the trunk and in the covered legs', async () => {
    const large = await prepare({ build: 1.3 });
    expect(large.torso[13].halfWidth / body.torso[13].halfWidth).toBeGreaterThan(1.22);
    expect(large.legs[0].sections[10].radius / body.legs[0].sections[10].radius).toBeGreaterThan(1.15);
  });

  test('continues the wall and the floor behind the person', () => {
    for (const [x, y] of [
      [302, 350],
      [335, 650],
      [335, 870],
    ]) {
      expect(colorGap(bytesAt(body.plate, point(x, y)), bytesAt(photoOf(body), point(100, y)))).toBeLessThan(
        12,
      );
    }
  });

  test('keeps the face and the hands in front, and real skin as it is', () => {
    const { nose, chin } = body.head;
    for (const heading of [point(1, 0), point(-1, 0), point(0, 1), point(0, -1)]) {
      expect(bytesAt(body.foreground.head, move(nose, heading, 0.8 * distance(nose, chin)))[3]).toBe(255);
    }
    expect(bytesAt(body.foreground.hands[1], point(507, 520))[3]).toBe(255);
    const forearm = body.arms[0].sections[30].centre;
    expect(bytesAt(body.bare.arms[0], forearm)).toEqual([...bytesAt(photoOf(body), forearm), 255]);
  });

  const relit = (change) => {
    const data = body.pixels.map((value, byte) => Math.min(255, change(value, Math.floor(byte / 3))));
    return measureLight({ width: body.width, height: body.height, channels: 3, data }, body);
  };

  test('a rim of light is found on the side that has it', () => {
    const reach = Math.round(0.04 * body.unit);
    const { rims } = relit((value, pixel) => (body.labels[pixel + reach] ? value : 1.4 * value));
    expect(rims[1]).toBeGreaterThan(body.light.rims[1] + 0.2);
    expect(rims[0]).toBeLessThan(body.light.rims[0] + 0.1);
  });

  test('flare from a burnt-out background dims new clothes, and dark skin before a white wall does not', () => {
    const before = (flare) =>
      relit((value, pixel) => (body.labels[pixel] ? flare + 0.35 * value : 255)).white;
    expect(before(40)).toBeLessThan(0.7 * before(0));
    expect(before(0)).toBeGreaterThan(0.8);
  });

  test('a pure white backdrop gives neutral light', () => {
    const data = body.pixels.map((value, byte) => (body.labels[Math.floor(byte / 3)] ? value : 255));
    const { tint } = measureLight({ width: body.width, height: body.height, channels: 3, data }, body);
    for (const gain of tint) expect(gain).toBeCloseTo(1, 2);
  });
});

test.each(['light', 'dark'])('covered limbs are drawn whole, in the tone of %s skin', async (skin) => {
  const body = await prepare({ skin, top: { color: '#3355aa', sleeves: 'long' } });
  const real = meanColor(body.pixels, 3, (pixel) => SKIN.includes(body.labels[pixel]));
  const limbs = [...body.arms, ...body.legs];
  [...body.bare.arms, ...body.bare.legs].forEach((patch, index) => {
    for (const { centre } of limbs[index].sections.slice(10))
      expect(bytesAt(patch, centre)[3]).toBeGreaterThan(240);
    const drawn = meanColor(patch.data, 4, (pixel) => patch.data[4 * pixel + 3] === 255);
    // Legs are yellower than faces and hands.
    [0.1, 0.1, index < 2 ? 0.1 : 0.17].forEach((leeway, channel) =>
      expect(Math.abs(drawn[channel] / real[channel] - 1)).toBeLessThan(leeway),
    );
  });
});

test('a head scarf stays on, with its drape', async () => {
  const { foreground } = await prepare({ headScarf: '#7a3b5e', top: { color: '#3355aa', sleeves: 'long' } });
  for (const at of [point(375, 60), point(330, 150), point(375, 205), point(375, 260)]) {
    expect(bytesAt(foreground.head, at)[3]).toBe(255);
  }
  expect(bytesAt(foreground.head, point(375, 320))[3]).toBe(0);
});

describe.runIf(process.env.EVAL_PHOTOS)('on real photos', () => {
  const verdicts = async (rows) => {
    const results = [];
    for (const { path } of rows) results.push(await verdict(await readFile(path)));
    return results;
  };

  // `npm run eval` checks all of them, and each reason.
  test('accepts people and refuses other photos', async () => {
    const aFew = (folder) =>
      readIndex(process.env.EVAL_PHOTOS, folder).filter((_, index) => index % 14 === 0);
    expect(new Set(await verdicts(aFew('people')))).toEqual(new Set(['accepted']));
    expect(await verdicts(aFew('not-body'))).not.toContain('accepted');
  });
});
