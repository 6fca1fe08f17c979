import sharp, { type Sharp } from 'sharp';
import type { Size } from '../geometry/index.ts';
import { newPlane, rgbOf, type Grid, type Plane, type Rgb } from './grid.ts';

/** 8-bit sRGB with its channels interleaved, as sharp reads and writes it. */
export type Pixels = Size & { channels: 1 | 2 | 3 | 4; data: Uint8Array };

/** The start of a sharp pipeline, to resize, turn or encode. */
export const fromPixels = ({ data, width, height, channels }: Pixels): Sharp =>
  sharp(data, { raw: { width, height, channels } });

/** The end of a sharp pipeline. */
export async function toPixels(pipeline: Sharp): Promise<Pixels> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  // A plain Uint8Array keeps the pixel loops on one array type.
  const bytes = new Uint8Array(data.buffer, data.byteOffset, data.length);
  return { width: info.width, height: info.height, channels: info.channels, data: bytes };
}

/** Three channels; anything transparent is laid on white. With `size`, stretched to exactly that. */
export function decode(encoded: Uint8Array, size?: Size): Promise<Pixels> {
  const picture = sharp(encoded).flatten({ background: 'white' });
  return toPixels(size ? picture.resize(size.width, size.height, { fit: 'fill' }) : picture);
}

/** Stretches to exactly `size`. */
export const resizePixels = (pixels: Pixels, { width, height }: Size): Promise<Pixels> =>
  toPixels(fromPixels(pixels).resize(width, height, { fit: 'fill' }));

/** From 0 to 1. */
export function channelOf(pixels: Pixels, channel: number): Plane {
  const plane = newPlane(pixels);
  const { data, channels } = pixels;
  for (let index = 0; index < plane.data.length; index++)
    plane.data[index] = data[index * channels + channel] / 255;
  return plane;
}

export const toRgb = (pixels: Pixels): Rgb => rgbOf((channel) => channelOf(pixels, channel));

/** One to four grids with values from 0 to 1: grey, RGB or RGBA. */
export function interleave(grids: readonly Grid[]): Pixels {
  const { width, height } = grids[0];
  const channels = grids.length as Pixels['channels'];
  const bytes = new Uint8ClampedArray(width * height * channels);
  grids.forEach(({ data }, channel) => {
    for (let index = 0; index < data.length; index++) bytes[index * channels + channel] = data[index] * 255;
  });
  return { width, height, channels, data: new Uint8Array(bytes.buffer) };
}
