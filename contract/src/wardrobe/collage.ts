import type { Category } from '../garments.ts';

export const COLLAGE_ASPECT = 3 / 4;

/** In fractions of the frame's width and height. A cut-out is fitted inside its box. */
export type CollageBox = { left: number; top: number; width: number; height: number };

const MARGIN = 0.05;
const GAP = 0.02;
const MAIN_COLUMN_SHARE = 0.6;

/** From head to toe, with each category's share of a column's height. */
const HEIGHTS: [Category, number][] = [
  ['outerwear', 4],
  ['tops', 4],
  ['dresses', 8],
  ['bottoms', 5],
  ['accessories', 2],
  ['shoes', 2],
];
const WORN_FIRST: Category[] = ['tops', 'dresses', 'bottoms'];
const MAIN_COLUMN_PIECES = 3;

/** A box for each piece, in the same order: clothes from head to toe on the left, the rest beside them. */
export function collageLayout(categories: Category[]): CollageBox[] {
  const pieces = HEIGHTS.flatMap(([category, share]) =>
    categories.flatMap((own, index) => (own === category ? [{ index, category, share }] : [])),
  );
  const clothes = pieces.filter(({ category }) => WORN_FIRST.includes(category));
  const main = (clothes.length > 0 ? clothes : pieces).slice(
    0,
    Math.max(MAIN_COLUMN_PIECES, Math.ceil(pieces.length / 2)),
  );
  const side = pieces.filter((piece) => !main.includes(piece));

  const inner = 1 - 2 * MARGIN;
  const mainWidth = side.length > 0 ? inner * MAIN_COLUMN_SHARE : inner;
  const columns = [
    { members: main, left: MARGIN, width: mainWidth },
    { members: side, left: MARGIN + mainWidth + GAP, width: inner - mainWidth - GAP },
  ];

  const boxes: CollageBox[] = [];
  for (const { members, left, width } of columns) {
    const unit =
      (inner - GAP * (members.length - 1)) / members.reduce((total, { share }) => total + share, 0);
    let top = MARGIN;
    for (const { index, share } of members) {
      boxes[index] = { left, top, width, height: share * unit };
      top += share * unit + GAP;
    }
  }
  return boxes;
}
