import { availableParallelism } from 'node:os';
import { extractFeatures, type Features, type RgbBytes } from './backbone.ts';
import { ensureModels } from './ensure.ts';
import { loadLiteNetwork, type LiteNetwork } from './litert.ts';
import { loadNetwork, type Network } from './onnx.ts';
import { tuneRuntime } from './runtime.ts';

/** Each network is loaded on first use and then kept. */
export type Models = {
  /** The sides of `image` are multiples of `TOKEN_SIZE`. */
  features(image: RgbBytes): Promise<Features>;
  /** One of our own networks, by its file name in `engine/weights`. */
  network(name: string): Promise<Network>;
  personDetector(): Promise<LiteNetwork>;
  poseLandmarker(): Promise<LiteNetwork>;
};

/** The networks are small, and more threads than this only add waiting. */
const MAX_DEFAULT_THREADS = 4;

export function openModels(modelsDir: string, threads?: number): Models {
  const threadCount = threads ?? Math.min(MAX_DEFAULT_THREADS, availableParallelism());
  tuneRuntime(threadCount);
  const network = loadedOnce((name) => loadNetwork(name, threadCount, modelsDir));
  const liteNetwork = loadedOnce(loadLiteNetwork);
  const backbone = loadedOnce(async (name) => {
    await ensureModels(modelsDir);
    return network(name);
  });
  return {
    features: async (image) => extractFeatures(await backbone('backbone.onnx'), image),
    network,
    personDetector: () => liteNetwork('@mediapipe/pose/pose_solution_packed_assets.data'),
    poseLandmarker: () => liteNetwork('@mediapipe/pose/pose_landmark_full.tflite'),
  };
}

/** A failed load is forgotten, so that the next call tries again. */
function loadedOnce<T>(load: (name: string) => Promise<T>): (name: string) => Promise<T> {
  const loads = new Map<string, Promise<T>>();
  return (name) => {
    const started = loads.get(name) ?? load(name);
    loads.set(name, started);
    started.catch(() => loads.delete(name));
    return started;
  };
}
