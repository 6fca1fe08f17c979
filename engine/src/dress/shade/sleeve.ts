import type { Arm, Figure } from '../../body/types.ts';
import { SIDE_SIGN, interpolate, lerp, smoothstep, type Pair } from '../../geometry/index.ts';
import { jointDistance, limbBend, limbLength, sectionAt } from '../fit/anatomy.ts';
import { SLEEVE_CAP } from '../fit/size.ts';
import { mixOf, type Mix } from '../../creases/atlas.ts';
import { stackingAt } from './folds.ts';
import { bump, litAround, shadingMap, type Lighting } from './lighting.ts';
import { underarmOpenness } from './openness.ts';

const MAP = { width: 40, height: 160 };
/** One for each side, so that the two arms never crease alike. */
const SHORT: Pair<Mix> = [
  { looseShortSleeve: 0.15, stiffShortSleeve: 0.13 },
  { looseShortSleeve: 0.12, softShortSleeve: 0.1 },
];
const LONG: Record<'thin' | 'thick', Pair<Mix>> = {
  thin: [
    { wovenSleeve: 0.1, knitSleeve: 0.12, slimSleeve: 0.06 },
    { wovenSleeve: 0.09, bentSleeve: 0.14 },
  ],
  thick: [
    { knitSleeve: 0.2, wovenSleeve: 0.08 },
    { bentSleeve: 0.14, knitSleeve: 0.09, slimSleeve: 0.1 },
  ],
};
const BEND_GAIN = 0.1;
/** How far down a long sleeve's tile the elbow lies. */
const ELBOW = 0.54;
/** In body units. */
const CUFF_RADIUS = 0.07;
const SEAM_WIDTH = 0.016;
const SEAM_SHADOW = 0.2;
const UNDERARM_SHADOW = 1.3;
const ARMPIT_SHADOW = 0.12;
const TOP_LIGHT = 0.45;
const CAP_LIGHT = { usual: 0.12, ofBacklight: 0.2 };
const RAISED = { light: 0.26, edges: 0.7 };

/** `across` runs from the inner edge to the outer one. */
export function shadeSleeve(
  body: Figure,
  arm: Arm,
  reach: number,
  { atlas, light, relief, form, thick, variant }: Lighting,
) {
  const start = -SLEEVE_CAP * body.unit;
  const bones = [start, jointDistance(arm), limbLength(arm)];
  const isShort = reach < bones[1];
  const way = (arm.side + variant) % 2;
  const long = LONG[thick ? 'thick' : 'thin'][way];
  const bent = (long.bentSleeve ?? 0) + BEND_GAIN * Math.min(1, limbBend(arm));
  const folds = mixOf(atlas, isShort ? SHORT[way] : { ...long, bentSleeve: bent });
  const creases = shadingMap(MAP, (along) => {
    const travelled = lerp(start, reach, along);
    const down = isShort ? along : interpolate(travelled, bones, [0, ELBOW, 0.96]);
    const gain = lerp(0.25, 1, smoothstep(0, 0.35 * body.unit, travelled));
    const fromCuff = isShort ? -Infinity : (travelled - reach) / (CUFF_RADIUS * body.unit) + 0.5;
    return (across) => relief * (gain * folds(0.88 * across, down) + stackingAt(across, fromCuff));
  });

  const hanging = smoothstep(0, 0.8, sectionAt(arm, 0.3 * body.unit).heading.y);
  const shading = shadingMap(MAP, (along) => {
    const travelled = lerp(start, reach, along);
    const down = travelled / body.unit;
    const { outward, heading } = sectionAt(arm, travelled);
    // At the armhole the inner edge is the chest, which faces the camera.
    const innerRound = smoothstep(-0.1, 0.22, down);
    const outerRound = lerp(0.6, 1, smoothstep(-0.08, 0.15, down));
    const onCap = (CAP_LIGHT.usual + CAP_LIGHT.ofBacklight * light.backlight) * smoothstep(0.2, -0.08, down);
    const seam = SEAM_SHADOW * smoothstep(SEAM_WIDTH * body.unit, 0, travelled - start);
    // A forearm that is lifted stands out from the trunk and into the light, or the two would run together.
    const raised = smoothstep(0.75, 0.1, heading.y) * smoothstep(0.85 * bones[1], 1.15 * bones[1], travelled);
    const even =
      lerp(0.45, 0.25, innerRound) * light.side * SIDE_SIGN[arm.side] + onCap - seam + RAISED.light * raised;
    const underarm =
      UNDERARM_SHADOW * hanging * bump(down, 0.42, 0.46) + ARMPIT_SHADOW * smoothstep(0.2, -0.08, down);
    const inner = underarmOpenness(body, arm, travelled);
    return (across, index) =>
      even +
      form *
        litAround(
          outward.x * across * (across < 0 ? innerRound : outerRound),
          light,
          across < 0 ? inner : 1,
        ) +
      across * (onCap - TOP_LIGHT * innerRound * outward.y) -
      underarm * smoothstep(-0.76, -1.05, across) +
      creases.data[index] -
      RAISED.edges * raised * across ** 4;
  });
  return { shading, creases };
}
