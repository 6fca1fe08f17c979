import { boxAround, mean, median, point, similarity, sum, transform, type Box } from '../geometry/index.ts';
import { fitSag } from './flatten.ts';
import type { Ink, Mark } from './marks.ts';
import { findRows, strengthOf, type Row } from './rows.ts';

/** Rows that belong together, with the short words, dots and accents among them. */
export type Block = Row & {
  /** How much it looks like a lot of text. */
  weight: number;
};

const MIN_LETTERS = 4;
const BLOCKS_PER_INK = 2;
/** Letters differ in how much of their box they fill. The dots or checks of a pattern do not. */
const MIN_VARIETY = 0.035;
/** The weave forms marks and even rows too, but far fainter ones. */
const MIN_STRENGTH_SHARE = 0.45;
const MAX_HEIGHT_RATIO = 2.5;
const MAX_TILT_DIFFERENCE = 0.35;

// In letter heights. The reach spans a row of washing symbols; a taller mark is an edge, a seam or a crease.
const REACH = 5;
const MARGIN = 4;
const MAX_MARK_HEIGHT = 2.6;

function variety({ letters }: Row): number {
  const fills = letters.map(({ pixels, width, height }) => pixels.length / (width * height));
  const usual = median(fills);
  return mean(fills.map((fill) => Math.abs(fill - usual)));
}

const weightOf = (row: Row): number => row.letters.length * strengthOf(row) ** 2;

const isAlike = (row: Row, seed: Row): boolean =>
  strengthOf(row) >= MIN_STRENGTH_SHARE * strengthOf(seed) &&
  Math.abs(Math.log(row.letterHeight / seed.letterHeight)) <= Math.log(MAX_HEIGHT_RATIO) &&
  Math.abs(row.tilt - seed.tilt) <= MAX_TILT_DIFFERENCE;

/** The box around the marks' centres once the text is level. */
function levelBox(marks: Mark[], tilt: number): Box {
  const level = similarity(point(0, 0), point(0, 0), 1, -tilt);
  return boxAround(marks.map(({ centre }) => transform(level, centre)));
}

const gapBetween = (a: Box, b: Box): number =>
  Math.max(
    a.left - b.left - b.width,
    b.left - a.left - a.width,
    a.top - b.top - b.height,
    b.top - a.top - a.height,
  );

/** The seed, and every row like it that can be reached from it, row by row. */
function gather(seed: Row, rows: Row[]): Row[] {
  const boxes = new Map(
    rows.filter((row) => isAlike(row, seed)).map((row) => [row, levelBox(row.letters, seed.tilt)]),
  );
  const reached = new Map([[seed, levelBox(seed.letters, seed.tilt)]]);
  for (const from of reached.values()) {
    for (const [row, box] of boxes)
      if (gapBetween(from, box) <= REACH * seed.letterHeight) reached.set(row, box);
  }
  return [...reached.keys()];
}

function blockOf(ink: Ink, rows: Row[]): Block {
  const inRows = rows.flatMap((row) => row.letters);
  const letterHeight = median(inRows.map(({ height }) => height));
  const tilt = median(rows.flatMap((row) => row.letters.map(() => row.tilt)));
  const faintest = (MIN_STRENGTH_SHARE * median(rows.map(strengthOf))) / 2;
  const area = levelBox(inRows, tilt);
  const others = ink.marks.filter(
    (mark) =>
      mark.strength >= faintest &&
      mark.height <= MAX_MARK_HEIGHT * letterHeight &&
      gapBetween(area, levelBox([mark], tilt)) <= MARGIN * letterHeight,
  );
  const sagOf = fitSag(rows, tilt, letterHeight);
  const letters = [...new Set([...inRows, ...others])].map((mark) => ({
    ...mark,
    top: mark.top - Math.round(sagOf(mark)),
  }));
  return { ink, letters, letterHeight, tilt, weight: sum(rows.map(weightOf)) };
}

export function findBlocks(ink: Ink): Block[] {
  let rows = findRows(ink, MIN_LETTERS)
    .filter((row) => variety(row) >= MIN_VARIETY)
    .sort((a, b) => weightOf(b) - weightOf(a));
  const blocks: Block[] = [];
  while (rows.length > 0 && blocks.length < BLOCKS_PER_INK) {
    const members = gather(rows[0], rows);
    blocks.push(blockOf(ink, members));
    rows = rows.filter((row) => !members.includes(row));
  }
  return blocks;
}
