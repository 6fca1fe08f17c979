import { clamp, invert, lerp, type Affine, type Size } from '../geometry/index.ts';
import { asPlane, newMask, newPlane, type Grid, type Mask, type Plane } from './grid.ts';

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

/** Row `y` of a grid, stretched. Its values are 0 before `from` and from `to` on, as around any shape or shadow. */
type Line = { y: number; values: Float32Array; from: number; to: number };

function stretchRow(row: Float32Array, lefts: Int32Array, shares: Float32Array, line: Line): void {
  const { values } = line;
  let from = values.length;
  let to = 0;
  for (let x = 0; x < values.length; x++) {
    const left = lefts[x];
    const value = row[left] + (row[left + 1] - row[left]) * shares[x];
    values[x] = value;
    if (value === 0) continue;
    if (!to) from = x;
    to = x + 1;
  }
  line.from = from;
  line.to = to;
}

function mixRows(upper: Line, lower: Line, share: number, target: Float32Array, start: number): void {
  const [above, below] = [upper.values, lower.values];
  const end = Math.max(upper.to, lower.to);
  let x = Math.min(upper.from, lower.from);
  for (; x + 3 < end; x += 4) {
    target[start + x] = lerp(above[x], below[x], share);
    target[start + x + 1] = lerp(above[x + 1], below[x + 1], share);
    target[start + x + 2] = lerp(above[x + 2], below[x + 2], share);
    target[start + x + 3] = lerp(above[x + 3], below[x + 3], share);
  }
  for (; x < end; x++) target[start + x] = lerp(above[x], below[x], share);
}

/** Bilinear, one axis after the other. `across` and `down` say where each new column and row lies in the grid. */
function resample(grid: Grid, size: Size, across: (x: number) => number, down: (y: number) => number): Plane {
  const { width, height, data } = grid;
  const [lefts, shares] = [new Int32Array(size.width), new Float32Array(size.width)];
  for (let x = 0; x < size.width; x++) {
    const place = clamp(across(x), 0, width - 1);
    lefts[x] = place;
    shares[x] = place - lefts[x];
  }
  const row = new Float32Array(width + 1);
  // The two source rows in use, stretched: the even one and the odd one.
  const lines = [0, 1].map(() => ({ y: -1, values: new Float32Array(size.width), from: 0, to: 0 }));
  const stretched = (y: number) => {
    const line = lines[y % 2];
    if (line.y !== y) {
      row.set(data.subarray(y * width, (y + 1) * width));
      stretchRow(row, lefts, shares, line);
      line.y = y;
    }
    return line;
  };
  const resampled = newPlane(size);
  for (let y = 0; y < size.height; y++) {
    const place = clamp(down(y), 0, height - 1);
    const above = Math.floor(place);
    mixRows(stretched(above), stretched(Math.ceil(place)), place - above, resampled.data, y * size.width);
  }
  return resampled;
}

/** Bilinear. `step` is the source pixels that each new pixel spans; past 2, `reduce` first. */
export function resize(grid: Grid, size: Size, step?: number): Plane {
  const along = (from: number, to: number) => (at: number) => (at + 0.5) * (step ?? from / to) - 0.5;
  return resample(grid, size, along(grid.width, size.width), along(grid.height, size.height));
}

/** Places are counted in whole numbers of this many bits to a pixel, since integer arithmetic is the fastest. */
export const PLACE_BITS = 16;
export const toPlace = (pixels: number): number => Math.round(pixels * (1 << PLACE_BITS)) | 0;
const PLACE_FRACTION = (1 << PLACE_BITS) - 1;
const PIXELS_PER_PLACE = 1 / (1 << PLACE_BITS);

function warpRow({ width, height, data }: Plane, back: Affine, row: number, target: Float32Array): void {
  const [stepX, stepY] = [toPlace(back.xx), toPlace(back.yx)];
  const [lastX, lastY] = [toPlace(width - 1) - 1, toPlace(height - 1) - 1];
  let x = toPlace(back.xy * row + back.dx);
  let y = toPlace(back.yy * row + back.dy);
  for (let index = 0; index < target.length; index++, x = (x + stepX) | 0, y = (y + stepY) | 0) {
    const heldX = x < 0 ? 0 : x > lastX ? lastX : x;
    const heldY = y < 0 ? 0 : y > lastY ? lastY : y;
    const above = ((heldY >> PLACE_BITS) * width + (heldX >> PLACE_BITS)) | 0;
    const below = (above + width) | 0;
    const across = (heldX & PLACE_FRACTION) * PIXELS_PER_PLACE;
    const upperLeft = data[above];
    const lowerLeft = data[below];
    const upper = upperLeft + (data[above + 1] - upperLeft) * across;
    const lower = lowerLeft + (data[below + 1] - lowerLeft) * across;
    target[index] = upper + (lower - upper) * (heldY & PLACE_FRACTION) * PIXELS_PER_PLACE;
  }
}

/** `map` takes the grid's points to the result's. Bilinear; the border is repeated outwards. */
export function warp(grid: Grid, map: Affine, size: Size): Plane {
  const back = invert(map);
  if (!back.xy && !back.yx)
    return resample(
      grid,
      size,
      (x) => back.xx * x + back.dx,
      (y) => back.yy * y + back.dy,
    );
  const [source, warped] = [asPlane(grid), newPlane(size)];
  for (let row = 0; row < size.height; row++)
    warpRow(source, back, row, warped.data.subarray(row * size.width, (row + 1) * size.width));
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
