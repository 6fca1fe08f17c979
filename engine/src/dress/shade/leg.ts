import type { Figure, Limb } from '../../body/types.ts';
import { SIDE_SIGN, interpolate, lerp, smoothstep, type Pair } from '../../geometry/index.ts';
import { LEVEL, downLeg, jointDistance, limbLength } from '../fit/anatomy.ts';
import { donorAt, JOINT } from './atlas.ts';
import { stackingAt } from './folds.ts';
import { bump, roundness, shadingMap, type Lighting } from './lighting.ts';

const MAP = { width: 56, height: 256 };
const CREASE_GAIN = 0.21;
/** In body units. */
const HEM_RADIUS = 0.11;
const CROTCH_SHADOW = 0.3;

/** `span` is the stretch of the leg from waist to hem; `across` runs from the inseam to the side. */
export function shadeLeg(
  body: Figure,
  limb: Limb,
  span: Pair<number>,
  slim: boolean,
  { atlas, light, relief }: Lighting,
) {
  const bones = [0, jointDistance(limb), limbLength(limb)];
  const crotch = downLeg(body, LEVEL.crotch);
  const donor = slim ? [atlas.leftSlimLeg, atlas.rightSlimLeg] : [atlas.leftLooseLeg, atlas.rightLooseLeg];
  const creases = shadingMap(MAP, (across, along) => {
    const travelled = lerp(...span, along);
    const gain = smoothstep(0, 0.12 * body.unit, travelled);
    const borrowed = donorAt(
      donor[limb.side],
      0.05 + 0.72 * across,
      interpolate(travelled, bones, [0, JOINT, 1]),
    );
    const stacked =
      span[1] > bones[2] ? stackingAt(across, (travelled - span[1]) / (HEM_RADIUS * body.unit)) : 0;
    return relief * (CREASE_GAIN * gain * borrowed + stacked);
  });
  const shading = shadingMap(MAP, (across, along, index) => {
    const belowCrotch = (lerp(...span, along) - crotch) / body.unit;
    const side = light.side * SIDE_SIGN[limb.side];
    // Above the crotch the two halves make one cylinder, and below it each leg is its own.
    const form = lerp(
      roundness((across + 1) / 2, side),
      roundness(across, side),
      smoothstep(-0.14, 0.1, belowCrotch),
    );
    const hollow = CROTCH_SHADOW * bump(belowCrotch, 0.04, 0.2) * smoothstep(-0.3, -1, across);
    return form * lerp(0.6, 1, relief) - hollow - 0.05 * belowCrotch + creases.data[index];
  });
  return { shading, creases };
}
