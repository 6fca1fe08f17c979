import { CATEGORY_OF_TYPE, type Color, type GarmentType } from '#contract';
import { transform } from '../geometry/index.ts';
import type { GarmentTags } from '../types.ts';
import { whiteBalance } from './cloth/backdrop.ts';
import { cutCloth } from './cloth/cut.ts';
import { evenLight } from './cloth/light.ts';
import { restoreTone } from './cloth/tone.ts';
import { type Marking } from './perceive/landmarks.ts';
import { withoutHanger } from './shape/hanger.ts';
import { layOut, levelling, type Layout } from './shape/layout.ts';
import { withStraps } from './shape/straps.ts';
import type { Sighting } from './sighting.ts';
import { nameColor } from './tags/color.ts';
import type { Cloth } from './types.ts';
import { turn } from './view.ts';

/** A garment that is cut out, relit and tagged, but not yet cut into parts. */
export type FlatPiece = Pick<Sighting, 'setting' | 'bearing'> & {
  layout: Layout;
  marking?: Marking;
  folds: number;
  tags: GarmentTags;
};

/** In pixels: as far as a lossy format or a smaller copy mixes colours across the outline. */
const BLEED = 5;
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

export async function cutOutPiece(sighting: Sighting): Promise<FlatPiece> {
  const { tags, marked, setting, bearing } = sighting;
  const marking = marked?.cut === 'upper' ? withStraps(marked.marking) : marked?.marking;
  const { layout, folds, color } = relit(await layOutPiece(sighting, marking), sighting);
  return {
    layout,
    marking,
    folds,
    setting,
    bearing,
    tags: { ...tags, category: CATEGORY_OF_TYPE[tags.type], color },
  };
}

export const pictureOf = ({ layout }: FlatPiece): Cloth =>
  cutCloth(layout.picture, layout.silhouette, layout.pure, BLEED);
