import { point, type Point } from '../../geometry/index.ts';
import {
  area,
  blur,
  closing,
  components,
  crop,
  fillHoles,
  fillRuns,
  grow,
  intersect,
  largest,
  newMask,
  opening,
  paste,
  pointsIn,
  shrink,
  threshold,
  union,
  withLabels,
  without,
  type Mask,
} from '../../image/index.ts';
import { ARMS, CLOTHES } from '../labels.ts';
import { colorAt, paletteGap } from '../parse/colors.ts';
import { Label, type Figure } from '../types.ts';
import { boundsAround, keepRows, narrow, type View } from '../view.ts';
import { isInHand, strapFor, type Outline, type Strap } from './carrying.ts';
import { tubes } from './zones.ts';

/** The bags that stay when the clothes change, and the straps that they need. All others go with the old top. */
export type Bags = { kept: Mask; straps: Strap[] };

/** In body units. */
const JOIN = 0.025;
const HANDLE = 0.035;
const NOTCH = 0.3;
const APART = 0.08;
const SLEEVE = 0.05;
/** Shares of a bag's area, and of its rim. With more than these, only a part of it was seen or told from the cloth. */
const MOST = { inNotches: 0.14, bySleeve: 0.1, blending: 0.2 };
/** In square body units: a larger bag would not hang from a thin strap. */
const LARGEST_SLUNG = 0.22;
const SAME_COLOR = 36;

export function sortBags(person: View, figure: Figure): Bags {
  const { labels, unit } = person;
  const bags: Bags = { kept: newMask(labels), straps: [] };
  const box = boundsAround(withLabels(labels, Label.bag), 1.1 * NOTCH * unit);
  const view = narrow(person, box);
  const labelled = withLabels(view.labels, Label.bag);
  const wearer = without(threshold(view.labels, 0), labelled);
  const joined = closing(labelled, JOIN * unit);
  for (const { runs } of components(joined)) {
    const bag = intersect(labelled, fillRuns(newMask(joined), runs));
    const body = largest(opening(fillHoles(bag, (3 * HANDLE * unit) ** 2), HANDLE * unit));
    const straps = area(body) ? strapsFor(view, figure, bag, body) : null;
    // What stands apart from the person may be a piece of a larger thing, which erasing would only spoil.
    if (!straps && area(intersect(grow(bag, APART * unit), wearer))) continue;
    bags.straps.push(...(straps ?? []));
    // What shows of a shoulder strap would dangle beside the drawn one.
    const isSlung = straps?.some(({ isHandle }) => !isHandle);
    const shown = isSlung ? intersect(bag, grow(body, JOIN * unit)) : bag;
    paste(bags.kept, union(crop(bags.kept, box), mended(view, shown, body)), box);
  }
  return bags;
}

/** None for a bag in a hand; null for one that has to go. Its `body` is the bag without handles. */
function strapsFor(view: View, figure: Figure, bag: Mask, body: Mask): Strap[] | null {
  const inPhoto = ({ x, y }: Point) => point(x + view.box.left, y + view.box.top);
  const [whole, main] = [bag, body].map((mask) => pointsIn(mask).filter((_, index) => index % 7 === 0));
  const outline: Outline = { whole: whole.map(inPhoto), body: main.map(inPhoto) };
  if (!isWhole(view, body)) return null;
  if (isInHand(figure, outline)) return [];
  if (area(intersect(body, tubes(view, figure.arms, SLEEVE * view.unit))) > MOST.bySleeve * area(body))
    return null;
  const strap = strapFor(figure, outline);
  return strap && (strap.isHandle || area(body) < LARGEST_SLUNG * view.unit ** 2) ? [strap] : null;
}

function isWhole({ picture, labels, unit }: View, body: Mask): boolean {
  const clothes = withLabels(labels, ...CLOTHES);
  const notches = intersect(without(closing(body, NOTCH * unit), body), clothes);
  const rim = without(grow(body, JOIN * unit), grow(body, JOIN * unit - 1.5));
  const gapToBag = paletteGap(picture, pointsIn(shrink(body, JOIN * unit)));
  const blending = pointsIn(intersect(rim, clothes)).filter(
    (at) => gapToBag(colorAt(picture, at)) < SAME_COLOR,
  );
  return area(notches) < MOST.inNotches * area(body) && blending.length < MOST.blending * area(rim);
}

/** Leather has smooth edges: dents and holes that were taken for cloth are filled, and shreds of cloth go. */
function mended({ labels, unit }: View, bag: Mask, body: Mask): Mask {
  const smooth = threshold(blur(closing(body, 2 * HANDLE * unit), 0.4 * HANDLE * unit));
  const handlesEnd = Math.floor(body.data.indexOf(1) / body.width) + 2 * HANDLE * unit;
  const byCloth = keepRows(grow(withLabels(labels, ...CLOTHES), JOIN * unit), handlesEnd);
  return union(without(smooth, withLabels(labels, ...ARMS, Label.background)), without(bag, byCloth));
}
