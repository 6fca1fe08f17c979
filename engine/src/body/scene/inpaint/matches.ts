import { clamp, lerp } from '../../../geometry/index.ts';
import { noiseAt } from '../../skin/noise.ts';
import { surenessAt } from './directions.ts';
import { CHANNELS, RADIUS, type Level } from './level.ts';
import type { Grain, Lines } from './lines.ts';

/** Patches are laid every so many cells. */
export const STRIDE = 2;
/** A guessed cell has this much say in a match, a known one 1. */
const GUESS_SAY = 0.35;
/** A patch may be lightened or tinted by this many bytes to fit, so that gradients stay smooth. */
const MOST_TINT = 10;
const TINT_FORGIVEN = 0.8;
/** On a bare wall, a lit patch may stand in for one in a shadow this deep. */
const MOST_SHADE = 90;
const SHADE_FORGIVEN = 0.99;
/** The cost, in squared bytes, of fetching a patch from one body unit away. */
const TRAVEL = { withGrain: 60, againstGrain: 9000 };
/** A patch costs this much more for each fair share of uses, or the plainest one would be repeated everywhere. */
const REUSE = 0.2;
/** On a sure line or a bare wall, the traced colour has this share in each round's guess, or it would wander off. */
const LINE_HOLD = 0.8;
const FIRST_TRIES = 30;

/** PatchMatch (Barnes et al., 2009): for a grid of patches over the wanted cells, the known patch most like each. */
export class Matches {
  readonly columns: number;
  /** For each node of the grid: the step from its cell to its source's, and the tint that makes them alike. */
  readonly shifts: Int32Array;
  readonly tints: Float32Array;
  readonly nodes: number[] = [];
  private readonly says: Float32Array;
  private readonly travel: number[];
  private readonly usualCosine: number;
  private readonly places: number[] = [];
  private readonly uses: Float32Array;
  private draws = 0;
  private best = 0;

  constructor(
    readonly level: Level,
    readonly lines: Lines,
    grain: Grain,
    unit: number,
  ) {
    const { width, height, known, wanted, cell } = level;
    this.columns = Math.ceil(width / STRIDE) + 1;
    const isNeeded = new Uint8Array(this.columns * (Math.ceil(height / STRIDE) + 1));
    this.shifts = new Int32Array(2 * isNeeded.length);
    this.tints = new Float32Array(3 * isNeeded.length);
    this.says = new Float32Array(known.length);
    for (let index = 0; index < known.length; index++) {
      this.says[index] = known[index] || GUESS_SAY * wanted[index];
      if (!wanted[index]) continue;
      const node = Math.floor(index / width / STRIDE) * this.columns + Math.floor((index % width) / STRIDE);
      isNeeded[node] =
        isNeeded[node + 1] =
        isNeeded[node + this.columns] =
        isNeeded[node + this.columns + 1] =
          1;
    }
    isNeeded.forEach((needed, node) => needed && this.nodes.push(node));
    this.uses = new Float32Array(known.length);
    level.sources.forEach((isSource, index) => isSource && this.places.push(index));
    this.travel = [TRAVEL.withGrain, TRAVEL.againstGrain].map((cost) => cost * (cell / unit) ** 2);
    this.usualCosine = grain === 'level' ? 1 : -1;
  }

  /** Starts from the coarser level's matches, and from random ones where those do not hold. */
  start(coarse?: Matches): void {
    const { places } = this;
    const { width } = this.level;
    for (const node of this.nodes) {
      const [column, row] = [node % this.columns, Math.floor(node / this.columns)];
      this.best = Infinity;
      if (coarse) {
        const parent = 2 * ((row >> 1) * coarse.columns + (column >> 1));
        this.consider(node, 2 * coarse.shifts[parent], 2 * coarse.shifts[parent + 1]);
      }
      for (const place of this.placesInRow(STRIDE * row, STRIDE * column))
        this.consider(node, (place % width) - STRIDE * column, Math.floor(place / width) - STRIDE * row);
      for (let tries = this.best < Infinity ? 0 : FIRST_TRIES; tries > 0; tries--) {
        const place = places[Math.floor(((this.random() + 1) / 2) * places.length)];
        this.consider(node, (place % width) - STRIDE * column, Math.floor(place / width) - STRIDE * row);
      }
      this.count(node, 1);
    }
  }

  /** Each node tries its neighbours' matches, and random ones up to `reach` cells from its own. */
  improve(reach: number): void {
    const { shifts, columns } = this;
    for (const node of this.nodes.reverse()) {
      this.best = Infinity;
      this.count(node, -1);
      this.consider(node, shifts[2 * node], shifts[2 * node + 1]);
      for (const other of [node - 1, node + 1, node - columns, node + columns]) {
        if (shifts[2 * other] !== shifts[2 * node] || shifts[2 * other + 1] !== shifts[2 * node + 1])
          this.consider(node, shifts[2 * other], shifts[2 * other + 1]);
      }
      for (let span = reach; span >= 1; span /= 2) {
        const right = shifts[2 * node] + Math.round(span * this.random());
        this.consider(node, right, shifts[2 * node + 1] + Math.round(span * this.random()));
      }
      this.count(node, 1);
    }
  }

