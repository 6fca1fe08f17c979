import { clamp, lerp } from '../../../geometry/index.ts';
import { fill, newPlane } from '../../../image/index.ts';
import { CHANNELS } from './level.ts';
import { STRIDE, type Matches } from './matches.ts';

/** In bytes: a wider gap is an edge that was missed, and spreading it would leave a smudge. */
const MOST_MISS = { busy: 14, plain: 80 };

/**
 * Patches at the rim of a gap never quite match the cells beside it, which would draw the gap's outline.
 * This tints them until they do, and lets the tint fade inwards.
 */
export function hideSeams(matches: Matches): Matches {
  const { level, lines, nodes, columns, shifts, tints } = matches;
  const { width, height, values, known } = level;
  const grid = { width: columns, height: shifts.length / 2 / columns };
  const onRim = newPlane(grid);
  const misses = [0, 1, 2].map(() => newPlane(grid));
  for (const node of nodes) {
    const [x, y] = [STRIDE * (node % columns), STRIDE * Math.floor(node / columns)];
    const shift = CHANNELS * (shifts[2 * node + 1] * width + shifts[2 * node]);
    let count = 0;
    for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
      for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column++) {
        if (!known[row * width + column]) continue;
        const entry = CHANNELS * (row * width + column);
        onRim.data[node] = 1;
        count++;
        const most = lerp(MOST_MISS.busy, MOST_MISS.plain, lines.plainness.data[row * width + column]);
        for (let channel = 0; channel < 3; channel++) {
          const miss = values[entry + channel] - values[entry + shift + channel] - tints[3 * node + channel];
          misses[channel].data[node] += (clamp(miss, -most, most) - misses[channel].data[node]) / count;
        }
      }
    }
  }
  misses.forEach((miss, channel) => {
    const { data } = fill(miss, onRim);
    for (const node of nodes) tints[3 * node + channel] += data[node];
  });
  return matches;
}
