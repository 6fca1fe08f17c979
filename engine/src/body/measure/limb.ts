import {
  add,
  arcLengths,
  blurSeries,
  bothSides,
  lerp,
  clamp,
  direction,
  distance,
  dot,
  interpolate,
  linspace,
  median,
  move,
  perpendicular,
  point,
  pointAt,
  scale,
  SIDE_SIGN,
  smoothLine,
  smoothSeries,
  smoothstep,
  tangents,
  type Pair,
  type Point,
  type Side,
} from '../../geometry/index.ts';
import type { Mask } from '../../image/index.ts';
import { LEGS, reach } from '../labels.ts';
import { Label, SECTIONS_PER_BONE, type Limb, type LimbSection } from '../types.ts';
import { smoothReadings, UNSEEN, type Reading } from './estimate.ts';

/** Where each section lies: 0 at the shoulder or hip, 1 at the elbow or knee, 2 at the wrist or ankle. */
export const ALONG_LIMB = linspace(0, 2, 2 * SECTIONS_PER_BONE + 1);

export const limbProfile = (stops: number[], values: number[]): number[] =>
  smoothSeries(
    ALONG_LIMB.map((along) => interpolate(along, stops, values)),
    1.1,
  );

export type LimbGuess = {
  side: Side;
  joints: [Point, Point, Point];
  /** At each section: the expected radius, and how far the middle is expected outside the bone. */
  radii: number[];
  bulges: number[];
  /** The labels of this limb's skin, and of everything that follows its shape. */
  skin: number[];
  covering: number[];
};

/** Distances from the bone to the outer and the inner edge; null where that edge does not show. */
type Edges = { outer: number | null; inner: number | null };
type Sighting = { worn: Edges; bare: { radius: number; offset: number } | null };
type Survey = { bone: Point[]; outwards: Point[]; sightings: Sighting[] };

/** All as multiples of the expected radius. */
const FARTHEST_EDGE = 2.3;
const BARE_RANGE = [0.62, 1.7];
const OVERLAPPED = 0.92;
const LOOSEST_FIT = 1.9;
/** Cloth that fits is this much wider than the limb inside it. */
const CLOTH_EASE = 1.08;
/** Nearer the trunk than this, a limb has no outline of its own. */
const FIRST_FREE = 0.25;
/** Past this, hands and feet widen the outline. */
const LAST_TELLING = 1.7;
/** With this many bare sections, they have half the say in the girth of the covered ones. */
const GIRTH_DOUBT = 8;
/** Cloth bunches at a bent joint, and its outline there is no guide. These are cosines of the bend. */
const BENT = [0.9, 0.6] as const;
/** Cloth that narrows from the calf to the shin as a limb does is tight, and shows a limb up to `most` times the guess. */
const TAPER = {
  stretches: [
    [1.15, 1.4],
    [1.6, 1.8],
  ],
  ratios: [1.22, 1.06],
  most: 1.15,
} as const;
const STEEPEST_TAPER = 0.2;
const JOINT_ROUNDING = 1.6;

/** A covered limb takes after the bare parts of the pair. */
export function measureLimbs(labels: Mask, guesses: Pair<LimbGuess>): Pair<Limb> {
  const surveys = bothSides((side) => survey(labels, guesses[side]));
  const ratios = surveys.flatMap(({ sightings }, side) =>
    sightings.flatMap(({ bare }, index) =>
      bare && ALONG_LIMB[index] < LAST_TELLING ? [bare.radius / guesses[side].radii[index]] : [],
    ),
  );
  const trust = ratios.length / (ratios.length + GIRTH_DOUBT);
  const girth = trust ? lerp(1, clamp(median(ratios), 0.88, 1.5), trust) : 1;
  return bothSides((side) => fitLimb(guesses[side], surveys[side], girth));
}

