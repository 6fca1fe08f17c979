import { blur } from '../image/index.ts';
import { matchBrand } from './brandMatch.ts';
import { brightness, findInks } from './marks.ts';
import { readLines, type ReadLine } from './ocr.ts';
import { pageOf, print } from './page.ts';
import { findRows, strengthOf, type Row } from './rows.ts';

const WORKING_SIDE = 1100;
/** One for a neck label or a small emblem, one for lettering across the chest. */
const SURROUND_SIGMAS = [5, 30];
const MIN_LETTERS = 3;
const MAX_LETTERS = 24;
const MAX_TILT = 0.5;
/** A busy pattern has hundreds of rows, and each takes time to read. */
const MAX_ROWS = 10;

const isLogoShaped = ({ letters, tilt }: Row): boolean =>
  letters.length <= MAX_LETTERS && Math.abs(tilt) <= MAX_TILT;

/** Lettering stands out more, and keeps to its line better, than folds and weave do. */
function prominence(row: Row): number {
  const { letters, letterHeight, tilt } = row;
  const offsets = letters.map(({ centre }) => centre.y * Math.cos(tilt) - centre.x * Math.sin(tilt));
  const scatter = (Math.max(...offsets) - Math.min(...offsets)) / letterHeight;
  return (strengthOf(row) * Math.sqrt(letters.length * letterHeight)) / (1 + scatter);
}

/** The most prominent lines of lettering on a garment. */
export async function readLettering(picture: Uint8Array): Promise<ReadLine[]> {
  const grey = await brightness(picture, WORKING_SIDE);
  const rows = SURROUND_SIGMAS.flatMap((sigma) => findInks(grey, blur(grey, sigma)))
    .flatMap((ink) => findRows(ink, MIN_LETTERS))
    .filter(isLogoShaped)
    .map((row) => ({ row, rank: prominence(row) }))
    .sort((a, b) => b.rank - a.rank)
    .slice(0, MAX_ROWS);
  if (rows.length === 0) return [];

  const page = await pageOf(await Promise.all(rows.map(({ row }) => print(row))));
  return readLines(page, 'en');
}

/** The brand that a cut-out's logo or label names, among known brands and the member's own; null when unsure. */
export const readBrand = async (cutout: Uint8Array, ownBrands: string[]): Promise<string | null> =>
  matchBrand(await readLettering(cutout), ownBrands);
