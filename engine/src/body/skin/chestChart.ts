import {
  dot,
  midpoint,
  mix,
  move,
  point,
  SIDE_SIGN,
  SIDES,
  subtract,
  thinPlateSpline,
  type Box,
  type Point,
} from '../../geometry/index.ts';
import { planeOf, resize, type Plane } from '../../image/index.ts';
import type { Figure } from '../types.ts';
import type { Chart } from './chart.ts';

/** What the chart covers of an average person, in body units from midway between the shoulder joints. */
const SPAN = { halfWidth: 0.46, above: 0.36, below: 0.5 };
export const CHEST_STIFFNESS = 0.01;
/** In body units: how far the breastbone stands before the spine, and the least that the chin clears the shoulders by. */
const BREASTBONE = 0.1;
const SHORTEST_NECK = 0.015;
const RIB_ROW = 8;
/** In pixels: the chart is smooth, and is worked out only this often. */
const STEP = 8;

export const onChestChart = (x: number, y: number): Point =>
  point(0.5 + x / (2 * SPAN.halfWidth), (y + SPAN.above) / (SPAN.above + SPAN.below));

/** Landmarks of the neck and chest: `at` in the photo, and `value` on the chart. */
export function chestPins({ neck, head, shoulders, arms, torso, unit, yaw }: Figure) {
  const { base, up, halfWidth } = neck;
  const { across, centre } = torso[0];
  const heightOf = (at: Point) => dot(subtract(at, base), up);
  const collar = midpoint(shoulders[0].neck, shoulders[1].neck);
  const throat = move(base, up, Math.max(heightOf(head.chin), heightOf(collar) + SHORTEST_NECK * unit));
  const chin = move(throat, across, 0.4 * dot(subtract(head.chin, throat), across));
  const forward = (at: Point) => move(at, across, BREASTBONE * Math.sin(yaw) * unit);
  const ribs = torso[RIB_ROW];
  return [
    { at: chin, value: onChestChart(0, -0.22) },
    { at: forward(mix(centre, base, 0.4)), value: onChestChart(0, 0) },
    { at: forward(ribs.centre), value: onChestChart(0, 0.4) },
    ...SIDES.flatMap((side) => {
      const sign = SIDE_SIGN[side];
      return [
        {
          at: move(move(throat, up, 0.08 * unit), across, sign * halfWidth),
          value: onChestChart(sign * 0.107, -0.3),
        },
        { at: shoulders[side].neck, value: onChestChart(sign * 0.12, -0.165) },
        { at: shoulders[side].tip, value: onChestChart(sign * 0.375, -0.06) },
        { at: arms[side].sections[0].centre, value: onChestChart(sign * 0.325, 0) },
        { at: move(ribs.centre, ribs.across, sign * ribs.halfWidth), value: onChestChart(sign * 0.29, 0.4) },
      ];
    }),
  ];
}

export function chestChart(figure: Figure, box: Box, depth: Plane): Chart {
  const toChart = thinPlateSpline(chestPins(figure), CHEST_STIFFNESS);
  const coarse = { width: Math.ceil(box.width / STEP) + 1, height: Math.ceil(box.height / STEP) + 1 };
  const places = Array.from({ length: coarse.width * coarse.height }, (_, cell) =>
    toChart(
      point(
        box.left + STEP * ((cell % coarse.width) + 0.5),
        box.top + STEP * (Math.floor(cell / coarse.width) + 0.5),
      ),
    ),
  );
  const spread = (axis: 'x' | 'y') =>
    resize(
      planeOf(coarse, (cell) => places[cell][axis]),
      box,
      1 / STEP,
    );
  return { box, across: spread('x'), along: spread('y'), depth };
}
