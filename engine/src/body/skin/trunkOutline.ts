import {
  bothSides,
  clamp,
  cubicBezier,
  direction,
  distance,
  dot,
  indexOfValue,
  linspace,
  move,
  perpendicular,
  pointAt,
  scale,
  SIDE_SIGN,
  smoothstep,
  subtract,
  type Point,
  type Side,
} from '../../geometry/index.ts';
import { reach } from '../labels.ts';
import { Label, ROWS_PER_TORSO, type Figure } from '../types.ts';
import { labelsOf } from '../view.ts';

/** The trunk includes the arms down to this section, and its own rows from the armpits to the waist, below which no skin shows. */
const SHOULDER_SECTIONS = 8;
const ARMPIT_ROW = 6;
const LAST_ROW = 0.7 * ROWS_PER_TORSO;
/** In body units from the chin's height, lowest first: where the photo may show the side of the neck against the scene. */
const NECK_HEIGHTS = linspace(-0.08, 0.05, 14);
/** In body units: how far the drawn neck moves in and out to meet that, and how far below it is back on its own line. */
const MEETING = { inwards: 0.04, outwards: 0.015, below: 0.13 };

/** A drawn neck that came out from under the real one at another width would have a step in its outline. */
function meetingNeck(figure: Figure, outward: Point, throat: Point[]): Point[] {
  const {
    neck: { base, up, halfWidth },
    head,
    unit,
  } = figure;
  const heightOf = (at: Point) => dot(subtract(at, base), up);
  const edge = NECK_HEIGHTS.map((above) => {
    const height = heightOf(head.chin) + above * unit;
    return {
      height,
      ...reach(labelsOf(figure), [Label.skin], move(base, up, height), outward, 2 * halfWidth),
    };
  }).find(({ length, stop }) => stop === Label.background && length > 0);
  if (!edge) return throat;
  const drawn = pointAt(
    throat,
    indexOfValue(
      throat.map((at) => -heightOf(at)),
      -edge.height,
    ),
  );
  const shift = clamp(
    edge.length - dot(subtract(drawn, base), outward),
    -MEETING.inwards * unit,
    MEETING.outwards * unit,
  );
  const lowest = Math.max(edge.height - MEETING.below * unit, heightOf(throat[throat.length - 1]));
  if (lowest >= edge.height) return throat;
  return throat.map((at) => move(at, outward, shift * smoothstep(lowest, edge.height, heightOf(at))));
}

/** One side of the neck, from behind the jaw to the middle of the shoulder. */
function throatOf(figure: Figure, side: Side): Point[] {
  const { neck, head, shoulders, unit } = figure;
  const outward = scale(perpendicular(neck.up), -SIDE_SIGN[side]);
  const earLevel = dot(subtract(head.centre, neck.base), neck.up) - 0.04 * unit;
  const lean = dot(subtract(head.centre, neck.base), outward);
  const jaw = move(move(neck.base, neck.up, earLevel), outward, 1.02 * neck.halfWidth + lean);
  const nape = move(shoulders[side].neck, outward, -0.22 * neck.halfWidth);
  return meetingNeck(figure, outward, cubicBezier([jaw, nape, nape, shoulders[side].middle], 20));
}

/** One side of the bare trunk, from the middle of the shoulder down to the waist. */
function flankOf({ shoulders, arms, torso, unit }: Figure, side: Side): Point[] {
  const line = shoulders[side];
  const [root, ...upperArm] = arms[side].sections.slice(3, SHOULDER_SECTIONS + 1);
  const deltoid = move(root.centre, root.outward, root.radius);
  const bend = 0.4 * distance(line.tip, deltoid);
  const cap = cubicBezier(
    [
      line.middle,
      move(line.tip, direction(line.middle, line.tip), 0.1 * bend),
      move(deltoid, direction(upperArm[0].centre, root.centre), 1.9 * bend),
      deltoid,
    ],
    12,
  );
  const last = upperArm[upperArm.length - 1];
  const arm = [
    ...upperArm.map(({ centre, outward: out, radius }) => move(centre, out, radius)),
    move(last.centre, last.outward, -last.radius),
  ];
  const waist = torso
    .slice(ARMPIT_ROW, LAST_ROW)
    .map(({ centre, across, halfWidth }) =>
      move(centre, across, SIDE_SIGN[side] * (halfWidth - 0.01 * unit)),
    );
  return [...cap, ...arm, ...waist];
}

/** The bare neck, shoulders and trunk. */
export function bareOutline(figure: Figure): Point[] {
  const [left, right] = bothSides((side) => [...throatOf(figure, side), ...flankOf(figure, side)]);
  return [...left, ...right.reverse()];
}
