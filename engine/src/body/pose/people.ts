import { distance, midpoint } from '../../geometry/index.ts';
import type { Pixels } from '../../image/index.ts';
import type { Models } from '../../models/index.ts';
import { detectPeople } from './detect.ts';
import { readPose, type Joints, type Pose } from './landmarks.ts';

export type Person = Pose & {
  /** How sure the detector was. */
  score: number;
};

const MAX_PEOPLE = 3;
const MIN_PRESENCE = 0.3;
/** Two readings whose noses are closer than this share of a torso are of one person. */
const SAME_PERSON = 0.3;

export const torsoLength = ({ shoulders, hips }: Joints): number =>
  distance(midpoint(...shoulders), midpoint(...hips));

/** The most prominent first. */
export async function findPeople(models: Models, photo: Pixels): Promise<Person[]> {
  const people: Person[] = [];
  for (const { score, body } of (await detectPeople(models, photo)).slice(0, MAX_PEOPLE)) {
    const rough = await readPose(models, photo, body);
    if (people.some((known) => isSame(known, rough))) continue;
    const pose = await readPose(models, photo, rough.window);
    if (pose.presence >= MIN_PRESENCE && !people.some((known) => isSame(known, pose)))
      people.push({ ...pose, score });
  }
  return people.sort((a, b) => prominence(b) - prominence(a));
}

const isSame = (a: Pose, b: Pose) =>
  distance(a.joints.nose, b.joints.nose) < SAME_PERSON * torsoLength(a.joints);
/** By area: the detector is often surer of a small passer-by than of someone who fills the frame. */
const prominence = ({ score, presence, joints }: Person) => score * (presence * torsoLength(joints)) ** 2;
