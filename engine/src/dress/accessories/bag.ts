import type { SkipReason } from '#contract';
import { Label, type Figure } from '../../body/types.ts';
import { labelsOf } from '../../body/view.ts';
import type { Cloth } from '../../garment/types.ts';
import { SIDE_SIGN, move, point, similarity } from '../../geometry/index.ts';
import { area, withLabels } from '../../image/index.ts';
import { limbLength, sectionAt } from '../fit/anatomy.ts';
import type { Part } from '../part.ts';
import { spotOn, sticker } from './sticker.ts';

/** In body units. */
const BAG_SIZE = 0.62;
const WRIST_TO_GRIP = 0.1;
const OUTWARDS = 0.04;
/** How straight down a forearm has to point to carry a bag. */
const HANGING = 0.85;

/** Hangs the bag from the hand that is lowest. */
export function placeBag(body: Figure, cloth: Cloth): Part | SkipReason {
  const carriesOne = area(withLabels(labelsOf(body), Label.bag)) > (0.25 * body.unit) ** 2;
  const [grip] = body.arms
    .filter(({ handVisible }) => handVisible)
    .map((arm) => ({ side: arm.side, ...sectionAt(arm, limbLength(arm) + WRIST_TO_GRIP * body.unit) }))
    .filter(({ heading }) => heading.y > HANGING)
    .sort((a, b) => b.centre.y - a.centre.y);
  if (!grip || carriesOne) return 'no_room';
  const zoom = (BAG_SIZE * body.unit) / Math.sqrt(cloth.width * cloth.height);
  const hook = move(grip.centre, point(SIDE_SIGN[grip.side], 0), OUTWARDS * body.unit);
  return sticker(cloth, similarity(spotOn(cloth, 0.5, 0.02), hook, zoom));
}
