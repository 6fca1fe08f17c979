import sharp from 'sharp';
import { argMin, sum, type Box, type Pair, type Size } from '../../geometry/index.ts';
import { planeOf, rgbOf, toPixels, type Pixels, type Plane, type Rgb } from '../../image/index.ts';
import { readWeights } from '../../models/onnx.ts';

/** What a donor is chosen by, in steps that matter about equally. */
export type Traits = Record<string, number>;

/** How a real leg's outline departs from a smooth one, at each section, as shares of its radius. */
export type Contour = { swells: number[]; sways: number[] };

/** One real limb, chest, hand or shoe, as `skin.json` lists it. All but chests have their outer edge on the right. */
export type DonorEntry = { tile: Box; traits: Traits; contour?: Contour };
export type DonorIndex<Entry = DonorEntry> = {
  arms: Entry[];
  legs: Pair<Entry>[];
  chests: Entry[];
  hands: Entry[];
  shoes: Pair<Entry>[];
};
export type Donors = DonorIndex & { atlas: Pixels };

export const TILES = {
  arm: { width: 36, height: 192 },
  leg: { width: 48, height: 256 },
  chest: { width: 176, height: 160 },
  hand: { width: 72, height: 96 },
  shoe: { width: 128, height: 86 },
} satisfies Record<string, Size>;

/**
 * `skin.png` holds no colours, only logarithms of ratios to each donor's own tone: green, then red and blue over green.
 * These are its levels for a step of 1 in each. The fourth channel is coverage.
 */
export const LEVELS = { shade: 50, hue: 100, zero: 150 };

let loaded: Promise<Donors> | undefined;

export const loadDonors = (): Promise<Donors> => (loaded ??= readDonors());

async function readDonors(): Promise<Donors> {
  const index = JSON.parse((await readWeights('skin.json')).toString()) as DonorIndex;
  return { ...index, atlas: await toPixels(sharp(await readWeights('skin.png'))) };
}

function readTile({ width, data }: Pixels, tile: Box, isMirrored: boolean, channel: number): Plane {
  return planeOf(tile, (_, x, y) => {
    const column = tile.left + (isMirrored ? tile.width - 1 - x : x);
    return data[4 * ((tile.top + y) * width + column) + channel];
  });
}

/** The donor's skin in levels, relative to their tone. */
export function shadingOf({ atlas }: Donors, { tile }: DonorEntry, isMirrored: boolean): Rgb {
  const [green, red, blue] = [0, 1, 2].map((channel) => readTile(atlas, tile, isMirrored, channel).data);
  return rgbOf((channel) => {
    const hue = [red, null, blue][channel];
    return planeOf(
      tile,
      (cell) =>
        (green[cell] - LEVELS.zero) / LEVELS.shade + (hue ? (hue[cell] - LEVELS.zero) / LEVELS.hue : 0),
    );
  });
}

export function coverageOf({ atlas }: Donors, { tile }: DonorEntry, isMirrored: boolean): Plane {
  const { data } = readTile(atlas, tile, isMirrored, 3);
  return planeOf(tile, (cell) => data[cell] / 255);
}

export const unlikeness = ({ traits }: DonorEntry, wanted: Traits): number =>
  sum(Object.entries(wanted).map(([name, value]) => (value - traits[name]) ** 2));

/** Both of a pair are one person's, either way round. */
export const closestPair = (pairs: Pair<DonorEntry>[], wanted: Pair<Traits>): Pair<DonorEntry> =>
  closest(
    pairs.flatMap(([left, right]): Pair<DonorEntry>[] => [
      [left, right],
      [right, left],
    ]),
    ([left, right]) => unlikeness(left, wanted[0]) + unlikeness(right, wanted[1]),
  );

export const closest = <Choice>(choices: Choice[], cost: (choice: Choice) => number): Choice =>
  choices[argMin(choices.map(cost))];
