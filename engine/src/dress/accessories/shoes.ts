import type { SkipReason } from '#contract';
import type { Figure, Foot } from '../../body/types.ts';
import type { Accessory, Shoe } from '../../garment/types.ts';
import {
  blurSeries,
  clamp,
  direction,
  distance,
  interpolate,
  lerp,
  linspace,
  mix,
  move,
  perpendicular,
  point,
  scale,
  smoothstep,
  type Point,
} from '../../geometry/index.ts';
import { newPlane } from '../../image/index.ts';
import { clothEnd } from '../fit/hem.ts';
import type { Part } from '../part.ts';
import { shadingMap } from '../shade/lighting.ts';

/*
 * A shoe is seldom photographed from the angle at which the foot stands. So its picture is wrapped around a
 * last, a row of arches from heel to toe, and the last is turned as the foot is.
 */

// Rings crowd at both ends, where the last turns fastest.
const RINGS = linspace(0, Math.PI, 28).map((angle) => (1 - Math.cos(angle)) / 2);
// Each flank goes a little over the top, so that no seam opens there.
const ARCH = linspace(0, 0.62 * Math.PI, 10);
/** By share of the length from the heel: the last's half width and height, as shares of its length. */
const LAST = {
  stops: [0, 0.04, 0.15, 0.35, 0.5, 0.68, 0.85, 0.94, 0.985, 1],
  halfWidth: [0.02, 0.09, 0.13, 0.145, 0.165, 0.185, 0.165, 0.12, 0.065, 0],
  height: [0.3, 0.32, 0.31, 0.35, 0.3, 0.21, 0.16, 0.13, 0.1, 0.06],
};
/** In body units. */
const SHOE_LENGTH = 0.5;
const HEEL_TO_SOLE = 0.035;
const BOOT_SHAFT = 1.5;
/** How much a step towards the camera moves down the picture. */
const GROUND_TILT = 0.36;
/** Open shoes would need a bare foot drawn inside them. */
const OPEN_SHOES = ['sandals', 'heels'];

/** Where a point of the last is in the shoe's picture. `rise` is 0 at the sole and 1 on top. */
type Unwrap = (ring: number, rise: number, flank: number) => Point;

function unwrapShoe({ cloth, heel, toe, view }: Shoe): Unwrap {
  const normal = perpendicular(direction(heel, toe));
  const up = view === 'side' && normal.y > 0 ? scale(normal, -1) : normal;
  // From above, the heel half shows the insole, so the whole last takes its cloth from the front half.
  const spine = RINGS.map((share) => mix(heel, toe, lerp(view === 'side' ? 0.04 : 0.5, 0.94, share)));
  const [above, below] = [up, scale(up, -1)].map((heading) =>
    blurSeries(
      spine.map((at) => clothEnd(cloth, at, heading, distance(heel, toe)) - 2),
      0.8,
    ),
  );
  return (ring, rise, flank) =>
    move(
      spine[ring],
      up,
      view === 'side'
        ? lerp(-below[ring], above[ring], rise)
        : lerp(flank > 0 ? above[ring] : -below[ring], (above[ring] - below[ring]) / 2, rise),
    );
}

/** The far flank, then the near one. */
function shapeLast(body: Figure, { ankle, heel, toe }: Foot, shoe: Shoe, shaft: number): Part[] {
  const length = SHOE_LENGTH * body.unit;
  const sideways = clamp((1.25 * (toe.x - heel.x)) / length, -0.98, 0.98);
  const towards = Math.sqrt(1 - sideways ** 2);
  const forward = point(sideways, GROUND_TILT * towards);
  const lateral = point(towards, -GROUND_TILT * sideways);
  const soleY = Math.max(
    toe.y + HEEL_TO_SOLE * body.unit,
    heel.y + HEEL_TO_SOLE * body.unit + 0.7 * forward.y * length,
  );
  const start = point(ankle.x - 0.24 * forward.x * length, soleY - forward.y * length);
  // Whatever the foot does, the shoe reaches up to the ankle.
  const collar = clamp((start.y - ankle.y) / (0.3 * length), shaft, 2);
  const unwrap = unwrapShoe(shoe);

  return (sideways > 0 ? [1, -1] : [-1, 1]).map((flank) => ({
    cloth: shoe.cloth,
    mesh: RINGS.map((share, ring) => {
      const [halfWidth, height] = [LAST.halfWidth, LAST.height].map(
        (sizes) => interpolate(share, LAST.stops, sizes) * length,
      );
      const tall = height * interpolate(share, [0.35, 0.6], [collar, 1]);
      return ARCH.map((angle) => {
        const onSole = move(
          move(start, forward, share * length),
          lateral,
          flank * halfWidth * Math.sign(Math.cos(angle)) * Math.abs(Math.cos(angle)) ** 0.6,
        );
        const rise = Math.sin(angle);
        return {
          at: point(onSole.x, onSole.y - tall * rise),
          source: unwrap(ring, rise, flank),
          across: 2 * rise - 1,
          along: share,
        };
      });
    }),
    shading: shadingMap(
      { width: 8, height: 8 },
      (across, along) => 0.12 * across + 0.5 * (along - 0.8) * towards - 0.7 * smoothstep(-0.7, -1, across),
    ),
    creases: newPlane({ width: 1, height: 1 }),
    borrowsFrom: [],
  }));
}

export function placeShoes(body: Figure, { type, shoes = [] }: Accessory): Part[] | SkipReason {
  if (OPEN_SHOES.includes(type) || !shoes.length) return 'not_wearable';
  if (body.feet.some(({ toe }) => toe.y >= body.height)) return 'wrong_view';
  const shoe = shoes.reduce((a, b) => (distance(a.heel, a.toe) >= distance(b.heel, b.toe) ? a : b));
  return body.feet
    .toSorted((a, b) => a.toe.y - b.toe.y)
    .flatMap((foot) => shapeLast(body, foot, shoe, type === 'boots' ? BOOT_SHAFT : 1));
}
