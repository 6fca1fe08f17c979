import { NO_STAGES, type Mask, type Pixels, type Stages } from '../image/index.ts';
import type { Models } from '../models/index.ts';
import { Refusal } from '../refusal.ts';
import { faultOf, hasCompanion, isTooDark } from './check.ts';
import { readDaylight, type Daylight } from './daylight.ts';
import { measureFigure } from './measure/index.ts';
import { parsePerson } from './parse/index.ts';
import { figurePicture, labelPicture } from './pictures.ts';
import { findPeople, type Person } from './pose/people.ts';
import { completeSkeleton, type Skeleton } from './pose/skeleton.ts';
import { withoutStrayArms } from './pose/strayArms.ts';
import type { Figure } from './types.ts';

/** A body photo that has passed the check, with what was found in it on the way. */
export type CheckedPhoto = Awaited<ReturnType<typeof survey>> & { photo: Pixels; daylight: Daylight };

/** Finds the person in a body photo. Rejects with a `Refusal` that says how to retake it. */
export async function checkPhoto(
  models: Models,
  photo: Pixels,
  partial: boolean,
  stages: Stages,
): Promise<CheckedPhoto> {
  if (isTooDark(photo)) throw new Refusal('too_dark');
  const people = await findPeople(models, photo);
  if (!people.length) throw new Refusal('no_person');
  if (hasCompanion(people)) throw new Refusal('several_people');
  const found = await survey(models, photo, people[0], stages);
  const fault = faultOf(people[0], found.skeleton, found.labels, partial);
  if (fault) throw new Refusal(fault);
  return { ...found, photo, daylight: await readDaylight(models, found.summary) };
}

/** Whoever wears the clothes in a garment photo, though their head or legs be out of frame; null for nobody. */
export async function findFigure(models: Models, photo: Pixels, stages = NO_STAGES): Promise<Figure | null> {
  const [person] = await findPeople(models, photo);
  if (!person) return null;
  const { skeleton, labels } = await survey(models, photo, person, stages);
  return measured(photo, labels, skeleton, stages);
}

async function survey(models: Models, photo: Pixels, person: Person, stages: Stages) {
  const seen = completeSkeleton(person.joints, photo);
  const first = await parsePerson(models, photo, person, seen);
  const mended = withoutStrayArms(first.labels, seen);
  const skeleton = mended ?? seen;
  const parsed = mended ? await parsePerson(models, photo, person, mended) : first;
  await stages('body-labels', () => labelPicture(photo, parsed.labels.data));
  return { skeleton, ...parsed };
}

export async function measured(
  photo: Pixels,
  labels: Mask,
  skeleton: Skeleton,
  stages: Stages,
): Promise<Figure> {
  const figure = measureFigure(labels, skeleton);
  await stages('body-figure', () => figurePicture(photo, figure));
  return figure;
}
