import { interpolate, lerp, linspace } from '../geometry/index.ts';
import type { Sheet, Vector } from './space.ts';

/* A hat's shape, in half widths of its band, which lies on y = 0. */

export type HatStyle = 'cap' | 'knit' | 'bucket' | 'brimmed';
/** `height` is the crown's, and `brim` how far the brim or the peak stands out. */
export type Block = { style: HatStyle; height: number; brim: number; hasBobble?: boolean };

/** A head is longer than it is wide. */
export const BLOCK_DEPTH = 1.18;
/** The exponent of the crown's outline: 2 is round, and more is square. */
const SQUARENESS: Record<HatStyle, number> = { cap: 2.5, knit: 2.35, bucket: 4, brimmed: 4 };
const TAPER: Record<HatStyle, number> = { cap: 0, knit: 0, bucket: 0.12, brimmed: 0.1 };
/** How far a brim falls for each unit that it stands out. */
const DROOP: Record<HatStyle, number> = { cap: 0.33, knit: 0, bucket: 1.15, brimmed: 0.16 };
/** Radians from the front to where a peak ends, and how far its sides curl down. */
const PEAK = { span: 1.2, curl: 0.2 };

const AROUND = linspace(Math.PI, 0, 25);
const OUTWARDS = linspace(1, 0, 6);

/** Wool draws in at the band, and puffs out above it. */
const knitted = (style: HatStyle, rise: number): number =>
  style === 'knit' ? interpolate(rise, [0, 0.08, 0.27, 0.33, 0.55], [0.96, 1.02, 1.05, 1, 1.05]) : 1;

function crown({ style, height }: Block): Sheet {
  const power = 2 / SQUARENESS[style];
  return linspace(0, 1, 16).map((share) => {
    // Even steps of height low down, where the print is.
    const angle = (Math.PI / 2) * share ** (1 / power);
    const rise = Math.sin(angle) ** power;
    const radius =
      Math.max(0.01, Math.cos(angle)) ** power * (1 - TAPER[style] * rise) * knitted(style, rise);
    return AROUND.map((turn): Vector => [
      radius * Math.sin(turn),
      height * rise,
      radius * BLOCK_DEPTH * Math.cos(turn),
    ]);
  });
}

const peak = ({ brim }: Block): Sheet =>
  OUTWARDS.map((out) =>
    linspace(PEAK.span, 0, 14).map((turn): Vector => {
      const aside = Math.sin(turn) / Math.sin(PEAK.span);
      const inner = BLOCK_DEPTH * Math.cos(turn);
      const outer = lerp(
        BLOCK_DEPTH * Math.cos(PEAK.span),
        BLOCK_DEPTH + brim,
        Math.max(0, 1 - aside ** 4) ** 0.4,
      );
      const reach = out * (outer - inner);
      return [
        Math.sin(turn) * (1 + 0.16 * out),
        0.02 - reach * DROOP.cap - PEAK.curl * out * aside ** 2,
        inner + reach,
      ];
    }),
  );

const fullBrim = ({ style, brim }: Block): Sheet =>
  OUTWARDS.map((out) =>
    AROUND.map((turn): Vector => [
      (1 + out * brim) * Math.sin(turn),
      0.02 - DROOP[style] * brim * out * (1 + 0.05 * Math.sin(7 * turn)),
      (BLOCK_DEPTH + out * brim) * Math.cos(turn),
    ]),
  );

export const BOBBLE_RADIUS = 0.42;
export const bobbleCentre = ({ height }: Block): Vector => [0, height + 0.6 * BOBBLE_RADIUS, 0];

export const bobble = (block: Block): Sheet =>
  linspace(Math.PI, 0, 13).map((tilt, row) =>
    linspace(Math.PI, 0, 13).map((turn, column): Vector => {
      const radius = BOBBLE_RADIUS * (1 + 0.04 * Math.sin(12.9 * row + 7.3 * row * column));
      const ring = radius * Math.sin(tilt);
      return [ring * Math.sin(turn), bobbleCentre(block)[1] + radius * Math.cos(tilt), ring * Math.cos(turn)];
    }),
  );

/** The crown, then the brim, the peak or the bobble if there is one. */
export function blockSheets(block: Block): Sheet[] {
  if (block.style === 'knit') return block.hasBobble ? [crown(block), bobble(block)] : [crown(block)];
  return [crown(block), (block.style === 'cap' ? peak : fullBrim)(block)];
}

/** The top of the crown, the front of the band, and the foremost point of the lower edge. */
export function blockMarks(block: Block): Vector[] {
  const edge = blockSheets(block)[block.brim ? 1 : 0][0];
  return [[0, block.height, 0], [0, 0, BLOCK_DEPTH], edge[edge.length - 1]];
}
