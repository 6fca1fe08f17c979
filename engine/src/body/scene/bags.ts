import { point, type Point } from '../../geometry/index.ts';
import {
  area,
  blur,
  closing,
  components,
  crop,
  fillHoles,
  grow,
  intersect,
  largest,
  maskOfRuns,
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
import { boundsAround, keepRows, narrow, shapeIn, type View } from '../view.ts';
import {
  fitsInHand,
  hangsFree,
  isInHand,
  spaceUnderHand,
  strapFor,
  type Outline,
  type Strap,
} from './carrying.ts';
import { band, tubes } from './zones.ts';

/** What becomes of all that the person carries, when the top changes. */
export type Bags = {
  /** What stays in front of new clothes, and the straps that it needs. */
  kept: Mask;
  straps: Strap[];
  /** What the parser left to the background of things that stay, and of those that go. */
  inScene: Mask;
  shreds: Mask;
};

/** In body units. */
const JOIN = 0.025;
const HANDLE = 0.035;
const NOTCH = 0.3;
const ARM = 0.09;
const APART = 0.08;
const SLEEVE = 0.05;
/** Shares of a bag's area, and of its rim. With more than these, only a part of it was seen or told from the cloth. */
const MOST = { inNotches: 0.14, bySleeve: 0.1, blending: 0.2, behind: 0.24 };
/** In square body units: a larger bag would not hang from a thin strap. */
const LARGEST_SLUNG = 0.22;
const LARGEST_SHRED = 0.12;
/** What is smaller shows too little to be recognised, and passes for a scrap. */
const SMALLEST = 0.045;
const SAME_COLOR = 36;

const pointsInPhoto = ({ box }: View, mask: Mask): Point[] =>
  pointsIn(mask).map(({ x, y }) => point(x + box.left, y + box.top));

/** Each thing, with its `missed` parts and whatever an arm cuts off from it, stays whole or goes whole. */
export function sortBags(person: View, figure: Figure, missed: Mask): Bags {
  const { labels, unit } = person;
  const bags: Bags = { kept: newMask(labels), straps: [], inScene: newMask(labels), shreds: newMask(labels) };
  const box = boundsAround(union(withLabels(labels, Label.bag), missed), 1.1 * NOTCH * unit);
  const view = narrow(person, box);
  const add = (to: Mask, part: Mask) => paste(to, union(crop(to, box), part), box);
  const labelled = withLabels(view.labels, Label.bag);
  const all = union(labelled, crop(missed, box));
  const wearer = without(threshold(view.labels, 0), labelled);
  const arms = tubes(view, figure.arms, SLEEVE * unit);
  const underArms = intersect(closing(all, ARM * unit), union(arms, withLabels(view.labels, ...ARMS)));
  const joined = union(closing(all, JOIN * unit), underArms);
  for (const { runs } of components(joined)) {
    const whole = intersect(all, maskOfRuns(joined, runs));
    const [bag, unlabelled] = [intersect(whole, labelled), without(whole, labelled)];
    if (fitsInHand(figure, pointsInPhoto(view, whole))) {
      add(bags.kept, bag);
      add(bags.inScene, grow(whole, ARM * unit));
      continue;
    }
    const body = bodyOf(bag, arms, unit);
    const straps = area(body) ? strapsFor(view, figure, bag, body) : null;
    // What stands apart from the person, or was hardly seen, may be a piece of a larger thing. Erasing would spoil it.
    const isApart = !area(intersect(grow(whole, APART * unit), wearer));
    const isOfScene = isApart || area(unlabelled) > LARGEST_SHRED * unit ** 2;
    const dangling = straps ? null : danglingStraps(view, figure, body);
    if (!straps && !isOfScene && !dangling) {
      add(bags.shreds, unlabelled);
      continue;
    }
    bags.straps.push(...(straps ?? []));
    // What shows of a shoulder strap would dangle beside the drawn one.
    const isSlung = straps?.some(({ isHandle }) => !isHandle);
    const shown = isSlung ? intersect(bag, grow(body, JOIN * unit)) : bag;
    add(bags.kept, mended(view, shown, body));
    add(bags.inScene, grow(unlabelled, ARM * unit));
    if (!dangling) continue;
    add(bags.inScene, dangling);
    // The parser gives a thin strap any label.
    add(bags.kept, without(intersect(dangling, wearer), grow(opening(wearer, HANDLE * unit), JOIN * unit)));
  }
  return bags;
}

/** Without handles, and with what the `arms` hide of its middle. */
function bodyOf(bag: Mask, arms: Mask, unit: number): Mask {
  const solid = opening(fillHoles(bag, (3 * HANDLE * unit) ** 2), HANDLE * unit);
  return largest(union(solid, intersect(closing(solid, ARM * unit), arms)));
}

/** A bag that hangs from a hand, clear of all clothes, stays however small it is. Returns where its straps may be. */
function danglingStraps(view: View, figure: Figure, body: Mask): Mask | null {
  const rim = rimOf(body, view.unit);
  const onClothes = area(intersect(rim, withLabels(view.labels, ...CLOTHES)));
  if (onClothes >= MOST.blending * area(rim)) return null;
  const space = spaceUnderHand(figure, pointsInPhoto(view, body));
  return space && shapeIn(view, space);
}

/** None for a bag in a hand; null for one that has to go. Its `body` is the bag without handles. */
function strapsFor(view: View, figure: Figure, bag: Mask, body: Mask): Strap[] | null {
  const [whole, main] = [bag, body].map((mask) =>
    pointsInPhoto(view, mask).filter((_, index) => index % 7 === 0),
  );
  const outline: Outline = { whole, body: main };
  if (area(body) < SMALLEST * view.unit ** 2 || !isWhole(view, body)) return null;
  if (!hangsFree(figure, outline) && isTuckedBehind(view, figure, body)) return null;
  if (isInHand(figure, outline)) return [];
  if (area(intersect(body, tubes(view, figure.arms, SLEEVE * view.unit))) > MOST.bySleeve * area(body))
    return null;
  const strap = strapFor(figure, outline);
  return strap && (strap.isHandle || area(body) < LARGEST_SLUNG * view.unit ** 2) ? [strap] : null;
}

const rimOf = (body: Mask, unit: number): Mask =>
  without(grow(body, JOIN * unit), grow(body, JOIN * unit - 1.5));

/** Whether an arm, or clothes that stand out from the body, hide an end of it. Without them it would look cut off. */
function isTuckedBehind(view: View, { torso, arms, legs }: Figure, body: Mask): boolean {
  const { labels, unit } = view;
  const bare = union(band(view, torso, -JOIN * unit), tubes(view, legs, -JOIN * unit));
  const loose = without(withLabels(labels, ...CLOTHES), bare);
  const rim = rimOf(body, unit);
  return area(intersect(rim, union(loose, tubes(view, arms, 0)))) > MOST.behind * area(rim);
}

function isWhole({ picture, labels, unit }: View, body: Mask): boolean {
  const clothes = withLabels(labels, ...CLOTHES);
  const notches = intersect(without(closing(body, NOTCH * unit), body), clothes);
  const rim = rimOf(body, unit);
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
