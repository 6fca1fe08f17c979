import { CATEGORY_OF_TYPE, type Color, type GarmentType, type Pattern } from '#contract';
import type { Models } from '../models/index.ts';
import type { GarmentTags } from '../types.ts';
import { whiteBalance } from './cloth/backdrop.ts';
import { cutCloth } from './cloth/cut.ts';
import { evenLight } from './cloth/light.ts';
import { calmEdges } from './cloth/matte.ts';
import { restoreTone } from './cloth/tone.ts';
import { moveLandmarks, type Marking } from './perceive/landmarks.ts';
import { withoutHanger, withoutHook } from './shape/hanger.ts';
import { layOut, levelling, type Layout } from './shape/layout.ts';
import { withStraps } from './shape/straps.ts';
import type { Sighting } from './sighting.ts';
import { nameColor, sampleColors, type ColorContext } from './tags/color.ts';
import type { Cloth } from './types.ts';
import { placed, turn } from './view.ts';

/** A garment that is cut out, relit and tagged, but not yet cut into parts. */
export type FlatPiece = Pick<Sighting, 'setting' | 'bearing'> & {
  layout: Layout;
  marking?: Marking;
  tags: GarmentTags;
};

/** In pixels: as far as a lossy format or a smaller copy mixes colours across the outline. */
const BLEED = 5;
/** How much of a plain garment's creases is ironed out. Fading, quilting and lapels look like creases too. */
const SMOOTHING = { usual: 0.85, structured: 0.58 };
const STRUCTURED: GarmentType[] = ['jeans', 'shorts', 'blazer', 'jacket', 'coat', 'skirt'];

export const hasMainColor = (pattern: Pattern): boolean => pattern === 'plain' || pattern === 'graphic';

/** Takes the room out of the picture: its lamp's colour, its shadows and the creases of lying on a bed. */
function relit(layout: Layout, { source, look, tags, marked }: Sighting, color: Color): Layout {
  const { pure } = layout;
  const isEven = hasMainColor(tags.pattern);
  const smoothing = marked && isEven ? SMOOTHING[STRUCTURED.includes(tags.type) ? 'structured' : 'usual'] : 0;
  const print = tags.pattern === 'graphic' ? 'seen' : marked?.cut === 'upper' ? 'possible' : 'unlikely';
  const balance = whiteBalance(source.photo, look.silhouette);
  const picture = evenLight(layout.picture, pure, balance, smoothing, print);
  const toned =
    isEven && (color === 'black' || color === 'white') ? restoreTone(picture, pure, color) : picture;
  return { ...layout, picture: placed(toned, layout.picture.map) };
}

export async function layOutPiece(
  { source, look, angle, marked, setting }: Sighting,
  marking?: Marking,
): Promise<Layout> {
  if (!marked || !marking) return layOut(source, look, turn(angle), setting === 'studio');
  const { cut } = marked;
  const isSleeveless = cut === 'upper' && marking.sleeves === 'none';
  const extent = isSleeveless ? [...look.extent, ...marking.landmarks.openingTop] : look.extent;
  const silhouette = source.alpha ? look.silhouette : placed(calmEdges(look.silhouette), look.silhouette.map);
  const layout = await layOut(
    source,
    { ...look, extent, silhouette },
    levelling(marked.marking.landmarks, cut),
  );
  if (source.alpha) return layout;
  const marks = moveLandmarks(marking.landmarks, layout.picture.map);
  const bare = marked.isOnHanger && !marking.strapless ? withoutHanger(layout, marks, cut) : layout;
  return isSleeveless ? bare : withoutHook(bare, marks[cut === 'upper' ? 'neck' : 'waist']);
}

export const colorContextOf = ({ setting, isSnapshot, tags: { type } }: Sighting): ColorContext => ({
  light: setting === 'room' ? 'room' : isSnapshot ? 'street' : 'studio',
  type,
});

export async function cutOutPiece(models: Models, sighting: Sighting): Promise<FlatPiece> {
  const { tags, marked, setting, bearing } = sighting;
  const marking = marked?.cut === 'upper' ? withStraps(marked.marking) : marked?.marking;
  const layout = await layOutPiece(sighting, marking);
  const color = await nameColor(models, sampleColors(layout.picture, layout.pure), colorContextOf(sighting));
  return {
    layout: setting === 'room' ? relit(layout, sighting, color) : layout,
    marking,
    setting,
    bearing,
    tags: { ...tags, category: CATEGORY_OF_TYPE[tags.type], color },
  };
}

export const pictureOf = ({ layout }: FlatPiece): Cloth =>
  cutCloth(layout.picture, layout.silhouette, layout.pure, BLEED);
