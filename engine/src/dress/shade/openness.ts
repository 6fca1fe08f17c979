/** How much of the surroundings' light reaches an edge: 0 where the body lies against it, and 1 in the open. */
import { backToFront } from '../../body/measure/feet.ts';
import { SECTIONS_PER_BONE, type Figure, type Limb } from '../../body/types.ts';
import { SIDE_SIGN, distance, move, smoothstep, type Point, type Side } from '../../geometry/index.ts';
import { levelAtHeight, rowAt, sectionAt } from '../fit/anatomy.ts';

/** In body units: the gaps at which light begins to get in, and is no longer held back. */
const GAP = [0.01, 0.2] as const;

const opennessOf = (body: Figure, gap: number): number => smoothstep(...GAP, gap / body.unit);

const gapTo = (sections: Limb['sections'], at: Point): number =>
  Math.min(...sections.map(({ centre, radius }) => distance(centre, at) - radius));

function innerEdgeOf(limb: Limb, travelled: number): Point {
  const { centre, outward, radius } = sectionAt(limb, travelled);
  return move(centre, outward, -radius);
}

export function flankOpenness(body: Figure, side: Side, level: number): number {
  const { centre, across, halfWidth } = rowAt(body, level);
  const { sections, behind } = body.arms[side];
  const beside = behind ? sections.slice(0, SECTIONS_PER_BONE) : sections;
  return opennessOf(body, gapTo(beside, move(centre, across, SIDE_SIGN[side] * halfWidth)));
}

export function underarmOpenness(body: Figure, arm: Limb, travelled: number): number {
  const edge = innerEdgeOf(arm, travelled);
  const { centre, halfWidth } = rowAt(body, levelAtHeight(body, edge.y));
  return opennessOf(body, Math.abs(edge.x - centre.x) - halfWidth);
}

/** How far a leg is behind the other at a place: 0 beside it, and 1 where they cross. */
export function behindOtherLeg(body: Figure, leg: Limb, travelled: number): number {
  if (backToFront(body)[0] !== leg.side) return 0;
  const { centre, radius } = sectionAt(leg, travelled);
  return smoothstep(0.7 * radius, -0.2 * radius, gapTo(body.legs[1 - leg.side].sections, centre));
}

export const inseamOpenness = (body: Figure, leg: Limb, travelled: number): number =>
  opennessOf(body, gapTo(body.legs[1 - leg.side].sections, innerEdgeOf(leg, travelled)));
