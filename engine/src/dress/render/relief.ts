import type { Light } from '../../body/types.ts';
import { clamp, lerp } from '../../geometry/index.ts';
import { blur, resize } from '../../image/index.ts';
import type { Part } from '../part.ts';

/** Light from the side brightens the flank of a fold that faces it, by this much of its slope under cloud and in the sun. */
const RAKING = [4, 9] as const;
/** No light is quite even, and a fold without a lit flank looks painted on. */
const LEAST_SIDE = 0.25;
const MOST_RAKING = [0.35, 0.6] as const;
/** Mixing and resampling soften the donors' folds. This gives them the contrast of photographed ones, in cells of the map. */
const CRISPNESS = 1.2;
const CRISP_SIGMA = 2.5;

/** Reads a part's shading and its creases in one go, since every pixel needs both at the same place. */
export class Relief {
  shade = NaN;
  crease = NaN;
  private readonly width: number;
  private readonly height: number;
  /** Shading and crease in turn, with a spare row and column so that no read needs a bounds check. */
  private readonly pairs: Float32Array;

  constructor({ shading, creases, mesh }: Part, { side, hardness }: Light) {
    const { width, height } = shading;
    const matched = resize(creases, shading).data;
    const soft = blur({ width, height, data: matched }, CRISP_SIGMA).data;
    const middle = mesh[mesh.length >> 1];
    const raking =
      lerp(...RAKING, hardness) *
      (side + (side < 0 ? -LEAST_SIDE : LEAST_SIDE)) *
      Math.sign(middle[middle.length - 1].at.x - middle[0].at.x);
    const most = lerp(...MOST_RAKING, hardness);
    [this.width, this.height] = [width, height];
    this.pairs = new Float32Array(2 * (width * (height + 1) + 1));
    for (let index = 0; index < matched.length; index++) {
      const slope = index % width ? matched[index] - matched[index - 1] : 0;
      const crispness = CRISPNESS * (matched[index] - soft[index]);
      this.pairs[2 * index] = shading.data[index] + crispness - clamp(raking * slope, -most, most);
      this.pairs[2 * index + 1] = soft[index];
    }
  }

  read(across: number, along: number): void {
    const { width, height, pairs } = this;
    const x = clamp((across + 1) / 2, 0, 1) * (width - 1);
    const y = clamp(along, 0, 1) * (height - 1);
    const right = x - (x | 0);
    const down = y - (y | 0);
    const upper = 2 * ((y | 0) * width + (x | 0));
    const lower = upper + 2 * width;
    const lowerRight = right * down;
    const upperRight = right - lowerRight;
    const lowerLeft = down - lowerRight;
    const upperLeft = 1 - right - lowerLeft;
    this.shade =
      pairs[upper] * upperLeft +
      pairs[upper + 2] * upperRight +
      pairs[lower] * lowerLeft +
      pairs[lower + 2] * lowerRight;
    this.crease =
      pairs[upper + 1] * upperLeft +
      pairs[upper + 3] * upperRight +
      pairs[lower + 1] * lowerLeft +
      pairs[lower + 3] * lowerRight;
  }
}
