import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Point } from '../geometry/index.ts';
import { fromPixels, type Pixels } from './pixels.ts';

/** Lines are drawn over the picture, each in a colour of its own; a line of one point is a dot. */
export type StagePicture = { pixels: Pixels; lines?: readonly (readonly Point[])[] };

/** `draw` runs only when stage pictures were asked for. */
export type Stages = (name: string, draw: () => StagePicture) => Promise<void>;

export const NO_STAGES: Stages = () => Promise.resolve();

const GOLDEN_ANGLE = 137.5;

function overlay({ pixels: { width, height }, lines = [] }: StagePicture): Buffer {
  const paths = lines.map((line, index) => {
    const points = [...line, ...line.slice(-1)].map(({ x, y }) => `${x},${y}`).join(' ');
    const color = `hsl(${(index * GOLDEN_ANGLE) % 360},100%,50%)`;
    return `<polyline points="${points}" stroke="${color}" stroke-width="${line.length > 1 ? 1.5 : 7}"/>`;
  });
  return Buffer.from(
    `<svg width="${width}" height="${height}" fill="none" stroke-linecap="round">${paths.join('')}</svg>`,
  );
}

/** Writes each stage's picture to `folder`, numbered in the order of work. */
export function recordStages(folder: string): Stages {
  let count = 0;
  return async (name, draw) => {
    const file = join(folder, `${String(++count).padStart(2, '0')}-${name}.png`);
    const picture = draw();
    await mkdir(folder, { recursive: true });
    await fromPixels(picture.pixels)
      .composite([{ input: overlay(picture) }])
      .toFile(file);
  };
}
