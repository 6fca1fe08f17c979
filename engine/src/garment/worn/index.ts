import type { Take } from '#contract';
import { area, intersect, threshold, type Mask, type Pixels, type Stages } from '../../image/index.ts';
import type { Models } from '../../models/index.ts';
import type { GarmentHints } from '../../types.ts';
import { lookClosely, type Look } from '../perceive/look.ts';
import { sight, type Sighting } from '../sighting.ts';
import { extentOf, reproject, turn, wholeFrame } from '../view.ts';
import { isolate } from './isolate.ts';
import { findOutfit } from './outfit.ts';
import { choosePieces } from './takes.ts';

/** `clothes` is a close look at everything that is worn. A `possible` wearer must prove to be a person. */
type WornPhoto = { photo: Pixels; clothes?: Look; wearer: 'certain' | 'possible' };

/** In log odds: the parser is usually right about what is worn where, but errs on close-ups. */
const PARSER_SAY = 4;
const LEAST_CLOTHES_CHANCE = 0.25;
/** Where the two networks disagree on more of a piece than this leaves, the parser alone decides. */
const LEAST_AGREED = 0.85;

/** The cut-out network sees the gaps between arms and trunk that the parser closes. */
function withoutGaps(mask: Mask, clothes: Look | undefined): Mask {
  if (!clothes) return mask;
  const agreed = intersect(
    mask,
    threshold(reproject(clothes.silhouette, wholeFrame(mask, mask)), LEAST_CLOTHES_CHANCE),
  );
  return area(agreed) > LEAST_AGREED * area(mask) ? agreed : mask;
}

/** The garments to take from a photo of a dressed person; null when none can be made out. */
export async function sightWorn(
  models: Models,
  { photo, clothes, wearer }: WornPhoto,
  hints: GarmentHints,
  stages: Stages,
): Promise<{ sightings: Sighting[]; takes: Take[]; take: Take } | null> {
  const outfit = await findOutfit(models, photo, wearer === 'certain', stages);
  if (!outfit.length) return null;
  const { pieces, takes, take } = choosePieces(outfit, hints);
  const sightings: Sighting[] = [];
  for (const { mask, mayBe } of pieces) {
    const source = isolate(photo, withoutGaps(mask, clothes));
    const look = await lookClosely(models, source, extentOf(mask, turn(0)), turn(0));
    if (!look.extent.length) return null;
    sightings.push(
      await sight(
        models,
        { source, look, angle: 0, setting: 'worn' },
        {
          looks: [look.recognition],
          told: pieces.length === 1 ? hints.type : undefined,
          evidence: (type) => (mayBe(type) ? 0 : -PARSER_SAY),
        },
      ),
    );
  }
  return { sightings, takes, take };
}
