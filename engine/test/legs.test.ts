import { describe, expect, test } from 'vitest';
import { endOf } from '../src/body/measure/limb.ts';
import { meetingFoot } from '../src/body/skin/foot.ts';
import { bareLegs } from '../src/body/skin/limbs.ts';
import { Label } from '../src/body/types.ts';
import { limbLength } from '../src/dress/fit/anatomy.ts';
import { collarOf, withHem } from '../src/dress/fit/trouserHem.ts';
import { Canvas } from '../src/dress/layer/canvas.ts';
import { restoreBareShins } from '../src/dress/layer/ownShins.ts';
import { shapeTrousers } from '../src/garment/shape/lower.ts';
import { CROTCH_ROW } from '../src/garment/types.ts';
import { linspace, point, subtract } from '../src/geometry/index.ts';
import { maskOf, newPlane, pick } from '../src/image/index.ts';
import { at, bytesAt, drawPerson, SIZE, skinSource, TONES, UNIT } from './strokePerson.ts';

describe('legs that overlap', () => {
  test('keep their real skin whole across the border of their labels', () => {
    const [, front] = bareLegs(skinSource(drawPerson({ shorts: true, stance: 0.4 })));
    for (const aside of [-1, 0, 1])
      expect(bytesAt(front, at(aside / UNIT, 2.3))).toEqual([...TONES.light, 255]);
  });

  test('are measured about as thick as legs that stand apart', () => {
    const [apart, overlapping] = [1, 0.2].map(
      (stance) => drawPerson({ shorts: true, stance }).figure.legs[0].sections[27].radius,
    );
    expect(overlapping / apart).toBeGreaterThan(0.88);
  });

  test('are drawn with the far one in the shade of the near one', () => {
    const person = drawPerson({ stance: 0.4 });
    const [far, near] = bareLegs(skinSource(person, TONES.light, { side: 0 })).map(
      (patch, side) => bytesAt(patch, person.figure.legs[side].sections[28].centre)[1],
    );
    expect(far).toBeLessThan(0.92 * near);
  });
});

test('a covered shin widens to the ankle that shows under its hem', () => {
  const { figure } = drawPerson();
  const { centre, radius } = endOf(figure.legs[1]);
  const [left, right] = [centre.x - radius, centre.x + radius + 0.03 * UNIT];
  for (let y = Math.round(centre.y) - 4; y < centre.y + 0.11 * UNIT; y++)
    figure.labels.fill(Label.leg + 1, y * SIZE.width + left, y * SIZE.width + right + 1);
  const met = endOf(meetingFoot(figure, figure.legs[1]));
  expect(Math.abs(met.centre.x + met.radius - right)).toBeLessThan(1.5);
});

test('shins that were bare and stay bare are the photo’s own, and the ground beside them stays scene', () => {
  const { photo, figure } = skinSource(drawPerson({ shorts: true }));
  const plate = { left: 0, top: 0, ...SIZE, data: new Uint8Array(4 * figure.labels.length).fill(255) };
  const body = { ...figure, pixels: photo.data, plate };
  const canvas = new Canvas(body);
  canvas.erase(plate);
  restoreBareShins(canvas, body, {});
  const isOwn = (down) => {
    const start = 3 * SIZE.width * Math.round(at(0, down).y);
    return photo.data
      .subarray(start, start + 3 * SIZE.width)
      .every((byte, index) => byte === canvas.pixels.data[start + index]);
  };
  expect([1.8, 2.3, 2.6].map(isOwn)).toEqual([false, true, true]);
  expect(pick(canvas.figureIn(plate), at(0.4, 2.4))).toBe(0);
});

describe('a long hem', () => {
  const { figure } = drawPerson();
  const [leg] = figure.legs;

  test('rests on the instep and falls on either side of it', () => {
    const stops = linspace(0, limbLength(leg) + 0.06 * UNIT, 20);
    const tube = stops.map((y) =>
      linspace(-1, 1, 11).map((across) => ({ across, at: point(0.12 * UNIT * across, y) })),
    );
    const hem = withHem(figure, leg, tube, stops, newPlane({ width: 4, height: 4 })).at(-1);
    for (const edge of [hem[0], hem[10]]) expect(edge.at.y - hem[5].at.y).toBeGreaterThan(0.04 * UNIT);
  });

  test('is as wide as the top of the shoe', () => {
    for (const reach of collarOf(figure, leg)) expect(reach / UNIT).toBeCloseTo(0.05, 1);
  });
});

test('short shorts get an inseam that runs down, though their inner corners are found far along the hem', () => {
  const size = { width: 240, height: 160 };
  const silhouette = maskOf(size, (_, x, y) => x >= 20 && x <= 220 && y >= 10 && y <= 150);
  const picture = { ...size, channels: 3, data: new Uint8Array(3 * size.width * size.height).fill(90) };
  const pair = (aside, y) => [point(120 - aside, y), point(120 + aside, y)];
  const landmarks = {
    waist: pair(100, 10),
    waistFront: point(120, 10),
    crotch: point(120, 148),
    legOuter: pair(100, 150),
    legInner: pair(35, 150),
  };
  for (const { inner } of shapeTrousers({ picture, silhouette, pure: silhouette }, landmarks, false, true)
    .legs) {
    const inseam = subtract(inner.at(-1), inner[CROTCH_ROW]);
    expect(inseam.y).toBeGreaterThan(25);
    expect(Math.abs(inseam.x)).toBeLessThan(5);
  }
});
