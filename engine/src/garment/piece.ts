import { CATEGORY_OF_TYPE, type GarmentType } from '#contract';
import { fromPixels, type Stages } from '../image/index.ts';
import type { Models } from '../models/index.ts';
import type { GarmentTags } from '../types.ts';
import { whiteBalance } from './cloth/backdrop.ts';
import { cutCloth } from './cloth/cut.ts';
import { evenLight } from './cloth/light.ts';
import { findLandmarks, moveLandmarks, type Cut, type Marking } from './perceive/landmarks.ts';
import { lookClosely, type Look, type Source } from './perceive/look.ts';
import { shapeAccessory } from './shape/accessory.ts';
import { layOut, levelling, type Layout } from './shape/layout.ts';
import { shapeSkirt, shapeTrousers } from './shape/lower.ts';
import { shapeUpper } from './shape/upper.ts';
import { pictureOfParts } from './stages.ts';
import { nameColor } from './tags/color.ts';
import type { Garment, Skirt } from './types.ts';
import { turn } from './view.ts';

export type Piece = { garment: Garment; cutout: Uint8Array; tags: GarmentTags };

/** One garment that has been found and named. `look` shows it upright, after turning the photo by `angle`. */
export type Sighting = {
  source: Source;
  look: Look;
  angle: number;
  setting: 'room' | 'studio' | 'worn';
  tags: Omit<GarmentTags, 'category' | 'color'>;
};

const CUTOUT_WEBP = { quality: 88, effort: 0 };
/** The cosine of the steepest tilt that the landmarks were learnt on. */
const MOST_TILT = Math.cos(Math.PI / 9);
const FOLDS = { studio: 0.45, worn: 1 };
/** How much of a plain garment's creases is ironed out. Fading, quilting and lapels look like creases too. */
const SMOOTHING = { usual: 0.62, structured: 0.3 };
const STRUCTURED: GarmentType[] = ['jeans', 'shorts', 'blazer', 'jacket', 'coat', 'skirt'];

function cutOf(type: GarmentType): Cut | undefined {
  const category = CATEGORY_OF_TYPE[type];
  if (category === 'shoes' || category === 'accessories') return undefined;
  if (category === 'bottoms') return type === 'skirt' ? 'skirt' : 'trousers';
  return 'upper';
}

/** A garment that lies askew is looked at again, level. */
async function mark(
  models: Models,
  { source, look, angle }: Sighting,
  cut: Cut,
): Promise<{ look: Look; marking: Marking }> {
  const marking = await findLandmarks(models, look.features, look.silhouette, cut);
  const level = levelling(marking.landmarks, cut);
  if (level.yx * Math.sin(angle) + level.yy * Math.cos(angle) > MOST_TILT) return { look, marking };
  const levelLook = await lookClosely(models, source, look.extent, level);
  const again = await findLandmarks(models, levelLook.features, levelLook.silhouette, cut);
  return levelLook.extent.length && again.certainty > marking.certainty
    ? { look: levelLook, marking: again }
    : { look, marking };
}

/** Takes the room out of the picture: its lamp's colour, its shadows and the creases of lying on a bed. */
function relit(layout: Layout, { source, setting, tags }: Sighting): { layout: Layout; folds: number } {
  if (setting !== 'room') return { layout, folds: FOLDS[setting] };
  const hasMainColor = cutOf(tags.type) && (tags.pattern === 'plain' || tags.pattern === 'graphic');
  const smoothing = hasMainColor ? SMOOTHING[STRUCTURED.includes(tags.type) ? 'structured' : 'usual'] : 0;
  const { picture, folds } = evenLight(layout.picture, layout.pure, whiteBalance(source.photo), smoothing);
  return { layout: { ...layout, picture: { ...layout.picture, ...picture } }, folds };
}

function shapeClothing(
  layout: Layout,
  marking: Marking,
  { tags, setting }: Sighting,
  folds: number,
): Garment {
  const { type, pattern } = tags;
  const common: Pick<Skirt, 'type' | 'folds' | 'shown'> = {
    type,
    folds,
    shown: setting === 'room' ? 'flat' : 'filled',
  };
  const category = CATEGORY_OF_TYPE[type];
  if (category !== 'bottoms') {
    const layer = category === 'dresses' ? 'dress' : category === 'outerwear' ? 'outer' : 'top';
    return {
      kind: 'upper',
      layer,
      ...common,
      ...shapeUpper(layout, marking, layer === 'dress', pattern === 'graphic'),
    };
  }
  const marks = moveLandmarks(marking.landmarks, layout.picture.map);
  if (type === 'skirt') return { kind: 'skirt', ...common, ...shapeSkirt(layout, marks) };
  return { kind: 'trousers', ...common, ...shapeTrousers(layout, marks, type === 'shorts') };
}

export async function preparePiece(models: Models, sighting: Sighting, stages: Stages): Promise<Piece> {
  const { source, angle, tags } = sighting;
  const cut = cutOf(tags.type);
  const marked = cut && (await mark(models, sighting, cut));
  const straighten = marked ? levelling(marked.marking.landmarks, cut) : turn(angle);
  const { layout, folds } = relit(await layOut(source, (marked ?? sighting).look, straighten), sighting);
  const whole = cutCloth(layout.picture, layout.silhouette, layout.pure);
  const encoding = fromPixels(whole).webp(CUTOUT_WEBP).toBuffer();
  const garment = marked
    ? shapeClothing(layout, marked.marking, sighting, folds)
    : shapeAccessory(layout, whole, tags.type);
  const color = nameColor(layout.picture, layout.pure, tags.pattern);
  await stages('garment-cutout', () => ({ pixels: whole }));
  await stages('garment-parts', () => pictureOfParts(garment, layout.picture));
  return { garment, cutout: await encoding, tags: { ...tags, category: CATEGORY_OF_TYPE[tags.type], color } };
}
