import {
  blurSeries,
  bothSides,
  centroid,
  clamp,
  lerp,
  linspace,
  mix,
  move,
  point,
  quantile,
  SIDE_SIGN,
  SIDES,
  smoothstep,
  sum,
  valueAt,
  type Pair,
  type Point,
  type Side,
} from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { GARMENTS, legLabel, LEGS, reach } from '../labels.ts';
import type { Skeleton } from '../pose/skeleton.ts';
import { Label, SECTIONS_PER_BONE, type Limb, type TorsoRow } from '../types.ts';
import { SMALLEST_SHOE } from './feet.ts';
import {
  ALONG_LIMB,
  bareCount,
  bendTowards,
  endOf,
  limbProfile,
  measureLimbs,
  type LimbGuess,
} from './limb.ts';
import { pointsNear } from './nearby.ts';

/** An average leg's radius, and the half-width of the hips above it, in body units. */
const LEG_RADII = limbProfile(
  [0, 0.3, 0.6, 0.9, 1.08, 1.32, 1.6, 1.85, 2],
  [0.17, 0.156, 0.131, 0.104, 0.097, 0.108, 0.084, 0.054, 0.058],
);
/** How far the muscles put its middle outside the bone. */
const LEG_BULGES = limbProfile([0, 0.5, 0.9, 1.3, 1.7, 2], [0, 0, -0.007, 0.018, 0.012, 0]);
/** What a turn of the leg adds to that, for each unit by which the toes lie outside the heel: the calf is at the back. */
const TURNED_BULGES = limbProfile([0, 0.8, 1, 1.35, 1.7, 2], [0, 0.03, 0, -0.085, -0.045, 0]);
const TURNED_KNEE = 0.17;
/** How fast each section grows with the build. */
const FLESHINESS = limbProfile([0, 0.7, 1.3, 2], [1, 1, 0.95, 0.7]);
const USUAL_HIP = 0.345;
/** The width of cloth across the knee at which its place becomes a guess. */
const HIDDEN_KNEE = { from: 0.38, to: 0.66 };
const THIGH_SHARE = 0.52;
const SHOE_SEARCH = 0.16;
const SHOE_HALF_WIDTH = 0.12;
const SHOE_OPENING = 0.06;
const FARTHEST_SHIFT = 0.08;
/** Along the leg, and in body units. */
const THIGHS_PART = [0.15, 1.05] as const;
const MOST_FILLING = 0.04;
const CALF_SHARES = linspace(0, 0.65, 12);

export function measureLegs(labels: Mask, skeleton: Skeleton, hips: TorsoRow, build: number): Pair<Limb> {
  const legs = measureLimbs(
    labels,
    bothSides((side) => guessLeg(labels, skeleton, side, hips, build)),
  );
  return bothSides((side) => {
    const leg = withInnerThigh(legs[side], legs[1 - side], skeleton.unit);
    return bareCount(leg, 1.45, 1.8) ? leg : joinShoe(leg, labels, skeleton.unit);
  });
}

/** However wide the hips and the stance, thighs meet at the top. Where no outline shows, this fills them out to do so. */
function withInnerThigh(leg: Limb, other: Limb, unit: number): Limb {
  const gaps = leg.sections.map(({ centre, radius }, index) => {
    const facing = other.sections[index];
    return SIDE_SIGN[leg.side] * (centre.x - facing.centre.x) - radius - facing.radius;
  });
  const lacking = leg.sections.map(({ bare, radius, wornInner }, index) => {
    const along = ALONG_LIMB[index];
    if (bare || along >= 1) return 0;
    const widest = Math.max(0, gaps[SECTIONS_PER_BONE]) * smoothstep(...THIGHS_PART, along);
    return clamp(
      Math.min((gaps[index] - widest) / 2, (wornInner ?? Infinity) - radius),
      0,
      MOST_FILLING * unit,
    );
  });
  const sections = blurSeries(lacking, 2).map((added, index) => {
    const { centre, outward, radius, wornInner, wornOuter } = leg.sections[index];
    return {
      ...leg.sections[index],
      centre: move(centre, outward, -added / 2),
      radius: radius + added / 2,
      wornInner: wornInner && wornInner - added / 2,
      wornOuter: wornOuter && wornOuter + added / 2,
    };
  });
  return { ...leg, sections };
}

