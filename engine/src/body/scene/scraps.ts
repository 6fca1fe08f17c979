import { move } from '../../geometry/index.ts';
import {
  area,
  complement,
  grow,
  intersect,
  keepComponents,
  newMask,
  opening,
  pointsIn,
  threshold,
  union,
  withLabels,
  without,
  type Mask,
} from '../../image/index.ts';
import { ARMS, BOTTOMS, CLOTHES, HEADWEAR, LEGS } from '../labels.ts';
import { headingOf, palmOf } from '../measure/hand.ts';
import { colorAt, paletteGap } from '../parse/colors.ts';
import { Label, type Arm, type Figure } from '../types.ts';
import { discIn, inView, keepRows, type View } from '../view.ts';
import type { Bags } from './bags.ts';
import { findOddities, openScene } from './oddities.ts';
import { HALO } from './plate.ts';

/** In body units. */
const SPARED = { hand: 0.2, finger: 0.05, thinnest: 0.009, rim: 0.03 };
const FARTHEST_SCRAP = 0.18;
const BRACELET = 0.04;
const TOUCHING = 0.03;

/** In bytes: what still shows on a bare wall. */
const FAINTEST = 5;
const SAME_SKIN = 34;

/** What the parser left to the background, though it is `suspect` or unlike the scene, and does not go on into the scene. */
export function findUnclaimed({ picture, labels, unit }: View, suspect: Mask): Mask {
  const person = threshold(labels, 0);
  const odd = findOddities(picture, { surface: complement(person), cover: person, least: FAINTEST }, unit);
  return without(union(suspect, odd), person, openScene(picture, person, suspect, unit));
}

/** What has to go with the `clothes` beside it. To erase a little of the scene does less harm than to leave a scrap. */
export function findScraps(view: View, figure: Figure, clothes: Mask, unclaimed: Mask, bags: Bags): Mask {
  const { labels, unit } = view;
  const [erased, arms] = [union(clothes, bags.shreds), withLabels(labels, ...ARMS)];
  const inReach = union(grow(erased, FARTHEST_SCRAP * unit), grow(arms, BRACELET * unit));
  const near = without(intersect(unclaimed, inReach), ...unseenLoads(view, figure, erased));
  const touching = grow(union(erased, arms), TOUCHING * unit);
  const joined = keepComponents(without(near, spared(view, figure, bags)), (scrap) =>
    scrap.overlaps(touching),
  );
  // The halo goes in any case.
  return without(joined, grow(clothes, HALO * unit), bags.inScene);
}

/** In body units. */
const LOAD = { ahead: 0.16, radius: 0.2, clearance: 0.05 };

/** Where a hand that stays may hold what the parser missed, such as a paper. Half of it would be worse than all. */
function unseenLoads(view: View, { arms, unit }: Figure, erased: Mask): Mask[] {
  const byErased = grow(erased, LOAD.clearance * unit);
  const lost = without(erased, withLabels(view.labels, ...CLOTHES));
  return arms
    .filter(({ handVisible }) => handVisible)
    .map((arm) =>
      discIn(view, move(palmOf(arm, unit), headingOf(arm), LOAD.ahead * unit), LOAD.radius * unit),
    )
    .filter((load) => !area(intersect(load, lost)))
    .map((load) => without(load, byErased));
}

/** Stray hairs, fingertips, handles and the shadows of shoes are doubtful too, and they stay. */
function spared(view: View, { arms, feet, head }: Figure, { kept }: Bags): Mask {
  const { labels, unit, box } = view;
  const hands = arms.filter(({ handVisible }) => handVisible).map((arm) => fingertips(view, arm));
  const staying = union(withLabels(labels, ...HEADWEAR), kept);
  const [ear, ankle] = [head.centre.y, Math.min(feet[0].ankle.y, feet[1].ankle.y)].map((y) => y - box.top);
  const ends = complement(keepRows(complement(newMask(labels)), ear, ankle));
  return union(ends, grow(staying, SPARED.rim * unit), ...hands);
}

/** What has a hand's colour, and lies close to it. */
function fingertips(view: View, arm: Arm): Mask {
  const { picture, labels, unit } = view;
  const around = discIn(view, palmOf(arm, unit), SPARED.hand * unit);
  const hand = intersect(withLabels(labels, ...ARMS), around);
  const gapToSkin = paletteGap(picture, pointsIn(hand));
  const tips = newMask(labels);
  for (const at of pointsIn(without(grow(hand, SPARED.finger * unit), threshold(labels, 0))))
    tips.data[at.y * labels.width + at.x] = Number(gapToSkin(colorAt(picture, at)) < SAME_SKIN);
  return grow(opening(tips, SPARED.thinnest * unit), SPARED.thinnest * unit);
}

/** In body units. */
const HEM_SHADOW = { reach: 0.08, belowAnkle: 0.05, byShoe: 0.02 };

/** The dark line on the ground under a hem that reaches it. */
export function hemShadow(view: View, { feet }: Figure): Mask {
  const { labels, unit } = view;
  const ground =
    inView(view, feet[0].ankle.y < feet[1].ankle.y ? feet[1].ankle : feet[0].ankle).y +
    HEM_SHADOW.belowAnkle * unit;
  const hems = keepRows(withLabels(labels, ...BOTTOMS), ground);
  const byShoes = grow(
    keepRows(withLabels(labels, Label.shoes, ...LEGS), ground - unit / 2),
    HEM_SHADOW.byShoe * unit,
  );
  return without(keepRows(grow(hems, HEM_SHADOW.reach * unit), ground), threshold(labels, 0), byShoes);
}
