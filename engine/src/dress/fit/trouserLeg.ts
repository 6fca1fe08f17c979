import { Label, type Figure, type Limb } from '../../body/types.ts';
import { CROTCH_ROW, type Leg } from '../../garment/types.ts';
import {
  SIDE_SIGN,
  add,
  blurSeries,
  clamp,
  indexOfValue,
  lerp,
  lineLength,
  linspace,
  mean,
  mix,
  move,
  point,
  resample,
  smoothLine,
  smoothSeries,
  smoothstep,
  unit,
  type Pair,
  type Point,
} from '../../geometry/index.ts';
import { legAt } from '../accessories/stance.ts';
import type { Part } from '../part.ts';
import { shadeLeg } from '../shade/leg.ts';
import type { Lighting } from '../shade/lighting.ts';
import { LEVEL, downLeg, jointDistance, limbLength, rowAt, sectionAt } from './anatomy.ts';
import { followWorn, hang, turn } from './drape.ts';
import { halfWidths, placesOf, rippledEdge, startingAt, tubeMesh, withMargin, type Edges } from './strip.ts';
import { collarOf, stackedShare, toOwnHem, withHem } from './trouserHem.ts';

/** What both legs of a pair share. `radii` run from the crotch to the hem. */
export type Cut = { ease: number; waistLevel: number; radii: number[] };

const SEAT_ROWS = 16;
const LEG_ROWS = 72;
/** In body units. */
const MOST_SLACK = 0.11;
const WAIST_DIP = 0.035;
const HEM_SAG = 0.05;
/** The least room in the opening of shorts. */
const SHORTS_ROOM = 0.022;
const RIPPLE = 0.011;
const THIGH_GAP = 0.024;
const WORN_TOLERANCE = 0.03;
const SEAT_BLEND = 0.4;
/** How fast a leg may narrow, in pixels for each pixel down. */
const TAPER = 0.13;
/** The share of its slack that a leg gives up to the other. */
const YIELDING = 0.7;
/** How much further the folds stand out where cloth is stacked on a shoe. */
const STACKED_RIPPLE = 1.6;

function flatEdges({ inner, outer }: Leg): Edges {
  const spread = (edge: Point[]) => [
    ...resample(edge.slice(0, CROTCH_ROW + 1), SEAT_ROWS + 1).slice(0, -1),
    ...resample(edge.slice(CROTCH_ROW), LEG_ROWS),
  ];
  return [spread(inner), spread(outer)];
}

/** From the crotch to the hem. Both legs are cut alike, however each one lay. */
export function flatHalfWidths(legs: Pair<Leg>): number[] {
  const [left, right] = legs.map((leg) => halfWidths(flatEdges(leg)).slice(SEAT_ROWS));
  return smoothSeries(
    left.map((width, row) => (width + right[row]) / 2),
    3,
  );
}

/** From the crotch to the hem, as inner and outer edge. */
function legEdges(body: Figure, limb: Limb, reach: number, cut: Cut): Edges {
  const stops = linspace(downLeg(body, LEVEL.crotch), reach, LEG_ROWS);
  const sections = stops.map((travelled) => sectionAt(limb, travelled));
  const room = SHORTS_ROOM * body.unit * smoothstep(1.2, 0.9, reach / jointDistance(limb));
  const needed = sections.map(({ radius }, row) =>
    Math.max(radius + cut.ease + room, Math.min(cut.radii[row], radius + MOST_SLACK * body.unit)),
  );
  const radii = smoothSeries(hang(needed, TAPER * (stops[1] - stops[0])), 3);
  // A loose leg hangs straight instead of following the knee.
  const [top, bottom] = [sections[0].centre.x, sections[LEG_ROWS - 1].centre.x];
  const swings = sections.map(({ centre, radius }, row) => {
    const slack = Math.max(0, radii[row] - radius - cut.ease);
    return clamp(lerp(top, bottom, row / (LEG_ROWS - 1)) - centre.x, -slack, slack);
  });
  const ankleRow = Math.max(1, Math.floor(indexOfValue(stops, limbLength(limb))));
  const collar = reach > limbLength(limb) ? collarOf(body, limb) : [0, 0];
  const edge = (sign: number, worn: (number | null)[]) => {
    const widened = followWorn(radii, worn, WORN_TOLERANCE * body.unit);
    const lacking = Math.max(
      0,
      collar[Number(sign > 0)] +
        cut.ease / 2 -
        widened[ankleRow] -
        sign * SIDE_SIGN[limb.side] * swings[ankleRow],
    );
    return smoothSeries(swings, 4).map((swing, row) => {
      const { centre, outward } = sections[row];
      const levelled = unit(add(outward, point(SIDE_SIGN[limb.side] * 0.5, 0)));
      const flare = lacking * smoothstep(0.45 * ankleRow, ankleRow, row);
      return move(point(centre.x + swing, centre.y), levelled, sign * (widened[row] + flare));
    });
  };
  return [
    edge(
      -1,
      sections.map(({ wornInner }) => wornInner),
    ),
    edge(
      1,
      sections.map(({ wornOuter }) => wornOuter),
    ),
  ];
}

