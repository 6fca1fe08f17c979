import type { Language } from '#contract';
import { median, padBox, sum } from '../geometry/index.ts';
import { channelOf, fromPixels, interleave, reduce, resize, toPixels, type Plane } from '../image/index.ts';
import { languagesOf } from './labelLanguages.ts';
import { brightness, findInks, type Ink } from './marks.ts';
import { readLines, type ReadLine } from './ocr.ts';
import { boxAroundMarks, pageOf, print } from './page.ts';
import { findRows, strengthOf, type Row } from './rows.ts';

const WORKING_SIDE = 1400;
const CLOTH_REDUCTION = 3;
const CLOTH_WINDOW = 17;
const MIN_LETTERS = 4;
const MIN_STRENGTH_SHARE = 0.45;
/** In letter heights. Anything taller is the label's edge, a seam or a crease. */
const MAX_MARK_HEIGHT = 2.2;
const BLOCK_MARGIN = 1.5;
const MIN_LINE_CONFIDENCE = 45;
const UPRIGHT_CONFIDENCE = 70;

/** A label's text, with its direction's claim to be the right one. */
type Block = Row & { weight: number };

const inkWeight = ({ letters }: Row): number => sum(letters.map(({ strength }) => strength ** 2));

/** The rows of one ink together with the short words, dots and accents among them. */
function blockOf(ink: Ink): Block | null {
  const found = findRows(ink, MIN_LETTERS);
  // The weave forms marks and even rows too, but far fainter ones.
  const faintest = MIN_STRENGTH_SHARE * Math.max(...found.map(strengthOf));
  const rows = found.filter((row) => strengthOf(row) >= faintest);
  if (rows.length === 0) return null;

  const letterHeight = median(rows.flatMap((row) => row.letters.map(({ height }) => height)));
  const tilt = median(rows.flatMap((row) => row.letters.map(() => row.tilt)));
  const area = padBox(
    boxAroundMarks(rows.flatMap((row) => row.letters)),
    BLOCK_MARGIN * letterHeight,
    ink.contrast,
  );
  const letters = ink.marks.filter(
    ({ left, top, width, height, strength }) =>
      strength >= faintest / 2 &&
      height <= MAX_MARK_HEIGHT * letterHeight &&
      left >= area.left &&
      left + width <= area.left + area.width &&
      top >= area.top &&
      top + height <= area.top + area.height,
  );
  return { ink, letters, letterHeight, tilt, weight: sum(rows.map(inkWeight)) };
}

/** A median, unlike a blur, follows the sharp shadow of a crease, which then does not pass for ink. */
async function bareCloth(grey: Plane): Promise<Plane> {
  const small = fromPixels(interleave([reduce(grey, CLOTH_REDUCTION)]));
  return resize(
    channelOf(await toPixels(small.median(CLOTH_WINDOW).greyscale()), 0),
    grey,
    1 / CLOTH_REDUCTION,
  );
}

/** Labels hang from side seams, so the text may run in either direction, and in either ink. */
async function findBlock(photo: Uint8Array): Promise<Block | undefined> {
  const inks = await Promise.all(
    [0, 90].map(async (turn) => {
      const grey = await brightness(photo, WORKING_SIDE, turn);
      return findInks(grey, await bareCloth(grey));
    }),
  );
  return inks
    .flat()
    .flatMap((ink) => blockOf(ink) ?? [])
    .sort((a, b) => b.weight - a.weight)[0];
}

type Reading = { page: Buffer; lines: ReadLine[]; confidence: number };

async function readBlock(block: Row, language: Language): Promise<Reading> {
  const page = await pageOf([await print(block)]);
  const lines = await readLines(page, language);
  const letters = sum(lines.map(({ text }) => text.length));
  return {
    page,
    lines,
    confidence: sum(lines.map(({ text, confidence }) => text.length * confidence)) / (letters || 1),
  };
}

async function readUpright(block: Row, language: Language): Promise<Reading> {
  const asIs = await readBlock(block, language);
  if (asIs.confidence >= UPRIGHT_CONFIDENCE) return asIs;
  const turned = await readBlock({ ...block, tilt: block.tilt + Math.PI }, language);
  return turned.confidence > asIs.confidence ? turned : asIs;
}

/** The Turkish model has no per cent sign, so shares such as `%100` are taken from the English reading. */
function withShares(turkish: ReadLine, english: ReadLine): ReadLine {
  const [words, others] = [turkish.text.split(' '), english.text.split(' ')];
  if (words.length !== others.length) return turkish;
  return {
    ...turkish,
    text: words.map((word, index) => (others[index].includes('%') ? others[index] : word)).join(' '),
  };
}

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
    ownLines.push(language === 'tr' ? withShares(line, await reread(line, 'en')) : line);
  }
  return ownLines;
}

/** The label's text, a line for each of its lines; empty when nothing is legible. */
export async function readCareLabel(photo: Uint8Array, language: Language): Promise<string> {
  const block = await findBlock(photo);
  if (!block) return '';
  const lines = await inOwnLanguages(await readUpright(block, language), language);
  return lines
    .filter(({ text, confidence }) => confidence >= MIN_LINE_CONFIDENCE && /[\p{L}\d]{2}/u.test(text))
    .map(({ text }) => text)
    .join('\n');
}
