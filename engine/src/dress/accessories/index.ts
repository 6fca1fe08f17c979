import type { SkipReason } from '#contract';
import type { Body } from '../../body/types.ts';
import type { Accessory } from '../../garment/types.ts';
import type { Look } from '../../types.ts';
import { hasNewLegs, type Outfit } from '../outfit.ts';
import type { Part } from '../part.ts';
import { placeBag, type PlacedBag } from './bag.ts';
import { placeGlasses } from './glasses.ts';
import { placeHat, type PlacedHat } from './hat.ts';
import { placeShoes, type PlacedShoe } from './shoes.ts';

export type PlacedAccessories = { shoes?: PlacedShoe[]; hat?: PlacedHat; glasses?: Part[]; bag?: PlacedBag };

function place(
  body: Body,
  accessory: Accessory,
  outfit: Outfit,
): PlacedAccessories[keyof PlacedAccessories] | SkipReason {
  switch (accessory.slot) {
    case 'shoes':
      return placeShoes(body, accessory.shoe, hasNewLegs(outfit));
    case 'hat':
      return placeHat(body, accessory.hat);
    case 'glasses':
      return placeGlasses(body, accessory.front);
    case 'bag':
      return placeBag(body, accessory.bag);
    default:
      return 'not_wearable';
  }
}

export function placeAccessories(
  body: Body,
  outfit: Outfit,
): { placed: PlacedAccessories; skipped: Look['skipped'] } {
  const placed: PlacedAccessories = {};
  const skipped: Look['skipped'] = [];
  for (const { index, accessory } of outfit.accessories) {
    const outcome = place(body, accessory, outfit);
    if (typeof outcome === 'string') skipped.push({ index, reason: outcome });
    else Object.assign(placed, { [accessory.slot]: outcome });
  }
  return { placed, skipped };
}
