import {
  direction,
  dot,
  midpoint,
  mix,
  move,
  perpendicular,
  SIDE_SIGN,
  subtract,
  type Point,
} from '../../geometry/index.ts';
import type { Mask, Pixels, Triple } from '../../image/index.ts';
import { CLOTHES, GARMENTS } from '../labels.ts';
import { pointsNear } from '../measure/nearby.ts';
import type { Skeleton } from '../pose/skeleton.ts';
import { Label } from '../types.ts';
import { colorAt, medianColor, paletteGap } from './colors.ts';

/** In body units; depths are below the mouth. */
const PATCH = 0.03;
const CHIN_DEPTH = 0.065;
const MOUSTACHE = 0.02;
const SIDEBURNS = 0.08;
const LONGEST = 0.26;
const HALF_WIDTH = 0.135;
/** A chin this much darker than the cheeks, or this much less red, has a beard on it. */
const BEARD_DARKNESS = 0.5;
const BEARD_GREYNESS = 0.45;
/** In bytes. */
const SAME_BEARD = 45;
/** The beard goes on for as long as this share of a patch looks like it. */
const MOSTLY = 0.6;

const redness = ([red, , blue]: Triple) => (red - blue) / (red + blue + 20);

/** The parser calls beards skin or clothes, and a neckline would cover them. This relabels them, in place, as hair. */
export function markBeard(photo: Pixels, labels: Mask, { eyes, mouth, unit }: Skeleton): void {
  const lips = midpoint(...mouth);
  const down = direction(midpoint(...eyes), lips);
  const anything = [Label.skin, Label.hair, Label.accessory, ...CLOTHES];
  const patch = (depth: number, wanted = anything) =>
    pointsNear(labels, wanted, move(lips, down, depth * unit), PATCH * unit);
  const cheeks = eyes.flatMap((eye, side) =>
    pointsNear(labels, [Label.skin], mix(eye, mouth[side], 0.5), PATCH * unit),
  );
  const cheek = medianColor(photo, cheeks);
  const bearded = (depth: number, wanted: number[]): Point[] | null => {
    const points = patch(depth, wanted);
    const color = medianColor(photo, points);
    const isUnlike = color[0] < BEARD_DARKNESS * cheek[0] || redness(color) < BEARD_GREYNESS * redness(cheek);
    return isUnlike && points.length >= MOSTLY * patch(depth).length ? points : null;
  };
  // A beard over a scarf may be taken for it whole, and then only the moustache tells.
  const onFace = [Label.skin, Label.hair];
  const chin = bearded(CHIN_DEPTH, bearded(-MOUSTACHE, onFace) ? anything : onFace);
  if (!chin) return;

  const chest = SIDE_SIGN.flatMap((sign) =>
    pointsNear(
      labels,
      GARMENTS,
      move(move(lips, down, 0.33 * unit), perpendicular(down), 0.1 * sign * unit),
      0.08 * unit,
    ),
  );
  const [toBeard, toSkin, toClothes] = [chin, cheeks, chest].map((points) => paletteGap(photo, points));
  const isBeard = (at: Point) => {
    const color = colorAt(photo, at);
    return toBeard(color) < Math.min(toSkin(color), 0.8 * toClothes(color));
  };
  const continues = (points: Point[]) => points.filter(isBeard).length > MOSTLY * points.length;
  let length = CHIN_DEPTH;
  while (length < LONGEST && continues(patch(length + PATCH / 2))) length += PATCH / 2;
  length += 0.8 * PATCH;

  for (const at of pointsNear(labels, anything, lips, Math.max(length, HALF_WIDTH) * unit)) {
    const depth = dot(subtract(at, lips), down) / unit;
    const spread = Math.hypot(
      Math.max(0, depth) / length,
      dot(subtract(at, lips), perpendicular(down)) / unit / HALF_WIDTH,
    );
    const [index, color] = [at.y * labels.width + at.x, colorAt(photo, at)];
    const highest = CLOTHES.includes(labels.data[index]) ? -SIDEBURNS : 0;
    // On cloth of its own colour, it still covers the jaw.
    const isWithin =
      spread < 0.72 ||
      isBeard(at) ||
      (depth < CHIN_DEPTH + PATCH && toBeard(color) < Math.min(SAME_BEARD, toSkin(color)));
    if (depth > highest && spread < 1 && isWithin) labels.data[index] = Label.hair;
  }
}
