import {
  bothSides,
  clamp,
  direction,
  distance,
  dot,
  lineLength,
  linspace,
  mean,
  midpoint,
  mix,
  move,
  point,
  subtract,
  type Pair,
  type Point,
} from '../../geometry/index.ts';
import { fillPolygon, grow, intersect, ray, shrink, union, without, type Mask } from '../../image/index.ts';
import { findClips } from '../cloth/clips.ts';
import { cutCloth } from '../cloth/cut.ts';
import type { Landmarks } from '../perceive/landmarks.ts';
import { CROTCH_ROW, type Leg, type Skirt, type Trousers } from '../types.ts';
import { DOWN, hugOutline, snapToOutline, straightLine } from './edges.ts';
import type { Layout } from './layout.ts';

const ROWS = 40;
const MENDED_ROWS = 24;
// Shares of the waist's width.
const SNAP_REACH = 0.1;
const DEEPEST_DIP = 0.3;
const HEM_ROOM = 0.12;
const LEAST_DROP = 0.1;
/** The shortest inseam, as a share of the length from waist to hem. Any less would be smeared over the thigh. */
const LEAST_INSEAM = 0.22;
/** How far an inseam may run along the hem, for each pixel that it runs towards it. */
const INSEAM_SLANT = 0.4;
/** In pixels. */
const NARROWEST_WAIST = 30;

type Waistband = { ends: Pair<Point>; front: Point; width: number; above: Mask };

/** `above` holds the inside of the back waistband, and any hanger's clips. */
function findWaistband(silhouette: Mask, { waist, waistFront }: Landmarks): Waistband {
  const width = distance(...waist);
  const ends = bothSides((side) => snapToOutline(silhouette, waist[side], SNAP_REACH * width));
  const dip = clamp(waistFront.y - midpoint(...ends).y, 0, DEEPEST_DIP * width);
  const edge = linspace(-1, 1, 21).map((across) =>
    move(mix(...ends, (across + 1) / 2), DOWN, dip * (1 - across ** 2)),
  );
  const [left, right] = [point(-1, ends[0].y), point(silhouette.width, ends[1].y)];
  const above = fillPolygon(silhouette, [point(left.x, -1), left, ...edge, right, point(right.x, -1)]);
  return { ends, front: move(midpoint(...ends), DOWN, dip), width, above };
}

function ownCloth({ picture, pure }: Layout, band: Waistband, mayHaveClips: boolean): Mask {
  const front = without(pure, band.above);
  return mayHaveClips ? without(front, findClips(picture, front, band.ends)) : front;
}

const hangsBelow = ({ front, width }: Waistband, points: Point[]): boolean =>
  width > NARROWEST_WAIST && points.every(({ y }) => y > front.y + LEAST_DROP * width);

const between = (a: Point[], b: Point[]): Point[] => a.map((at, index) => midpoint(at, b[index]));

export function shapeSkirt(
  layout: Layout,
  landmarks: Landmarks,
  mayHaveClips: boolean,
): Pick<Skirt, 'cloth' | 'sides' | 'middle'> | null {
  const { picture, silhouette } = layout;
  const band = findWaistband(silhouette, landmarks);
  const hem = bothSides((side) =>
    snapToOutline(silhouette, landmarks.skirtHem[side], SNAP_REACH * band.width),
  );
  if (!hangsBelow(band, hem)) return null;
  const seams = bothSides((side) => straightLine(band.ends[side], hem[side], ROWS));
  const inside = mix(band.front, midpoint(...hem), 0.7);
  const lowest = move(inside, DOWN, ray(silhouette, inside, DOWN, silhouette.height - inside.y));
  return {
    cloth: cutCloth(picture, without(silhouette, band.above), ownCloth(layout, band, mayHaveClips)),
    sides: bothSides((side) =>
      hugOutline(silhouette, seams[side], between(...seams), { least: 0.6, most: 1.45 }),
    ),
    middle: straightLine(band.front, lowest, ROWS),
  };
}

