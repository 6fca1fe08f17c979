import type { Mask } from '../../image/index.ts';

/** For each unknown pixel, the known pixel that a mirror at the gap's edge shows there, and how far that edge is. */
export type Reflection = { source: Int32Array; gap: Uint16Array };

export const NO_SOURCE = 0xffff;
/** A sliver that has been repeated this often is a streak, and counts as twice as far away. */
const REPEATS = 4;

/**
 * Reflects the known pixels into the gaps that follow them in one direction.
 * Only the last `depth` known pixels are used, back and forth, so that far objects are not repeated.
 */
export function reflect(
  { width, height, data }: Mask,
  towards: 'left' | 'right' | 'up' | 'down',
  depth: number,
): Reflection {
  const alongRows = towards === 'left' || towards === 'right';
  const [lines, length, lineStep, stride] = alongRows ? [height, width, width, 1] : [width, height, 1, width];
  const step = towards === 'right' || towards === 'down' ? stride : -stride;
  const source = new Int32Array(data.length);
  const gap = new Uint16Array(data.length).fill(NO_SOURCE);
  for (let line = 0; line < lines; line++) {
    let [edge, run, past] = [-1, 0, 0];
    for (
      let at = 0, index = line * lineStep + (step > 0 ? 0 : (length - 1) * stride);
      at < length;
      at++, index += step
    ) {
      if (data[index]) {
        run = past ? 1 : Math.min(run + 1, Math.ceil(depth));
        edge = index;
        past = 0;
      } else if (edge >= 0) {
        const phase = past++ % (2 * run);
        source[index] = edge - step * (phase < run ? phase : 2 * run - 1 - phase);
        gap[index] = Math.min(NO_SOURCE - 1, past + (past * past) / (REPEATS * run));
      }
    }
  }
  return { source, gap };
}
