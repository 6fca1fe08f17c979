import { Label, type Body } from '../../body/types.ts';
import type { PlacedAccessories } from '../accessories/index.ts';
import type { FittedOutfit } from '../fit/index.ts';
import type { Lighting } from '../shade/lighting.ts';
import { uncover } from '../uncover/index.ts';
import { behindSleeves, layerHand } from './arms.ts';
import type { Canvas } from './canvas.ts';
import { layerNewTop } from './clothes.ts';
import { restoreFace } from './face.ts';
import { layerHat } from './hat.ts';
import { layerLegs, layerUncoveredLegs } from './lower.ts';
import { gatherUnder } from './ownBottoms.ts';
import { layerOwnShoes } from './ownShoes.ts';
import { labelled, outside, softened, under } from './patch.ts';
import { layerOwnTop } from './ownTop.ts';
import { layerNewLining, layerOwnLining } from './lining.ts';
import { SHADOW } from './shadow.ts';
import { layerShoes } from './shoes.ts';
import { eraseStrays } from './strays.ts';
import { layerBag, layerGlasses } from './things.ts';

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
  const { scene, keptLower, keptUpper } = uncover(body, { upper: newTop, lower: newLegs });
  canvas.erase(scene);
  const overHips = outfit.tuckedAt ? undefined : top;
  const bottoms = overHips && !newLegs ? gatherUnder(canvas, body, overHips, keptLower) : keptLower;
  if (newTop) layerNewLining(canvas, body, outfit);
  else if (newLegs) layerOwnLining(canvas, body);

  if (newLegs) layerLegs(canvas, body, outfit);
  else if (newTop) layerUncoveredLegs(canvas, body);
  if (accessories.shoes) layerShoes(canvas, body, accessories.shoes, newLegs);
  else if (newLegs) layerOwnShoes(canvas, body, outfit);
  else canvas.restore(body.foreground.shoes, { only: under(scene) });

  if (keptUpper) layerOwnTop(canvas, body, outfit, keptUpper);
  const dressed = newTop ? layerNewTop(canvas, body, outfit, bottoms, lighting) : undefined;
  if (newLegs && !newTop)
    canvas.paint(body.foreground.strap, { only: outside(under(body.outfit.upperArea)) });
  // A bag that would go with the old top stays with it too, unless nothing holds it any more.
  if (keptUpper) canvas.restore(keptUpper, { only: softened(labelled(body, [Label.bag]), 0.7) });
  if (newTop || newLegs) eraseStrays(canvas, body, scene);

  if (accessories.bag) layerBag(canvas, body, accessories.bag);
  for (const arm of body.arms) layerHand(canvas, body, arm, dressed?.sleeves[arm.side] ?? []);
  canvas.restore(body.foreground.bag, {
    only: dressed && behindSleeves(body, dressed.sleeves),
    shadow: SHADOW.strap,
    shadowOnly: under(scene),
  });
  canvas.restore(body.foreground.head, {
    only: (top ?? outer) ? undefined : under(scene),
    shadow: SHADOW.hair,
    shadowOnly: dressed?.clothes ?? under(scene),
  });
  restoreFace(canvas, body);
  if (accessories.glasses) layerGlasses(canvas, body, accessories.glasses);
  if (accessories.hat) layerHat(canvas, body, accessories.hat);
}
