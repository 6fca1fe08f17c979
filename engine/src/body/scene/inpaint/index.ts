import { sample, type Pixels } from '../../../image/index.ts';
import { channelPlane, coarser, finestLevel, type Job, type Level } from './level.ts';
import { traceLines, type Grain } from './lines.ts';
import { Matches, STRIDE } from './matches.ts';
import { hideSeams } from './seams.ts';

/** `cell` is the finest detail that is matched, in body units; what is copied keeps the photo's own sharpness. */
export type Surface = { grain: Grain; cell: number };

/** From the coarsest level to the finest: how many cells a match may jump. */
const REACHES = [32, 8, 2];
const ROUNDS = 2;
/** With fewer patches to choose from, a level would repeat them. */
const FEWEST_SOURCES = 24;

/** Paints the wanted pixels with pieces of the usable ones, from coarse to fine (Wexler et al., 2007). */
export function inpaint(picture: Pixels, job: Job, { grain, cell }: Surface, unit: number): Pixels {
  const levels = [finestLevel(picture, job, Math.max(1, Math.round(cell * unit)))];
  while (levels.length < REACHES.length) levels.unshift(coarser(levels[0]));
  let matches: Matches | undefined;
  for (const [depth, level] of levels.entries()) {
    const lines = traceLines(level, grain);
    level.values.set(lines.colors);
    if (level.sources.reduce((count, isSource) => count + isSource, 0) < FEWEST_SOURCES) continue;
    const coarse = matches;
    matches = new Matches(level, lines, grain, unit);
    matches.start(coarse);
    for (let round = 0; round < ROUNDS; round++) {
      if (round || coarse) matches.vote();
      matches.improve(REACHES[depth]);
    }
  }
  const bytes = new Uint8ClampedArray(picture.data);
  const finest = levels[levels.length - 1];
  if (matches?.level === finest) copyPatches(bytes, picture, job, hideSeams(matches));
  else copyGuess(bytes, job, finest);
  return { ...picture, data: new Uint8Array(bytes.buffer) };
}

/** Each pixel blends the four patches around it. Neighbours mostly share a source, and then nothing is blurred. */
function copyPatches(
  bytes: Uint8ClampedArray,
  { width, data }: Pixels,
  { wanted }: Job,
  matches: Matches,
): void {
  const { shifts, tints, columns, level } = matches;
  const spacing = STRIDE * level.cell;
  for (let index = 0; index < wanted.data.length; index++) {
    if (!wanted.data[index]) continue;
    const across = (index % width) / spacing;
    const down = Math.floor(index / width) / spacing;
    let red = 0;
    let green = 0;
    let blue = 0;
    for (let corner = 0; corner < 4; corner++) {
      const column = (across | 0) + (corner & 1);
      const row = (down | 0) + (corner >> 1);
      const weight = (1 - Math.abs(across - column)) * (1 - Math.abs(down - row));
      const node = row * columns + column;
      const source = 3 * (index + level.cell * (shifts[2 * node + 1] * width + shifts[2 * node]));
      red += weight * (data[source] + tints[3 * node]);
      green += weight * (data[source + 1] + tints[3 * node + 1]);
      blue += weight * (data[source + 2] + tints[3 * node + 2]);
    }
    bytes[3 * index] = red;
    bytes[3 * index + 1] = green;
    bytes[3 * index + 2] = blue;
  }
}

function copyGuess(bytes: Uint8ClampedArray, { wanted }: Job, level: Level): void {
  const planes = [0, 1, 2].map((channel) => channelPlane(level, channel));
  for (let index = 0; index < wanted.data.length; index++) {
    if (!wanted.data[index]) continue;
    const [x, y] = [index % wanted.width, Math.floor(index / wanted.width)].map(
      (at) => (at + 0.5) / level.cell - 0.5,
    );
    for (let channel = 0; channel < 3; channel++) bytes[3 * index + channel] = sample(planes[channel], x, y);
  }
}
