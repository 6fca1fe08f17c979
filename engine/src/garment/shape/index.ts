import { CATEGORY_OF_TYPE } from '#contract';
import { cutCloth } from '../cloth/cut.ts';
import { measureFolds } from '../cloth/shading.ts';
import { moveLandmarks, type Marking } from '../perceive/landmarks.ts';
import type { FlatPiece } from '../piece.ts';
import { hasMainColor } from '../tags/pattern.ts';
import type { Garment } from '../types.ts';
import { shapeAccessory } from './accessory.ts';
import { ironed } from './iron.ts';
import { shapeSkirt, shapeTrousers } from './lower.ts';
import { matchSleeves } from './matchSleeves.ts';
import { recutSleeves } from './recut.ts';
import { shapeUpper } from './upper.ts';

/** For patterned cloth, whose folds cannot be told from its pattern. */
const USUAL_FOLDS = { room: 0.3, studio: 0.45 };

function foldsOf({ layout, setting, tags: { pattern } }: FlatPiece): number {
  if (setting === 'worn') return 1;
  return hasMainColor(pattern)
    ? measureFolds(layout.picture, layout.pure, pattern === 'graphic')
    : USUAL_FOLDS[setting];
}

/** Null when the landmarks make no garment, as with one that is folded or rolled up. */
function shapeClothing(piece: FlatPiece, marking: Marking): Garment | null {
  const { layout, tags, setting } = piece;
  const { type, pattern } = tags;
  const common = { type, folds: foldsOf(piece), shown: setting === 'room' ? 'flat' : 'filled' } as const;
  const category = CATEGORY_OF_TYPE[type];
  if (category !== 'bottoms') {
    const layer = category === 'dresses' ? 'dress' : category === 'outerwear' ? 'outer' : 'top';
    const shape = shapeUpper(layout, marking, layer === 'dress', pattern === 'graphic');
    if (!shape) return null;
    const mend = hasMainColor(pattern) ? matchSleeves : recutSleeves;
    const sleeves = shape.sleeves && setting === 'room' ? mend(shape, shape.sleeves) : shape.sleeves;
    return { kind: 'upper', layer, ...common, ...shape, sleeves };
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

/** Clothing whose shape is unclear still belongs in the closet; a look names it as a piece that it cannot draw. */
export async function shapeGarment(piece: FlatPiece): Promise<Garment> {
  const { layout, marking, tags } = piece;
  return (
    (marking && shapeClothing(ironed(piece), marking)) ??
    shapeAccessory(layout, cutCloth(layout.picture, layout.silhouette, layout.pure), tags.type, piece.bearing)
  );
}
