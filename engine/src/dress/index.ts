import type { Fit } from '#contract';
import { Label, type Body } from '../body/types.ts';
import type { Garment } from '../garment/types.ts';
import { NO_STAGES, type Pixels, type Stages } from '../image/index.ts';
import { Refusal } from '../refusal.ts';
import type { Look } from '../types.ts';
import { fitOutfit, type FittedOutfit } from './fit/index.ts';
import { placesOf } from './fit/strip.ts';
import { shareShowing } from './fit/worn.ts';
import { Canvas } from './layer/canvas.ts';
import { layerOutfit } from './layer/index.ts';
import { settlePockets } from './layer/pockets.ts';
import { sortOutfit, type Outfit } from './outfit.ts';

export { loadCreaseAtlas } from '../creases/atlas.ts';
import { placeAccessories } from './accessories/index.ts';
import { type CreaseAtlas } from '../creases/atlas.ts';
import { hemOf } from './part.ts';

const ALL_BUT_A_GLIMPSE = 0.85;

function outlinesOf({ bottom, top, outer }: FittedOutfit) {
  const uppers = [top, outer].flatMap((upper) =>
    upper ? [upper.torso, ...(upper.sleeves ?? []).map(({ part }) => part)] : [],
  );
  return [...(bottom?.parts ?? []), ...uppers].map(({ outline = [] }) => [...outline, outline[0]]);
}

/** Pieces of which nothing shows under closed outerwear. */
function coveredPieces(outfit: Outfit, { top, bottom, outer }: FittedOutfit): Garment[] {
  if (!outer || outer.torso.gap) return [];
  const hem = hemOf(outer.torso);
  const showsTop = !outer.sleeves || ['collar', 'v', 'wide'].includes(outfit.outer?.neck.style ?? '');
  return [
    ...(outfit.top && top && !showsTop && hemOf(top.torso) < hem ? [outfit.top] : []),
    ...(outfit.bottom && bottom && Math.max(...bottom.parts.map(hemOf)) < hem ? [outfit.bottom] : []),
  ];
}

/** New bottoms go under the person's own coat, which stays when the top does. */
function underOwnCoat(body: Body, outfit: Outfit, { top, bottom, outer }: FittedOutfit): Garment[] {
  if (top || outer || !bottom || !outfit.bottom) return [];
  const places = bottom.parts.flatMap(({ mesh }) => placesOf(mesh.flat()));
  return shareShowing(body, places, [Label.outer, Label.bag]) > ALL_BUT_A_GLIMPSE ? [outfit.bottom] : [];
}

/** Finds each garment its place. Refuses when none of them can be worn in this photo. */
export function planOutfit(body: Body, garments: readonly Garment[]) {
  const { outfit, skipped } = sortOutfit(garments);
  const accessories = placeAccessories(body, outfit);
  skipped.push(...accessories.skipped);
  if (skipped.length === garments.length) throw new Refusal('nothing_to_wear');
  return { outfit, accessories, skipped };
}

/** Puts the garments on the body. */
export async function dressBody(
  body: Body,
  garments: readonly Garment[],
  fit: Fit,
  atlas: CreaseAtlas,
  stages: Stages = NO_STAGES,
): Promise<{ pixels: Pixels; skipped: Look['skipped'] }> {
  const { outfit, accessories, skipped } = planOutfit(body, garments);
  const canvas = new Canvas(body);
  const fitted = fitOutfit(body, outfit, fit, atlas);
  skipped.push(
    ...[...coveredPieces(outfit, fitted), ...underOwnCoat(body, outfit, fitted)].map((garment) => ({
      index: garments.indexOf(garment),
      reason: 'covered' as const,
    })),
  );
  await stages('fit', () => ({ pixels: canvas.pixels, lines: outlinesOf(fitted) }));
  const worn = settlePockets(body, fitted);
  layerOutfit(canvas, worn.body, worn.outfit, accessories.placed, {
    atlas,
    light: body.light,
    relief: 1,
    form: 1,
    thick: false,
    variant: 0,
  });
  await stages('look', () => ({ pixels: canvas.pixels }));
  return { pixels: canvas.pixels, skipped: skipped.sort((a, b) => a.index - b.index) };
}
