import {
  blurAt,
  fillRuns,
  indexesIn,
  newMask,
  runsOf,
  shrink,
  without,
  type Pixels,
} from '../../image/index.ts';
import { extendCloth } from '../cloth/extend.ts';
import type { Source } from '../perceive/look.ts';
import type { Outline } from './outline.ts';

const BACKDROP = 245;
const EDGE_SIGMA = 2;

/** The garment without its wearer, as a shop would show it on an invisible form. */
export function isolate(photo: Pixels, { whole, shown }: Outline): Source {
  const data = photo.data.slice();
  extendCloth({ ...photo, data }, shown, whole);
  const outside = runsOf(whole, false);
  for (let run = 0; run < outside.length; run += 2)
    data.fill(BACKDROP, 3 * outside[run], 3 * outside[run + 1]);
  // The alpha falls off inside the outline, where the colours are still the garment's.
  const alpha = fillRuns(newMask(whole), runsOf(whole), 255);
  const edge = indexesIn(without(whole, shrink(whole, 2 * EDGE_SIGMA)));
  blurAt(whole, edge, EDGE_SIGMA).forEach((soft, place) => {
    alpha.data[edge[place]] = Math.max(0, 255 * (2 * soft - 1));
  });
  return { photo: { ...photo, data }, alpha: { ...alpha, channels: 1 } };
}
