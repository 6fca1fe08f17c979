import { wovenOn } from '../../body/scene/cloth.ts';
import { bothSides, move, point, SIDE_SIGN, type Pair, type Point } from '../../geometry/index.ts';
import {
  area,
  fillPolygon,
  grow,
  intersect,
  newMask,
  threshold,
  union,
  without,
  type Mask,
  type Pixels,
} from '../../image/index.ts';

import { cutCloth } from '../cloth/cut.ts';
import { moveLandmarks, type Marking } from '../perceive/landmarks.ts';
import type { Cloth, Neck, UpperGarment } from '../types.ts';
import { reproject } from '../view.ts';
import { DOWN } from './edges.ts';
import type { Layout } from './layout.ts';
import { aboveCollar, aboveOpening, backOfCollar, findNeck, standsUp, withFullHood } from './neck.ts';
import { shapeSleeves } from './sleeves.ts';
import { hasThinStraps, withDrawnStraps, withoutLoops } from './straps.ts';
import { withSoundYoke } from './symmetry.ts';
import { measureTrunk, type Trunk } from './trunk.ts';

type UpperShape = Pick<UpperGarment, 'torso' | 'neck' | 'shoulders' | 'halfChest' | 'sides' | 'sleeves'>;

/** In pixels: the torso runs on under the sleeves and past its seams, so that no crack opens between parts. */
const OVERLAP = 4;
const NARROWEST_CHEST = 20;
// In half chests.
const SEAM_ROOM = 0.15;
const SLEEVE_SHADOW = 0.1;
const BODY_UNIT = 2.4;
/** In square half chests. */
const WORTH_WEAVING = 0.25;

/** The outline between two edges that run downwards, each moved outwards by `by`. */
const between = ([left, right]: Pair<Point[]>, by: number): Point[] => [
  ...left.map((at) => move(at, point(SIDE_SIGN[0], 0), by)),
  ...right.toReversed().map((at) => move(at, point(SIDE_SIGN[1], 0), by)),
];

/** The silhouette between the seams, and whatever a sleeve, a fold or a wearer's hair hides of it. */
function trunkShape(silhouette: Mask, trunk: Trunk, neck: Neck, hasSleeves: boolean): Mask {
  const { shoulders, sides, hemCorner, halfChest } = trunk;
  const bounds = bothSides((side) => {
    const seam = sides[side];
    const top = hasSleeves ? shoulders[side] : move(shoulders[side], point(SIDE_SIGN[side], 0), halfChest);
    return [point(top.x, -1), top, ...seam, point(seam[seam.length - 1].x, silhouette.height)];
  });
  const solid = bothSides((side) => {
    const yoke = hasSleeves ? [neck.sides[side], shoulders[side]].map((at) => move(at, DOWN, OVERLAP)) : [];
    return [...yoke, ...sides[side].filter(({ y }) => y < hemCorner)];
  });
  const seen = intersect(silhouette, fillPolygon(silhouette, between(bounds, OVERLAP)));
  return union(seen, fillPolygon(silhouette, between(solid, -1)));
}

/** A sleeve that lies across the torso hides it, and casts a shadow on it. */
function underFoldedSleeves(sleeves: Pair<Mask>, { sides, halfChest }: Trunk): Mask {
  const inner = fillPolygon(sleeves[0], between(sides, -SEAM_ROOM * halfChest));
  return grow(intersect(union(...sleeves), inner), SLEEVE_SHADOW * halfChest);
}

/** Reflecting the cloth at its edge, as `cutCloth` does, shows over anything as wide as a sleeve. */
function cutTorso(picture: Pixels, shape: Mask, known: Mask, hidden: Mask, halfChest: number): Cloth {
  if (area(hidden) < WORTH_WEAVING * halfChest ** 2) return cutCloth(picture, shape, known);
  const data = wovenOn(picture, intersect(known, shape), hidden, BODY_UNIT * halfChest);
  return cutCloth({ ...picture, data }, shape, union(known, hidden));
}

export function shapeUpper(
  layout: Layout,
  marking: Marking,
  isDress: boolean,
  hasPrint: boolean,
): UpperShape | null {
  const { picture, silhouette, pure } = layout;
  const marks = withSoundYoke(moveLandmarks(marking.landmarks, picture.map));
  const sleeveParts =
    marking.sleeves === 'none'
      ? undefined
      : bothSides((side) => intersect(silhouette, threshold(reproject(marking.sleeveShares[side], picture))));
  const body = sleeveParts ? without(silhouette, ...sleeveParts) : silhouette;
  const trunk = measureTrunk(silhouette, body, marks, isDress);
  const { shoulders, halfChest, sides } = trunk;
  if (halfChest < NARROWEST_CHEST || trunk.hemCorner <= sides[0][0].y) return null;

  const neck = findNeck(layout, marks, marking, trunk);
  const notWorn = union(aboveOpening(picture, neck), aboveCollar(picture, neck, trunk));
  const shape = without(trunkShape(silhouette, trunk, neck, Boolean(sleeveParts)), notWorn);
  if (!area(shape)) return null;
  const hasStraps = !sleeveParts && !standsUp(neck.style);
  const isLooped = hasStraps && hasThinStraps(silhouette, marks, halfChest);
  const tidied = isLooped ? withoutLoops(shape, marks.openingMiddle, halfChest) : shape;
  const torso = hasStraps && !neck.isStrapless ? withDrawnStraps(tidied, neck.opening, halfChest) : shape;
  const hidden = sleeveParts ? underFoldedSleeves(sleeveParts, trunk) : newMask(picture);
  const front = without(intersect(pure, grow(body, 2 * OVERLAP)), notWorn, hidden);
  const cloth =
    neck.style === 'hood' ? withFullHood(picture, front, neck, halfChest) : { picture, known: front };
  return {
    torso: cutTorso(cloth.picture, torso, cloth.known, intersect(hidden, torso), halfChest),
    neck: standsUp(neck.style) ? { ...neck, back: backOfCollar(layout, neck, front) } : neck,
    shoulders,
    halfChest,
    sides,
    sleeves:
      sleeveParts &&
      shapeSleeves(layout, marks, trunk, sleeveParts, { isLong: marking.sleeves === 'long', hasPrint }),
  };
}
