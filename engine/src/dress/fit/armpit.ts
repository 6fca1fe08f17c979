import type { Arm, Figure } from '../../body/types.ts';
import { dot, move, subtract, type Point } from '../../geometry/index.ts';
import { sectionAt } from './anatomy.ts';

/** In body units down the arm. */
export const ARMPIT_DISTANCE = 0.21;

/** Where the armhole ends: on the garment's side, unless the arm hangs in front of that. */
export function armpitOf(body: Figure, arm: Arm, onSide: Point): Point {
  const { centre, outward, radius } = sectionAt(arm, ARMPIT_DISTANCE * body.unit);
  const onArm = move(centre, outward, -0.9 * radius);
  return dot(subtract(onSide, onArm), outward) > 0 ? onArm : onSide;
}
