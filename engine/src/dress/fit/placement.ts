import type { Figure, TorsoRow } from '../../body/types.ts';
import type { UpperGarment } from '../../garment/types.ts';
import {
  SIDES,
  add,
  bothSides,
  clamp,
  distance,
  indexOfValue,
  interpolate,
  lerp,
  linspace,
  midpoint,
  move,
  point,
  smoothstep,
  subtract,
  thinPlateSpline,
  valueAt,
  type Pair,
  type Pin,
  type Point,
} from '../../geometry/index.ts';
import { levelNearShoulders, rowAt } from './anatomy.ts';
import { turn, wrap } from './drape.ts';
import { neckPins } from './neck.ts';
import type { ProfileRow } from './profile.ts';
import type { Shoulder } from './shoulder.ts';
import type { UpperSize } from './size.ts';

/** Carries the garment's trunk onto the body. `across` runs from -1 to 1 between the side seams. */
export type Placement = {
  sourceAt(across: number, y: number): Point;
  place(source: Point): { at: Point; across: number; level: number; flat: number };
};

type WrappedRow = {
  sourceCentre: number;
  sourceWidth: number;
  width: number;
  level: number;
  bulge: number;
  onBody: TorsoRow;
};

const MOST_BULGE = 1.36;
const STIFFNESS = 0.006;

/** Row by row: each of the garment's rows is wrapped around one of the body's. */
function placeByRows(body: Figure, rows: ProfileRow[], zoom: number): Placement {
  const column = (read: (row: ProfileRow) => number) => rows.map(read);
  const [ys, levels, widths] = [
    column((row) => row.source.y),
    column((row) => row.level),
    column((row) => row.halfWidth),
  ];
  const [centres, sourceWidths] = [column((row) => row.source.centre), column((row) => row.source.halfWidth)];
  const known = new Map<number, WrappedRow>();
  const wrappedAt = (y: number): WrappedRow => {
    const index = indexOfValue(ys, y);
    const [sourceWidth, width] = [valueAt(sourceWidths, index), valueAt(widths, index)];
    const level = valueAt(levels, index) + ((y - valueAt(ys, index)) * zoom) / body.torsoLength;
    // The yoke lies nearly flat on the chest; lower down the cloth goes round the body.
    const bulge = lerp(
      1,
      clamp((sourceWidth * zoom) / width, 1.08, MOST_BULGE),
      smoothstep(-0.1, 0.35, level),
    );
    const row = {
      sourceCentre: valueAt(centres, index),
      sourceWidth,
      width,
      level,
      bulge,
      onBody: rowAt(body, level),
    };
    known.set(y, row);
    return row;
  };
  return {
    sourceAt(across, y) {
      const { sourceCentre, sourceWidth } = known.get(y) ?? wrappedAt(y);
      return point(sourceCentre + across * sourceWidth, y);
    },
    place({ x, y }) {
      const { sourceCentre, sourceWidth, width, level, bulge, onBody } = known.get(y) ?? wrappedAt(y);
      const flat = (x - sourceCentre) / sourceWidth;
      const held = clamp(flat, -1, 1);
      const across = turn(wrap(held, bulge), body.yaw) + flat - held;
      return { at: move(onBody.centre, onBody.across, across * width), across, level, flat };
    },
  };
}

/** Rows alone place the trunk; the yoke is then drawn onto this body's neck and shoulders. */
export function placeTrunk(
  body: Figure,
  garment: UpperGarment,
  profile: ProfileRow[],
  shoulders: Pair<Shoulder>,
  { zoom, neckLevel }: UpperSize,
): Placement {
  const [armpit] = profile;
  const neckY = midpoint(...garment.neck.sides).y;
  const tips = bothSides((side) => shoulders[side].top[shoulders[side].top.length - 1]);
  const yoke: ProfileRow = garment.sleeves
    ? {
        source: {
          y: neckY,
          centre: midpoint(...garment.shoulders).x,
          halfWidth: distance(...garment.shoulders) / 2,
        },
        level: neckLevel,
        halfWidth: distance(...tips) / 2,
      }
    : {
        ...armpit,
        source: { ...armpit.source, y: neckY },
        level: neckLevel,
        halfWidth: armpit.halfWidth * 1.02,
      };
  const byRows = placeByRows(body, [yoke, ...profile], zoom);

  const pins: Pin[] = [
    ...(garment.sleeves ? SIDES.map((side) => ({ at: garment.shoulders[side], value: tips[side] })) : []),
    ...neckPins(body, garment, shoulders, zoom),
  ].map(({ at, value }) => ({ at, value: subtract(value, byRows.place(at).at) }));
  const stillBelow =
    Math.max(armpit.source.y, ...garment.neck.opening.map(({ y }) => y)) + 0.6 * garment.halfChest;
  const still = [
    ...[-1, 1].map((across) => byRows.sourceAt(across, armpit.source.y)),
    ...linspace(-1, 1, 4).map((across) => byRows.sourceAt(across, stillBelow)),
  ];
  const pull = thinPlateSpline([...pins, ...still.map((at) => ({ at, value: point(0, 0) }))], STIFFNESS);

  return {
    sourceAt: byRows.sourceAt,
    place(source) {
      const placed = byRows.place(source);
      if (source.y >= stillBelow) return placed;
      const at = add(placed.at, pull(source));
      return { ...placed, at, level: placed.level < 0.1 ? levelNearShoulders(body, at) : placed.level };
    },
  };
}

/** In body units, by level: how far each front edge of an open garment falls from the middle. */
const OPEN_GAP = { levels: [-0.2, -0.02, 0.3, 0.9, 2], gaps: [0.05, 0.075, 0.07, 0.115, 0.19] };

/** Each front edge wanders a little, and not as the other does. */
const FRONT_SWAY = 0.018;

/** Slides both fronts towards their side seams. */
export function wornOpen(body: Figure, closed: Placement): Placement {
  return {
    sourceAt: closed.sourceAt,
    place(source) {
      const placed = closed.place(source);
      const sway =
        FRONT_SWAY *
        (Math.sin(5 * placed.level + Math.sign(placed.flat)) +
          0.3 * Math.sin(17 * placed.level - Math.sign(placed.flat))) *
        smoothstep(0, 0.3, placed.level);
      const gap = (interpolate(placed.level, OPEN_GAP.levels, OPEN_GAP.gaps) + sway) * body.unit;
      const shift =
        Math.sign(placed.flat) * gap * Math.max(0, 1 - Math.abs(wrap(clamp(placed.flat, -1, 1), 1.25)));
      return { ...placed, at: move(placed.at, body.torso[0].across, shift) };
    },
  };
}
