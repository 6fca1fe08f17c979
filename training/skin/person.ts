/** Measures a CCP photo with the engine's own code, from the data set's labels. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { measureFigure } from '../../engine/src/body/measure/index.ts';
import { splitSkin } from '../../engine/src/body/parse/splitSkin.ts';
import { findPeople } from '../../engine/src/body/pose/people.ts';
import { completeSkeleton } from '../../engine/src/body/pose/skeleton.ts';
import { LEVEL_OF_BYTE } from '../../engine/src/body/skin/camera.ts';
import { Label, type Figure } from '../../engine/src/body/types.ts';
import {
  area,
  complement,
  decode,
  planeOf,
  rgbOf,
  toPixels,
  withLabels,
  type Mask,
  type Rgb,
} from '../../engine/src/image/index.ts';
import type { Models } from '../../engine/src/models/index.ts';

/** `colors` is in levels. */
export type Person = { figure: Figure; labels: Mask; colors: Rgb };

const CCP = { background: 0, hair: 19, skin: 41, shoes: [7, 16, 28, 39, 43] };

async function readLabels(ccpDir: string, id: string): Promise<Mask> {
  const file = path.join(ccpDir, 'masks', `${id}.png`);
  const { width, height, data } = await toPixels(sharp(file).extractChannel(0));
  const merged = { [CCP.background]: Label.background, [CCP.hair]: Label.hair, [CCP.skin]: Label.skin };
  return {
    width,
    height,
    data: data.map((value) => merged[value] ?? (CCP.shoes.includes(value) ? Label.shoes : Label.top)),
  };
}

export async function skinShare(ccpDir: string, id: string): Promise<number> {
  const labels = await readLabels(ccpDir, id);
  return area(withLabels(labels, Label.skin)) / area(complement(withLabels(labels, Label.background)));
}

export async function readPerson(models: Models, ccpDir: string, id: string): Promise<Person> {
  const labels = await readLabels(ccpDir, id);
  const photo = await decode(await readFile(path.join(ccpDir, 'photos', `${id}.jpg`)));
  const [{ joints }] = await findPeople(models, photo);
  const skeleton = completeSkeleton(joints, photo);
  splitSkin(labels, skeleton);
  const colors = rgbOf((channel) =>
    planeOf(photo, (index) => LEVEL_OF_BYTE[photo.data[3 * index + channel]]),
  );
  return { figure: measureFigure(labels, skeleton), labels, colors };
}
