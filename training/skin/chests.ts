import { SKIN } from '../../engine/src/body/labels.ts';
import { faceTest } from '../../engine/src/body/scene/head.ts';
import { CHEST_STIFFNESS, chestPins, onChestChart } from '../../engine/src/body/skin/chestChart.ts';
import { TILES } from '../../engine/src/body/skin/donors.ts';
import { chestTraits } from '../../engine/src/body/skin/traits.ts';
import { median, point, thinPlateSpline, type Point } from '../../engine/src/geometry/index.ts';
import {
  grow,
  largest,
  maskOf,
  planeOf,
  rgbOf,
  shrink,
  valuesIn,
  withLabels,
  without,
  type Grid,
} from '../../engine/src/image/index.ts';
import type { Donor } from './atlas.ts';
import { averageOf, completed, wellInside, type Sample } from './complete.ts';
import type { Person } from './person.ts';
import { chestRelief } from './relief.ts';
import { unwrap, type Unwrapped } from './unwrap.ts';

/** In pixels: the donor's own jaw must not come along, nor the edges of their clothes. */
const JAW_MARGIN = 3;
const CLOTH_MARGIN = 3;
/** Collarbones and tendons are faint in soft light, and unwrapping blurs them. */
const KEPT = { light: 0.7, detail: 1.05 };
/** In cells. So few people show their shoulders that anything finer in the average is their straps and chance. */
const AVERAGE_SIGMA = 3.2;
const RELIEF = 1.25;
/** The open chest, whose tone the tiles are relative to. */
const OPEN = [onChestChart(-0.3, -0.06), onChestChart(0.3, 0.12)];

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

const mirrorOf =
  ({ width, data }: Grid) =>
  (cell: number, x: number) =>
    data[cell + width - 1 - 2 * x];

const mirrored = ({ shading, seen }: Sample): Sample => ({
  shading: rgbOf((channel) => planeOf(seen, mirrorOf(shading[channel]))),
  seen: maskOf(seen, mirrorOf(seen)),
});

const isOpen = ({ x, y }: Point) => x > OPEN[0].x && x < OPEN[1].x && y > OPEN[0].y && y < OPEN[1].y;

export function chestDonors(people: Person[], everyone: Person[]): Donor[] {
  const chests = everyone.map(unwrapChest);
  const average = averageOf([...chests, ...chests.map(mirrored)], AVERAGE_SIGMA);
  const open = maskOf(TILES.chest, (_, x, y) => isOpen(point(x / TILES.chest.width, y / TILES.chest.height)));
  const relief = chestRelief().data;
  return people.map((person) => {
    const { shading, tone, light, ...chest } = unwrapChest(person);
    // Arms hang as they like, so only the piece with the neck in it is kept.
    const seen = largest(chest.seen);
    const [own, inside] = [completed({ shading, seen }, average, KEPT), wellInside(seen).data];
    const whole = rgbOf((channel) => {
      const level = median(valuesIn(own[channel], open));
      return planeOf(
        seen,
        (cell) => own[channel].data[cell] - level + RELIEF * (1 - 0.7 * inside[cell]) * relief[cell],
      );
    });
    // A chest's chart is wider than the round part of it that the light is measured on.
    return { shading: whole, traits: chestTraits(person.figure, { tone, light: 0.3 * light }, 1) };
  });
}
