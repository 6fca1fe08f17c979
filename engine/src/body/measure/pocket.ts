import {
  argMax,
  argMin,
  bothSides,
  centroid,
  clamp,
  direction,
  distance,
  dot,
  subtract,
  linspace,
  mean,
  median,
  move,
  SIDE_SIGN,
  perpendicular,
  quantile,
  scale,
  type Point,
} from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { armLabel, ARMS, BOTTOMS, labelAt, reach } from '../labels.ts';
import { Label, type Arm } from '../types.ts';
import { headingOf, pastWrist } from './hand.ts';
import { bareCount, bendTowards, endOf } from './limb.ts';
import { pointsNear } from './nearby.ts';

/** In body units past the wrist: a pocket's mouth lies between these. */
const MOUTH = { nearest: -0.13, farthest: 0.165, halfWidth: 0.075 };
/** In body units: the lines along the forearm that are followed to their ends. */
const LANES = linspace(-0.045, 0.045, 7);
/** In body units from the wrist, and square body units: a hand with this much skin so far out is whole. */
const FINGERS = { from: 0.165, reach: 0.3, area: 0.0065 };
/** As a multiple of the wrist's radius. */
const BACK_OF_HAND = 1.2;
const BEYOND_MOUTH = 0.04;
const FEWEST_LANES = { bare: 2, covered: 3 };
/** In body units: a sleeve stands off its arm, which may be moved this far inwards to enter the pocket. */
const FARTHEST_SHIFT = 0.07;
/** The downward part of a forearm's direction. */
const HANGING = 0.65;
/** How much further down a mouth lies for each step outwards. */
const SLANT = { least: -0.2, usual: 0.55, most: 1.2 };

const SLEEVE: number[] = [Label.top, Label.outer, Label.belt];

type Ending = { aside: number; past: number };

function slantOf(endings: Ending[]): number {
  const slopes = endings.flatMap((from, index) =>
    endings.slice(index + 1).map((to) => (to.past - from.past) / (to.aside - from.aside)),
  );
  return clamp(median(slopes), SLANT.least, SLANT.most);
}

/** The arm with the mouth of the pocket that it goes into, if it does. `waist` is a height. */
export function intoPocket(labels: Mask, arm: Arm, waist: number, unit: number): Arm | undefined {
  const [wrist, heading] = [endOf(arm).centre, headingOf(arm)];
  if (heading.y < HANGING || wrist.y < waist) return undefined;
  const outward = scale(perpendicular(heading), SIDE_SIGN[arm.side]);
  const placeOf = (aside: number, past: number) =>
    move(move(wrist, outward, aside * unit), heading, past * unit);
  const skin = [armLabel(arm.side), Label.accessory];
  const isSkinAt = (aside: number, past: number) => skin.includes(labelAt(labels, placeOf(aside, past)));
  const fingers = pointsNear(labels, ARMS, wrist, FINGERS.reach * unit).filter(
    (at) => distance(at, wrist) > FINGERS.from * unit && dot(subtract(at, wrist), heading) > 0,
  );
  if (fingers.length > FINGERS.area * unit ** 2) return undefined;

  const endings = LANES.flatMap((aside) => {
    const from = linspace(MOUTH.farthest, MOUTH.nearest, 30).find((past) => isSkinAt(aside, past));
    const start = from ?? MOUTH.nearest;
    const through = from === undefined ? SLEEVE : skin;
    const { length, stop } = reach(
      labels,
      through,
      placeOf(aside, start),
      heading,
      (MOUTH.farthest - start) * unit,
    );
    const past = start + length / unit;
    const into = labelAt(labels, placeOf(aside, past + BEYOND_MOUTH / 2));
    const isBare = from !== undefined;
    const goesIn =
      stop !== null && past > MOUTH.nearest && (BOTTOMS.includes(into) || (isBare && into === Label.outer));
    return goesIn ? [{ aside, past, isBare, into }] : [];
  });
  const bare = endings.filter(({ isBare }) => isBare);
  const isBare = bare.length >= FEWEST_LANES.bare;
  if (!isBare && endings.length < FEWEST_LANES.covered) return undefined;
  const hidden = { ...arm, handVisible: false, handDrawn: true };
  // A coat takes its pockets along.
  if (bare.filter(({ into }) => into === Label.outer).length > bare.length / 2) return hidden;
  // A sleeve's end cannot be told from the top's hem, and says nothing of the slant.
  const slant = isBare ? slantOf(bare) : SLANT.usual;
  const middle = mean((isBare ? bare : endings).map(({ aside, past }) => past - slant * aside));
  const isBacked = (shift: number) =>
    BOTTOMS.includes(labelAt(labels, placeOf(LANES[LANES.length - 1] - shift, middle + BEYOND_MOUTH)));
  const shift = isBare ? 0 : linspace(0, FARTHEST_SHIFT, 15).find(isBacked);
  if (shift === undefined) return undefined;
  const end = (aside: number) => placeOf(aside - shift, middle + slant * aside);
  const { radius } = endOf(arm);
  const centre = placeOf(-shift, Math.max(0, middle) + radius / unit);
  return {
    knuckles: bareCount(arm, 1.7, 2) ? undefined : { centre, radius: BACK_OF_HAND * radius },
    ...bendTowards(hidden, scale(outward, -shift * unit)),
    pocket: [end(-MOUTH.halfWidth), end(MOUTH.halfWidth)],
  };
}

