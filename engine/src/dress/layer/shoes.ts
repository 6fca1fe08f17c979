import { Label, type Body } from '../../body/types.ts';
import { boxAround, padBox } from '../../geometry/index.ts';
import { blur } from '../../image/index.ts';
import { limbLength } from '../fit/anatomy.ts';
import { placesOf } from '../fit/strip.ts';
import type { Part } from '../part.ts';
import { renderPart } from '../render/index.ts';
import type { Canvas } from './canvas.ts';
import { allOf, anyOf, labelled, outside, softened, type Stencil } from './patch.ts';
import { limbBeyond } from './zones.ts';

/** In body units. */
const OLD_SHOE_RIM = 0.008;

/** Takes the person's own shoes off and puts new ones on, under whatever hems stay. */
export function layerShoes(canvas: Canvas, body: Body, shoes: Part[], newLegs: boolean): void {
  const [left, right] = body.legs.map((leg) => limbBeyond(body, leg, limbLength(leg) + 0.03 * body.unit));
  const feet = anyOf(left, right);
  const old = anyOf(labelled(body, [Label.shoes]), allOf(labelled(body, [Label.leg, Label.leg + 1]), feet));
  const widened: Stencil = (box) => {
    const plane = blur(old(box), OLD_SHOE_RIM * body.unit);
    return { ...plane, data: plane.data.map((share) => Math.min(1, 6 * share)) };
  };
  canvas.erase(body.plate, widened);
  for (const leg of body.bare.legs) canvas.paint(leg, { only: allOf(widened, outside(feet)) });
  for (const part of shoes) canvas.paint(renderPart(body, part));
  if (newLegs) return;
  const around = padBox(boxAround(shoes.flatMap(({ mesh }) => placesOf(mesh.flat()))), 0.3 * body.unit, body);
  canvas.restoreIn(around, softened(labelled(body, [Label.legwear, Label.skirt, Label.dress]), 0.7));
}
