import { createRequire } from 'node:module';
import path from 'node:path';
import type { Worker } from 'tesseract.js';
import type { Language } from '#contract';

export type ReadLine = {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  top: number;
  bottom: number;
};

const TESSERACT_CODES: Record<Language, string> = {
  en: 'eng',
  de: 'deu',
  es: 'spa',
  fr: 'fra',
  it: 'ita',
  nl: 'nld',
  pt: 'por',
  tr: 'tur',
};

/** A reader holds tens of megabytes and keeps the process alive, so it ends soon after its last job. */
const IDLE_MS = 10_000;

/** Tesseract prints remarks on its input; this file lies in its own in-memory file system. */
const QUIET = 'debug_file /dev/null';

type Reader = { worker: Promise<Worker>; jobs: number; idleTimer?: NodeJS.Timeout };

const readers = new Map<Language, Reader>();

async function startWorker(language: Language): Promise<Worker> {
  const { createWorker, OEM } = await import('tesseract.js');
  const code = TESSERACT_CODES[language];
  const packageDir = path.dirname(createRequire(import.meta.url).resolve(`@tesseract.js-data/${code}`));
  return new Promise((resolve, reject) => {
    // Only `errorHandler` hears of a failed start, and without one a failed job throws past its promise.
    const options = {
      langPath: path.join(packageDir, '4.0.0_best_int'),
      cacheMethod: 'none',
      errorHandler: reject,
    };
    createWorker(code, OEM.LSTM_ONLY, options, QUIET).then(resolve, reject);
  });
}

async function withWorker<Result>(
  language: Language,
  job: (worker: Worker) => Promise<Result>,
): Promise<Result> {
  const reader = readers.get(language) ?? { worker: startWorker(language), jobs: 0 };
  readers.set(language, reader);
  clearTimeout(reader.idleTimer);
  reader.jobs++;
  try {
    return await job(await reader.worker);
  } finally {
    if (--reader.jobs === 0) {
      reader.idleTimer = setTimeout(() => {
        readers.delete(language);
        void Promise.allSettled([reader.worker.then((worker) => worker.terminate())]);
      }, IDLE_MS);
    }
  }
}

/** Reads one level block of dark text on white. */
export async function readLines(page: Buffer, language: Language): Promise<ReadLine[]> {
  const { data } = await withWorker(language, (worker) => worker.recognize(page, {}, { blocks: true }));
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map(({ text, confidence, bbox }) => ({ text: text.trim(), confidence, top: bbox.y0, bottom: bbox.y1 }));
}
