import { Matrix, solve } from 'ml-matrix';
import { centroid, mean, sum } from '../geometry/index.ts';
import type { Mark } from './marks.ts';
import type { Row } from './rows.ts';

/** In letter heights: about half a label's width. */
const SPAN = 12;
/** Holds a term near zero where few letters speak for it. */
const STIFFNESS = 0.3;

/** In letter heights. A letter further from the first fit has a descender, or belongs to another line. */
const MAX_MISFIT = 0.25;
const TERMS = 5;

const weigh = (terms: number[], weights: number[]): number =>
  sum(terms.map((term, index) => term * weights[index]));

/** Each sample is a value followed by its terms. */
function leastSquares(samples: number[][]): number[] {
  const springs = Matrix.eye(TERMS)
    .mul(STIFFNESS)
    .to2DArray()
    .map((terms) => [0, ...terms]);
  const all = [...samples, ...springs];
  return solve(
    all.map((sample) => sample.slice(1)),
    all.map(([value]) => [value]),
  ).to1DArray();
}

/**
 * Tesseract expects straight, parallel lines, and cloth bends them. This fits one smooth bend to the feet of the
 * rows' letters, and gives how many pixels it has pushed a mark down.
 */
export function fitSag(rows: Row[], tilt: number, letterHeight: number): (mark: Mark) => number {
  const middle = centroid(rows.flatMap(({ letters }) => letters.map(({ centre }) => centre)));
  const levelY = ({ centre }: Mark) => centre.y - middle.y - Math.tan(tilt) * (centre.x - middle.x);
  const footOf = (mark: Mark) => levelY(mark) + (mark.height - Math.abs(Math.tan(tilt)) * mark.width) / 2;
  const termsOf = (mark: Mark) => {
    const x = (mark.centre.x - middle.x) / (SPAN * letterHeight);
    const y = levelY(mark) / (SPAN * letterHeight);
    return [x, x ** 2, x ** 3, x * y, x ** 2 * y];
  };

  // Each row has a height of its own, which drops out once its averages are taken away.
  const samples = rows.flatMap(({ letters }) => {
    const values = letters.map((mark) => [footOf(mark), ...termsOf(mark)]);
    const averages = values[0].map((_, column) => mean(values.map((sample) => sample[column])));
    return values.map((sample) => sample.map((value, column) => value - averages[column]));
  });
  const rough = leastSquares(samples);
  const weights = leastSquares(
    samples.filter(([foot, ...terms]) => Math.abs(foot - weigh(terms, rough)) <= MAX_MISFIT * letterHeight),
  );
  return (mark) => weigh(termsOf(mark), weights);
}
