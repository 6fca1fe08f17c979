import type { Arm, Figure } from '../../body/types.ts';
import {
  SIDE_SIGN,
  interpolate,
  lerp,
  linspace,
  smoothstep,
  valueAt,
  type Pair,
} from '../../geometry/index.ts';
import { jointDistance, limbBend, limbLength, sectionAt } from '../fit/anatomy.ts';
import { SLEEVE_CAP } from '../fit/size.ts';
import { donorAt, mixAt, type Mix } from './atlas.ts';
import { stackingAt } from './folds.ts';
import { bump, roundness, shadingMap, type Lighting } from './lighting.ts';

const MAP = { width: 40, height: 192 };
/** By side, so that the two arms never crease alike. */
const SHORT: Pair<Mix> = [
  { looseShortSleeve: 0.15, stiffShortSleeve: 0.13 },
  { looseShortSleeve: 0.12, softShortSleeve: 0.1 },
];
const LONG: Record<'thin' | 'thick', Pair<Mix>> = {
  thin: [
    { wovenSleeve: 0.15, knitSleeve: 0.13 },
    { wovenSleeve: 0.13, bentSleeve: 0.14 },
  ],
  thick: [
    { knitSleeve: 0.2, wovenSleeve: 0.08 },
    { bentSleeve: 0.19, knitSleeve: 0.09 },
  ],
};
const BEND_GAIN = 0.1;
/** How far down a long sleeve's tile the elbow lies. */
const ELBOW = 0.54;
/** In body units. */
const CUFF_RADIUS = 0.07;
const SEAM_WIDTH = 0.016;
const SEAM_SHADOW = 0.2;
const UNDERARM_SHADOW = 0.6;
const TOP_LIGHT = 0.3;

/** `across` runs from the inner edge to the outer one. */
export function shadeSleeve(
  body: Figure,
  arm: Arm,
  reach: number,
  { atlas, light, relief, thick }: Lighting,
) {
  const stops = linspace(-SLEEVE_CAP * body.unit, reach, MAP.height);
  const outwards = stops.map((travelled) => sectionAt(arm, travelled).outward);
  const [upwards, rightwards] = [outwards.map(({ y }) => -y), outwards.map(({ x }) => x)];
  const bones = [0, jointDistance(arm), limbLength(arm)];
  const hanging = smoothstep(0, 0.8, sectionAt(arm, 0.3 * body.unit).heading.y);
  const bend = Math.min(1, limbBend(arm));

  const isShort = reach < bones[1];
  const mix = isShort ? SHORT[arm.side] : LONG[thick ? 'thick' : 'thin'][arm.side];
  const creases = shadingMap(MAP, (across, along) => {
    const travelled = lerp(stops[0], reach, along);
    const down = isShort ? along : interpolate(travelled, [stops[0], bones[1], bones[2]], [0, ELBOW, 0.96]);
    const folds = mixAt(atlas, mix, 0.88 * across, down);
    const crook = isShort ? 0 : BEND_GAIN * bend * donorAt(atlas.bentSleeve, 0.88 * across, down);
    const stacked =
      reach > bones[1] ? stackingAt(across, (travelled - reach) / (CUFF_RADIUS * body.unit) + 0.5) : 0;
    return relief * ((folds + crook) * lerp(0.25, 1, smoothstep(0, 0.35 * body.unit, travelled)) + stacked);
  });
  const shading = shadingMap(MAP, (across, along, index) => {
    const row = along * (MAP.height - 1);
    const down = lerp(stops[0], reach, along) / body.unit;
    // At the armhole the inner edge is the chest, which faces the camera.
    const round =
      across < 0
        ? across * smoothstep(-0.1, 0.22, down)
        : across * lerp(0.6, 1, smoothstep(-0.08, 0.15, down));
    const side = light.side * valueAt(rightwards, row);
    const fromAbove =
      TOP_LIGHT * across * valueAt(upwards, row) + (0.26 * smoothstep(0.2, -0.08, down) * (across + 1)) / 2;
    const seam = SEAM_SHADOW * smoothstep(SEAM_WIDTH * body.unit, 0, along * (reach - stops[0]));
    const underarm = UNDERARM_SHADOW * hanging * smoothstep(-0.45, -1, across) * bump(down, 0.33, 0.3);
    return (
      -underarm -
      seam +
      roundness(round, side) * lerp(0.6, 1, relief) +
      fromAbove +
      0.25 * light.side * SIDE_SIGN[arm.side] +
      creases.data[index]
    );
  });
  return { shading, creases };
}
