import { Label, type Body } from '../../body/types.ts';
import { boxAround, padBox } from '../../geometry/index.ts';
import { limbLength } from '../fit/anatomy.ts';
import { placesOf } from '../fit/strip.ts';
import type { Part } from '../part.ts';
import { renderPart } from '../render/index.ts';
import type { Canvas } from './canvas.ts';
import { allOf, anyOf, labelled, outside, softened, widened } from './patch.ts';
import { limbBeyond } from './zones.ts';

/** In body units. */
const OLD_SHOE_RIM = 0.008;

/** Takes the person's own shoes off and puts new ones on, under whatever hems stay. */
export function layerShoes(canvas: Canvas, body: Body, shoes: Part[], newLegs: boolean): void {
  const beyondAnkles = (past: number) => {
    const [left, right] = body.legs.map((leg) => limbBeyond(body, leg, limbLength(leg) + past * body.unit));
    return anyOf(left, right);
  };
  const bareFeet = allOf(labelled(body, [Label.leg, Label.leg + 1]), beyondAnkles(0.05));
  const old = widened(anyOf(labelled(body, [Label.shoes]), bareFeet), OLD_SHOE_RIM * body.unit);
  const feet = padBox(boxAround(shoes.flatMap(({ mesh }) => placesOf(mesh.flat()))), 0.3 * body.unit, body);
  canvas.erase(body.plate, old);
  for (const leg of body.bare.legs) canvas.paint(leg, { only: allOf(old, outside(beyondAnkles(0.12))) });
  const patches = shoes.map((part) => renderPart(body, part));
  for (const patch of patches) canvas.shadeGround(patch);
  for (const patch of patches) canvas.paint(patch);
  if (newLegs) return;
  canvas.restoreIn(feet, softened(labelled(body, [Label.legwear, Label.skirt, Label.dress]), 0.7));
}
