import {
  bothSides,
  clamp,
  distance,
  interpolate,
  linspace,
  median,
  midpoint,
  move,
  point,
  SIDE_SIGN,
  type Pair,
  type Point,
  type Size,
} from '../../geometry/index.ts';
import {
  crop,
  fillPolygon,
  fillRgb,
  grow,
  indexesIn,
  interleave,
  intersect,
  shrink,
  toRgb,
  type Mask,
  type Pixels,
} from '../../image/index.ts';
import { cutCloth } from '../cloth/cut.ts';
import type { Landmarks, Marking } from '../perceive/landmarks.ts';
import type { Cloth, Neck, NeckStyle } from '../types.ts';
import { snapToOutline } from './edges.ts';
import type { Layout } from './layout.ts';
import { traceOpening } from './opening.ts';
import { hasThinStraps, STRAP_WIDTH } from './straps.ts';
import type { Trunk } from './trunk.ts';

// Lengths are in half chests.
const SNAP_REACH = 0.1;
const WIDEST_CREW = 1.05;
const DEEPEST_CREW = 0.55;
/** How far cloth may rise above the shoulder seams. Higher is a hanger's hook, or a hood that is laid out. */
const RISE: Record<NeckStyle, number> = {
  crew: 0.07,
  wide: 0.05,
  v: 0.07,
  collar: 0.3,
  roll: 0.36,
  hood: 0.4,
};
const SHOULDER_SLACK = 0.07;
const HOOD_RIM = 0.04;

/** The inside of a collar is in the shadow of the neck. */
const INSIDE_BRIGHTNESS = 0.68;
/** Of the opening's width: how far beside it the collar's colour is read. */
const COLLAR_REACH = 0.3;

function styleOf(kind: Marking['neck'], { openingTop, neckLow }: Landmarks, halfChest: number): NeckStyle {
  if (kind !== 'round') return kind;
  const depth = neckLow.y - midpoint(...openingTop).y;
  return distance(...openingTop) > WIDEST_CREW * halfChest || depth > DEEPEST_CREW * halfChest
    ? 'wide'
    : 'crew';
}

export function findNeck(layout: Layout, marks: Landmarks, marking: Marking, trunk: Trunk): Neck {
  const { halfChest, shoulders } = trunk;
  const style = styleOf(marking.neck, marks, halfChest);
  const hangsFromStraps = marking.sleeves === 'none' && !standsUp(style);
  const isThin = hangsFromStraps && hasThinStraps(layout.silhouette, marks, halfChest);
  const form = isThin ? 'straps' : style === 'v' || style === 'collar' ? 'pointed' : 'rounded';
  const opening = traceOpening(layout.picture, marks, form, halfChest);
  const sides = bothSides((side) => {
    if (isThin) return move(endsOf(opening)[side], point(SIDE_SIGN[side], 0), (STRAP_WIDTH * halfChest) / 2);
    const seam = snapToOutline(layout.silhouette, marks.neck[side], SNAP_REACH * halfChest);
    return hangsFromStraps ? midpoint(seam, shoulders[side]) : seam;
  });
  return { style, sides, opening, isStrapless: marking.strapless };
}

export const standsUp = (style: NeckStyle): boolean =>
  style === 'collar' || style === 'roll' || style === 'hood';

const endsOf = (line: Point[]): Pair<Point> => [line[0], line[line.length - 1]];

export function aboveOpening(size: Size, { opening }: Neck): Mask {
  const [left, right] = endsOf(opening);
  return fillPolygon(size, [point(left.x, -1), ...opening, point(right.x, -1)]);
}

/** Whatever lies higher than shoulders and a collar can. */
export function aboveCollar(size: Size, { style, sides }: Neck, { shoulders, halfChest }: Trunk): Mask {
  const seams = [shoulders[0], ...sides, shoulders[1]].sort((a, b) => a.x - b.x);
  const [xs, ys] = [seams.map(({ x }) => x), seams.map(({ y }) => y)];
  const [middle, reach] = [midpoint(...sides).x, (style === 'hood' ? 0.75 : 0.62) * distance(...sides)];
  const ceiling = linspace(-1, size.width, 120).map((x) => {
    const dome = RISE[style] * Math.max(0, 1 - Math.abs((x - middle) / reach) ** 4);
    return point(x, interpolate(x, xs, ys) - (SHOULDER_SLACK + dome) * halfChest);
  });
  return fillPolygon(size, [point(-1, -1), ...ceiling, point(size.width, -1)]);
}

/**
 * A hood is drawn wider than it lay. Its colours spread smoothly from inside its rim, since a reflection would repeat
 * its folds, and any backdrop that is caught in its fur.
 */
export function withFullHood(picture: Pixels, front: Mask, { sides }: Neck, halfChest: number) {
  const { width } = picture;
  const height = clamp(Math.ceil(Math.max(sides[0].y, sides[1].y)), 1, picture.height);
  const sound = crop(shrink(front, HOOD_RIM * halfChest), { left: 0, top: 0, width, height });
  if (!sound.data.includes(1)) return { picture, known: front };
  const hood = { ...picture, height, data: picture.data.subarray(0, 3 * width * height) };
  const data = new Uint8Array(picture.data);
  data.set(interleave(fillRgb(toRgb(hood), sound)).data);
  return {
    picture: { ...picture, data },
    known: { ...front, data: front.data.slice().fill(1, 0, width * height) },
  };
}

/** In the front's usual colour, so that no tag or hanger comes along. Little of it shows, and that in shadow. */
export function backOfCollar({ picture }: Layout, { opening }: Neck, front: Mask): Cloth {
  const shape = grow(fillPolygon(picture, opening), 3);
  const back = cutCloth(picture, shape, shape, 0);
  const near = indexesIn(intersect(front, grow(shape, COLLAR_REACH * distance(...endsOf(opening)))));
  const color = [0, 1, 2].map(
    (channel) =>
      INSIDE_BRIGHTNESS * median(Float32Array.from(near, (index) => picture.data[3 * index + channel])),
  );
  return { ...back, data: back.data.map((value, index) => color[index % 4] ?? value) };
}
