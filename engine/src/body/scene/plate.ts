import { lerp, smoothstep } from '../../geometry/index.ts';
import { complement, grow, threshold, union, type Mask } from '../../image/index.ts';
import type { ColorPatch } from '../types.ts';
import { colorPatch, type View } from '../view.ts';
import { smoothColors } from './colorField.ts';
import { reflect } from './mirror.ts';

/** In body units. Old clothes tint the pixels next to them, so the background counts only from a margin away. */
export const HALO = 0.018;
const MIRROR_DEPTH = 0.2;
const SMOOTH_CELL = 0.03;
/** Deep inside the person, mirrored things would be recognised, so they fade into the smooth fill. */
const FADE = { from: 0.05, to: 0.42, most: 0.95 };

/** Most lines in a scene run level, so rows have more say than columns. */
const HEADINGS = [
  { towards: 'right', say: 1 },
  { towards: 'left', say: 1 },
  { towards: 'down', say: 0.15 },
  { towards: 'up', say: 0.1 },
] as const;

/** What is behind the person. The surroundings are mirrored inwards, which continues kerbs, walls and floors. */
export function paintPlate(view: View, scraps: Mask): ColorPatch {
  const { picture, labels, unit } = view;
  const hidden = grow(union(threshold(labels, 0), scraps), HALO * unit);
  const known = complement(hidden);
  const smooth = smoothColors(picture, known, SMOOTH_CELL * unit);
  const reflections = HEADINGS.map(({ towards, say }) => ({
    say,
    ...reflect(known, towards, MIRROR_DEPTH * unit),
  }));
  const { width, data } = picture;
  const bytes = new Uint8ClampedArray(data);
  for (let index = 0; index < hidden.data.length; index++) {
    if (!hidden.data[index]) continue;
    let total = 0;
    let red = 0;
    let green = 0;
    let blue = 0;
    for (const { say, source, gap } of reflections) {
      const weight = say / (gap[index] * gap[index] * gap[index]);
      total += weight;
      red += weight * data[3 * source[index]];
      green += weight * data[3 * source[index] + 1];
      blue += weight * data[3 * source[index] + 2];
    }
    const fade = FADE.most * smoothstep(FADE.from * unit, FADE.to * unit, Math.cbrt(1 / total));
    const [x, y] = [index % width, Math.floor(index / width)];
    bytes[3 * index] = lerp(red / total, fade && smooth(0, x, y), fade);
    bytes[3 * index + 1] = lerp(green / total, fade && smooth(1, x, y), fade);
    bytes[3 * index + 2] = lerp(blue / total, fade && smooth(2, x, y), fade);
  }
  return colorPatch(view, { ...picture, data: new Uint8Array(bytes.buffer) }, hidden);
}
