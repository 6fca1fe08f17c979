import {
  bothSides,
  distance,
  lineLength,
  midpoint,
  point,
  resample,
  smoothLine,
  type Pair,
  type Point,
  type Side,
} from '../../geometry/index.ts';
import { area, fillPolygon, grow, intersect, shrink, union, type Mask } from '../../image/index.ts';
import { cutCloth } from '../cloth/cut.ts';
import type { Landmarks } from '../perceive/landmarks.ts';
import type { Cloth, Sleeve, Strip } from '../types.ts';
import { hugOutline, snapToOutline, straightLine } from './edges.ts';
import type { Layout } from './layout.ts';
import type { Trunk } from './trunk.ts';

const ROWS = 25;
const LEEWAY = { least: 0.6, most: 1.45 };
// In half chests.
const SNAP_REACH = 0.1;
const SHORTEST_LONG = 1.35;
const WRIST_LENGTH = 2.4;
/** A sleeve that shows less than this share of its twin's area is folded, hidden or out of the picture. */
const LEAST_OF_TWIN = 0.6;

type Traced = Strip & { seen: number };

function traceSleeve(layout: Layout, marks: Landmarks, trunk: Trunk, own: Mask, side: Side): Traced {
  const { picture, silhouette, pure } = layout;
  const snap = (at: Point) => snapToOutline(silhouette, at, SNAP_REACH * trunk.halfChest);
  const curve = (...points: Point[]) => smoothLine(resample(points, ROWS), 1.5);
  const [armpit, cuffInner] = [trunk.sides[side][0], snap(marks.cuffInner[side])];
  const roughOuter = curve(trunk.shoulders[side], marks.elbowOuter[side], snap(marks.cuffOuter[side]));
  const roughInner = curve(armpit, marks.elbowInner[side], cuffInner);
  const middle = roughOuter.map((at, index) => midpoint(at, roughInner[index]));
  const outer = hugOutline(silhouette, roughOuter, middle, LEEWAY);
  const isLong = lineLength(outer) > SHORTEST_LONG * trunk.halfChest;
  const inner = isLong ? hugOutline(own, roughInner, middle, LEEWAY) : straightLine(armpit, cuffInner, ROWS);
  const between = fillPolygon(silhouette, [...outer, ...inner.toReversed()]);
  const around = grow(between, 6);
  const shape = union(shrink(between, 2), intersect(around, silhouette));
  return {
    outer,
    inner,
    cloth: cutCloth(picture, shape, intersect(pure, around)),
    seen: area(intersect(between, own)),
  };
}

function mirrorCloth(cloth: Cloth, axis: number): Cloth {
  const { origin, width, height } = cloth;
  const pixels = new Uint32Array(cloth.data.slice().buffer);
  for (let y = 0; y < height; y++) pixels.subarray(y * width, (y + 1) * width).reverse();
  return {
    ...cloth,
    origin: point(2 * axis - origin.x - width + 1, origin.y),
    data: new Uint8Array(pixels.buffer),
  };
}

function mirrorStrip({ cloth, outer, inner }: Strip, axis: number): Strip {
  const mirror = (line: Point[]) => line.map(({ x, y }) => point(2 * axis - x, y));
  return { cloth: mirrorCloth(cloth, axis), outer: mirror(outer), inner: mirror(inner) };
}

function reachOf(length: number, { halfChest, shoulders, sides }: Trunk): Sleeve['reach'] {
  if (length < SHORTEST_LONG * halfChest) return 'upperArm';
  const bodyLength = distance(shoulders[0], sides[0][sides[0].length - 1]);
  return length > Math.min(WRIST_LENGTH * halfChest, 0.85 * bodyLength) ? 'wrist' : 'forearm';
}

/** `parts` holds the cloth that belongs to each sleeve. */
export function shapeSleeves(
  layout: Layout,
  marks: Landmarks,
  trunk: Trunk,
  parts: Pair<Mask>,
): Pair<Sleeve> {
  const traced = bothSides((side) => traceSleeve(layout, marks, trunk, parts[side], side));
  const axis = Math.round(midpoint(...trunk.shoulders).x);
  const strips = bothSides((side) => {
    const [own, twin] = [traced[side], traced[1 - side]];
    return own.seen < LEAST_OF_TWIN * twin.seen ? mirrorStrip(twin, axis) : own;
  });
  const length = Math.max(...strips.map(({ outer }) => lineLength(outer)));
  const reach = reachOf(length, trunk);
  return bothSides((side) => {
    const { cloth, outer, inner } = strips[side];
    return { cloth, outer, inner, length, reach };
  });
}
