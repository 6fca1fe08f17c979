import type { Body, ColorPatch } from '../../body/types.ts';
import type { PlacedAccessories } from '../accessories/index.ts';
import { LEVEL } from '../fit/anatomy.ts';
import type { FittedOutfit } from '../fit/index.ts';
import type { FittedLower } from '../fit/trousers.ts';
import { endsAtWaist, wornHemLevel } from '../fit/worn.ts';
import type { Part } from '../part.ts';
import { renderPart } from '../render/index.ts';
import type { Lighting } from '../shade/lighting.ts';
import { uncover } from '../uncover/index.ts';
import { drawSleeves, layerArm, layerHand, layerOwnArms } from './arms.ts';
import type { Canvas } from './canvas.ts';
import { layerHat, restoreFace } from './face.ts';
import { layerBottoms, layerLegs } from './lower.ts';
import { allOf, anyOf, outside, under } from './patch.ts';
import { layerShoes } from './shoes.ts';
import { layerBase, layerSkin, layerWornTop } from './trunk.ts';
import { aboveWaistband, between, wornSleeves } from './zones.ts';

/** New bottoms under the person's own top. */
function layerUnderOwnTop(canvas: Canvas, body: Body, bottom: FittedLower, keptUpper: ColorPatch): void {
  canvas.paint(body.outfit.inner, { only: between(body, LEVEL.chest, bottom.waistLevel + 0.06) });
  if (endsAtWaist(body)) {
    layerBottoms(canvas, body, bottom);
    canvas.paint(keptUpper, {
      shadow: 0.8,
      only: anyOf(aboveWaistband(body, bottom.waistLevel), ...wornSleeves(body)),
    });
    return;
  }
  // Where the top hangs over them, they may not stick out beside it.
  const beside = allOf(between(body, 0, wornHemLevel(body) - 0.03), outside(under(body.outfit.lowerArea)));
  layerBottoms(canvas, body, bottom, outside(beside));
  canvas.paint(keptUpper, { shadow: 0.8 });
}

/** Bottoms, top and outerwear, without their sleeves. Returns what was painted, innermost first. */
function layerTrunk(
  canvas: Canvas,
  body: Body,
  outfit: FittedOutfit,
  keptLower: ColorPatch | null,
): ColorPatch[] {
  const { top, bottom, outer, tuckedAt } = outfit;
  const painted: ColorPatch[] = [];
  const paint: Canvas['paint'] = (patch, options) => {
    canvas.paint(patch, options);
    painted.push(patch);
  };
  if (bottom) painted.push(...layerBottoms(canvas, body, bottom));
  else if (keptLower) paint(keptLower);
  if (top)
    paint(renderPart(body, top.torso), {
      shadow: 1,
      only: tuckedAt ? aboveWaistband(body, tuckedAt) : undefined,
    });
  if (outer && !top) layerWornTop(canvas, body, outer);
  if (outer) paint(renderPart(body, outer.torso), { shadow: 1.2 });
  return painted;
}

/** Paints the outfit from the back to the front. */
export function layerOutfit(
  canvas: Canvas,
  body: Body,
  outfit: FittedOutfit,
  accessories: PlacedAccessories,
  lighting: Lighting,
): void {
  const { top, bottom, outer, newLegs } = outfit;
  const uppers = [top, outer].filter((upper) => upper !== undefined);
  // A waistcoat alone goes over the person's own top, sleeves and all.
  const newSleeves = Boolean(top ?? outer?.sleeves);
  const paintAll = (parts: Part[] = []) =>
    parts.forEach((part) => canvas.paint(renderPart(body, part), { shadow: 0.7 }));
  const { scene, keptLower, keptUpper } = uncover(body, { upper: newSleeves, lower: newLegs });
  canvas.erase(scene);

  if (newLegs) layerLegs(canvas, body, bottom);
  if (accessories.shoes) layerShoes(canvas, body, accessories.shoes, newLegs);
  else if (newLegs) canvas.restore(body.foreground.shoes);

  const sleeves = body.arms.map((arm) => drawSleeves(body, arm, uppers));
  let clothes = under(scene);
  if (newSleeves) {
    layerSkin(canvas, body, uppers);
    layerBase(canvas, body, outfit, lighting);
    const [first, ...others] = layerTrunk(canvas, body, outfit, keptLower).map(under);
    clothes = anyOf(first, ...others);
    // Of crossed arms, the one whose hand is tucked away lies underneath.
    const arms = body.arms.toSorted((a, b) => Number(a.handVisible) - Number(b.handVisible));
    for (const arm of arms) layerArm(canvas, body, arm, sleeves[arm.side], clothes);
    canvas.paint(body.foreground.strap, { shadow: 0.4 });
  } else if (keptUpper && (bottom ?? outer)) {
    if (bottom) layerUnderOwnTop(canvas, body, bottom, keptUpper);
    if (outer) canvas.paint(renderPart(body, outer.torso), { shadow: 1.2 });
    layerOwnArms(canvas, body, Boolean(outer));
  }

  paintAll(accessories.bag);
  for (const arm of body.arms) layerHand(canvas, body, arm, sleeves[arm.side]);
  canvas.restore(body.foreground.bag, { shadow: 0.4, shadowOnly: under(scene) });
  canvas.restore(body.foreground.head, { shadow: 0.55, shadowOnly: clothes });
  for (const hat of accessories.hat ?? []) layerHat(canvas, body, hat);
  restoreFace(canvas, body);
  paintAll(accessories.glasses);
}
