/** Writes engine/weights/creases.png. Usage: tsx training/creases/fit.ts CCP_DIR */
import { fileURLToPath } from 'node:url';
import { DONORS, LEVELS_PER_DEVIATION, TILE } from '../../engine/src/creases/atlas.ts';
import { fromPixels, interleave, newPlane, paste } from '../../engine/src/image/index.ts';
// Plain garments in soft light, with little in front of them. Their edges are model-labelled.
import SOURCES from './donors.json' with { type: 'json' };
import { unwrapCreases } from './unwrap.ts';

const [ccpDir] = process.argv.slice(2);
if (!ccpDir) throw new Error('Usage: tsx training/creases/fit.ts CCP_DIR');

const sheet = newPlane({ width: DONORS.length * TILE.width, height: TILE.height });
for (const [index, donor] of DONORS.entries())
  paste(sheet, await unwrapCreases(ccpDir, SOURCES[donor]), { ...TILE, left: index * TILE.width, top: 0 });
const grey = { ...sheet, data: sheet.data.map((depth) => (128 + LEVELS_PER_DEVIATION * depth) / 255) };
await fromPixels(interleave([grey]))
  .toColourspace('b-w')
  .toFile(fileURLToPath(new URL('../../engine/weights/creases.png', import.meta.url)));
