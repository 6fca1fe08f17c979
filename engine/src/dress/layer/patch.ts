import type { Body, ColorPatch, Figure, MaskPatch, Patch } from '../../body/types.ts';
import { labelsOf } from '../../body/view.ts';
import { overlap, point, type Box, type Point } from '../../geometry/index.ts';
import {
  blur,
  crop,
  interleave,
  newPlane,
  planeOf,
  resize,
  toPlane,
  withLabels,
  type Plane,
} from '../../image/index.ts';
import { coverage } from '../render/coverage.ts';

/** For each pixel of a box, the share of a layer that shows. */
export type Stencil = (box: Box) => Plane;

/** The patch's last channel, its coverage, over any box. */
export function alphaOf(patch: ColorPatch | MaskPatch, box: Box = patch): Plane {
  const plane = newPlane(box);
  const [channels, bytes, shares] = [channelsOf(patch), patch.data, plane.data];
  const [left, right] = [
    Math.max(box.left, patch.left),
    Math.min(box.left + box.width, patch.left + patch.width),
  ];
  for (
    let y = Math.max(box.top, patch.top);
    y < Math.min(box.top + box.height, patch.top + patch.height);
    y++
  ) {
    let from = ((y - patch.top) * patch.width + left - patch.left + 1) * channels - 1;
    let to = (y - box.top) * box.width + left - box.left;
    for (let x = left; x < right; x++, from += channels) shares[to++] = bytes[from] * (1 / 255);
  }
  return plane;
}

const channelsOf = ({ width, height, data }: Patch): number => (data.length === width * height ? 1 : 4);

/** Storage blurs a patch's colours a little, so its opaque pixels are read from the photo again. */
export function withPhotoPixels({ pixels, width }: Body, patch: ColorPatch): ColorPatch {
  const data = patch.data.slice();
  for (let y = 0, byte = 0; y < patch.height; y++) {
    for (
      let x = 0, from = 3 * ((patch.top + y) * width + patch.left);
      x < patch.width;
      x++, byte += 4, from += 3
    ) {
      if (data[byte + 3] < 255) continue;
      for (let channel = 0; channel < 3; channel++) data[byte + channel] = pixels[from + channel];
    }
  }
  return { ...patch, data };
}

export const photoIn = (body: Body, box: Box): ColorPatch =>
  withPhotoPixels(body, { ...box, data: new Uint8Array(4 * box.width * box.height).fill(255) });

export const inside =
  (outline: readonly Point[]): Stencil =>
  (box) =>
    coverage(box, outline);

/** Coverage by the distance from `centre`, in pixels. */
export const around =
  (centre: Point, coverageAt: (gap: number) => number): Stencil =>
  (box) =>
    planeOf(box, (_, x, y) => coverageAt(Math.hypot(box.left + x - centre.x, box.top + y - centre.y)));

export const under =
  (patch: Patch): Stencil =>
  (box) =>
    alphaOf(patch, box);

export const outside =
  (stencil: Stencil): Stencil =>
  (box) => {
    const plane = stencil(box);
    for (let index = 0; index < plane.data.length; index++) plane.data[index] = 1 - plane.data[index];
    return plane;
  };

/** Those that are left out do not limit anything. */
export const allOf =
  (first: Stencil, ...others: (Stencil | undefined)[]): Stencil =>
  (box) => {
    const plane = first(box);
    for (const stencil of others) if (stencil) scaleBy(plane.data, stencil(box).data);
    return plane;
  };

function scaleBy(values: Float32Array, factors: Float32Array): void {
  for (let index = 0; index < values.length; index++) values[index] *= factors[index];
}

export const anyOf =
  (first: Stencil, ...others: Stencil[]): Stencil =>
  (box) => {
    const plane = first(box);
    for (const stencil of others) fillUp(plane.data, stencil(box).data);
    return plane;
  };

function fillUp(values: Float32Array, shares: Float32Array): void {
  for (let index = 0; index < values.length; index++) values[index] += (1 - values[index]) * shares[index];
}

export const softened =
  (stencil: Stencil, sigma: number): Stencil =>
  (box) =>
    blur(stencil(box), sigma);

/** Like `inside`, with an edge that fades over `sigma` pixels; worked out on a smaller copy. */
export const fadingInside =
  (outline: readonly Point[], sigma: number): Stencil =>
  (box) => {
    const factor = Math.max(1, Math.floor(sigma));
    const small = {
      left: 0,
      top: 0,
      width: Math.ceil(box.width / factor),
      height: Math.ceil(box.height / factor),
    };
    const shrunk = outline.map(({ x, y }) =>
      point((x - box.left + 0.5) / factor - 0.5, (y - box.top + 0.5) / factor - 0.5),
    );
    return resize(blur(coverage(small, shrunk), sigma / factor), box, 1 / factor);
  };

export const labelled =
  (body: Figure, wanted: number[]): Stencil =>
  (box) =>
    toPlane(withLabels(crop(labelsOf(body), box), ...wanted));

/** Spreads a stencil by about `rim` pixels, with a soft edge. */
export const widened =
  (stencil: Stencil, rim: number): Stencil =>
  (box) => {
    const plane = blur(stencil(box), rim);
    return { ...plane, data: plane.data.map((share) => Math.min(1, 6 * share)) };
  };

/** Works a costly stencil out once. It is empty outside `box`. */
export const workedOut = (stencil: Stencil, box: Box): Stencil =>
  under({ ...box, data: interleave([stencil(box)]).data });

/** A copy of the patch with the stencil cut out of it. The stencil is empty outside `within`. */
export function withoutPart(patch: ColorPatch, stencil: Stencil, within: Box): ColorPatch {
  const box = overlap(within, patch);
  if (box.width <= 0 || box.height <= 0) return patch;
  const [data, shares] = [patch.data.slice(), stencil(box).data];
  for (let y = 0, index = 0; y < box.height; y++) {
    let alpha = 4 * ((box.top - patch.top + y) * patch.width + box.left - patch.left) + 3;
    for (let x = 0; x < box.width; x++, alpha += 4) data[alpha] *= 1 - shares[index++];
  }
  return { ...patch, data };
}
