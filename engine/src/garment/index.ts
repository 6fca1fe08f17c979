import type { Take } from '#contract';
import { fromPixels, NO_STAGES, type Stages } from '../image/index.ts';
import type { Models } from '../models/index.ts';
import { thumbhashOf } from '../photo/index.ts';
import { Refusal } from '../refusal.ts';
import type { AnalysedPiece, GarmentHints, Photo } from '../types.ts';
import { isStudioPhoto } from './cloth/backdrop.ts';
import { glimpseOf } from './perceive/look.ts';
import { likeliestType, type Recognition } from './perceive/recognise.ts';
import { survey } from './perceive/survey.ts';
import { cutOutPiece, pictureOf, type FlatPiece } from './piece.ts';
import { shapeGarment } from './shape/index.ts';
import { sight, type Sighting } from './sighting.ts';
import { openSource } from './source.ts';
import { pictureOfParts } from './stages.ts';
import type { Garment } from './types.ts';
import { sightWorn } from './worn/index.ts';

type Offer<Piece> = { pieces: Piece[]; takes: Take[]; take?: Take };
export type Analysis = Offer<FlatPiece & AnalysedPiece>;
export type Reading = Offer<AnalysedPiece & { garment: Garment }>;

/** This `alphaQuality` leaves 16 levels, enough for a soft edge, and few enough to be coded quickly as a palette. */
const CUTOUT_WEBP = { quality: 88, alphaQuality: 70, effort: 0 };

const POSSIBLE_WEARER = 0.04;
/** Between these chances of there being nothing to wear, a sure category saves the photo. */
const NOTHING = { likely: 0.5, sure: 0.85 };
/** An accessory can be unlike every training photo and still be clearly of one category; a cat or a sofa is not. */
const SURE_TYPE = 0.8;

const showsNothing = (chance: number, looks: Recognition[]): boolean =>
  chance > (likeliestType(looks).confidence < SURE_TYPE ? NOTHING.likely : NOTHING.sure);

export async function findPieces(
  models: Models,
  photo: Photo,
  hints: GarmentHints,
  stages: Stages,
): Promise<Offer<Sighting>> {
  const [source, glimpse] = await Promise.all([openSource(photo), glimpseOf(models, photo)]);
  const { chances, look, angle, looks } = await survey(models, source, glimpse);
  const wearer = chances.person > 0.5 ? 'certain' : 'possible';
  const worn =
    chances.person > POSSIBLE_WEARER &&
    (await sightWorn(models, { photo: source.photo, clothes: look, wearer }, hints, stages));
  if (worn) return { pieces: worn.sightings, takes: worn.takes, take: worn.take };
  // A told type is the member's word that there is a garment, as for a closet item that is prepared again.
  if (!look || (!hints.type && showsNothing(chances.nothing, looks))) throw new Refusal('no_garment');
  const setting = source.alpha || isStudioPhoto(source.photo) ? 'studio' : 'room';
  const sighting = await sight(models, { source, look, angle, setting }, { looks, told: hints.type });
  return { pieces: [sighting], takes: [] };
}

/** Finds, cuts out and tags what a photo offers to wear. Rejects with `Refusal`. */
export async function analyseGarment(
  models: Models,
  photo: Photo,
  hints: GarmentHints = {},
  stages: Stages = NO_STAGES,
): Promise<Analysis> {
  const found = await findPieces(models, photo, hints, stages);
  const pieces = found.pieces.map(async (sighting) => {
    const piece = await cutOutPiece(models, sighting);
    const pixels = pictureOf(piece);
    await stages('garment-cutout', () => ({ pixels }));
    const [cutout, thumbhash] = await Promise.all([
      fromPixels(pixels).webp(CUTOUT_WEBP).toBuffer(),
      thumbhashOf(fromPixels(pixels)),
    ]);
    return { ...piece, cutout, thumbhash };
  });
  return { ...found, pieces: await Promise.all(pieces) };
}

/** Cuts the analysed pieces into the parts that dressing needs. */
export async function shapePieces(analysis: Analysis, stages: Stages = NO_STAGES): Promise<Reading> {
  const pieces = analysis.pieces.map(async (piece) => {
    const garment = await shapeGarment(piece);
    await stages('garment-parts', () => pictureOfParts(garment, piece.layout.picture));
    return { garment, cutout: piece.cutout, thumbhash: piece.thumbhash, tags: piece.tags };
  });
  return { ...analysis, pieces: await Promise.all(pieces) };
}

export const readGarment = async (
  models: Models,
  photo: Photo,
  hints?: GarmentHints,
  stages?: Stages,
): Promise<Reading> => shapePieces(await analyseGarment(models, photo, hints, stages), stages);
