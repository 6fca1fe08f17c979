import { describe, expect, it } from 'vitest';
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

function recut(trunkColor, sleeveColor) {
  const trunk = {
    torso: cloth(trunkColor),
    halfChest: HALF_CHEST,
    sides: bothSides((side) => edge(side, HALF_CHEST, 100, 380)),
  };
  const sleeves = bothSides((side) => ({
    cloth: cloth(sleeveColor),
    outer: edge(side, 170, 0, LENGTH),
    inner: edge(side, 125, 70, LENGTH),
    length: LENGTH,
    reach: 'wrist',
  }));
  return { before: sleeves, after: recutSleeves(trunk, sleeves) };
}

const rowOf = ({ width, data }, y) => Array.from({ length: width }, (_, x) => data[4 * (y * width + x) + 1]);

describe('a crumpled sleeve', () => {
  it('takes the level stripes of the trunk, and keeps its own cuff', () => {
    const { after } = recut(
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
    const { before, after } = recut(trunkColor, sleeveColor);
    expect(after[0]).toBe(before[0]);
    expect(after[1]).toBe(before[1]);
  });
});
