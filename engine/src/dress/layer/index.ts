import type { Body } from '../../body/types.ts';
import { LEVEL } from '../fit/anatomy.ts';
import type { FittedOutfit } from '../fit/index.ts';
import { renderPart } from '../render/index.ts';
import type { Lighting } from '../shade/lighting.ts';
import { uncover } from '../uncover/index.ts';
import { drawSleeves, layerArm, layerHand, layerOwnArms } from './arms.ts';
import type { Canvas } from './canvas.ts';
import { layerBottoms, layerLegs } from './lower.ts';
import { inside, under } from './patch.ts';
import { layerBase, layerSkin, layerWornTop } from './trunk.ts';
import { trunkOutline } from './zones.ts';
import { type PlacedAccessories } from '../accessories/index.ts';
import { layerShoes } from './shoes.ts';

/** Paints the outfit from the back to the front. */
export function layerOutfit(
  canvas: Canvas,
  body: Body,
  outfit: FittedOutfit,
  { shoes, bag = [], glasses = [], hat = [] }: PlacedAccessories,
  lighting: Lighting,
): void {
  const { top, bottom, outer, newLegs, tuckedAt } = outfit;
  const uppers = [top, outer].filter((upper) => upper !== undefined);
  const { scene, keptLower, keptUpper } = uncover(body, { upper: uppers.length > 0, lower: newLegs });
  canvas.erase(scene);

  if (newLegs) layerLegs(canvas, body, bottom);
  if (shoes) layerShoes(canvas, body, shoes, newLegs);
  else if (newLegs) canvas.restore(body.foreground.shoes);
  if (uppers.length) layerSkin(canvas, body, uppers);
  if (uppers.length) layerBase(canvas, body, outfit, lighting);
  else if (bottom)
    canvas.paint(body.outfit.inner, {
      only: inside(trunkOutline(body, LEVEL.chest, bottom.waistLevel + 0.06, 1.2)),
    });

  const layerWaist = () => {
    if (bottom) layerBottoms(canvas, body, bottom);
    else if (!newLegs && keptLower) canvas.paint(keptLower);
  };
  const torsos = uppers.map(({ torso }) => renderPart(body, torso));
  if (tuckedAt) {
    canvas.paint(torsos[0], { shadow: 0.7, only: inside(trunkOutline(body, -1, tuckedAt + 0.08, 3)) });
    if (bottom) layerWaist();
    else if (keptLower)
      canvas.paint(keptLower, { only: inside(trunkOutline(body, tuckedAt, 5, 4)), shadow: 0.3 });
  } else {
    layerWaist();
    if (top) canvas.paint(torsos[0], { shadow: 0.8 });
    else if (outer) layerWornTop(canvas, body, outer);
    else if (keptUpper) canvas.paint(keptUpper, { shadow: 0.6 });
  }
  if (outer) canvas.paint(torsos[torsos.length - 1], { shadow: 1 });

  if (bottom && !uppers.length) layerOwnArms(canvas, body);
  const sleeves = body.arms.map((arm) => drawSleeves(body, arm, uppers));
  if (uppers.length) for (const arm of body.arms) layerArm(canvas, body, arm, sleeves[arm.side]);
  for (const part of bag) canvas.paint(renderPart(body, part), { shadow: 0.8 });
  for (const arm of body.arms) layerHand(canvas, body, arm, sleeves[arm.side]);
  canvas.restore(body.foreground.bag, { shadow: 0.4 });
  const onClothes = torsos.length ? under(torsos[torsos.length - 1]) : undefined;
  canvas.restore(body.foreground.head, onClothes && { shadow: 0.45, shadowOnly: onClothes });
  for (const part of [...glasses, ...hat]) canvas.paint(renderPart(body, part), { shadow: 0.6 });
}
