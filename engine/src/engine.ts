import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { DEFAULT_FIT } from '#contract';
import { analyseBody, checkPhoto, modelBody, type CheckedPhoto } from './body/index.ts';
import { dressBody, loadCreaseAtlas, planOutfit } from './dress/index.ts';
import { analyseGarment, readGarment, shapePieces, type Analysis } from './garment/index.ts';
import { NO_STAGES, decode, fromPixels, recordStages } from './image/index.ts';
import { TOKEN_SIZE } from './models/backbone.ts';
import { openModels } from './models/index.ts';
import { EDITED_PICTURE_XMP } from './photo/index.ts';
import { openStore, storeBody, storeGarment } from './store/index.ts';
import { readBrand, readCareLabel } from './text/index.ts';
import type { Engine, EngineOptions, GarmentHints, Photo, PreparedBody, PreparedGarment } from './types.ts';

/** Full chroma keeps coloured prints sharp, and fitted Huffman tables would cost more time than they save bytes. */
const ENCODING = {
  jpeg: { quality: 92, chromaSubsampling: '4:4:4', optimiseCoding: false },
  png: { compressionLevel: 3 },
};

const BLANK = { width: TOKEN_SIZE, height: TOKEN_SIZE, data: new Uint8Array(3 * TOKEN_SIZE ** 2) };

/** Each holds a few megabytes until it is prepared, which is usually the next call. */
const WAITING = { analyses: 6, checks: 2 };
const keyOf = (photo: Photo, { take, type }: GarmentHints = {}) => [hash('sha1', photo), take, type].join();

function taken<Work extends object>(waiting: LRUCache<string, Work>, key: string): Work | undefined {
  const work = waiting.get(key);
  waiting.delete(key);
  return work;
}

export async function createEngine({
  modelsDir,
  threads,
  preload,
  stagesDir,
}: EngineOptions): Promise<Engine> {
  const models = openModels(modelsDir, threads);
  // A load that fails here is tried again, and reported, by the first call that needs it.
  if (preload)
    void Promise.allSettled([models.personDetector(), models.poseLandmarker(), models.features(BLANK)]);
  const stages = stagesDir ? recordStages(stagesDir) : NO_STAGES;
  const store = openStore();
  const analyses = new LRUCache<string, Analysis>({ max: WAITING.analyses });
  const checks = new LRUCache<string, CheckedPhoto>({ max: WAITING.checks });
  const atlas = await loadCreaseAtlas();
  const open = (body: PreparedBody, garments: PreparedGarment[]) =>
    Promise.all([store.body(body), Promise.all(garments.map(store.garment))]);
  return {
    async checkBody(photo) {
      checks.set(keyOf(photo), await checkPhoto(models, await decode(photo), false, stages));
    },
    async prepareBody(photo, options = {}) {
      const checked = taken(checks, keyOf(photo));
      const body = checked
        ? modelBody(checked, stages)
        : analyseBody(models, await decode(photo), options, stages);
      return storeBody(await body, photo);
    },
    async analyseGarment(photo, hints = {}) {
      const analysis = await analyseGarment(models, photo, hints, stages);
      analyses.set(keyOf(photo, hints), analysis);
      return {
        ...analysis,
        pieces: analysis.pieces.map(({ cutout, thumbhash, tags }) => ({ cutout, thumbhash, tags })),
      };
    },
    async prepareGarment(photo, hints = {}) {
      const analysis = taken(analyses, keyOf(photo, hints));
      const { pieces, ...reading } = await (analysis
        ? shapePieces(analysis, stages)
        : readGarment(models, photo, hints, stages));
      const stored = pieces.map(async ({ garment, ...piece }) => ({
        ...piece,
        prepared: await storeGarment(garment),
      }));
      return { ...reading, pieces: await Promise.all(stored) };
    },
    async dress(preparedBody, preparedGarments, fit = DEFAULT_FIT, format = 'jpeg') {
      const [body, garments] = await open(preparedBody, preparedGarments);
      const { pixels, skipped } = await dressBody(body, garments, fit, atlas, stages);
      const picture = await fromPixels(pixels)
        .withXmp(EDITED_PICTURE_XMP)
        .toFormat(format, ENCODING[format])
        .toBuffer();
      return { picture, skipped };
    },
    async requireWearable(preparedBody, preparedGarments) {
      planOutfit(...(await open(preparedBody, preparedGarments)));
    },
    readBrand,
    readCareLabel,
  };
}
