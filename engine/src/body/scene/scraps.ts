import { lerp, point } from '../../geometry/index.ts';
import {
  area,
  complement,
  distanceTo,
  grow,
  intersect,
  keepComponents,
  newMask,
  shrink,
  threshold,
  union,
  withLabels,
  without,
  type Mask,
  type Plane,
} from '../../image/index.ts';
import { HEADWEAR, LEGS } from '../labels.ts';
import { palmOf } from '../measure/hand.ts';
import { Label, type Figure } from '../types.ts';
import { discIn, inView, keepRows, shapeIn, type View } from '../view.ts';
import { byPixel, mixtureAt, smoothColors } from './colorField.ts';
import { findOddities, openScene } from './oddities.ts';
import { HALO } from './plate.ts';

/** In body units. */
export const SCRAP_REACH = 0.11;
const SMOOTH_CELL = 0.07;
const SPARED = { hand: 0.16, rim: 0.03 };
const FARTHEST_SCRAP = 0.18;
const HELD = { aside: 0.28, down: 0.9, thick: 0.05 };
const TOUCHING = 0.03;

/** In bytes: what still shows on a bare wall. */
const FAINTEST = 5;
/** On the way from the background's colour to the cloth's: how far a scrap has come, next to the cloth and farthest off. */
const LIKENESS = { near: 0.3, far: 0.7 };
/** As a share of the reach. */
const FARTHEST = 0.85;
/** How far a scrap's colour may stray from that way, as a share of its length. */
const STRAY = 0.35;

/**
 * What the parser left to the background, and has to go with the `clothes` beside it: what it was not sure of,
 * what is like the cloth, and what is unlike the scene. To erase a little of the scene does less harm.
 */
export function findScraps(view: View, figure: Figure, clothes: Mask, suspect: Mask): Mask {
  const { picture, labels, unit } = view;
  const toClothes = distanceTo(clothes);
  const person = threshold(labels, 0);
  const unsure = without(suspect, person);
  const doubtful = without(
    union(
      unsure,
      findOddities(picture, { surface: complement(person), cover: person, least: FAINTEST }, unit),
    ),
    person,
    openScene(picture, person, unit),
    heldInScene(view, figure, unsure),
    threshold(toClothes, FARTHEST_SCRAP * unit),
    spared(view, figure, clothes),
  );
  const joined = keepComponents(doubtful, ({ pixels }) =>
    pixels.some((index) => toClothes.data[index] < TOUCHING * unit),
  );
  // The halo goes in any case.
  return union(likeCloth(view, clothes, toClothes), intersect(joined, threshold(toClothes, HALO * unit)));
}

/** A paper bag or an umbrella that the parser hardly saw stays whole, with the way up to the hand that holds it. */
function heldInScene(view: View, { arms }: Figure, unsure: Mask): Mask {
  const { labels, unit } = view;
  const under = arms
    .filter(({ handVisible }) => handVisible)
    .map((arm) => {
      const { x, y } = palmOf(arm, unit);
      const [aside, down] = [HELD.aside * unit, HELD.down * unit];
      return shapeIn(view, [
        point(x, y - aside),
        point(x + aside, y),
        point(x + aside, y + down),
        point(x - aside, y + down),
        point(x - aside, y),
      ]);
    });
  const holdsThing = (zone: Mask) => area(shrink(intersect(unsure, zone), HELD.thick * unit)) > 0;
  return union(newMask(labels), ...under.filter(holdsThing));
}

/** Stray hairs, fingertips, handles and the shadows of shoes are doubtful too, and they stay. */
function spared(view: View, { arms, feet, head }: Figure, clothes: Mask): Mask {
  const { labels, unit, box } = view;
  const hands = arms
    .filter(({ handVisible }) => handVisible)
    .map((arm) => discIn(view, palmOf(arm, unit), SPARED.hand * unit));
  const kept = without(withLabels(labels, ...HEADWEAR, Label.bag, Label.accessory), clothes);
  const [ear, ankle] = [head.centre.y, Math.min(feet[0].ankle.y, feet[1].ankle.y)].map((y) => y - box.top);
  const ends = complement(keepRows(complement(newMask(labels)), ear, ankle));
  return union(ends, grow(kept, SPARED.rim * unit), ...hands);
}

/** Fringes, straps and corners of the clothes. */
function likeCloth({ picture, labels, unit }: View, clothes: Mask, toClothes: Plane): Mask {
  const reach = SCRAP_REACH * unit;
  const clothColor = smoothColors(picture, clothes, SMOOTH_CELL * unit);
  const sceneColor = smoothColors(
    picture,
    without(threshold(toClothes, 0.4 * reach), threshold(labels, 0)),
    SMOOTH_CELL * unit,
  );
  const [sceneAt, clothAt] = [sceneColor, clothColor].map((field) => byPixel(field, labels.width));
  const scraps = newMask(labels);
  for (let index = 0; index < scraps.data.length; index++) {
    if (toClothes.data[index] > reach || labels.data[index] !== Label.background) continue;
    const mixture = mixtureAt(picture, index, sceneAt(index), clothAt(index));
    const needed = lerp(LIKENESS.near, LIKENESS.far, toClothes.data[index] / reach);
    if (mixture && mixture.share > needed && mixture.stray < STRAY) scraps.data[index] = 1;
  }
  // What goes on further is a thing in the scene that happens to have the cloth's colour.
  return keepComponents(scraps, ({ pixels }) =>
    pixels.every((index) => toClothes.data[index] < FARTHEST * reach),
  );
}

/** In body units. */
const HEM_SHADOW = { reach: 0.08, belowAnkle: 0.05, byShoe: 0.02 };

/** The dark line on the ground under a hem that reaches it. */
export function hemShadow(view: View, { feet }: Figure): Mask {
  const { labels, unit } = view;
  const ground =
    inView(view, feet[0].ankle.y < feet[1].ankle.y ? feet[1].ankle : feet[0].ankle).y +
    HEM_SHADOW.belowAnkle * unit;
  const hems = keepRows(withLabels(labels, Label.legwear, Label.skirt, Label.dress), ground);
  const byShoes = grow(
    keepRows(withLabels(labels, Label.shoes, ...LEGS), ground - unit / 2),
    HEM_SHADOW.byShoe * unit,
  );
  return without(keepRows(grow(hems, HEM_SHADOW.reach * unit), ground), threshold(labels, 0), byShoes);
}
