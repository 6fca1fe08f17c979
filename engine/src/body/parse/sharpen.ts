import { clamp } from '../../geometry/index.ts';
import { newMask, newPlane, sample, type Mask, type Pixels, type Plane } from '../../image/index.ts';
import type { Chances } from './chances.ts';

/** Each pixel's two likeliest labels, and the log odds of the first over the second. */
type Ranking = { first: Mask; second: Mask; lead: Plane };

/** Colour can overturn a lead of at most this much. */
const COLOR_SAY = 3.2;
/** Pixels with this lead serve as examples of their label's colours. */
const SURE_LEAD = 2.2;
/** How far to look for examples, in body units. */
const EXAMPLE_REACH = 0.075;
/** In body units: pixels of a row that lie this close share one verdict. */
const FINEST = 0.0045;
const EXAMPLE_COUNT = 44;
const COLOR_SIGMA = 16;
/** Keeps a colour that neither label has from deciding anything. */
const UNSEEN_COLOR = 0.012;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const LIKENESS_SHIFT = 5;
/** By squared colour distance, shifted right by `LIKENESS_SHIFT`. A heavy tail lets shadowed cloth count too. */
const LIKENESS = Float32Array.from({ length: ((3 * 255 ** 2) >> LIKENESS_SHIFT) + 1 }, (_, step) => {
  return (1 + (step << LIKENESS_SHIFT) / (3 * COLOR_SIGMA ** 2)) ** -3;
});

/**
 * Enlarges the parser's output to the size of `picture` and moves its edges onto the picture's:
 * a pixel in doubt goes to the label whose sure pixels nearby look most like it.
 */
export function sharpenLabels(chances: Chances, picture: Pixels, unit: number): Mask {
  const ranking = rank(chances, picture);
  const labels = { ...ranking.first, data: ranking.first.data.slice() };
  const offsets = spiral(EXAMPLE_REACH * unit);
  const span = Math.max(1, Math.round(FINEST * unit));
  for (let index = 0, judged = -span, evidence = 0; index < labels.data.length; index++) {
    const lead = ranking.lead.data[index];
    if (lead >= COLOR_SAY) continue;
    if (index - judged >= span || ranking.first.data[index] !== ranking.first.data[judged]) {
      judged = index;
      evidence = colorEvidence(ranking, picture, index, offsets);
    }
    if (lead + evidence < 0) labels.data[index] = ranking.second.data[index];
  }
  return labels;
}

function rankCells(chances: Chances): Ranking {
  const [first, second, lead] = [newMask(chances[0]), newMask(chances[0]), newPlane(chances[0])];
  for (let cell = 0; cell < lead.data.length; cell++) {
    let [best, runnerUp] = [0, 0];
    for (let label = 0; label < chances.length; label++) {
      const chance = chances[label].data[cell];
      if (chance > best) {
        [runnerUp, best] = [best, chance];
        second.data[cell] = first.data[cell];
        first.data[cell] = label;
      } else if (chance > runnerUp) {
        runnerUp = chance;
        second.data[cell] = label;
      }
    }
    lead.data[cell] = Math.log(best / (runnerUp + 1e-6));
  }
  return { first, second, lead };
}

function rank(chances: Chances, size: Pixels): Ranking {
  const cells = rankCells(chances);
  const { width, height } = cells.lead;
  const [first, second, lead] = [newMask(size), newMask(size), newPlane(size)];
  const across = Float32Array.from({ length: size.width }, (_, x) => ((x + 0.5) * width) / size.width - 0.5);
  const columns = Int32Array.from(across, Math.round);
  for (let y = 0, index = 0; y < size.height; y++) {
    const cellY = ((y + 0.5) * height) / size.height - 0.5;
    const row = Math.round(cellY) * width;
    for (let x = 0; x < size.width; x++, index++) {
      const cellX = across[x];
      const cell = row + columns[x];
      const best = cells.first.data[cell];
      const runnerUp = cells.second.data[cell];
      let odds = cells.lead.data[cell];
      if (odds < 2 * COLOR_SAY) {
        odds = Math.log(
          sample(chances[best], cellX, cellY) / (sample(chances[runnerUp], cellX, cellY) + 1e-6),
        );
      }
      first.data[index] = odds < 0 ? runnerUp : best;
      second.data[index] = odds < 0 ? best : runnerUp;
      lead.data[index] = Math.abs(odds);
    }
  }
  return { first, second, lead };
}

/** Pairs of x and y, denser near the middle. */
function spiral(radius: number): Int32Array {
  return Int32Array.from({ length: 2 * EXAMPLE_COUNT }, (_, entry) => {
    const step = entry >> 1;
    const along = entry % 2 ? Math.sin : Math.cos;
    return Math.round(radius * ((step + 2) / (EXAMPLE_COUNT + 1)) ** 0.7 * along(step * GOLDEN_ANGLE));
  });
}

/** Log odds of the first label over the second, by colour; 0 when either has no examples nearby. */
function colorEvidence(
  { first, second, lead }: Ranking,
  picture: Pixels,
  index: number,
  offsets: Int32Array,
): number {
  const { width, height, data } = picture;
  const x = index % width;
  const y = (index - x) / width;
  let firstCount = 0;
  let firstLikeness = 0;
  let secondCount = 0;
  let secondLikeness = 0;
  for (let entry = 0; entry < offsets.length; entry += 2) {
    const other =
      clamp(y + offsets[entry + 1], 0, height - 1) * width + clamp(x + offsets[entry], 0, width - 1);
    if (lead.data[other] < SURE_LEAD) continue;
    const red = data[3 * other] - data[3 * index];
    const green = data[3 * other + 1] - data[3 * index + 1];
    const blue = data[3 * other + 2] - data[3 * index + 2];
    const likeness = LIKENESS[(red * red + green * green + blue * blue) >> LIKENESS_SHIFT];
    if (first.data[other] === first.data[index]) {
      firstCount++;
      firstLikeness += likeness;
    } else if (first.data[other] === second.data[index]) {
      secondCount++;
      secondLikeness += likeness;
    }
  }
  if (!firstCount || !secondCount) return 0;
  const odds = (firstLikeness / firstCount + UNSEEN_COLOR) / (secondLikeness / secondCount + UNSEEN_COLOR);
  return clamp(Math.log(odds), -COLOR_SAY, COLOR_SAY);
}
