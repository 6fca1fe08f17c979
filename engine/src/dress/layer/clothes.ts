import type { Body, ColorPatch } from '../../body/types.ts';
import type { FittedOutfit } from '../fit/index.ts';
import { renderPart } from '../render/index.ts';
import type { Lighting } from '../shade/lighting.ts';
import { drawSleeves, layerArm, type DrawnSleeve } from './arms.ts';
import type { Canvas } from './canvas.ts';
import { layerBottoms } from './lower.ts';
import { allOf, anyOf, inside, under, type Stencil } from './patch.ts';
import { SHADOW } from './shadow.ts';
import { layerBase, layerSkin, layerWornTop, shadeOpenings } from './trunk.ts';
import { aboveWaistband, between, trunkOutline } from './zones.ts';

/** The log brightness that a top loses between the fronts of a jacket. */
const UNDER_OUTERWEAR = -0.1;
/** In levels: a hem curves, so what lies under it starts this far above its middle. */
const UNDER_HEM = 0.16;

/** Under sleeved outerwear a top shows only down the front and below the hem, and never at a shoulder. */
function topZone(body: Body, { outer, tuckedAt }: FittedOutfit): Stencil | undefined {
  const tucked = tuckedAt ? aboveWaistband(body, tuckedAt) : undefined;
  if (!outer?.sleeves) return tucked;
  const front = inside(trunkOutline(body, -0.5, outer.hemLevel, 0.75));
  const { gap = [] } = outer.torso;
  return allOf(anyOf(front, inside(gap), between(body, outer.hemLevel - UNDER_HEM, 5)), tucked);
}

/** Bottoms, top and outerwear, without their sleeves. Returns what was painted, innermost first. */
function layerTrunk(canvas: Canvas, body: Body, outfit: FittedOutfit, keptLower: ColorPatch[]): ColorPatch[] {
  const { top, bottom, outer, tuckedAt } = outfit;
  const painted: ColorPatch[] = [];
  const paint: Canvas['paint'] = (patch, options) => {
    canvas.paint(patch, options);
    painted.push(patch);
  };
  // Bottoms would show as slivers beside a top that hangs over them.
  const only = top && !tuckedAt ? between(body, top.hemLevel - UNDER_HEM, 5) : undefined;
  if (bottom) painted.push(...layerBottoms(canvas, body, bottom, only));
  for (const patch of keptLower) paint(patch, { only });
  if (top)
    paint(renderPart(body, top.torso, outer ? UNDER_OUTERWEAR : 0), {
      shadow: SHADOW.cloth,
      only: topZone(body, outfit),
    });
  if (outer && !top) layerWornTop(canvas, body, outer);
  if (outer) paint(renderPart(body, outer.torso), { shadow: SHADOW.outerwear });
  return painted;
}

/** With a new top or sleeved outerwear. Returns where the trunk's clothes are, and each arm's sleeves. */
export function layerNewTop(
  canvas: Canvas,
  body: Body,
  outfit: FittedOutfit,
  keptLower: ColorPatch[],
  lighting: Lighting,
): { clothes: Stencil; sleeves: DrawnSleeve[][] } {
  const uppers = [outfit.top, outfit.outer].filter((upper) => upper !== undefined);
  const openings = layerSkin(canvas, body, uppers);
  layerBase(canvas, body, outfit, lighting);
  const [first, ...others] = layerTrunk(canvas, body, outfit, keptLower).map(under);
  const clothes = anyOf(first, ...others);
  shadeOpenings(canvas, body, openings, clothes);
  const sleeves = body.arms.map((arm) => drawSleeves(body, arm, uppers));
  // Of crossed arms, the one whose hand is tucked away lies underneath.
  const arms = body.arms.toSorted((a, b) => Number(a.handVisible) - Number(b.handVisible));
  for (const arm of arms) layerArm(canvas, body, arm, sleeves[arm.side], clothes);
  canvas.paint(body.foreground.strap, { shadow: SHADOW.strap });
  return { clothes, sleeves };
}
