import type { Figure } from '../../body/types.ts';
import { lerp, valueAt } from '../../geometry/index.ts';
import { rowAt } from '../fit/anatomy.ts';
import { fluteAt, fluteDepth } from './flutes.ts';
import { roundness, shadingMap, type Lighting } from './lighting.ts';

const MAP = { width: 128, height: 64 };

export function shadeSkirt(body: Figure, levels: number[], widths: number[], { light, relief }: Lighting) {
  const spare = levels.map((level, row) => widths[row] / rowAt(body, level).halfWidth);
  const flutes = shadingMap(MAP, (across, along) => {
    const row = along * (levels.length - 1);
    const drop = valueAt(levels, row) - levels[0];
    return relief * fluteDepth(valueAt(spare, row), drop) * fluteAt(across, drop, light.side);
  });
  const shading = shadingMap(
    MAP,
    (across, along, index) =>
      roundness(across, light.side) * lerp(0.6, 1, relief) - 0.08 * along + flutes.data[index],
  );
  return { shading, creases: flutes, flutes };
}
