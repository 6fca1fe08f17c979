import type { Mask, Pixels } from '../../image/index.ts';

const UNREACHED = 0x3fff;

/** For each pixel, the step to its nearest known pixel, by two sweeps that pass steps on to neighbours. */
function stepsToKnown({ width, height, data }: Mask): { stepX: Int16Array; stepY: Int16Array } {
  const stepX = new Int16Array(data.length);
  const stepY = new Int16Array(data.length);
  for (let index = 0; index < data.length; index++) if (!data[index]) stepX[index] = UNREACHED;
  const adopt = (index: number, towardsX: number, towardsY: number) => {
    const neighbour = index + towardsY * width + towardsX;
    if (stepX[neighbour] === UNREACHED) return;
    const x = stepX[neighbour] + towardsX;
    const y = stepY[neighbour] + towardsY;
    if (x * x + y * y >= stepX[index] ** 2 + stepY[index] ** 2) return;
    stepX[index] = x;
    stepY[index] = y;
  };
  for (const heading of [1, -1]) {
    for (let row = 0; row < height; row++) {
      const start = (heading > 0 ? row : height - 1 - row) * width;
      for (let x = 0; x < width; x++) {
        if (data[start + x]) continue;
        if (row > 0) adopt(start + x, 0, -heading);
        if (x > 0) adopt(start + x, -1, 0);
      }
      for (let x = width - 2; x >= 0; x--) if (!data[start + x]) adopt(start + x, 1, 0);
    }
  }
  return { stepX, stepY };
}

/** Continues the `known` cloth over the rest, in place, by reflecting it at its edge: weave and stripes carry on. */
export function extendCloth({ width, height, channels, data }: Pixels, known: Mask): void {
  const { stepX, stepY } = stepsToKnown(known);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      if (known.data[index] || stepX[index] === UNREACHED) continue;
      const step = stepY[index] * width + stepX[index];
      const mirrorX = x + 2 * stepX[index];
      const reflects = mirrorX >= 0 && mirrorX < width && known.data[index + 2 * step] === 1;
      const source = (index + (reflects ? 2 * step : step)) * channels;
      const target = index * channels;
      data[target] = data[source];
      data[target + 1] = data[source + 1];
      data[target + 2] = data[source + 2];
    }
  }
}
