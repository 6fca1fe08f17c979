import { clamp, smoothstep } from '../../geometry/index.ts';
import {
  area,
  complement,
  crop,
  distanceTo,
  fillHoles,
  GAMMA,
  grow,
  intersect,
  shrink,
  threshold,
  union,
  without,
  type Mask,
  type Pixels,
  type Plane,
} from '../../image/index.ts';
import { smoothEdge, soften } from '../edges.ts';
import type { ColorPatch } from '../types.ts';
import { boundsAround, colorPatch, narrow, withPart, type View } from '../view.ts';
import { evenCloth } from './evenCloth.ts';
import { inpaint, type Surface } from './inpaint/index.ts';

/** In body units. Cloth next to what covered it lies in that thing's shadow, and is painted over too. */
const SHADOW = 0.04;
const EDGE = 0.012;
const STEPS = 0.011;
const SOURCE_REACH = 0.45;
const LEAST_CLEAR_AREA = 0.004;
const LARGEST_HOLE = 0.012;
const CLOTH: Surface = { grain: 'upright', cell: 0.008 };
/** Cloth darkens where it turns away at its outline. */
const ROUNDING = { reach: 0.09, depth: 0.26 };
/** For bottoms that are wholly hidden: a plain dark cloth. */
const UNKNOWN_CLOTH = [44, 46, 54];

/** In body units: made-up folds set in this far from the real cloth. */
const FOLDS_FROM = 0.1;
/** In bytes: black cloth shows its folds by a sheen, which this much more brightness stands for. */
const SHEEN = 22;

/** How made-up cloth is shaded: towards its `seams` as towards its outline, and by `folds` of log brightness. */
export type Tailoring = { seams?: Mask; folds?: Plane };

/** Extends the visible `cloth` over `hidden`, with its own colour and weave. */
export function continueCloth(
  view: View,
  cloth: Mask,
  hidden: Mask,
  { seams, folds }: Tailoring = {},
): ColorPatch {
  const box = boundsAround(union(cloth, hidden), 3 * STEPS * view.unit);
  const near = narrow(view, box);
  const seen = crop(cloth, box);
  const covered = crop(hidden, box);
  const whole = area(without(covered, seen))
    ? fillHoles(union(seen, covered), LARGEST_HOLE * view.unit ** 2)
    : seen;
  const missing = without(whole, seen);
  if (!area(missing)) return colorPatch(near, near.picture, soften(whole));
  const toOutline = distanceTo(complement(seams ? without(whole, crop(seams, box)) : whole));
  const part = boundsAround(missing, SOURCE_REACH * view.unit);
  const painted = paintMissing(
    narrow(near, part),
    crop(seen, part),
    crop(missing, part),
    crop(toOutline, part),
    folds && crop(crop(folds, box), part),
  );
  return colorPatch(near, withPart(near.picture, painted, part), smoothEdge(whole, STEPS * view.unit));
}

/** Continues the `known` cloth over `wanted`, with its weave and pattern. */
export function wovenOn(picture: Pixels, known: Mask, wanted: Mask, unit: number): Uint8Array {
  const painted = inpaint(picture, { known, usable: known, wanted }, CLOTH, unit);
  evenCloth(painted, known, wanted, unit);
  return painted.data;
}

function paintMissing(
  { picture, unit }: View,
  cloth: Mask,
  missing: Mask,
  toOutline: Plane,
  folds?: Plane,
): Pixels {
  const toMissing = distanceTo(missing);
  const toCloth = folds && distanceTo(cloth);
  const clear = intersect(shrink(cloth, EDGE * unit), threshold(toMissing, SHADOW * unit));
  const known = area(clear) > LEAST_CLEAR_AREA * unit ** 2 ? clear : cloth;
  const wanted = without(grow(missing, SHADOW * unit), known);
  const painted = area(known)
    ? wovenOn(picture, known, wanted, unit)
    : picture.data.map((_, byte) => UNKNOWN_CLOTH[byte % 3]);
  const data = picture.data.slice();
  for (let index = 0; index < wanted.data.length; index++) {
    if (!wanted.data[index]) continue;
    const share = smoothstep(SHADOW * unit, 0.55 * SHADOW * unit, toMissing.data[index]);
    const light = 1 - ROUNDING.depth * Math.max(0, 1 - toOutline.data[index] / (ROUNDING.reach * unit)) ** 2;
    const fold = toCloth ? folds.data[index] * smoothstep(0, FOLDS_FROM * unit, toCloth.data[index]) : 0;
    const gain = Math.exp(fold / GAMMA);
    for (let byte = 3 * index; byte < 3 * index + 3; byte++) {
      const shaded = clamp(gain * (light * painted[byte] + SHEEN) - SHEEN, 0, 255);
      data[byte] += Math.round((shaded - data[byte]) * share);
    }
  }
  return { ...picture, data };
}
