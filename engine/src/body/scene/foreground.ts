import { bothSides } from '../../geometry/index.ts';
import { withLabels, without, type Mask, type Pixels } from '../../image/index.ts';
import { soften } from '../edges.ts';
import { CLOTHES } from '../labels.ts';
import { Label, type Figure, type Foreground } from '../types.ts';
import { colorPatch, nearMask, type View } from '../view.ts';
import type { Bags } from './bags.ts';
import { matteHead } from './hair.ts';
import { cutHand } from './hands.ts';
import { CLEAN_EDGE, matte, type Matte } from './matte/index.ts';
import { drawStraps } from './strap.ts';

/** In body units. */
const SURROUNDINGS = 0.16;

export function cutForeground(
  photo: Pixels,
  figure: Figure,
  person: View,
  head: Mask,
  bags: Bags,
): Foreground {
  const cut = (mask: Mask, lift: (view: View, part: Mask) => Matte) =>
    nearMask(person, mask, SURROUNDINGS * figure.unit, (view, part) => {
      const { picture, coverage } = lift(view, part);
      return colorPatch(view, picture, coverage);
    });
  const plainly = (view: View, part: Mask) =>
    matte(view, part, without(withLabels(view.labels, ...CLOTHES), part), CLEAN_EDGE);
  return {
    head: cut(head, matteHead),
    hands: bothSides((side) => cutHand(photo, figure, figure.arms[side])),
    bag: nearMask(person, bags.kept, 3, (view, part) => colorPatch(view, view.picture, soften(part, 0.2))),
    strap: drawStraps(person, bags.straps),
    shoes: cut(withLabels(person.labels, Label.shoes), plainly),
  };
}
