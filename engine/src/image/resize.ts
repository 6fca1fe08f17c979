import { clamp, invert, type Affine, type Size } from '../geometry/index.ts';
import { newMask, newPlane, sample, toPlane, type Grid, type Mask, type Plane } from './grid.ts';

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

function stretchRow(row: Float32Array, lefts: Int32Array, shares: Float32Array, line: Float32Array): void {
  for (let x = 0; x < line.length; x++) {
    const left = lefts[x];
    line[x] = row[left] + (row[left + 1] - row[left]) * shares[x];
  }
}

function mixRows(
  upper: Float32Array,
  lower: Float32Array,
  share: number,
  target: Float32Array,
  start: number,
) {
  for (let x = 0; x < upper.length; x++) target[start + x] = upper[x] + (lower[x] - upper[x]) * share;
}

/** Bilinear. `step` is the source pixels that each new pixel spans; past 2, `reduce` first. */
export function resize(grid: Grid, size: Size, step?: number): Plane {
  const { width, height, data } = grid;
  const placeOf = (at: number, from: number, to: number) =>
    clamp((at + 0.5) * (step ?? from / to) - 0.5, 0, from - 1);
  const lefts = new Int32Array(size.width).map((_, x) => placeOf(x, width, size.width));
  const shares = new Float32Array(size.width).map((_, x) => placeOf(x, width, size.width) - lefts[x]);
  const row = new Float32Array(width + 1);
  // The two source rows in use, stretched: the even one and the odd one.
  const lines = [0, 1].map(() => ({ y: -1, values: new Float32Array(size.width) }));
  const stretched = (y: number) => {
    const line = lines[y % 2];
    if (line.y !== y) {
      row.set(data.subarray(y * width, (y + 1) * width));
      stretchRow(row, lefts, shares, line.values);
      line.y = y;
    }
    return line.values;
  };
  const resized = newPlane(size);
  for (let y = 0; y < size.height; y++) {
    const place = placeOf(y, height, size.height);
    const above = Math.floor(place);
    mixRows(stretched(above), stretched(Math.ceil(place)), place - above, resized.data, y * size.width);
  }
  return resized;
}

function warpRow(source: Plane, { xx, xy, dx, yx, yy, dy }: Affine, target: Plane, row: number): void {
  const { width, height, data } = source;
  const warped = target.data;
  let x = xy * row + dx;
  let y = yy * row + dy;
  for (let index = row * target.width, end = index + target.width; index < end; index++, x += xx, y += yx) {
    if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) {
      warped[index] = sample(source, x, y);
      continue;
    }
    const above = (y | 0) * width + (x | 0);
    const below = above + width;
    const across = x - (x | 0);
    const upper = data[above] + (data[above + 1] - data[above]) * across;
    const lower = data[below] + (data[below + 1] - data[below]) * across;
    warped[index] = upper + (lower - upper) * (y - (y | 0));
  }
}

/** `map` takes the grid's points to the result's. Bilinear; the border is repeated outwards. */
export function warp(grid: Grid, map: Affine, size: Size): Plane {
  const [source, back, warped] = [toPlane(grid), invert(map), newPlane(size)];
  for (let row = 0; row < size.height; row++) warpRow(source, back, warped, row);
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
