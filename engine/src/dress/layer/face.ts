import type { Body } from '../../body/types.ts';
import { boxAround, distance, padBox, smoothstep } from '../../geometry/index.ts';
import { planeOf } from '../../image/index.ts';
import type { Canvas } from './canvas.ts';

/** In distances from nose to chin: the disc that is the photo's own, and where its edge has faded out. */
const FACE = { exact: 0.88, faded: 0.98 };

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
