import { describe, expect, test } from 'vitest';
import { palmOf } from '../src/body/measure/hand.ts';
import { openFingerGaps } from '../src/body/skin/fingerGaps.ts';
import { bareArms, bareLegs } from '../src/body/skin/limbs.ts';
import { bareTrunk } from '../src/body/skin/trunk.ts';
import { Label } from '../src/body/types.ts';
import { settlePockets } from '../src/dress/layer/pockets.ts';
import { distance, linspace, mean, midpoint, move, point } from '../src/geometry/index.ts';
import { SIZE, UNIT, TONES, at, drawPerson, skinSource, bytesAt } from './strokePerson.ts';

/** The green of a limb, along a line that lies `aside` radii to the right of its middle. */
const greensAlong = (patch, { sections }, aside) =>
  sections
    .slice(10, 36)
    .map(({ centre, radius }) => bytesAt(patch, move(centre, point(aside, 0), radius))[1]);

describe('under a coat', () => {
  const [fitted, inCoat, large] = [{}, { coat: 0.06 }, { coat: 0.06, build: 1.25 }].map(
    (options) => drawPerson(options).figure,
  );

  test('the waist, the shoulders and the arms are not those of the coat', () => {
    expect(inCoat.torso[12].halfWidth / fitted.torso[12].halfWidth).toBeLessThan(1.1);
    expect(distance(inCoat.shoulders[1].tip, fitted.shoulders[1].tip)).toBeLessThan(0.025 * UNIT);
    expect(inCoat.shoulders[1].neck.y).toBeGreaterThan(inCoat.head.chin.y);
    expect(inCoat.arms[1].sections[10].radius).toBeLessThan(0.088 * UNIT);
  });

  test('a large build stays large', () => {
    expect(large.torso[12].halfWidth / inCoat.torso[12].halfWidth).toBeGreaterThan(1.12);
    expect(large.arms[1].sections[10].radius / inCoat.arms[1].sections[10].radius).toBeGreaterThan(1.12);
  });
});

describe.each(Object.entries(TONES))('%s skin', (_, tone) => {
  test('an arm whose hand is out of sight ends in a hand of that tone', () => {
    const source = skinSource(drawPerson({ hands: false }), tone);
    bareArms(source).arms.forEach((patch, side) => {
      const palm = palmOf(source.figure.arms[side], UNIT);
      const reds = linspace(-0.06, 0.1, 9).map((down) => bytesAt(patch, move(palm, point(0, down), UNIT))[0]);
      expect(bytesAt(patch, palm)[3]).toBe(255);
      expect(Math.abs(mean(reds) / tone[0] - 1)).toBeLessThan(0.2);
    });
  });

  test('a drawn leg is round, has a knee, and is lit from the side that the photo is', () => {
    const person = drawPerson();
    const [fromLeft, fromRight] = [-0.35, 0.35].map((side) => bareLegs(skinSource(person, tone, { side })));
    const greens = (legs, aside) =>
      legs.flatMap((patch, side) => greensAlong(patch, person.figure.legs[side], aside));
    expect(mean(greens(fromLeft, -0.6)) / mean(greens(fromLeft, 0.6))).toBeGreaterThan(1.08);
    expect(mean(greens(fromRight, 0.6)) / mean(greens(fromRight, -0.6))).toBeGreaterThan(1.08);
    const middle = greens([fromLeft[0]], 0);
    expect(Math.max(...middle) / Math.min(...middle)).toBeGreaterThan(1.08);
  });

  test('a covered neck reaches the chin, and lies in its shadow', () => {
    const source = skinSource(drawPerson({ coat: 0.06 }), tone);
    const trunk = bareTrunk(source, bareArms(source).arms);
    const below = linspace(0.02, 0.24, 8).map((drop) =>
      bytesAt(trunk, move(source.figure.head.chin, point(0.03, drop), UNIT)),
    );
    for (const bytes of below) expect(bytes[3]).toBe(255);
    expect(below[0][1]).toBeLessThan(0.9 * below[7][1]);
  });
});

