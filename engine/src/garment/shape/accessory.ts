import { CATEGORY_OF_TYPE, type GarmentType } from '#contract';
import {
  centroid,
  dot,
  mean,
  move,
  point,
  subtract,
  perpendicular,
  type Point,
} from '../../geometry/index.ts';
import { components, keepComponents, pointsIn, type Mask } from '../../image/index.ts';
import { cutCloth } from '../cloth/cut.ts';
import type { Accessory, Cloth, Shoe } from '../types.ts';
import type { Layout } from './layout.ts';

const SAMPLING = 16;
/** The sine of the steepest long axis of a shoe that stands on its sole. */
const STEEPEST_SIDE_VIEW = { low: 0.7, tall: 0.92 };

function longAxis(points: Point[], centre: Point): Point {
  const offsets = points.map((at) => subtract(at, centre));
  const spread = mean(offsets.map(({ x, y }) => x * x - y * y));
  const angle = Math.atan2(2 * mean(offsets.map(({ x, y }) => x * y)), spread) / 2;
  return point(Math.cos(angle), Math.sin(angle));
}

const span = (values: number[]): number =>
  values.reduce((a, b) => Math.max(a, b), -Infinity) - values.reduce((a, b) => Math.min(a, b), Infinity);

/** From the side a shoe is tallest at its heel; from above it is widest near its toe. */
function describeShoe({ picture, pure }: Layout, shape: Mask, isTall: boolean): Shoe {
  const points = pointsIn(shape).filter((_, index) => index % SAMPLING === 0);
  const centre = centroid(points);
  const longest = longAxis(points, centre);
  const view = Math.abs(longest.y) < STEEPEST_SIDE_VIEW[isTall ? 'tall' : 'low'] ? 'side' : 'above';
  // A shaft tilts the long axis, though the boot stands level.
  const axis = isTall && view === 'side' ? point(1, 0) : longest;
  const [forward, backward] = [1, -1].map((sign) => {
    const along = (at: Point) => sign * dot(subtract(at, centre), axis);
    const reach = points.reduce((most, at) => Math.max(most, along(at)), 0);
    const outerPart = points.filter((at) => along(at) > reach / 3);
    return {
      tip: move(centre, axis, sign * reach),
      girth: span(outerPart.map((at) => dot(at, perpendicular(axis)))),
    };
  });
  const [thick, thin] = forward.girth > backward.girth ? [forward, backward] : [backward, forward];
  const [heel, toe] = view === 'side' ? [thick, thin] : [thin, thick];
  return { cloth: cutCloth(picture, shape, pure), heel: heel.tip, toe: toe.tip, view };
}

function findShoes(layout: Layout, isTall: boolean): Shoe[] {
  return components(layout.silhouette)
    .slice(0, 2)
    .map((_, index) =>
      describeShoe(
        layout,
        keepComponents(layout.silhouette, (_, rank) => rank === index),
        isTall,
      ),
    )
    .sort((a, b) => a.cloth.origin.x - b.cloth.origin.x);
}

export function shapeAccessory(layout: Layout, cloth: Cloth, type: GarmentType): Accessory {
  if (CATEGORY_OF_TYPE[type] === 'shoes')
    return { kind: 'accessory', type, slot: 'shoes', cloth, shoes: findShoes(layout, type === 'boots') };
  const hasSlot = type === 'hat' || type === 'glasses' || type === 'bag' || type === 'belt';
  return { kind: 'accessory', type, slot: hasSlot ? type : 'other', cloth };
}
