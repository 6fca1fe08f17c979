import { smoothstep } from '../../../geometry/index.ts';
import { blur, fill, newPlane, reduce, resize, type Plane } from '../../../image/index.ts';
import { CHANNELS, type Level } from './level.ts';

export type Directions = {
  /** Each cell's line as the cosine and sine of twice its angle, scaled by how sure it is: from 0 to 1. */
  cosines: Plane;
  sines: Plane;
  /** From 0 to 1: how much the surface is like a bare wall, on which only the light changes. */
  plainness: Plane;
};

export const surenessAt = ({ cosines, sines }: Directions, index: number): number =>
  Math.sqrt(cosines.data[index] ** 2 + sines.data[index] ** 2);

/** In cells: how far around a cell its line, and its plainness, are read. */
const WINDOW = { line: 3.6, plainness: 12 };
/** In bytes a cell: a fainter edge is noise, and a gentler slope is flat. */
const FAINTEST = 1.2;
const FLAT = 1.5;
/** How far the edges around a cell have to agree to make a line, and the share of flat cells that makes a wall. */
const AGREEMENT = [0.25, 0.75] as const;
const PLAIN = [0.35, 0.62] as const;

/** The structure tensor of each cell among known ones. Its energy includes that of the noise. */
function tensorsOf(level: Level) {
  const { width, height, known, values } = level;
  const [cosines, sines, energies, read, flat] = [0, 1, 2, 3, 4].map(() => newPlane(level));
  const row = CHANNELS * width;
  for (let index = width + 1; index < (height - 1) * width - 1; index++) {
    const above = index - width;
    const below = index + width;
    if (!(known[above - 1] & known[above + 1] & known[index] & known[below - 1] & known[below + 1])) continue;
    for (let entry = CHANNELS * index; entry < CHANNELS * index + 3; entry++) {
      // Scharr's weights, which favour no angle.
      const falling = 3 * (values[entry + row + CHANNELS] - values[entry - row - CHANNELS]);
      const rising = 3 * (values[entry - row + CHANNELS] - values[entry + row - CHANNELS]);
      const across = (falling + rising + 10 * (values[entry + CHANNELS] - values[entry - CHANNELS])) / 32;
      const down = (falling - rising + 10 * (values[entry + row] - values[entry - row])) / 32;
      cosines.data[index] += down * down - across * across;
      sines.data[index] -= 2 * across * down;
      energies.data[index] += down * down + across * across;
    }
    read.data[index] = 1;
    flat.data[index] = Number(energies.data[index] < 3 * FLAT ** 2);
    energies.data[index] += 3 * FAINTEST ** 2;
  }
  return { cosines, sines, energies, read, flat };
}

function plainnessOf(flat: Plane, read: Plane): Plane {
  const [flats, reads] = [flat, read].map((plane) => blur(reduce(plane, WINDOW.plainness / 2), 1));
  const shares = flats.data.map((count, index) => smoothstep(...PLAIN, count / (reads.data[index] + 1e-6)));
  return resize(fill({ ...flats, data: shares }, reads), flat, 2 / WINDOW.plainness);
}

/** The lines of what is known, and the plainness of that and of the gaps in it. */
export function directionsOf(level: Level): Directions {
  const tensors = tensorsOf(level);
  const [cosines, sines, energies] = [tensors.cosines, tensors.sines, tensors.energies].map((plane) =>
    blur(plane, WINDOW.line),
  );
  const directions = { cosines, sines, plainness: plainnessOf(tensors.flat, tensors.read) };
  for (let index = 0; index < energies.data.length; index++) {
    const length = surenessAt(directions, index) + 1e-6;
    const gain = smoothstep(AGREEMENT[0], AGREEMENT[1], length / (energies.data[index] + 1e-3)) / length;
    cosines.data[index] *= gain;
    sines.data[index] *= gain;
  }
  return directions;
}
