import { bothSides, move, SIDE_SIGN, type Pair, type Point } from '../../geometry/index.ts';
import { union, type Mask } from '../../image/index.ts';
import { GARMENTS, labelAt, reach } from '../labels.ts';
import { headingOf, palmOf } from '../measure/hand.ts';
import { flankAt } from '../measure/hiddenHand.ts';
import { bareCount, endOf, outlineOf } from '../measure/limb.ts';
import {
  Label,
  ROWS_PER_TORSO,
  SECTIONS_PER_BONE,
  type Arm,
  type Figure,
  type Limb,
  type TorsoRow,
} from '../types.ts';
import { labelsOf, shapeIn, type View } from '../view.ts';

/** Rows of the torso. */
export const ARMPIT = Math.round(0.3 * ROWS_PER_TORSO);
export const WAISTBAND = Math.round(0.72 * ROWS_PER_TORSO);
export const HIPS = ROWS_PER_TORSO;
export const CROTCH = Math.round(1.22 * ROWS_PER_TORSO);
export const KNEES = Math.round(1.8 * ROWS_PER_TORSO);

export const flanksOf = ({ centre, across, halfWidth }: TorsoRow, margin: number): Pair<Point> =>
  bothSides((side) => move(centre, across, SIDE_SIGN[side] * (halfWidth + margin)));

/** The trunk over some of its rows, `margin` pixels wider. */
export function band(view: View, rows: TorsoRow[], margin: number): Mask {
  const [left, right] = bothSides((side) => rows.map((row) => flanksOf(row, margin)[side]));
  return shapeIn(view, [...left, ...right.reverse()]);
}

export const tubes = (view: View, [left, right]: Pair<Limb>, margin: number): Mask =>
  union(shapeIn(view, outlineOf(left, margin)), shapeIn(view, outlineOf(right, margin)));

/** In radii of the bare arm: how far a sleeve reaches where nothing tells, inwards and outwards. */
const SLEEVE = { inner: 1.35, outer: 2.2 };

/** An arm as far down as the photo shows it clothed. */
export function sleevedPart(arm: Limb): Limb {
  const cuff = arm.sections.findIndex(({ bare }) => bare);
  return cuff < 0 ? arm : { ...arm, sections: arm.sections.slice(0, Math.max(2, cuff + 1)) };
}

/** Around the sleeve that an arm wears. */
export function sleeveOutline(arm: Limb): Point[] {
  const worn = sleevedPart(arm).sections;
  const outer = worn.map(({ centre, outward, radius, wornOuter }) =>
    move(centre, outward, Math.max(SLEEVE.outer * radius, (wornOuter ?? 0) + radius / 2)),
  );
  const inner = worn.map(({ centre, outward, radius, wornInner }) =>
    move(centre, outward, -Math.max(SLEEVE.inner * radius, (wornInner ?? 0) + radius / 4)),
  );
  return [...outer, ...inner.reverse()];
}

const MID_FOREARM = 1.6 * SECTIONS_PER_BONE;

/** The pose puts an arm that is behind the trunk on the trunk's own cloth, with no skin or outline to bear it out. */
export function showsForearm(figure: Figure, arm: Arm): boolean {
  if (arm.handVisible || bareCount(arm, 1, 2)) return true;
  const { centre } = arm.sections[MID_FOREARM];
  const isBeside = SIDE_SIGN[arm.side] * (centre.x - flankAt(figure.torso, arm, centre.y)) > 0;
  const [sleeve, hand] = [centre, palmOf(arm, figure.unit)].map((at) => labelAt(labelsOf(figure), at));
  if (figure.arms[1 - arm.side].sections[SECTIONS_PER_BONE].bare) return false;
  if (sleeve === Label.dress) return (isBeside && !arm.far) || hand !== Label.dress;
  return sleeve === Label.top || sleeve === Label.outer;
}

/** In body units. */
const LONGEST_CUFF = 0.2;

/** Around what a long sleeve covers past the wrist. It has no area where the sleeve runs into other clothes. */
export function cuffOutline(figure: Figure, arm: Limb): Point[] {
  const [{ centre, outward, radius }, heading] = [endOf(arm), headingOf(arm)];
  const { length, stop } = reach(labelsOf(figure), GARMENTS, centre, heading, LONGEST_CUFF * figure.unit);
  const end = move(centre, heading, length && stop !== null ? length + radius / 2 : 0);
  const aside = SLEEVE.inner * radius;
  return [
    move(centre, outward, aside),
    move(end, outward, aside),
    move(end, outward, -aside),
    move(centre, outward, -aside),
  ];
}
