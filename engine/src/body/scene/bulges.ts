import { interpolate, SIDE_SIGN, SIDES, type Side } from '../../geometry/index.ts';
import { intersect, keepComponents, newMask, without, type Mask } from '../../image/index.ts';
import { Label, ROWS_PER_TORSO, type Figure } from '../types.ts';
import { inView, type View } from '../view.ts';

/** The torso's row that fingertips, and what they hold, reach down to. */
const LOWEST = Math.round(1.6 * ROWS_PER_TORSO);
/** In body units. */
const LOOK_DOWN = 0.4;
const HEM = 0.26;
const SLACK = 0.012;
/** In square body units: more than this is a skirt in the wind, or the cut of the trousers. */
const LARGEST = { skirt: 0.025, trousers: 0.08 };
/** How fast cloth can close in on the body on its way down. */
const TAPER = 0.14;

/** For each row: the outermost column of `cloth` on a side, or -1. */
function outermost({ width, height, data }: Mask, side: Side): number[] {
  return Array.from({ length: height }, (_, y) => {
    const row = data.subarray(y * width, (y + 1) * width);
    return side ? row.lastIndexOf(1) : row.indexOf(1);
  });
}

/**
 * A phone, a glove or a purse beside the hip passes for part of the bottoms. Cloth hangs, so what stands out
 * further there than it does lower down is cut off.
 */
export function withoutBulges(
  view: View,
  { torso, unit }: Figure,
  cloth: Mask,
  kind: keyof typeof LARGEST,
): Mask {
  const { width, data: labels } = view.labels;
  const heights = torso.map(({ centre }) => inView(view, centre).y);
  const bulges = newMask(cloth);
  for (const side of SIDES) {
    const sign = SIDE_SIGN[side];
    const flanks = torso.map(({ centre, halfWidth }) => inView(view, centre).x + sign * halfWidth);
    const edges = outermost(cloth, side);
    const hem = edges.findLastIndex((edge) => edge >= 0) - HEM * unit;
    const flankAt = (y: number) => interpolate(y, heights, flanks);
    const eases = edges.map((edge, y) =>
      edge >= 0 && y < hem && labels[y * width + edge + sign] === Label.background
        ? Math.max(0, sign * (edge - flankAt(y)))
        : Infinity,
    );
    edges.forEach((edge, y) => {
      if (edge < 0 || y > heights[LOWEST]) return;
      const below = eases.slice(y, y + LOOK_DOWN * unit).map((ease, drop) => ease + TAPER * drop);
      const limit = flankAt(y) + sign * (Math.min(...below) + SLACK * unit);
      for (let x = edge; sign * (x - limit) > 0 && x >= 0 && x < width; x -= sign)
        bulges.data[y * width + x] = 1;
    });
  }
  return without(
    cloth,
    keepComponents(intersect(bulges, cloth), ({ size }) => size < LARGEST[kind] * unit ** 2),
  );
}
