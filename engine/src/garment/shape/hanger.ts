import {
  bothSides,
  clamp,
  distance,
  medianFilter,
  move,
  padBox,
  point,
  smoothSeries,
  type Pair,
  type Point,
} from '../../geometry/index.ts';
import {
  area,
  crop,
  fillPolygon,
  grow,
  indexesIn,
  intersect,
  newMask,
  opening,
  paste,
  threshold,
  without,
  type Mask,
  type Pixels,
  type Plane,
} from '../../image/index.ts';
import type { Cut, Landmarks } from '../perceive/landmarks.ts';
import { reproject, type Placed } from '../view.ts';
import { DOWN } from './edges.ts';
import type { Layout } from './layout.ts';

/** Of the picture's longer side: half the thickness of a hook or a rail. */
const WIRE_RADIUS = 0.014;

/** Of the width between the `ends`: a bar and its clips reach this far below them. */
const BAR_DEPTH = 0.1;

/** Drops whatever is thin around and above the `ends` of a neck or a waistband, where only a collar or a hood goes on. */
export function withoutHook(layout: Layout, ends: Pair<Point>): Layout {
  const { silhouette, pure } = layout;
  const top = Math.max(...ends.map(({ y }) => y)) + BAR_DEPTH * distance(...ends);
  const radius = WIRE_RADIUS * Math.max(silhouette.width, silhouette.height);
  const above = padBox({ left: 0, top: 0, width: silhouette.width, height: Math.floor(top) }, 0, silhouette);
  if (!above.height) return layout;
  const thick = grow(opening(crop(silhouette, padBox(above, 3 * radius, silhouette)), radius), radius / 3);
  const kept = paste(
    { ...silhouette, data: silhouette.data.slice() },
    intersect(crop(thick, above), crop(silhouette, above)),
    above,
  );
  return { ...layout, silhouette: kept, pure: intersect(pure, kept) };
}

/** The chance, and the share of the look that has it, from which a hanger is surely there. */
const SURE_HANGER = { level: 0.3, share: 0.0024 };

export const showsHanger = (chance?: Plane): boolean =>
  !!chance && area(threshold(chance, SURE_HANGER.level)) > SURE_HANGER.share * chance.data.length;

/** Low, since the network learnt from drawn hangers, and continuing too much cloth does less harm than leaving a clip. */
const HANGER_LEVEL = 0.03;
/** In pixels of the layout: a hanger's blurred edge and its shadow. */
const HANGER_FRINGE = 4;

/** Has the cloth continued wherever the network sees a hanger lie on it, as in a neck or at a waistband's clips. */
export function clearedOfHanger(layout: Layout, chance: Placed<Plane>): Layout {
  if (!chance.data.some((value) => value > HANGER_LEVEL)) return layout;
  const hanger = grow(threshold(reproject(chance, layout.picture), HANGER_LEVEL), HANGER_FRINGE);
  return { ...layout, pure: without(layout.pure, hanger) };
}

// Shares of the width between the shoulders, or of the waist.
const ZONE = { neckDepth: 0.18, rise: 0.012, waistDepth: 0.1, beside: 0.08 };
const THINNEST_PART = 0.004;
const THICKEST_PART = 0.05;
const EDGE_SMOOTHING = 0.12;
/** A colour is foreign when less than this share of the garment falls in its bin of the colour cube. */
const RAREST_OWN = 0.002;
const BIN_SHIFT = 5;
const SAMPLING = 7;

function binOf({ data }: Pixels, index: number): number {
  const level = (channel: number) => data[3 * index + channel] >> BIN_SHIFT;
  return 64 * level(0) + 8 * level(1) + level(2);
}

/** The pixels of `zone` whose colours the rest of the garment lacks. */
function foreignIn({ picture, pure }: Layout, zone: Mask): Mask {
  const own = indexesIn(without(pure, zone));
  const counts = new Float32Array(512);
  for (let place = 0; place < own.length; place += SAMPLING) counts[binOf(picture, own[place])] += SAMPLING;
  const foreign = newMask(zone);
  for (const index of indexesIn(zone))
    if (counts[binOf(picture, index)] < RAREST_OWN * own.length) foreign.data[index] = 1;
  return foreign;
}

/** Whatever lies above the cloth's top edge between two columns, once narrow bumps and notches are smoothed out of it. */
function aboveTopEdge(cloth: Mask, [left, right]: Pair<number>, lowest: number, radius: number): Mask {
  const { width, data } = cloth;
  const tops = Array.from({ length: Math.max(0, right - left) }, (_, column) => {
    let y = 0;
    while (y < lowest && !data[y * width + left + column]) y++;
    return y;
  });
  const edge = smoothSeries(medianFilter(tops, Math.ceil(radius)), radius / 3).map((y, column) =>
    point(left + column, y),
  );
  return fillPolygon(cloth, [point(left, -1), ...edge, point(right, -1)]);
}

/** Takes a hanger's bar and clips off the garment's top edge. Where they hide cloth, the cloth is continued. */
export function withoutHanger(layout: Layout, marks: Landmarks, cut: Cut): Layout {
  const { silhouette, pure } = layout;
  const isUpper = cut === 'upper';
  const span = distance(...marks[isUpper ? 'shoulder' : 'waist']);
  const ends: Pair<Point> = isUpper
    ? marks.neck
    : bothSides((side) => move(marks.waist[side], point(side ? 1 : -1, 0), ZONE.beside * span));
  const [left, right] = bothSides((side) =>
    move(ends[side], DOWN, ZONE[isUpper ? 'neckDepth' : 'waistDepth'] * span),
  );
  const over = (from: Point, to: Point) => fillPolygon(pure, [point(from.x, -1), from, to, point(to.x, -1)]);
  const overSeams = over(move(ends[0], DOWN, -ZONE.rise * span), move(ends[1], DOWN, -ZONE.rise * span));
  const foreign = opening(foreignIn(layout, intersect(over(left, right), silhouette)), THINNEST_PART * span);
  // A collar or a waistband in another colour is thicker than any part of a hanger that lies on the cloth.
  const trim = grow(opening(without(foreign, overSeams), THICKEST_PART * span), 3);
  const hanger = grow(without(foreign, trim), 2 * THINNEST_PART * span + 1);
  const columns = bothSides((side) => clamp(Math.round(ends[side].x), 0, pure.width - 1));
  const lowest = Math.min(pure.height - 1, Math.max(left.y, right.y));
  // A waistband that is clipped up is straight, while a collar may stand in any shape.
  const above = isUpper
    ? aboveTopEdge(
        opening(without(silhouette, hanger), 3 * THINNEST_PART * span),
        columns,
        lowest,
        EDGE_SMOOTHING * span,
      )
    : overSeams;
  return { ...layout, silhouette: without(silhouette, above), pure: without(pure, above, hanger) };
}
