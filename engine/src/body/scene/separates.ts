import { argMax, linspace, sum } from '../../geometry/index.ts';
import {
  area,
  indexesIn,
  intersect,
  keepComponents,
  grow,
  maskOf,
  opening,
  paste,
  threshold,
  withLabels,
  without,
  type Mask,
} from '../../image/index.ts';
import { Label, type Figure } from '../types.ts';
import { inView, labelsOf, nearMask, type View } from '../view.ts';
import { matte, type Edge } from './matte/index.ts';
import { CROTCH, WAISTBAND } from './zones.ts';

/** In body units, and square body units. */
const BAND = 0.35;
const SEAM = 0.05;
const FEWEST = 0.06;
/** The share of their colours that two halves may have in common. */
const MOST_SHARED = 0.33;
const HEM: Edge = { inwards: 0.16, outwards: 0.16, doubt: 0.03, mixing: 0, fraying: 0 };
const TRIES = 12;
/** Bins of brightness, and of each of two hues. */
const BINS = 7;

/** How common each kind of colour is among the pixels of `cloth` between two rows; null when they are few. */
function colorShares({ picture, unit }: View, cloth: Mask, from: number, to: number): Float32Array | null {
  const counts = new Float32Array(BINS ** 3);
  const bin = (share: number) => Math.max(0, Math.min(BINS - 1, Math.floor(share * BINS)));
  const end = Math.min(cloth.data.length, Math.round(to) * cloth.width);
  for (let index = Math.max(0, Math.round(from)) * cloth.width; index < end; index += 7) {
    if (!cloth.data[index]) continue;
    const [red, green, blue] = picture.data.subarray(3 * index, 3 * index + 3);
    const total = red + green + blue + 90;
    const hues = [red - green, green - blue].map((gap) => bin(0.5 + (4 * gap) / total));
    counts[(bin(Math.sqrt(green / 255)) * BINS + hues[0]) * BINS + hues[1]]++;
  }
  const total = sum(counts);
  return 7 * total < FEWEST * unit ** 2 ? null : counts.map((count) => count / total);
}

/** The row at which one cloth gives way to another; null when all is of one cloth. */
function seamOf(view: View, { torso, unit }: Figure, dress: Mask): number | null {
  const [highest, lowest] = [WAISTBAND - 4, CROTCH + 2].map((row) => inView(view, torso[row].centre).y);
  const rows = linspace(highest, lowest, TRIES);
  const contrasts = rows.map((row) => {
    const above = colorShares(view, dress, row - BAND * unit, row);
    const below = colorShares(view, dress, row, row + BAND * unit);
    return above && below ? 1 - sum(above.map((share, kind) => Math.min(share, below[kind]))) : 0;
  });
  const best = argMax(contrasts);
  return contrasts[best] > 1 - MOST_SHARED ? rows[best] : null;
}

/** The parser takes many a top and skirt for a dress. Where the two differ in colour, this parts them, in place. */
export function partSeparates(person: View, figure: Figure): void {
  nearMask(person, withLabels(person.labels, Label.dress), 1, (view, dress) => {
    const seam = area(dress) ? seamOf(view, figure, dress) : null;
    if (seam === null) return;
    const above = intersect(
      dress,
      maskOf(dress, (_, __, y) => y < seam),
    );
    const { coverage } = matte(view, above, without(dress, above), HEM);
    const top = intersect(dress, threshold(coverage, 0.25));
    const skirt = keepComponents(
      opening(without(dress, top), (SEAM * view.unit) / 4),
      ({ pixels }) => pixels[pixels.length - 1] > (seam + SEAM * view.unit) * dress.width,
    );
    const { data: near } = grow(skirt, (SEAM * view.unit) / 4);
    for (const index of indexesIn(dress))
      view.labels.data[index] = near[index] && !top.data[index] ? Label.skirt : Label.top;
    paste(labelsOf(figure), view.labels, view.box);
  });
}
