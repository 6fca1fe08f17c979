import { runsOf, without, type Mask, type Pixels } from '../../image/index.ts';

const UNREACHED = 0x3fff;

/** For each pixel, the step to its nearest known pixel. */
type Steps = { width: number; x: Int16Array; y: Int16Array };

/** Passes steps on along a run of unknown pixels: from the row `rise` away, then from the left and from the right. */
function sweepRun({ width, x: stepX, y: stepY }: Steps, start: number, end: number, rise: number): void {
  const hasRow = start + rise * width >= 0 && start + rise * width < stepX.length;
  let x = start % width ? stepX[start - 1] : UNREACHED;
  let y = start % width ? stepY[start - 1] : 0;
  for (let index = start; index < end; index++) {
    if (x !== UNREACHED) x--;
    if (stepX[index] * stepX[index] + stepY[index] * stepY[index] <= x * x + y * y) {
      x = stepX[index];
      y = stepY[index];
    }
    const otherX = hasRow ? stepX[index + rise * width] : UNREACHED;
    const otherY = hasRow ? stepY[index + rise * width] + rise : 0;
    if (otherX !== UNREACHED && otherX * otherX + otherY * otherY <= x * x + y * y) {
      x = otherX;
      y = otherY;
    }
    stepX[index] = x;
    stepY[index] = y;
  }
  for (let index = end % width ? end - 1 : end - 2; index >= start; index--) {
    x = stepX[index + 1] + 1;
    y = stepY[index + 1];
    if (x * x + y * y >= stepX[index] * stepX[index] + stepY[index] * stepY[index]) continue;
    stepX[index] = x;
    stepY[index] = y;
  }
}

function stepsToKnown(known: Mask, runs: number[]): Steps {
  const { width, data } = known;
  const steps = { width, x: new Int16Array(data.length), y: new Int16Array(data.length) };
  const unknown = runsOf(known, false);
  for (let run = 0; run < unknown.length; run += 2) steps.x.fill(UNREACHED, unknown[run], unknown[run + 1]);
  for (let run = 0; run < runs.length; run += 2) sweepRun(steps, runs[run], runs[run + 1], -1);
  for (let run = runs.length - 2; run >= 0; run -= 2) sweepRun(steps, runs[run], runs[run + 1], 1);
  return steps;
}

function reflectRun(
  { width, channels, data }: Pixels,
  known: Mask,
  steps: Steps,
  start: number,
  end: number,
) {
  for (let index = start, x = start % width; index < end; index++, x++) {
    if (steps.x[index] === UNREACHED) continue;
    const step = steps.y[index] * width + steps.x[index];
    const mirror = index + 2 * step;
    const mirrorX = x + 2 * steps.x[index];
    const isWithin = mirrorX >= 0 && mirrorX < width && mirror >= 0 && mirror < known.data.length;
    const source = (isWithin && known.data[mirror] ? mirror : index + step) * channels;
    const target = index * channels;
    data[target] = data[source];
    data[target + 1] = data[source + 1];
    data[target + 2] = data[source + 2];
  }
}

/**
 * Continues the `known` cloth over the rest, or over `wanted` alone, by reflecting it at its edge: weave and
 * stripes carry on. Works in place.
 */
export function extendCloth(picture: Pixels, known: Mask, wanted?: Mask): void {
  const runs = wanted ? runsOf(without(wanted, known)) : runsOf(known, false);
  const steps = stepsToKnown(known, runs);
  for (let run = 0; run < runs.length; run += 2) reflectRun(picture, known, steps, runs[run], runs[run + 1]);
}
