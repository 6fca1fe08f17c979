/** Writes engine/weights/skin.bin. Usage: tsx training/skin/fit.ts CCP_DIR */
import { writeFile } from 'node:fs/promises';
import { openModels } from '../../engine/src/models/index.ts';
import { packSkinMaps } from './pack.ts';
import { unwrapPhoto, type Unwrapped } from './unwrap.ts';

const LAST_TRAINING_PHOTO = 740;

const [ccpDir] = process.argv.slice(2);
const { MODELS_DIR } = process.env;
if (!ccpDir || !MODELS_DIR) throw new Error('Usage: MODELS_DIR=... tsx training/skin/fit.ts CCP_DIR');

const models = openModels(MODELS_DIR);
const unwrapped: Unwrapped[] = [];
for (let number = 1; number <= LAST_TRAINING_PHOTO; number++) {
  unwrapped.push(...(await unwrapPhoto(models, ccpDir, String(number).padStart(4, '0'))));
}
await writeFile(new URL('../../engine/weights/skin.bin', import.meta.url), packSkinMaps(unwrapped));
console.log(`averaged ${unwrapped.length} arms, legs and chests`);
