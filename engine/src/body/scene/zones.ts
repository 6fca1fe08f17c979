import { bothSides, move, SIDE_SIGN, type Pair, type Point } from '../../geometry/index.ts';
import { union, type Mask } from '../../image/index.ts';
import { armLabel, CLOTHES, reach } from '../labels.ts';
import { headingOf } from '../measure/hand.ts';
import { endOf, outlineOf } from '../measure/limb.ts';
import { ROWS_PER_TORSO, type Figure, type Limb, type TorsoRow } from '../types.ts';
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

/** Around an arm and the sleeve that it wears, up to the section `end`. */
export function sleeveOutline({ sections }: Limb, end = sections.length): Point[] {
  const worn = sections.slice(0, Math.max(2, end));
  const outer = worn.map(({ centre, outward, radius, wornOuter }) =>
    move(centre, outward, Math.max(SLEEVE.outer * radius, (wornOuter ?? 0) + radius / 2)),
  );
  const inner = worn.map(({ centre, outward, radius, wornInner }) =>
    move(centre, outward, -Math.max(SLEEVE.inner * radius, (wornInner ?? 0) + radius / 4)),
  );
  return [...outer, ...inner.reverse()];
}

/** In body units. */
const LONGEST_CUFF = 0.16;

/** Around what a long sleeve covers past the wrist, as far as the hand. It has no area where no hand follows. */
export function cuffOutline(figure: Figure, arm: Limb): Point[] {
  const [{ centre, outward, radius }, heading] = [endOf(arm), headingOf(arm)];
  const { length, stop } = reach(labelsOf(figure), CLOTHES, centre, heading, LONGEST_CUFF * figure.unit);
  const end = move(centre, heading, length && stop === armLabel(arm.side) ? length + radius / 2 : 0);
  const aside = SLEEVE.inner * radius;
  return [
    move(centre, outward, aside),
    move(end, outward, aside),
    move(end, outward, -aside),
    move(centre, outward, -aside),
  ];
}
