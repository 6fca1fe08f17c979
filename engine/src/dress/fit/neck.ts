import type { Figure } from '../../body/types.ts';
import type { NeckStyle, UpperGarment } from '../../garment/types.ts';
import {
  SIDES,
  bothSides,
  clamp,
  distance,
  lerp,
  mix,
  move,
  point,
  subtract,
  type Pair,
  type Pin,
  type Point,
} from '../../geometry/index.ts';
import { rowAt } from './anatomy.ts';
import { fromNeckAxis, onShoulder, type Shoulder } from './shoulder.ts';

type Sit = {
  /** In half widths of the neck: the range in which the shoulder seams meet it. */
  rest: Pair<number>;
  /** In body units: the range of the opening's ends above the seams, and of its lowest point below them. */
  rise: Pair<number>;
  depth: Pair<number>;
};

const SITS: Record<NeckStyle, Sit> = {
  crew: { rest: [1.2, 1.4], rise: [0, 0.015], depth: [0.095, 0.17] },
  v: { rest: [1.2, 1.5], rise: [0, 0.015], depth: [0.13, 0.34] },
  wide: { rest: [1.3, 2.3], rise: [0, 0.01], depth: [0.1, 0.36] },
  collar: { rest: [1.3, 1.5], rise: [0.03, 0.055], depth: [0.085, 0.3] },
  roll: { rest: [1.25, 1.4], rise: [0.06, 0.1], depth: [-0.04, 0.08] },
  hood: { rest: [1.5, 1.8], rise: [0.06, 0.11], depth: [0.07, 0.17] },
};
/** A lapel opens far lower than a shirt's collar, since there is a top under it. */
const DEEPEST_LAPEL = 0.6;
/** How far along the shoulder a strap or a wide neck may slip. */
const FURTHEST_REST = { sleeved: 0.62, sleeveless: 0.42 };

const PINNED = [0, 0.12, 0.25, 0.38, 0.5, 0.62, 0.75, 0.88, 1];
/** How far an opening's two halves are made alike, and a ribbed one is made round. */
const EVENING = { mirrored: 0.45, round: 0.7 };

/**
 * An opening lies as it fell, and a neck pulls it into shape. Points run from -0.5 to 0.5 across it, and from 0 to 1
 * down it.
 */
function evened(style: NeckStyle, shape: Point[]): Point[] {
  return shape.map((at, index) => {
    const twin = shape[shape.length - 1 - index];
    const even = mix(at, point(-twin.x, twin.y), EVENING.mirrored);
    if (style !== 'crew' && style !== 'roll') return even;
    return point(even.x, lerp(even.y, Math.max(0, 1 - 4 * even.x ** 2) ** 0.7, EVENING.round));
  });
}

/** Pins the garment's neck to the wearer's: `value` is where each point of the garment goes. */
export function neckPins(
  body: Figure,
  garment: UpperGarment,
  shoulders: Pair<Shoulder>,
  zoom: number,
): Pin[] {
  const { sides, opening, style } = garment.neck;
  const { up, halfWidth, base } = body.neck;
  const sit = SITS[style];
  const [least, most] = sit.rest.map((share) => share * halfWidth);
  const reaches = bothSides((side) => {
    const furthest = lerp(
      least,
      Math.abs(fromNeckAxis(body, shoulders[side].cap[0])),
      FURTHEST_REST[garment.sleeves ? 'sleeved' : 'sleeveless'],
    );
    const widest = garment.sleeves ? Math.min(most, furthest) : furthest;
    return clamp(0.45 * distance(...sides) * zoom, least, Math.max(least, widest));
  });
  const rests = bothSides((side) => onShoulder(body, shoulders[side], reaches[side]));

  const shareOf = ({ x }: Point) => (x - sides[0].x) / (sides[1].x - sides[0].x);
  const depthOf = (at: Point) => at.y - lerp(sides[0].y, sides[1].y, shareOf(at));
  const ends = [opening[0], opening[opening.length - 1]];
  const highest = (depthOf(ends[0]) + depthOf(ends[1])) / 2;
  const lowest = Math.max(highest + 1, ...opening.map(depthOf));
  const top = -body.unit * clamp((-highest * zoom) / body.unit, ...sit.rise);
  const deepest = garment.layer === 'outer' && style !== 'hood' ? DEEPEST_LAPEL : sit.depth[1];
  // An opening that is nearly shut is not pulled open much, since that would squash what lies under it.
  const own = (lowest * zoom) / body.unit;
  const bottom = body.unit * Math.min(clamp(own, sit.depth[0], deepest), own + 0.06);

  // The opening goes round the neck, however narrow or wide it lay.
  const span = shareOf(ends[1]) - shareOf(ends[0]);
  const snug = (2.1 * halfWidth) / distance(...rests);
  const wantedSpan = sit.rise[0] > 0 ? snug * (style === 'hood' ? 1.1 : 1) : Math.max(span, snug);
  const toChest = subtract(rowAt(body, 0.2).centre, move(base, up, -0.2 * body.torsoLength));
  const pinned = PINNED.map((share) => opening[Math.round(share * (opening.length - 1))]);
  const shape = evened(
    style,
    pinned.map((at) =>
      point((shareOf(at) - shareOf(ends[0])) / span - 0.5, (depthOf(at) - highest) / (lowest - highest)),
    ),
  );
  const along = pinned.map((at, index) => {
    const drop = lerp(top, bottom, shape[index].y);
    const across = 0.5 + shape[index].x * wantedSpan;
    const hung = move(mix(...rests, across), up, -drop);
    const turned = move(
      hung,
      body.torso[0].across,
      0.5 * Math.sin(body.yaw) * clamp(drop, 0, 0.2 * body.unit),
    );
    return { at, value: move(turned, toChest, clamp(drop / (0.35 * body.unit), 0, 1)) };
  });
  return [...SIDES.map((side) => ({ at: sides[side], value: rests[side] })), ...along];
}
