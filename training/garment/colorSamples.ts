/** Samples the garments in labels/colors.jsonl as the engine does. Usage: tsx colorSamples.ts CLOTHING_DIR CCP_DIR OUT_FILE */
import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { GarmentType } from '#contract';
import { findPieces } from '../../engine/src/garment/index.ts';
import { colorContextOf, layOutPiece } from '../../engine/src/garment/piece.ts';
import { flagsOf, sampleColors } from '../../engine/src/garment/tags/color.ts';
import { decode, NO_STAGES, shrink, toPixels, withLabels } from '../../engine/src/image/index.ts';
import { openModels } from '../../engine/src/models/index.ts';

/** The labels of CCP that stand for a type which the naming allows for. */
const TYPE_OF_LABEL: Partial<Record<number, GarmentType>> = { 2: 'bag', 25: 'jeans', 33: 'bag' };

const [clothingDir, ccpDir, outFile] = process.argv.slice(2);
const { MODELS_DIR } = process.env;
if (!outFile || !MODELS_DIR)
  throw new Error('Usage: MODELS_DIR=... tsx colorSamples.ts CLOTHING_DIR CCP_DIR OUT_FILE');
const models = openModels(MODELS_DIR);

async function fromStreet(photo: string, label: number) {
  const labels = await toPixels(sharp(`${ccpDir}/masks/${photo}.png`).extractChannel(0));
  const picture = await decode(await readFile(`${ccpDir}/photos/${photo}.jpg`));
  const samples = sampleColors(picture, shrink(withLabels(labels, label), 1.5));
  return { samples, context: flagsOf({ light: 'street', type: TYPE_OF_LABEL[label] ?? 't_shirt' }) };
}

async function fromPhone(id: string) {
  const { pieces } = await findPieces(
    models,
    await readFile(`${clothingDir}/images/${id}.jpg`),
    {},
    NO_STAGES,
  );
  const { picture, pure } = await layOutPiece(pieces[0], pieces[0].marked?.marking);
  return { samples: sampleColors(picture, pure), context: flagsOf(colorContextOf(pieces[0])) };
}

const lines = (await readFile(new URL('labels/colors.jsonl', import.meta.url), 'utf8')).trim().split('\n');
const garments: Record<string, object> = {};
for (const { id } of lines.map((line) => JSON.parse(line) as { id: string })) {
  const street = /^(\d{4})-(\d+)$/.exec(id);
  garments[id] = await (street ? fromStreet(street[1], Number(street[2])) : fromPhone(id));
}
await writeFile(outFile, JSON.stringify(garments));
