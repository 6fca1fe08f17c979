import { clamp, type Size } from '../../geometry/index.ts';
import { maskOf, resize, threshold, type Mask, type Pixels } from '../../image/index.ts';

/** In body units. */
const SIDE = 0.016;
/** As a share of the brightness in bytes. */
const DEEPEST_SHADE = 0.7;

/** A picture in small squares. The colour of each is the mean of its corners. */
export class Cells {
  /** In pixels. */
  readonly side: number;
  readonly size: Size;
  readonly colors: Float32Array;

  constructor(
    private readonly picture: Pixels,
    unit: number,
  ) {
    const { width, height, data } = picture;
    const side = (this.side = Math.max(2, Math.round(SIDE * unit)));
    const columns = Math.floor(width / side);
    this.size = { width: columns, height: Math.floor(height / side) };
    this.colors = new Float32Array(3 * columns * this.size.height);
    const corners = [0, side - 1, (side - 1) * width, (side - 1) * (width + 1)];
    for (let index = 0; 3 * index < this.colors.length; index++) {
      const first = side * (Math.floor(index / columns) * width + (index % columns));
      for (const corner of corners)
        for (let channel = 0; channel < 3; channel++)
          this.colors[3 * index + channel] += data[3 * (first + corner) + channel] / corners.length;
    }
  }

  squaredGap(first: number, second: number): number {
    const { colors } = this;
    const red = colors[3 * first] - colors[3 * second];
    const green = colors[3 * first + 1] - colors[3 * second + 1];
    const blue = colors[3 * first + 2] - colors[3 * second + 2];
    return red * red + green * green + blue * blue;
  }

  /** The same, but that the second may lie in the kind of shadow that a person casts on a wall. */
  squaredGapInShade(lit: number, shaded: number): number {
    const { colors } = this;
    const light = clamp(colors[3 * shaded + 1] / (colors[3 * lit + 1] + 1), DEEPEST_SHADE, 1);
    let total = 0;
    for (let channel = 0; channel < 3; channel++)
      total += (light * colors[3 * lit + channel] - colors[3 * shaded + channel]) ** 2;
    return total;
  }

  /** A mask of the picture's size, at the middle of each cell. */
  sampled({ width, data }: Mask): Mask {
    const { side } = this;
    return maskOf(this.size, (_, x, y) => data[(y * side + (side >> 1)) * width + x * side + (side >> 1)]);
  }

  enlarged(cells: Mask): Mask {
    return threshold(resize(cells, this.picture, 1 / this.side), 0.3);
  }
}
