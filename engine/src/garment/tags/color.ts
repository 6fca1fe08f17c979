import { CATEGORY_OF_TYPE, COLORS, type Color, type GarmentType } from '#contract';
import { argMax, softmax } from '../../geometry/index.ts';
import { indexesIn, type Mask, type Pixels } from '../../image/index.ts';
import type { Models } from '../../models/index.ts';

const SAMPLES = 256;
/** Steps of this share never fall into step with stripes. */
const GOLDEN_SHARE = (Math.sqrt(5) - 1) / 2;

/** People allow for the light: what is white in a room or a street would be grey in a shop's photo. */
const LIGHTS = ['room', 'street', 'studio'] as const;

/** Jeans are blue in a shade that would be navy on anything else, and leather that shines is still black. */
export type ColorContext = { light: (typeof LIGHTS)[number]; type: GarmentType };

const SHINY: GarmentType[] = ['bag', 'belt', 'glasses'];

/** In the order of the network's input. */
export const flagsOf = ({ light, type }: ColorContext): number[] =>
  [
    ...LIGHTS.map((one) => one === light),
    type === 'jeans',
    CATEGORY_OF_TYPE[type] === 'shoes',
    SHINY.includes(type),
  ].map(Number);

/** How far up its column of the mask a pixel lies, from 0 to 1. A shoe's sole is at the bottom. */
function heightAt({ width, data }: Mask, index: number): number {
  let [top, bottom] = [index, index];
  while (data[top - width]) top -= width;
  while (data[bottom + width]) bottom += width;
  return (bottom - index) / (bottom - top + width);
}

/** Pixels from all over `mask`, each as its red, green, blue and height, from 0 to 1. */
export function sampleColors({ data, channels }: Pixels, mask: Mask): number[][] {
  const indexes = indexesIn(mask);
  return Array.from({ length: SAMPLES }, (_, place) => {
    const index = indexes[Math.floor(((place * GOLDEN_SHARE) % 1) * indexes.length)];
    const bytes = data.subarray(channels * index, channels * index + 3);
    return [...Array.from(bytes, (byte) => byte / 255), heightAt(mask, index)];
  });
}

export type NamedColor = { color: Color; chance: number };

/** A small network names each sample in Oklab, and then the garment by the shares of those names. */
export async function nameColor(
  models: Models,
  samples: number[][],
  context: ColorContext,
): Promise<NamedColor> {
  const network = await models.network('colors.onnx');
  const flags = flagsOf(context);
  const { names } = await network({
    samples: { data: Float32Array.from(samples.flat()), dims: [1, SAMPLES, samples[0].length] },
    context: { data: Float32Array.from(flags), dims: [1, flags.length] },
  });
  const chances = softmax([...names.data]);
  return { color: COLORS[argMax(chances)], chance: Math.max(...chances) };
}
