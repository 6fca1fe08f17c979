import { converter } from 'culori';
import { COLOR_SWATCHES, COLORS, type Color } from '#contract';
import { argMin, median } from '../../geometry/index.ts';
import type { Layout } from '../shape/layout.ts';

const toOklab = converter('oklab');

export function nameColor({ picture, pure }: Layout): Color {
  const [r, g, b] = [0, 1, 2].map((channel) => {
    const values = [];
    for (let index = 0; index < pure.data.length; index += 37)
      if (pure.data[index]) values.push(picture.data[3 * index + channel]);
    return median(values) / 255;
  });
  const own = toOklab({ mode: 'rgb', r, g, b });
  const names = COLORS.filter((name) => name !== 'multicolor');
  const swatches = names.map((name) => toOklab(COLOR_SWATCHES[name]) ?? own);
  return names[argMin(swatches.map(({ l, a, b }) => Math.hypot((l - own.l) / 2, a - own.a, b - own.b)))];
}
