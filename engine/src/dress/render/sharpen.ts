import type { ColorPatch } from '../../body/types.ts';

/** Out of 256, for the difference from each of four neighbours. */
const STRENGTH = 30;

/** Gives back the crispness that resampling took from seams and weave, which the camera left in the photo around them. */
export function sharpen({ width, height, data }: ColorPatch): void {
  const bytes = new Uint8ClampedArray(data.buffer);
  const pixels = new Int32Array(data.slice().buffer);
  const green = (index: number) => (pixels[index] >> 8) & 255;
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1, end = index + width - 2; index < end; index++) {
      // The sign bit is the top bit of alpha: colour is only known where there is cloth.
      if ((pixels[index - 1] & pixels[index + 1] & pixels[index - width] & pixels[index + width]) >= 0)
        continue;
      const around = green(index - 1) + green(index + 1) + green(index - width) + green(index + width);
      const detail = ((4 * green(index) - around) * STRENGTH + 128) >> 8;
      bytes[4 * index] += detail;
      bytes[4 * index + 1] += detail;
      bytes[4 * index + 2] += detail;
    }
  }
}
