/** Writes skin.png and skin.json in engine/weights. Usage: tsx training/skin/fit.ts CCP_DIR */
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { bothSides, type Side } from '../../engine/src/geometry/index.ts';
import { fromPixels } from '../../engine/src/image/index.ts';
import { openModels } from '../../engine/src/models/index.ts';
import { packDonors, type Donor } from './atlas.ts';
import { chestDonors } from './chests.ts';
import { handDonor } from './hands.ts';
import { limbDonors } from './limbs.ts';
import { readPerson, skinShare, type Person } from './person.ts';
import { shoeDonor } from './shoes.ts';

/** Sharp skin without jewellery, ink or cast shadows, and plain low shoes, chosen by a model from contact sheets. A colon names the side. */
const DONORS = {
  legs: '0011 0158 0160 0165 0169 0173 0214 0225 0275 0302 0308 0309 0333 0337 0354 0484 0487 0489 0510 0518 0521 0537 0553 0554 0574 0615 0626 0632 0740',
  arms: '0039:0 0039:1 0186:1 0246:0 0331:1 0338:0 0374:1 0405:1 0427:0 0441:0 0501:1 0497:1 0616:0 0685:1 0690:1',
  chests: '0304 0039 0175 0011 0569 0227',
  shoes: '0218 0225 0308 0492 0510 0556',
  hands: '0213:1 0291:0 0399:1 0427:0 0462:0 0586:1 0638:0',
};
const LAST_FITTED = 740;
/** People of whom more than this share is skin make the averages. */
const MUCH_SKIN = 0.22;

const [ccpDir] = process.argv.slice(2);
const { MODELS_DIR } = process.env;
if (!ccpDir || !MODELS_DIR) throw new Error('Usage: MODELS_DIR=... tsx training/skin/fit.ts CCP_DIR');

const models = openModels(MODELS_DIR);
const named = Object.values(DONORS).join();
const people: Record<string, Person> = {};
for (let number = 1; number <= LAST_FITTED; number++) {
  const id = String(number).padStart(4, '0');
  if (named.includes(id) || (await skinShare(ccpDir, id)) > MUCH_SKIN)
    people[id] = await readPerson(models, ccpDir, id);
}
const everyone = Object.values(people);
const [armDonor, legDonor] = [limbDonors('arm', everyone), limbDonors('leg', everyone)];

const sided = (names: string, donorOf: (person: Person, side: Side) => Donor) =>
  names.split(' ').map((name) => donorOf(people[name.slice(0, 4)], name.endsWith(':1') ? 1 : 0));
const { atlas, index } = packDonors({
  legs: DONORS.legs.split(' ').map((id) => bothSides((side) => legDonor(people[id], side))),
  arms: sided(DONORS.arms, armDonor),
  chests: chestDonors(
    DONORS.chests.split(' ').map((id) => people[id]),
    everyone,
  ),
  hands: sided(DONORS.hands, handDonor),
  shoes: DONORS.shoes.split(' ').map((id) => bothSides((side) => shoeDonor(people[id], side))),
});

const weights = (name: string) => fileURLToPath(new URL(`../../engine/weights/${name}`, import.meta.url));
await fromPixels(atlas).png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(weights('skin.png'));
const rounded = (_: string, value: unknown) => (typeof value === 'number' ? Number(value.toFixed(3)) : value);
await writeFile(weights('skin.json'), JSON.stringify(index, rounded));
