import { clamp, lerp, smoothstep } from '../../geometry/index.ts';
import {
  blur,
  blurAt,
  newMask,
  fillRgb,
  indexesIn,
  newPlane,
  rgbOf,
  threshold,
  toPlane,
  type Mask,
  type Pixels,
  type Plane,
  type Rgb,
} from '../../image/index.ts';

/** Local colours are averaged over cells of this many pixels a side, from every third pixel. */
const CELL = 9;
const STRIDE = 3;
const SURE = 0.97;
/** Colour distances, on a scale of 0 to 255, between which colour goes from no say to its full say. */
const CONTRAST = { faint: 18, clear: 60 };
/** A pixel this far from every mix of cloth and backdrop is a third thing, such as a trim, and is the network's to judge. */
const THIRD_COLOR = { faint: 20, clear: 50 };
const STRONG_COLOR = 70;
const FULL_DOUBT = 0.3;
const COLOR_WEIGHT = 0.65;
/** Slightly inside the edge, where no backdrop is mixed into the cloth. */
const EDGE_LEVEL = 0.53;
const EDGE_SIGMA = 1.5;

/** In pixels of the network's answer: how far a vague edge is evened out. */
const CALM_SIGMA = 4.5;
/** The mean doubt, from 0 to 1, around a crisp edge and around a vague one. */
const DOUBT = { crisp: 0.16, vague: 0.34 };
const CALM_STEEPNESS = 5;
/** The share of cloth in the wider surroundings of an outer edge, and of a narrow gap, which must stay open. */
const SURROUNDED = { edge: 0.6, gap: 0.72 };

type ColorSums = { sums: Rgb; counts: Plane };

function sumRow(picture: Pixels, chance: Plane, y: number, cloth: ColorSums, backdrop: ColorSums): void {
  const { width, data } = picture;
  const firstCell = ((y / CELL) | 0) * cloth.counts.width;
  for (let x = 1; x < width; x += STRIDE) {
    const index = y * width + x;
    const prior = chance.data[index];
    if (prior < SURE && prior > 1 - SURE) continue;
    const { sums, counts } = prior > 0.5 ? cloth : backdrop;
    const cell = firstCell + ((x / CELL) | 0);
    sums[0].data[cell] += data[3 * index];
    sums[1].data[cell] += data[3 * index + 1];
    sums[2].data[cell] += data[3 * index + 2];
    counts.data[cell]++;
  }
}

function averaged({ sums, counts }: ColorSums): Rgb {
  for (let cell = 0; cell < counts.data.length; cell++) {
    const count = counts.data[cell] || 1;
    for (let channel = 0; channel < 3; channel++) sums[channel].data[cell] /= count;
    counts.data[cell] /= (CELL / STRIDE) ** 2;
  }
  return fillRgb(sums, counts);
}

/** The mean colours of the pixels that are surely cloth and surely not, each spread over every cell. */
function localColors(picture: Pixels, chance: Plane): Rgb[] {
  const size = { width: Math.ceil(picture.width / CELL), height: Math.ceil(picture.height / CELL) };
  const [cloth, backdrop] = [0, 1].map(() => ({ sums: rgbOf(() => newPlane(size)), counts: newPlane(size) }));
  for (let y = 1; y < picture.height; y += STRIDE) sumRow(picture, chance, y, cloth, backdrop);
  return [cloth, backdrop].map(averaged);
}

/** The network's chance, moved towards the share of the cloth's colour in the pixel where that is telling. */
function judged(picture: Pixels, index: number, prior: number, cloth: Rgb, backdrop: Rgb): number {
  const cell = ((index / picture.width / CELL) | 0) * cloth[0].width + (((index % picture.width) / CELL) | 0);
  let along = 0;
  let span = 1e-3;
  let apart = 0;
  for (let channel = 0; channel < 3; channel++) {
    const behind = backdrop[channel].data[cell];
    const difference = cloth[channel].data[cell] - behind;
    const offset = picture.data[3 * index + channel] - behind;
    along += offset * difference;
    apart += offset * offset;
    span += difference * difference;
  }
  const share = clamp(along / span, 0, 1);
  const unexplained = Math.sqrt(Math.max(0, apart - 2 * share * along + share * share * span));
  const say =
    COLOR_WEIGHT *
    smoothstep(CONTRAST.faint, CONTRAST.clear, Math.sqrt(span)) *
    smoothstep(THIRD_COLOR.clear, THIRD_COLOR.faint, unexplained) *
    smoothstep(0, FULL_DOUBT, Math.min(prior, 1 - prior));
  return lerp(prior, share, say);
}

function doubtOf(chance: Plane): Plane {
  const doubt = newPlane(chance);
  const [from, to] = [chance.data, doubt.data];
  for (let index = 0; index < to.length; index++) to[index] = 4 * from[index] * (1 - from[index]);
  return doubt;
}

/** Where cloth and backdrop look alike, the network's edge wanders after their patterns. A hem or a seam runs straight on. */
export function calmEdges(chance: Plane): Plane {
  const doubt = blur(doubtOf(chance), CALM_SIGMA);
  const vague = indexesIn(threshold(doubt, DOUBT.crisp));
  const calmed = toPlane(chance);
  if (!vague.length) return calmed;
  const calm = blur(chance, CALM_SIGMA).data;
  const around = blur(chance, 2.5 * CALM_SIGMA).data;
  for (const index of vague) {
    const even = clamp(0.5 + CALM_STEEPNESS * (calm[index] - 0.5), 0, 1);
    const say =
      smoothstep(DOUBT.crisp, DOUBT.vague, doubt.data[index]) *
      smoothstep(SURROUNDED.gap, SURROUNDED.edge, around[index]);
    calmed.data[index] = lerp(chance.data[index], even, say);
  }
  return calmed;
}

/** Before a pale, plain backdrop whatever has a strong colour is the thing itself, such as a gum sole that looks like a floor. */
export function trustColors({ data }: Pixels, chance: Plane): void {
  for (let index = 0; index < chance.data.length; index++) {
    if (chance.data[index] >= SURE) continue;
    const red = data[3 * index];
    const green = data[3 * index + 1];
    const blue = data[3 * index + 2];
    if (Math.max(red, green, blue) - Math.min(red, green, blue) > STRONG_COLOR) chance.data[index] = 1;
  }
}

/** Marks the pixels that are surely cloth, and returns those in doubt. */
function sortOut({ data }: Plane, cloth: Mask): number[] {
  const doubtful: number[] = [];
  const sure = cloth.data;
  for (let index = 0; index < data.length; index++) {
    if (data[index] >= SURE) sure[index] = 1;
    else if (data[index] > 1 - SURE) doubtful.push(index);
  }
  return doubtful;
}

/**
 * Moves the network's soft edge to where the picture's colour turns from the cloth's into the backdrop's.
 * `chance` is changed with it.
 */
export function sharpenSilhouette(picture: Pixels, chance: Plane): Mask {
  const [cloth, backdrop] = localColors(picture, chance);
  const silhouette = newMask(chance);
  const doubtful = sortOut(chance, silhouette);
  for (const index of doubtful)
    chance.data[index] = judged(picture, index, chance.data[index], cloth, backdrop);
  blurAt(chance, doubtful, EDGE_SIGMA).forEach((score, place) => {
    if (score > EDGE_LEVEL) silhouette.data[doubtful[place]] = 1;
  });
  return silhouette;
}
