import {
  bothSides,
  indexOfValue,
  move,
  point,
  SIDE_SIGN,
  type Pair,
  type Point,
} from '../../geometry/index.ts';
import {
  area,
  crop,
  distanceTo,
  intersect,
  keepComponents,
  newMask,
  union,
  withLabels,
  without,
  type Mask,
} from '../../image/index.ts';
import { feather, soften } from '../edges.ts';
import { ARMS, CLOTHES, LEGS } from '../labels.ts';
import { outlineOf } from '../measure/limb.ts';
import {
  Label,
  ROWS_PER_TORSO,
  type ColorPatch,
  type Figure,
  type Limb,
  type MaskPatch,
  type Outfit,
  type TorsoRow,
} from '../types.ts';
import {
  boundsAround,
  colorPatch,
  inView,
  keepRows,
  maskPatch,
  narrow,
  nearMask,
  shapeIn,
  type View,
} from '../view.ts';
import { continueCloth } from './cloth.ts';
import { HALO } from './plate.ts';
import { SCRAP_REACH } from './scraps.ts';

/** Rows of the torso. */
const ARMPIT = Math.round(0.3 * ROWS_PER_TORSO);
const WAISTBAND = Math.round(0.72 * ROWS_PER_TORSO);
const HIPS = ROWS_PER_TORSO;
const CROTCH = Math.round(1.22 * ROWS_PER_TORSO);
const SHORTEST_SKIRT = Math.round(1.45 * ROWS_PER_TORSO);
/** In body units, and square body units. */
const SLEEVE_EASE = 0.04;
const TROUSER_EASE = 0.012;
const WIDEST_FLARE = 0.22;
const HIGHEST_BELT = 0.12;
const COLLAR_HEIGHT = 0.06;
const SMALLEST_SKIRT = 0.1;
const SMALLEST_SHIRT = 0.015;
const SMALLEST_BELLY = 0.008;

export function splitOutfit(view: View, figure: Figure, head: Mask, scraps: Mask): Outfit {
  const { labels } = view;
  const { upper, lower } = splitAtWaist(view, figure, head);
  const [upperScraps, lowerScraps] = shareOut(view, scraps, upper, lower);
  return {
    upperArea: replacedArea(
      view,
      union(upper, upperScraps),
      without(withLabels(labels, Label.skin, ...ARMS), head),
      head,
    ),
    lowerArea: replacedArea(view, union(lower, lowerScraps), withLabels(labels, ...LEGS), head),
    upper: nearMask(view, union(upper, withLabels(labels, ...ARMS)), 3, (near, part) =>
      colorPatch(near, near.picture, soften(part, 0.1)),
    ),
    lower: continueCloth(view, lower, hiddenBottoms(view, figure, lower), 'up'),
    inner: innerTop(view, figure, upper),
  };
}

const flanksOf = ({ centre, across, halfWidth }: TorsoRow, margin: number): Pair<Point> =>
  bothSides((side) => move(centre, across, SIDE_SIGN[side] * (halfWidth + margin)));

function band(view: View, rows: TorsoRow[], margin: number): Mask {
  const [left, right] = bothSides((side) => rows.map((row) => flanksOf(row, margin)[side]));
  return shapeIn(view, [...left, ...right.reverse()]);
}

const tubes = (view: View, [left, right]: Pair<Limb>, margin: number): Mask =>
  union(shapeIn(view, outlineOf(left, margin)), shapeIn(view, outlineOf(right, margin)));

/** Wide sleeves hang below the arms, beside the hips. */
function hangingSleeves(view: View, { torso, unit }: Figure): Mask {
  const rows = [WAISTBAND - 1, CROTCH + 1].map((row) => torso[row]);
  const skirt = band(
    view,
    [rows[0], { ...rows[1], halfWidth: rows[1].halfWidth + WIDEST_FLARE * unit }],
    0.03 * unit,
  );
  return without(band(view, rows, unit), skirt);
}

/** A dress counts as a top down to the waist, sleeves included, and as a skirt from there. */
function splitAtWaist(view: View, figure: Figure, head: Mask): { upper: Mask; lower: Mask } {
  const { labels, unit } = view;
  const [waistLevel, hipLevel] = [WAISTBAND, HIPS].map((row) => inView(view, figure.torso[row].centre).y);
  const sleeves = tubes(view, figure.arms, SLEEVE_EASE * unit);
  const skirtOfDress = keepRows(
    without(withLabels(labels, Label.dress), hangingSleeves(view, figure), sleeves),
    waistLevel,
  );
  const hipStart = hipLevel * labels.width;
  const bottoms = keepComponents(
    union(withLabels(labels, Label.skirt, Label.legwear), skirtOfDress),
    ({ pixels }) => pixels.some((index) => index > hipStart),
  );
  const trinkets = without(withLabels(labels, Label.accessory, Label.belt), head);
  const belts = keepRows(
    intersect(without(trinkets, sleeves), band(view, figure.torso, SLEEVE_EASE * unit)),
    waistLevel - (area(skirtOfDress) ? 0 : HIGHEST_BELT * unit),
  );
  const lower = union(bottoms, belts);
  return { lower, upper: without(union(withLabels(labels, ...CLOTHES), trinkets), lower, head) };
}

