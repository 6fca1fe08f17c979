import { point, type Pair, type Point } from '../../geometry/index.ts';
import { Label, ROWS_PER_TORSO, type Figure } from '../types.ts';

/** The outermost pixels of the person's own coat, at a level of the trunk. */
type CoatRow = { level: number; flanks: Pair<Point> };

/** In half-widths of the trunk: outerwear that keeps further off than this is a sleeve. */
const ON_TRUNK = 0.95;

/** From the top down to its hem, the rows at which a coat hangs on both sides of the body. */
export function coatRows({ torso, labels, width }: Figure): CoatRow[] {
  return torso.flatMap(({ centre, halfWidth }, index) => {
    const y = Math.round(centre.y);
    const row = labels.subarray(y * width, (y + 1) * width);
    const [left, right] = [row.indexOf(Label.outer), row.lastIndexOf(Label.outer)];
    const trunk = row.subarray(Math.max(0, centre.x - ON_TRUNK * halfWidth), centre.x + ON_TRUNK * halfWidth);
    return left < centre.x && right > centre.x && trunk.includes(Label.outer)
      ? [{ level: index / ROWS_PER_TORSO, flanks: [point(left, y), point(right, y)] }]
      : [];
  });
}
