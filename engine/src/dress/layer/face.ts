import { Label, type Body } from '../../body/types.ts';
import { boxAround, distance, mix, padBox, smoothstep } from '../../geometry/index.ts';
import { planeOf } from '../../image/index.ts';
import { placesOf } from '../fit/strip.ts';
import type { Part } from '../part.ts';
import { renderPart } from '../render/index.ts';
import type { Canvas } from './canvas.ts';
import { allOf, inside, labelled, widened } from './patch.ts';
import { SHADOW } from './shadow.ts';

/** In distances from nose to chin: the disc that is the photo's own, and where its edge has faded out. */
const FACE = { exact: 0.81, faded: 0.86 };

/** The parser may take a beard or a shadow for clothes, so the face is put back whatever its labels say. */
export function restoreFace(canvas: Canvas, body: Body): void {
  const { nose, chin } = body.head;
  const size = distance(nose, chin);
  canvas.restoreIn(padBox(boxAround([nose]), FACE.faded * size, body), (box) =>
    planeOf(box, (_, x, y) =>
      smoothstep(FACE.faded, FACE.exact, Math.hypot(box.left + x - nose.x, box.top + y - nose.y) / size),
    ),
  );
}

/** A hat presses down the hair, so none is left standing around it. */
export function layerHat(canvas: Canvas, body: Body, hat: Part): void {
  const brim = placesOf(hat.mesh[hat.mesh.length - 5]);
  const [left, right] = [-3, 4].map((share) => mix(brim[0], brim[brim.length - 1], share));
  const above = inside([left, right, { ...right, y: -body.height }, { ...left, y: -body.height }]);
  canvas.erase(body.plate, allOf(widened(labelled(body, [Label.hair]), 0.008 * body.unit), above));
  canvas.paint(renderPart(body, hat), { shadow: SHADOW.cloth });
}
