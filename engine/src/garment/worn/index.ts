import type { Take } from '#contract';
import { type Pixels, type Stages } from '../../image/index.ts';
import type { Models } from '../../models/index.ts';
import type { GarmentHints } from '../../types.ts';
import { isStudioPhoto } from '../cloth/backdrop.ts';
import { lookClosely, type Look } from '../perceive/look.ts';
import { sight, type Sighting } from '../sighting.ts';
import { extentOf, reproject, turn, wholeFrame } from '../view.ts';
import { isolate } from './isolate.ts';
import { findOutfit } from './outfit.ts';
import { outlineOf } from './outline.ts';
import { choosePieces } from './takes.ts';

/** `clothes` is a close look at everything that is worn. A `possible` wearer must prove to be a person. */
type WornPhoto = { photo: Pixels; clothes?: Look; wearer: 'certain' | 'possible' };

/** In log odds: the parser is usually right about what is worn where, but errs on close-ups. */
const PARSER_SAY = 4;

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
  const chance = clothes && reproject(clothes.silhouette, wholeFrame(photo, photo));
  for (const { mask, labels, mayBe } of pieces) {
    const source = isolate(photo, outlineOf(mask, labels, chance));
    const look = await lookClosely(models, source, extentOf(mask, turn(0)), turn(0));
    if (!look.extent.length) return null;
    sightings.push(
      await sight(
        models,
        { source, look, angle: 0, setting: 'worn', isSnapshot: !isStudioPhoto(photo) },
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
