import { endOf } from '../../body/measure/limb.ts';
import { Label, type Body } from '../../body/types.ts';
import { boxAround, move, padBox, point, type Point } from '../../geometry/index.ts';
import type { PlacedShoe } from '../accessories/shoes.ts';
import { renderPart } from '../render/index.ts';
import type { Canvas } from './canvas.ts';
import { drawFoot } from './foot.ts';
import { COLLAR_SHADE, GROUND_SHADES, HEM_SHADE, shade, TOE_SHADE } from './footShade.ts';
import { hemOn, hemsOf, SHREDS, strapless, takeOffShoes } from './oldShoes.ts';
import { allOf, anyOf, inside, labelled, under, widened, workedOut } from './patch.ts';
import { below } from './zones.ts';

/** Puts new shoes on, under whatever hems stay. */
export function layerShoes(canvas: Canvas, body: Body, shoes: PlacedShoe[], newLegs: boolean): void {
  const box = takeOffShoes(canvas, body, shoes, newLegs);
  const around = (points: Point[]) => padBox(boxAround(points), 0.12 * body.unit, body);
  for (const { footprint } of shoes) {
    for (const ground of GROUND_SHADES) {
      const fallen = footprint.map((at) =>
        move(at, point(-3 * body.light.side, 0.6), ground.sigma * body.unit),
      );
      shade(canvas, body, around(fallen), inside(fallen), ground);
    }
  }
  const drawn = shoes.flatMap((shoe) => {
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
    for (const gap of gaps) shade(canvas, body, around(gap), inside(gap), TOE_SHADE, under(foot));
    if (front) shade(canvas, body, foot, under(front), COLLAR_SHADE, under(foot));
    if (front) canvas.paint(front, { only });
    return back ? [back, foot] : [foot];
  });
  if (newLegs) return;
  const [first, ...others] = drawn.map(under);
  const hems = workedOut(hemsOf(body), box);
  shade(canvas, body, box, hems, HEM_SHADE, anyOf(first, ...others));
  canvas.restoreIn(
    box,
    allOf(hems, widened(anyOf(first, labelled(body, [Label.shoes]), ...others), 3 * SHREDS * body.unit)),
  );
}
