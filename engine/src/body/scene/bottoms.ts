import type { CreaseAtlas } from '../../creases/atlas.ts';
import {
  area,
  blur,
  complement,
  crop,
  grow,
  intersect,
  keepComponents,
  opening,
  shrink,
  threshold,
  union,
  withLabels,
  without,
  type Mask,
} from '../../image/index.ts';
import { ARMS, CLOTHES, LEGS } from '../labels.ts';
import { Label, type ColorPatch, type Figure } from '../types.ts';
import { boundsAround, inView, keepRows, narrow, type View } from '../view.ts';
import { withoutBulges } from './bulges.ts';
import { coatRows } from './coat.ts';
import { continueCloth, type Tailoring } from './cloth.ts';
import { skirtFolds, trouserFolds } from './drape.ts';
import { findOddities } from './oddities.ts';
import { EASE, FRINGE, hemOf, SHORTEST, skirtShape, trouserLeg } from './silhouette.ts';
import { band, CROTCH, HIPS, KNEES, WAISTBAND } from './zones.ts';

/** In body units, and square body units. */
const THREAD = 0.014;
const SMALLEST = { skirt: 0.01, legs: 0.06, piece: 0.15 };
/** Beside this many times as much legwear, a skirt is only a shirt tail. */
const LEGWEAR_TO_SKIRT = 7;
/** In bytes. */
const FOREIGN = 24;
const SKIRTS = [Label.skirt, Label.dress];
const COVERING = [...CLOTHES, ...ARMS, Label.bag, Label.accessory, Label.hair];

/** The bottoms as they would show if the top, the arms and any bag were gone: legwear first, then a skirt over it. */
export function wholeBottoms(
  person: View,
  figure: Figure,
  wholeLower: Mask,
  atlas: CreaseAtlas,
): ColorPatch[] {
  const { unit } = person;
  const waist = inView(person, figure.torso[WAISTBAND - 3].centre).y;
  const box = boundsAround(keepRows(threshold(person.labels, 0), waist), 3);
  const view = narrow(person, box);
  const lower = withoutForeignBits(view, crop(wholeLower, box));
  const onLegs = withLabels(view.labels, Label.legwear);
  const legwear = withoutBulges(view, figure, intersect(lower, onLegs), 'trousers');
  const skirt = withoutBulges(view, figure, without(lower, onLegs), 'skirt');
  /** What pokes out of the likely shape beside a coat is the coat's own edge. */
  const complete = (seen: Mask, shape: Mask, tailoring?: Tailoring) => {
    const covering = without(withLabels(view.labels, ...COVERING), seen);
    const fringe = without(
      union(
        grow(intersect(covering, withLabels(view.labels, Label.outer, Label.bag)), FRINGE * unit),
        without(seen, grow(opening(seen, THREAD * unit), THREAD * unit)),
      ),
      shape,
    );
    const joined = keepComponents(
      without(seen, fringe),
      (piece) => piece.size > SMALLEST.piece * unit ** 2 || piece.overlaps(shape),
    );
    return continueCloth(view, joined, intersect(shape, grow(covering, 2)), tailoring);
  };
  const legs = figure.legs.map((leg) => trouserLeg(view, leg, legwear));
  const hemRow = lastRowOf(legwear);
  const overThighs = area(intersect(skirt, band(view, figure.torso.slice(HIPS, KNEES), 0)));
  if (overThighs > Math.max(SMALLEST.skirt * unit ** 2, area(legwear) / LEGWEAR_TO_SKIRT)) {
    const shape = skirtShape(view, figure, skirt);
    const tights = without(keepRows(union(legs[0], legs[1]), lastRowOf(shape) - 0.1 * unit, hemRow), skirt);
    return [
      ...(area(legwear) ? [complete(legwear, tights)] : []),
      complete(skirt, without(shape, legwear), { folds: skirtFolds(view, shape, atlas) }),
    ];
  }
  const hips = band(view, figure.torso.slice(WAISTBAND, CROTCH + 1), EASE * unit);
  const showsLegs = area(withLabels(view.labels, ...LEGS)) > SMALLEST.legs * unit ** 2;
  const hem = showsLegs ? hemOf(view, legwear, inView(view, figure.torso[SHORTEST].centre).y) : Infinity;
  const shape = threshold(blur(keepRows(union(hips, ...legs), 0, hem), EASE * unit));
  const inseam = figure.torso.slice(HIPS + 2, SHORTEST + 8).map((row) => ({ ...row, halfWidth: 0 }));
  // The back of a long coat shows between the legs, and passes for them.
  const coatsBack = keepRows(
    complement(grow(shape, EASE * unit)),
    inView(view, figure.torso[CROTCH].centre).y,
    (coatRows(figure).at(-1)?.flanks[0].y ?? 0) - box.top,
  );
  const seen = without(union(legwear, skirt), withLabels(view.labels, ...SKIRTS), coatsBack);
  return [
    complete(seen, shape, {
      seams: band(view, inseam, 0.7),
      folds: trouserFolds(view, figure, legs, atlas),
    }),
  ];
}

/** Edges of a coat, a glove or a bag that were taken for the bottoms would stay on them, and be copied all over. */
function withoutForeignBits({ picture, labels, unit }: View, lower: Mask): Mask {
  const cover = without(withLabels(labels, ...COVERING), lower);
  const odd = findOddities(
    picture,
    { surface: shrink(lower, (EASE * unit) / 2), cover, least: FOREIGN },
    unit,
  );
  return without(lower, grow(odd, EASE * unit));
}

const lastRowOf = ({ data, width }: Mask): number => Math.floor(data.lastIndexOf(1) / width);
