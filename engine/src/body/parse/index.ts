import { boxAround, linspace, padBox, type Box } from '../../geometry/index.ts';
import {
  complement,
  crop,
  fromPixels,
  newMask,
  paste,
  resize,
  threshold,
  toPixels,
  union,
  type Mask,
  type Pixels,
} from '../../image/index.ts';
import { TOKEN_CHANNELS } from '../../models/backbone.ts';
import type { Models } from '../../models/index.ts';
import type { Pose } from '../pose/landmarks.ts';
import type { Skeleton } from '../pose/skeleton.ts';
import { Label } from '../types.ts';
import { markBeard } from './beard.ts';
import { classChances, type Chances } from './chances.ts';
import { cleanSkin } from './cleanSkin.ts';
import { settleGarments } from './garments.ts';
import { markHeadCovering } from './headCovering.ts';
import { likeWearer } from './likeness.ts';
import { mendArms } from './mendArms.ts';
import { sharpenLabels } from './sharpen.ts';
import { splitSkin } from './splitSkin.ts';
import { tidyLabels } from './tidy.ts';
import { clearCuffs, rejoinFingers } from './wrists.ts';

/** In body units. Bags and wide skirts reach past the pose network's outline at the sides. */
const SIDE_MARGIN = 0.2;
const END_MARGIN = 0.12;
const WIDER_MARGIN = 0.45;
const MOST_ROWS_CUT = 0.015;

/** With less chance than this of being background, a pixel may be a part of the person that was missed. */
const SURELY_SCENE = 0.96;

/** A `Label` for each pixel of the photo, and on demand the pixels that are not surely background. `summary` is the backbone's. */
export type Parsed = { labels: Mask; findSuspect: () => Mask; summary: Float32Array };

export async function parsePerson(
  models: Models,
  photo: Pixels,
  pose: Pose,
  skeleton: Skeleton,
): Promise<Parsed> {
  const labels = newMask(photo);
  let box = personBox(photo, pose, skeleton);
  if (!box.width || !box.height)
    return { labels, findSuspect: () => newMask(photo), summary: new Float32Array(TOKEN_CHANNELS) };
  let { chances, tokens, summary } = await classChances(models, photo, box);
  if (overflows(chances, box, photo)) {
    box = padBox(box, WIDER_MARGIN * skeleton.unit, photo);
    ({ chances, tokens, summary } = await classChances(models, photo, box));
  }
  const picture = await toPixels(fromPixels(photo).extract(box));
  paste(labels, tidyLabels(sharpenLabels(chances, picture, skeleton.unit), picture, box, skeleton), box);
  markHeadCovering(photo, labels, skeleton);
  markBeard(photo, labels, skeleton);
  mendArms(photo, labels, skeleton);
  cleanSkin(photo, labels, skeleton);
  clearCuffs(labels, skeleton);
  splitSkin(labels, skeleton);
  rejoinFingers(labels, skeleton);
  settleGarments(labels, skeleton);
  const findSuspect = () => {
    const unsure = complement(threshold(resize(chances[Label.background], box), SURELY_SCENE));
    const alike = likeWearer(tokens, threshold(crop(labels, box), 0), unsure);
    return paste(newMask(photo), union(unsure, alike), box);
  };
  return { labels, findSuspect, summary };
}

/** Whether a train, a wide skirt or a bag goes on past a side of the box. */
function overflows([background]: Chances, box: Box, photo: Pixels): boolean {
  const { width, height, data } = background;
  const cutRows = (column: number) =>
    linspace(0, height - 1, height).filter((row) => data[Math.round(row) * width + column] < 0.4).length;
  const sides = [box.left > 0 ? cutRows(0) : 0, box.left + box.width < photo.width ? cutRows(width - 1) : 0];
  return Math.max(...sides) > MOST_ROWS_CUT * height;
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