function survey(labels: Mask, guess: LimbGuess): Survey {
  const bone = smoothLine(
    ALONG_LIMB.map((along) => pointAt(guess.joints, along)),
    JOINT_ROUNDING,
  );
  const outwards = outwardsOf(bone, guess.side);
  const sightings = bone.map((at, index) => sight(labels, guess, at, outwards[index], index));
  sightings.forEach((sighting, index) => {
    if (!sightings[index - 1]?.bare && !sightings[index + 1]?.bare) sighting.bare = null;
  });
  return { bone, outwards, sightings };
}

function fitLimb(guess: LimbGuess, { bone, outwards, sightings }: Survey, girth: number): Limb {
  const radii = evenlyTapered(estimateRadii(sightings, guess.radii, girth), bone, sightings);
  const [root, joint, end] = guess.joints;
  const bend = smoothstep(...BENT, dot(direction(root, joint), direction(joint, end)));
  const readings = sightings.map((sighting, index) => {
    const { value, weight } = offsetReading(sighting, radii[index], guess.bulges[index]);
    const bunching = sighting.bare ? 0 : bend * smoothstep(0.6, 0.3, Math.abs(ALONG_LIMB[index] - 1));
    return { value: value * (1 - bunching), weight };
  });
  const [close, broad] = [smoothReadings(readings, 1.8, 0, 0.03), smoothReadings(readings, 4, 0, 0.05)];
  const nearSkin = blurSeries(
    sightings.map(({ bare }) => (bare ? 1 : 0)),
    2.5,
  );
  const offsets = guess.bulges.map(
    (bulge, index) => bulge + lerp(broad[index], close[index], Math.min(1, 3 * nearSkin[index])),
  );
  const centres = bone.map((at, index) => move(at, outwards[index], offsets[index]));
  const distances = arcLengths(centres);
  const sections = sightings.map(({ worn, bare }, index): LimbSection => ({
    centre: centres[index],
    outward: outwards[index],
    radius: radii[index],
    distance: distances[index],
    bare: bare !== null,
    wornOuter: worn.outer === null ? null : worn.outer - offsets[index],
    wornInner: worn.inner === null ? null : worn.inner + offsets[index],
  }));
  return { side: guess.side, sections };
}

const outwardsOf = (line: Point[], side: Side): Point[] =>
  tangents(line).map((tangent) => scale(perpendicular(tangent), SIDE_SIGN[side]));

function sight(labels: Mask, guess: LimbGuess, at: Point, outward: Point, index: number): Sighting {
  const expected = guess.radii[index];
  const walk = (through: number[], sign: number) =>
    reach(labels, through, at, scale(outward, sign), FARTHEST_EDGE * expected);
  const edge = (sign: number) => {
    const { length, stop } = walk([...guess.skin, ...guess.covering], sign);
    return stop === Label.background && length > 0 ? length : null;
  };
  const worn = { outer: edge(1), inner: ALONG_LIMB[index] > FIRST_FREE ? edge(-1) : null };
  const [outer, inner] = [walk(guess.skin, 1), walk(guess.skin, -1)];
  // Where the other leg's skin begins, this one may go on in front of it or behind it.
  for (const [shared, free] of [
    [inner, outer],
    [outer, inner],
  ])
    if (free.length && LEGS.some((label) => label === shared.stop))
      shared.length = Math.max(shared.length, 2 * OVERLAPPED * expected - free.length);
  const radius = (outer.length + inner.length) / 2;
  const isBare =
    ALONG_LIMB[index] > FIRST_FREE &&
    outer.stop !== null &&
    inner.stop !== null &&
    radius > BARE_RANGE[0] * expected &&
    radius < BARE_RANGE[1] * expected;
  return { worn, bare: isBare ? { radius, offset: (outer.length - inner.length) / 2 } : null };
}

