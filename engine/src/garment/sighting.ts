import { CATEGORY_OF_TYPE, type GarmentType } from '#contract';
import { clamp, distance, midpoint } from '../geometry/index.ts';
import type { Models } from '../models/index.ts';
import type { GarmentTags } from '../types.ts';
import { findBearing, type Bearing } from './perceive/accessory.ts';
import { findLandmarks, type Cut, type Marking } from './perceive/landmarks.ts';
import { lookClosely, type Look, type Source } from './perceive/look.ts';
import { likeliestPattern, likeliestType, type Evidence, type Recognition } from './perceive/recognise.ts';
import { levelling } from './shape/layout.ts';

/** One garment in a photo. `look` shows it upright, after turning the photo by `angle`. */
export type Find = { source: Source; look: Look; angle: number; setting: 'room' | 'studio' | 'worn' };

/** A garment that has been found and named; clothing has been marked too. */
export type Sighting = Find & {
  tags: Omit<GarmentTags, 'category' | 'color'>;
  bearing?: Bearing;
  marked?: { cut: Cut; marking: Marking };
};

export type Clues = {
  looks: Recognition[];
  /** The member's word, which overrules everything. */
  told?: GarmentType;
  evidence?: Evidence;
};

/** The cosine of the steepest tilt that the landmarks were learnt on. */
const MOST_TILT = Math.cos(Math.PI / 9);
/** Length over chest width: nine in ten tops are shorter than this, and nine in ten dresses longer. */
const DRESS_PROPORTION = 1.85;
const PROPORTION_WEIGHT = 11;
const MOST_EVIDENCE = 3;
const UNLIKELY_WITH_SLEEVES: Record<Marking['sleeves'], GarmentType[]> = {
  none: ['t_shirt', 'long_sleeve', 'polo'],
  short: ['tank_top', 'long_sleeve', 'sweater', 'hoodie', 'jacket', 'coat'],
  long: ['tank_top', 't_shirt'],
};

function cutOf(type: GarmentType): Cut | undefined {
  const category = CATEGORY_OF_TYPE[type];
  if (category === 'shoes' || category === 'accessories') return undefined;
  if (category === 'bottoms') return type === 'skirt' ? 'skirt' : 'trousers';
  return 'upper';
}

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
  return levelLook.extent.length && again.certainty > marking.certainty
    ? { look: levelLook, marking: again }
    : { look, marking };
}

/** The backbone sees the garment stretched to a square, so its true proportions are news. */
function evidenceOfShape({ landmarks: { neck, hem, armpit }, sleeves, neck: neckKind }: Marking): Evidence {
  const proportion = distance(midpoint(...neck), midpoint(...hem)) / distance(...armpit);
  const forLength = clamp(
    PROPORTION_WEIGHT * Math.log(proportion / DRESS_PROPORTION),
    -MOST_EVIDENCE,
    MOST_EVIDENCE,
  );
  return (type) => {
    if (cutOf(type) !== 'upper') return -Infinity;
    if (type === 'dress') return forLength;
    if (type === 'coat') return forLength / 2;
    const lacksNeck =
      (type === 'hoodie' && neckKind !== 'hood') || (type === 't_shirt' && neckKind === 'collar');
    return lacksNeck || UNLIKELY_WITH_SLEEVES[sleeves].includes(type) ? -MOST_EVIDENCE / 2 : 0;
  };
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
  const ofShape = evidenceOfShape(marking);
  const named =
    told || cut !== 'upper' ? first : likeliestType(looks, (type) => evidence(type) + ofShape(type));
  return { ...find, look, tags: { ...named, pattern }, marked: { cut, marking } };
}
