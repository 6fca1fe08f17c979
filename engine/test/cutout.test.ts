import { describe, expect, test } from 'vitest';
import { Label } from '../src/body/types.ts';
import { isStudioPhoto } from '../src/garment/cloth/backdrop.ts';
import { calmEdges } from '../src/garment/cloth/matte.ts';
import { outlineOf } from '../src/garment/worn/outline.ts';
import { newMask, pick, planeOf, threshold, withLabels } from '../src/image/index.ts';

const size = { width: 200, height: 240 };

describe('the outline of a worn garment', () => {
  function outlineWith(label, [left, top, right, bottom], clothes?) {
    const labels = newMask(size);
    for (let y = 20; y < 220; y++) labels.data.fill(Label.top, y * size.width + 40, y * size.width + 160);
    for (let y = top; y < bottom; y++) labels.data.fill(label, y * size.width + left, y * size.width + right);
    const { whole, shown } = outlineOf(withLabels(labels, Label.top), labels, clothes);
    return (x, y) => ({ whole: pick(whole, { x, y }), shown: pick(shown, { x, y }) });
  }

  test('cloth goes on under a hand on the hip', () => {
    const at = outlineWith(Label.arm, [10, 140, 70, 170]);
    expect(at(58, 155)).toEqual({ whole: 1, shown: 0 });
    expect(at(25, 155)).toEqual({ whole: 0, shown: 0 });
  });

  test('a neckline stays open', () => {
    expect(outlineWith(Label.skin, [85, 0, 115, 60])(100, 45).whole).toBe(0);
  });

  test('a print that the parser takes for a bag is kept as it is', () => {
    const clothes = planeOf(size, () => 0.9);
    expect(outlineWith(Label.bag, [80, 90, 120, 130], clothes)(100, 110)).toEqual({ whole: 1, shown: 1 });
  });

  test('the gap between an arm and the trunk stays open', () => {
    expect(outlineWith(Label.background, [55, 90, 70, 170])(62, 130).whole).toBe(0);
  });
});

test('a vague edge is evened out, while a crisp one keeps its teeth', () => {
  const toothed = (softness) =>
    Float32Array.from({ length: size.width * size.height }, (_, index) => {
      const [x, y] = [index % size.width, Math.floor(index / size.width)];
      return 1 / (1 + Math.exp((x - 100 - 4 * Math.sin(y / 2)) / softness));
    });
  const roughness = (softness) => {
    const { data } = threshold(calmEdges({ ...size, data: toothed(softness) }));
    const ends = [100, 103, 106, 109, 112].map((y) => data.indexOf(0, y * size.width) % size.width);
    return Math.max(...ends) - Math.min(...ends);
  };
  expect(roughness(3)).toBeLessThanOrEqual(2);
  expect(roughness(0.3)).toBeGreaterThanOrEqual(6);
});

test('a narrow gap between two legs is not evened out', () => {
  const legs = planeOf(size, () => 1);
  for (let y = 0; y < size.height; y++) legs.data.fill(0.3, y * size.width + 98, y * size.width + 103);
  expect(pick(calmEdges(legs), { x: 100, y: 120 })).toBeLessThan(0.5);
});

describe('a studio', () => {
  const backdrop = (shadeAt) => ({
    ...size,
    channels: 3 as const,
    data: Uint8Array.from({ length: 3 * size.width * size.height }, (_, index) =>
      shadeAt(Math.floor(index / (3 * size.width))),
    ),
  });

  test('may have a grey backdrop that darkens downwards, but not a grainy one', () => {
    expect(isStudioPhoto(backdrop((y) => 215 - y / 8))).toBe(true);
    expect(isStudioPhoto(backdrop((y) => 200 + ((y * y) % 13)))).toBe(false);
  });
});
