import type { Accessory, Garment, Skirt, Trousers, UpperGarment } from '../garment/types.ts';
import type { Look } from '../types.ts';

/** `top` may be a dress. Accessories keep their place in the request, since they may yet be skipped. */
export type Outfit = {
  top?: UpperGarment;
  bottom?: Trousers | Skirt;
  outer?: UpperGarment;
  accessories: { index: number; accessory: Accessory }[];
};

/** Whether the bottoms in the photo are taken off. */
export const hasNewLegs = ({ top, bottom }: Outfit): boolean => Boolean(bottom) || top?.layer === 'dress';

/** Gives each piece its place on the body. Of two that want the same place, the first gets it. */
export function sortOutfit(garments: readonly Garment[]): { outfit: Outfit; skipped: Look['skipped'] } {
  const outfit: Outfit = { accessories: [] };
  const wear = (garment: Garment, index: number): boolean => {
    if (garment.kind === 'accessory') {
      const isTaken = outfit.accessories.some(
        ({ accessory }) => accessory.slot === garment.slot && garment.slot !== 'other',
      );
      return !isTaken && outfit.accessories.push({ index, accessory: garment }) > 0;
    }
    if (garment.kind !== 'upper')
      return outfit.top?.layer !== 'dress' && (outfit.bottom ??= garment) === garment;
    if (garment.layer === 'outer') return (outfit.outer ??= garment) === garment;
    return !(garment.layer === 'dress' && outfit.bottom) && (outfit.top ??= garment) === garment;
  };
  const skipped = garments.flatMap((garment, index) =>
    wear(garment, index) ? [] : [{ index, reason: 'no_room' as const }],
  );
  return { outfit, skipped };
}
