import sharp from 'sharp';
import { crop, planeOf, sample, toPixels, type Plane } from '../../image/index.ts';
import { readWeights } from '../../models/onnx.ts';

export const DONORS = [
  'thinTorso',
  'thickTorso',
  'leftSleeve',
  'rightSleeve',
  'leftSlimLeg',
  'rightSlimLeg',
  'leftLooseLeg',
  'rightLooseLeg',
  'skirt',
] as const;

/** The creases of real worn clothes, laid flat, in standard deviations of log brightness. */
export type CreaseAtlas = Record<(typeof DONORS)[number], Plane>;

/** The file holds one grey tile for each donor, side by side. */
export const TILE = { width: 128, height: 256 };
export const LEVELS_PER_DEVIATION = 32;
/** How far down a limb's tile the elbow or knee lies. */
export const JOINT = 0.54;

export async function loadCreaseAtlas(): Promise<CreaseAtlas> {
  const { width, height, data } = await toPixels(sharp(await readWeights('creases.png')).extractChannel(0));
  const sheet = planeOf({ width, height }, (index) => (data[index] - 128) / LEVELS_PER_DEVIATION);
  const tiles = DONORS.map((donor, index) => [
    donor,
    crop(sheet, { ...TILE, left: index * TILE.width, top: 0 }),
  ]);
  return Object.fromEntries(tiles) as CreaseAtlas;
}

/** A donor's crease at `across` (-1 to 1) and `along` (0 to 1). */
export const donorAt = (donor: Plane, across: number, along: number): number =>
  sample(donor, ((across + 1) / 2) * (donor.width - 1), along * (donor.height - 1));
