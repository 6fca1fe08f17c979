import {
  bothSides,
  clamp,
  interpolate,
  linspace,
  median,
  medianFilter,
  midpoint,
  point,
  SIDE_SIGN,
  smoothSeries,
  type Pair,
  type Point,
  type Side,
} from '../../geometry/index.ts';
import { ray, type Mask } from '../../image/index.ts';
import type { Landmarks } from '../perceive/landmarks.ts';
import type { UpperGarment } from '../types.ts';
import { lowestRow, snapToOutline } from './edges.ts';

/** The measurements of an upper garment without its sleeves. */
export type Trunk = Pick<UpperGarment, 'shoulders' | 'halfChest' | 'sides'> & {
  /** The row at which the hem starts to curve in from the side seams. */
  hemCorner: number;
};

const ROWS = 40;
// In half chests.
const SHOULDER_REACH = 0.15;
const HEM_SAG = { top: 0.3, dress: 0.8 };
/** How far a side seam may stray from the straight line between armpit and hem, in half widths. */
const STRAY = { outwards: 0.2, inwards: 0.14, atWaist: 0.6 };

function hemLevel(silhouette: Mask, hem: Pair<Point>, mostSag: number): number {
  const corners = midpoint(...hem).y;
  const columns = linspace(hem[0].x, hem[1].x, 9).slice(2, -2);
  return clamp(
    median(columns.map((x) => lowestRow(silhouette, x))),
    corners - mostSag / 6,
    corners + mostSag,
  );
}

/** `body` is the silhouette without its sleeves. */
export function measureTrunk(silhouette: Mask, body: Mask, marks: Landmarks, isDress: boolean): Trunk {
  const { armpit, hem } = marks;
  const halfChest = (armpit[1].x - armpit[0].x) / 2;
  const top = midpoint(...armpit).y;
  const rows = linspace(top, hemLevel(silhouette, hem, HEM_SAG[isDress ? 'dress' : 'top'] * halfChest), ROWS);
  const hemCorner = Math.min(hem[0].y, hem[1].y) - 0.04 * halfChest;
  const straightSeam = (side: Side, y: number) =>
    interpolate(y, [top, hem[side].y], [armpit[side].x, hem[side].x]);

  const sideSeam = (side: Side): Point[] => {
    const strays = rows.map((row, index) => {
      const y = Math.min(row, hemCorner);
      const halfWidth = (straightSeam(1, y) - straightSeam(0, y)) / 2;
      const inwards = halfWidth * (isDress ? STRAY.atWaist : STRAY.inwards);
      const start = point(straightSeam(side, y) - SIDE_SIGN[side] * inwards, y);
      const reach = ray(body, start, point(SIDE_SIGN[side], 0), inwards + STRAY.outwards * halfWidth);
      return index === 0 ? 0 : reach - inwards;
    });
    return smoothSeries([0, ...medianFilter(strays, 2).slice(1)], 2).map((stray, index) =>
      point(straightSeam(side, rows[index]) + SIDE_SIGN[side] * stray, rows[index]),
    );
  };

  const shoulders = bothSides((side) =>
    snapToOutline(silhouette, marks.shoulder[side], SHOULDER_REACH * halfChest),
  );
  return { shoulders, halfChest, sides: bothSides(sideSeam), hemCorner };
}
