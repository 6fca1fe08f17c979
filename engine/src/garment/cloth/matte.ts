import { clamp, lerp, smoothstep } from '../../geometry/index.ts';
import {
  blur,
  fillRgb,
  newPlane,
  rgbOf,
  sample,
  threshold,
  type Mask,
  type Pixels,
  type Plane,
  type Rgb,
} from '../../image/index.ts';

/** Local colours are averaged over cells of this many pixels a side. */
const CELL = 6;
const SURE = 0.97;
/** Colour distances, on a scale of 0 to 255, between which colour goes from no say to its full say. */
const CONTRAST = { faint: 18, clear: 60 };
/** A pixel this far from every mix of cloth and backdrop is a third thing, such as a trim, and is the network's to judge. */
const THIRD_COLOR = { faint: 20, clear: 50 };
const FULL_DOUBT = 0.3;
const COLOR_WEIGHT = 0.65;
/** Slightly inside the edge, where no backdrop is mixed into the cloth. */
const EDGE_LEVEL = 0.53;

/** The mean colour of the pixels that are surely cloth (or surely not), spread over every cell. */
function localColors(picture: Pixels, chance: Plane, ofCloth: boolean): Rgb {
  const size = { width: Math.ceil(picture.width / CELL), height: Math.ceil(picture.height / CELL) };
  const [sums, counts] = [rgbOf(() => newPlane(size)), newPlane(size)];
  const [{ data: reds }, { data: greens }, { data: blues }] = sums;
  for (let y = 0; y < picture.height; y += 2) {
    for (let x = 0; x < picture.width; x += 2) {
      const index = y * picture.width + x;
      if ((ofCloth ? chance.data[index] : 1 - chance.data[index]) < SURE) continue;
      const cell = ((y / CELL) | 0) * size.width + ((x / CELL) | 0);
      reds[cell] += picture.data[3 * index];
      greens[cell] += picture.data[3 * index + 1];
      blues[cell] += picture.data[3 * index + 2];
      counts.data[cell]++;
    }
  }
  counts.data.forEach((count, cell) => {
    for (const { data } of sums) data[cell] /= count || 1;
    counts.data[cell] = count / (CELL / 2) ** 2;
  });
  return fillRgb(sums, counts);
}

/** Moves the network's soft edge to where the picture's colour turns from the cloth's into the backdrop's. */
export function sharpenSilhouette(picture: Pixels, chance: Plane): Mask {
  const [cloth, backdrop] = [localColors(picture, chance, true), localColors(picture, chance, false)];
  const score = newPlane(chance);
  for (let index = 0; index < score.data.length; index++) {
    const prior = (score.data[index] = chance.data[index]);
    if (prior >= SURE || prior <= 1 - SURE) continue;
    const x = ((index % picture.width) + 0.5) / CELL - 0.5;
    const y = (Math.floor(index / picture.width) + 0.5) / CELL - 0.5;
    let along = 0;
    let span = 1e-3;
    let apart = 0;
    for (let channel = 0; channel < 3; channel++) {
      const behind = sample(backdrop[channel], x, y);
      const difference = sample(cloth[channel], x, y) - behind;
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
    score.data[index] = lerp(prior, share, say);
  }
  return threshold(blur(score, 1.5), EDGE_LEVEL);
}
