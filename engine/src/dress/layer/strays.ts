import { ARMS } from '../../body/labels.ts';
import { HALO } from '../../body/scene/plate.ts';
import { Label, type Body } from '../../body/types.ts';
import { boundsAround, rowsOf } from '../../body/view.ts';
import type { Box } from '../../geometry/index.ts';
import { crop, grow, keepComponents, toPlane, without } from '../../image/index.ts';
import type { Canvas } from './canvas.ts';

/** In square body units: a larger piece is a part of the person that a gap in the labels has cut off. */
const LARGEST = 0.2;
/** In body units. */
const REACH = 0.25;
const STAYING = [Label.shoes, ...ARMS];

/** Erases whatever the `erased` clothes held on to the person, and that now floats beside them. */
export function eraseStrays(canvas: Canvas, body: Body, erased: Box): void {
  const { labels, width, unit } = body;
  const plate = rowsOf(body.plate, erased.top - REACH * unit, erased.top + erased.height + REACH * unit);
  const figure = canvas.figureIn(plate);
  const stays = (index: number) =>
    STAYING.includes(
      labels[(plate.top + Math.floor(index / plate.width)) * width + plate.left + (index % plate.width)],
    );
  const strays = keepComponents(
    figure,
    (piece, rank) =>
      rank > 0 && !piece.touchesBorder && piece.size < LARGEST * unit ** 2 && !piece.pixels.some(stays),
  );
  if (!strays.data.includes(1)) return;
  const part = boundsAround(strays, 2 * HALO * unit);
  const [loose, all] = [crop(strays, part), crop(figure, part)];
  const gone = without(grow(loose, HALO * unit), grow(without(all, loose), 1));
  const box = { ...part, left: plate.left + part.left, top: plate.top + part.top };
  canvas.erase(plate, () => toPlane(gone), box);
}
