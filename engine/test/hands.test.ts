import { describe, expect, test } from 'vitest';
import { asPhotographed, palmOf } from '../src/body/measure/hand.ts';
import { endOf } from '../src/body/measure/limb.ts';
import { pointsNear } from '../src/body/measure/nearby.ts';
import { fingersIntoPocket } from '../src/body/measure/pocket.ts';
import { markBeard } from '../src/body/parse/beard.ts';
import { rejoinFingers } from '../src/body/parse/wrists.ts';
import { sortBags } from '../src/body/scene/bags.ts';
import { findTails } from '../src/body/scene/tails.ts';
import { bareArms } from '../src/body/skin/limbs.ts';
import { bareTrunk } from '../src/body/skin/trunk.ts';
import { Label } from '../src/body/types.ts';
import { colorPatch, maskPatch, wholeView } from '../src/body/view.ts';
import { limbLength } from '../src/dress/fit/anatomy.ts';
import { Canvas } from '../src/dress/layer/canvas.ts';
import { layerHandsBehind, layerHandsInFront } from '../src/dress/layer/ownHands.ts';
import { alphaOf } from '../src/dress/layer/patch.ts';
import { settlePockets } from '../src/dress/layer/pockets.ts';
import { distance, midpoint, move, point, sum } from '../src/geometry/index.ts';
import { area, maskOf, newMask, pick, withLabels } from '../src/image/index.ts';
import { at, drawPerson, SIZE, skinSource, TONES, UNIT } from './strokePerson.ts';

function relabelNear(labels, from, to, centre, radius) {
  for (const { x, y } of pointsNear(labels, from, centre, radius * UNIT))
    labels.data[y * SIZE.width + x] = to;
}

describe('a sleeve that stays', () => {
  /** How much redder than blue the picture is where the right hand belongs. All but skin is grey. */
  function warmthAtPalm(person, outfit) {
    const source = skinSource(person);
    const view = wholeView(source.photo, person.figure);
    const worn = {
      upper: colorPatch(view, source.photo, withLabels(person.labels, Label.top)),
      lowerArea: maskPatch(view, withLabels(person.labels, Label.skirt, Label.legwear)),
    };
    const { body } = settlePockets(
      {
        ...person.figure,
        pixels: source.photo.data,
        light: source.light,
        plate: view.box,
        bare: bareArms(source),
        outfit: worn,
      },
      outfit,
    );
    const canvas = new Canvas(body);
    layerHandsBehind(canvas, body);
    layerHandsInFront(canvas, body);
    const { x, y } = palmOf(asPhotographed(body).arms[1], UNIT);
    const byte = 3 * (Math.round(y) * SIZE.width + Math.round(x));
    return canvas.pixels.data[byte] - canvas.pixels.data[byte + 2];
  }

  test('ends in a hand when the skirt that hid it goes', () => {
    const person = drawPerson({ hands: false });
    relabelNear(person.labels, [Label.background, Label.legwear], Label.skirt, at(0, 1.3), 0.65);
    expect(warmthAtPalm(person, {})).toBeGreaterThan(30);
  });

  test('gets no second hand when the fingers of its own show below a long cuff', () => {
    const person = drawPerson({ hands: false });
    const palm = palmOf(asPhotographed(person.figure).arms[1], UNIT);
    relabelNear(person.labels, [Label.background, Label.legwear], Label.skirt, at(0, 1.3), 0.65);
    relabelNear(person.labels, [Label.skirt], Label.scarf, palm, 0.045);
    expect(warmthAtPalm(person, {})).toBe(0);
  });

  test('stays as it is when the bottoms did not hide the hand', () => {
    expect(warmthAtPalm(drawPerson({ hands: false }), {})).toBe(0);
  });
});

test('a drawn arm and hand are as large as real ones, and the two hands differ', () => {
  const source = skinSource(drawPerson({ hands: false }));
  const lengths = bareArms(source).arms.map((patch, side) => {
    const arm = source.figure.arms[side];
    const wrist = endOf(arm).centre;
    expect(distance(arm.sections[0].centre, wrist) / UNIT).toBeGreaterThan(1);
    expect(sum(alphaOf(patch, { ...patch, top: Math.round(wrist.y) }).data) / UNIT ** 2).toBeCloseTo(
      0.034,
      2,
    );
    return patch.top + patch.height;
  });
  expect(lengths[0]).not.toBe(lengths[1]);
});

test.each([0, 0.005, 0.01, 0.02, 0.04])('the back of a hand has a length, with a cuff at %f', (cuff) => {
  for (const arm of drawPerson({ cuff, build: 1.25 }).figure.arms)
    expect(arm.knuckles ? distance(arm.knuckles.centre, endOf(arm).centre) : 1).toBeGreaterThan(0.9);
});

test('a small hand that rests high and ends at the bottoms has its fingers in a pocket', () => {
  const { labels, figure } = drawPerson();
  const [arm] = figure.arms;
  const wrist = endOf(arm).centre;
  expect(fingersIntoPocket(labels, arm, wrist.y, UNIT)).toBeUndefined();
  relabelNear(labels, [Label.background, Label.arm], Label.legwear, move(wrist, point(0, 0.5), UNIT), 0.3);
  expect((midpoint(...fingersIntoPocket(labels, arm, wrist.y, UNIT).pocket).y - wrist.y) / UNIT).toBeCloseTo(
    0.2,
    1,
  );
  expect(fingersIntoPocket(labels, arm, wrist.y - 0.2 * UNIT, UNIT)).toBeUndefined();
});

