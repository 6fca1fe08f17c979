import {
  bothSides,
  cross,
  distance,
  lineLength,
  median,
  midpoint,
  move,
  perpendicular,
  resample,
  SIDE_SIGN,
  smoothLine,
  smoothSeries,
  smoothstep,
  subtract,
  tangents,
  type Pair,
  type Point,
  type Side,
} from '../../geometry/index.ts';
import { area, fillPolygon, grow, intersect, union, type Mask } from '../../image/index.ts';
import { cutCloth } from '../cloth/cut.ts';
import type { Landmarks } from '../perceive/landmarks.ts';
import type { Sleeve, Strip } from '../types.ts';
import { hugOutline, snapToOutline, straightLine } from './edges.ts';
import type { Layout } from './layout.ts';
import type { Trunk } from './trunk.ts';

const ROWS = 25;
const LEEWAY = { least: 0.6, most: 1.45 };
// In half chests.
const SNAP_REACH = 0.1;
const SHORTEST_WITH_INSEAM = 1.35;
const WRIST_LENGTH = 2.1;
const WRIST_OVER_SHOULDERS = 1.1;
/** A sleeve that hangs limp is narrower than this. Stretched around an arm, its pattern would smear. */
const LEAST_WIDTH = 0.36;
/** With less than this to see, a sleeve borrows cloth from the torso beside it. */
const LEAST_OWN_WIDTH = 0.12;
/** A sleeve that shows less than this share of its twin's area is folded, hidden or out of the picture. */
const LEAST_OF_TWIN = 0.55;

type Edges = Pick<Strip, 'outer' | 'inner'>;

const outlineOf = (size: Mask, { outer, inner }: Edges): Mask =>
  fillPolygon(size, [...outer, ...inner.toReversed()]);

function traceEdges(silhouette: Mask, own: Mask, marks: Landmarks, trunk: Trunk, side: Side): Edges {
  const snap = (at: Point) => snapToOutline(silhouette, at, SNAP_REACH * trunk.halfChest);
  const curve = (...points: Point[]) => smoothLine(resample(points, ROWS), 1.5);
  const [armpit, cuffInner] = [trunk.sides[side][0], snap(marks.cuffInner[side])];
  const roughOuter = curve(trunk.shoulders[side], marks.elbowOuter[side], snap(marks.cuffOuter[side]));
  const roughInner = curve(armpit, marks.elbowInner[side], cuffInner);
  const middle = roughOuter.map((at, index) => midpoint(at, roughInner[index]));
  const outer = hugOutline(silhouette, roughOuter, middle, LEEWAY);
  const hasInseam = lineLength(outer) > SHORTEST_WITH_INSEAM * trunk.halfChest;
  return {
    outer,
    inner: hasInseam ? hugOutline(own, roughInner, middle, LEEWAY) : straightLine(armpit, cuffInner, ROWS),
  };
}

/** Square to the outer edge. */
const widthsOf = ({ outer, inner }: Edges): number[] =>
  tangents(outer).map((heading, row) => Math.abs(cross(subtract(inner[row], outer[row]), heading)));

/** Moves the inner edge in until the sleeve is as wide as one that is laid flat. */
function openedOut(edges: Edges, leastWidth: number, side: Side): Edges {
  const headings = tangents(smoothLine(edges.outer, 4));
  const lacking = smoothSeries(
    widthsOf(edges).map((width, row) =>
      Math.max(0, leastWidth * (1 - 0.25 * smoothstep(0, ROWS, row)) - width),
    ),
    2,
  );
  const inner = edges.inner.map((at, row) =>
    move(at, perpendicular(headings[row]), -SIDE_SIGN[side] * lacking[row]),
  );
  return { outer: edges.outer, inner };
}

function cutSleeve(
  { picture, silhouette, pure }: Layout,
  traced: Edges,
  halfChest: number,
  side: Side,
): Strip {
  const edges = openedOut(traced, LEAST_WIDTH * halfChest, side);
  const outline = outlineOf(silhouette, edges);
  const around = grow(outline, 5);
  const hasOwnCloth = median(widthsOf(traced)) > LEAST_OWN_WIDTH * halfChest;
  const known = intersect(pure, hasOwnCloth ? grow(outlineOf(silhouette, traced), 3) : around);
  return { ...edges, cloth: cutCloth(picture, union(outline, intersect(around, silhouette)), known) };
}

function reachOfLong(length: number, { halfChest, shoulders, sides }: Trunk): Sleeve['reach'] {
  const bodyLength = distance(shoulders[0], sides[0][sides[0].length - 1]);
  // A dress's chest can be very narrow for its shoulders.
  const byWidth = Math.max(WRIST_LENGTH * halfChest, WRIST_OVER_SHOULDERS * distance(...shoulders));
  return length > Math.min(byWidth, 0.75 * bodyLength) ? 'wrist' : 'forearm';
}

/** `parts` holds the cloth that belongs to each sleeve. */
export function shapeSleeves(
  layout: Layout,
  marks: Landmarks,
  trunk: Trunk,
  parts: Pair<Mask>,
  { isLong, hasPrint }: { isLong: boolean; hasPrint: boolean },
): Pair<Sleeve> {
  const traced = bothSides((side) => traceEdges(layout.silhouette, parts[side], marks, trunk, side));
  const seen = bothSides((side) => area(intersect(outlineOf(parts[side], traced[side]), parts[side])));
  const strips = bothSides((side): Strip => {
    const twin = side ? 0 : 1;
    if (seen[side] >= LEAST_OF_TWIN * seen[twin])
      return cutSleeve(layout, traced[side], trunk.halfChest, side);
    // On the other arm the twin comes out mirrored, unless its edges swap, which lettering needs.
    const { cloth, outer, inner } = cutSleeve(layout, traced[twin], trunk.halfChest, twin);
    return hasPrint ? { cloth, outer: inner, inner: outer } : { cloth, outer, inner };
  });
  const length = Math.max(...strips.map(({ outer }) => lineLength(outer)));
  const reach = isLong ? reachOfLong(length, trunk) : 'upperArm';
  return bothSides((side) => ({ ...strips[side], length, reach }));
}