/** In body units, and square body units: where the wrist of such a hand is below the waist, and how much of it shows. */
const HALF_IN = { highest: -0.1, lowest: 0.07, area: 0.04, tip: 0.05, probe: 0.07 };
/** The share of its far end that has bottoms beyond it. */
const ENDS_IN_BOTTOMS = 0.5;

/** The same for a hand of which only the fingers are in. It is small, rests higher than one that hangs, and ends at the bottoms. */
export function fingersIntoPocket(labels: Mask, arm: Arm, waist: number, unit: number): Arm | undefined {
  const wrist = endOf(arm).centre;
  const drop = (wrist.y - waist) / unit;
  if (headingOf(arm).y < HANGING || drop < HALF_IN.highest || drop > HALF_IN.lowest) return undefined;
  const hand = pastWrist(labels, arm, [armLabel(arm.side)], FINGERS.reach, unit);
  const length = quantile(
    hand.map((at) => distance(at, wrist) / unit),
    0.99,
  );
  if (!(length > FINGERS.from) || hand.length > HALF_IN.area * unit ** 2) return undefined;
  // The lowest part, since a thumb that stays outside may reach further.
  const tip = hand.filter(({ y }) => y > hand[hand.length - 1].y - HALF_IN.tip * unit);
  const heading = direction(wrist, centroid(tip));
  const isBefore = (gap: number) => (at: Point) =>
    BOTTOMS.includes(labelAt(labels, move(at, heading, gap * unit)));
  const rim = hand.filter(isBefore(BEYOND_MOUTH / 2));
  if (!rim.length || tip.filter(isBefore(HALF_IN.probe)).length < ENDS_IN_BOTTOMS * tip.length)
    return undefined;
  // Clasped hands hide each other's fingers.
  if (pointsNear(labels, [ARMS[1 - arm.side]], centroid(tip), 2 * HALF_IN.probe * unit).length)
    return undefined;
  const outward = scale(perpendicular(heading), SIDE_SIGN[arm.side]);
  const asides = rim.map((at) => dot(at, outward));
  const along = direction(rim[argMin(asides)], rim[argMax(asides)]);
  const middle = move(centroid(rim), heading, (BEYOND_MOUTH / 4) * unit);
  const pocket = bothSides((end) => move(middle, along, SIDE_SIGN[end] * MOUTH.halfWidth * unit));
  return { ...arm, handVisible: false, handDrawn: true, pocket };
}
