import { Presets, SingleBar } from 'cli-progress';
import { ensureModels } from '#engine';

const MEGABYTE = 1e6;

/** Downloads the models that are missing, with a progress bar on standard error. */
export async function fetchModels(modelsDir: string): Promise<void> {
  let bar: SingleBar | undefined;
  try {
    await ensureModels(modelsDir, (received, total) => {
      if (!bar) {
        console.error(`Downloading the image model to ${modelsDir}. This happens once.`);
        bar = new SingleBar(
          { format: '{bar} {value}/{total} MB', noTTYOutput: true },
          Presets.shades_classic,
        );
        bar.start(Math.round(total / MEGABYTE), 0);
      }
      bar.update(Math.round(received / MEGABYTE));
    });
  } finally {
    bar?.stop();
  }
}
