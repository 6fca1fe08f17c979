import type { Figure } from '../../body/types.ts';
import { lerp, valueAt } from '../../geometry/index.ts';
import { rowAt } from '../fit/anatomy.ts';
import { donorAt } from './atlas.ts';
import { fluteAt, fluteDepth } from './flutes.ts';
import { roundness, shadingMap, type Lighting } from './lighting.ts';

const MAP = { width: 128, height: 96 };
const CREASE_GAIN = 0.1;

export function shadeSkirt(
  body: Figure,
  levels: number[],
  widths: number[],
  { atlas, light, relief }: Lighting,
) {
  const spare = levels.map((level, row) => widths[row] / rowAt(body, level).halfWidth);
  const flutes = shadingMap(MAP, (across, along) => {
    const row = along * (levels.length - 1);
    const drop = valueAt(levels, row) - levels[0];
    return relief * fluteDepth(valueAt(spare, row), drop) * fluteAt(across, drop, light.side);
  });
  const creases = shadingMap(
    MAP,
    (across, along, index) =>
      flutes.data[index] + CREASE_GAIN * relief * donorAt(atlas.skirt, 0.9 * across, 0.1 + 0.8 * along),
  );
  const shading = shadingMap(
    MAP,
    (across, along, index) =>
      roundness(across, light.side) * lerp(0.6, 1, relief) - 0.08 * along + creases.data[index],
  );
  return { shading, creases, flutes };
}
