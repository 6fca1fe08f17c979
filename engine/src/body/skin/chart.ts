import {
  boxAround,
  clamp,
  distance,
  lerp,
  move,
  padBox,
  point,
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

/** Along a limb: a part that lies on one this much higher up is in front of it. */
const FOLDED = 0.22;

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
      const isFoldedOver = inside > 0 && start - along.data[index] > FOLDED;
      if (inside <= depth.data[index] && !isFoldedOver) continue;
      depth.data[index] = Math.max(inside, depth.data[index]);
      across.data[index] = 0.5 + aside / (2 * radius);
      along.data[index] = lerp(start, end, ahead / length);
    }
  }
}
