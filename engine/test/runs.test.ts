import { expect, test } from 'vitest';
import { gaussianKernel, point, sum, type Size } from '../src/geometry/index.ts';
import {
  blur,
  closing,
  gapsBetween,
  grow,
  intersect,
  maskOf,
  opening,
  pick,
  planeOf,
  resize,
  runsAlongEdge,
  runsOf,
  sample,
  sharedRuns,
  shrink,
  without,
  type Plane,
} from '../src/image/index.ts';

const SIZES = [
  { width: 1, height: 9 },
  { width: 5, height: 2 },
  { width: 61, height: 47 },
];

const blotches = (size: Size, phase: number) =>
  maskOf(size, (_, x, y) => Math.sin(x / 4 + phase) * Math.cos(y / 3) + Math.sin((x * y) / 90) > 0.2);

const farthestApart = (one: Plane, other: Plane) =>
  Math.max(...one.data.map((value, index) => Math.abs(value - other.data[index])));

test.each(SIZES)('work on runs agrees with work on pixels, at $width by $height', (size) => {
  const [mask, other] = [blotches(size, 0.5), blotches(size, 2)];
  expect(gapsBetween(runsOf(mask), size)).toEqual(runsOf(mask, false));
  expect(sharedRuns(runsOf(mask), runsOf(other))).toEqual(runsOf(intersect(mask, other)));
  expect(runsAlongEdge(runsOf(mask), size, 2)).toEqual(runsOf(without(grow(mask, 2), shrink(mask, 2))));
  expect(opening(mask, 2)).toEqual(grow(shrink(mask, 2), 2));
  expect(closing(mask, 2)).toEqual(shrink(grow(mask, 2), 2));
});

test.each(SIZES)('a blur is the plain sum of its taps, at $width by $height', (size) => {
  const [mask, sigma, radius] = [blotches(size, 0.5), 2.3, 6];
  const weighed = (read: (offset: number) => number) =>
    sum(gaussianKernel(sigma, radius).map((weight, tap) => weight * read(tap - radius)));
  const plain = planeOf(size, (_, x, y) =>
    weighed((down) => weighed((across) => pick(mask, point(x + across, y + down)))),
  );
  expect(farthestApart(blur(mask, sigma), plain)).toBeLessThan(1e-5);
});

test.each(SIZES)('enlarging a shape loses none of its edge, at $width by $height', (size) => {
  const [mask, larger] = [blotches(size, 0.5), { width: 3 * size.width, height: 3 * size.height }];
  const plain = planeOf(larger, (_, x, y) => sample(mask, (x - 1) / 3, (y - 1) / 3));
  expect(farthestApart(resize(mask, larger), plain)).toBeLessThan(1e-5);
});
