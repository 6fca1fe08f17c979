import { CATEGORY_OF_TYPE } from '#contract';
import type { Models } from '../models/index.ts';
import type { GarmentTags } from '../types.ts';
import { whiteBalance } from './cloth/backdrop.ts';
import { cutCloth } from './cloth/cut.ts';
import { calmEdges } from './cloth/matte.ts';
import { restoreTone } from './cloth/tone.ts';
import { moveLandmarks, type Marking } from './perceive/landmarks.ts';
import { clearedOfHanger, withoutHanger, withoutHook } from './shape/hanger.ts';
import { layOut, levelling, type Layout } from './shape/layout.ts';
import { withStraps } from './shape/straps.ts';
import type { Sighting } from './sighting.ts';
import { nameColor, sampleColors, type ColorContext, type NamedColor } from './tags/color.ts';
import { hasMainColor } from './tags/pattern.ts';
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

/** Takes the room's lamp and the phone's exposure out of the picture. */
function relit(layout: Layout, { source, look, tags }: Sighting, named: NamedColor): Layout {
  const main = hasMainColor(tags.pattern) ? named : undefined;
  const picture = restoreTone(layout.picture, layout.pure, whiteBalance(source.photo, look.silhouette), main);
  return { ...layout, picture: placed(picture, layout.picture.map) };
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
  const cleared = marked.isOnHanger && look.hanger ? clearedOfHanger(layout, look.hanger) : layout;
  const bare = marked.isOnHanger && !marking.strapless ? withoutHanger(cleared, marks, cut) : cleared;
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
  const named = await nameColor(models, sampleColors(layout.picture, layout.pure), colorContextOf(sighting));
  return {
    layout: setting === 'room' ? relit(layout, sighting, named) : layout,
    marking,
    setting,
    bearing,
    tags: { ...tags, category: CATEGORY_OF_TYPE[tags.type], color: named.color },
  };
}

export const pictureOf = ({ layout }: FlatPiece): Cloth =>
  cutCloth(layout.picture, layout.silhouette, layout.pure, BLEED);
