import {
  add,
  clamp,
  direction,
  distance,
  dot,
  midpoint,
  move,
  perpendicular,
  point,
  scale,
  subtract,
  unit as normalised,
  type Point,
} from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { HEADWEAR, reach } from '../labels.ts';
import type { Skeleton } from '../pose/skeleton.ts';
import { Label, type Head } from '../types.ts';

/** In body units. */
const MOUTH_TO_CHIN = [0.075, 0.11];
const EYES_TO_CROWN = [0.18, 0.45];
const SKULL_HALF_WIDTH = [0.125, 0.17];

const plain = ({ x, y }: Point): Point => point(x, y);

export function measureHead(labels: Mask, { eyes, ears, mouth, nose, unit }: Skeleton): Head {
  const within = (length: number, [least, most]: number[]) => clamp(length, least * unit, most * unit);
  const [betweenEyes, betweenEars, lips] = [midpoint(...eyes), midpoint(...ears), midpoint(...mouth)];
  const down = normalised(add(direction(betweenEyes, lips), point(0, 1)));
  const across = perpendicular(down);
  const centre = move(betweenEars, down, dot(subtract(betweenEyes, betweenEars), down));
  const toCrown = reach(
    labels,
    [Label.skin, Label.accessory, Label.scarf, ...HEADWEAR],
    centre,
    scale(down, -1),
    unit,
  ).length;
  const noseOffset = dot(subtract(nose, betweenEars), across);
  const halfEars = distance(...ears) / 2;
  // A collar that the chin sinks into is no part of the face.
  const toCollar = reach(labels, [Label.skin, Label.accessory, ...HEADWEAR], lips, down, unit).length;
  const toChin = within(0.72 * distance(betweenEyes, lips), MOUTH_TO_CHIN);
  return {
    centre,
    crown: move(centre, down, -within(toCrown, EYES_TO_CROWN)),
    chin: move(lips, down, clamp(toCollar, 0.7 * toChin, toChin)),
    nose: plain(nose),
    eyes: [plain(eyes[0]), plain(eyes[1])],
    ears: [plain(ears[0]), plain(ears[1])],
    halfWidth: within(Math.hypot(halfEars, 0.7 * noseOffset), SKULL_HALF_WIDTH),
    // The nose stands about 1.4 half-widths in front of the ears.
    yaw: Math.atan2(noseOffset / 1.4, halfEars),
  };
}
