import { clamp, quantile } from '../../geometry/index.ts';
import {
  distanceTo,
  keepComponents,
  maskOf,
  multiply,
  newMask,
  resize,
  threshold,
  type Mask,
  type Pixels,
} from '../../image/index.ts';

/** In body units. The picture is read in cells, and all cells of a block are held against the same examples. */
const CELL = 0.016;
const BLOCK = 0.1;
const EXAMPLES = { from: 0.11, to: 0.3 };
const FEWEST_EXAMPLES = 25;
/** In bytes: how far a colour has to be from all examples, however mixed they are. */
const MOST_UNLIKE = 34;
/** The same, in the examples' own spread of brightness. */
const SPREADS = 0.7;

/** The picture in cells: the colour of each is the mean of its corners. */
function cellColors({ width, data }: Pixels, columns: number, rows: number, cell: number): Float32Array {
  const colors = new Float32Array(3 * columns * rows);
  const corners = [0, cell - 1, (cell - 1) * width, (cell - 1) * (width + 1)];
  for (let index = 0; index < columns * rows; index++) {
    const first = cell * (Math.floor(index / columns) * width + (index % columns));
    for (const corner of corners)
      for (let channel = 0; channel < 3; channel++)
        colors[3 * index + channel] += data[3 * (first + corner) + channel] / corners.length;
  }
  return colors;
}

function squaredGapToNearest(
  colors: Float32Array,
  index: number,
  examples: number[],
  enough: number,
): number {
  let nearest = Infinity;
  for (let entry = 0; entry < examples.length && nearest > enough; entry++) {
    const other = 3 * examples[entry];
    const red = colors[3 * index] - colors[other];
    const green = colors[3 * index + 1] - colors[other + 1];
    const blue = colors[3 * index + 2] - colors[other + 2];
    nearest = Math.min(nearest, red * red + green * green + blue * blue);
  }
  return nearest;
}

/** A surface that goes on behind a `cover`. `least` is the faintest difference in colour that counts, in bytes. */
export type Search = { surface: Mask; cover: Mask; least: number };

/**
 * What lies on the surface close to the cover, and looks like nothing a little further off. On a plain wall that
 * takes in a white cuff and the clothes' own shadow; in a street, only what is vivid.
 */
export function findOddities(picture: Pixels, { surface, cover, least }: Search, unit: number): Mask {
  const cell = Math.max(2, Math.round(CELL * unit));
  const size = { width: Math.floor(picture.width / cell), height: Math.floor(picture.height / cell) };
  const colors = cellColors(picture, size.width, size.height, cell);
  const [covered, shown] = [cover, surface].map(({ width, data }) =>
    maskOf(size, (_, x, y) => data[(y * cell + (cell >> 1)) * width + x * cell + (cell >> 1)]),
  );
  const { data: gaps } = multiply(distanceTo(covered), shown);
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
      const greens = examples.map((index) => colors[3 * index + 1]);
      const spread = quantile(greens, 0.9) - quantile(greens, 0.1);
      const enough = clamp(SPREADS * spread, least, MOST_UNLIKE) ** 2;
      for (const index of doubtful)
        if (squaredGapToNearest(colors, index, examples, enough) > enough) odd.data[index] = 1;
    }
  }
  // What goes on further is a part of the surface.
  const close = keepComponents(odd, ({ pixels }) => pixels.every((index) => gaps[index] < near - 2));
  return threshold(resize(close, picture, 1 / cell), 0.3);
}
