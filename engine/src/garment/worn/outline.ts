import { SKIN } from '../../body/labels.ts';
import { Label } from '../../body/types.ts';
import { mean } from '../../geometry/index.ts';
import {
  area,
  blur,
  boundsOf,
  closing,
  fillHoles,
  grow,
  indexesIn,
  intersect,
  keepComponents,
  newMask,
  threshold,
  union,
  withLabels,
  without,
  type Component,
  type Grid,
  type Mask,
  type Plane,
} from '../../image/index.ts';

/** `shown` is the part of the `whole` garment that the photo shows; a hand or a strap hides the rest. */
export type Outline = { whole: Mask; shown: Mask };

const LEAST_CLOTHES_CHANCE = 0.25;
/** Where the two networks disagree on more of a piece than this leaves, the parser alone decides. */
const LEAST_AGREED = 0.85;
/** Shares of the garment's longer side. */
const LONGEST_BITE = 0.33;
const BITE_RADIUS = 0.2;
const COVER_FRINGE = 0.006;
const COVER_SHADOW = 0.025;
const OUTLINE_SIGMA = 0.005;
/** Times as tall as wide. */
const UPRIGHT = 2;
const SLIVER = 4.5;
const CARRIED = [Label.hair, Label.bag, Label.accessory];

/** How many times as tall as wide. */
const elongation = ({ runs, size }: Component, width: number): number =>
  (1 + (runs[runs.length - 1] - runs[0]) / width) ** 2 / size;

const meanIn = ({ pixels }: Component, { data }: Grid): number =>
  mean(Float32Array.from(pixels, (index) => data[index]));

const holesOf = (mask: Mask): Mask => without(fillHoles(mask), mask);

/**
 * The cut-out network sees the gaps between arms and trunk that the parser closes, and knows a print for
 * cloth where the parser sees a face or a bag.
 */
function agreedWith(clothes: Plane, mask: Mask): Mask {
  const doubted = without(mask, threshold(clothes, LEAST_CLOTHES_CHANCE));
  const gaps = keepComponents(doubted, (gap) => elongation(gap, mask.width) > UPRIGHT);
  const prints = keepComponents(holesOf(mask), (hole) => meanIn(hole, clothes) > 0.5);
  return union(area(gaps) < (1 - LEAST_AGREED) * area(mask) ? without(mask, gaps) : mask, prints);
}

/** The stretches of `cover` with cloth at both ends, `step` apart in the data: 1 along rows, the width down columns. */
function bridges(cloth: Mask, cover: Mask, step: number, longest: number): Mask {
  const bridged = newMask(cloth);
  for (const start of indexesIn(cover)) {
    if (!cloth.data[start - step]) continue;
    let end = start;
    while (cover.data[end]) end += step;
    if (!cloth.data[end] || end - start > longest * step) continue;
    for (let index = start; index < end; index += step) bridged.data[index] = 1;
  }
  return bridged;
}

/** The notches in the outline where a hand, hair or a strap lies on the cloth. */
function bitesIn(cloth: Mask, labels: Mask, size: number): Mask {
  const coverOf = (wanted: number[]) =>
    without(grow(withLabels(labels, ...wanted), COVER_FRINGE * size), cloth);
  const cover = coverOf([...SKIN, ...CARRIED]);
  // Skin is bridged only from above, so that a neckline stays open.
  const bridged = union(
    bridges(cloth, cover, cloth.width, LONGEST_BITE * size),
    bridges(cloth, coverOf(CARRIED), 1, LONGEST_BITE * size),
  );
  if (!area(bridged)) return bridged;
  const notches = intersect(closing(cloth, BITE_RADIUS * size), bridged);
  // An arm that hangs beside the trunk has cloth above and below it too.
  return keepComponents(notches, (notch) => elongation(notch, cloth.width) < SLIVER);
}

/** `clothes` is the cut-out network's probability for all that is worn. */
export function outlineOf(parsed: Mask, labels: Mask, clothes?: Plane): Outline {
  const agreed = clothes ? agreedWith(clothes, parsed) : parsed;
  const { width, height } = boundsOf(parsed) ?? parsed;
  const size = Math.max(width, height);
  const mended = union(agreed, bitesIn(agreed, labels, size));
  const backdrop = withLabels(labels, Label.background);
  const holes = keepComponents(
    holesOf(mended),
    (hole) => elongation(hole, labels.width) < 2 * SLIVER && meanIn(hole, backdrop) < 0.5,
  );
  const hidden = union(without(mended, agreed), holes);
  const whole = threshold(blur(union(agreed, hidden), OUTLINE_SIGMA * size));
  return { whole, shown: without(intersect(agreed, whole), grow(hidden, COVER_SHADOW * size)) };
}