/** Bare skin decides. Under clothes the limb follows its own bare parts, and stays inside what is worn. */
function estimateRadii(sightings: Sighting[], expected: number[], girth: number): number[] {
  const filled = sightings.map(({ worn: { outer, inner } }, index) =>
    outer === null || inner === null ? null : (outer + inner) / 2 / CLOTH_EASE / expected[index],
  );
  const [calf, shin] = TAPER.stretches.map(([from, to]) =>
    median(
      filled.filter(
        (ratio, index): ratio is number =>
          ratio !== null && ALONG_LIMB[index] >= from && ALONG_LIMB[index] <= to,
      ),
    ),
  );
  const widest =
    calf > girth
      ? lerp(girth, Math.min(calf, TAPER.most * girth), smoothstep(...TAPER.ratios, shin / calf) || 0)
      : girth;
  const readings = sightings.map(({ bare }, index): Reading => {
    if (bare) return { value: bare.radius / expected[index], weight: 1 };
    const inside = filled[index];
    if (inside === null) return { value: widest, weight: 0.08 };
    return { value: clamp(inside, 0.88 * girth, widest), weight: 0.1 };
  });
  return smoothReadings(readings, 1.4, girth, 0.001).map((ratio, index) => ratio * expected[index]);
}

/** A limb that points at the camera would swell to a ball in the little length that it has. */
function evenlyTapered(radii: number[], bone: Point[], sightings: Sighting[]): number[] {
  const tapered = [...radii];
  for (let index = radii.length - 2; index >= 0; index--) {
    const widest = tapered[index + 1] + STEEPEST_TAPER * distance(bone[index], bone[index + 1]);
    if (!sightings[index].bare) tapered[index] = Math.min(radii[index], widest);
  }
  return tapered;
}

function offsetReading({ worn, bare }: Sighting, radius: number, bulge: number): Reading {
  if (bare) return { value: bare.offset - bulge, weight: 4 };
  if (worn.outer === null) return UNSEEN;
  if (worn.inner !== null) {
    // Loose cloth hangs as it likes, and says little about where the limb is.
    const looseness = (worn.outer + worn.inner) / 2 / radius;
    const followed = bulge * smoothstep(1.35, 1.05, looseness);
    return { value: (worn.outer - worn.inner) / 2 - followed, weight: smoothstep(1.7, 1.2, looseness) ** 2 };
  }
  const room = worn.outer - bulge;
  return { value: clamp(0, room - LOOSEST_FIT * radius, room - CLOTH_EASE * radius), weight: 0.4 };
}

/** Moves the limb's end by `shift` and its joint by `jointShift`, and what lies between and above them ever less. */
export function bendTowards<Kind extends Limb>(limb: Kind, shift: Point, jointShift = point(0, 0)): Kind {
  const shifts = ALONG_LIMB.map((along) => pointAt([point(0, 0), jointShift, shift], along));
  const centres = limb.sections.map(({ centre }, index) => add(centre, shifts[index]));
  const [distances, outwards] = [arcLengths(centres), outwardsOf(smoothLine(centres, 1.5), limb.side)];
  const sections = limb.sections.map((section, index): LimbSection => {
    const sideways = dot(shifts[index], section.outward);
    return {
      ...section,
      centre: centres[index],
      outward: outwards[index],
      distance: distances[index],
      wornOuter: section.wornOuter === null ? null : section.wornOuter - sideways,
      wornInner: section.wornInner === null ? null : section.wornInner + sideways,
    };
  });
  return { ...limb, sections };
}

/** The cosine of the bend at the elbow or knee. */
export function straightnessOf({ sections }: Limb): number {
  const [root, joint, end] = [0, 1, 2].map((bone) => sections[bone * SECTIONS_PER_BONE].centre);
  return dot(direction(root, joint), direction(joint, end));
}

export const endOf = ({ sections }: Limb): LimbSection => sections[sections.length - 1];

export const outlineOf = ({ sections }: Limb, margin = 0): Point[] => [
  ...sections.map(({ centre, outward, radius }) => move(centre, outward, radius + margin)),
  ...sections.map(({ centre, outward, radius }) => move(centre, outward, -radius - margin)).reverse(),
];

/** How many sections between two places along the limb show skin. */
export const bareCount = ({ sections }: Limb, from: number, to: number): number =>
  sections.filter(({ bare }, index) => bare && ALONG_LIMB[index] >= from && ALONG_LIMB[index] <= to).length;