describe('over a hand in a pocket', () => {
  const { figure } = drawPerson({ pocket: 'bare' });
  const hem = [at(-0.26, 1.05), at(0.26, 1.05)];
  const wearing = (reach) =>
    settlePockets(
      { ...figure, bare: { arms: [], pocketed: [] } },
      {
        top: {
          hemLevel: 1.05,
          torso: { mesh: [], outline: hem, trim: hem },
          sleeves: [{ reach }, { reach }],
        },
      },
    );

  test('both edges of a hem ride up', () => {
    const { outline, trim } = wearing(0.3 * UNIT).outfit.top.torso;
    expect(outline[1].y).toBeLessThan(figure.arms[1].pocket[0].y);
    expect(trim).toEqual(outline);
  });

  test('a sleeve that would leave no skin in sight gets a hand', () => {
    expect(wearing(limbLength(figure.arms[1])).body.arms[1].pocket).toBeUndefined();
  });
});

test('a hand above a clothed shoulder does not raise the bare one', () => {
  const drawnArea = (hasHand) => {
    const person = drawPerson();
    const above = move(person.figure.shoulders[0].tip, point(0, -0.07), UNIT);
    relabelNear(person.labels, [Label.background], Label.top, above, 0.12);
    if (hasHand) relabelNear(person.labels, [Label.top], Label.arm, above, 0.01);
    const trunk = bareTrunk(skinSource(person), []);
    return sum(alphaOf(trunk, trunk).data) / UNIT ** 2;
  };
  expect(drawnArea(true)).toBeCloseTo(drawnArea(false), 3);
});

test('fingers that were taken for a thigh go back to their hand, and a bare leg stays one', () => {
  const { labels, figure } = drawPerson({ shorts: true });
  const palm = palmOf(figure.arms[0], UNIT);
  relabelNear(labels, [Label.arm], Label.leg, palm, 0.05);
  rejoinFingers(labels, { hips: [at(0, 1)], unit: UNIT });
  expect([palm, at(-0.16, 2.2)].map((place) => pick(labels, place))).toEqual([Label.arm, Label.leg]);
});

test.each([
  ['stays in a hand', 0.12, 1],
  ['stays on a long strap from a hand', 0.6, 1],
  ['goes with the sleeve that it lies on', -0.4, 0],
])('a small thing %s', (_, belowPalm, kept) => {
  const person = drawPerson();
  const { labels, figure } = person;
  const place = move(palmOf(figure.arms[0], UNIT), point(0, belowPalm), UNIT);
  relabelNear(labels, [Label.background, Label.top, Label.arm], Label.bag, place, 0.07);
  const bags = sortBags(wholeView(skinSource(person).photo, figure), figure, newMask(SIZE));
  expect(pick(bags.kept, place)).toBe(kept);
});

test.each([
  ['is a beard under a grey moustache', -0.35, Label.hair],
  ['is the scarf under a bare lip', -0.27, Label.scarf],
])('grey on the chin that was labelled as a scarf %s', (_, greyFrom, label) => {
  const rowOf = (pixel) => Math.floor(pixel / SIZE.width);
  const labels = newMask(SIZE);
  labels.data.fill(Label.skin).fill(Label.scarf, Math.round(at(0, -0.28).y) * SIZE.width);
  const data = Uint8Array.from({ length: 3 * labels.data.length }, (__, byte) =>
    rowOf(byte / 3) < at(0, greyFrom).y ? TONES.light[byte % 3] : 170,
  );
  const face = {
    eyes: [at(-0.05, -0.48), at(0.05, -0.48)],
    mouth: [at(-0.04, -0.31), at(0.04, -0.31)],
    unit: UNIT,
  };
  markBeard({ ...SIZE, channels: 3, data }, labels, face);
  expect(pick(labels, at(0, -0.24))).toBe(label);
});

describe('below the labelled hem of a top', () => {
  const [top, bottoms] = [maskOf(SIZE, (_, __, y) => y < 200), maskOf(SIZE, (_, __, y) => y >= 200)];
  const tailsOf = (greyAt) => {
    const data = Uint8Array.from({ length: 3 * top.data.length }, (_, byte) =>
      greyAt(Math.floor(byte / 3) % SIZE.width, byte / 3 / SIZE.width),
    );
    return findTails({ picture: { ...SIZE, channels: 3, data }, unit: UNIT }, top, bottoms);
  };

  test('a corner in its colour is a part of it', () => {
    const tails = tailsOf((x, y) => (y < Math.max(200, 224 - Math.abs(x - 100) / 2) ? 240 : 40));
    expect([point(100, 214), point(200, 214)].map((place) => pick(tails, place))).toEqual([1, 0]);
  });

  test('its shadow is not', () => {
    expect(area(tailsOf((_, y) => (y < 210 ? 150 : 200)))).toBe(0);
  });
});
