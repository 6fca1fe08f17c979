import type { CropRegion } from '#contract';

export const MAX_ZOOM = 4;

// In a full-length photo the head is just under the top edge, so the crop starts there.
const START_FROM_TOP = 0.02;
const HEAD_ZOOM = 2;

/** A point or a distance in fractions of the frame that shows the region. */
type FramePoint = { x: number; y: number };

function keptInside({ left, top, width, height }: CropRegion): CropRegion {
  'worklet';
  return {
    left: Math.min(Math.max(left, 0), 1 - width),
    top: Math.min(Math.max(top, 0), 1 - height),
    width,
    height,
  };
}

/** The largest region that has the frame's shape. Aspects are width over height. */
export function widestRegion(pictureAspect: number, frameAspect: number): CropRegion {
  const width = Math.min(1, frameAspect / pictureAspect);
  const height = Math.min(1, pictureAspect / frameAspect);
  return { left: (1 - width) / 2, top: (1 - height) * START_FROM_TOP, width, height };
}

export function zoomOf({ width, height }: CropRegion): number {
  'worklet';
  return 1 / Math.max(width, height);
}

/** The picture follows the finger, so the region moves against it. */
export function dragged(region: CropRegion, by: FramePoint): CropRegion {
  'worklet';
  return keptInside({
    ...region,
    left: region.left - by.x * region.width,
    top: region.top - by.y * region.height,
  });
}

/** Whatever is under `focus` stays there, as far as the picture's edges allow. */
export function zoomed(region: CropRegion, zoom: number, focus: FramePoint): CropRegion {
  'worklet';
  const shrink = zoomOf(region) / Math.min(Math.max(zoom, 1), MAX_ZOOM);
  const width = Math.min(region.width * shrink, 1);
  const height = Math.min(region.height * shrink, 1);
  return keptInside({
    left: region.left + (region.width - width) * focus.x,
    top: region.top + (region.height - height) * focus.y,
    width,
    height,
  });
}

/** Where a round frame starts on a full-length picture: on the head and shoulders. */
export const headRegion = (pictureAspect: number): CropRegion =>
  zoomed(widestRegion(pictureAspect, 1), HEAD_ZOOM, { x: 0.5, y: 0 });
