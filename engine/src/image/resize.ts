import { clamp, invert, type Affine, type Size } from '../geometry/index.ts';
import { newMask, newPlane, sample, type Grid, type Mask, type Plane } from './grid.ts';

/** Averages blocks of `factor` by `factor` pixels. */
export function reduce(grid: Grid, factor: number): Plane {
  const { width, height, data } = grid;
  const small = newPlane({ width: Math.ceil(width / factor), height: Math.ceil(height / factor) });
  for (let y = 0; y < height; y++) {
    const row = Math.floor(y / factor);
    const rows = Math.min(factor, height - row * factor);
    for (let x = 0, target = row * small.width; x < width; x += factor, target++) {
      const columns = Math.min(factor, width - x);
      let total = 0;
      for (let index = y * width + x, end = index + columns; index < end; index++) total += data[index];
      small.data[target] += total / (rows * columns);
    }
  }
  return small;
}

/** Bilinear. `step` is the source pixels that each new pixel spans; past 2, `reduce` first. */
export function resize(grid: Grid, size: Size, step?: number): Plane {
  const taps = (from: number, to: number) =>
    Float32Array.from({ length: to }, (_, at) => clamp((at + 0.5) * (step ?? from / to) - 0.5, 0, from - 1));
  const [columns, rows] = [taps(grid.width, size.width), taps(grid.height, size.height)];
  const { width, data } = grid;
  const resized = newPlane(size);
  const line = new Float32Array(width + 1);
  for (let y = 0, index = 0; y < size.height; y++) {
    const [above, below, down] = [Math.floor(rows[y]) * width, Math.ceil(rows[y]) * width, rows[y] % 1];
    for (let x = 0; x < width; x++) line[x] = data[above + x] + (data[below + x] - data[above + x]) * down;
    for (let x = 0; x < size.width; x++, index++) {
      const left = columns[x] | 0;
      resized.data[index] = line[left] + (line[left + 1] - line[left]) * (columns[x] - left);
    }
  }
  return resized;
}

/** `map` takes the grid's points to the result's. Bilinear; the border is repeated outwards. */
export function warp(grid: Grid, map: Affine, size: Size): Plane {
  const { xx, xy, dx, yx, yy, dy } = invert(map);
  const warped = newPlane(size);
  for (let y = 0, index = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++, index++)
      warped.data[index] = sample(grid, xx * x + xy * y + dx, yx * x + yy * y + dy);
  }
  return warped;
}

/** Like `warp`, by nearest pixel and with 0 outside, for masks and label maps. */
export function warpMask({ width, height, data }: Mask, map: Affine, size: Size): Mask {
  const { xx, xy, dx, yx, yy, dy } = invert(map);
  const warped = newMask(size);
  for (let y = 0, index = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++, index++) {
      const column = Math.round(xx * x + xy * y + dx);
      const row = Math.round(yx * x + yy * y + dy);
      if (column >= 0 && column < width && row >= 0 && row < height)
        warped.data[index] = data[row * width + column];
    }
  }
  return warped;
}
