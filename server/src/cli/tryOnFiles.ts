import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, extname } from 'node:path';
import { getSystemErrorMap } from 'node:util';
import type { Fit, SkipReason } from '#contract';
import {
  normalisePhoto,
  openEngine,
  Refusal,
  type Engine,
  type EngineOptions,
  type GarmentHints,
  type LookFormat,
  type Photo,
} from '#engine';
import { OperatorError } from '../platform/operatorError.ts';
import { fetchModels } from './models.ts';

export type GarmentFile = { path: string; hints: GarmentHints };

type Order = { person: string; garments: GarmentFile[]; out: string; fit: Fit };

const FORMATS: Partial<Record<string, LookFormat>> = { '.jpg': 'jpeg', '.jpeg': 'jpeg', '.png': 'png' };

const SKIP_TEXTS: Record<SkipReason, string> = {
  not_wearable: 'this kind of piece cannot be drawn on a body',
  wrong_view: 'it is photographed from an angle that does not match the person',
  no_room: 'the photo does not show where it would be worn',
  covered: 'another piece covers it or takes its place',
};

/** Turns a refusal or a file error into plain words that name the file. */
async function concerning<Result>(path: string, work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    const reason =
      error instanceof Refusal
        ? (await import('../platform/toAppError.ts')).toAppError(error).message
        : getSystemErrorMap().get((error as NodeJS.ErrnoException).errno ?? 0)?.[1];
    throw reason ? new OperatorError(`${path}: ${reason}`) : error;
  }
}

const readPhoto = (path: string) => concerning(path, async () => normalisePhoto(await readFile(path)));

async function readPieces(engine: Engine, garments: GarmentFile[], photos: Photo[]) {
  const pieces = [];
  for (const [index, { path, hints }] of garments.entries()) {
    const reading = await concerning(path, () => engine.prepareGarment(photos[index], hints));
    pieces.push(...reading.pieces.map((piece) => ({ ...piece, path })));
  }
  return pieces;
}

export async function tryOnFiles(
  { person, garments, out, fit }: Order,
  options: EngineOptions,
): Promise<void> {
  const format = FORMATS[extname(out).toLowerCase()];
  if (!format) throw new OperatorError(`${out}: the result's name must end in .jpg or .png`);
  const paths = garments.map(({ path }) => path);
  // Files are read first, so that a mistyped name does not wait for a download.
  const [personPhoto, ...garmentPhotos] = await Promise.all([person, ...paths].map(readPhoto));

  await fetchModels(options.modelsDir);
  const engine = await openEngine(options);
  const body = await concerning(person, () => engine.prepareBody(personPhoto, { partial: true }));
  const pieces = await readPieces(engine, garments, garmentPhotos);
  const prepared = pieces.map((piece) => piece.prepared);
  const { picture, skipped } = await concerning(paths.join(', '), () =>
    engine.dress(body, prepared, fit, format),
  );

  await concerning(out, async () => {
    await mkdir(dirname(out), { recursive: true });
    await writeFile(out, picture);
  });
  for (const [index, { path, tags }] of pieces.entries()) {
    const reason = skipped.find((entry) => entry.index === index)?.reason;
    console.error(
      `${path}: ${tags.color} ${tags.type.replaceAll('_', ' ')}${reason ? `, left out because ${SKIP_TEXTS[reason]}` : ''}`,
    );
  }
  console.log(out);
}
