import type { Body } from '../../body/types.ts';
import type { PlacedAccessories } from '../accessories/index.ts';
import type { FittedOutfit } from '../fit/index.ts';
import type { Part } from '../part.ts';
import { renderPart } from '../render/index.ts';
import type { Lighting } from '../shade/lighting.ts';
import { uncover } from '../uncover/index.ts';
import { layerHand } from './arms.ts';
import type { Canvas } from './canvas.ts';
import { layerNewTop, layerOwnTop } from './clothes.ts';
import { layerHat, restoreFace } from './face.ts';
import { layerLegs, layerUncoveredLegs } from './lower.ts';
import { under } from './patch.ts';
import { SHADOW } from './shadow.ts';
import { layerShoes } from './shoes.ts';

/** Paints the outfit from the back to the front. */
export function layerOutfit(
  canvas: Canvas,
  body: Body,
  outfit: FittedOutfit,
  accessories: PlacedAccessories,
  lighting: Lighting,
): void {
  const { top, outer, newLegs } = outfit;
  // A waistcoat alone goes over the person's own top, sleeves and all.
  const newTop = Boolean(top ?? outer?.sleeves);
  const paintAll = (parts: Part[] = []) =>
    parts.forEach((part) => canvas.paint(renderPart(body, part), { shadow: SHADOW.thing }));
  const { scene, keptLower, keptUpper } = uncover(body, { upper: newTop, lower: newLegs });
  canvas.erase(scene);

  if (newLegs) layerLegs(canvas, body, outfit);
  else if (newTop) layerUncoveredLegs(canvas, body);
  if (accessories.shoes) layerShoes(canvas, body, accessories.shoes, newLegs);
  else canvas.restore(body.foreground.shoes, { only: newLegs ? undefined : under(scene) });

  if (keptUpper) layerOwnTop(canvas, body, outfit, keptUpper);
  const dressed = newTop ? layerNewTop(canvas, body, outfit, keptLower, lighting) : undefined;

  paintAll(accessories.bag);
  for (const arm of body.arms) layerHand(canvas, body, arm, dressed?.sleeves[arm.side] ?? []);
  canvas.restore(body.foreground.bag, { shadow: SHADOW.strap, shadowOnly: under(scene) });
  canvas.restore(body.foreground.head, {
    only: (top ?? outer) ? undefined : under(scene),
    shadow: SHADOW.hair,
    shadowOnly: dressed?.clothes ?? under(scene),
  });
  for (const hat of accessories.hat ?? []) layerHat(canvas, body, hat);
  restoreFace(canvas, body);
  paintAll(accessories.glasses);
}
