import type { Take } from '#contract';
import { NO_STAGES, type Stages } from '../image/index.ts';
import type { Models } from '../models/index.ts';
import { Refusal } from '../refusal.ts';
import type { GarmentHints, Photo } from '../types.ts';
import { isStudioPhoto } from './cloth/backdrop.ts';
import { likeliestType } from './perceive/recognise.ts';
import { survey } from './perceive/survey.ts';
import { preparePiece, type Piece } from './piece.ts';
import { sight } from './sighting.ts';
import { openSource } from './source.ts';
import { sightWorn } from './worn/index.ts';

export type Reading = { pieces: Piece[]; takes: Take[]; take?: Take };

const POSSIBLE_WEARER = 0.04;
/** Refusing a real garment does more harm than tagging something that is none. */
const SURELY_NOTHING = 0.6;
/** An accessory can be unlike every training photo and still be clearly of one category; a cat or a sofa is not. */
const SURE_TYPE = 0.8;

/** Finds what a photo offers to wear, and prepares it for dressing. Rejects with `Refusal`. */
export async function readGarment(
  models: Models,
  photo: Photo,
  hints: GarmentHints = {},
  stages: Stages = NO_STAGES,
): Promise<Reading> {
  const source = await openSource(photo);
  const { chances, look, angle, looks } = await survey(models, source);
  const wearer = chances.person > 0.5 ? 'certain' : 'possible';
  const worn =
    chances.person > POSSIBLE_WEARER &&
    (await sightWorn(models, { photo: source.photo, clothes: look, wearer }, hints, stages));
  if (worn) {
    const pieces = await Promise.all(worn.sightings.map((sighting) => preparePiece(sighting, stages)));
    return { pieces, takes: worn.takes, take: worn.take };
  }
  if (!look || (chances.nothing > SURELY_NOTHING && likeliestType(looks).confidence < SURE_TYPE))
    throw new Refusal('no_garment');
  const setting = source.alpha || isStudioPhoto(source.photo) ? 'studio' : 'room';
  const sighting = await sight(models, { source, look, angle, setting }, { looks, told: hints.type });
  return { pieces: [await preparePiece(sighting, stages)], takes: [] };
}
