import { mixOf, type CreaseAtlas } from '../../creases/atlas.ts';
import { hangingShade } from '../../creases/hanging.ts';
import { interpolate, SIDE_SIGN, SIDES } from '../../geometry/index.ts';
import { newPlane, runsOf, type Mask, type Plane } from '../../image/index.ts';
import { SECTIONS_PER_BONE, type Figure } from '../types.ts';
import { boundsAround, inView, type View } from '../view.ts';
import { CROTCH, WAISTBAND } from './zones.ts';

/** How far down a donor's tile waist, crotch, knee and ankle lie. */
const RUNGS = [0, 0.2, 0.6, 1];
const LEG_FOLDS = { straight: 0.2, wide: 0.1 };
/** How many times as wide as the legs a skirt is taken to be. */
const SKIRT_SPARE = 1.15;

/** Writes `shadeAt` over the shape, with `across` running from -1 to 1 in each of its rows. */
function lay(folds: Plane, shape: Mask, shadeAt: (across: number, y: number) => number): Plane {
  const runs = runsOf(shape);
  for (let run = 0; run < runs.length; run += 2) {
    const [start, end] = [runs[run], runs[run + 1]];
    const y = Math.floor(start / shape.width);
    for (let index = start; index < end; index++)
      folds.data[index] = shadeAt((2 * (index - start + 0.5)) / (end - start) - 1, y);
  }
  return folds;
}

/** The log brightness of the folds of real trousers, over each leg's shape. */
export function trouserFolds(view: View, { torso, legs }: Figure, shapes: Mask[], atlas: CreaseAtlas): Plane {
  const folds = newPlane(view.labels);
  for (const side of SIDES) {
    const name = side ? 'right' : 'left';
    const donor = mixOf(atlas, {
      [`${name}StraightLeg`]: LEG_FOLDS.straight,
      [`${name}WideLeg`]: LEG_FOLDS.wide,
    });
    const joints = [1, 2].map((bone) => legs[side].sections[bone * SECTIONS_PER_BONE]);
    const heights = [torso[WAISTBAND], torso[CROTCH], ...joints].map(({ centre }) => inView(view, centre).y);
    const downs = Array.from({ length: folds.height }, (_, y) => interpolate(y, heights, RUNGS));
    lay(folds, shapes[side], (across, y) => donor(0.88 * SIDE_SIGN[side] * across, downs[y]));
  }
  return folds;
}

export function skirtFolds({ unit }: View, shape: Mask, atlas: CreaseAtlas): Plane {
  const { top, height } = boundsAround(shape, 0);
  const donor = hangingShade({ atlas, variant: 0 }, SKIRT_SPARE, height / unit);
  return lay(newPlane(shape), shape, (across, y) => donor(across, (y - top) / height));
}
