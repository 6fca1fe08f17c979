import { point, SIDE_SIGN, smoothstep } from '../../geometry/index.ts';
import { blur, maskOf, pick, planeOf, type Plane, type Rgb } from '../../image/index.ts';
import type { Limb } from '../types.ts';
import type { Chart } from './chart.ts';

/** In body units, and log brightness. */
const WIDE = { sigma: 0.06, depth: 1 };
const CLOSE = { sigma: 0.014, depth: 1.5 };

/** In levels: how the sides turn from the light, and how much less of it reaches the ankle. */
const SIDES_SHADE = 0.34;
const ANKLE_SHADE = 0.22;
/** Ridges and hollows: their place and size across (outwards from -1 to 1) and along the leg, and their levels. */
const RELIEF = [
  { name: 'shin bone', across: -0.1, along: 0.76, width: 0.22, length: 0.15, level: 0.2 },
  { name: 'under the calf', across: -0.7, along: 0.77, width: 0.35, length: 0.06, level: -0.28 },
  { name: 'outer groove', across: 0.5, along: 0.78, width: 0.22, length: 0.13, level: -0.16 },
  { name: 'inside the tendon', across: -0.5, along: 0.97, width: 0.25, length: 0.04, level: -0.2 },
  { name: 'outside the tendon', across: 0.55, along: 0.98, width: 0.25, length: 0.04, level: -0.2 },
];
/** Lights are paler than skin and shadows redder. */
const RESPONSE = [0.93, 1, 1.08];

/** Most donors' shins are smooth and evenly lit, which on anyone else looks like plastic. This models them, in place. */
export function modelShin(texture: Rgb, { side }: Limb): void {
  const [{ width, height }] = texture;
  const { data: levels } = planeOf(texture[0], (_, x, y) => {
    const [across, along] = [SIDE_SIGN[side] * ((2 * x) / (width - 1) - 1), y / (height - 1)];
    let level = SIDES_SHADE * (0.25 - across ** 2) - ANKLE_SHADE * smoothstep(0.65, 1, along);
    for (const form of RELIEF) {
      const away = ((across - form.across) / form.width) ** 2 + ((along - form.along) / form.length) ** 2;
      level += form.level * Math.exp(-away);
    }
    return level;
  });
  texture.forEach(({ data }, channel) =>
    levels.forEach((level, cell) => (data[cell] += RESPONSE[channel] * level)),
  );
}

/** The log brightness that the nearer leg takes from the one behind it. Real skin has that shadow already. */
export function shadeBehind({ box }: Chart, front: Chart, unit: number): Plane {
  const [right, down] = [box.left - front.box.left, box.top - front.box.top];
  const caster = maskOf(box, (_, x, y) => pick(front.depth, point(x + right, y + down)) > 0);
  const [wide, close] = [WIDE, CLOSE].map(({ sigma }) => blur(caster, sigma * unit).data);
  return planeOf(box, (index) => -WIDE.depth * wide[index] - CLOSE.depth * close[index]);
}
