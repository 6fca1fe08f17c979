import { smoothstep } from '../../../geometry/index.ts';
import { blur, fill, newPlane, type Plane } from '../../../image/index.ts';
import { channelPlane, CHANNELS, type Level } from './level.ts';

/** The way in which a surface's lines mostly run. */
export type Grain = 'level' | 'upright';

/** The lines that run into a gap, carried on across it. */
export type Lines = {
  /** A colour for each cell, laid out like a level's values. */
  colors: Float32Array;
  /** Each cell's direction as the cosine and sine of twice its angle, scaled by how sure it is: from 0 to 1. */
  cosines: Plane;
  sines: Plane;
};

/** In cells: how far around a cell its direction is read, and the distance at which a ray has as much say as the smooth fill. */
const WINDOW = 3.6;
const REACH = 9;
/** In bytes a cell: fainter edges are noise. */
const FAINTEST = 1.2;
/** How far the edges around a cell have to agree for it to count as a line. */
const AGREEMENT = [0.25, 0.75] as const;
/** A sure line has this many times the say of a guess along the grain. */
const LINE_SAY = 10;

/** The structure tensor of the known cells, as directions along their edges. */
function directionsOf(level: Level): Pick<Lines, 'cosines' | 'sines'> {
  const { width, height, known, values } = level;
  const [cosines, sines, energies, counts] = [0, 1, 2, 3].map(() => newPlane(level));
  const row = CHANNELS * width;
  for (let index = width + 1; index < (height - 1) * width - 1; index++) {
    const above = index - width;
    const below = index + width;
    if (!(known[above - 1] & known[above + 1] & known[index] & known[below - 1] & known[below + 1])) continue;
    counts.data[index] = 1;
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
  }
  const [cosine, sine, energy, count] = [cosines, sines, energies, counts].map((plane) =>
    blur(plane, WINDOW),
  );
  for (let index = 0; index < known.length; index++) {
    const length = Math.sqrt(cosine.data[index] ** 2 + sine.data[index] ** 2) + 1e-6;
    const agreement = length / (energy.data[index] + 3 * FAINTEST ** 2 * count.data[index] + 1e-3);
    const gain = smoothstep(AGREEMENT[0], AGREEMENT[1], agreement) / length;
    cosine.data[index] *= gain;
    sine.data[index] *= gain;
  }
  return { cosines: cosine, sines: sine };
}

/** Each cell at the gap's rim casts its colour along its own line, or along the grain: this continues kerbs, frames and pleats. */
export function traceLines(level: Level, grain: Grain): Lines {
  const { width, height, known, values } = level;
  const rim = directionsOf(level);
  const lines = { colors: new Float32Array(values.length), cosines: newPlane(level), sines: newPlane(level) };
  const weights = new Float32Array(known.length).fill(1);
  for (let channel = 0; channel < CHANNELS; channel++) {
    const { data } = fill(channelPlane(level, channel), { width, height, data: known });
    for (let index = 0; index < data.length; index++) lines.colors[CHANNELS * index + channel] = data[index];
  }
  const cast = (from: number, angle: number, say: number, cosine: number, sine: number) => {
    const longer = Math.max(Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle)));
    const [right, down] = [Math.cos(angle) / longer, Math.sin(angle) / longer];
    for (let gap = 1; ; gap++) {
      const x = Math.round((from % width) + gap * right);
      const y = Math.round(Math.floor(from / width) + gap * down);
      const index = y * width + x;
      if (x < 0 || x >= width || known[index] !== 0) return;
      const weight = say * ((REACH / gap) ** 2 + REACH / gap);
      const share = weight / (weights[index] += weight);
      for (let channel = 0; channel < CHANNELS; channel++) {
        const entry = CHANNELS * index + channel;
        lines.colors[entry] += share * (values[CHANNELS * from + channel] - lines.colors[entry]);
      }
      lines.cosines.data[index] += share * (cosine - lines.cosines.data[index]);
      lines.sines.data[index] += share * (sine - lines.sines.data[index]);
    }
  };
  const usual = grain === 'level' ? 0 : Math.PI / 2;
  for (let index = 0; index < known.length; index++) {
    if (!known[index] || known[index - 1] & known[index + 1] & known[index - width] & known[index + width])
      continue;
    const [cosine, sine] = [rim.cosines.data[index], rim.sines.data[index]];
    const sureness = Math.hypot(cosine, sine);
    for (const turn of [0, Math.PI]) {
      if (sureness) cast(index, Math.atan2(sine, cosine) / 2 + turn, LINE_SAY * sureness ** 2, cosine, sine);
      cast(index, usual + turn, 1 - sureness, 0, 0);
    }
  }
  return lines;
}
