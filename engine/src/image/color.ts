import { newPlane, rgbOf, type Plane, type Rgb } from './grid.ts';

/** Red, green and blue, from 0 to 1. */
export type Triple = [number, number, number];

export const GAMMA = 2.2;
const TABLE_STEPS = 4096;

/** Linear light for each 8-bit sRGB value. */
export const LINEAR_OF_BYTE = Float32Array.from({ length: 256 }, (_, byte) => (byte / 255) ** GAMMA);

// The way back is tabled by the square root, where the curve is nearly straight even in the shadows.
const [LINEAR_TABLE, SRGB_TABLE] = [GAMMA, 2 / GAMMA].map((power) =>
  Float32Array.from({ length: TABLE_STEPS + 1 }, (_, step) => (step / TABLE_STEPS) ** power),
);

export const linearOf = (srgb: number): number =>
  srgb <= 0 ? 0 : srgb >= 1 ? 1 : LINEAR_TABLE[(srgb * TABLE_STEPS + 0.5) | 0];

export const srgbOf = (linear: number): number =>
  linear <= 0 ? 0 : linear >= 1 ? 1 : SRGB_TABLE[(Math.sqrt(linear) * TABLE_STEPS + 0.5) | 0];

export const lumaOf = (red: number, green: number, blue: number): number =>
  0.299 * red + 0.587 * green + 0.114 * blue;

export function toLinear(rgb: Rgb): Rgb {
  return rgbOf((channel) => {
    const [{ data }, linear] = [rgb[channel], newPlane(rgb[channel])];
    for (let index = 0; index < data.length; index++) linear.data[index] = linearOf(data[index]);
    return linear;
  });
}

export function luma([red, green, blue]: Rgb): Plane {
  const plane = newPlane(red);
  for (let index = 0; index < plane.data.length; index++) {
    plane.data[index] = lumaOf(red.data[index], green.data[index], blue.data[index]);
  }
  return plane;
}
