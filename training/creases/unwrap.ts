/** Lays the light and shade of one plain garment in a CCP photo flat, on the chart that the engine reads it from. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { TILE } from '../../engine/src/creases/atlas.ts';
import {
  argMax,
  lerp,
  linspace,
  mean,
  midpoint,
  mix,
  point,
  pointAt,
  smoothLine,
  type Point,
} from '../../engine/src/geometry/index.ts';
import {
  blur,
  decode,
  maskedBlur,
  maskOf,
  pick,
  planeOf,
  sample,
  shrink,
  toLinear,
  toPixels,
  toRgb,
  withLabels,
  without,
  type Mask,
  type Plane,
} from '../../engine/src/image/index.ts';
import { comb } from './comb.ts';

export type Source = {
  photo: string;
  /** In pixels: the blur that removes the cloth's own texture. */
  weave: number;
  /** Lines across the part as [x, y, x, y], which come to lie evenly down the tile. */
  rungs: number[][];
  /** Necklaces, strings and their shadows, as [left, top, right, bottom]. */
  hidden: number[][];
};

const BLACK_LEVEL = 0.006;
/** In deviations. Ridges brighter than this would make any cloth look like satin. */
const BRIGHTEST = 1.05;
const DARKEST = -3.9;
const GAINS = { fine: 1.9, broad: 0.35 };
/** Without some of the small wrinkles that combing removes, cloth looks airbrushed. */
const UNCOMBED = 0.35;
const FINE_SIGMA = 3.3;
const BROAD_SIGMA = 14;
/** In pixels: the masks are drawn loosely, and what is left out is filled from this far around. */
const MASK_MARGIN = 2;
const FILL_SIGMAS = [3, 10, 30];
const EDGE_ROUNDING = 14;

/** The label that covers most of the points. */
function garmentAt(labels: Mask, points: Point[]): Mask {
  const counts = new Uint32Array(256);
  for (const at of points) counts[pick(labels, at)]++;
  return withLabels(labels, argMax(counts.fill(0, 0, 1)));
}

/** Carries the cloth's brightness on under whatever hides it. */
function filled(brightness: Plane, cloth: Mask, weave: number): Plane {
  return [weave, ...FILL_SIGMAS].reduceRight(
    (coarse, sigma) => {
      const [fine, known] = [maskedBlur(brightness, cloth, sigma), blur(cloth, sigma)];
      return planeOf(cloth, (index) =>
        lerp(coarse.data[index], fine.data[index], Math.min(1, 2 * known.data[index])),
      );
    },
    maskedBlur(brightness, cloth, 100),
  );
}

/** Broad light belongs more to the donor's photo than to its cloth, and enlarging a tile softens its creases. */
function stressCreases(brightness: Plane, weave: number): Plane {
  const [fine, broad] = [FINE_SIGMA * weave, BROAD_SIGMA].map((sigma) => blur(brightness, sigma).data);
  return planeOf(
    brightness,
    (index) =>
      GAINS.fine * (brightness.data[index] - fine[index]) + fine[index] - (1 - GAINS.broad) * broad[index],
  );
}

/** The slope from side to side is the donor's light, which the wearer's photo replaces. */
function levelled(tile: Plane): Plane {
  const across = planeOf(TILE, (_, column) => (2 * column) / (TILE.width - 1) - 1).data;
  const level = mean(tile.data);
  const slope = 3 * mean(tile.data.map((value, index) => value * across[index]));
  return planeOf(TILE, (index) => tile.data[index] - level - slope * across[index]);
}

export async function unwrapCreases(
  ccpDir: string,
  { photo: name, weave, rungs, hidden }: Source,
): Promise<Plane> {
  const photo = await decode(await readFile(path.join(ccpDir, 'photos', `${name}.jpg`)));
  const labels = await toPixels(sharp(path.join(ccpDir, 'masks', `${name}.png`)).extractChannel(0));
  const [from, to] = [0, 2].map((start) => {
    const corners = rungs.map((rung) => point(rung[start], rung[start + 1]));
    const edge = linspace(0, corners.length - 1, TILE.height).map((index) => pointAt(corners, index));
    return smoothLine(edge, EDGE_ROUNDING);
  });
  const middle = from.map((at, row) => midpoint(at, to[row]));
  const covered = maskOf(labels, (_, x, y) =>
    hidden.some(([left, top, right, bottom]) => x >= left && x <= right && y >= top && y <= bottom),
  );
  const cloth = without(shrink(garmentAt(labels, middle), MASK_MARGIN), covered);

  const channels = toLinear(toRgb(photo));
  const brightness = planeOf(photo, (index) =>
    Math.log(mean(channels.map(({ data }) => data[index])) + BLACK_LEVEL),
  );
  const whole = filled(brightness, cloth, weave);
  const combed = comb(whole);
  const clean = stressCreases(
    planeOf(photo, (index) => lerp(combed.data[index], whole.data[index], UNCOMBED)),
    weave,
  );
  const tile = levelled(
    planeOf(TILE, (_, column, row) => {
      const { x, y } = mix(from[row], to[row], column / (TILE.width - 1));
      return sample(clean, x, y);
    }),
  );
  const deviation = Math.sqrt(mean(tile.data.map((depth) => depth ** 2)));
  return planeOf(TILE, (index) => {
    const depth = tile.data[index] / deviation;
    return depth > 0 ? BRIGHTEST * Math.tanh(depth / BRIGHTEST) : Math.max(depth, DARKEST);
  });
}
