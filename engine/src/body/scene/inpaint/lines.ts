import { lerp, smoothstep } from '../../../geometry/index.ts';
import { blur, distanceTo, fill, multiply, newPlane, planeOf } from '../../../image/index.ts';
import { directionsOf, surenessAt, type Directions } from './directions.ts';
import { channelPlane, CHANNELS, type Level } from './level.ts';

/** The way in which a surface's lines mostly run. */
export type Grain = 'level' | 'upright';

/** The lines that run into a gap, carried on across it. Their `colors` are laid out like a level's values. */
export type Lines = Directions & { colors: Float32Array };

/** In cells: up to this far a ray's say falls fast, and from there on slowly. */
const REACH = 9;
/** Against a guess along the grain: the say of a sure line, and of the colour that fills what no ray reaches. */
const SAY = { line: 10, fill: 0.1 };
/** In cells, and in bytes. */
const STREAK = 5;
const SAME_COLOR = 30;

/** The cells of the gap that lie on a ray from its rim, and the known cell at which it comes out, if any. */
function rayFrom({ width, known }: Level, from: number, angle: number): { path: number[]; exit?: number } {
  const longer = Math.max(Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle)));
  const [right, down] = [Math.cos(angle) / longer, Math.sin(angle) / longer];
  const path: number[] = [];
  for (let gap = 1; ; gap++) {
    const x = Math.round((from % width) + gap * right);
    const index = Math.round(Math.floor(from / width) + gap * down) * width + x;
    if (x < 0 || x >= width || index < 0 || index >= known.length) return { path };
    if (known[index]) return { path, exit: index };
    path.push(index);
  }
}

/** From 0 to 1: whether the line that enters the gap at `from` comes out at `exit`, with its direction and colour. */
function comesOut({ values }: Level, { cosines, sines }: Directions, from: number, exit: number): number {
  const agreement = cosines.data[from] * cosines.data[exit] + sines.data[from] * sines.data[exit];
  const gaps = [0, 1, 2].map(
    (channel) => values[CHANNELS * from + channel] - values[CHANNELS * exit + channel],
  );
  return smoothstep(0.3, 0.8, agreement) * smoothstep(2 * SAME_COLOR, SAME_COLOR, Math.hypot(...gaps));
}

/** The level's values, with the gap filled smoothly. */
function filled(level: Level): Float32Array {
  const colors = level.values.slice();
  for (let channel = 0; channel < CHANNELS; channel++) {
    const { data } = fill(channelPlane(level, channel), { ...level, data: level.known });
    for (let index = 0; index < data.length; index++) colors[CHANNELS * index + channel] = data[index];
  }
  return colors;
}

/** Each cell at the gap's rim casts its colour along its own line, or along the grain: this continues kerbs, frames and pleats. */
export function traceLines(level: Level, grain: Grain): Lines {
  const { width, known, values } = level;
  const rim = directionsOf(level);
  const colors = filled(level);
  const lines = { colors, cosines: newPlane(level), sines: newPlane(level), plainness: rim.plainness };
  const weights = new Float32Array(known.length).fill(SAY.fill);
  const cast = (
    from: number,
    path: number[],
    say: { near: number; far: number },
    cosine: number,
    sine: number,
  ) =>
    path.forEach((index, step) => {
      const nearness = REACH / (step + 1);
      const weight = (say.near * nearness + say.far) * nearness;
      const share = weight / (weights[index] += weight);
      for (let channel = 0; channel < CHANNELS; channel++) {
        const entry = CHANNELS * index + channel;
        colors[entry] += share * (values[CHANNELS * from + channel] - colors[entry]);
      }
      lines.cosines.data[index] += share * (cosine - lines.cosines.data[index]);
      lines.sines.data[index] += share * (sine - lines.sines.data[index]);
    });
  const usual = grain === 'level' ? 0 : Math.PI / 2;
  for (let index = 0; index < known.length; index++) {
    if (!known[index] || known[index - 1] & known[index + 1] & known[index - width] & known[index + width])
      continue;
    const [cosine, sine] = [rim.cosines.data[index], rim.sines.data[index]];
    const [sureness, angle] = [Math.hypot(cosine, sine), Math.atan2(sine, cosine) / 2];
    // A line with the grain goes far, and one across it only if it comes out again: floor boards end at a wall.
    const withGrain = Math.cos(angle - usual) ** 8;
    for (const turn of [0, Math.PI]) {
      const guess = 1 - sureness * Math.max(withGrain, 1 - rim.plainness.data[index]);
      cast(index, rayFrom(level, index, usual + turn).path, { near: guess, far: guess }, 0, 0);
      if (!sureness) continue;
      const { path, exit } = rayFrom(level, index, angle + turn);
      const lasting = Math.max(withGrain / 3, exit === undefined ? 0 : 2 * comesOut(level, rim, index, exit));
      const say = SAY.line * sureness ** 2;
      cast(index, path, { near: say * Math.max(0.3, withGrain), far: say * lasting }, cosine, sine);
    }
  }
  smoothPlain(level, lines);
  return lines;
}

/** Rays would streak a bare wall, where light changes slowly. */
function smoothPlain(level: Level, lines: Lines): void {
  const { colors, plainness } = lines;
  const plain = planeOf(level, (index) =>
    level.known[index] ? 0 : plainness.data[index] * smoothstep(0.6, 0.2, surenessAt(lines, index)),
  );
  const [weights, toKnown] = [blur(plain, STREAK).data, distanceTo({ ...level, data: level.known }).data];
  for (let channel = 0; channel < 3; channel++) {
    const { data } = blur(multiply(channelPlane({ ...level, values: colors }, channel), plain), STREAK);
    for (let index = 0; index < data.length; index++) {
      if (!plain.data[index]) continue;
      const share = plain.data[index] * Math.min(1, toKnown[index] / STREAK);
      colors[CHANNELS * index + channel] = lerp(
        colors[CHANNELS * index + channel],
        data[index] / weights[index],
        share,
      );
    }
  }
}
