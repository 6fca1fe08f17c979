import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { coverage } from '../src/dress/render/coverage.ts';
import {
  distance,
  invert,
  point,
  similarity,
  sum,
  thinPlateSpline,
  transform,
} from '../src/geometry/index.ts';
import {
  area,
  blur,
  blurAt,
  boundsOf,
  complement,
  components,
  distanceTo,
  fill,
  fillHoles,
  fillPolygon,
  grow,
  intersect,
  linearOf,
  maskOf,
  pick,
  planeOf,
  sample,
  shrink,
  srgbOf,
  threshold,
  warp,
  warpPixels,
} from '../src/image/index.ts';

const SIZE = { width: 120, height: 100 };
const CENTRE = point(60, 50);
const disc = (radius) => maskOf(SIZE, (_, x, y) => distance(point(x, y), CENTRE) <= radius);
const seeded = { seed: 1, numRuns: 40 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

describe('pictures', () => {
  test.each([0.8, 2, 3, 9])('a blur of sigma %d keeps the total, the centre and that spread', (sigma) => {
    const { data } = blur(disc(4), sigma);
    const moment = (values, power) =>
      sum(planeOf(SIZE, (index, x) => values[index] * (x - CENTRE.x) ** power).data) / sum(values);
    expect(sum(data)).toBeCloseTo(area(disc(4)), 0);
    expect(Math.abs(moment(data, 1))).toBeLessThan(0.3);
    expect(Math.sqrt(moment(data, 2) - moment(disc(4).data, 2)) / sigma).toBeCloseTo(1, 0.7);
  });

  test('distances are within 5% of the straight line', () => {
    const distances = distanceTo(disc(0));
    fc.assert(
      fc.property(fc.nat(119), fc.nat(99), (x, y) => {
        const exact = distance(point(x, y), CENTRE);
        expect(Math.abs(pick(distances, point(x, y)) - exact)).toBeLessThanOrEqual(0.05 * exact);
      }),
      seeded,
    );
  });

  test('growing and shrinking agree with distances, and parts add up to the whole, on any mask', () => {
    const size = { width: 13, height: 9 };
    const masks = fc.array(fc.nat(3), { minLength: 117, maxLength: 117 });
    fc.assert(
      fc.property(masks, fc.nat(2), fc.constantFrom(0, 1, 1.5, 2.7, 5, 30), (values, level, radius) => {
        const mask = maskOf(size, (index) => values[index] > level);
        expect(grow(mask, radius)).toEqual(complement(threshold(distanceTo(mask), radius)));
        expect(shrink(mask, radius)).toEqual(threshold(distanceTo(complement(mask)), radius));
        const parts = components(mask).map(({ pixels }) => maskOf(size, (index) => pixels.includes(index)));
        expect(sum(parts.map(area))).toBe(sum(mask.data));
        for (const part of parts) expect(intersect(grow(part, 1), mask)).toEqual(part);
      }),
      seeded,
    );
  });

  test('growing and shrinking move an edge by the radius', () => {
    expect(boundsOf(grow(disc(20), 5))).toEqual(boundsOf(disc(25)));
    expect(Math.abs(boundsOf(shrink(disc(20), 5)).width - boundsOf(disc(15)).width)).toBeLessThanOrEqual(2);
  });

  test('components come largest first, and holes can be filled', () => {
    const [outer, hole, eye] = [30, 20, 5].map(disc);
    const target = maskOf(SIZE, (index) => outer.data[index] - hole.data[index] + eye.data[index]);
    expect(components(target).map(({ pixels }) => pixels.length)).toEqual([
      area(outer) - area(hole),
      area(eye),
    ]);
    expect(fillHoles(target)).toEqual(outer);
  });

  test('filling keeps what is known and stays within its range', () => {
    const known = disc(20);
    const ramp = planeOf(SIZE, (index, x) => (known.data[index] ? x : -999));
    const filled = fill(ramp, known);
    expect(pick(filled, CENTRE)).toBeCloseTo(CENTRE.x);
    expect(filled.data.every((value) => value > 39.9 && value < 80.1)).toBe(true);
  });

  test('every byte survives the way to linear light and back', () => {
    for (let byte = 0; byte < 256; byte++) expect(Math.round(255 * srgbOf(linearOf(byte / 255)))).toBe(byte);
  });

  test('a triangle covers its own area, whichever way it is wound', () => {
    const corner = fc.record({ x: between(1, 118), y: between(1, 98) });
    fc.assert(
      fc.property(corner, corner, corner, (a, b, c) => {
        const exact = Math.abs((b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y)) / 2;
        expect(Math.abs(sum(coverage({ ...SIZE, left: 0, top: 0 }, [a, b, c]).data) - exact)).toBeLessThan(
          15,
        );
        expect(Math.abs(area(fillPolygon(SIZE, [a, b, c])) - exact)).toBeLessThan(120);
      }),
      seeded,
    );
  });
});

describe('geometry', () => {
  test('an affine map is undone by its inverse', () => {
    fc.assert(
      fc.property(between(0.2, 5), between(-3, 3), (zoom, angle) => {
        const map = similarity(point(3, 4), CENTRE, zoom, angle);
        expect(distance(transform(invert(map), CENTRE), point(3, 4))).toBeLessThan(1e-9);
      }),
      seeded,
    );
  });

  test('a spline passes through its pins', () => {
    const pins = [point(0, 0), point(90, 5), point(10, 80), point(100, 100), CENTRE].map((at, index) => ({
      at,
      value: point(index ** 2, -index),
    }));
    const spline = thinPlateSpline(pins, 0);
    for (const { at, value } of pins) expect(distance(spline(at), value)).toBeLessThan(1e-6);
  });
});

test('a warp, square or turned, and a blur along an outline agree with plain sampling', () => {
  const plane = planeOf({ width: 23, height: 17 }, (index) => ((index * 37) % 11) / 11);
  const size = { width: 40, height: 31 };
  for (const angle of [0, 0.3]) {
    const map = similarity(point(4, 2), point(9, 1), 1.7, angle);
    const back = invert(map);
    const sampled = planeOf(size, (_, x, y) => {
      const at = transform(back, point(x, y));
      return sample(plane, at.x, at.y);
    });
    warp(plane, map, size).data.forEach((value, index) => expect(value).toBeCloseTo(sampled.data[index], 2));
  }
  const indexes = [21, 22, 23, 24, 25, 200, 201, 390];
  const oneByOne = indexes.map((index) => blurAt(plane, [index], 1.5)[0]);
  expect([...blurAt(plane, indexes, 1.5)]).toEqual(oneByOne);
});

test.each([1, 3, 4])('turning pixels keeps each of %i channels to itself', (channels) => {
  const size = { width: 30, height: 30 };
  const valueAt = (x, y, channel) => (channel % 2 ? 255 - 5 * x - channel : 8 * y + channel);
  const data = Uint8Array.from({ length: 900 * channels }, (_, at) => {
    const index = Math.floor(at / channels);
    return valueAt(index % 30, Math.floor(index / 30), at % channels);
  });
  const map = similarity(point(15, 15), point(5, 5), 1, 0.4);
  const turned = warpPixels({ ...size, channels, data }, map, { width: 10, height: 10 }, 0);
  turned.data.forEach((value, at) => {
    const index = Math.floor(at / channels);
    const { x, y } = transform(invert(map), point(index % 10, Math.floor(index / 10)));
    expect(Math.abs(value - valueAt(x, y, at % channels))).toBeLessThan(1.1);
  });
});
