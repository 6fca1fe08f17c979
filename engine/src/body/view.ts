import { point, type Box, type Point } from '../geometry/index.ts';
import {
  blur,
  boundsOf,
  crop,
  interleave,
  type Grid,
  type Mask,
  type Pixels,
  type Plane,
} from '../image/index.ts';
import { smoothstep } from '../geometry/index.ts';
import type { ColorPatch, Figure, MaskPatch } from './types.ts';

/** A box of the photo with its labels, so that work on one part of the body touches only that part. */
export type View = { box: Box; picture: Pixels; labels: Mask; unit: number };

export const labelsOf = ({ width, height, labels }: Figure): Mask => ({ width, height, data: labels });

export function viewOf(photo: Pixels, figure: Figure, box: Box): View {
  const picture = { ...photo, width: box.width, height: box.height, data: cropBytes(photo, box) };
  return { box, picture, labels: crop(labelsOf(figure), box), unit: figure.unit };
}

function cropBytes({ width, height, channels, data }: Pixels, box: Box): Uint8Array {
  const bytes = { width: width * channels, height, data };
  return crop(bytes, { ...box, left: box.left * channels, width: box.width * channels }).data;
}

export const inView = ({ box }: View, { x, y }: Point): Point => point(x - box.left, y - box.top);

/** The mask as coverage with a smooth edge. A positive `inset`, up to 0.3, pulls the edge in by about a pixel. */
export function soften(mask: Mask, inset = 0): Plane {
  const soft = blur(mask, 1);
  for (let index = 0; index < soft.data.length; index++)
    soft.data[index] = smoothstep(0.2 + inset, 0.8 + inset / 2, soft.data[index]);
  return soft;
}

const NOTHING: Box = { left: 0, top: 0, width: 0, height: 0 };

export function maskPatch({ box }: View, coverage: Grid): MaskPatch {
  const bounds = boundsOf(coverage) ?? NOTHING;
  const { data } = interleave([crop(coverage, bounds)]);
  return { ...bounds, left: box.left + bounds.left, top: box.top + bounds.top, data };
}

/** `picture` has three channels and the view's size. */
export function colorPatch(view: View, picture: Pixels, coverage: Grid): ColorPatch {
  const { data: alpha, ...place } = maskPatch(view, coverage);
  const colors = cropBytes(picture, {
    ...place,
    left: place.left - view.box.left,
    top: place.top - view.box.top,
  });
  const data = new Uint8Array(4 * alpha.length);
  for (let index = 0; index < alpha.length; index++) {
    for (let channel = 0; channel < 3; channel++) data[4 * index + channel] = colors[3 * index + channel];
    data[4 * index + 3] = alpha[index];
  }
  return { ...place, data };
}
