import { bothSides, midpoint } from '../../geometry/index.ts';
import { withLabels, without, type Mask, type Pixels } from '../../image/index.ts';
import { CLOTHES } from '../labels.ts';
import { Label, type Figure, type Foreground } from '../types.ts';
import { colorPatch, discIn, nearMask, type View } from '../view.ts';
import type { Bags } from './bags.ts';
import { matteHead } from './hair.ts';
import { cutHand } from './hands.ts';
import { CLEAN_EDGE, matte, type Edge, type Matte } from './matte/index.ts';
import { drawStraps } from './strap.ts';

/** In body units. */
const SURROUNDINGS = 0.16;
const JAW = 0.125;
/** The old clothes show between them. */
const HANDLES: Edge = { ...CLEAN_EDGE, inwards: 0.07, outwards: 0.004, doubt: 0.008 };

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
  const plainly = (edge: Edge) => (view: View, part: Mask) =>
    matte(view, part, without(withLabels(view.labels, ...CLOTHES), part), edge);
  const mouth = midpoint(figure.head.nose, figure.head.chin);
  return {
    head: cut(head, (view, part) => matteHead(view, part, discIn(view, mouth, JAW * figure.unit))),
    hands: bothSides((side) => cutHand(photo, figure, figure.arms[side])),
    bag: cut(bags.kept, plainly(HANDLES)),
    strap: drawStraps(person, bags.straps),
    shoes: cut(withLabels(person.labels, Label.shoes), plainly(CLEAN_EDGE)),
  };
}
