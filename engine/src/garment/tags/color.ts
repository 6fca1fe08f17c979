import { COLORS, type Color } from '#contract';
import { argMax } from '../../geometry/index.ts';
import { indexesIn, type Mask, type Pixels } from '../../image/index.ts';
import type { Models } from '../../models/index.ts';

const SAMPLES = 256;
/** Steps of this share never fall into step with stripes. */
const GOLDEN_SHARE = (Math.sqrt(5) - 1) / 2;

/** People allow for a room's poor light, and call jeans blue in a shade that would be navy on anything else. */
export type ColorContext = { isInRoom: boolean; isJeans: boolean };

/** The bytes of pixels from all over `mask`, three each. */
export function sampleColors({ data, channels }: Pixels, mask: Mask): number[] {
  const indexes = indexesIn(mask);
  return Array.from({ length: SAMPLES }, (_, place) => {
    const start = channels * indexes[Math.floor(((place * GOLDEN_SHARE) % 1) * indexes.length)];
    return [...data.subarray(start, start + 3)];
  }).flat();
}

/** A small network names each sample in Oklab, and then the garment by the shares of those names. */
export async function nameColor(
  models: Models,
  samples: number[],
  { isInRoom, isJeans }: ColorContext,
): Promise<Color> {
  const network = await models.network('colors.onnx');
  const { names } = await network({
    samples: { data: Float32Array.from(samples, (byte) => byte / 255), dims: [1, SAMPLES, 3] },
    context: { data: Float32Array.of(Number(isInRoom), Number(isJeans)), dims: [1, 2] },
  });
  return COLORS[argMax(names.data)];
}
