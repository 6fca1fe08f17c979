import { feather } from '../../body/edges.ts';
import { inpaint } from '../../body/scene/inpaint/index.ts';
import { HALO, SCENE } from '../../body/scene/plate.ts';
import type { ColorPatch } from '../../body/types.ts';
import { colorPatch, type View } from '../../body/view.ts';
import { complement, grow, threshold, union, type Mask } from '../../image/index.ts';

/** The background over a `hole` that reaches further than the body's plate does: stray hairs, or a shoe's shadow. */
export function sceneBehind(view: View, hole: Mask): ColorPatch {
  const hidden = union(grow(threshold(view.labels, 0), HALO * view.unit), grow(hole, 2));
  const known = complement(hidden);
  const scene = inpaint(view.picture, { known, usable: known, wanted: hidden }, SCENE, view.unit);
  return colorPatch(view, scene, feather(hole));
}
