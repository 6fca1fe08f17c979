import { CATEGORY_OF_TYPE, type GarmentType } from '#contract';
import { evenLight, type Ironing } from '../cloth/light.ts';
import type { FlatPiece } from '../piece.ts';
import { hasMainColor } from '../tags/pattern.ts';
import { placed } from '../view.ts';

const SMOOTH = { smoothing: 0.8, deepest: 0.16, detailed: 0.2 };
/** Fading, quilting, cables, pleats and lapels look like creases too. */
const STRUCTURED = { smoothing: 0.5, deepest: 0.45, detailed: 0.3 };
const IRONING: Partial<Record<GarmentType, Omit<Ironing, 'print'>>> = {
  shirt: { ...SMOOTH, deepest: 0.3 },
  sweater: { ...SMOOTH, deepest: 0.3 },
  hoodie: { ...SMOOTH, deepest: 0.3, detailed: 0.4 },
  trousers: { ...SMOOTH, smoothing: 0.7, detailed: 0.3 },
  joggers: { ...SMOOTH, detailed: 0.3 },
  jeans: { ...STRUCTURED, deepest: 0.3 },
  skirt: { ...STRUCTURED, deepest: 0.25 },
  shorts: STRUCTURED,
  blazer: STRUCTURED,
  jacket: STRUCTURED,
  coat: STRUCTURED,
  cardigan: STRUCTURED,
};

/** Clothing without the room's shadows, and the creases of lying on a bed. */
export function ironed(piece: FlatPiece): FlatPiece {
  const { layout, setting, tags } = piece;
  if (setting !== 'room' || !hasMainColor(tags.pattern)) return piece;
  const isUpper = CATEGORY_OF_TYPE[tags.type] !== 'bottoms';
  const print = tags.pattern === 'graphic' ? 'seen' : isUpper ? 'possible' : 'unlikely';
  const picture = evenLight(layout.picture, layout.pure, { ...(IRONING[tags.type] ?? SMOOTH), print });
  return { ...piece, layout: { ...layout, picture: placed(picture, layout.picture.map) } };
}
