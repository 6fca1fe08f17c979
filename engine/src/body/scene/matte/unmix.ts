import type { Pixels, Triple } from '../../../image/index.ts';
import { squaredGap, tonesAt, type Palette, type Swatch } from './palette.ts';

/** Before its colour is seen: the chances that a pixel shows the thing, what is behind it, or some of both. */
export type Prior = { front: number; back: number; mixed: number };
/** How much of a pixel the thing covers, and the thing's own colour there. */
export type Unmixed = { coverage: number; color: Triple };

/** Swatches that are rarer than this around a pixel are not tried as part of a mixture. */
const RARE = 0.03;
/** A mixture with a smaller chance than this is not looked for. */
const SELDOM = 0.04;
/** A density, per cubed byte. It leaves a colour that neither palette has to the prior. */
const UNSEEN = 1e-7;
const GAUSSIAN_SCALE = (2 * Math.PI) ** -1.5;

/** The thing casts a shadow on what is behind it. */
const SHADES = [
  { light: 1, chance: 0.7 },
  { light: 0.78, chance: 0.2 },
  { light: 0.58, chance: 0.1 },
];

const dimmed = (
  { tones: [brightness, warmth, blueness], color, variance }: Swatch,
  light: number,
): Swatch => ({
  tones: [light * brightness, light * warmth, light * blueness],
  color,
  variance: variance + ((1 - light) * 0.25) ** 2 * (brightness ** 2 + warmth ** 2),
});

/** Near a Gaussian, with a heavier tail. */
function falloff(squared: number, variance: number): number {
  const base = 1 / (1 + squared / (10 * variance));
  const cubed = base * base * base;
  return cubed * cubed;
}

function density(swatches: Swatch[], shares: Float32Array, tones: Triple): number {
  let total = UNSEEN;
  for (let index = 0; index < swatches.length; index++) {
    const { tones: centre, variance } = swatches[index];
    total +=
      (GAUSSIAN_SCALE * shares[index] * falloff(squaredGap(tones, centre), variance)) /
      (variance * Math.sqrt(variance));
  }
  return total;
}

/** Weighs every explanation of a pixel's colour: a swatch of either palette, or a mixture of one of each. */
export function unmixer(picture: Pixels, front: Palette, back: Palette) {
  const [frontShares, backShares] = [front, back].map(({ swatches }) => new Float32Array(swatches.length));
  const backInShade = SHADES.map(({ light, chance }) => ({
    chance,
    swatches: back.swatches.map((swatch) => dimmed(swatch, light)),
  }));
  let sharedBy = -1;
  return (index: number, prior: Prior): Unmixed => {
    // Shares change slowly, so a few pixels in a row use the same.
    if (index >> 3 !== sharedBy || index % picture.width === 0) {
      sharedBy = index >> 3;
      for (const [palette, shares] of [
        [front, frontShares],
        [back, backShares],
      ] as const)
        palette.sharesAt(index % picture.width, Math.floor(index / picture.width), shares);
    }
    const tones = tonesAt(picture, index);
    let covered = prior.front * density(front.swatches, frontShares, tones);
    let total = covered;
    for (const { swatches, chance } of backInShade)
      total += prior.back * chance * density(swatches, backShares, tones);
    const spill: Triple = [0, 0, 0];
    for (let near = 0; prior.mixed > SELDOM && near < frontShares.length; near++) {
      if (frontShares[near] < RARE) continue;
      const own = front.swatches[near];
      for (let far = 0; far < backShares.length; far++) {
        if (backShares[far] < RARE) continue;
        const other = back.swatches[far];
        const length = squaredGap(own.tones, other.tones) + 1;
        const toOther = squaredGap(tones, other.tones);
        const share = (length + toOther - squaredGap(tones, own.tones)) / (2 * length);
        if (share <= 0 || share >= 1) continue;
        const variance = share * own.variance + (1 - share) * other.variance;
        const weight =
          (prior.mixed *
            frontShares[near] *
            backShares[far] *
            falloff(toOther - share * share * length, variance)) /
          (2 * Math.PI * variance * Math.sqrt(length + 6 * variance));
        total += weight;
        covered += weight * share;
        for (let channel = 0; channel < 3; channel++)
          spill[channel] += weight * share * (1 - share) * (other.color[channel] - own.color[channel]);
      }
    }
    const color: Triple = [0, 0, 0];
    for (let channel = 0; channel < 3; channel++)
      color[channel] = picture.data[3 * index + channel] - spill[channel] / (covered || 1);
    return { coverage: covered / total, color };
  };
}
