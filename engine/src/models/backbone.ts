import type { Floats, Network } from './onnx.ts';

/** The backbone reads squares of this many pixels; its input's sides are multiples of it. */
export const TOKEN_SIZE = 14;
/** Blocks 3, 6, 9 and 12 of DINOv2-small, 384 channels each. */
export const TOKEN_CHANNELS = 1536;

const IMAGENET_MEAN = [0.485, 0.456, 0.406];
const IMAGENET_DEVIATION = [0.229, 0.224, 0.225];

/** Three sRGB bytes a pixel. */
export type RgbBytes = { width: number; height: number; data: Uint8Array | Uint8ClampedArray };

export type Features = {
  /** The class token of the four blocks: a summary of the whole picture. */
  summary: Float32Array;
  /** 1 x rows x columns x `TOKEN_CHANNELS`. */
  tokens: Floats;
  /** The normalised input, 1 x 3 x height x width, which heads use to sharpen their edges. */
  rgb: Floats;
};

const [NORMAL_RED, NORMAL_GREEN, NORMAL_BLUE] = IMAGENET_MEAN.map((mean, channel) =>
  Float32Array.from({ length: 256 }, (_, byte) => (byte / 255 - mean) / IMAGENET_DEVIATION[channel]),
);

export function normalisedPlanes({ width, height, data }: RgbBytes): Floats {
  const area = width * height;
  const planes = new Float32Array(3 * area);
  for (let pixel = 0; pixel < area; pixel++) {
    planes[pixel] = NORMAL_RED[data[3 * pixel]];
    planes[area + pixel] = NORMAL_GREEN[data[3 * pixel + 1]];
    planes[2 * area + pixel] = NORMAL_BLUE[data[3 * pixel + 2]];
  }
  return { data: planes, dims: [1, 3, height, width] };
}

export async function extractFeatures(backbone: Network, image: RgbBytes): Promise<Features> {
  const rgb = normalisedPlanes(image);
  const { data } = (await backbone({ image: rgb })).tokens;
  const dims = [1, image.height / TOKEN_SIZE, image.width / TOKEN_SIZE, TOKEN_CHANNELS];
  return {
    summary: data.subarray(0, TOKEN_CHANNELS),
    tokens: { data: data.subarray(TOKEN_CHANNELS), dims },
    rgb,
  };
}

/** The input size with about `tokenCount` tokens that is closest in shape to `width` x `height`. */
export function inputSize(width: number, height: number, tokenCount: number) {
  const rows = Math.min(tokenCount, Math.max(1, Math.round(Math.sqrt((tokenCount * height) / width))));
  const columns = Math.min(tokenCount, Math.max(1, Math.round((rows * width) / height)));
  return { width: columns * TOKEN_SIZE, height: rows * TOKEN_SIZE };
}
