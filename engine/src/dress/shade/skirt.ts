import type { Figure } from '../../body/types.ts';
import { rowAt } from '../fit/anatomy.ts';
import { hangingShade } from '../../creases/hanging.ts';
import { litAround, shadingMap, type Lighting } from './lighting.ts';

const MAP = { width: 144, height: 96 };

export function shadeSkirt(body: Figure, levels: number[], widths: number[], lighting: Lighting) {
  const { light, relief, form } = lighting;
  const hem = levels.length - 1;
  const hanging = hangingShade(
    lighting,
    widths[hem] / rowAt(body, levels[hem]).halfWidth,
    levels[hem] - levels[0],
  );
  const creases = shadingMap(MAP, (along) => (across) => relief * hanging(across, along));
  const shading = shadingMap(
    MAP,
    (along) => (across, index) => litAround(across, light) * form + 0.06 - 0.22 * along + creases.data[index],
  );
  return { shading, creases };
}
