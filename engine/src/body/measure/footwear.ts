import { bothSides, move, point, SIDES, type Pair, type Point } from '../../geometry/index.ts';
import type { Mask, Pixels, Triple } from '../../image/index.ts';
import { GARMENTS, labelAt, LEGS } from '../labels.ts';
import { medianColor } from '../parse/colors.ts';
import { Label, type Figure, type Footwear } from '../types.ts';
import { labelsOf } from '../view.ts';
import { footPoints } from './feet.ts';
import { endOf } from './limb.ts';

/** In square body units: with less than this showing under a hem, a foot would end in a scrap. */
const WHOLE_SHOE = 0.026;
const TOES = 0.003;
/** In body units. A foot that is closer than the first to the other may be hidden behind it. */
const ECLIPSED = 0.12;
const LOWEST_SHOE = 0.155;
const WIDEST_INSTEP = 0.095;
export const INTO_SHOE = 0.02;
const UNKNOWN: Triple = [44, 42, 44];

function hiddenEdge(labels: Mask, seen: Point[], ankle: Point, unit: number): Point[] {
  const tops = new Map<number, Point>();
  for (const at of seen) if (!tops.has(at.x)) tops.set(at.x, at);
  const isUnderHem = (at: Point) => GARMENTS.includes(labelAt(labels, move(at, point(0, -1), 2)));
  return [...tops.values()]
    .filter((at) => Math.abs(at.x - ankle.x) < WIDEST_INSTEP * unit && isUnderHem(at))
    .filter((at) => labelAt(labels, move(at, point(0, 1), 1.5 * INTO_SHOE * unit)) === Label.shoes)
    .map((at) => move(at, point(0, 1), INTO_SHOE * unit));
}

function showsTooLittle(labels: Mask, seen: Pair<Point[]>, ankles: Pair<Point>, unit: number): boolean {
  const whole = WHOLE_SHOE * unit ** 2;
  // The front of an open shoe, with toes in it, passes for a mule.
  const isOpen = seen.flat().filter((at) => LEGS.includes(labelAt(labels, at))).length > TOES * unit ** 2;
  const isFlat = (foot: Point[]) => !isOpen && foot[foot.length - 1].y - foot[0].y < LOWEST_SHOE * unit;
  const hidden = SIDES.filter(
    (side) =>
      (seen[side].length < (isOpen ? whole / 2 : whole) || isFlat(seen[side])) &&
      GARMENTS.includes(labelAt(labels, ankles[side])),
  );
  if (hidden.length !== 1) return hidden.length > 0;
  return seen[1 - hidden[0]].length < 1.5 * whole || Math.abs(ankles[0].x - ankles[1].x) > ECLIPSED * unit;
}

function shoeColor(photo: Pixels, labels: Mask, seen: Point[]): Triple {
  const leather = seen.filter((at) => labelAt(labels, at) === Label.shoes);
  return leather.length ? medianColor(photo, leather) : UNKNOWN;
}

/** `standInsOf` draws plain shoes in an sRGB colour, for when too little of the person's own shows. */
export function measureFootwear(
  photo: Pixels,
  figure: Figure,
  standInsOf: (color: Triple) => Footwear['standIns'],
): Footwear {
  const labels = labelsOf(figure);
  const seen = bothSides((side) => footPoints(labels, figure.feet, side, figure.unit));
  const ankles = bothSides((side) => endOf(figure.legs[side]).centre);
  const isHidden = showsTooLittle(labels, seen, ankles, figure.unit);
  return {
    standIns: isHidden ? standInsOf(shoeColor(photo, labels, seen.flat())) : null,
    showsToes: seen.every(({ length }) => length > (WHOLE_SHOE / 2.5) * figure.unit ** 2),
    hiddenEdges: bothSides((side) => hiddenEdge(labels, seen[side], ankles[side], figure.unit)),
  };
}
