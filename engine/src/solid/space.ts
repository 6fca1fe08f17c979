import type { Point } from '../geometry/index.ts';

/** To the picture's right, up, and towards the viewer, for a thing that faces the camera. */
export type Vector = [x: number, y: number, z: number];

/**
 * The right half of a surface that is symmetric about x = 0. Rows go from its lower or outer edge up, and
 * columns from the back to the front.
 */
export type Sheet = Vector[][];

/** A point in a picture, with how near it is in the same pixels. */
export type Spot = Point & { depth: number };

/** Radians. A positive `yaw` turns the front to the right, and a positive `pitch` looks down on it. */
export type Camera = { yaw: number; pitch: number; roll: number; zoom: number; origin: Point };

export type Projection = (at: Vector) => Spot;

/** Shoes and hats are small for their distance, so there is no perspective. */
export function projection({ yaw, pitch, roll, zoom, origin }: Camera): Projection {
  const [cosYaw, cosPitch, cosRoll] = [Math.cos(yaw), Math.cos(pitch), Math.cos(roll)];
  const [sinYaw, sinPitch, sinRoll] = [Math.sin(yaw), Math.sin(pitch), Math.sin(roll)];
  return (at) => {
    const right = at[0] * cosYaw + at[2] * sinYaw;
    const near = at[2] * cosYaw - at[0] * sinYaw;
    const down = near * sinPitch - at[1] * cosPitch;
    return {
      x: origin.x + zoom * (right * cosRoll - down * sinRoll),
      y: origin.y + zoom * (right * sinRoll + down * cosRoll),
      depth: zoom * (near * cosPitch + at[1] * sinPitch),
    };
  };
}

/** `normal` points out of the thing: right, down and towards the viewer. */
export type Facet = Spot & { normal: Vector };

const between = (from: Spot, to: Spot): Vector => [to.x - from.x, to.y - from.y, to.depth - from.depth];

/** The sheet (`sign` 1) or its mirror image (-1), as the camera sees it. */
export function viewSheet(sheet: Sheet, sign: number, project: Projection): Facet[][] {
  const spots = sheet.map((row) => row.map(([x, y, z]) => project([sign * x, y, z])));
  return spots.map((line, row) =>
    line.map((spot, column) => {
      const along = between(line[column - 1] ?? spot, line[column + 1] ?? spot);
      const up = between((spots[row - 1] ?? line)[column], (spots[row + 1] ?? line)[column]);
      const normal: Vector = [
        along[1] * up[2] - along[2] * up[1],
        along[2] * up[0] - along[0] * up[2],
        along[0] * up[1] - along[1] * up[0],
      ];
      const factor = sign / (Math.hypot(...normal) + 1e-9);
      return { ...spot, normal: [factor * normal[0], factor * normal[1], factor * normal[2]] };
    }),
  );
}
