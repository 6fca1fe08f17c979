import { distance, dot, point, smoothstep, subtract } from '../../geometry/index.ts';
import {
  blur,
  closing,
  distanceTo,
  intersect,
  keepComponents,
  threshold,
  union,
  withLabels,
  without,
  type Mask,
  type Pixels,
} from '../../image/index.ts';
import { armLabel, ARMS, CLOTHES } from '../labels.ts';
import { headingOf, palmOf, pastCuff, pointsAtCamera } from '../measure/hand.ts';
import { endOf, outlineOf } from '../measure/limb.ts';
import { pointsNear } from '../measure/nearby.ts';
import { Label, type Arm, type ColorPatch, type Figure } from '../types.ts';
import { colorPatch, discIn, inView, labelsOf, shapeIn, viewAround, type View } from '../view.ts';
import { matte, type Edge } from './matte/index.ts';
import { withCleanRim } from './matte/rim.ts';

/** In body units. */
export const REACH = { hand: 0.3, held: 0.46, grip: 0.13 };
const WRIST_FADE = 0.03;
const CUFF = { margin: 0.025, shadow: 0.035, sections: 6 };
const CRACK = 0.025;

const SURELY_FINGER = 0.7;
const FINGERS: Edge = { inwards: 0.05, outwards: 0.02, doubt: 0.006, mixing: 0.05, fraying: 0 };

/** With its rings and what it holds. */
export function cutHand(photo: Pixels, figure: Figure, arm: Arm): ColorPatch {
  const { unit } = figure;
  const [wrist, heading, palm] = [endOf(arm).centre, headingOf(arm), palmOf(arm, unit)];
  const holds = pointsNear(labelsOf(figure), [Label.accessory], palm, REACH.grip * unit).length > 0;
  const view = viewAround(photo, figure, [palm], arm.handVisible ? REACH[holds ? 'held' : 'hand'] : 0);
  const cuff = arm.knuckles ? [{ ...endOf(arm), ...arm.knuckles }] : [];
  const forearm = shapeIn(
    view,
    outlineOf({ ...arm, sections: [...arm.sections.slice(-CUFF.sections), ...cuff] }, CUFF.margin * unit),
  );
  const things = heldThings(view, arm);
  const skin = intersect(withLabels(view.labels, armLabel(arm.side)), discIn(view, palm, REACH.hand * unit));
  const clothes = without(withLabels(view.labels, ...CLOTHES), things);
  const labelled = union(skin, things);
  const missed = threshold(matte(view, labelled, clothes, FINGERS).coverage, SURELY_FINGER);
  const { picture, coverage } = withCleanRim(
    view,
    union(labelled, missed),
    union(clothes, withLabels(view.labels, Label.background)),
  );
  const toCuff = distanceTo(intersect(clothes, forearm)).data;
  const shown = pastCuff(view, arm);
  const isEndOn = pointsAtCamera(arm, unit);
  const origin = inView(view, wrist);
  const data = coverage.data.map((share, index) => {
    if (!share) return 0;
    const at = point(index % skin.width, Math.floor(index / skin.width));
    // Things have an edge of their own, where skin has to fade into the drawn arm.
    if (things.data[index]) return forearm.data[index] && shown(index) < 0.1 ? 0 : share;
    const pastWrist = isEndOn ? 1 : smoothstep(0, WRIST_FADE * unit, dot(subtract(at, origin), heading));
    const isByCuff = distance(at, inView(view, arm.knuckles?.centre ?? wrist)) < REACH.grip * unit;
    return (
      share * pastWrist * shown(index) * (isByCuff ? smoothstep(0, CUFF.shadow * unit, toCuff[index]) : 1)
    );
  });
  return colorPatch(view, picture, { ...coverage, data });
}

/** Whole, and with a smooth outline. */
function heldThings(view: View, arm: Arm): Mask {
  const { labels, unit } = view;
  const grip = discIn(view, palmOf(arm, unit), REACH.grip * unit);
  const things = keepComponents(closing(withLabels(labels, Label.accessory), CRACK * unit), (thing) =>
    thing.overlaps(grip),
  );
  return without(threshold(blur(things, 0.3 * CRACK * unit)), withLabels(labels, ...ARMS, Label.background));
}
