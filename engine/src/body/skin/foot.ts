import { centroid, mix, move, point } from '../../geometry/index.ts';
import { footPoints, SMALLEST_SHOE } from '../measure/feet.ts';
import { endOf } from '../measure/limb.ts';
import type { Figure, Limb } from '../types.ts';
import { labelsOf } from '../view.ts';
import type { Cone } from './chart.ts';

/** Where the leg's skin carries on to, inside the shoe. */
export function instepOf(figure: Figure, leg: Limb): Cone {
  const { centre: ankle, radius } = endOf(leg);
  const seen = footPoints(labelsOf(figure), figure.feet, leg.side, figure.unit);
  const isSeen = seen.length > SMALLEST_SHOE * figure.unit ** 2;
  return {
    centre: isSeen ? mix(ankle, centroid(seen), 0.85) : move(ankle, point(0, 1), radius),
    radius: 1.15 * radius,
  };
}
