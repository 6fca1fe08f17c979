import type { Figure } from '../../body/types.ts';
import { interpolate, lerp, smoothstep, type Pair } from '../../geometry/index.ts';
import { LEVEL, rowAt } from '../fit/anatomy.ts';
import type { ProfileRow } from '../fit/profile.ts';
import { fluteAt, fluteDepth } from './flutes.ts';
import { bump, donorAt, roundness, shadingMap, type Lighting } from './lighting.ts';

const MAP = { width: 112, height: 144 };
const CREASE_GAIN = 0.11;
/** Light from above, by level: bright on the shoulders and the top of the chest, dimmer below it. */
const TOP_LIGHT = {
  levels: [-0.2, 0.05, 0.25, 0.5, 0.8, 1.1, 3],
  values: [0.14, 0.1, 0.08, -0.08, -0.05, -0.04, -0.14],
};

/** `span` is the levels at which `along` is 0 and 1. */
export function shadeTorso(
  body: Figure,
  profile: Pick<ProfileRow, 'level' | 'halfWidth'>[],
  span: Pair<number>,
  tuckedAt: number | undefined,
  { atlas, light, relief }: Lighting,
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
  const creases = shadingMap(MAP, (across, along) => {
    const level = lerp(...span, along);
    const gain = smoothstep(0.05, 0.25, level) * smoothstep(lastCrease + 0.1, lastCrease - 0.15, level);
    return (
      CREASE_GAIN *
      relief *
      gain *
      donorAt(atlas.torso[1], 0.88 * across * litSide, (0.88 * level) / lastCrease)
    );
  });
  const shading = shadingMap(MAP, (across, along, index) => {
    const level = lerp(...span, along);
    const form = roundness(across * lerp(0.35, 1, smoothstep(-0.05, 0.35, level)), light.side);
    const fromAbove = interpolate(level, TOP_LIGHT.levels, TOP_LIGHT.values);
    const tuck = tuckedAt ? -0.3 * bump(level, tuckedAt + 0.02, 0.07) : 0;
    return (form + fromAbove) * lerp(0.6, 1, relief) + tuck + creases.data[index] + flutes.data[index];
  });
  return { shading, creases, flutes };
}
