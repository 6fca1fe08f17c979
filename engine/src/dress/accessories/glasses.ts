import type { SkipReason } from '#contract';
import { Label, type Figure } from '../../body/types.ts';
import { labelsOf } from '../../body/view.ts';
import type { Cloth } from '../../garment/types.ts';
import {
  SIDE_SIGN,
  chain,
  direction,
  distance,
  dot,
  lerp,
  linspace,
  midpoint,
  mix,
  move,
  point,
  similarity,
  subtract,
  transform,
} from '../../geometry/index.ts';
import { pick } from '../../image/index.ts';
import { clothEnd } from '../fit/hem.ts';
import type { Part } from '../part.ts';
import { ribbon, spotOn, sticker } from './sticker.ts';

/** Radians. */
const MOST_YAW = 0.75;
/** The front's width: in half widths of the skull, and in distances between the eyes. */
const WIDTH = { ofSkull: 2.12, ofEyes: 2.4 };
/** In half widths of the skull. */
const BEFORE_EYES = 0.2;
const ARM_HALF_WIDTH = 0.035;
const EARS_TOP = 0.2;
/** Shares of the front's height. */
const EYE_LEVEL = 0.42;
const HINGE_LEVEL = 0.27;

/** The arms that show, then the front. */
export function placeGlasses(body: Figure, front: Cloth | null): Part[] | SkipReason {
  const { eyes, ears, halfWidth, yaw } = body.head;
  // Behind clear lenses the eyes are labelled as skin, so the whole line of the frame is looked at.
  const frame = linspace(-0.5, 1.5, 15).map((share) => mix(...eyes, share));
  if (frame.filter((at) => pick(labelsOf(body), at) === Label.glasses).length > 2) return 'no_room';
  if (!front || Math.abs(yaw) > MOST_YAW) return 'wrong_view';

  const across = direction(...eyes);
  const seenWidth = lerp(WIDTH.ofSkull * halfWidth * Math.cos(yaw), WIDTH.ofEyes * distance(...eyes), 0.4);
  const bridge = move(midpoint(...eyes), across, BEFORE_EYES * halfWidth * Math.sin(yaw));
  const narrowed = { xx: Math.cos(yaw), xy: 0, dx: 0, yx: 0, yy: 1, dy: 0 };
  const map = chain(
    narrowed,
    similarity(
      transform(narrowed, spotOn(front, 0.5, EYE_LEVEL)),
      bridge,
      seenWidth / Math.cos(yaw) / front.width,
      Math.atan2(across.y, across.x),
    ),
  );
  const arms = SIDE_SIGN.flatMap((sign, side) => {
    const [middle, outwards] = [spotOn(front, 0.5, HINGE_LEVEL), point(sign, 0)];
    const rim = move(middle, outwards, clothEnd(front, middle, outwards, front.width / 2) - 3);
    const [hinge, ear] = [transform(map, rim), move(ears[side], point(0, -1), EARS_TOP * halfWidth)];
    const shows = sign * dot(subtract(ear, hinge), across) > 0;
    return shows ? [ribbon(front, rim, [hinge, ear], ARM_HALF_WIDTH * halfWidth, -0.2)] : [];
  });
  return [...arms, sticker(front, map)];
}
