import { linspace, midpoint, mix, move, type Pair, type Point } from '../../geometry/index.ts';
import { DOWN } from './edges.ts';

export function traceOpening(sides: Pair<Point>, lowest: Point): Point[] {
  const depth = Math.max(4, lowest.y - midpoint(...sides).y);
  return linspace(-1, 1, 31).map((across) =>
    move(mix(...sides, (0.87 * across + 1) / 2), DOWN, depth * (1 - across ** 2) ** 0.7),
  );
}
