import { readFile } from 'node:fs/promises';
import { InferenceSession, Tensor } from 'onnxruntime-node';

/** A float tensor, in row-major order. */
export type Floats = { data: Float32Array; dims: readonly number[] };
export type Network = (inputs: Record<string, Floats>) => Promise<Record<string, Floats>>;

/** Reads a file of `engine/weights`. */
export function readWeights(name: string): Promise<Buffer> {
  return readFile(new URL(`../../weights/${name}`, import.meta.url));
}

export async function loadNetwork(name: string, threads: number, modelsDir: string): Promise<Network> {
  const session = await InferenceSession.create(await readWeights(name), {
    intraOpNumThreads: threads,
    interOpNumThreads: 1,
    // Input sizes vary, and planned buffers would be kept for each of them.
    enableMemPattern: false,
    extra: {
      session: {
        // Spinning threads would take the cores from the pixel work that follows each run.
        intra_op: { allow_spinning: '0' },
        model_external_initializers_file_folder_path: modelsDir,
      },
    },
  });
  return async (inputs) => {
    const feeds = Object.entries(inputs).map(([key, { data, dims }]) => [key, new Tensor(data, dims)]);
    const outputs = await session.run(Object.fromEntries(feeds));
    return Object.fromEntries(
      Object.entries(outputs).map(([key, { data, dims }]) => [key, { data: data as Float32Array, dims }]),
    );
  };
}
