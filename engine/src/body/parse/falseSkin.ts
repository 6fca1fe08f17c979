import { nearestOnLine, point, SIDES } from '../../geometry/index.ts';
import { lumaOf, type Mask, type Pixels } from '../../image/index.ts';
import { armLabel } from '../labels.ts';
import { pointsNear } from '../measure/nearby.ts';
import type { Skeleton } from '../pose/skeleton.ts';
import { Label } from '../types.ts';
import { medianColor } from './colors.ts';
import { regionsOf, relabel } from './regions.ts';

/** In body units. */
const FACE = 0.1;
const ON_BONE = 0.05;
/** As a share of the face's brightness. */
const TOO_DARK = 0.3;

/** A dark bag or glove beside an arm may pass for a second strip of skin. This gives it to the top, in place. */
export function dropFalseSkin(photo: Pixels, labels: Mask, skeleton: Skeleton): void {
  const { shoulders, elbows, wrists, indexFingers, nose, unit } = skeleton;
  const face = lumaOf(...medianColor(photo, pointsNear(labels, [Label.skin], nose, FACE * unit)));
  for (const region of regionsOf(labels)) {
    const side = SIDES.find((each) => armLabel(each) === region.label);
    if (side === undefined) continue;
    const middles = region.runs.map(({ start, end }) =>
      point(((start + end) >> 1) % labels.width, Math.floor(start / labels.width)),
    );
    const bones = [shoulders, elbows, wrists, indexFingers].map((joints) => joints[side]);
    const onBone = middles.filter((at) => nearestOnLine(bones, at).distance < ON_BONE * unit);
    if (onBone.length < middles.length / 4 && lumaOf(...medianColor(photo, middles)) < TOO_DARK * face)
      relabel(labels, region, Label.top);
  }
}
