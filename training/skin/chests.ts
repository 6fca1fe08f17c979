import { SKIN } from '../../engine/src/body/labels.ts';
import { faceTest } from '../../engine/src/body/scene/head.ts';
import { CHEST_STIFFNESS, chestPins } from '../../engine/src/body/skin/chestChart.ts';
import { TILES } from '../../engine/src/body/skin/donors.ts';
import { chestTraits } from '../../engine/src/body/skin/traits.ts';
import { mean, median, point, smoothstep, thinPlateSpline } from '../../engine/src/geometry/index.ts';
import {
  blur,
  fill,
  grow,
  largest,
  maskedBlur,
  maskOf,
  planeOf,
  rgbOf,
  shrink,
  valuesIn,
  withLabels,
  without,
  type Plane,
} from '../../engine/src/image/index.ts';
import type { Donor } from './atlas.ts';
import type { Person } from './person.ts';
import { chestRelief } from './relief.ts';
import { unwrap, type Unwrapped } from './unwrap.ts';

/** In pixels: the donor's own jaw must not come along, nor the edges of their clothes. */
const JAW_MARGIN = 3;
const CLOTH_MARGIN = 3;
/** The average is made up wherever no more donors than this show their skin. */
const FEW = 4;
/** Collarbones and tendons are faint in soft light, and unwrapping blurs them. */
const DETAIL = 1.35;

function unwrapChest({ figure, labels, colors }: Person): Unwrapped {
  const isFace = faceTest(figure.head);
  const face = grow(
    maskOf(labels, (_, x, y) => isFace(point(x, y))),
    JAW_MARGIN,
  );
  const skin = without(shrink(withLabels(labels, ...SKIN), CLOTH_MARGIN), face);
  const pins = chestPins(figure).map(({ at, value }) => ({ at: value, value: at }));
  return unwrap(colors, skin, TILES.chest, thinPlateSpline(pins, CHEST_STIFFNESS));
}

/** Of all the chests and their mirror images. */
function averageOf(chests: Unwrapped[], channel: number): Plane {
  const { width } = TILES.chest;
  const valuesAt = (cell: number, x: number) =>
    chests.flatMap(({ shading, seen }) =>
      [cell, cell + width - 1 - 2 * x].filter((at) => seen.data[at]).map((at) => shading[channel].data[at]),
    );
  const average = planeOf(TILES.chest, (cell, x) => median(valuesAt(cell, x)) || 0);
  const trust = planeOf(TILES.chest, (cell, x) => smoothstep(FEW, 3 * FEW, valuesAt(cell, x).length));
  return blur(fill(average, trust), 3);
}

/** What a donor's clothes, hair and chin hid is made up from the average of `everyone`. */
export function chestDonors(people: Person[], everyone: Person[]): Donor[] {
  const chests = everyone.map(unwrapChest);
  const average = rgbOf((channel) => averageOf(chests, channel));
  const relief = chestRelief().data;
  return people.map((person) => {
    const { shading, tone, light, ...chest } = unwrapChest(person);
    // Arms hang as they like, so only the piece with the neck in it is kept.
    const seen = largest(chest.seen);
    const inside = blur(seen, 2.5).data;
    const whole = rgbOf((channel) => {
      const own = planeOf(seen, (cell) => shading[channel].data[cell] - average[channel].data[cell]);
      const level = mean(valuesIn(own, seen));
      const around = blur(fill(maskedBlur(own, seen, 5), seen), 3).data;
      return planeOf(seen, (cell) => {
        const detail =
          seen.data[cell] * smoothstep(0.5, 0.95, inside[cell]) * (own.data[cell] - around[cell]);
        return (
          average[channel].data[cell] +
          0.55 * (around[cell] - level) +
          DETAIL * detail +
          (1 - 0.7 * inside[cell]) * relief[cell]
        );
      });
    });
    // A chest's chart is wider than the round part of it that the light is measured on.
    return { shading: whole, traits: chestTraits(person.figure, { tone, light: 0.3 * light }, 1) };
  });
}
