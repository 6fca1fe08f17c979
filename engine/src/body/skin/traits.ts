import {
  direction,
  distance,
  dot,
  perpendicular,
  SIDE_SIGN,
  subtract,
  type Side,
} from '../../geometry/index.ts';
import { lumaOf, type Triple } from '../../image/index.ts';
import { SECTIONS_PER_BONE, type Figure, type Limb } from '../types.ts';
import type { Complexion } from './complexion.ts';
import type { Traits } from './donors.ts';

/** A difference of this much in each trait counts as one step. Lengths are in body units, angles in radians. */
export const STEPS = {
  brightness: 1.2,
  light: 0.4,
  girth: 0.18,
  frame: 0.07,
  bend: 0.5,
  knee: 0.25,
  footTurn: 0.15,
  yaw: 0.6,
  headYaw: 0.35,
  neckLength: 0.06,
};

/** `light` is the change in log brightness from a part's middle to its right edge. */
type Looks = Pick<Complexion, 'tone'> & { light: number };

/** `sign` is -1 for what is compared with a donor's mirror image. */
function commonTraits({ arms, unit, yaw }: Figure, { tone, light }: Looks, sign: number): Traits {
  return {
    brightness: lumaOf(...tone) / STEPS.brightness,
    light: (sign * light) / STEPS.light,
    frame:
      distance(arms[0].sections[0].centre, arms[1].sections[0].centre) /
      unit /
      Math.cos(0.7 * yaw) /
      STEPS.frame,
    yaw: (sign * yaw) / STEPS.yaw,
  };
}

/** Positive when the lower half turns towards the body's middle. */
function bendOf({ sections, side }: Limb): number {
  const [root, joint, end] = [0, 1, 2].map((bone) => sections[bone * SECTIONS_PER_BONE].centre);
  const [upper, lower] = [direction(root, joint), direction(joint, end)];
  return Math.atan2(-SIDE_SIGN[side] * dot(lower, perpendicular(upper)), dot(lower, upper));
}

const girthOf = ({ sections }: Limb, unit: number) =>
  Math.log(sections[1.2 * SECTIONS_PER_BONE].radius / unit) / STEPS.girth;

export const armTraits = (figure: Figure, arm: Limb, looks: Looks): Traits => ({
  ...commonTraits(figure, looks, SIDE_SIGN[arm.side]),
  girth: girthOf(arm, figure.unit),
  bend: Math.min(2, Math.abs(bendOf(arm))) / STEPS.bend,
});

function footTurnOf({ feet, unit }: Figure, side: Side): number {
  return (SIDE_SIGN[side] * (feet[side].toe.x - feet[side].heel.x)) / unit / STEPS.footTurn;
}

export function legTraits(figure: Figure, leg: Limb, looks: Looks): Traits {
  return {
    ...commonTraits(figure, looks, SIDE_SIGN[leg.side]),
    girth: girthOf(leg, figure.unit),
    knee: bendOf(leg) / STEPS.knee,
    footTurn: footTurnOf(figure, leg.side),
  };
}

export function chestTraits(figure: Figure, looks: Looks, sign: number): Traits {
  const { head, neck, unit } = figure;
  return {
    ...commonTraits(figure, looks, sign),
    headYaw: (sign * head.yaw) / STEPS.headYaw,
    neckLength: dot(subtract(head.chin, neck.base), neck.up) / unit / STEPS.neckLength,
  };
}

export function shoeTraits(figure: Figure, side: Side, tone: Triple): Traits {
  const { frame, brightness } = commonTraits(figure, { tone, light: 0 }, 1);
  return { frame: frame / 2, brightness, footTurn: footTurnOf(figure, side) };
}

export const handTraits = (figure: Figure, looks: Looks, side: Side): Traits =>
  commonTraits(figure, looks, SIDE_SIGN[side]);
