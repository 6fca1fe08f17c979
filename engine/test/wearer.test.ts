import { beforeAll, describe, expect, test } from 'vitest';
import { personPhoto } from '../../fixtures/person.ts';
import { readConfig } from '../../server/src/platform/config.ts';
import { checkPhoto, findFigure } from '../src/body/index.ts';
import { measureLight } from '../src/body/light.ts';
import { withoutStrayArms } from '../src/body/pose/strayArms.ts';
import { Label } from '../src/body/types.ts';
import { labelsOf } from '../src/body/view.ts';
import { endsAtWaist, wornCoatLevel, wornHemLevel } from '../src/dress/fit/worn.ts';
import { exposureRow, exposureTable } from '../src/dress/render/exposure.ts';
import { distance } from '../src/geometry/index.ts';
import { decode, NO_STAGES } from '../src/image/index.ts';
import { openModels } from '../src/models/index.ts';

const models = openModels(readConfig(process.env).MODELS_DIR, 1);
let photo, figure;

beforeAll(async () => {
  photo = await decode(await personPhoto({ top: { color: '#dddddd', sleeves: 'long' }, height: 800 }));
  figure = await findFigure(models, photo);
});

/** The light measured after each byte is multiplied by `gain(pixel, channel)`. */
const lightWith = (gain, daylight) =>
  measureLight(
    {
      ...photo,
      data: Uint8ClampedArray.from(photo.data, (value, byte) => value * gain(Math.floor(byte / 3), byte % 3)),
    },
    figure,
    daylight,
  );

describe('the photo’s light', () => {
  test.each([-1, 1])('is hard and from side %i when the other half of the person is in shadow', (side) => {
    const even = lightWith(() => 1);
    const sunny = lightWith((pixel) =>
      side * ((pixel % photo.width) - figure.head.centre.x) > 0 ? 1 : 0.35,
    );
    expect(Math.abs(even.side)).toBeLessThan(0.1);
    expect(even.hardness).toBeLessThan(0.1);
    expect(side * sunny.side).toBeGreaterThan(0.3);
    expect(sunny.hardness).toBeGreaterThan(0.35);
  });

  test('is hard in the sun, and dimmer with bright rims when the sun is behind', () => {
    const [cloudy, sunny, behind] = [undefined, { sun: 1, backlight: 0 }, { sun: 0, backlight: 1 }].map(
      (daylight) => lightWith((pixel) => (figure.labels[pixel] ? 0.5 : 1), daylight),
    );
    expect(sunny).toEqual({ ...cloudy, hardness: 1 });
    expect(behind.white).toBeLessThan(0.7 * cloudy.white);
    expect(Math.min(...behind.rims)).toBeGreaterThan(Math.min(...cloudy.rims));
  });

  test('is not the sun’s in a studio', async () => {
    expect((await checkPhoto(models, photo, false, NO_STAGES)).daylight).toEqual({ sun: 0, backlight: 0 });
  });

  test('is no dimmer for someone in grey', () => {
    const inGrey = lightWith((pixel) => (figure.labels[pixel] === Label.top ? 0.62 : 1));
    const inBlack = lightWith((pixel) => (figure.labels[pixel] === Label.top ? 0.1 : 1));
    expect(inGrey.white).toBeGreaterThan(0.9 * inBlack.white);
  });

  test('takes its colour from white clothes', () => {
    const [red, , blue] = lightWith((pixel, channel) =>
      figure.labels[pixel] && channel === 0 ? 0.9 : 1,
    ).tint;
    const [usualRed, , usualBlue] = lightWith(() => 1).tint;
    expect(blue / red).toBeGreaterThan((1.08 * usualBlue) / usualRed);
  });

  test('is as bright as the person whom a flash lights in a dim room', () => {
    const flashed = lightWith((pixel) => (figure.labels[pixel] ? 1 : 0.3));
    expect(flashed.white).toBeGreaterThan(1.5 * lightWith(() => 0.3).white);
  });

  test.each([0, 1])('of hardness %i never makes a lit fold darker than its furrow', (hardness) => {
    const table = exposureTable({ ...lightWith(() => 1), hardness });
    for (const value of [0, 60, 160, 255]) {
      const shown = Array.from({ length: 40 }, (_, step) => table[exposureRow(step / 20 - 1.5) + value]);
      expect(shown).toEqual(shown.toSorted((a, b) => a - b));
      expect(shown.at(-1)).toBeGreaterThan(shown[0] + 10);
    }
  });
});

describe('an arm’s pose', () => {
  const joints = (section) => figure.arms.map(({ sections }) => sections.at(section).centre);
  const posed = () => ({
    unit: figure.unit,
    shoulders: joints(0),
    elbows: joints(20),
    wrists: joints(-1),
    indexFingers: joints(-1),
  });

  test('is kept where it lies on the person', () => {
    expect(withoutStrayArms(labelsOf(figure), posed())).toBeNull();
  });

  test('is hung by the side where it lies on the background', () => {
    const { shoulders, elbows } = posed();
    const stray = { x: shoulders[0].x - 0.5 * figure.unit, y: shoulders[0].y };
    const mended = withoutStrayArms(labelsOf(figure), { ...posed(), elbows: [stray, elbows[1]] });
    expect(distance(mended.elbows[0], elbows[0])).toBeLessThan(0.15 * figure.unit);
    expect(mended.elbows[1]).toBe(elbows[1]);
  });
});

describe('the top that stays', () => {
  const relabelled = (change) => ({ ...figure, labels: figure.labels.map(change) });

  test.each([Label.scarf, Label.bag, Label.arm])(
    'does not end where label %i passes in front of it',
    (label) => {
      const [from, to] = [9, 15].map((row) => figure.torso[row].centre.y * figure.width);
      const crossed = relabelled((own, pixel) => (own && pixel > from && pixel < to ? label : own));
      expect(wornHemLevel(crossed)).toBe(wornHemLevel(figure));
    },
  );

  test('hangs over new bottoms when it is a long coat', () => {
    const hem = figure.torso[32].centre.y * figure.width;
    const coated = relabelled((own, pixel) => (own >= Label.top && pixel < hem ? Label.outer : own));
    expect(endsAtWaist(coated)).toBe(false);
    expect(wornCoatLevel(coated)).toBeCloseTo(1.6, 0);
  });
});
