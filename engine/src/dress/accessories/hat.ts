import type { SkipReason } from '#contract';
import { pointsNear } from '../../body/measure/nearby.ts';
import { Label, type Body, type Figure } from '../../body/types.ts';
import { labelsOf } from '../../body/view.ts';
import type { Hat } from '../../garment/types.ts';
import {
  SIDE_SIGN,
  bothSides,
  clamp,
  direction,
  distance,
  dot,
  interpolate,
  lerp,
  linspace,
  midpoint,
  mix,
  move,
  perpendicular,
  point,
  scale,
  smoothstep,
  subtract,
  unit,
  add,
  type Pair,
  type Point,
} from '../../geometry/index.ts';
import { ray, withLabels } from '../../image/index.ts';
import { BLOCK_DEPTH, blockMarks, blockSheets, type HatStyle } from '../../solid/block.ts';
import { projection, type Camera, type Projection } from '../../solid/space.ts';
import { showsAt } from '../fit/worn.ts';
import { wear, type Worn } from './solid.ts';

/** `temples` are the ends of its band, and `overhang` is how far it shades the forehead, in half widths of the head. */
export type PlacedHat = Worn & { temples: Pair<Point>; overhang: number };

/** Radians. */
const MOST_YAW = 1;
/** A hat is worn tipped back, so it is seen from below. */
const PITCH: Record<HatStyle, number> = { cap: -0.04, knit: -0.34, bucket: -0.12, brimmed: -0.22 };
/** In half widths of the skull: the height of its front edge over the eyes. */
const ABOVE_EYES: Record<HatStyle, number> = { cap: 0.36, knit: 0.46, bucket: 0.3, brimmed: 0.46 };
const SAG: Record<HatStyle, number> = { cap: 0.36, knit: 0.24, bucket: 0.16, brimmed: 0.04 };
const OVERHANG: Record<HatStyle, number> = { cap: 0.42, knit: 0.15, bucket: 0.34, brimmed: 0.42 };
/** A worn peak is bent into an arch, and seems wider for being nearer the camera, as the crown seems lower. */
const PEAK = { curl: 0.2, flare: 0.06, crown: 0.88 };
const HAIR_WIDTHS = [1.08, 1.36] as const;
/** The skull lies behind the ears, so it moves away from the side that the face turns to. */
const BEHIND_EARS = 0.35;
/** In square half widths of the skull. */
const MOST_BELOW_EARS = 0.2;
/** In distances from nose to chin. */
const ABOVE_NOSE = 0.87;
/** How much of the eyes' tilt is believed, since they are only a few pixels apart. */
const TILT = 0.8;

function seat(body: Figure, { block }: Hat): Camera {
  const { centre, eyes, ears, nose, chin, halfWidth, yaw } = body.head;
  const level = unit(add(direction(...eyes), direction(...ears)));
  const roll = TILT * Math.atan2(level.y, level.x);
  const across = point(Math.cos(roll), Math.sin(roll));
  const up = perpendicular(across);
  const heightOf = (at: Point) => dot(subtract(at, centre), up);
  const head = withLabels(labelsOf(body), Label.hair, Label.skin, Label.glasses, Label.hat);
  const skull = move(centre, across, -BEHIND_EARS * Math.sin(yaw) * halfWidth);
  const brow = move(skull, up, 0.6 * halfWidth);
  const [left, right] = SIDE_SIGN.map((sign) =>
    clamp(
      ray(head, brow, scale(across, sign), 2 * halfWidth),
      HAIR_WIDTHS[0] * halfWidth,
      HAIR_WIDTHS[1] * halfWidth,
    ),
  );
  const camera = {
    yaw: 0.85 * yaw,
    pitch: PITCH[block.style],
    roll,
    zoom: 0.515 * (left + right),
    origin: point(0, 0),
  };
  // The middle of the face is the photo's own, so the hat stays above it.
  const edge = Math.max(
    heightOf(midpoint(...eyes)) + ABOVE_EYES[block.style] * halfWidth,
    heightOf(nose) + ABOVE_NOSE * distance(nose, chin),
  );
  const front = Math.min(...blockMarks(block).map((mark) => dot(projection(camera)(mark), up)));
  return { ...camera, origin: move(move(skull, across, (right - left) / 2), up, edge - front) };
}

/** Pulled onto a head, a hat comes down further at the ears than at the brow. */
const pulledDown =
  ({ block: { style, height } }: Hat, project: Projection): Projection =>
  ([x, y, z]) => {
    const back = interpolate(z / BLOCK_DEPTH, [-1, -0.1, 1], [-0.6, 1.05, 0]) * clamp(1 - y / height, 0, 1);
    const onPeak = style === 'cap' ? smoothstep(1, 1.5, Math.hypot(x, z / BLOCK_DEPTH)) : 0;
    return project([
      x * (1 + PEAK.flare * onPeak),
      (style === 'cap' ? PEAK.crown : 1) * y - SAG[style] * back - PEAK.curl * onPeak * x ** 2,
      z,
    ]);
  };

/** A head scarf, a hood or a floppy brim reaches below the ears, and what is under it is unknown. */
function isWrapped(body: Figure): boolean {
  const { centre, crown, chin, halfWidth } = body.head;
  const scalp = linspace(0.5, 0.9, 7).map((share) => mix(centre, crown, share));
  const low = pointsNear(labelsOf(body), [Label.hat], chin, 3 * halfWidth).filter(
    ({ y }) => y > midpoint(centre, chin).y,
  );
  return (
    showsAt(body, scalp, [Label.scarf, Label.outer, Label.top]) ||
    low.length > MOST_BELOW_EARS * halfWidth ** 2
  );
}

/** An old hat that is pulled down into the middle of the face cannot be taken off. */
function isPulledLow(body: Figure): boolean {
  const { nose, chin } = body.head;
  return showsAt(
    body,
    linspace(0.74, 0.8, 3).map((share) => mix(nose, chin, -share)),
    [Label.hat],
  );
}

export function placeHat(body: Body, hat: Hat): PlacedHat | SkipReason {
  if (isWrapped(body) || isPulledLow(body)) return 'no_room';
  if (Math.abs(body.head.yaw) > MOST_YAW) return 'wrong_view';
  const camera = seat(body, hat);
  const worn = wear(body.light, blockSheets(hat.block), hat.skins, pulledDown(hat, projection(camera)), {
    gloss: 6,
    isBefore: ({ depth }) => depth + 0.1 * camera.zoom,
    // The seam between a crown and its brim lies in shade.
    occlusion: (sheet, up) =>
      sheet ? lerp(0.55, 1.14, smoothstep(1, 0.6, up)) : lerp(0.6, 1, smoothstep(0, 0.14, up)),
  });
  const level = pulledDown(hat, projection({ ...camera, yaw: 0 }));
  return {
    ...worn,
    temples: bothSides((side) => level([SIDE_SIGN[side], 0, 0])),
    overhang: OVERHANG[hat.block.style],
  };
}
