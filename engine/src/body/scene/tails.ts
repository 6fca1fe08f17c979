import { linspace } from '../../geometry/index.ts';
import {
  area,
  closing,
  distanceTo,
  grow,
  indexesIn,
  intersect,
  keepComponents,
  newMask,
  opening,
  shrink,
  threshold,
  union,
  without,
  type Mask,
} from '../../image/index.ts';
import type { View } from '../view.ts';
import { Cells } from './cells.ts';

/** In body units. */
const LONGEST = 0.22;
const EXAMPLES = { wanted: 160, fewest: 120 };
/** A few of the examples are wrongly labelled too, so a colour is held against the one that is this near it, by rank. */
const RANK = 2;
/** In bytes, and as a multiple of the colour's distance from the top's. */
const UNLIKE_BOTTOMS = { least: 24, times: 2.2 };
/** As a share of the bottoms near the hem: more than this is their own waistband or yoke. */
const MOST = 0.6;

/** The parser rounds a hem off. These are the corners of the `top` that it gave to the `bottoms`, told by their colours. */
export function findTails({ picture, unit }: View, top: Mask, bottoms: Mask): Mask {
  if (!area(top) || !area(bottoms)) return newMask(top);
  const cells = new Cells(picture, unit);
  const [above, below] = [cells.sampled(top), cells.sampled(bottoms)];
  const reach = (LONGEST * unit) / cells.side;
  const far = threshold(distanceTo(above), reach);
  const sure = [intersect(shrink(above, 1), grow(below, 1.5 * reach)), intersect(shrink(below, 1), far)];
  if (sure.some((cloth) => area(cloth) < EXAMPLES.fewest)) return newMask(top);
  const [gapToTop, gapToBottoms] = sure.map((cloth) => {
    const all = indexesIn(cloth);
    const examples = linspace(0, all.length - 1, EXAMPLES.wanted).map((at) => all[Math.round(at)]);
    const gaps = new Float32Array(examples.length);
    return (cell: number) => {
      examples.forEach((example, at) => (gaps[at] = cells.squaredGapInShade(example, cell)));
      return Math.sqrt(gaps.sort()[RANK]);
    };
  });
  const [doubtful, alike] = [without(below, far), newMask(below)];
  for (const cell of indexesIn(doubtful)) {
    const gap = gapToBottoms(cell);
    alike.data[cell] = Number(gap > UNLIKE_BOTTOMS.least && gap > UNLIKE_BOTTOMS.times * gapToTop(cell));
  }
  const hem = grow(above, 1);
  const joined = opening(closing(union(alike, above), 1.5), 1);
  const tails = keepComponents(
    intersect(joined, doubtful),
    (tail) => tail.overlaps(hem) && tail.overlaps(alike),
  );
  return area(tails) > MOST * area(doubtful) ? newMask(top) : intersect(cells.enlarged(tails), bottoms);
}
