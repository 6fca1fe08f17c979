import { centroid, median, sum } from '../geometry/index.ts';
import type { Ink, Mark } from './marks.ts';

/** Marks that stand side by side as letters do, left to right. `tilt` is clockwise, in radians. */
export type Row = { ink: Ink; letters: Mark[]; letterHeight: number; tilt: number };

const MIN_LETTER_HEIGHT = 8;
const MAX_HEIGHT_RATIO = 1.8;
/** In letter heights. The width allows for a few letters that have run together. */
const MAX_LETTER_WIDTH = 4;
const MAX_GAP = 1;
const MAX_STEP = 0.55;
const MIN_INK_SHARE = 0.15;

export const strengthOf = ({ letters }: Row): number => median(letters.map(({ strength }) => strength));

const isLetterShaped = ({ width, height, pixels }: Mark): boolean =>
  height >= MIN_LETTER_HEIGHT &&
  width <= MAX_LETTER_WIDTH * height &&
  pixels.length >= MIN_INK_SHARE * width * height;

const gapBetween = (first: Mark, next: Mark): number => next.left - (first.left + first.width);

function follows(first: Mark, next: Mark): boolean {
  const taller = Math.max(first.height, next.height);
  return (
    taller <= MAX_HEIGHT_RATIO * Math.min(first.height, next.height) &&
    gapBetween(first, next) <= MAX_GAP * taller &&
    next.centre.x > first.centre.x + first.width / 4 &&
    Math.abs(next.centre.y - first.centre.y) <= MAX_STEP * taller
  );
}

function tiltOf(letters: Mark[]): number {
  const middle = centroid(letters.map(({ centre }) => centre));
  const rise = sum(letters.map(({ centre }) => (centre.x - middle.x) * (centre.y - middle.y)));
  return Math.atan2(rise, sum(letters.map(({ centre }) => (centre.x - middle.x) ** 2)));
}

export function findRows(ink: Ink, minLetters: number): Row[] {
  const chains: Mark[][] = [];
  let open: Mark[][] = [];
  for (const mark of ink.marks.filter(isLetterShaped).sort((a, b) => a.left - b.left)) {
    open = open.filter((chain) => {
      const last = chain[chain.length - 1];
      return gapBetween(last, mark) <= MAX_GAP * MAX_HEIGHT_RATIO * last.height;
    });
    const chain = open.find((letters) => follows(letters[letters.length - 1], mark));
    if (chain) {
      chain.push(mark);
    } else {
      chains.push([mark]);
      open.push(chains[chains.length - 1]);
    }
  }
  return chains
    .filter((letters) => letters.length >= minLetters)
    .map((letters) => ({
      ink,
      letters,
      letterHeight: median(letters.map(({ height }) => height)),
      tilt: tiltOf(letters),
    }));
}
