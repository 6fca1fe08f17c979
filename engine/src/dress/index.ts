import type { Fit } from '#contract';
import type { Body } from '../body/types.ts';
import type { Garment } from '../garment/types.ts';
import { NO_STAGES, type Pixels, type Stages } from '../image/index.ts';
import { Refusal } from '../refusal.ts';
import type { Look } from '../types.ts';
import { fitOutfit, type FittedOutfit } from './fit/index.ts';
import { Canvas } from './layer/canvas.ts';
import { layerOutfit } from './layer/index.ts';
import { sortOutfit } from './outfit.ts';

export { loadCreaseAtlas } from './shade/atlas.ts';
import { placeAccessories } from './accessories/index.ts';
import { type CreaseAtlas } from './shade/atlas.ts';

function outlinesOf({ bottom, top, outer }: FittedOutfit) {
  const uppers = [top, outer].flatMap((upper) =>
    upper ? [upper.torso, ...(upper.sleeves ?? []).map(({ part }) => part)] : [],
  );
  return [...(bottom?.parts ?? []), ...uppers].map(({ outline = [] }) => [...outline, outline[0]]);
}

/** Puts the garments on the body. Refuses when none of them can be worn in this photo. */
export async function dressBody(
  body: Body,
  garments: readonly Garment[],
  fit: Fit,
  atlas: CreaseAtlas,
  stages: Stages = NO_STAGES,
): Promise<{ pixels: Pixels; skipped: Look['skipped'] }> {
  const { outfit, skipped } = sortOutfit(garments);
  const accessories = placeAccessories(body, outfit);
  skipped.push(...accessories.skipped);
  if (skipped.length === garments.length) throw new Refusal('nothing_to_wear');

  const canvas = new Canvas(body);
  const fitted = fitOutfit(body, outfit, fit, atlas);
  await stages('fit', () => ({ pixels: canvas.pixels, lines: outlinesOf(fitted) }));
  layerOutfit(canvas, body, fitted, accessories.placed, {
    atlas,
    light: body.light,
    relief: 1,
    thick: false,
  });
  await stages('look', () => ({ pixels: canvas.pixels }));
  return { pixels: canvas.pixels, skipped: skipped.sort((a, b) => a.index - b.index) };
}
