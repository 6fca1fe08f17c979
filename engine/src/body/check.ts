import type { RefusalCode } from '#contract';
import { distance, midpoint, quantile, type Size } from '../geometry/index.ts';
import { area, lumaOf, withLabels, type Mask, type Pixels } from '../image/index.ts';
import { HEADWEAR, SKIN } from './labels.ts';
import { pointsNear } from './measure/nearby.ts';
import { torsoLength, type Person } from './pose/people.ts';
import type { Skeleton } from './pose/skeleton.ts';
import { Label } from './types.ts';

/** A second person counts when the networks are this sure, and they are this large beside the first. */
const COMPANION = { score: 0.6, presence: 0.8, size: 0.6 };
/** On a scale of 0 to 255: a photo is too dark when nine tenths of it are below this. */
const DARKEST = 48;
/** In pixels from shoulders to hips; a smaller person has too few for a garment's detail. */
const SMALLEST_TORSO = 75;
/** The rest are in body units, and square body units. */
const FOREHEAD = 0.12;
const FOOT = 0.05;
const NARROWEST_SHOULDERS = 0.2;
const FACE_RADIUS = 0.1;
const LEAST_PERSON = 0.4;
const LEAST_SKIN = 0.02;

export function isTooDark({ data }: Pixels): boolean {
  const stride = 3 * Math.ceil(data.length / 30_000);
  const levels = Array.from({ length: Math.ceil(data.length / stride) }, (_, step) => {
    return lumaOf(data[step * stride], data[step * stride + 1], data[step * stride + 2]);
  });
  return quantile(levels, 0.9) < DARKEST;
}

/** Small passers-by do not count. */
export function hasCompanion([main, ...others]: Person[]): boolean {
  return others.some(
    ({ score, presence, joints }) =>
      score > COMPANION.score &&
      presence > COMPANION.presence &&
      torsoLength(joints) > COMPANION.size * torsoLength(main.joints),
  );
}

/** The pose network also finds people in furniture and mannequins, but the parser finds no skin on those. */
export function showsPerson(labels: Mask, unit: number): boolean {
  const covered = labels.data.length - area(withLabels(labels, Label.background));
  return covered > LEAST_PERSON * unit ** 2 && area(withLabels(labels, ...SKIN)) > LEAST_SKIN * unit ** 2;
}

/** Why this person cannot be dressed; null when they can. */
export function faultOf(
  person: Person,
  skeleton: Skeleton,
  labels: Mask,
  partial: boolean,
): RefusalCode | null {
  const { eyes, shoulders, unit } = skeleton;
  if (!showsPerson(labels, unit)) return 'no_person';
  if (!partial && midpoint(...eyes).y < FOREHEAD * unit) return 'head_cut_off';
  if (!partial && !showsFeet(person, labels, unit)) return 'feet_cut_off';
  if (shoulders.some(({ y }) => y < 0)) return 'head_cut_off';
  if (torsoLength(skeleton) < SMALLEST_TORSO) return 'too_small';
  const isSideOn = distance(...shoulders) < NARROWEST_SHOULDERS * unit;
  return person.backTurned || isSideOn || showsBackOfHead(skeleton, labels) ? 'turned_away' : null;
}

const showsFeet = ({ joints }: Person, { height }: Size, unit: number): boolean =>
  joints.ankles.every(({ y }) => y < height - FOOT * unit);

function showsBackOfHead({ nose, unit }: Skeleton, labels: Mask): boolean {
  const count = (wanted: number[]) => pointsNear(labels, wanted, nose, FACE_RADIUS * unit).length;
  return count([Label.hair]) > 10 * count([...SKIN, ...HEADWEAR.filter((label) => label !== Label.hair)]);
}
