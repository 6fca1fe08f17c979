import { existsSync } from 'node:fs';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { emptyScene, garmentPhoto } from '../../fixtures/garments.ts';
import { personPhoto } from '../../fixtures/person.ts';
import { runCommand } from './support/processes.ts';
import { temporaryFolder } from './support/storage.ts';

let folder;
const tryOn = (line) => runCommand(['try-on', ...line.split(' ')], {}, folder);

beforeAll(async () => {
  folder = await temporaryFolder();
  const files = {
    'half.jpg': personPhoto({ cropped: 'feet' }),
    'wall.jpg': emptyScene(),
    'top.jpg': garmentPhoto('t_shirt', { color: '#c62828' }),
    'shoes.jpg': garmentPhoto('shoes'),
    'notes.jpg': 'Not a picture',
  };
  for (const [name, content] of Object.entries(files)) await writeFile(join(folder, name), await content);
});

afterAll(() => rm(folder, { recursive: true }));

it('dresses a photo without feet, says what it left out, and keeps no data', async () => {
  const { code, stdout, stderr } = await tryOn(
    '--person half.jpg --garment top.jpg --garment shoes.jpg --type belt --ease -1 --out new/look.PNG --stages stages',
  );
  expect({ code, stdout }).toEqual({ code: 0, stdout: 'new/look.PNG\n' });
  expect(stderr).toMatch(/^top\.jpg: red [\w ]+\nshoes\.jpg: \w+ belt, left out because/m);
  expect(await sharp(join(folder, 'new/look.PNG')).metadata()).toMatchObject({
    format: 'png',
    xmpAsString: expect.stringContaining('DigitalSourceType'),
  });
  expect(await readdir(join(folder, 'stages'))).not.toEqual([]);
  expect(existsSync(join(folder, 'data'))).toBe(false);
});

it.each([
  ['--person wall.jpg --garment top.jpg --out x.jpg', 'wall.jpg: There is no person in this photo.'],
  ['--person half.jpg --garment gone.jpg --out x.jpg', 'gone.jpg: no such file or directory'],
  [
    '--person half.jpg --garment notes.jpg --out x.jpg',
    'notes.jpg: This file is damaged or is not a picture.',
  ],
  ['--person half.jpg --garment top.jpg --out x.gif', 'must end in .jpg or .png'],
  ['--person half.jpg --garment top.jpg --out x.jpg --ease 7', 'from -2 to 2'],
])('explains what is wrong with %s', async (line, words) => {
  const { code, stderr } = await tryOn(line);
  expect({ code, stderr }).toEqual({ code: 1, stderr: expect.stringContaining(words) });
  expect(stderr).not.toContain('    at ');
  expect(existsSync(join(folder, 'x.jpg'))).toBe(false);
});
