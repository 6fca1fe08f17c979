import { point, type Point } from './point.ts';

/** x' = xx * x + xy * y + dx, and y' = yx * x + yy * y + dy. */
export type Affine = { xx: number; xy: number; dx: number; yx: number; yy: number; dy: number };

export const transform = (map: Affine, { x, y }: Point): Point =>
  point(map.xx * x + map.xy * y + map.dx, map.yx * x + map.yy * y + map.dy);

/** Scales and turns (clockwise on screen, in radians) about `from`, which lands on `to`. */
export function similarity(from: Point, to: Point, zoom: number, angle = 0): Affine {
  const [cos, sin] = [zoom * Math.cos(angle), zoom * Math.sin(angle)];
  const dx = to.x - cos * from.x + sin * from.y;
  const dy = to.y - sin * from.x - cos * from.y;
  return { xx: cos, xy: -sin, dx, yx: sin, yy: cos, dy };
}

export function invert({ xx, xy, dx, yx, yy, dy }: Affine): Affine {
  const area = xx * yy - xy * yx;
  const linear = { xx: yy / area, xy: -xy / area, dx: 0, yx: -yx / area, yy: xx / area, dy: 0 };
  const shift = transform(linear, point(dx, dy));
  return { ...linear, dx: -shift.x, dy: -shift.y };
}

/** Applies `first`, then `second`. */
export function chain(first: Affine, second: Affine): Affine {
  const shift = transform(second, point(first.dx, first.dy));
  return {
    xx: second.xx * first.xx + second.xy * first.yx,
    xy: second.xx * first.xy + second.xy * first.yy,
    dx: shift.x,
    yx: second.yx * first.xx + second.yy * first.yx,
    yy: second.yx * first.xy + second.yy * first.yy,
    dy: shift.y,
  };
}
