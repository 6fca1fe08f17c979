import { blur, type Pixels } from '../../image/index.ts';
import { extendCloth } from '../cloth/extend.ts';
import type { Source } from '../perceive/look.ts';
import type { Outline } from './outline.ts';

const BACKDROP = 245;
const EDGE_SIGMA = 2;

/** The garment without its wearer, as a shop would show it on an invisible form. */
export function isolate(photo: Pixels, { whole: mask, shown }: Outline): Source {
  const data = photo.data.slice();
  extendCloth({ ...photo, data }, shown, mask);
  for (let index = 0; index < mask.data.length; index++)
    if (!mask.data[index]) data.fill(BACKDROP, 3 * index, 3 * index + 3);
  // The alpha falls off inside the mask, where the colours are still the garment's.
  const { data: soft } = blur(mask, EDGE_SIGMA);
  const alpha = mask.data.map((inside, index) => inside && Math.max(0, 255 * (2 * soft[index] - 1)));
  return { photo: { ...photo, data }, alpha: { ...mask, channels: 1, data: alpha } };
}
