import { boxAround, clamp, linspace, move, padBox, point, type Box, type Point } from '../geometry/index.ts';
import {
  boundsOf,
  crop,
  fillPolygon,
  interleave,
  maskOf,
  newMask,
  paste,
  threshold,
  type Grid,
  type Mask,
  type Pixels,
} from '../image/index.ts';
import type { Body, ColorPatch, Figure, MaskPatch } from './types.ts';

/** A box of the photo with its labels, so that work on one part of the body touches only that part. */
export type View = { box: Box; picture: Pixels; labels: Mask; unit: number };

export const NOWHERE: Box = { left: 0, top: 0, width: 0, height: 0 };

export const labelsOf = ({ width, height, labels }: Figure): Mask => ({ width, height, data: labels });

export const photoOf = ({ width, height, pixels }: Body): Pixels => ({
  width,
  height,
  channels: 3,
  data: pixels,
});

export const wholeView = (photo: Pixels, figure: Figure): View => ({
  box: { left: 0, top: 0, width: photo.width, height: photo.height },
  picture: photo,
  labels: labelsOf(figure),
  unit: figure.unit,
});

/** `part` is in the view's own pixels. */
export function narrow({ box, picture, labels, unit }: View, part: Box): View {
  return {
    box: { ...part, left: box.left + part.left, top: box.top + part.top },
    picture: { ...picture, width: part.width, height: part.height, data: cropBytes(picture, part) },
    labels: crop(labels, part),
    unit,
  };
}

export const viewOf = (photo: Pixels, figure: Figure, box: Box): View =>
  narrow(wholeView(photo, figure), box);

/** `margin` is in body units. */
export const viewAround = (photo: Pixels, figure: Figure, points: Point[], margin: number): View =>
  viewOf(photo, figure, padBox(boxAround(points), margin * figure.unit, photo));

/** The box around a mask or plane, `margin` pixels wider. */
export const boundsAround = (grid: Grid, margin: number): Box => {
  const bounds = boundsOf(grid);
  return bounds ? padBox(bounds, margin, grid) : NOWHERE;
};

function cropBytes({ width, height, channels, data }: Pixels, box: Box): Uint8Array {
  const bytes = { width: width * channels, height, data };
  return crop(bytes, { ...box, left: box.left * channels, width: box.width * channels }).data;
}

/** Writes `part` into a picture of three channels, in place. */
export function withPart(picture: Pixels, part: Pixels, box: Box): Pixels {
  const bytesOf = ({ width, height, data }: Pixels) => ({ width: 3 * width, height, data });
  paste(bytesOf(picture), bytesOf(part), { ...box, left: 3 * box.left, width: 3 * box.width });
  return picture;
}

export const inView = ({ box }: View, { x, y }: Point): Point => point(x - box.left, y - box.top);

/** `outline` is in the photo's pixels. */
export const shapeIn = (view: View, outline: Point[]): Mask =>
  fillPolygon(
    view.box,
    outline.map((at) => inView(view, at)),
  );

export const discIn = (view: View, centre: Point, radius: number): Mask =>
  shapeIn(
    view,
    linspace(0, 2 * Math.PI, 24).map((angle) =>
      move(centre, point(Math.cos(angle), Math.sin(angle)), radius),
    ),
  );

export function maskPatch({ box }: View, coverage: Grid): MaskPatch {
  const bounds = boundsAround(coverage, 0);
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
    data[4 * index] = colors[3 * index];
    data[4 * index + 1] = colors[3 * index + 1];
    data[4 * index + 2] = colors[3 * index + 2];
    data[4 * index + 3] = alpha[index];
  }
  return { ...place, data };
}

/** The rows of a patch between two heights in the photo. They share its bytes. */
export function rowsOf(patch: ColorPatch, from: number, to: number): ColorPatch {
  const [first, end] = [from, Math.max(from, to)].map((y) =>
    clamp(Math.round(y) - patch.top, 0, patch.height),
  );
  const data = patch.data.subarray(4 * first * patch.width, 4 * end * patch.width);
  return { ...patch, top: patch.top + first, height: end - first, data };
}

/** A patch that lies within the view, as a mask of the view's size. */
export function maskIn({ box }: View, patch: MaskPatch): Mask {
  const place = { ...patch, left: patch.left - box.left, top: patch.top - box.top };
  return paste(newMask(box), threshold(patch, 0), place);
}

/** Where such a patch covers all. */
export const opaqueIn = (view: View, patch: ColorPatch): Mask =>
  maskIn(view, { ...patch, ...maskOf(patch, (index) => patch.data[4 * index + 3] === 255) });

/** Runs `draw` on the surroundings of `mask` alone, which is mostly empty. */
export function nearMask<Result>(
  view: View,
  mask: Mask,
  margin: number,
  draw: (view: View, mask: Mask) => Result,
): Result {
  const part = boundsAround(mask, margin);
  return draw(narrow(view, part), crop(mask, part));
}

/** Clears, in place, the rows of a mask above `from` and those from `to` on. */
export function keepRows(mask: Mask, from: number, to = Infinity): Mask {
  const start = (row: number) => Math.max(0, Math.min(mask.height, Math.ceil(row))) * mask.width;
  mask.data.fill(0, 0, start(from)).fill(0, start(to));
  return mask;
}
