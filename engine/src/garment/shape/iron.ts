import { CATEGORY_OF_TYPE, type GarmentType } from '#contract';
import { evenLight, type Ironing } from '../cloth/light.ts';
import type { FlatPiece } from '../piece.ts';
import { hasMainColor } from '../tags/pattern.ts';
import { placed } from '../view.ts';

const SMOOTH = { smoothing: 0.75, detailed: 0.2 };
/** Gathers, cables, plackets and fading look like creases too. */
const TEXTURED = { smoothing: 0.5, detailed: 0.3 };
/** So do quilting and lapels, and thick cloth lies much as it hangs. */
const PADDED = { smoothing: 0.25, detailed: 0.3 };
const IRONING: Partial<Record<GarmentType, Omit<Ironing, 'print'>>> = {
  trousers: { ...SMOOTH, detailed: 0.3 },
  joggers: { ...SMOOTH, detailed: 0.3 },
  shirt: TEXTURED,
  blouse: TEXTURED,
  sweater: TEXTURED,
  hoodie: TEXTURED,
  cardigan: TEXTURED,
  dress: TEXTURED,
  skirt: TEXTURED,
  shorts: TEXTURED,
  jeans: TEXTURED,
  blazer: PADDED,
  jacket: PADDED,
  coat: PADDED,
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
