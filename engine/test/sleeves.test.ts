import { describe, expect, it } from 'vitest';
import { matchSleeves } from '../src/garment/shape/matchSleeves.ts';
import { recutSleeves } from '../src/garment/shape/recut.ts';
import { bothSides, linspace, point, SIDE_SIGN } from '../src/geometry/index.ts';

const [SIZE, MIDDLE, HALF_CHEST, LENGTH] = [500, 250, 120, 320];
const RED = [200, 20, 20, 255];

const stripes = (place) => (place & 8 ? [30, 30, 90, 255] : [235, 235, 235, 255]);

function cloth(colorAt) {
  const data = new Uint8Array(4 * SIZE * SIZE);
  for (let index = 0; index < SIZE * SIZE; index++)
    data.set(colorAt(index % SIZE, Math.floor(index / SIZE)), 4 * index);
  return { width: SIZE, height: SIZE, channels: 4, origin: point(0, 0), data };
}

const edge = (side, out, from, to) =>
  linspace(from, to, 25).map((y) => point(MIDDLE + SIDE_SIGN[side] * out, y));

function mended(mend, trunkColor, sleeveColor) {
  const trunk = {
    torso: cloth(trunkColor),
    halfChest: HALF_CHEST,
    shoulders: bothSides((side) => edge(side, HALF_CHEST, 0, 100)[0]),
    sides: bothSides((side) => edge(side, HALF_CHEST, 100, 380)),
  };
  const sleeves = bothSides((side) => ({
    cloth: cloth(sleeveColor),
    outer: edge(side, 170, 0, LENGTH),
    inner: edge(side, 125, 70, LENGTH),
    length: LENGTH,
    reach: 'wrist',
  }));
  return { before: sleeves, after: mend(trunk, sleeves) };
}

const rowOf = ({ width, data }, y) => Array.from({ length: width }, (_, x) => data[4 * (y * width + x) + 1]);

describe('a crumpled sleeve', () => {
  it('takes the level stripes of the trunk, and keeps its own cuff', () => {
    const { after } = mended(
      recutSleeves,
      (_, y) => stripes(y),
      (x, y) => (y > 0.9 * LENGTH ? RED : stripes(y + 30 * Math.sin(x / 9))),
    );
    for (const sleeve of after) {
      expect(new Set(rowOf(sleeve.cloth, 100)).size).toBe(1);
      expect(new Set(rowOf(sleeve.cloth, LENGTH - 5))).toEqual(new Set([RED[1]]));
    }
  });

  it.each([
    ['is plain', (_, y) => stripes(y), () => [130, 130, 160, 255]],
    ['has other colours', (_, y) => stripes(y), (_, y) => (y & 8 ? RED : [250, 220, 40, 255])],
    ['matches only the chest', (_, y) => (y < 230 ? stripes(y) : RED), (_, y) => stripes(y)],
  ])('stays as it is when it %s', (_, trunkColor, sleeveColor) => {
    const { before, after } = mended(recutSleeves, trunkColor, sleeveColor);
    expect(after[0]).toBe(before[0]);
    expect(after[1]).toBe(before[1]);
  });
});

describe('a plain sleeve', () => {
  const [GREY, WHITE, PINK] = [
    [140, 145, 145, 255],
    [235, 235, 235, 255],
    [235, 170, 180, 255],
  ];
  const colorsAt = (sleeves, y) =>
    sleeves.map(({ cloth }, side) => {
      const start = 4 * (y * SIZE + MIDDLE + SIDE_SIGN[side] * 148);
      return [...cloth.data.subarray(start, start + 4)];
    });

  it('that lay in shade, or by the window, takes the tone of the trunk', () => {
    const { after } = mended(
      matchSleeves,
      () => GREY,
      (x) => (x < MIDDLE ? [90, 88, 75, 255] : [190, 200, 205, 255]),
    );
    expect(colorsAt(after, 200)).toEqual([GREY, GREY]);
  });

  it.each([
    ['and its twin are darker than the trunk', () => WHITE, () => [200, 200, 200, 255], 200],
    ['has a colour of its own', () => WHITE, (x) => (x < MIDDLE ? PINK : WHITE), 200],
    [
      'carries on a darker yoke',
      (_, y) => (y < 100 ? GREY : WHITE),
      (x, y) => (x < MIDDLE && y < 150 ? GREY : WHITE),
      80,
    ],
  ])('keeps its tone when it %s', (_, trunkColor, sleeveColor, y) => {
    const { before, after } = mended(matchSleeves, trunkColor, sleeveColor);
    expect(colorsAt(after, y)).toEqual(colorsAt(before, y));
  });
});
