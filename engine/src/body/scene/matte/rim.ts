import { lerp, smoothstep } from '../../../geometry/index.ts';
import { blur, channelOf, distanceTo, multiply, shrink, without, type Mask } from '../../../image/index.ts';
import { smoothEdge } from '../../edges.ts';
import type { View } from '../../view.ts';
import type { Matte } from './index.ts';

/** In body units, and at least in pixels: how deep the colour of what lay behind a thing reaches into it. */
const RIM = { depth: 0.005, least: 1.2 };
/** With less of the inside than this around it, a pixel is on something thin, and keeps its colour. */
const LEAST_INSIDE = [0.02, 0.1] as const;
/** Skin turns away at its outline. */
const ROUNDING = 0.94;
/** What is less than opaque keeps the colour that it is given, and is not read from the photo again. */
const NEARLY_OPAQUE = 0.995;

/** The `shape` with an even outline, whose rim along `cloth` has the colours from further in. */
export function withCleanRim({ picture, unit }: View, shape: Mask, cloth: Mask): Matte {
  const depth = Math.max(RIM.least, RIM.depth * unit);
  const coverage = smoothEdge(shape, depth);
  const inside = shrink(shape, depth);
  const weights = blur(inside, depth).data;
  const sums = [0, 1, 2].map((channel) => blur(multiply(channelOf(picture, channel), inside), depth).data);
  const toCloth = distanceTo(without(cloth, shape)).data;
  const data = picture.data.slice();
  for (let index = 0; index < weights.length; index++) {
    if (!coverage.data[index] || inside.data[index] || toCloth[index] > 2 * depth) continue;
    const share = smoothstep(...LEAST_INSIDE, weights[index]);
    if (!share) continue;
    sums.forEach((sum, channel) => {
      const byte = 3 * index + channel;
      data[byte] = lerp(data[byte], (255 * ROUNDING * sum[index]) / weights[index], share);
    });
    coverage.data[index] = Math.min(coverage.data[index], NEARLY_OPAQUE);
  }
  return { coverage, picture: { ...picture, data } };
}
