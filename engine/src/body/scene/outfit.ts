import type { CreaseAtlas } from '../../creases/atlas.ts';
import type { Point } from '../../geometry/index.ts';
import {
  area,
  crop,
  distanceTo,
  grow,
  indexesIn,
  intersect,
  keepComponents,
  newMask,
  threshold,
  union,
  withLabels,
  without,
  type Mask,
} from '../../image/index.ts';
import { feather } from '../edges.ts';
import { ARMS, HEADWEAR, LEGS } from '../labels.ts';
import { palmOf } from '../measure/hand.ts';
import { outlineOf } from '../measure/limb.ts';
import { Label, type Arm, type Figure, type MaskPatch, type Outfit } from '../types.ts';
import {
  boundsAround,
  discIn,
  inView,
  keepRows,
  maskPatch,
  narrow,
  opaqueIn,
  shapeIn,
  type View,
} from '../view.ts';
import { wholeBottoms } from './bottoms.ts';
import { HAIR_EDGE } from './hair.ts';
import { partAtHem, type Halves } from './hem.ts';
import { innerTop } from './innerTop.ts';
import { HALO } from './plate.ts';
import {
  band,
  CROTCH,
  cuffOutline,
  HIPS,
  showsForearm,
  sleevedPart,
  sleeveOutline,
  tubes,
  WAISTBAND,
} from './zones.ts';

/** In body units. */
const SLEEVE_EASE = 0.04;
const WIDEST_FLARE = 0.22;
const GRIP = 0.2;
const CUFF = 0.01;
const STRAY = 0.015;
/** A limb that is covered or moved would leave its outline behind. */
const SKIN_RIM = 0.009;
const HIGHEST_BELT = 0.25;
/** The share of a cuff that lies around its arm. */
const ON_SLEEVE = 0.8;

/** What no try-on changes, what may be taken off, and the scraps of clothes and shreds of bags in the background. */
type Sorted = { head: Mask; shed: Mask; scraps: Mask; shreds: Mask };

export function splitOutfit(
  view: View,
  figure: Figure,
  { head, shed, scraps, shreds }: Sorted,
  atlas: CreaseAtlas,
): Outfit {
  const { labels } = view;
  const { upper, lower, lifted } = partAtHem(view, splitAtWaist(view, figure, head, shed));
  const seenThrough = intersect(
    without(withLabels(labels, ...HEADWEAR), head),
    grow(upper, HAIR_EDGE.inwards * view.unit),
  );
  const bottoms = wholeBottoms(view, figure, lower, atlas);
  // What passed for bottoms and is no part of them was the coat's, if it hangs from it.
  const byUpper = grow(upper, SLEEVE_EASE * view.unit);
  const strays = keepComponents(
    without(lower, ...bottoms.map((patch) => grow(opaqueIn(view, patch), STRAY * view.unit))),
    (stray) => stray.overlaps(byUpper),
  );
  const above = union(upper, strays, shreds, withLabels(labels, ...ARMS));
  // Beside the bottoms, what lies on a forearm is its cuff or its watch.
  const forearms = without(tubes(view, figure.arms, CUFF * view.unit), without(lower, strays));
  const lowerScraps = nearerTo(without(lower, strays), above, without(scraps, forearms));
  const upperScraps = union(without(scraps, lowerScraps), shreds);
  return {
    upperArea: replacedArea(
      view,
      union(upper, upperScraps, seenThrough, strays),
      without(withLabels(labels, Label.skin, ...ARMS), head),
      head,
    ),
    lowerArea: replacedArea(
      view,
      union(lower, lowerScraps),
      withLabels(labels, ...LEGS),
      intersect(forearms, strays),
    ),
    upper: lifted,
    lower: bottoms,
    inner: innerTop(view, figure, upper),
  };
}

/** Wide sleeves hang below the arms, beside the hips. */
function hangingSleeves(view: View, { torso, unit }: Figure): Mask {
  const rows = [WAISTBAND - 1, CROTCH + 1].map((row) => torso[row]);
  const skirt = band(
    view,
    [rows[0], { ...rows[1], halfWidth: rows[1].halfWidth + WIDEST_FLARE * unit }],
    SLEEVE_EASE * unit,
  );
  return without(band(view, rows, unit), skirt);
}

