import type { Size } from '../../../geometry/index.ts';
import {
  distanceTo,
  maskedBlur,
  maskOf,
  newPlane,
  threshold,
  type Mask,
  type Pixels,
  type Plane,
} from '../../../image/index.ts';

/** Red, green, blue and roughness, without which a smooth patch would be the best match for any texture. */
export const CHANNELS = 4;
/** Patches reach this many cells from their middle. */
export const RADIUS = 3;

/** Which pixels show the surface, which of those may be copied, and which are to be painted. */
export type Job = { known: Mask; usable: Mask; wanted: Mask };

/** The picture in cells of `cell` pixels. `sources` marks the middles of the patches that may be copied. */
export type Level = Size & {
  cell: number;
  values: Float32Array;
  known: Uint8Array;
  wanted: Uint8Array;
  usable: Uint8Array;
  sources: Uint8Array;
};

const ROUGHNESS_SAY = 4;

type Cells = Omit<Level, 'sources'>;

function blank(size: Size, factor: number, cell: number): Cells {
  const [width, height] = [Math.ceil(size.width / factor), Math.ceil(size.height / factor)];
  const flags = (value: number) => new Uint8Array(width * height).fill(value);
  const values = new Float32Array(CHANNELS * width * height);
  return { width, height, cell, values, known: flags(1), usable: flags(1), wanted: flags(0) };
}

function withSources(cells: Cells): Level {
  const barred = maskOf(
    cells,
    (index, x, y) => !cells.usable[index] || !x || !y || x === cells.width - 1 || y === cells.height - 1,
  );
  return { ...cells, sources: threshold(distanceTo(barred), 1.38 * RADIUS).data };
}

export function finestLevel({ width, height, data }: Pixels, job: Job, cell: number): Level {
  const cells = blank({ width, height }, cell, cell);
  const { values, known, usable, wanted } = cells;
  const counts = new Uint16Array(known.length);
  const [isKnown, isUsable, isWanted] = [job.known.data, job.usable.data, job.wanted.data];
  for (let y = 0; y < height; y++) {
    for (let x = 0, target = Math.floor(y / cell) * cells.width; x < width; x += cell, target++) {
      const first = y * width + x;
      const last = y * width + Math.min(width, x + cell) - 1;
      for (let index = first; index <= last; index++) wanted[target] |= isWanted[index];
      known[target] &= isKnown[first] & isKnown[last];
      usable[target] &= isUsable[first] & isUsable[last];
      if (!known[target]) continue;
      // One pixel of each row, on a diagonal, stands for the cell.
      const index = Math.min(last, first + (y % cell));
      const byte = 3 * index;
      const across = x && isKnown[index - 1] ? Math.abs(data[byte + 1] - data[byte - 2]) : 0;
      const down = y && isKnown[index - width] ? Math.abs(data[byte + 1] - data[byte + 1 - 3 * width]) : 0;
      counts[target]++;
      values[CHANNELS * target] += data[byte];
      values[CHANNELS * target + 1] += data[byte + 1];
      values[CHANNELS * target + 2] += data[byte + 2];
      values[CHANNELS * target + 3] += ROUGHNESS_SAY * (across + down);
    }
  }
  averaged(cells, counts);
  const roughness = maskedBlur(channelPlane(cells, 3), { ...cells, data: known }, 0.6 * RADIUS).data;
  for (let index = 0; index < known.length; index++) values[CHANNELS * index + 3] = roughness[index];
  return withSources(cells);
}

export function channelPlane(cells: Cells, channel: number): Plane {
  const plane = newPlane(cells);
  for (let index = 0; index < plane.data.length; index++)
    plane.data[index] = cells.values[CHANNELS * index + channel];
  return plane;
}

export function coarser(fine: Level): Level {
  const cells = blank(fine, 2, 2 * fine.cell);
  const counts = new Uint16Array(cells.known.length);
  for (let y = 0, index = 0; y < fine.height; y++) {
    for (let x = 0; x < fine.width; x++, index++) {
      const target = (y >> 1) * cells.width + (x >> 1);
      cells.usable[target] &= fine.usable[index];
      cells.wanted[target] |= fine.wanted[index];
      if (!fine.known[index]) continue;
      counts[target]++;
      for (let channel = 0; channel < CHANNELS; channel++)
        cells.values[CHANNELS * target + channel] += fine.values[CHANNELS * index + channel];
    }
  }
  return withSources(
    averaged({ ...cells, known: Uint8Array.from(counts, (count) => Number(count > 1)) }, counts),
  );
}

function averaged(cells: Cells, counts: Uint16Array): Cells {
  const { values } = cells;
  for (let entry = 0; entry < values.length; entry++) values[entry] /= counts[(entry / CHANNELS) | 0] || 1;
  return cells;
}
