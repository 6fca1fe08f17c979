import { direction, median, midpoint, mix, move, type Point } from '../../geometry/index.ts';
import type { Mask, Pixels, Triple } from '../../image/index.ts';
import { pointsNear } from '../measure/nearby.ts';
import type { Skeleton } from '../pose/skeleton.ts';
import { Label } from '../types.ts';

/** In body units. */
const BEARD = { reach: 0.14, halfWidth: 0.11, drop: 0.1, patch: 0.03 };
/** A chin this much darker than the cheeks, or this much less red, has a beard on it. */
const BEARD_DARKNESS = 0.5;
const BEARD_GREYNESS = 0.45;

const colorAt = ({ width, data }: Pixels, { x, y }: Point): Triple => {
  const byte = 3 * (y * width + x);
  return [data[byte], data[byte + 1], data[byte + 2]];
};

function medianColor(photo: Pixels, points: Point[]): Triple {
  const channel = (index: number) => median(points.map((at) => colorAt(photo, at)[index]));
  return [channel(0), channel(1), channel(2)];
}

const difference = (a: Triple, b: Triple) => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
const redness = ([red, , blue]: Triple) => (red - blue) / (red + blue + 20);

/** The parser calls beards skin, and a neckline would cover that. This relabels them, in place, as hair. */
export function markBeard(photo: Pixels, labels: Mask, { eyes, mouth, unit }: Skeleton): void {
  const lips = midpoint(...mouth);
  const down = direction(midpoint(...eyes), lips);
  const patch = (centre: Point) => pointsNear(labels, [Label.skin, Label.hair], centre, BEARD.patch * unit);
  const cheeks = medianColor(
    photo,
    eyes.flatMap((eye, side) => patch(mix(eye, mouth[side], 0.5))),
  );
  const chin = medianColor(photo, patch(move(lips, down, 0.065 * unit)));
  const isBearded = chin[0] < BEARD_DARKNESS * cheeks[0] || redness(chin) < BEARD_GREYNESS * redness(cheeks);
  if (!isBearded) return;
  const centre = move(lips, down, BEARD.drop * unit);
  for (const at of pointsNear(labels, [Label.skin], centre, BEARD.reach * unit)) {
    const color = colorAt(photo, at);
    const isHair =
      difference(color, chin) < difference(color, cheeks) ||
      redness(color) < BEARD_GREYNESS * redness(cheeks);
    if (isHair && Math.abs(at.x - centre.x) < BEARD.halfWidth * unit)
      labels.data[at.y * labels.width + at.x] = Label.hair;
  }
}
