import type { Figure } from '../../body/types.ts';
import { interpolate, lerp, smoothstep, type Pair } from '../../geometry/index.ts';
import { LEVEL, rowAt } from '../fit/anatomy.ts';
import type { ProfileRow } from '../fit/profile.ts';
import { donorAt } from './atlas.ts';
import { fluteAt, fluteDepth } from './flutes.ts';
import { foldsShading } from './folds.ts';
import { bump, roundness, shadingMap, type Lighting } from './lighting.ts';

const MAP = { width: 112, height: 144 };
const UNDERARM_SHADOW = 0.25;
const FOLD_GAIN = 1.3;
const CREASE_GAIN = 0.15;
/** Light from above, by level: bright on the shoulders and the top of the chest, dimmer below it. */
const TOP_LIGHT = {
  levels: [-0.2, 0.05, 0.25, 0.5, 0.8, 1.1, 3],
  values: [0.16, 0.12, 0.12, -0.11, -0.02, -0.1, -0.14],
};

/** The trunk's usual half width in torso lengths, which makes folds keep their angles. */
const HALF_WIDTH = 0.32;

/** Cloth is pulled from the armpits, and stacks up where it meets the hips. */
const tensionFolds = (hem: number) =>
  foldsShading([
    [-0.31, 0.3, -0.19, 0.06, 0.011, 0.26],
    [0.31, 0.29, 0.2, 0.08, 0.011, 0.22],
    [-0.33, 0.3, -0.12, 0.62, 0.02, 0.2],
    [0.33, 0.34, 0.1, 0.56, 0.018, 0.16],
    [0.34, 0.5, 0.06, 0.76, 0.02, 0.2],
    [-0.35, hem - 0.34, -0.02, hem - 0.17, 0.018, 0.24],
    [0.35, hem - 0.26, -0.1, hem - 0.1, 0.015, 0.24],
    [-0.35, hem - 0.19, -0.08, hem - 0.1, 0.011, 0.2],
  ]);

/** `span` is the levels at which `along` is 0 and 1. */
export function shadeTorso(
  body: Figure,
  profile: Pick<ProfileRow, 'level' | 'halfWidth'>[],
  span: Pair<number>,
  tuckedAt: number | undefined,
  { atlas, light, relief, thick }: Lighting,
) {
  const levels = profile.map(({ level }) => level);
  const spare = profile.map(({ level, halfWidth }) => halfWidth / rowAt(body, level).halfWidth);
  const lastCrease = Math.min(tuckedAt ?? span[1], LEVEL.crotch);
  const litSide = light.side < 0 ? 1 : -1;

  const flutes = shadingMap(MAP, (across, along) => {
    const level = lerp(...span, along);
    const drop = level - LEVEL.waist;
    return drop > 0
      ? relief * fluteDepth(interpolate(level, levels, spare), drop) * fluteAt(across, drop, light.side)
      : 0;
  });
  const donor = thick ? atlas.thickTorso : atlas.thinTorso;
  const folds = tensionFolds(lastCrease);
  const creases = shadingMap(MAP, (across, along) => {
    const level = lerp(...span, along);
    const gain = smoothstep(0.08, 0.25, level) * smoothstep(lastCrease + 0.1, lastCrease - 0.1, level);
    const borrowed =
      CREASE_GAIN * gain * donorAt(donor, 0.82 * across * litSide, (0.92 * level) / lastCrease);
    return relief * (borrowed + FOLD_GAIN * folds(across * litSide * HALF_WIDTH, level));
  });
  const shading = shadingMap(MAP, (across, along, index) => {
    const level = lerp(...span, along);
    const form = roundness(across * lerp(0.35, 1, smoothstep(-0.05, 0.35, level)), light.side);
    const fromAbove = interpolate(level, TOP_LIGHT.levels, TOP_LIGHT.values);
    const underarm = UNDERARM_SHADOW * smoothstep(0.6, 1, Math.abs(across)) * bump(level, 0.4, 0.3);
    const tuck = tuckedAt ? -0.3 * bump(level, tuckedAt + 0.02, 0.07) : 0;
    return (
      (form + fromAbove) * lerp(0.6, 1, relief) + tuck - underarm + creases.data[index] + flutes.data[index]
    );
  });
  return { shading, creases, flutes };
}
