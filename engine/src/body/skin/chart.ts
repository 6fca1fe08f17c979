import {
  boxAround,
  clamp,
  distance,
  dot,
  lerp,
  move,
  padBox,
  perpendicular,
  point,
  SIDE_SIGN,
  subtract,
  type Box,
  type Point,
} from '../../geometry/index.ts';
import { newPlane, type Plane } from '../../image/index.ts';
import { ALONG_LIMB, endOf, outlineOf } from '../measure/limb.ts';
import type { Figure, Limb, LimbSection } from '../types.ts';

/** Where each pixel of a box lies on a part of the body. */
export type Chart = {
  box: Box;
  /** From 0 at the part's left edge to 1 at its right edge. */
  across: Plane;
  /** From 0 at its top to 1 at its end. */
  along: Plane;
  /** How far inside the part's outline the pixel is; negative outside. */
  depth: Plane;
};

/** Pixels farther outside a part than this are not charted. */
export const UNCHARTED = -12;

export type Cone = Pick<LimbSection, 'centre' | 'radius'>;

function emptyChart(box: Box): Chart {
  const depth = newPlane(box);
  depth.data.fill(UNCHARTED);
  return { box, across: newPlane(box), along: newPlane(box), depth };
}

/** The box also takes in the `extremity`, a hand or a foot. The limb carries on past its last joint to `tip`. */
export function limbChart(figure: Figure, limb: Limb, margin: number, extremity: Point[], tip?: Cone): Chart {
  const { sections } = limb;
  const [{ centre, radius }] = sections;
  const cap = [move(centre, point(1, 1), -radius), move(centre, point(1, 1), radius)];
  const chart = emptyChart(padBox(boxAround([...outlineOf(limb), ...cap, ...extremity]), margin, figure));
  // Two sections a step keep the outline smooth at half the cost.
  for (let index = 2; index < sections.length; index += 2) {
    chartSegment(
      chart,
      sections[index - 2],
      sections[index],
      ALONG_LIMB[index - 2] / 2,
      ALONG_LIMB[index] / 2,
    );
  }
  if (tip) chartSegment(chart, endOf(limb), tip, 1, 1.1);
  return chart;
}

/** A cone with round ends. Each pixel belongs to the cone that it is deepest in, so bent joints never fold over. */
function chartSegment(chart: Chart, from: Cone, to: Cone, start: number, end: number): void {
  const { box, across, along, depth } = chart;
  const [fromX, fromY] = [from.centre.x - box.left, from.centre.y - box.top];
  const { x: spanX, y: spanY } = subtract(to.centre, from.centre);
  const length = distance(from.centre, to.centre) + 1e-6;
  const taper = clamp((to.radius - from.radius) / length, -0.5, 0.5);
  const ends = [
    { x: fromX, y: fromY },
    { x: fromX + spanX, y: fromY + spanY },
  ];
  const area = padBox(boxAround(ends), Math.max(from.radius, to.radius) - UNCHARTED, box);
  for (let y = area.top; y < area.top + area.height; y++) {
    for (let x = area.left, index = y * box.width + x; x < area.left + area.width; x++, index++) {
      const ahead = ((x - fromX) * spanX + (y - fromY) * spanY) / length;
      const aside = ((x - fromX) * spanY - (y - fromY) * spanX) / length;
      const share = clamp((ahead + taper * Math.abs(aside)) / length, 0, 1);
      const radius = lerp(from.radius, to.radius, share);
      const beyond = ahead - share * length;
      const inside = radius - Math.sqrt(aside * aside + beyond * beyond);
      if (inside <= depth.data[index]) continue;
      depth.data[index] = inside;
      across.data[index] = 0.5 + aside / (2 * radius);
      along.data[index] = lerp(start, end, ahead / length);
    }
  }
}

/** The trunk's chart reaches from the ears to the hips: in body units from the base of the neck. */
export const TRUNK_CHART = { above: 0.4, below: 1.1 };
/** Its half-width, as a multiple of the distance between the shoulder joints. */
const TRUNK_HALF_WIDTH = 0.66;

/** The point of the photo at a place on the trunk's chart is `origin + across * right + along * down`. */
export function trunkFrame({ neck, arms, unit }: Figure): { origin: Point; right: Point; down: Point } {
  const halfWidth = TRUNK_HALF_WIDTH * distance(arms[0].sections[0].centre, arms[1].sections[0].centre);
  const leftwards = perpendicular(neck.up);
  const height = (TRUNK_CHART.above + TRUNK_CHART.below) * unit;
  return {
    origin: move(move(neck.base, neck.up, TRUNK_CHART.above * unit), leftwards, halfWidth),
    right: { x: SIDE_SIGN[0] * 2 * halfWidth * leftwards.x, y: SIDE_SIGN[0] * 2 * halfWidth * leftwards.y },
    down: { x: -height * neck.up.x, y: -height * neck.up.y },
  };
}

export function trunkChart(figure: Figure, box: Box, depth: Plane): Chart {
  const { origin, right, down } = trunkFrame(figure);
  const [across, along] = [right, down].map((axis) => {
    const plane = newPlane(box);
    const [perX, perY] = [axis.x / dot(axis, axis), axis.y / dot(axis, axis)];
    for (let y = 0, index = 0; y < box.height; y++) {
      for (let x = 0; x < box.width; x++, index++)
        plane.data[index] = (box.left + x - origin.x) * perX + (box.top + y - origin.y) * perY;
    }
    return plane;
  });
  return { box, across, along, depth };
}
