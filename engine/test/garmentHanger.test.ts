import { expect, test } from 'vitest';
import { clearedOfHanger, showsHanger } from '../src/garment/shape/hanger.ts';
import { placed, wholeFrame } from '../src/garment/view.ts';
import { point } from '../src/geometry/index.ts';
import { maskOf, pick, planeOf } from '../src/image/index.ts';

const size = { width: 200, height: 200 };
const half = { width: 100, height: 100 };
const silhouette = maskOf(size, (_, x, y) => y >= 40);
const layout = { picture: wholeFrame(size, size), silhouette, pure: silhouette };
const seen = (chanceAt) => placed(planeOf(half, chanceAt), wholeFrame(size, half).map);

test('cloth under a clip that the network sees keeps its outline, but not the colour of the clip', () => {
  const cleared = clearedOfHanger(
    layout,
    seen((_, x, y) => Number(Math.abs(x - 30) < 4 && y < 30)),
  );
  expect(cleared.silhouette).toBe(silhouette);
  expect([60, 100].map((x) => pick(cleared.pure, point(x, 50)))).toEqual([0, 1]);
});

test('a faint suspicion of a hanger changes nothing', () => {
  const faint = seen(() => 0.01);
  expect(clearedOfHanger(layout, faint)).toBe(layout);
});

test('a bar is a hanger, and a speck is not', () => {
  const withBar = (length) => showsHanger(seen((_, x, y) => Number(x < length && y < 2)));
  expect([withBar(40), withBar(4)]).toEqual([true, false]);
});
