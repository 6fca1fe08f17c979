import { indexOfValue, move, type Point } from '../../geometry/index.ts';
import {
  area,
  blur,
  fillPolygon,
  grow,
  intersect,
  keepComponents,
  maskOf,
  planeOf,
  union,
  withLabels,
  without,
  type Mask,
  type Plane,
} from '../../image/index.ts';
import { ARMS, CLOTHES, LEGS } from '../labels.ts';
import { outlineOf } from '../measure/limb.ts';
import { Label, ROWS_PER_TORSO, type Figure, type Outfit, type TorsoRow } from '../types.ts';
import { colorPatch, inView, maskPatch, soften, type View } from '../view.ts';
import { continueCloth } from './cloth.ts';
import { headMask } from './foreground.ts';
import { HALO } from './plate.ts';

/** Rows of the torso. */
const WAIST = Math.round(0.62 * ROWS_PER_TORSO);
const WAISTBAND = Math.round(0.72 * ROWS_PER_TORSO);
const HIPS = ROWS_PER_TORSO;
const CROTCH = Math.round(1.22 * ROWS_PER_TORSO);
const SHORTEST_SKIRT = Math.round(1.45 * ROWS_PER_TORSO);

export function splitOutfit(view: View, figure: Figure): Outfit {
  const { labels, picture } = view;
  const head = headMask(view, figure);
  const { upper, lower } = splitAtWaist(view, figure, head);
  const upperSkin = without(withLabels(labels, Label.skin, ...ARMS), head);
  return {
    upperArea: maskPatch(view, replacedArea(view, upper, upperSkin, head)),
    lowerArea: maskPatch(view, replacedArea(view, lower, withLabels(labels, ...LEGS), head)),
    upper: colorPatch(view, picture, soften(upper, 0.1)),
    lower: continueCloth(view, lower, hiddenBottoms(view, figure, lower), 'up'),
    inner: continueCloth(view, ...innerTop(view, figure, upper), 'down'),
  };
}

const band = (view: View, rows: TorsoRow[], margin = 0): Mask => {
  const flank = (sign: number): Point[] =>
    rows.map(({ centre, across, halfWidth }) =>
      inView(view, move(centre, across, sign * (halfWidth + margin))),
    );
  return fillPolygon(view.box, [...flank(-1), ...flank(1).reverse()]);
};

const tubes = (view: View, limbs: Figure['legs'], margin: number): Mask => {
  const [left, right] = limbs.map((limb) =>
    fillPolygon(
      view.box,
      outlineOf(limb, margin).map((at) => inView(view, at)),
    ),
  );
  return union(left, right);
};

/** A dress counts as a top down to the waist, sleeves included, and as a skirt from there. */
function splitAtWaist(view: View, figure: Figure, head: Mask): { upper: Mask; lower: Mask } {
  const { labels, unit } = view;
  const [waistLevel, hipLevel] = [WAISTBAND, HIPS].map((row) => inView(view, figure.torso[row].centre).y);
  const sleeves = tubes(view, figure.arms, 0.04 * unit);
  const dress = withLabels(labels, Label.dress);
  const skirtOfDress = maskOf(
    labels,
    (index, _, y) => dress.data[index] && y > waistLevel && !sleeves.data[index],
  );
  const reachesHips = ({ pixels }: { pixels: Int32Array }) =>
    pixels.some((index) => index > hipLevel * labels.width);
  const bottoms = keepComponents(
    union(withLabels(labels, Label.skirt, Label.legwear), skirtOfDress),
    reachesHips,
  );
  const trinkets = without(withLabels(labels, Label.accessory, Label.belt), head, sleeves);
  const belts = maskOf(labels, (index, _, y) => trinkets.data[index] && y > waistLevel - 0.12 * unit);
  const lower = union(
    bottoms,
    area(dress) ? maskOf(belts, (index, _, y) => belts.data[index] && y > waistLevel) : belts,
  );
  return { lower, upper: without(union(withLabels(labels, ...CLOTHES), trinkets), lower, head) };
}

/** Reaches well into the background, where a halo would show, and barely into what stays. */
function replacedArea({ labels, unit }: View, clothes: Mask, skin: Mask, head: Mask): Plane {
  const halo = intersect(grow(clothes, HALO * unit - 1), withLabels(labels, Label.background));
  const erased = blur(union(halo, without(grow(clothes, 1), head), skin), 0.8);
  return planeOf(erased, (index) => Math.min(1, 1.6 * erased.data[index]));
}

/** Where bottoms would show if the top, the arms and any bag were gone. */
function hiddenBottoms(view: View, figure: Figure, lower: Mask): Mask {
  const { labels, unit } = view;
  const { torso, legs } = figure;
  const onLegs = intersect(
    tubes(view, legs, 0.012 * unit),
    grow(withLabels(labels, Label.legwear), 4 * unit),
  );
  const isSkirt = area(withLabels(labels, Label.skirt, Label.dress)) > 0.1 * unit ** 2;
  const levels = torso.map(({ centre }) => inView(view, centre).y);
  const hemLevel = Math.floor(lower.data.lastIndexOf(1) / labels.width);
  const lastRow = isSkirt ? Math.max(SHORTEST_SKIRT, Math.floor(indexOfValue(levels, hemLevel)) - 1) : CROTCH;
  const hips = band(view, torso.slice(WAISTBAND, lastRow + 1), 0.004 * unit);
  const shape = isSkirt
    ? hips
    : union(
        hips,
        maskOf(onLegs, (index, _, y) => onLegs.data[index] && y < Math.max(hemLevel, levels[SHORTEST_SKIRT])),
      );
  return intersect(shape, withLabels(labels, ...CLOTHES, ...ARMS, Label.bag, Label.accessory, Label.hair));
}

/** The cloth of the innermost top on the trunk, and the area to continue it over. */
function innerTop(view: View, { torso }: Figure, upper: Mask): [Mask, Mask] {
  const { labels, unit } = view;
  const trunk = band(view, torso.slice(0, HIPS + 1));
  const shirt = intersect(upper, withLabels(labels, Label.top, Label.dress));
  const cloth = area(intersect(shirt, trunk)) > 0.015 * unit ** 2 ? shirt : upper;
  const showsBelly =
    area(intersect(withLabels(labels, Label.skin), band(view, torso.slice(WAIST - 2, HIPS)))) >
    0.008 * unit ** 2;
  const covered = withLabels(
    labels,
    ...(showsBelly ? [Label.outer] : CLOTHES),
    ...ARMS,
    Label.bag,
    Label.accessory,
  );
  const neckLevel = inView(view, torso[0].centre);
  const collar = maskOf(
    labels,
    (_, x, y) => y <= neckLevel.y + 2 && Math.abs(x - neckLevel.x) < 0.6 * torso[0].halfWidth,
  );
  return [intersect(cloth, union(trunk, collar)), intersect(trunk, covered)];
}