/** Each scrap goes with the half of the outfit that has more pixels around it. */
function shareOut({ unit }: View, scraps: Mask, upper: Mask, lower: Mask): Pair<Mask> {
  const { width } = scraps;
  const reach = Math.round(SCRAP_REACH * unit);
  const steps = [0.15, 0.5, 1, 1.3].flatMap((share) =>
    [-1, 1, -width, width].map((step) => step * Math.round(share * reach)),
  );
  const count = ({ data }: Mask, index: number) => steps.filter((step) => data[index + step]).length;
  const ofUpper = keepComponents(scraps, ({ pixels: [first] }) => count(upper, first) >= count(lower, first));
  return [ofUpper, without(scraps, ofUpper)];
}

/** Reaches well into the background, where a halo would show, and barely into what stays. */
function replacedArea(view: View, clothes: Mask, skin: Mask, head: Mask): MaskPatch {
  const halo = HALO * view.unit - 1;
  const box = boundsAround(union(clothes, skin), halo + 3);
  const near = narrow(view, box);
  const toClothes = distanceTo(crop(clothes, box)).data;
  const [bare, kept] = [crop(skin, box).data, crop(head, box).data];
  const erased = newMask(box);
  for (let index = 0; index < toClothes.length; index++) {
    const margin = near.labels.data[index] === Label.background ? halo : 1;
    if (bare[index] || (toClothes[index] <= margin && !kept[index])) erased.data[index] = 1;
  }
  return maskPatch(
    near,
    feather(erased, (share) => Math.min(1, 1.5 * share)),
  );
}

/** Where bottoms would show if the top, the arms and any bag were gone. */
function hiddenBottoms(view: View, { torso, legs }: Figure, lower: Mask): Mask {
  const { labels, unit } = view;
  const isSkirt = area(withLabels(labels, Label.skirt, Label.dress)) > SMALLEST_SKIRT * unit ** 2;
  const levels = torso.map(({ centre }) => inView(view, centre).y);
  const hemLevel = Math.floor(lower.data.lastIndexOf(1) / labels.width);
  const lastRow = isSkirt ? Math.max(SHORTEST_SKIRT, Math.floor(indexOfValue(levels, hemLevel)) - 1) : CROTCH;
  const hips = band(view, torso.slice(WAISTBAND, lastRow + 1), 0.01 * unit);
  const thighs = keepRows(
    tubes(view, legs, TROUSER_EASE * unit),
    0,
    isSkirt ? 0 : Math.max(hemLevel, levels[SHORTEST_SKIRT]),
  );
  return intersect(
    union(hips, thighs),
    withLabels(labels, ...CLOTHES, ...ARMS, Label.bag, Label.accessory, Label.hair),
  );
}

/** The innermost top, over the whole trunk. */
function innerTop(person: View, { torso, shoulders }: Figure, wholeUpper: Mask): ColorPatch {
  const { unit } = person;
  const [left, right] = shoulders.map(({ neck, middle }) => [
    move(neck, point(0, -1), COLLAR_HEIGHT * unit),
    middle,
  ]);
  const wholeTrunk = union(
    band(person, torso.slice(0, HIPS + 1), 0),
    shapeIn(person, [...left, ...flanksOf(torso[1], 0), ...right.reverse()]),
  );
  const box = boundsAround(wholeTrunk, 3);
  const [view, trunk] = [narrow(person, box), crop(wholeTrunk, box)];
  const { labels } = view;
  const upper = intersect(crop(wholeUpper, box), trunk);
  const shirt = intersect(upper, withLabels(labels, Label.top, Label.dress));
  const belly = intersect(withLabels(labels, Label.skin), band(view, torso.slice(WAISTBAND - 4, HIPS), 0));
  const over = area(belly) > SMALLEST_BELLY * unit ** 2 ? [Label.outer] : CLOTHES;
  const covered = intersect(trunk, withLabels(labels, ...over, Label.bag, Label.accessory));
  const underArms = keepRows(
    intersect(trunk, withLabels(labels, ...ARMS)),
    inView(view, torso[ARMPIT].centre).y,
  );
  return continueCloth(
    view,
    area(shirt) > SMALLEST_SHIRT * unit ** 2 ? shirt : upper,
    union(covered, underArms),
    'down',
  );
}