/** From the waist to the crotch, as the middle seam and the side. */
function seatEdges(body: Figure, limb: Limb, cut: Cut): Edges {
  const rows = linspace(cut.waistLevel, LEVEL.crotch, SEAT_ROWS + 1).map((level) => rowAt(body, level));
  return [
    rows.map(({ centre, across, halfWidth }, row) => {
      const seam = move(centre, across, turn(0, body.yaw) * halfWidth * (1 - 0.6 * (row / SEAT_ROWS) ** 2));
      return point(seam.x, seam.y + WAIST_DIP * body.unit * (1 - row / SEAT_ROWS));
    }),
    rows.map(({ centre, across, halfWidth }) =>
      move(centre, across, SIDE_SIGN[limb.side] * (halfWidth + 0.7 * cut.ease)),
    ),
  ];
}

function joined(seat: Point[], leg: Point[], blendRows: number): Point[] {
  return [...seat.slice(0, -1), ...startingAt(leg, seat[SEAT_ROWS], blendRows / (LEG_ROWS - 1))];
}

/** 1 for legs that stand beside each other, and 0 when one passes in front. */
function sideBySide({ legs: [left, right] }: Figure): number {
  const spacings = left.sections.map(({ centre, radius }, index) => {
    const facing = right.sections[index];
    return (facing.centre.x - centre.x) / (facing.radius + radius);
  });
  return smoothstep(0.6, 0.85, Math.min(...spacings));
}

/** Thighs that nearly touch press their cloth together, and loose legs meet in a crevice instead of overlapping. */
function touching(body: Figure, limb: Limb, inseam: Point[], { ease }: Cut): Point[] {
  const [crotch, abreast] = [inseam[SEAT_ROWS], sideBySide(body)];
  const pushes = inseam.map(({ x, y }, row) => {
    if (row <= SEAT_ROWS) return 0;
    const legs = body.legs.map((leg) => legAt(leg, y));
    const parted = smoothstep(0, SEAT_BLEND * body.unit, y - crotch.y);
    const gap = SIDE_SIGN[limb.side] * (x - lerp(crotch.x, mean(legs.map((leg) => leg.x)), parted)) + 1;
    const slack = SIDE_SIGN[limb.side] * (legs[limb.side].x - x) - legs[limb.side].radius - ease / 2;
    if (gap <= 0) return -abreast * clamp(YIELDING * slack, 0, -gap);
    const widest = THIGH_GAP * body.unit * smoothstep(0.6 * inseam.length, SEAT_ROWS, row);
    return widest > 0 ? gap * smoothstep(2 * widest, widest, gap) : 0;
  });
  return blurSeries(pushes, 1.5).map((push, row) =>
    point(inseam[row].x - SIDE_SIGN[limb.side] * push, inseam[row].y),
  );
}

export function fitLeg(
  body: Figure,
  limb: Limb,
  leg: Leg,
  reach: number,
  cut: Cut,
  lighting: Lighting,
): Part {
  const [seat, below] = [seatEdges(body, limb, cut), legEdges(body, limb, reach, cut)];
  const blendRows = (LEG_ROWS * SEAT_BLEND * body.unit) / lineLength(below[0]);
  const target: Edges = [
    touching(body, limb, joined(seat[0], below[0], blendRows), cut),
    smoothLine(joined(seat[1], below[1], blendRows), 2),
  ];

  const waist = downLeg(body, cut.waistLevel);
  const crotch = downLeg(body, LEVEL.crotch);
  const stops = [
    ...linspace(waist, crotch, SEAT_ROWS + 1).slice(0, -1),
    ...linspace(crotch, reach, LEG_ROWS),
  ];
  const along = stops.map((travelled) => (travelled - waist) / (reach - waist));
  const tube = tubeMesh(flatEdges(leg), target, along, HEM_SAG * body.unit, (row) =>
    smoothstep(SEAT_ROWS / 2, SEAT_ROWS + blendRows / 2, row),
  );
  const spare = cut.radii[LEG_ROWS >> 1] / sectionAt(limb, stops[SEAT_ROWS + (LEG_ROWS >> 1)]).radius;
  const { shading, creases } = shadeLeg(body, limb, [waist, reach], spare, lighting);
  const mesh = withHem(body, limb, toOwnHem(tube, leg.cloth, SEAT_ROWS), stops, creases);
  const edge = (column: 0 | -1) => {
    const [plain, stacked] = [1, STACKED_RIPPLE].map((gain) =>
      rippledEdge(mesh, column, creases, gain * RIPPLE * Math.min(body.unit, reach)),
    );
    return plain.map((at, row) => mix(at, stacked[row], stackedShare(body, limb, stops[row])));
  };
  // The two halves overlap along the middle seam, or the body would show through it.
  const seam = target[0].slice(0, SEAT_ROWS + 1).map((at) => point(at.x - SIDE_SIGN[limb.side] * 1.5, at.y));
  return {
    cloth: leg.cloth,
    mesh: withMargin(mesh, 2 * RIPPLE * body.unit + 2),
    outline: [
      ...seam,
      ...edge(0).slice(SEAT_ROWS + 1),
      ...placesOf(mesh[mesh.length - 1]),
      ...edge(-1).reverse(),
      ...placesOf(mesh[0]).reverse(),
    ],
    shading,
    creases,
    borrowsFrom: [Label.legwear],
  };
}
