import { CATEGORY_OF_TYPE, type Color, type GarmentType } from '#contract';
import { transform } from '../geometry/index.ts';
import { fromPixels, type Stages } from '../image/index.ts';
import type { GarmentTags } from '../types.ts';
import { whiteBalance } from './cloth/backdrop.ts';
import { cutCloth } from './cloth/cut.ts';
import { evenLight } from './cloth/light.ts';
import { restoreTone } from './cloth/tone.ts';
import { moveLandmarks, type Marking } from './perceive/landmarks.ts';
import { shapeAccessory } from './shape/accessory.ts';
import { withoutHanger } from './shape/hanger.ts';
import { layOut, levelling, type Layout } from './shape/layout.ts';
import { shapeSkirt, shapeTrousers } from './shape/lower.ts';
import { withStraps } from './shape/straps.ts';
import { shapeUpper } from './shape/upper.ts';
import type { Sighting } from './sighting.ts';
import { pictureOfParts } from './stages.ts';
import { nameColor } from './tags/color.ts';
import type { Garment } from './types.ts';
import { turn } from './view.ts';

export type Piece = { garment: Garment; cutout: Uint8Array; tags: GarmentTags };

const CUTOUT_WEBP = { quality: 88, effort: 0 };
const FOLDS = { studio: 0.45, worn: 1 };
/** How much of a plain garment's creases is ironed out. Fading, quilting and lapels look like creases too. */
const SMOOTHING = { usual: 0.62, structured: 0.42 };
const STRUCTURED: GarmentType[] = ['jeans', 'shorts', 'blazer', 'jacket', 'coat', 'skirt'];

/** Takes the room out of the picture: its lamp's colour, its shadows and the creases of lying on a bed. */
function relit(
  layout: Layout,
  { source, setting, tags, marked }: Sighting,
): { layout: Layout; folds: number; color: Color } {
  const { pure } = layout;
  if (setting !== 'room')
    return { layout, folds: FOLDS[setting], color: nameColor(layout.picture, pure, tags.pattern) };
  const hasMainColor = tags.pattern === 'plain' || tags.pattern === 'graphic';
  const smoothing =
    marked && hasMainColor ? SMOOTHING[STRUCTURED.includes(tags.type) ? 'structured' : 'usual'] : 0;
  const { picture, folds } = evenLight(layout.picture, pure, whiteBalance(source.photo), smoothing);
  const color = nameColor(picture, pure, tags.pattern);
  const toned =
    hasMainColor && (color === 'black' || color === 'white') ? restoreTone(picture, pure, color) : picture;
  return { layout: { ...layout, picture: { ...layout.picture, ...toned } }, folds, color };
}

/** Null when the landmarks make no garment, as with one that is folded or rolled up. */
function shapeClothing(
  layout: Layout,
  marking: Marking,
  { tags, setting }: Sighting,
  folds: number,
): Garment | null {
  const { type, pattern } = tags;
  const common = { type, folds, shown: setting === 'room' ? 'flat' : 'filled' } as const;
  const category = CATEGORY_OF_TYPE[type];
  if (category !== 'bottoms') {
    const layer = category === 'dresses' ? 'dress' : category === 'outerwear' ? 'outer' : 'top';
    const shape = shapeUpper(layout, marking, layer === 'dress', pattern === 'graphic');
    return shape && { kind: 'upper', layer, ...common, ...shape };
  }
  const marks = moveLandmarks(marking.landmarks, layout.picture.map);
  const mayHaveClips = setting === 'room' && pattern === 'plain';
  if (type === 'skirt') {
    const shape = shapeSkirt(layout, marks, mayHaveClips);
    return shape && { kind: 'skirt', ...common, ...shape };
  }
  const shape = shapeTrousers(layout, marks, mayHaveClips, type === 'shorts');
  return shape && { kind: 'trousers', ...common, ...shape };
}

async function layOutPiece({ source, look, angle, marked }: Sighting, marking?: Marking): Promise<Layout> {
  if (!marked || !marking) return layOut(source, look, turn(angle));
  const { landmarks, sleeves } = marking;
  const level = levelling(marked.marking.landmarks, marked.cut);
  if (marked.cut === 'upper' && sleeves === 'none')
    return layOut(source, { ...look, extent: [...look.extent, ...landmarks.openingTop] }, level);
  const layout = await layOut(source, look, level);
  const tops = landmarks[marked.cut === 'upper' ? 'neck' : 'waist'].map(
    (at) => transform(layout.picture.map, at).y,
  );
  return source.alpha ? layout : withoutHanger(layout, Math.min(...tops));
}

export async function preparePiece(sighting: Sighting, stages: Stages): Promise<Piece> {
  const { tags, marked } = sighting;
  const marking = marked?.cut === 'upper' ? withStraps(marked.marking) : marked?.marking;
  const { layout, folds, color } = relit(await layOutPiece(sighting, marking), sighting);
  const whole = cutCloth(layout.picture, layout.silhouette, layout.pure);
  const encoding = fromPixels(whole).webp(CUTOUT_WEBP).toBuffer();
  // Clothing whose shape is unclear still belongs in the closet; a look names it as a piece that it cannot draw.
  const garment =
    (marking && shapeClothing(layout, marking, sighting, folds)) ?? shapeAccessory(layout, whole, tags.type);
  await stages('garment-cutout', () => ({ pixels: whole }));
  await stages('garment-parts', () => pictureOfParts(garment, layout.picture));
  return { garment, cutout: await encoding, tags: { ...tags, category: CATEGORY_OF_TYPE[tags.type], color } };
}
