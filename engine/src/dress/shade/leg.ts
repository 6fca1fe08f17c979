import type { Figure, Limb } from '../../body/types.ts';
import { SIDE_SIGN, interpolate, lerp, smoothstep, type Pair } from '../../geometry/index.ts';
import { LEVEL, downLeg, jointDistance, limbLength } from '../fit/anatomy.ts';
import { mixOf, type Mix } from '../../creases/atlas.ts';
import { stackingAt } from './folds.ts';
import { bump, litAround, shadingMap, type Lighting } from './lighting.ts';
import { behindOtherLeg, inseamOpenness } from './openness.ts';

const MAP = { width: 48, height: 256 };
/** How many times as wide as the knee a leg is as it comes to cling, and to hang free. */
const SLIM = [1.25, 1.05] as const;
const WIDE = [1.45, 1.9] as const;
/** How far down the donors' tiles waist, crotch, knee and hem lie. */
const RUNGS = { short: [0, 0.5, 1], long: [0, 0.2, 0.6, 1] };
/** No two legs stack alike: the depth of each one's folds, and their scale in body units. */
const STACKING = [0.85, 0.6];
const HEM_RADII = [0.1, 0.145];
const CROTCH_SHADOW = 0.4;
const CROSSING_SHADOW = 0.5;

/** `span` is the stretch of the leg from waist to hem; `across` runs from the inseam to the side. */
export function shadeLeg(
  body: Figure,
  limb: Limb,
  span: Pair<number>,
  spare: number,
  { atlas, light, relief, form }: Lighting,
) {
  const bones = [0, jointDistance(limb), limbLength(limb)];
  const crotch = downLeg(body, LEVEL.crotch);
  const isShort = span[1] < 1.1 * bones[1];
  const wide = smoothstep(...WIDE, spare);
  const slim = smoothstep(...SLIM, spare);
  const name = limb.side ? 'right' : 'left';
  const mix: Mix = isShort
    ? { [`${name}ShortLeg`]: 0.12, [`${name}WideLeg`]: 0.07 }
    : {
        [`${name}SlimLeg`]: 0.17 * slim,
        [`${name}StraightLeg`]: 0.19 * (1 - 0.6 * wide) * (1 - 0.6 * slim),
        [`${name}WideLeg`]: (0.04 + 0.15 * wide) * (1 - slim),
      };
  const folds = mixOf(atlas, mix);
  const stops = isShort
    ? [span[0], crotch, span[1]]
    : [span[0], crotch, bones[1], Math.max(bones[2], span[1])];
  const stacking = span[1] > bones[2] ? STACKING[limb.side] * (1 - wide) : 0;
  const creases = shadingMap(MAP, (along) => {
    const travelled = lerp(...span, along);
    const down = interpolate(travelled, stops, isShort ? RUNGS.short : RUNGS.long);
    const gain = smoothstep(-0.15 * body.unit, 0.12 * body.unit, travelled);
    const fromHem = (travelled - span[1]) / (HEM_RADII[limb.side] * body.unit);
    return (across) => relief * (gain * folds(0.88 * across, down) + stacking * stackingAt(across, fromHem));
  });
  const sign = SIDE_SIGN[limb.side];
  const shading = shadingMap(MAP, (along) => {
    const belowCrotch = (lerp(...span, along) - crotch) / body.unit;
    // Above the crotch the two halves make one cylinder, and below it each leg is its own.
    const apart = smoothstep(-0.14, 0.1, belowCrotch);
    const hollow = CROTCH_SHADOW * bump(belowCrotch, 0.04, 0.2);
    const inseam = inseamOpenness(body, limb, lerp(...span, along));
    const crossing =
      CROSSING_SHADOW * smoothstep(0, 0.3, belowCrotch) * behindOtherLeg(body, limb, lerp(...span, along));
    return (across, index) =>
      form *
        lerp(
          litAround((sign * (across + 1)) / 2, light),
          litAround(sign * across, light, across < 0 ? inseam : 1),
          apart,
        ) -
      hollow * smoothstep(-0.3, -1, across) -
      crossing -
      0.05 * belowCrotch +
      creases.data[index];
  });
  return { shading, creases };
}
