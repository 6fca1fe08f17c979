import { CLOTHES } from '../../body/labels.ts';
import { SURELY_FACE } from '../../body/scene/head.ts';
import type { Body } from '../../body/types.ts';
import { boxAround, distance, padBox, smoothstep } from '../../geometry/index.ts';
import type { Canvas } from './canvas.ts';
import { allOf, anyOf, around, labelled, outside, type Stencil } from './patch.ts';

/** In distances from nose to chin: the disc that is the photo's own, and where its edge has faded out. */
const FACE = { exact: 0.81, faded: 0.86 };

/** The middle of the face, fading out at `faded` distances from nose to chin. */
export function middleOfFace({ head: { nose, chin } }: Body, faded = FACE.faded): Stencil {
  const size = distance(nose, chin);
  return around(nose, (gap) => smoothstep(faded, FACE.exact, gap / size));
}

/**
 * The parser may take a beard or a shadow for clothes, so the very middle is put back whatever its labels say.
 * Further out, a turned face leaves room for a collar.
 */
export function restoreFace(canvas: Canvas, body: Body): void {
  const { nose, chin } = body.head;
  const size = distance(nose, chin);
  const veryMiddle = around(nose, (gap) => Number(gap <= SURELY_FACE * size));
  const face = anyOf(veryMiddle, outside(labelled(body, CLOTHES)));
  canvas.restoreIn(padBox(boxAround([nose]), FACE.faded * size, body), allOf(middleOfFace(body), face));
}
