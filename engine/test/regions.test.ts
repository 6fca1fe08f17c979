import fc from 'fast-check';
import { expect, test } from 'vitest';
import { feather } from '../src/body/edges.ts';
import { regionsOf } from '../src/body/parse/regions.ts';
import { components, withLabels } from '../src/image/index.ts';

const labelMaps = (labelCount) =>
  fc
    .record({ width: fc.integer({ min: 1, max: 12 }), height: fc.integer({ min: 1, max: 12 }) })
    .chain((size) => {
      const length = size.width * size.height;
      return fc
        .uint8Array({ minLength: length, maxLength: length, max: labelCount - 1 })
        .map((data) => ({ ...size, data }));
    });
const check = (arbitrary, holds) => fc.assert(fc.property(arbitrary, holds), { seed: 1 });

test('regions found by runs are those that a flood fill finds', () => {
  check(labelMaps(3), (labels) => {
    for (const label of [0, 1, 2]) {
      const areas = regionsOf(labels).flatMap((region) => (region.label === label ? [region.area] : []));
      expect(areas.sort((a, b) => b - a)).toEqual(
        components(withLabels(labels, label)).map(({ pixels }) => pixels.length),
      );
    }
  });
});

test('feathering spreads an edge over four pixels and keeps its place', () => {
  const row = [0, 0, 0, 0, 1, 1, 1, 1];
  const { data } = feather({ width: 8, height: 3, data: Uint8Array.from([...row, ...row, ...row]) });
  expect([...data.subarray(8, 16)].map((share) => 16 * share)).toEqual([0, 0, 1, 5, 11, 15, 16, 16]);
});
