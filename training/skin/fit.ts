/** Writes skin.png and skin.json in engine/weights. Usage: tsx training/skin/fit.ts CCP_DIR */
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { bothSides, type Side } from '../../engine/src/geometry/index.ts';
import { fromPixels } from '../../engine/src/image/index.ts';
import { openModels } from '../../engine/src/models/index.ts';
import { packDonors, type Donor } from './atlas.ts';
import { chestDonors } from './chests.ts';
import { armDonor, handDonor, legDonor } from './limbs.ts';
import { readPerson, type Person } from './person.ts';

/** Sharp skin without jewellery, ink or cast shadows, chosen by a model from contact sheets. A colon names the side. */
const DONORS = {
  legs: '0011 0169 0173 0214 0225 0275 0333 0354 0484 0521 0537 0553 0554 0615 0626 0632 0740',
  arms: '0014:0 0039:0 0039:1 0186:1 0214:0 0266:1 0306:1 0331:1 0338:0 0374:1 0405:1 0428:1 0441:0 0497:1 0544:1 0616:0 0685:1 0690:1 0712:1 0738:1',
  chests: '0304 0039 0011 0534 0698 0134 0350 0214 0236 0215 0497 0053',
  /** Bare shoulders that only add to the average. */
  shoulders: '0316 0425 0361 0175 0337 0163 0242 0265 0388 0413 0570 0728 0707 0117 0408',
  hands: '0039:0 0186:1 0550:0 0544:1 0497:1',
};

const [ccpDir] = process.argv.slice(2);
const { MODELS_DIR } = process.env;
if (!ccpDir || !MODELS_DIR) throw new Error('Usage: MODELS_DIR=... tsx training/skin/fit.ts CCP_DIR');

const models = openModels(MODELS_DIR);
const people: Record<string, Person> = {};
for (const [id] of Object.values(DONORS).join().matchAll(/\d{4}/g))
  people[id] ??= await readPerson(models, ccpDir, id);

const sided = (names: string, donorOf: (person: Person, side: Side) => Donor) =>
  names.split(' ').map((name) => donorOf(people[name.slice(0, 4)], name.endsWith(':1') ? 1 : 0));
const { atlas, index } = packDonors({
  legs: DONORS.legs.split(' ').map((id) => bothSides((side) => legDonor(people[id], side))),
  arms: sided(DONORS.arms, armDonor),
  chests: chestDonors(
    DONORS.chests.split(' ').map((id) => people[id]),
    Object.values(people),
  ),
  hands: sided(DONORS.hands, handDonor),
});

const weights = (name: string) => fileURLToPath(new URL(`../../engine/weights/${name}`, import.meta.url));
await fromPixels(atlas).png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(weights('skin.png'));
const rounded = (_: string, value: unknown) => (typeof value === 'number' ? Number(value.toFixed(3)) : value);
await writeFile(weights('skin.json'), JSON.stringify(index, rounded));
