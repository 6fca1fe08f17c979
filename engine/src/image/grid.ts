import { clamp, type Box, type Point, type Size } from '../geometry/index.ts';

/** One number for each pixel, row by row. */
export type Plane = Size & { data: Float32Array };
/** 0 or 1 for each pixel. Label maps have this shape too. */
export type Mask = Size & { data: Uint8Array };
export type Grid = Plane | Mask;
/** Red, green and blue, from 0 to 1. */
export type Rgb = [Plane, Plane, Plane];

type PerPixel<Value> = (index: number, x: number, y: number) => Value;

export const newPlane = ({ width, height }: Size): Plane => ({
  width,
  height,
  data: new Float32Array(width * height),
});
/** Its buffer holds whole words, so that it can be read four pixels at a time. */
export const newMask = ({ width, height }: Size): Mask => ({
  width,
  height,
  data: new Uint8Array(new ArrayBuffer(4 * Math.ceil((width * height) / 4)), 0, width * height),
});

export function planeOf(size: Size, value: PerPixel<number>): Plane {
  const plane = newPlane(size);
  const { width, height, data } = plane;
  for (let y = 0, index = 0; y < height; y++)
    for (let x = 0; x < width; x++, index++) data[index] = value(index, x, y);
  return plane;
}

export function maskOf(size: Size, holds: PerPixel<boolean | number>): Mask {
  const mask = newMask(size);
  const { width, height, data } = mask;
  for (let y = 0, index = 0; y < height; y++)
    for (let x = 0; x < width; x++, index++) if (holds(index, x, y)) data[index] = 1;
  return mask;
}

export const rgbOf = (channel: (index: 0 | 1 | 2) => Plane): Rgb => [channel(0), channel(1), channel(2)];

export const toPlane = ({ width, height, data }: Grid): Plane => ({
  width,
  height,
  data: new Float32Array(data),
});

/** To be read only: a plane's own values are not copied. */
export const asPlane = (grid: Grid): Plane =>
  grid.data instanceof Float32Array
    ? { width: grid.width, height: grid.height, data: grid.data }
    : toPlane(grid);

/** The nearest pixel's value; outside the picture, its border's. */
export const pick = ({ width, height, data }: Grid, { x, y }: Point): number =>
  data[clamp(Math.round(y), 0, height - 1) * width + clamp(Math.round(x), 0, width - 1)];

/** Bilinear; outside the picture, its border's value. */
export function sample({ width, height, data }: Grid, x: number, y: number): number {
  const heldX = clamp(x, 0, width - 1);
  const heldY = clamp(y, 0, height - 1);
  const left = heldX | 0;
  const top = heldY | 0;
  const across = heldX - left;
  const index = top * width + left;
  const right = left < width - 1 ? 1 : 0;
  const below = top < height - 1 ? index + width : index;
  const upper = data[index] + (data[index + right] - data[index]) * across;
  const lower = data[below] + (data[below + right] - data[below]) * across;
  return upper + (lower - upper) * (heldY - top);
}

/** `box` lies within the grid. */
export function crop<Kind extends Grid>(grid: Kind, box: Box): Kind {
  const part = grid.data instanceof Float32Array ? newPlane(box) : newMask(box);
  for (let y = 0; y < box.height; y++) {
    const start = (box.top + y) * grid.width + box.left;
    part.data.set(grid.data.subarray(start, start + box.width), y * box.width);
  }
  return part as Kind;
}

/** Writes `part` into `grid` at `box`: the reverse of `crop`. */
export function paste<Kind extends Grid>(grid: Kind, part: Kind, box: Box): Kind {
  for (let y = 0; y < box.height; y++) {
    grid.data.set(
      part.data.subarray(y * box.width, (y + 1) * box.width),
      (box.top + y) * grid.width + box.left,
    );
  }
  return grid;
}

export function valuesIn(grid: Grid, mask: Mask): number[] {
  const values: number[] = [];
  for (let index = 0; index < mask.data.length; index++) if (mask.data[index]) values.push(grid.data[index]);
  return values;
}
