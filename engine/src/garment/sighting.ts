import { CATEGORY_OF_TYPE, type GarmentType } from '#contract';
import type { Models } from '../models/index.ts';
import type { GarmentTags } from '../types.ts';
import { findBearing, type Bearing } from './perceive/accessory.ts';
import { cutOf, findLandmarks, type Cut, type Marking } from './perceive/landmarks.ts';
import { lookClosely, type Look, type Source } from './perceive/look.ts';
import { evidenceOfShape } from './perceive/proportions.ts';
import {
  isOnHanger,
  likeliestPattern,
  likeliestType,
  type Evidence,
  type Recognition,
} from './perceive/recognise.ts';
import { showsHanger } from './shape/hanger.ts';
import { levelling } from './shape/layout.ts';

/** One garment in a photo. `look` shows it upright, after turning the photo by `angle`. */
export type Find = {
  source: Source;
  look: Look;
  angle: number;
  setting: 'room' | 'studio' | 'worn';
  /** Of a worn garment: that its wearer stands in no studio. */
  isSnapshot?: boolean;
};

/** A garment that has been found and named; clothing has been marked too. */
export type Sighting = Find & {
  tags: Omit<GarmentTags, 'category' | 'color'>;
  bearing?: Bearing;
  marked?: { cut: Cut; marking: Marking; isOnHanger: boolean };
};

export type Clues = {
  looks: Recognition[];
  /** The member's word, which overrules everything. */
  told?: GarmentType;
  evidence?: Evidence;
};

/** The cosine of the steepest tilt at which the landmarks hold, about 11 degrees. */
const MOST_TILT = Math.cos(0.2);
/** Landmarks of a tilted garment can be sure and wrong, so level ones win unless they are this much less certain. */
const LEVEL_ADVANTAGE = 0.1;

/** A garment that lies askew is looked at again, level. */
async function mark(
  models: Models,
  { source, look, angle }: Find,
  cut: Cut,
): Promise<{ look: Look; marking: Marking }> {
  const marking = await findLandmarks(models, look.features, look.silhouette, cut);
  const level = levelling(marking.landmarks, cut);
  const isAskew = level.yx * Math.sin(angle) + level.yy * Math.cos(angle) <= MOST_TILT;
  if (!isAskew) return { look, marking };
  const levelLook = await lookClosely(models, source, look.extent, level);
  const again = await findLandmarks(models, levelLook.features, levelLook.silhouette, cut);
  return levelLook.extent.length && again.certainty + LEVEL_ADVANTAGE > marking.certainty
    ? { look: levelLook, marking: again }
    : { look, marking };
}

/** Names the garment and finds its landmarks, each helping the other. */
export async function sight(
  models: Models,
  find: Find,
  { looks, told, evidence = () => 0 }: Clues,
): Promise<Sighting> {
  const pattern = likeliestPattern([find.look.recognition]);
  const first = told ? { type: told, confidence: 1 } : likeliestType(looks, evidence);
  const cut = cutOf(first.type);
  if (!cut) {
    const isSolid = first.type === 'hat' || CATEGORY_OF_TYPE[first.type] === 'shoes';
    return {
      ...find,
      tags: { ...first, pattern },
      bearing: isSolid ? await findBearing(models, find.look) : undefined,
    };
  }
  const { look, marking } = await mark(models, find, cut);
  const ofShape = told ? undefined : evidenceOfShape(marking, cut, find.setting === 'room');
  const named = ofShape ? likeliestType(looks, (type) => evidence(type) + ofShape(type)) : first;
  // Legs only choose between trousers and shorts, and make the category no surer.
  const { confidence } = cut === 'trousers' ? first : named;
  const marked = {
    cut: cutOf(named.type) ?? cut,
    marking,
    isOnHanger: isOnHanger(looks) || showsHanger(look.hanger),
  };
  return { ...find, look, tags: { type: named.type, confidence, pattern }, marked };
}
