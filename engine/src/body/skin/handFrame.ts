import { direction, move, perpendicular, SIDE_SIGN, type Point } from '../../geometry/index.ts';
import { endOf } from '../measure/limb.ts';
import type { Limb } from '../types.ts';

/** What a hand's tile covers, in body units from the wrist. */
export const HAND_SPAN = { halfWidth: 0.18, above: 0.08, below: 0.4 };

/** The wrist, and unit vectors towards the fingers and towards the right of a hand that hangs down. */
export function handFrame(arm: Limb): { wrist: Point; down: Point; right: Point } {
  const wrist = endOf(arm).centre;
  const down = direction(arm.sections[arm.sections.length - 10].centre, wrist);
  return { wrist, down, right: perpendicular(down) };
}

/** The point of the photo at a place on a hand's tile. */
export function onHand(arm: Limb, unit: number, across: number, along: number): Point {
  const { wrist, down, right } = handFrame(arm);
  const { halfWidth, above, below } = HAND_SPAN;
  const aside = SIDE_SIGN[arm.side] * (2 * across - 1) * halfWidth;
  return move(move(wrist, right, aside * unit), down, (along * (above + below) - above) * unit);
}
