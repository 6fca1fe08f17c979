import type { SkipReason } from '#contract';
import type { Figure } from '../../body/types.ts';
import type { Accessory } from '../../garment/types.ts';
import type { Look } from '../../types.ts';
import type { Outfit } from '../outfit.ts';
import type { Part } from '../part.ts';
import { placeBag } from './bag.ts';
import { placeGlasses } from './glasses.ts';
import { placeHat } from './hat.ts';
import { placeShoes } from './shoes.ts';

/** Each slot's parts, from back to front. */
export type PlacedAccessories = Partial<Record<Accessory['slot'], Part[]>>;

function place(body: Figure, accessory: Accessory): Part | Part[] | SkipReason {
  switch (accessory.slot) {
    case 'shoes':
      return placeShoes(body, accessory);
    case 'hat':
      return placeHat(body, accessory.cloth);
    case 'glasses':
      return placeGlasses(body, accessory.cloth);
    case 'bag':
      return placeBag(body, accessory.cloth);
    default:
      return 'not_wearable';
  }
}

export function placeAccessories(
  body: Figure,
  outfit: Outfit,
): { placed: PlacedAccessories; skipped: Look['skipped'] } {
  const placed: PlacedAccessories = {};
  const skipped: Look['skipped'] = [];
  for (const { index, accessory } of outfit.accessories) {
    const outcome = place(body, accessory);
    if (typeof outcome === 'string') skipped.push({ index, reason: outcome });
    else placed[accessory.slot] = [outcome].flat();
  }
  return { placed, skipped };
}
