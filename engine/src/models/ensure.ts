import { ensureFile, type ModelFile, type OnProgress } from './download.ts';

const BACKBONE_REVISION = 'ed25f3a31f01632728cabb09d1542f84ab7b0056';

/** `engine/weights/backbone.onnx` points at byte offsets in exactly this file. */
export const BACKBONE_FILE: ModelFile = {
  name: 'model.safetensors',
  url: `https://huggingface.co/facebook/dinov2-small/resolve/${BACKBONE_REVISION}/model.safetensors`,
  bytes: 88_249_960,
  sha256: 'ae1e99fcefd534ed978cdeb8326f08030c96e28b7a81ffcbc98a857c84d14be1',
};

/** Downloads what `modelsDir` lacks. Loads no inference library, so that it is quick to import. */
export function ensureModels(modelsDir: string, onProgress?: OnProgress): Promise<void> {
  return ensureFile(BACKBONE_FILE, modelsDir, onProgress);
}
