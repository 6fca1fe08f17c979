import { inpaint } from '../../body/scene/inpaint/index.ts';
import { HALO, SCENE } from '../../body/scene/plate.ts';
import type { ColorPatch } from '../../body/types.ts';
import { colorPatch, type View } from '../../body/view.ts';
import { blur, complement, grow, threshold, union, type Mask } from '../../image/index.ts';

/** In body units. */
const FADE = 0.014;

/** The background over a `hole` that reaches further than the body's plate does: stray hairs, or a shoe's shadow. */
export function sceneBehind(view: View, hole: Mask): ColorPatch {
  const fade = FADE * view.unit;
  const hidden = union(grow(threshold(view.labels, 0), HALO * view.unit), grow(hole, 2 * fade));
  const known = complement(hidden);
  const scene = inpaint(view.picture, { known, usable: known, wanted: hidden }, SCENE, view.unit);
  return colorPatch(view, scene, blur(grow(hole, fade), fade / 2));
}
