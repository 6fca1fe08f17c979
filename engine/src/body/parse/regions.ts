import type { Mask } from '../../image/index.ts';

/** Pixels `start` up to `end` of one row, as indexes into the labels. */
export type Run = { start: number; end: number };
/** Joined pixels of one label. Its runs go from the top down. */
export type Region = { label: number; area: number; runs: Run[] };

type LinkedRun = Run & { parent: LinkedRun | null };

function rootOf(run: LinkedRun): LinkedRun {
  let root = run;
  while (root.parent) root = root.parent;
  if (root !== run) run.parent = root;
  return root;
}

/** The regions of all labels at once. Label maps have few edges, so joining runs beats visiting pixels. */
export function regionsOf({ width, height, data }: Mask): Region[] {
  const runs: LinkedRun[] = [];
  let above = 0;
  for (let rowStart = 0; rowStart < width * height; rowStart += width) {
    const firstInRow = runs.length;
    for (let start = rowStart, end = start; start < rowStart + width; start = end) {
      while (end < rowStart + width && data[end] === data[start]) end++;
      const run: LinkedRun = { start, end, parent: null };
      while (above < firstInRow && runs[above].end + width <= start) above++;
      for (let other = above; other < firstInRow && runs[other].start + width < end; other++) {
        if (data[runs[other].start] === data[start] && rootOf(runs[other]) !== rootOf(run))
          rootOf(run).parent = rootOf(runs[other]);
      }
      runs.push(run);
    }
    above = firstInRow;
  }
  const regions = new Map<LinkedRun, Region>();
  for (const run of runs) {
    const region = regions.get(rootOf(run)) ?? { label: data[run.start], area: 0, runs: [] };
    region.area += run.end - run.start;
    region.runs.push(run);
    regions.set(rootOf(run), region);
  }
  return [...regions.values()];
}

export function relabel({ data }: Mask, { runs }: Region, label: number): void {
  for (const { start, end } of runs) data.fill(label, start, end);
}