/** Between the legs of short shorts there is hardly a notch, so their inner corners are found anywhere along the hem. */
function underCrotch(crotch: Point, [outer, inner]: Pair<Point>): Pair<Point> {
  const inwards = direction(outer, inner);
  const short = dot(subtract(crotch, inner), inwards);
  const leeway = INSEAM_SLANT * distance(crotch, move(inner, inwards, short));
  return [outer, move(inner, inwards, short - clamp(short, -leeway, leeway))];
}

function raised(crotch: Point, front: Point, hems: Pair<Pair<Point>>): Point {
  const lowest = (1 - LEAST_INSEAM) * distance(front, midpoint(hems[0][1], hems[1][1]));
  return mix(front, crotch, Math.min(1, lowest / distance(front, crotch)));
}

function legEdges(silhouette: Mask, waist: Point, front: Point, crotch: Point, hem: Pair<Point>) {
  const rise = crotch.y - waist.y;
  const hip = mix(waist, hem[0], clamp((0.95 * rise) / (rise + distance(crotch, hem[1])), 0.2, 0.85));
  const bent = (top: Point, corner: Point, end: Point) => [
    ...straightLine(top, corner, CROTCH_ROW + 1).slice(0, -1),
    ...straightLine(corner, end, ROWS - CROTCH_ROW),
  ];
  const [side, seam] = [bent(waist, hip, hem[0]), bent(front, crotch, hem[1])];
  const outer = hugOutline(silhouette, side, between(side, seam), { least: 0.3, most: 1.9 });
  // Rays across a leg that is wider than it is long would leave through the hem.
  if (distance(crotch, hem[1]) < distance(...hem)) return { outer, inner: seam };
  const middle = between(outer, seam).slice(CROTCH_ROW);
  const inseam = hugOutline(silhouette, seam.slice(CROTCH_ROW), middle, { least: 0.2, most: 1.7 });
  return { outer, inner: [...seam.slice(0, CROTCH_ROW), ...inseam] };
}

/** Of the length to the hips' width, which is low because a photo from the foot of a bed shortens the legs. */
const ANKLE_RATIO = 1.3;

function reachOfLong([left, right]: Pair<Leg>): Trousers['reach'] {
  const hips = distance(left.outer[CROTCH_ROW - 1], right.outer[CROTCH_ROW - 1]);
  const ratio = mean([left, right].map(({ outer }) => lineLength(outer))) / hips;

  return ratio > ANKLE_RATIO ? 'ankle' : 'calf';
}

export function shapeTrousers(
  layout: Layout,
  landmarks: Landmarks,
  mayHaveClips: boolean,
  isShorts: boolean,
): Pick<Trousers, 'legs' | 'reach'> | null {
  const { picture, silhouette } = layout;
  const band = findWaistband(silhouette, landmarks);
  const snap = (at: Point) => snapToOutline(silhouette, at, SNAP_REACH * band.width);
  const fork = snap(landmarks.crotch);
  if (!hangsBelow(band, [fork, ...landmarks.legOuter])) return null;
  const hems = bothSides((side) => {
    const hem: Pair<Point> = [snap(landmarks.legOuter[side]), snap(landmarks.legInner[side])];
    return isShorts ? underCrotch(fork, hem) : hem;
  });
  const crotch = raised(fork, band.front, hems);
  const known = ownCloth(layout, band, mayHaveClips);
  const legs = bothSides((side): Leg => {
    const hem = hems[side];
    const { outer, inner } = legEdges(silhouette, band.ends[side], band.front, crotch, hem);
    const outline = fillPolygon(silhouette, [...outer, ...inner.toReversed()]);
    const belowHem = hem.map((at) => move(at, DOWN, HEM_ROOM * band.width));
    const hemRoom = fillPolygon(silhouette, [outer[ROWS - 4], ...belowHem, inner[ROWS - 4]]);
    const own = intersect(union(grow(outline, 4), hemRoom), silhouette);
    // Notches in the cut-out are mended, but its hem may be curved.
    const mended = fillPolygon(silhouette, [
      ...outer.slice(0, MENDED_ROWS),
      ...inner.slice(0, MENDED_ROWS).reverse(),
    ]);
    const shape = without(union(own, shrink(isShorts ? mended : outline, 3)), band.above);
    return { outer, inner, cloth: cutCloth(picture, shape, known) };
  });
  return { legs, reach: isShorts ? 'thigh' : reachOfLong(legs) };
}
