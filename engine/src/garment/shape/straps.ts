import {
  bothSides,
  direction,
  distance,
  dot,
  mean,
  midpoint,
  move,
  point,
  SIDE_SIGN,
  SIDES,
  subtract,
  type Point,
  type Side,
} from '../../geometry/index.ts';
import { fillPolygon, pick, union, without, type Mask } from '../../image/index.ts';
import type { Landmarks, Marking } from '../perceive/landmarks.ts';
import { straightLine, UP } from './edges.ts';

// In half chests.
export const STRAP_WIDTH = 0.06;
const WIDEST_THIN_STRAP = 0.13;
const STRAP_SEARCH = 0.25;
/** From the armpits up to the shoulders. Less than the least, and the straps are slack, lost or missing. */
const STRAP_RISE = { least: 0.72, usual: 0.98 };
/** From the opening to the shoulder's tip. Anything wider is a shoulder or a folded sleeve, and no strap. */
const LEAST_SHOULDER = 0.19;
const BAND = { depth: 0.28, width: 1.25, shoulder: 0.3, rise: 0.4, aboveArmpits: 0.2 };
/** The share of the opening, from each end, that runs along a strap. */
const STRAP_SHARE = 0.3;

const outwards = (at: Point, side: Side, by: number): Point => move(at, point(SIDE_SIGN[side], 0), by);

/** Measures the cloth across each strap, halfway down it. */
export function hasThinStraps(
  silhouette: Mask,
  { openingTop, openingMiddle }: Landmarks,
  halfChest: number,
): boolean {
  const reach = STRAP_SEARCH * halfChest;
  const covered = SIDES.flatMap((side) => {
    const halfway = midpoint(openingTop[side], openingMiddle[side]);
    return straightLine(outwards(halfway, side, -reach), outwards(halfway, side, reach), 40).map((at) =>
      pick(silhouette, at),
    );
  });
  return mean(covered) * 2 * STRAP_SEARCH < WIDEST_THIN_STRAP;
}

/** The chest's measures: `riseOf` is a point's height above the armpits, in half chests. */
function chestOf({ armpit, hem }: Landmarks) {
  const [chest, halfChest] = [midpoint(...armpit), distance(...armpit) / 2];
  const up = direction(midpoint(...hem), chest);
  return { up, halfChest, riseOf: (at: Point) => dot(subtract(at, chest), up) / halfChest };
}

const shoulderWidth = ({ shoulder, openingTop }: Landmarks): number =>
  mean(SIDES.map((side) => distance(shoulder[side], openingTop[side])));

/** The landmarks lay a neck along a strapless garment's top edge, and it comes out wide and flat. */
function isStrapless({ landmarks, sleeves }: Marking): boolean {
  const { openingTop, neckLow } = landmarks;
  const { halfChest, riseOf } = chestOf(landmarks);
  const rise = riseOf(midpoint(...openingTop));
  const isBand =
    rise - riseOf(neckLow) < BAND.depth &&
    distance(...openingTop) > BAND.width * halfChest &&
    shoulderWidth(landmarks) < BAND.shoulder * halfChest;
  return sleeves === 'none' && (isBand || rise < BAND.rise);
}

/** The armpits go just under the top edge, and straps that are never drawn reach from there to the shoulders. */
function hungFromChest(marking: Marking): Marking {
  const { landmarks } = marking;
  const { up, halfChest, riseOf } = chestOf(landmarks);
  const edge = riseOf(midpoint(...landmarks.openingTop));
  const lift = Math.max(0, edge - BAND.aboveArmpits);
  const armpit = bothSides((side) => move(landmarks.armpit[side], up, lift * halfChest));
  const openingMiddle = landmarks.openingTop;
  const ends = bothSides((side) =>
    move(openingMiddle[side], up, (STRAP_RISE.usual + lift - edge) * halfChest),
  );
  return {
    ...marking,
    neck: 'round',
    strapless: true,
    landmarks: { ...landmarks, armpit, openingMiddle, neck: ends, shoulder: ends, openingTop: ends },
  };
}

/** A sleeveless garment is fitted from the shoulders, so thin straps that do not reach them are lengthened. */
export function withStraps(marking: Marking): Marking {
  if (isStrapless(marking)) return hungFromChest(marking);
  const { openingTop } = marking.landmarks;
  const { up, halfChest, riseOf } = chestOf(marking.landmarks);
  const hasShoulders = shoulderWidth(marking.landmarks) > LEAST_SHOULDER * halfChest;
  if (marking.sleeves !== 'none' || hasShoulders || riseOf(midpoint(...openingTop)) > STRAP_RISE.least)
    return marking;
  const ends = bothSides((side) =>
    move(openingTop[side], up, (STRAP_RISE.usual - riseOf(openingTop[side])) * halfChest),
  );
  return { ...marking, landmarks: { ...marking.landmarks, neck: ends, shoulder: ends, openingTop: ends } };
}

/** Thin straps lie in loops. `roots` are where they meet the rest. */
export function withoutLoops(shape: Mask, roots: Point[], halfChest: number): Mask {
  const [left, right] = roots.map((at) => move(at, UP, 2 * STRAP_WIDTH * halfChest));
  const above = [
    point(-1, -1),
    point(-1, left.y),
    left,
    right,
    point(shape.width, right.y),
    point(shape.width, -1),
  ];
  return without(shape, fillPolygon(shape, above));
}

/** Straps can be too fine for the cut-out, so a band is always drawn along both ends of the opening. */
export function withDrawnStraps(shape: Mask, opening: Point[], halfChest: number): Mask {
  const straps = bothSides((side) => {
    const inner = (side ? opening.toReversed() : opening).slice(0, STRAP_SHARE * opening.length);
    const outer = inner.map((at) => outwards(at, side, STRAP_WIDTH * halfChest));
    return fillPolygon(shape, [...inner, ...outer.reverse()]);
  });
  return union(shape, ...straps);
}
