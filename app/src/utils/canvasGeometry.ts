import type { Placement } from '#contract';
import { PORTRAIT } from '../styles/theme';

export type Size = { width: number; height: number };
export type Point = { x: number; y: number };
export type Pose = Omit<Placement, 'z'>;

/** The part of the canvas's height that an object takes at scale 1. */
const HEIGHT_SHARE = 0.55;

export function frameOf({ x, y, scale }: Pose, canvas: Size) {
  'worklet';
  const height = canvas.height * HEIGHT_SHARE * scale;
  const width = height * PORTRAIT;
  return { left: x * canvas.width - width / 2, top: y * canvas.height - height / 2, width, height };
}

/** Canvases differ in shape, so a pose that fits one member's may stick out of another's. */
export function keptInside(pose: Pose, canvas: Size): Pose {
  'worklet';
  const { width, height } = frameOf(pose, canvas);
  const inside = (centre: number, share: number) =>
    share >= 1 ? 0.5 : Math.min(1 - share / 2, Math.max(share / 2, centre));
  return {
    x: inside(pose.x, width / canvas.width),
    y: inside(pose.y, height / canvas.height),
    scale: pose.scale,
  };
}

/** A point as fractions of a box, or null outside it. */
export function fractionsOf(point: Point, box: Point & Size): Point | null {
  const x = (point.x - box.x) / box.width;
  const y = (point.y - box.y) / box.height;
  return x >= 0 && x <= 1 && y >= 0 && y <= 1 ? { x, y } : null;
}
