import {
  boxAround,
  chain,
  invert,
  padBox,
  point,
  similarity,
  subtract,
  transform,
  type Affine,
  type Box,
  type Point,
  type Size,
} from '../geometry/index.ts';
import {
  fromPixels,
  endsOfRuns,
  toPixels,
  warp,
  warpPixels,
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
/** A photo whose own size is this close to that copy's serves as it is. */
const CLOSE_ENOUGH = 1.2;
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

/** `map` comes first: V8 gives a new shape to every object that starts with a spread, which slows each loop over it. */
export const placed = <Raster extends Size>(raster: Raster, map: Affine): Placed<Raster> => ({
  map,
  ...raster,
});

export const reproject = (grid: Placed<Grid>, { width, height, map }: Frame): Placed<Plane> =>
  placed(warp(grid, chain(invert(grid.map), map), { width, height }), map);

/** The ends of the mask's runs, in the photo: enough to frame it at any angle. */
export function extentOf(mask: Mask, map: Affine): Point[] {
  const toPhoto = invert(map);
  return endsOfRuns(mask).map((at) => transform(toPhoto, at));
}

const isSquare = ({ xx, xy, yx, yy }: Affine): boolean =>
  Math.min(Math.hypot(xy, yx), Math.hypot(xx, yy)) < 1e-9;

/** The nearest map that takes whole pixels to whole pixels. */
function snapped(map: Affine, from: Size): Affine {
  const [xx, xy, yx, yy] = [map.xx, map.xy, map.yx, map.yy].map(Math.round);
  const middle = point(from.width / 2, from.height / 2);
  const shift = subtract(transform(map, middle), transform({ xx, xy, dx: 0, yx, yy, dy: 0 }, middle));
  return { xx, xy, dx: Math.round(shift.x), yx, yy, dy: Math.round(shift.y) };
}

/** The photo as `frame` sees it. A frame that is square to the photo moves by under a pixel, to stay sharp. */
export async function viewOf(photo: Pixels, frame: Frame, outside = OUTSIDE_GREY): Promise<Placed<Pixels>> {
  const { width, height, map } = frame;
  const oversampling = isSquare(map) ? 1 : OVERSAMPLING;
  const zooms = [Math.hypot(map.xx, map.yx), Math.hypot(map.xy, map.yy)].map((zoom) => zoom * oversampling);
  if (!isSquare(map) && zooms.every((zoom) => Math.max(zoom, 1 / zoom) < CLOSE_ENOUGH))
    return placed(warpPixels(photo, map, frame, outside), map);
  const corners = [point(0, 0), point(width, 0), point(0, height), point(width, height)];
  const region = padBox(boxAround(corners.map((at) => transform(invert(map), at))), 2, photo);
  const size = {
    width: Math.max(1, Math.round(region.width * zooms[0])),
    height: Math.max(1, Math.round(region.height * zooms[1])),
  };
  const scaling = fromPixels(photo).extract(region).resize(size.width, size.height, { fit: 'fill' });
  const scaled = await toPixels(photo.channels === 1 ? scaling.extractChannel(0) : scaling);
  const toScaled = stretch(region, size);
  const exact = chain(invert(toScaled), map);
  const rest = isSquare(map) ? snapped(exact, size) : exact;
  return placed(warpPixels(scaled, rest, frame, outside), chain(toScaled, rest));
}
