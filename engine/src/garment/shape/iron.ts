import { CATEGORY_OF_TYPE, type GarmentType } from '#contract';
import type { GarmentTags } from '../../types.ts';
import { evenLight, type Ironing } from '../cloth/light.ts';
import { withoutSideLight } from '../cloth/sideLight.ts';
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

function ironingOf({ type, pattern }: GarmentTags): Ironing {
  const isUpper = CATEGORY_OF_TYPE[type] !== 'bottoms';
  return {
    ...(IRONING[type] ?? SMOOTH),
    print: pattern === 'graphic' ? 'seen' : isUpper ? 'possible' : 'unlikely',
  };
}

/** Clothing without light from one side. Plain cloth also loses a room's shadows, and the creases of lying on a bed. */
export function ironed(piece: FlatPiece): FlatPiece {
  const { layout, setting, tags } = piece;
  const frontLit = withoutSideLight(layout.picture, layout.pure);
  const picture =
    setting === 'room' && hasMainColor(tags.pattern)
      ? evenLight(frontLit, layout.pure, ironingOf(tags))
      : frontLit;
  return { ...piece, layout: { ...layout, picture: placed(picture, layout.picture.map) } };
}
