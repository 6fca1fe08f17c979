import { mean, point, SIDE_SIGN } from '../../geometry/index.ts';
import { blur, maskOf, pick, planeOf, type Plane, type Rgb } from '../../image/index.ts';
import type { Limb } from '../types.ts';
import type { Chart } from './chart.ts';

/** In body units, and log brightness. */
const WIDE = { sigma: 0.06, depth: 1 };
const CLOSE = { sigma: 0.014, depth: 1.5 };

/** A ridge or a hollow: its place and size across the limb (outwards from -1 to 1) and along it, and its level. */
type Form = { across: number; along: number; width: number; length: number; level: number };
export type Anatomy = Record<string, Form>;

export const LEG_ANATOMY: Anatomy = {
  upperThigh: { across: 0, along: 0.12, width: Infinity, length: 0.2, level: -0.3 },
  innerThigh: { across: -0.9, along: 0.22, width: 0.55, length: 0.16, level: -0.3 },
  besideKnee: { across: 0.55, along: 0.41, width: 0.3, length: 0.06, level: -0.16 },
  shinBone: { across: -0.1, along: 0.76, width: 0.22, length: 0.15, level: 0.2 },
  underCalf: { across: -0.7, along: 0.77, width: 0.35, length: 0.06, level: -0.28 },
  outerGroove: { across: 0.5, along: 0.78, width: 0.22, length: 0.13, level: -0.16 },
  insideTendon: { across: -0.5, along: 0.97, width: 0.25, length: 0.04, level: -0.2 },
  outsideTendon: { across: 0.55, along: 0.98, width: 0.25, length: 0.04, level: -0.2 },
  nearGround: { across: 0, along: 1, width: Infinity, length: 0.2, level: -0.22 },
};
export const ARM_ANATOMY: Anatomy = {
  shoulderCap: { across: 0.2, along: 0.1, width: 0.7, length: 0.07, level: 0.15 },
  underDeltoid: { across: 0.45, along: 0.24, width: 0.55, length: 0.05, level: -0.24 },
  biceps: { across: 0, along: 0.32, width: 0.5, length: 0.1, level: 0.22 },
  besideBiceps: { across: 0.6, along: 0.41, width: 0.3, length: 0.07, level: -0.22 },
  crook: { across: -0.3, along: 0.5, width: 0.4, length: 0.04, level: -0.2 },
  forearmMuscle: { across: 0.3, along: 0.59, width: 0.45, length: 0.08, level: 0.26 },
  besideMuscle: { across: -0.1, along: 0.76, width: 0.3, length: 0.1, level: -0.15 },
  towardsTrunk: { across: -1, along: 0.4, width: 0.55, length: 0.45, level: -0.35 },
};
/** In levels: how the sides turn from the light. */
const SIDES_SHADE = 0.34;
/** Lights are paler than skin and shadows redder. */
const RESPONSE = [0.89, 1, 1.1];

/** Most donors' limbs are smooth and evenly lit, which on anyone else looks like plastic. This models them, in place. */
export function modelLimb(texture: Rgb, { side }: Limb, anatomy: Anatomy, depth: number): void {
  const forms = Object.values(anatomy);
  const [{ width, height }] = texture;
  const { data: levels } = planeOf(texture[0], (_, x, y) => {
    const [across, along] = [SIDE_SIGN[side] * ((2 * x) / (width - 1) - 1), y / (height - 1)];
    let level = SIDES_SHADE * (0.25 - across ** 2);
    for (const form of forms) {
      const away = ((across - form.across) / form.width) ** 2 + ((along - form.along) / form.length) ** 2;
      level += form.level * Math.exp(-away);
    }
    return depth * level;
  });
  const usual = mean(levels);
  texture.forEach(({ data }, channel) =>
    levels.forEach((level, cell) => (data[cell] += RESPONSE[channel] * (level - usual))),
  );
}

/** The log brightness that the nearer leg takes from the one behind it. Real skin has that shadow already. */
export function shadeBehind({ box }: Chart, front: Chart, unit: number): Plane {
  const [right, down] = [box.left - front.box.left, box.top - front.box.top];
  const caster = maskOf(box, (_, x, y) => pick(front.depth, point(x + right, y + down)) > 0);
  const [wide, close] = [WIDE, CLOSE].map(({ sigma }) => blur(caster, sigma * unit).data);
  return planeOf(box, (index) => -WIDE.depth * wide[index] - CLOSE.depth * close[index]);
}
