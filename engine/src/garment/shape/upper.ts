import {
  bothSides,
  distance,
  midpoint,
  move,
  point,
  SIDE_SIGN,
  type Pair,
  type Point,
} from '../../geometry/index.ts';
import { fillPolygon, grow, intersect, threshold, union, without, type Mask } from '../../image/index.ts';
import { Refusal } from '../../refusal.ts';
import { cutCloth } from '../cloth/cut.ts';
import { moveLandmarks, type Marking } from '../perceive/landmarks.ts';
import type { Neck, UpperGarment } from '../types.ts';
import { reproject } from '../view.ts';
import { snapToOutline } from './edges.ts';
import type { Layout } from './layout.ts';
import { traceOpening } from './neck.ts';
import { shapeSleeves } from './sleeves.ts';
import { measureTrunk, type Trunk } from './trunk.ts';

type UpperShape = Pick<UpperGarment, 'torso' | 'neck' | 'shoulders' | 'halfChest' | 'sides' | 'sleeves'>;

/** In pixels: the torso runs on under the sleeves and past its seams, so that no crack opens between parts. */
const OVERLAP = 4;
const NARROWEST_CHEST = 20;

const widened = ([left, right]: Pair<Point[]>, by: number): Point[] => [
  ...left.map((at) => move(at, point(SIDE_SIGN[0], 0), by)),
  ...right.toReversed().map((at) => move(at, point(SIDE_SIGN[1], 0), by)),
];

/** The torso's outline: the silhouette between its seams, and whatever a sleeve or a fold hides of it. */
function torsoShape(silhouette: Mask, trunk: Trunk, neck: Neck, hasSleeves: boolean): Mask {
  const { shoulders, sides, hemCorner, halfChest } = trunk;
  const bounds = bothSides((side) => {
    const seam = sides[side];
    const outside = point(shoulders[side].x + SIDE_SIGN[side] * halfChest, shoulders[side].y);
    const shoulder = hasSleeves ? shoulders[side] : outside;
    return [point(shoulder.x, -1), shoulder, ...seam, point(seam[seam.length - 1].x, silhouette.height)];
  });
  const seen = intersect(silhouette, fillPolygon(silhouette, widened(bounds, OVERLAP)));
  const seams = bothSides((side) => sides[side].filter(({ y }) => y < hemCorner));
  const solid = fillPolygon(silhouette, widened(seams, -1));
  const [first, last] = [neck.opening[0], neck.opening[neck.opening.length - 1]];
  const aboveOpening = [point(first.x, -1), ...neck.opening, point(last.x, -1)];
  return without(union(seen, solid), fillPolygon(silhouette, aboveOpening));
}

export function shapeUpper(layout: Layout, marking: Marking, isDress: boolean): UpperShape {
  const { picture, silhouette, pure } = layout;
  const marks = moveLandmarks(marking.landmarks, picture.map);
  const hasSleeves = marking.sleeves !== 'none';
  const sleeveParts = bothSides((side) =>
    intersect(silhouette, threshold(reproject(marking.sleeveShares[side], picture))),
  );
  const body = hasSleeves ? without(silhouette, ...sleeveParts) : silhouette;
  const trunk = measureTrunk(silhouette, body, marks, isDress);
  const { shoulders, halfChest, sides } = trunk;
  if (halfChest < NARROWEST_CHEST || trunk.hemCorner <= sides[0][0].y) throw new Refusal('garment_unclear');

  const neckSides = bothSides((side) => snapToOutline(silhouette, marks.neck[side], 0.1 * halfChest));
  const neck: Neck = {
    style: distance(...neckSides) > 1.12 * halfChest ? 'wide' : 'crew',
    sides: hasSleeves ? neckSides : bothSides((side) => midpoint(neckSides[side], shoulders[side])),
    opening: traceOpening(neckSides, marks.neckLow),
  };
  const shape = torsoShape(silhouette, trunk, neck, hasSleeves);
  const torso = cutCloth(picture, shape, intersect(pure, grow(body, 2 * OVERLAP)));
  const sleeves = hasSleeves ? shapeSleeves(layout, marks, trunk, sleeveParts) : undefined;
  return { torso, neck, shoulders, halfChest, sides, sleeves };
}
