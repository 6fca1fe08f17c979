import { inpaint } from '../../body/scene/inpaint/index.ts';
import { HALO, SCENE } from '../../body/scene/plate.ts';
import type { ColorPatch } from '../../body/types.ts';
import { colorPatch, type View } from '../../body/view.ts';
import { blur, complement, grow, threshold, union, type Mask } from '../../image/index.ts';

/** In body units. */
const FADE = 0.014;
const CELL = 0.022;

/** The background over a `hole` that reaches further than the body's plate does: stray hairs, or a shoe's shadow. */
export function sceneBehind(view: View, hole: Mask): ColorPatch {
  const fade = FADE * view.unit;
  const wanted = grow(hole, 2 * fade);
  const known = complement(union(grow(threshold(view.labels, 0), HALO * view.unit), wanted));
  const scene = inpaint(view.picture, { known, usable: known, wanted }, { ...SCENE, cell: CELL }, view.unit);
  return colorPatch(view, scene, blur(grow(hole, fade), fade / 2));
}