/** A dress counts as a top down to the waist, sleeves included, and as a skirt from there. */
function splitAtWaist(view: View, figure: Figure, head: Mask, shed: Mask): Halves {
  const { labels, unit } = view;
  const [waistLevel, hipLevel] = [WAISTBAND, HIPS].map((row) => inView(view, figure.torso[row].centre).y);
  const shown = figure.arms.filter((arm) => showsForearm(figure, arm));
  const aroundArms = (outline: (arm: Arm) => Point[]) =>
    union(newMask(labels), ...shown.map((arm) => shapeIn(view, outline(arm))));
  const onArms = tubes(view, figure.arms, SLEEVE_EASE * unit);
  const sleeves = union(
    aroundArms((arm) => outlineOf(sleevedPart(arm), SLEEVE_EASE * unit)),
    aroundArms((arm) => cuffOutline(figure, arm)),
  );
  const onTrunk = band(view, figure.torso, SLEEVE_EASE * unit);
  const looseSleeves = without(aroundArms(sleeveOutline), onTrunk);
  const skirtOfDress = keepRows(
    without(withLabels(labels, Label.dress), hangingSleeves(view, figure), sleeves, looseSleeves),
    waistLevel,
  );
  const cuffs = aroundArms((arm) => (arm.handVisible ? cuffOutline(figure, arm) : []));
  const hipStart = hipLevel * labels.width;
  const bottoms = keepComponents(
    without(union(withLabels(labels, Label.skirt, Label.legwear), skirtOfDress), cuffs),
    // A shirt's cuff beside the hip passes for a piece of the bottoms.
    ({ pixels, size }) =>
      pixels.some((index) => index > hipStart) &&
      pixels.filter((index) => sleeves.data[index] | onArms.data[index]).length < ON_SLEEVE * size,
  );
  // What is held out in a hand, or hangs from an ear, is no part of the outfit.
  const grips = figure.arms
    .filter(({ handVisible }) => handVisible)
    .map((arm) => discIn(view, palmOf(arm, unit), GRIP * unit));
  const loose = keepComponents(
    withLabels(labels, Label.accessory),
    (thing) => !grips.some((grip) => thing.overlaps(grip)),
  );
  const jewellery = union(
    keepRows(loose, inView(view, figure.head.centre).y),
    intersect(withLabels(labels, Label.accessory), union(onTrunk, onArms)),
  );
  const trinkets = without(union(jewellery, withLabels(labels, Label.belt)), head);
  const belts = keepRows(
    intersect(union(without(trinkets, onArms), withLabels(labels, Label.belt)), onTrunk),
    waistLevel - (area(skirtOfDress) ? 0 : HIGHEST_BELT * unit),
  );
  // A belt around a coat stays with the coat.
  const byBottoms = grow(bottoms, 2);
  const onBottoms = keepComponents(belts, (belt) => belt.overlaps(byBottoms));
  const lower = intersect(union(bottoms, onBottoms), union(shed, trinkets));
  return { lower, upper: without(union(shed, trinkets), lower, head) };
}

/** The part of `scraps` that is nearer to `first` than to `second`. */
function nearerTo(first: Mask, second: Mask, scraps: Mask): Mask {
  const [toFirst, toSecond] = [first, second].map((mask) => distanceTo(mask).data);
  const nearer = newMask(scraps);
  for (const index of indexesIn(scraps)) nearer.data[index] = Number(toFirst[index] < toSecond[index]);
  return nearer;
}

/** Reaches well into the background, where a halo would show, and barely into what stays. */
function replacedArea(view: View, clothes: Mask, skin: Mask, spared: Mask): MaskPatch {
  const halo = HALO * view.unit - 1;
  const box = boundsAround(union(clothes, skin), halo + 3);
  const near = narrow(view, box);
  const [worn, bare] = [crop(clothes, box), crop(skin, box)];
  const inScene = without(
    union(grow(worn, halo), grow(bare, SKIN_RIM * view.unit)),
    threshold(near.labels, 0),
  );
  const erased = union(bare, without(union(inScene, grow(worn, 1)), crop(spared, box)));
  return maskPatch(
    near,
    feather(erased, (share) => Math.min(1, 1.5 * share)),
  );
}
