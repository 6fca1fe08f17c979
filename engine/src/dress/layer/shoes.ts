import { endOf } from '../../body/measure/limb.ts';
import { Label, type Body } from '../../body/types.ts';
import { boxAround, padBox, type Point } from '../../geometry/index.ts';
import type { PlacedShoe } from '../accessories/shoes.ts';
import { renderPart } from '../render/index.ts';
import type { Canvas } from './canvas.ts';
import { drawFoot } from './foot.ts';
import { AROUND_SHOE, COLLAR_SHADE, HEM_SHADE, shade, shadeGround, TOE_SHADE } from './footShade.ts';
import { hemOn, hemsOf, SHREDS, strapless, takeOffShoes } from './oldShoes.ts';
import { allOf, anyOf, inside, labelled, outside, under, widened, workedOut, type Stencil } from './patch.ts';
import { below } from './zones.ts';

const around = (body: Body, points: Point[]) => padBox(boxAround(points), AROUND_SHOE * body.unit, body);

/** The inside of the shoe, the foot, then the outside. Returns what they cover. */
function layerShoe(canvas: Canvas, body: Body, shoe: PlacedShoe, newLegs: boolean): Stencil {
  const { leg, ankle, rim, gaps } = shoe;
  const { behind, before } = shoe.draw();
  const [back, front] = [behind, before].map((part) => part && renderPart(body, part));
  const foot = drawFoot(body, leg, ankle, rim, strapless(body, shoe));
  // A boot's shaft goes inside trousers that stay.
  const only = newLegs
    ? undefined
    : below(Math.min(hemOn(body, leg), endOf(leg).centre.y) - SHREDS * body.unit);
  if (back) canvas.paint(back, { only });
  canvas.paint(foot, { only });
  for (const gap of gaps) shade(canvas, body, around(body, gap), inside(gap), TOE_SHADE, under(foot));
  if (front) shade(canvas, body, foot, under(front), COLLAR_SHADE, under(foot));
  if (front) canvas.paint(front, { only });
  return anyOf(under(foot), under(back ?? foot));
}

/** Puts new shoes on, under whatever hems stay. */
export function layerShoes(canvas: Canvas, body: Body, shoes: PlacedShoe[], newLegs: boolean): void {
  const box = takeOffShoes(canvas, body, shoes, newLegs);
  const [far, near] = shoes;
  for (const { footprint } of shoes) shadeGround(canvas, body, around(body, footprint), inside(footprint));
  const farShoe = layerShoe(canvas, body, far, newLegs);
  // In a stride, the nearer shin passes in front of the other foot.
  canvas.paint(body.bare.legs[near.leg.side], {
    only: allOf(farShoe, outside(below(strapless(body, near)))),
  });
  const drawn = anyOf(farShoe, layerShoe(canvas, body, near, newLegs));
  if (newLegs) return;
  const hems = workedOut(hemsOf(body), box);
  shade(canvas, body, box, hems, HEM_SHADE, drawn);
  canvas.restoreIn(
    box,
    allOf(hems, widened(anyOf(drawn, labelled(body, [Label.shoes])), 3 * SHREDS * body.unit)),
  );
}