/** How many times as thick as average the legs are at most, by their outline at the knee and calf. Infinity where none shows. */
export function stoutestLegs(labels: Mask, { knees, ankles, unit }: Skeleton): number {
  const girths = SIDES.flatMap((side) =>
    CALF_SHARES.flatMap((share) => {
      const at = mix(knees[side], ankles[side], share);
      const walks = SIDE_SIGN.map((sign) =>
        reach(labels, [Label.legwear, Label.shoes, ...LEGS], at, point(sign, 0), unit),
      );
      const usual = 2 * unit * valueAt(LEG_RADII, SECTIONS_PER_BONE * (1 + share));
      const width = sum(walks.map(({ length }) => length));
      return width && walks.every(({ stop }) => stop === Label.background) ? [width / usual] : [];
    }),
  );
  return girths.length < CALF_SHARES.length / 3 ? Infinity : quantile(girths, 0.3);
}

function guessLeg(labels: Mask, skeleton: Skeleton, side: Side, hips: TorsoRow, build: number): LimbGuess {
  const { knees, ankles, heels, toes, unit } = skeleton;
  const turn = toes[side].x - heels[side].x;
  const girth = clamp(lerp(hips.halfWidth / (USUAL_HIP * unit), build, 0.5), 0.96, 1.5);
  const radii = LEG_RADII.map((radius, index) => radius * unit * girth ** FLESHINESS[index]);
  const root = move(
    hips.centre,
    hips.across,
    SIDE_SIGN[side] * Math.max(hips.halfWidth - radii[0], 0.8 * radii[0]),
  );
  const straight = move(mix(root, ankles[side], THIGH_SHARE), point(1, 0), TURNED_KNEE * turn);
  return {
    side,
    joints: [root, likelyKnee(labels, knees[side], straight, unit), ankles[side]],
    radii,
    bulges: LEG_BULGES.map((bulge, index) => bulge * unit + TURNED_BULGES[index] * SIDE_SIGN[side] * turn),
    skin: [legLabel(side)],
    covering: [Label.legwear, Label.shoes, ...LEGS],
  };
}

/** Under a skirt or wide trousers the pose network only guesses, and people mostly stand with straight legs. */
function likelyKnee(labels: Mask, knee: Point, straight: Point, unit: number): Point {
  const width = sum(SIDE_SIGN.map((sign) => reach(labels, GARMENTS, knee, point(sign, 0), unit).length));
  return mix(knee, straight, 0.7 * smoothstep(HIDDEN_KNEE.from * unit, HIDDEN_KNEE.to * unit, width));
}

/** A covered leg must end in the opening of its shoe. */
function joinShoe(leg: Limb, labels: Mask, unit: number): Limb {
  const ankle = endOf(leg).centre;
  const shoe = pointsNear(labels, [Label.shoes, legLabel(leg.side)], ankle, SHOE_SEARCH * unit).filter(
    ({ x }) => Math.abs(x - ankle.x) < SHOE_HALF_WIDTH * unit,
  );
  if (shoe.length < SMALLEST_SHOE * unit ** 2) return leg;
  // The very top is often one corner, beside a slanted hem.
  const lowest = Math.max(shoe[0].y + SHOE_OPENING * unit, ankle.y);
  const opening = centroid(shoe.filter(({ y }) => y < lowest));
  return bendTowards(
    leg,
    point(clamp(opening.x - ankle.x, -FARTHEST_SHIFT * unit, FARTHEST_SHIFT * unit), 0),
  );
}
