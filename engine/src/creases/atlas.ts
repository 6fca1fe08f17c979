import sharp from 'sharp';
import { crop, planeOf, sample, toPixels, type Plane } from '../image/index.ts';
import { readWeights } from '../models/onnx.ts';

export const DONORS = [
  'fittedTorso',
  'stiffTorso',
  'looseTorso',
  'thickTorso',
  'tuckedTorso',
  'softTorso',
  'crumpledTorso',
  'blousedTorso',
  'looseShortSleeve',
  'stiffShortSleeve',
  'softShortSleeve',
  'knitSleeve',
  'wovenSleeve',
  'bentSleeve',
  'slimSleeve',
  'leftStraightLeg',
  'rightStraightLeg',
  'leftSlimLeg',
  'rightSlimLeg',
  'leftWideLeg',
  'rightWideLeg',
  'leftShortLeg',
  'rightShortLeg',
  'straightSkirt',
  'longSkirt',
  'flaredSkirt',
  'fullSkirt',
  'shortFlaredSkirt',
  'gatheredSkirt',
  'flowingSkirt',
] as const;

/** The light and shade of real worn clothes, laid flat, in standard deviations of log brightness. */
export type CreaseAtlas = Record<(typeof DONORS)[number], Plane>;

/** The file holds one grey tile for each donor, side by side. */
export const TILE = { width: 96, height: 256 };
export const LEVELS_PER_DEVIATION = 32;

let loaded: Promise<CreaseAtlas> | undefined;

export const loadCreaseAtlas = (): Promise<CreaseAtlas> => (loaded ??= readCreaseAtlas());

async function readCreaseAtlas(): Promise<CreaseAtlas> {
  const { width, height, data } = await toPixels(sharp(await readWeights('creases.png')).extractChannel(0));
  const sheet = planeOf({ width, height }, (index) => (data[index] - 128) / LEVELS_PER_DEVIATION);
  const tiles = DONORS.map((donor, index) => [
    donor,
    crop(sheet, { ...TILE, left: index * TILE.width, top: 0 }),
  ]);
  return Object.fromEntries(tiles) as CreaseAtlas;
}

/** A donor's crease at `across` (-1 to 1) and `along` (0 to 1). */
const donorAt = (donor: Plane, across: number, along: number): number =>
  sample(donor, ((across + 1) / 2) * (donor.width - 1), along * (donor.height - 1));

/** A furrow shades itself, so a deep one is darker than its depth alone would make it. */
const deepened = (shade: number): number => (shade < 0 ? shade * (0.8 - 0.6 * Math.max(shade, -0.8)) : shade);

/** Donors and their gains: the log brightness that each adds for one of its standard deviations. */
export type Mix = Partial<Record<keyof CreaseAtlas, number>>;

/** Reads the mix as `donorAt` reads one donor, in log brightness. */
export function mixOf(atlas: CreaseAtlas, mix: Mix): (across: number, along: number) => number {
  const used = DONORS.filter((donor) => mix[donor]);
  const tiles = used.map((donor) => atlas[donor]);
  const gains = used.map((donor) => mix[donor] ?? 0);
  return (across, along) => {
    let total = 0;
    for (let index = 0; index < tiles.length; index++)
      total += gains[index] * donorAt(tiles[index], across, along);
    return deepened(total);
  };
}