describe('a hand in a pocket', () => {
  const person = drawPerson({ pocket: 'bare' });
  const { figure } = person;
  const settled = (outfit) => {
    const body = { ...figure, bare: bareArms(skinSource(person)) };
    const worn = settlePockets(body, outfit);
    return {
      ...worn,
      palm: bytesAt(worn.body.bare.arms[1], move(palmOf(figure.arms[1], UNIT), point(0, 0.1), UNIT)),
    };
  };
  const topTo = (hemLevel) => ({
    hemLevel,
    torso: { mesh: [], outline: [at(-0.26, hemLevel), at(0.26, hemLevel)] },
    halfWidthAt: () => 0.36 * UNIT,
  });

  test('stays there, and the hem of a new top rides up on that side alone', () => {
    const { outfit, palm } = settled({ top: topTo(1.05) });
    const [left, right] = outfit.top.torso.outline;
    expect(palm[3]).toBe(0);
    expect(right.y).toBeLessThan(midpoint(...figure.arms[1].pocket).y);
    expect(left.y).toBeCloseTo(at(0, 1.05).y, 0);
  });

  test('is drawn when a sleeve hid its wrist, and that sleeve is replaced', () => {
    const sleeved = drawPerson({ pocket: 'sleeved' }).figure;
    const pocketIn = (outfit) =>
      settlePockets({ ...sleeved, bare: { arms: [], pocketed: [] } }, outfit).body.arms[1].pocket;
    expect(pocketIn({})).toBeDefined();
    expect(pocketIn({ top: topTo(1.05) })).toBeUndefined();
  });

  test('is drawn when a dress takes the pocket away', () => {
    const { body, palm } = settled({ top: topTo(1.8), newLegs: true });
    expect(body.arms[1].pocket).toBeUndefined();
    expect(palm[3]).toBe(255);
  });
});

test('under a long cuff the arm ends at the wrist, and the back of the hand is drawn', () => {
  const person = drawPerson({ cuff: 0.1 });
  const [arm] = person.figure.arms;
  expect(arm.handVisible).toBe(true);
  expect(distance(arm.sections.at(-1).centre, at(-0.43, 0.98))).toBeLessThan(0.04 * UNIT);
  const [patch] = bareArms(skinSource(person)).arms;
  for (const y of linspace(0.95, 1.2, 12)) expect(bytesAt(patch, at(-0.43, y))[3]).toBe(255);
});

test('a face in the shade of a brim does not darken the arms', () => {
  const person = drawPerson();
  const [lit, shaded] = [1, 0.4].map(
    (gain) => skinSource(person, TONES.light, {}, (y) => (y < at(0, 0).y ? gain : 1)).complexion.tone[1],
  );
  expect(lit - shaded).toBeLessThan(0.25);
});

test('no hand is drawn on an arm that reaches behind the head', () => {
  for (const arm of drawPerson({ hands: false, raised: true }).figure.arms) expect(arm.handDrawn).toBeFalsy();
});

test("the old hem's shadow does not stay on a real shin", () => {
  const person = drawPerson({ shorts: true });
  const [shaded, lit] = [0.5, 1].map((gain) => {
    const source = skinSource(person, TONES.light, {}, (y) =>
      y > at(0, 1.5).y && y < at(0, 1.99).y ? gain : 1,
    );
    const [, leg] = bareLegs(source);
    // One point alone may lie in the drawn knee's own crease.
    return mean(linspace(1.8, 2, 9).map((y) => bytesAt(leg, at(0.167, y))[1]));
  });
  expect(shaded / lit).toBeGreaterThan(0.8);
});

test('an arm that shows neither skin nor hand hangs by the side, and ends in a hand of the usual length', () => {
  const source = skinSource(drawPerson({ hands: false, waving: true }));
  const [{ sections }, patch] = [source.figure.arms[1], bareArms(source).arms[1]];
  const wrist = sections.at(-1).centre;
  expect(distance(wrist, at(0.4, 0.95))).toBeLessThan(0.1 * UNIT);
  expect((patch.top + patch.height - wrist.y) / UNIT).toBeCloseTo(0.28, 1);
});

test('a pale wall between the fingers is given back to the background, and a nail is not', () => {
  const { photo, figure } = skinSource(drawPerson(), TONES.dark);
  const [gap, nail] = [at(0.43, 1.14), at(0.43, 1.2)].map(
    ({ x, y }) => Math.round(y) * SIZE.width + Math.round(x),
  );
  figure.labels.forEach((label, index) => label || photo.data.fill(225, 3 * index, 3 * index + 3));
  photo.data.set([222, 222, 220], 3 * gap);
  photo.data.set([230, 195, 180], 3 * nail);
  openFingerGaps(photo, figure);
  expect([figure.labels[gap], figure.labels[nail]]).toEqual([Label.background, Label.arm + 1]);
});

test('a hand 30% darker than the face meets its forearm with less than half that step', () => {
  const person = drawPerson({ cuff: 0.03 });
  const source = skinSource(person, TONES.light, {}, (y) => (y > at(0, 0).y ? 0.7 : 1));
  const [patch] = bareArms(source).arms;
  const greens = linspace(0.85, 1.15, 11).map((y) => bytesAt(patch, at(-0.425, y))[1]);
  for (const [index, green] of greens.slice(1).entries())
    expect(Math.abs(green / greens[index] - 1)).toBeLessThan(0.15);
});
