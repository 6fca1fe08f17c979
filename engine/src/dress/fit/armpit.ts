import type { Arm, Figure } from '../../body/types.ts';
import {
  SIDE_SIGN,
  blurSeries,
  dot,
  lineLength,
  linspace,
  move,
  nearestOnLine,
  smoothstep,
  subtract,
  type Point,
  type Side,
} from '../../geometry/index.ts';
import { LEVEL, limbLength, rowAt, sectionAt } from './anatomy.ts';
import { startingAt } from './strip.ts';

/** In body units down the arm. */
export const ARMPIT_DISTANCE = 0.21;

/** Where the armhole ends: on the garment's side, unless the arm hangs in front of that. */
export function armpitOf(body: Figure, arm: Arm, onSide: Point): Point {
  const { centre, outward, radius } = sectionAt(arm, ARMPIT_DISTANCE * body.unit);
  const onArm = move(centre, outward, -0.9 * radius);
  return dot(subtract(onSide, onArm), outward) > 0 ? onArm : onSide;
}

/** In body units: a narrower gap between arm and side is closed by cloth, and would only show as a bright sliver. */
const SLIVER = 0.03;
const UNDER_ARM = 0.022;

/** Moves the garment's side out under the upper arm wherever the two nearly touch. */
export function meetArm(body: Figure, arm: Arm, side: Point[]): Point[] {
  const sections = linspace(0.1 * body.unit, limbLength(arm), 24).map((travelled) =>
    sectionAt(arm, travelled),
  );
  const centres = sections.map(({ centre }) => centre);
  const pushes = side.map((at, row) => {
    const { centre, outward, radius } = sections[Math.round(nearestOnLine(centres, at).index)];
    const gap = dot(subtract(centre, at), outward) - radius;
    const widest = SLIVER * body.unit * smoothstep(0.7, 0.2, row / side.length);
    return gap > -UNDER_ARM * body.unit && widest > 0
      ? (gap + UNDER_ARM * body.unit) * smoothstep(1.6 * widest, widest, gap)
      : 0;
  });
  return blurSeries(pushes, 1.5).map((push, row) =>
    move(side[row], body.torso[0].across, SIDE_SIGN[arm.side] * push),
  );
}

/** In body units. */
const ARMHOLE_CURVE = { inwards: 0.05, length: 0.14 };

/** Without a sleeve, the garment's side curves in to its armhole instead of ending in a corner. */
export const intoArmhole = (body: Figure, side: Side, edge: Point[]): Point[] =>
  startingAt(
    edge,
    move(edge[0], body.torso[0].across, -SIDE_SIGN[side] * ARMHOLE_CURVE.inwards * body.unit),
    (ARMHOLE_CURVE.length * body.unit) / lineLength(edge),
  );

/** Half the distance between the armpits of the bare body. */
export function halfBetweenArmpits(body: Figure): number {
  const { centre, across, halfWidth } = rowAt(body, LEVEL.armpit);
  const [left, right] = body.arms.map((arm) =>
    armpitOf(body, arm, move(centre, across, SIDE_SIGN[arm.side] * halfWidth)),
  );
  return Math.max(0.8 * halfWidth, dot(subtract(right, left), across) / 2);
}
