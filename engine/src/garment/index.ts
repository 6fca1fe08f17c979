import type { GarmentType, Take } from '#contract';
import { NO_STAGES, type Stages } from '../image/index.ts';
import type { Models } from '../models/index.ts';
import { Refusal } from '../refusal.ts';
import type { GarmentHints, Photo } from '../types.ts';
import { isStudioPhoto } from './cloth/backdrop.ts';
import { lookClosely, type Source } from './perceive/look.ts';
import { likeliestPattern, likeliestType, type Recognition } from './perceive/recognise.ts';
import { survey } from './perceive/survey.ts';
import { preparePiece, type Piece, type Sighting } from './piece.ts';
import { openSource } from './source.ts';
import { extentOf, turn } from './view.ts';
import { isolate } from './worn/isolate.ts';
import { findOutfit } from './worn/outfit.ts';
import { choosePieces } from './worn/takes.ts';

export type Reading = { pieces: Piece[]; takes: Take[]; take?: Take };

function tagsOf(
  looks: Recognition[],
  told?: GarmentType,
  mayBe?: (type: GarmentType) => boolean,
): Sighting['tags'] {
  const named = told ? { type: told, confidence: 1 } : likeliestType(looks, mayBe);
  return { ...named, pattern: likeliestPattern(looks.slice(-1)) };
}

async function readWorn(
  models: Models,
  { photo }: Source,
  hints: GarmentHints,
  stages: Stages,
): Promise<Reading | null> {
  const outfit = await findOutfit(models, photo, stages);
  if (!outfit.pieces.length) return null;
  const { pieces: chosen, ...takes } = choosePieces(outfit.pieces, hints);
  const pieces: Piece[] = [];
  for (const { mask, mayBe } of chosen) {
    const source = isolate(photo, mask);
    const look = await lookClosely(models, source, extentOf(mask, turn(0)), turn(0));
    const tags = tagsOf([look.recognition], chosen.length === 1 ? hints.type : undefined, mayBe);
    pieces.push(await preparePiece(models, { source, look, angle: 0, tags, setting: 'worn' }, stages));
  }
  return { pieces, ...takes };
}

/** Finds what a photo offers to wear, and prepares it for dressing. Rejects with `Refusal`. */
export async function readGarment(
  models: Models,
  photo: Photo,
  hints: GarmentHints = {},
  stages: Stages = NO_STAGES,
): Promise<Reading> {
  const source = await openSource(photo);
  const { scene, look, angle, looks } = await survey(models, source);
  const worn = scene === 'person' && (await readWorn(models, source, hints, stages));
  if (worn) return worn;
  if (scene === 'nothing' || !look) throw new Refusal('no_garment');
  const setting = source.alpha || isStudioPhoto(source.photo) ? 'studio' : 'room';
  const sighting = { source, look, angle, setting, tags: tagsOf(looks, hints.type) } as const;
  return { pieces: [await preparePiece(models, sighting, stages)], takes: [] };
}
