import sharp from 'sharp';
import type { Light } from '../../body/types.ts';
import { readWeights } from '../../models/onnx.ts';
import { smoothstep } from '../../geometry/index.ts';
import { crop, planeOf, sample, toPixels, type Plane } from '../../image/index.ts';

/** The creases of real worn clothes, unwrapped, in standard deviations. Each kind has two donors. */
export type CreaseAtlas = Record<'torso' | 'sleeve' | 'leg', [Plane, Plane]>;

/** What shading a part needs besides its shape. */
export type Lighting = {
  atlas: CreaseAtlas;
  light: Light;
  /** From 0 to 1: less for a garment whose picture already shows creases and roundness. */
  relief: number;
};

const TILES = 6;
const LEVELS_PER_DEVIATION = 40;

export async function loadCreaseAtlas(): Promise<CreaseAtlas> {
  const { width, height, data } = await toPixels(sharp(await readWeights('creases.png')).extractChannel(0));
  const sheet = planeOf({ width, height }, (index) => (data[index] - 128) / LEVELS_PER_DEVIATION);
  const tile = (index: number) =>
    crop(sheet, { left: (index * width) / TILES, top: 0, width: width / TILES, height });
  return { torso: [tile(0), tile(1)], sleeve: [tile(2), tile(3)], leg: [tile(4), tile(5)] };
}

/** A donor's crease at `across` (-1 to 1) and `along` (0 to 1). */
export const donorAt = (donor: Plane, across: number, along: number): number =>
  sample(donor, ((across + 1) / 2) * (donor.width - 1), along * (donor.height - 1));

export type MapSize = { width: number; height: number };

/** Tabulates log brightness over a part's `across` and `along`. */
export const shadingMap = (
  size: MapSize,
  value: (across: number, along: number, index: number) => number,
): Plane =>
  planeOf(size, (index, x, y) => value((2 * x) / (size.width - 1) - 1, y / (size.height - 1), index));

const EDGE_FALLOFF = 0.5;

/** A cylinder darkens towards its edges, and more on the side away from the light. */
export function roundness(across: number, sideLight: number): number {
  const squared = across * across;
  return 0.08 - EDGE_FALLOFF * squared * (0.55 + 0.45 * squared) + 0.8 * sideLight * across;
}

/** A smooth bump that is 1 at `centre` and 0 at `radius` from it. */
export const bump = (value: number, centre: number, radius: number): number =>
  smoothstep(radius, 0, Math.abs(value - centre));
