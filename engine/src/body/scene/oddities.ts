import { clamp, quantile } from '../../geometry/index.ts';
import {
  distanceTo,
  indexesIn,
  keepComponents,
  multiply,
  newMask,
  threshold,
  without,
  type Mask,
  type Pixels,
} from '../../image/index.ts';
import { Cells } from './cells.ts';

/** In body units. All cells of a block are held against the same examples. */
const BLOCK = 0.1;
const EXAMPLES = { from: 0.11, to: 0.3 };
const FEWEST_EXAMPLES = 25;
/** In bytes: how far a colour has to be from all examples, however mixed they are. */
const MOST_UNLIKE = 34;
/** The same, in the examples' own spread of brightness. */
const SPREADS = 0.7;

/** A surface that goes on behind a `cover`. `least` is the faintest difference in colour that counts, in bytes. */
export type Search = { surface: Mask; cover: Mask; least: number };

/**
 * What lies on the surface close to the cover, and looks like nothing a little further off. On a plain wall that
 * takes in a white cuff and the clothes' own shadow; in a street, only what is vivid.
 */
export function findOddities(picture: Pixels, { surface, cover, least }: Search, unit: number): Mask {
  const cells = new Cells(picture, unit);
  const { size, side: cell } = cells;
  const { data: gaps } = multiply(distanceTo(cells.sampled(cover)), cells.sampled(surface));
  const [near, far, block] = [EXAMPLES.from, EXAMPLES.to, BLOCK].map((length) =>
    Math.round((length * unit) / cell),
  );
  const cellsIn = (left: number, top: number, side: number, step: number, from: number, to: number) => {
    const found: number[] = [];
    for (let y = Math.max(0, top); y < Math.min(size.height, top + side); y += step)
      for (let x = Math.max(0, left); x < Math.min(size.width, left + side); x += step)
        if (gaps[y * size.width + x] > from && gaps[y * size.width + x] <= to) found.push(y * size.width + x);
    return found;
  };
  const odd = newMask(size);
  for (let top = 0; top < size.height; top += block) {
    for (let left = 0; left < size.width; left += block) {
      const doubtful = cellsIn(left, top, block, 1, 0, near - 1);
      if (!doubtful.length) continue;
      const examples = cellsIn(left - far, top - far, block + 2 * far, 2, near, far);
      if (examples.length < FEWEST_EXAMPLES) continue;
      const greens = examples.map((index) => cells.colors[3 * index + 1]);
      const spread = quantile(greens, 0.9) - quantile(greens, 0.1);
      const enough = clamp(SPREADS * spread, least, MOST_UNLIKE) ** 2;
      for (const index of doubtful)
        if (examples.every((other) => cells.squaredGap(index, other) > enough)) odd.data[index] = 1;
    }
  }
  // What goes on further is a part of the surface.
  const close = keepComponents(odd, ({ pixels }) => pixels.every((index) => gaps[index] < near - 2));
  return cells.enlarged(close);
}

/** In body units. */
const OPEN_SCENE = 0.19;
/** In bytes: neighbouring cells that differ less show the same thing. */
const SAME_THING = 11;

/** In bytes: how far its colour may drift within what is suspect, or a soft edge would lead into a scrap. */
const MOST_DRIFT = 24;

/** The part of the scene that runs on, without an edge, to well away from the `person`: a wall, a frame, a shadow. */
export function openScene(picture: Pixels, person: Mask, suspect: Mask, unit: number): Mask {
  const cells = new Cells(picture, unit);
  const { width } = cells.size;
  const gaps = distanceTo(cells.sampled(person));
  const doubtful = cells.sampled(suspect);
  const reached = without(threshold(gaps, (OPEN_SCENE * unit) / cells.side), doubtful);
  const lastSure = Int32Array.from(reached.data.keys());
  const queue = Array.from(indexesIn(reached));
  for (const index of queue) {
    for (const step of [-1, 1, -width, width]) {
      const next = index + step;
      if (reached.data[next] !== 0 || !gaps.data[next] || cells.squaredGap(index, next) > SAME_THING ** 2)
        continue;
      if (cells.squaredGapInShade(lastSure[index], next) > MOST_DRIFT ** 2) continue;
      if (doubtful.data[next]) lastSure[next] = lastSure[index];
      reached.data[next] = 1;
      queue.push(next);
    }
  }
  return cells.enlarged(reached);
}
