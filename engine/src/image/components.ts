import { newMask, type Mask } from './grid.ts';
import { complement } from './mask.ts';
import { fillRuns, indexesOfRuns, lengthOfRuns, runsOf } from './runs.ts';

/** Pixels joined side by side. */
export class Component {
  readonly size: number;
  #pixels?: Int32Array;

  constructor(
    readonly runs: readonly number[],
    readonly touchesBorder: boolean,
  ) {
    this.size = lengthOfRuns(runs);
  }

  /** As indexes into the mask's data, row by row. */
  get pixels(): Int32Array {
    return (this.#pixels ??= indexesOfRuns(this.runs));
  }

  overlaps({ data }: Mask): boolean {
    return this.pixels.some((index) => data[index]);
  }
}

/** Groups the runs that touch from row to row, by union-find. */
function joinRuns(runs: number[], width: number): number[][] {
  const parents = Int32Array.from(runs.keys());
  const rootOf = (run: number) => {
    while (parents[run] !== run) run = parents[run] = parents[parents[run]];
    return run;
  };
  for (let run = 0, above = 0; run < runs.length; run += 2) {
    while (runs[above + 1] <= runs[run] - width) above += 2;
    for (let other = above; runs[other] < runs[run + 1] - width; other += 2)
      parents[rootOf(run)] = rootOf(other);
  }
  const groups = new Map<number, number[]>();
  for (let run = 0; run < runs.length; run += 2) {
    const group = groups.get(rootOf(run));
    if (group) group.push(runs[run], runs[run + 1]);
    else groups.set(rootOf(run), [runs[run], runs[run + 1]]);
  }
  return [...groups.values()];
}

/** Largest first. */
export function components(mask: Mask): Component[] {
  const { width, data } = mask;
  const touchesBorder = (runs: number[]) =>
    runs[0] < width || runs[runs.length - 1] > data.length - width || runs.some((end) => end % width === 0);
  return joinRuns(runsOf(mask), width)
    .map((runs) => new Component(runs, touchesBorder(runs)))
    .sort((a, b) => b.size - a.size);
}

/** `rank` is 0 for the largest. */
export function keepComponents(mask: Mask, keep: (component: Component, rank: number) => boolean): Mask {
  const kept = newMask(mask);
  for (const { runs } of components(mask).filter(keep)) fillRuns(kept, runs);
  return kept;
}

export const largest = (mask: Mask): Mask => keepComponents(mask, (_, rank) => rank === 0);

export const fillHoles = (mask: Mask, largestHole = Infinity): Mask =>
  complement(keepComponents(complement(mask), (gap) => gap.touchesBorder || gap.size > largestHole));
