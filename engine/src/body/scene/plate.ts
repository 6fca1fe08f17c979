import { boxAround, lerp, padBox, point } from '../../geometry/index.ts';
import {
  complement,
  grow,
  intersect,
  runsOf,
  threshold,
  union,
  without,
  type Mask,
  type Pixels,
} from '../../image/index.ts';
import { palmOf } from '../measure/hand.ts';
import type { ColorPatch, Figure, MaskPatch } from '../types.ts';
import { boundsAround, colorPatch, discIn, labelsOf, maskIn, viewOf } from '../view.ts';
import { inpaint, type Surface } from './inpaint/index.ts';
import { hangHairBehind } from './nape.ts';
import { ARMPIT, band, HIPS } from './zones.ts';

/** In body units. Old clothes tint the pixels next to them, so the background counts only from a margin away. */
export const HALO = 0.018;
/** What a hand holds may pass for background, and must not be repeated. */
const HELD_REACH = 0.22;
const SOURCE_REACH = 0.3;
const CORE_DEPTH = 0.08;
export const SCENE: Surface = { grain: 'level', cell: 0.0115 };

/** What is behind the person, pieced together from their surroundings. */
export function paintPlate(photo: Pixels, figure: Figure, scraps: MaskPatch): ColorPatch {
  const corners = [boundsAround(labelsOf(figure), 0), scraps]
    .filter(({ width }) => width)
    .flatMap(({ left, top, width, height }) => [point(left, top), point(left + width - 1, top + height - 1)]);
  const view = viewOf(photo, figure, padBox(boxAround(corners), SOURCE_REACH * figure.unit, photo));
  const { picture, labels, unit } = view;
  const hidden = grow(union(threshold(labels, 0), maskIn(view, scraps)), HALO * unit);
  const known = complement(hidden);
  const hands = figure.arms.map((arm) => discIn(view, palmOf(arm, unit), HELD_REACH * unit));
  // The middle of the trunk is all but always covered again, so a plain guess will do there.
  const core = intersect(hidden, band(view, figure.torso.slice(ARMPIT, HIPS), -CORE_DEPTH * unit));
  const wanted = without(hidden, core);
  const scene = inpaint(picture, { known, usable: without(known, ...hands), wanted }, SCENE, unit);
  bridge(scene, core);
  hangHairBehind(scene, view, figure);
  return colorPatch(view, scene, hidden);
}

/** Blends each row of a `gap` from the colour before it to the colour after it. */
function bridge({ data }: Pixels, gap: Mask): void {
  const runs = runsOf(gap);
  for (let run = 0; run < runs.length; run += 2) {
    const [start, end] = [3 * runs[run], 3 * runs[run + 1]];
    for (let byte = start; byte < end; byte++)
      data[byte] = lerp(data[start - 3 + (byte % 3)], data[end + (byte % 3)], (byte - start) / (end - start));
  }
}
