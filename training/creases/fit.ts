/** Writes engine/weights/creases.png. Usage: tsx training/creases/fit.ts CCP_DIR */
import { fileURLToPath } from 'node:url';
import { DONORS, LEVELS_PER_DEVIATION, TILE } from '../../engine/src/dress/shade/atlas.ts';
import { fromPixels, interleave, newPlane, paste } from '../../engine/src/image/index.ts';
import { openModels } from '../../engine/src/models/index.ts';
import { unwrapCreases, type Source } from './unwrap.ts';

/** Plain, pale garments in soft light, with nothing in front of them. */
const SOURCES: Record<(typeof DONORS)[number], Source> = {
  thinTorso: { photo: '0150', part: 'torso' },
  thickTorso: { photo: '0058', part: 'torso' },
  leftSleeve: { photo: '0218', part: 'sleeve', side: 0 },
  rightSleeve: { photo: '0218', part: 'sleeve', side: 1 },
  leftSlimLeg: { photo: '0665', part: 'leg', side: 0 },
  rightSlimLeg: { photo: '0665', part: 'leg', side: 1 },
  leftLooseLeg: { photo: '0150', part: 'leg', side: 0 },
  rightLooseLeg: { photo: '0150', part: 'leg', side: 1 },
  skirt: { photo: '0263', part: 'skirt' },
};

const [ccpDir] = process.argv.slice(2);
const { MODELS_DIR } = process.env;
if (!ccpDir || !MODELS_DIR) throw new Error('Usage: MODELS_DIR=... tsx training/creases/fit.ts CCP_DIR');

const models = openModels(MODELS_DIR);
const sheet = newPlane({ width: DONORS.length * TILE.width, height: TILE.height });
for (const [index, donor] of DONORS.entries()) {
  paste(sheet, await unwrapCreases(models, ccpDir, SOURCES[donor]), {
    ...TILE,
    left: index * TILE.width,
    top: 0,
  });
}
const grey = { ...sheet, data: sheet.data.map((depth) => (128 + LEVELS_PER_DEVIATION * depth) / 255) };
await fromPixels(interleave([grey]))
  .toColourspace('b-w')
  .toFile(fileURLToPath(new URL('../../engine/weights/creases.png', import.meta.url)));
