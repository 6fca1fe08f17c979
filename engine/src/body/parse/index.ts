import { boxAround, padBox, type Box } from '../../geometry/index.ts';
import { fromPixels, newMask, paste, toPixels, type Mask, type Pixels } from '../../image/index.ts';
import type { Models } from '../../models/index.ts';
import type { Pose } from '../pose/landmarks.ts';
import type { Skeleton } from '../pose/skeleton.ts';
import { classChances } from './chances.ts';
import { sharpenLabels } from './sharpen.ts';
import { splitSkin } from './splitSkin.ts';
import { tidyLabels } from './tidy.ts';

/** In body units. Bags and wide skirts reach past the pose network's outline at the sides. */
const SIDE_MARGIN = 0.2;
const END_MARGIN = 0.1;

/** A `Label` for each pixel of the photo. */
export async function parsePerson(
  models: Models,
  photo: Pixels,
  pose: Pose,
  skeleton: Skeleton,
): Promise<Mask> {
  const labels = newMask(photo);
  const box = personBox(photo, pose, skeleton);
  if (!box.width || !box.height) return labels;
  const chances = await classChances(models, photo, box);
  const picture = await toPixels(fromPixels(photo).extract(box));
  paste(labels, tidyLabels(sharpenLabels(chances, picture, skeleton.unit), skeleton.unit), box);
  splitSkin(labels, skeleton);
  return labels;
}

function personBox(
  photo: Pixels,
  { silhouette }: Pose,
  { unit, eyes, indexFingers, toes, heels }: Skeleton,
): Box {
  const tight = boxAround([...silhouette, ...eyes, ...indexFingers, ...toes, ...heels]);
  const extra = Math.round((SIDE_MARGIN - END_MARGIN) * unit);
  return padBox(
    { ...tight, left: tight.left - extra, width: tight.width + 2 * extra },
    END_MARGIN * unit,
    photo,
  );
}
