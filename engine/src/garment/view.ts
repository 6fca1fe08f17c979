import {
  boxAround,
  chain,
  invert,
  padBox,
  point,
  similarity,
  transform,
  type Affine,
  type Box,
  type Point,
  type Size,
} from '../geometry/index.ts';
import {
  fromPixels,
  pointsIn,
  toPixels,
  warp,
  type Grid,
  type Mask,
  type Pixels,
  type Plane,
} from '../image/index.ts';

/** A raster made from the photo; `map` takes the photo's points to the raster's. */
export type Frame = Size & { map: Affine };
export type Placed<Raster extends Size> = Raster & Frame;

/** Resampling from a copy this much larger than the result keeps prints sharp without aliasing. */
const OVERSAMPLING = 1.4;
/** What lies beyond the photo's border, as in training. */
const OUTSIDE_GREY = 128;

export const turn = (angle: number): Affine => similarity(point(0, 0), point(0, 0), 1, angle);

/** Stretches `box` to fill `size`. */
export function stretch(box: Box, size: Size): Affine {
  const [xx, yy] = [size.width / box.width, size.height / box.height];
  return { xx, xy: 0, dx: (0.5 - box.left) * xx - 0.5, yx: 0, yy, dy: (0.5 - box.top) * yy - 0.5 };
}

export function wholeFrame(photo: Size, { width, height }: Size): Frame {
  const box = { left: 0, top: 0, width: photo.width, height: photo.height };
  return { width, height, map: stretch(box, { width, height }) };
}

/** Straightens the photo by `straighten`, and stretches the box of `points`, with a margin, to fill `size`. */
export function frameAround(points: Point[], straighten: Affine, margin: number, size: Size): Frame {
  const { left, top, width, height } = boxAround(points.map((at) => transform(straighten, at)));
  const padded = {
    left: left - margin * width,
    top: top - margin * height,
    width: width * (1 + 2 * margin),
    height: height * (1 + 2 * margin),
  };
  return { width: size.width, height: size.height, map: chain(straighten, stretch(padded, size)) };
}

/** The same view of the photo with another number of pixels. */
export const resized = (frame: Frame, { width, height }: Size): Frame => ({
  width,
  height,
  map: chain(frame.map, wholeFrame(frame, { width, height }).map),
});

export const reproject = (grid: Placed<Grid>, { width, height, map }: Frame): Placed<Plane> => ({
  ...warp(grid, chain(invert(grid.map), map), { width, height }),
  map,
});

/** The ends of each of the mask's rows, in the photo: enough to frame it at any angle. */
export function extentOf(mask: Mask, map: Affine): Point[] {
  const toPhoto = invert(map);
  return pointsIn(mask)
    .filter((at, index, all) => all[index - 1]?.y !== at.y || all[index + 1]?.y !== at.y)
    .map((at) => transform(toPhoto, at));
}

function resample(source: Pixels, map: Affine, { width, height }: Size, outside: number): Pixels {
  const { xx, xy, dx, yx, yy, dy } = invert(map);
  const { data: from, channels } = source;
  const [lastX, lastY] = [source.width - 1, source.height - 1];
  const data = new Uint8Array(width * height * channels).fill(outside);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const x = xx * column + xy * row + dx;
      const y = yx * column + yy * row + dy;
      if (x < 0 || y < 0 || x >= lastX || y >= lastY) continue;
      const across = x - (x | 0);
      const down = y - (y | 0);
      let above = ((y | 0) * source.width + (x | 0)) * channels;
      let below = above + source.width * channels;
      let target = (row * width + column) * channels;
      for (let channel = 0; channel < channels; channel++, above++, below++) {
        const upper = from[above] + (from[above + channels] - from[above]) * across;
        const lower = from[below] + (from[below + channels] - from[below]) * across;
        data[target++] = upper + (lower - upper) * down + 0.5;
      }
    }
  }
  return { width, height, channels, data };
}

/** The photo as `frame` sees it. */
export async function viewOf(photo: Pixels, frame: Frame, outside = OUTSIDE_GREY): Promise<Placed<Pixels>> {
  const { width, height, map } = frame;
  const corners = [point(0, 0), point(width, 0), point(0, height), point(width, height)];
  const region = padBox(boxAround(corners.map((at) => transform(invert(map), at))), 2, photo);
  const size = {
    width: Math.ceil(region.width * Math.hypot(map.xx, map.yx) * OVERSAMPLING),
    height: Math.ceil(region.height * Math.hypot(map.xy, map.yy) * OVERSAMPLING),
  };
  const scaling = fromPixels(photo).extract(region).resize(size.width, size.height, { fit: 'fill' });
  const scaled = await toPixels(photo.channels === 1 ? scaling.extractChannel(0) : scaling);
  return { ...resample(scaled, chain(invert(stretch(region, size)), map), frame, outside), map };
}