  /** Repaints the wanted cells with the average of the patches that lie over them. Their roughness stays as guessed. */
  vote(): void {
    const { width, height, values, known } = this.level;
    const { colors, plainness } = this.lines;
    const [totals, counts] = [new Float32Array(values.length), new Uint8Array(known.length)];
    for (const node of this.nodes) {
      const [x, y] = [STRIDE * (node % this.columns), STRIDE * Math.floor(node / this.columns)];
      const shift = CHANNELS * (this.shifts[2 * node + 1] * width + this.shifts[2 * node]);
      for (let row = Math.max(0, y - STRIDE); row <= Math.min(height - 1, y + STRIDE); row++) {
        for (let column = Math.max(0, x - STRIDE); column <= Math.min(width - 1, x + STRIDE); column++) {
          const entry = CHANNELS * (row * width + column);
          counts[row * width + column]++;
          for (let channel = 0; channel < 3; channel++)
            totals[entry + channel] += values[entry + shift + channel] + this.tints[3 * node + channel];
        }
      }
    }
    for (let index = 0; index < known.length; index++) {
      if (known[index] || !counts[index]) continue;
      const hold = LINE_HOLD * Math.max(plainness.data[index], surenessAt(this.lines, index));
      for (let entry = CHANNELS * index; entry < CHANNELS * index + 3; entry++)
        values[entry] = lerp(totals[entry] / counts[index], colors[entry], hold);
    }
  }

  /** The nearest sources before and after a cell, which lie in its row if that has any. A coarser level may have had none there. */
  private placesInRow(y: number, x: number): number[] {
    const { sources, width } = this.level;
    return [sources.lastIndexOf(1, y * width + x), sources.indexOf(1, y * width + x)].filter(
      (place) => place >= 0,
    );
  }

  private random = (): number => noiseAt(++this.draws);

  private count(node: number, change: number): void {
    const x = STRIDE * (node % this.columns) + this.shifts[2 * node];
    const y = STRIDE * Math.floor(node / this.columns) + this.shifts[2 * node + 1];
    this.uses[y * this.level.width + x] += change / (1 + this.nodes.length / this.places.length);
  }

  /** Patches are cheap to fetch along a cell's line, and along the grain as far as it has none. */
  private travelCost(cell: number, right: number, down: number): number {
    const cosine = this.lines.cosines.data[cell];
    const sine = this.lines.sines.data[cell];
    const unsure = 1 - surenessAt(this.lines, cell);
    const squared = right * right + down * down;
    const aligned =
      (cosine + unsure * this.usualCosine) * (right * right - down * down) + 2 * sine * right * down;
    return this.travel[0] * squared + (this.travel[1] * (squared - aligned)) / 2;
  }

  private consider(node: number, right: number, down: number): void {
    const { width, height, values, sources } = this.level;
    const x = STRIDE * (node % this.columns);
    const y = STRIDE * Math.floor(node / this.columns);
    if (!(x + right >= 0 && x + right < width && sources[(y + down) * width + x + right])) return;
    const cell = Math.min(height - 1, y) * width + Math.min(width - 1, x);
    const travel = this.travelCost(cell, right, down);
    if (travel >= this.best) return;
    const shift = CHANNELS * (down * width + right);
    let squares = 0;
    let weight = 1e-6;
    let reds = 0;
    let greens = 0;
    let blues = 0;
    for (let row = Math.max(0, y - RADIUS); row <= Math.min(height - 1, y + RADIUS); row++) {
      const end = row * width + Math.min(width - 1, x + RADIUS);
      // Every other cell, as on a chessboard, tells as much as all.
      for (
        let index = row * width + Math.max(0, x - RADIUS) + ((row - y + RADIUS) & 1);
        index <= end;
        index += 2
      ) {
        const say = this.says[index];
        const entry = CHANNELS * index;
        const red = values[entry] - values[entry + shift];
        const green = values[entry + 1] - values[entry + shift + 1];
        const blue = values[entry + 2] - values[entry + shift + 2];
        const roughness = values[entry + 3] - values[entry + shift + 3];
        squares += say * (red * red + green * green + blue * blue + roughness * roughness);
        weight += say;
        reds += say * red;
        greens += say * green;
        blues += say * blue;
      }
    }
    const shade =
      this.lines.plainness.data[cell] *
      clamp((reds + greens + blues) / (3 * weight), -MOST_SHADE, MOST_SHADE);
    const red = reds / weight - shade;
    const green = greens / weight - shade;
    const blue = blues / weight - shade;
    const misfit = squares / weight - SHADE_FORGIVEN * shade * (3 * shade + 2 * (red + green + blue));
    const forgiven = savedBy(red) + savedBy(green) + savedBy(blue);
    const wear = 1 + REUSE * this.uses[(y + down) * width + x + right];
    const cost = wear * (misfit - TINT_FORGIVEN * forgiven) + travel;
    if (cost >= this.best) return;
    this.best = cost;
    this.shifts[2 * node] = right;
    this.shifts[2 * node + 1] = down;
    this.tints[3 * node] = shade + tintFor(red);
    this.tints[3 * node + 1] = shade + tintFor(green);
    this.tints[3 * node + 2] = shade + tintFor(blue);
  }
}

const tintFor = (gap: number): number => clamp(gap, -MOST_TINT, MOST_TINT);
/** The squared error that a tint takes away, where two patches differ by `gap` on average. */
const savedBy = (gap: number): number => tintFor(gap) * (2 * gap - tintFor(gap));
