import type { Take } from '#contract';
import { NO_STAGES, type Stages } from '../image/index.ts';
import type { Models } from '../models/index.ts';
import { Refusal } from '../refusal.ts';
import type { GarmentHints, Photo } from '../types.ts';
import { lookAtWhole, lookClosely } from './perceive/look.ts';
import { chanceOf, likeliestPattern, likeliestType, uprightAngle } from './perceive/recognise.ts';
import { preparePiece, type Piece } from './piece.ts';
import { openSource } from './source.ts';
import { turn } from './view.ts';

export type Reading = { pieces: Piece[]; takes: Take[]; take?: Take };

/** Finds what a photo offers to wear, and prepares it for dressing. Rejects with `Refusal`. */
export async function readGarment(
  models: Models,
  photo: Photo,
  hints: GarmentHints = {},
  stages: Stages = NO_STAGES,
): Promise<Reading> {
  const source = await openSource(photo);
  const whole = await lookAtWhole(models, source);
  if (!whole.extent.length) throw new Refusal('no_garment');
  const { angle } = uprightAngle(whole.recognition);
  const look = await lookClosely(models, source, whole.extent, turn(angle));
  const looks = [whole.recognition, look.recognition];
  if (!look.extent.length || chanceOf('nothing', looks) > 0.5) throw new Refusal('no_garment');
  const named = hints.type ? { type: hints.type, confidence: 1 } : likeliestType(looks);
  const tags = { ...named, pattern: likeliestPattern(looks) };
  return { pieces: [await preparePiece(models, { source, look, angle, tags }, stages)], takes: [] };
}
