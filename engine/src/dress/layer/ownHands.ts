/** Hands that the old bottoms hid, on arms whose sleeves stay. */
import { asPhotographed, headingOf } from '../../body/measure/hand.ts';
import { endOf } from '../../body/measure/limb.ts';
import { pointsNear } from '../../body/measure/nearby.ts';
import { showsForearm } from '../../body/scene/zones.ts';
import { Label, type Arm, type Body, type ColorPatch, type Limb } from '../../body/types.ts';
import { labelsOf } from '../../body/view.ts';
import {
  boxAround,
  cross,
  dot,
  linspace,
  move,
  padBox,
  point,
  similarity,
  type Box,
} from '../../geometry/index.ts';
import { warpPixels } from '../../image/index.ts';
import { jointDistance, limbLength, limbTube } from '../fit/anatomy.ts';
import { shareShowing } from '../fit/worn.ts';
import type { Canvas } from './canvas.ts';
import { allOf, anyOf, labelled, outside, under, widened } from './patch.ts';
import { SHADOW } from './shadow.ts';
import { limbBeyond } from './zones.ts';

const BOTTOMS = [Label.legwear, Label.skirt, Label.dress];
/** In body units. */
const HAND = { from: 0.04, to: 0.24, halfWidth: 0.04, room: 0.4 };
const INTO_CUFF = 0.1;
const FADE = 0.015;
/** In radii of the arm. */
const ROOM = 3;
/** The share of a hand that may lie on the old bottoms, without them being what hid it. */
const LEAST_HIDDEN = 0.4;
/** What shows of a hand that was given up is labelled as a scarf, and stays with the top. In square body units. */
const FINGERS = 0.003;
const STAYING = { labels: [Label.bag, Label.outer], most: 0.25 };

function wasBehindBottoms(body: Body, arm: Limb): boolean {
  const { centre, outward } = endOf(arm);
  const hand = linspace(HAND.from, HAND.to, 6).flatMap((past) =>
    [-1, 0, 1].map((aside) =>
      move(move(centre, headingOf(arm), past * body.unit), outward, aside * HAND.halfWidth * body.unit),
    ),
  );
  return (
    pointsNear(labelsOf(body), [Label.scarf], centre, HAND.to * body.unit).length <
      FINGERS * body.unit ** 2 &&
    shareShowing(body, hand, BOTTOMS) > LEAST_HIDDEN &&
    shareShowing(body, hand, STAYING.labels) < STAYING.most
  );
}

/** The forearm and hand that were drawn for `arm`, moved to where the photo has them. */
function skinOn(body: Body, arm: Arm, seen: Limb): ColorPatch {
  const skin = body.bare.arms[arm.side];
  const tube = limbTube(seen, jointDistance(seen), limbLength(seen) + HAND.room * body.unit, ROOM);
  const box = padBox(boxAround(tube), 0, body);
  const wristIn = (limb: Limb, { left, top }: Box) =>
    point(endOf(limb).centre.x - left, endOf(limb).centre.y - top);
  const [from, to] = [headingOf(arm), headingOf(seen)];
  const map = similarity(
    wristIn(arm, skin),
    wristIn(seen, box),
    1,
    Math.atan2(cross(from, to), dot(from, to)),
  );
  return { ...box, data: warpPixels({ ...skin, channels: 4 }, map, box, 0).data };
}

/** Ends each arm in a drawn hand, if neither a pocket nor the trunk is left to hide it. */
export function layerFreedHands(canvas: Canvas, body: Body): void {
  const { upper, lowerArea } = body.outfit;
  for (const arm of body.arms.filter(({ handDrawn, pocket, far }) => handDrawn && !pocket && !far)) {
    const seen = asPhotographed(body).arms[arm.side];
    if (!wasBehindBottoms(body, seen) || !showsForearm(body, seen)) continue;
    const wrist = limbLength(seen) - INTO_CUFF * body.unit;
    const forearm = allOf(limbBeyond(body, seen, jointDistance(seen)), under(lowerArea));
    const hand = limbBeyond(body, seen, wrist, FADE);
    const offSleeve = anyOf(outside(under(upper)), widened(labelled(body, [Label.arm + arm.side]), 1));
    canvas.paint(skinOn(body, arm, seen), {
      only: allOf(anyOf(forearm, hand), offSleeve),
      shadow: SHADOW.hand,
      shadowOnly: under(lowerArea),
    });
  }
}
