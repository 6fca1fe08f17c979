import { Matrix, solve } from 'ml-matrix';
import { centroid, distance, point, scale, subtract, type Point } from './point.ts';
import { mean } from './series.ts';

export type Pin = { at: Point; value: Point };

const bend = (a: Point, b: Point): number => {
  const squared = (a.x - b.x) ** 2 + (a.y - b.y) ** 2;
  return 0.5 * squared * Math.log(squared + 1e-12);
};

/** The smoothest field through the pins. With more `stiffness` it misses them rather than bend sharply. */
export function thinPlateSpline(pins: readonly Pin[], stiffness: number): (at: Point) => Point {
  const centre = centroid(pins.map(({ at }) => at));
  const spread = mean(pins.map(({ at }) => distance(at, centre)));
  const normalise = (at: Point) => scale(subtract(at, centre), 1 / spread);
  const knots = pins.map(({ at }) => normalise(at));
  const terms = (at: Point) => [...knots.map((knot) => bend(at, knot)), 1, at.x, at.y];

  const rows = knots.map(terms);
  rows.forEach((row, index) => (row[index] += stiffness));
  const affineRows = [0, 1, 2].map((term) => [...rows.map((row) => row[knots.length + term]), 0, 0, 0]);
  const values = [...pins.map(({ value }) => [value.x, value.y]), ...affineRows.map(() => [0, 0])];
  const weights = solve(new Matrix([...rows, ...affineRows]), new Matrix(values)).to2DArray();

  const [constant, perX, perY] = weights.slice(knots.length);
  return (place) => {
    const at = normalise(place);
    let x = constant[0] + perX[0] * at.x + perY[0] * at.y;
    let y = constant[1] + perX[1] * at.x + perY[1] * at.y;
    for (let index = 0; index < knots.length; index++) {
      const term = bend(at, knots[index]);
      x += term * weights[index][0];
      y += term * weights[index][1];
    }
    return point(x, y);
  };
}
