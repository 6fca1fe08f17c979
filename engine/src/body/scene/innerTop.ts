import { move, point } from '../../geometry/index.ts';
import {
  area,
  crop,
  grow,
  intersect,
  keepComponents,
  union,
  withLabels,
  type Mask,
} from '../../image/index.ts';
import { ARMS, CLOTHES } from '../labels.ts';
import { Label, type ColorPatch, type Figure } from '../types.ts';
import { boundsAround, inView, keepRows, narrow, shapeIn, type View } from '../view.ts';
import { continueCloth } from './cloth.ts';
import { ARMPIT, band, flanksOf, HIPS, WAISTBAND } from './zones.ts';

/** In body units, and square body units. */
const COLLAR_HEIGHT = 0.06;
const SMALLEST_SHIRT = 0.015;
const SMALLEST_BELLY = 0.008;

/** The innermost top, over the whole trunk. */
export function innerTop(person: View, { torso, shoulders }: Figure, wholeUpper: Mask): ColorPatch {
  const { unit } = person;
  const [left, right] = shoulders.map(({ neck, middle }) => [
    move(neck, point(0, -1), COLLAR_HEIGHT * unit),
    middle,
  ]);
  const wholeTrunk = union(
    band(person, torso.slice(0, HIPS + 1), 0),
    shapeIn(person, [...left, ...flanksOf(torso[1], 0), ...right.reverse()]),
  );
  const box = boundsAround(wholeTrunk, 3);
  const [view, trunk] = [narrow(person, box), crop(wholeTrunk, box)];
  const { labels } = view;
  const upper = intersect(crop(wholeUpper, box), trunk);
  const shirt = intersect(upper, withLabels(labels, Label.top, Label.dress));
  const hem = grow(shirt, 2);
  // Fingers in front of the bottoms are no belly.
  const belly = keepComponents(
    intersect(withLabels(labels, Label.skin), band(view, torso.slice(WAISTBAND - 4, HIPS), 0)),
    (skin) => skin.overlaps(hem),
  );
  const over = area(belly) > SMALLEST_BELLY * unit ** 2 ? [Label.outer] : CLOTHES;
  const covered = intersect(trunk, withLabels(labels, ...over, Label.bag, Label.accessory, Label.hair));
  const underArms = keepRows(
    intersect(trunk, withLabels(labels, ...ARMS)),
    inView(view, torso[ARMPIT].centre).y,
  );
  return continueCloth(
    view,
    area(shirt) > SMALLEST_SHIRT * unit ** 2 ? shirt : upper,
    union(covered, underArms),
  );
}
