import {
  add,
  boxAround,
  direction,
  distance,
  point,
  invert,
  mean,
  midpoint,
  perpendicular,
  subtract,
  transform,
  unit,
  clamp,
  type Affine,
  type Point,
} from '../../geometry/index.ts';
import {
  area,
  complement,
  grow,
  keepComponents,
  shrink,
  threshold,
  union,
  without,
  type Component,
  type Mask,
  type Plane,
  type Pixels,
} from '../../image/index.ts';
import { Refusal } from '../../refusal.ts';
import { sharpenSilhouette, trustColors } from '../cloth/matte.ts';
import { MAIN_PAIRS, type Cut, type Landmarks } from '../perceive/landmarks.ts';
import type { Look, Source } from '../perceive/look.ts';
import { frameAround, reproject, viewOf, type Placed } from '../view.ts';

/** The garment upright, level and cut out, at the size that it is kept at. */
export type Layout = {
  picture: Placed<Pixels>;
  silhouette: Mask;
  /** The pixels whose colour is the cloth's own, free of backdrop. */
  pure: Mask;
};

/** Of the garment's longer side. The upper limit is about a long dress on the largest body photo. */
const KEPT_SIZE = { least: 500, most: 860 };
const MARGIN = 0.04;
/** In radians. A smaller tilt is the landmarks' own error; a greater slant is a misreading, not perspective. */
const NOISE = 0.045;
const MOST_SLANT = 0.25;
/** In pixels of the photo: how far lens blur and compression carry the backdrop into the cloth. */
const FRINGE = 1.5;
const LEAST_FRINGE = 2;
/** Shares of the garment's area. */
const SPECK = 0.02;
const PINHOLE = 0.0005;
const SURE_GAP = 0.22;

/** Makes the garment's long axis vertical and its left-right pairs horizontal. */
export function levelling(landmarks: Landmarks, cut: Cut): Affine {
  const pairs = MAIN_PAIRS[cut].map((name) => landmarks[name]);
  const axis = direction(midpoint(...pairs[0]), midpoint(...pairs[pairs.length - 1]));
  const square = point(Math.round(axis.x), Math.round(axis.y));
  const down = distance(axis, square) < NOISE ? square : axis;
  const measured = unit(pairs.map(([left, right]) => subtract(right, left)).reduce(add));
  const slant = distance(measured, perpendicular(down));
  const across = slant > NOISE && slant < MOST_SLANT ? measured : perpendicular(down);
  return invert({ xx: across.x, xy: down.x, dx: 0, yx: across.y, yy: down.y, dy: 0 });
}

function keptFrame(extent: Point[], straighten: Affine) {
  const box = boxAround(extent.map((at) => transform(straighten, at)));
  const longer = Math.max(box.width, box.height);
  const zoom = clamp(longer, KEPT_SIZE.least, KEPT_SIZE.most) / longer;
  const kept = (length: number) => Math.round(length * zoom * (1 + 2 * MARGIN));
  const size = { width: kept(box.width), height: kept(box.height) };
  return { frame: frameAround(extent, straighten, MARGIN, size), zoom };
}

/** Drops specks, and fills holes that are tiny or that the network was in two minds about, such as dark folds. */
function tidy(rough: Mask, chance: Plane): Mask {
  const whole = area(rough);
  const isGap = (hole: Component) =>
    hole.touchesBorder ||
    (hole.size > PINHOLE * whole &&
      mean(Float32Array.from(hole.pixels, (index) => chance.data[index])) < SURE_GAP);
  const main = keepComponents(rough, ({ size }) => size > SPECK * whole);
  return complement(keepComponents(complement(main), isGap));
}

function cutOut(picture: Placed<Pixels>, look: Look, standsAlone: boolean): Mask {
  const chance = reproject(look.silhouette, picture);
  if (standsAlone) trustColors(picture, chance);
  return tidy(sharpenSilhouette(picture, chance), chance);
}

/** Drops the outermost pixels, except in straps and laces that would vanish with them. */
function withoutFringe(silhouette: Mask, fringe: number): Mask {
  const inner = shrink(silhouette, fringe);
  return union(inner, without(shrink(silhouette, 1), grow(inner, 2 * fringe)));
}

/** `standsAlone` says that the photo shows nothing else: no room, hanger or mannequin. */
export async function layOut(
  { photo, alpha }: Source,
  look: Look,
  straighten: Affine,
  standsAlone = false,
): Promise<Layout> {
  const { frame, zoom } = keptFrame(look.extent, straighten);
  const picture = await viewOf(photo, frame);
  const silhouette = alpha
    ? threshold(await viewOf(alpha, frame, 0), 127)
    : cutOut(picture, look, standsAlone);
  const pure = withoutFringe(silhouette, Math.max(LEAST_FRINGE, FRINGE * zoom));
  if (!area(pure)) throw new Refusal('garment_unclear');
  return { picture, silhouette, pure };
}
