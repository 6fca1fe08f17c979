import { fillRgb, maskOf, newPlane, rgbOf, sample, type Mask, type Pixels } from '../../image/index.ts';

/** A channel's value, from 0 to 255, at any pixel. */
export type ColorField = (channel: number, x: number, y: number) => number;

/** The known pixels, averaged over cells of about `cell` pixels and spread smoothly over the rest. */
export function smoothColors({ width, height, data }: Pixels, known: Mask, cell: number): ColorField {
  const side = Math.max(2, Math.round(cell));
  const size = { width: Math.ceil(width / side), height: Math.ceil(height / side) };
  const counts = newPlane(size).data;
  const means = rgbOf(() => newPlane(size));
  const [red, green, blue] = means.map((plane) => plane.data);
  for (let y = 0; y < height; y += 2) {
    const row = Math.floor(y / side) * size.width;
    for (let x = 0, index = y * width; x < width; x += 2, index += 2) {
      if (!known.data[index]) continue;
      const target = row + Math.floor(x / side);
      const share = 1 / ++counts[target];
      red[target] += share * (data[3 * index] - red[target]);
      green[target] += share * (data[3 * index + 1] - green[target]);
      blue[target] += share * (data[3 * index + 2] - blue[target]);
    }
  }
  const filled = fillRgb(
    means,
    maskOf(size, (target) => counts[target]),
  );
  return (channel, x, y) => sample(filled[channel], (x + 0.5) / side - 0.5, (y + 0.5) / side - 0.5);
}

/** For each unknown pixel, the known pixel that a mirror at the gap's edge shows there, and how far that edge is. */
export type Reflection = { source: Int32Array; gap: Uint16Array };

export const NO_SOURCE = 0xffff;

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
        gap[index] = past;
      }
    }
  }
  return { source, gap };
}
