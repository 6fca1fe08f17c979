import { fill, newPlane, resize, type Plane } from '../../../image/index.ts';
import { channelPlane, CHANNELS, type Level } from './level.ts';

/** The way in which a surface's lines mostly run. */
export type Grain = 'level' | 'upright';

/** In cells: at this distance from the nearest known cell on its line, a line has as much say as the smooth fill. */
const LINE_REACH = 9;

function setUnknown(level: Level, channel: number, { data }: Plane): void {
  for (let index = 0; index < data.length; index++)
    if (!level.known[index]) level.values[CHANNELS * index + channel] = data[index];
}

/** Bridges each gap along the grain, which continues kerbs, walls and pleats. */
export function firstGuess(level: Level, grain: Grain): void {
  const { width, height, known } = level;
  const [lines, length, lineStep, stride] =
    grain === 'level' ? [height, width, width, 1] : [width, height, 1, width];
  for (let channel = 0; channel < CHANNELS; channel++) {
    const seen = channelPlane(level, channel);
    const totals = fill(seen, { width, height, data: known });
    const weights = newPlane(level).data.fill(1);
    for (let line = 0; line < lines; line++) {
      for (const step of [stride, -stride]) {
        let index = line * lineStep + (step > 0 ? 0 : (length - 1) * stride);
        for (let at = 0, edge = 0, gap = Infinity; at < length; at++, index += step) {
          if (known[index]) [edge, gap] = [seen.data[index], 0];
          else {
            const weight = (LINE_REACH / ++gap) ** 2 + LINE_REACH / gap;
            totals.data[index] += weight * edge;
            weights[index] += weight;
          }
        }
      }
    }
    setUnknown(level, channel, {
      ...totals,
      data: totals.data.map((total, index) => total / weights[index]),
    });
  }
}

export function guessFrom(level: Level, coarse: Level): void {
  for (let channel = 0; channel < CHANNELS; channel++)
    setUnknown(level, channel, resize(channelPlane(coarse, channel), level, 0.5));
}
