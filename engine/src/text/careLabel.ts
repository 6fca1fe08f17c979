import type { Language } from '#contract';
import { sum } from '../geometry/index.ts';
import { channelOf, fromPixels, interleave, reduce, resize, toPixels, type Plane } from '../image/index.ts';
import { findBlocks, type Block } from './blocks.ts';
import { languagesOf } from './labelLanguages.ts';
import { brightness, findInks } from './marks.ts';
import { readLines, type ReadLine } from './ocr.ts';
import { pageOf, print } from './page.ts';

/** One for a label some way off, one for a close-up. */
const WORKING_SIDES = [1400, 450];
/** Labels hang from side seams, so the text may run in either direction. */
const TURNS = [0, 90];
const CLOTH_REDUCTION = 3;
const CLOTH_WINDOW = 17;

const MAX_BLOCKS_TRIED = 5;
const MIN_LINE_CONFIDENCE = 35;
const SURE_CONFIDENCE = 70;
/** The search ends once this share of a block's marks has been read as words. */
const WELL_READ_SHARE = 0.4;

/** A median, unlike a blur, follows the sharp shadow of a crease, which then does not pass for ink. */
async function bareCloth(grey: Plane): Promise<Plane> {
  const small = fromPixels(interleave([reduce(grey, CLOTH_REDUCTION)]));
  return resize(
    channelOf(await toPixels(small.median(CLOTH_WINDOW).greyscale()), 0),
    grey,
    1 / CLOTH_REDUCTION,
  );
}

/** Likeliest first. */
async function blocksIn(photo: Uint8Array): Promise<Block[]> {
  const views = WORKING_SIDES.flatMap((side) =>
    TURNS.map(async (turn) => {
      const grey = await brightness(photo, side, turn);
      return findInks(grey, await bareCloth(grey)).flatMap(findBlocks);
    }),
  );
  return (await Promise.all(views)).flat().sort((a, b) => b.weight - a.weight);
}

type Reading = { page: Buffer; lines: ReadLine[] };

const lettersInWords = ({ text }: ReadLine): number => (text.match(/\p{L}{4,}/gu) ?? []).join('').length;

/** Only reading tells text from a print or a weave, and upright from upside down. */
async function bestReading(blocks: Block[], language: Language): Promise<Reading | undefined> {
  let best = { reading: undefined as Reading | undefined, letters: 0 };
  for (const block of blocks.slice(0, MAX_BLOCKS_TRIED)) {
    for (const tilt of [block.tilt, block.tilt + Math.PI]) {
      const page = await pageOf([await print({ ...block, tilt })]);
      const lines = await readLines(page, language);
      const letters = sum(
        lines.filter(({ confidence }) => confidence >= SURE_CONFIDENCE).map(lettersInWords),
      );
      if (letters > best.letters) best = { reading: { page, lines }, letters };
      if (letters >= WELL_READ_SHARE * block.letters.length) return best.reading;
    }
  }
  return best.reading;
}

const MISREAD_SHARE =
  /(?<!\S)[9Y]\S(?=(100|\d\d?) (pamuk|pol[iy]|elastan|visko|yün|keten|akrilik|naylon|[iİ]pek|modal))/giu;

/** The Turkish model has no per cent sign, and reads the one in `%100 pamuk` as two characters, such as `94`. */
const withPerCentSigns = (line: ReadLine): ReadLine => ({
  ...line,
  text: line.text.replace(MISREAD_SHARE, '%'),
});

/** Each language's model knows only its own letters, so a line in another one is read again in that one. */
async function inOwnLanguages({ page, lines }: Reading, readIn: Language): Promise<ReadLine[]> {
  const readings = new Map([[readIn, lines]]);
  const reread = async (line: ReadLine, language: Language) => {
    const reading = readings.get(language) ?? (await readLines(page, language));
    readings.set(language, reading);
    const middle = (line.top + line.bottom) / 2;
    return reading.find(({ top, bottom }) => top < middle && middle < bottom) ?? line;
  };
  const ownLines: ReadLine[] = [];
  for (const [index, language] of languagesOf(
    lines.map(({ text }) => text),
    readIn,
  ).entries()) {
    const line = await reread(lines[index], language);
    ownLines.push(language === 'tr' ? withPerCentSigns(line) : line);
  }
  return [...new Set(ownLines)];
}

/** The label's text, a line for each of its lines; empty when nothing is legible. */
export async function readCareLabel(photo: Uint8Array, language: Language): Promise<string> {
  const reading = await bestReading(await blocksIn(photo), language);
  if (!reading) return '';
  return (await inOwnLanguages(reading, language))
    .filter(({ text, confidence }) => confidence >= MIN_LINE_CONFIDENCE && /\p{L}{3}|\d{2}/u.test(text))
    .map(({ text }) => text)
    .join('\n');
}
