import { CATEGORY_OF_TYPE, type GarmentType } from '#contract';
import { fromPixels, type Stages } from '../image/index.ts';
import type { Models } from '../models/index.ts';
import type { GarmentTags } from '../types.ts';
import { cutCloth } from './cloth/cut.ts';
import { findLandmarks, moveLandmarks, type Cut, type Marking } from './perceive/landmarks.ts';
import type { Look, Source } from './perceive/look.ts';
import { shapeAccessory } from './shape/accessory.ts';
import { layOut, levelling, type Layout } from './shape/layout.ts';
import { shapeSkirt, shapeTrousers } from './shape/lower.ts';
import { shapeUpper } from './shape/upper.ts';
import { pictureOfParts } from './stages.ts';
import { nameColor } from './tags/color.ts';
import type { Garment } from './types.ts';
import { turn } from './view.ts';

export type Piece = { garment: Garment; cutout: Uint8Array; tags: GarmentTags };

/** One garment that has been found and named. `look` shows it upright, after turning the photo by `angle`. */
export type Sighting = {
  source: Source;
  look: Look;
  angle: number;
  tags: Omit<GarmentTags, 'category' | 'color'>;
};

const CUTOUT_WEBP = { quality: 88, effort: 0 };

function cutOf(type: GarmentType): Cut | undefined {
  const category = CATEGORY_OF_TYPE[type];
  if (category === 'shoes' || category === 'accessories') return undefined;
  if (category === 'bottoms') return type === 'skirt' ? 'skirt' : 'trousers';
  return 'upper';
}

function shapeClothing(layout: Layout, marking: Marking, type: GarmentType): Garment {
  const common = { type, folds: 0.5, shown: 'flat' } as const;
  const category = CATEGORY_OF_TYPE[type];
  if (category !== 'bottoms') {
    const layer = category === 'dresses' ? 'dress' : category === 'outerwear' ? 'outer' : 'top';
    return { kind: 'upper', layer, ...common, ...shapeUpper(layout, marking, layer === 'dress') };
  }
  const marks = moveLandmarks(marking.landmarks, layout.picture.map);
  if (type === 'skirt') return { kind: 'skirt', ...common, ...shapeSkirt(layout, marks) };
  return { kind: 'trousers', ...common, ...shapeTrousers(layout, marks, type === 'shorts') };
}

export async function preparePiece(models: Models, sighting: Sighting, stages: Stages): Promise<Piece> {
  const { source, look, angle, tags } = sighting;
  const cut = cutOf(tags.type);
  const marking = cut && (await findLandmarks(models, look.features, look.silhouette, cut));
  const layout = await layOut(source, look, marking ? levelling(marking.landmarks, cut) : turn(angle));
  const whole = cutCloth(layout.picture, layout.silhouette, layout.pure);
  await stages('garment-cutout', () => ({ pixels: whole }));
  const garment = marking
    ? shapeClothing(layout, marking, tags.type)
    : shapeAccessory(layout, whole, tags.type);
  await stages('garment-parts', () => pictureOfParts(garment, layout.picture));
  return {
    garment,
    cutout: await fromPixels(whole).webp(CUTOUT_WEBP).toBuffer(),
    tags: { ...tags, category: CATEGORY_OF_TYPE[tags.type], color: nameColor(layout) },
  };
}
