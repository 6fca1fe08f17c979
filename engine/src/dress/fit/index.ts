import type { Fit, GarmentType } from '#contract';
import type { Body } from '../../body/types.ts';
import type { Skirt, Trousers, UpperGarment } from '../../garment/types.ts';
import { clamp, lerp } from '../../geometry/index.ts';
import { hasNewLegs, type Outfit } from '../outfit.ts';
import type { CreaseAtlas } from '../../creases/atlas.ts';
import type { Lighting } from '../shade/lighting.ts';
import { LEVEL } from './anatomy.ts';
import { underSkirt } from './drape.ts';
import type { Underneath } from './profile.ts';
import { sizeUpper } from './size.ts';
import { fitSkirt } from './skirt.ts';
import { fitTrousers, type FittedLower } from './trousers.ts';
import { fitUpper, type FittedUpper } from './upper.ts';
import { wearsDress, wornBottomsWidth, wornCoatLevel, wornHemLevel, wornWaistLevel } from './worn.ts';

export type FittedOutfit = {
  bottom?: FittedLower;
  top?: FittedUpper;
  outer?: FittedUpper;
  /** Whether the legs are dressed anew, by bottoms or a dress. */
  newLegs: boolean;
  /** The waistband's level, when the top is tucked in. */
  tuckedAt?: number;
};

/** How much of the added relief a garment goes without when its picture is already full of folds. */
const OWN_FOLDS_SHARE = 0.6;
/** A filled-out garment's picture has roundness of its own, the more so the deeper its folds. */
const FORM = { flat: 1.15, filled: [1.1, 0.8] } as const;
/** In body units: how far a layer stands off the one below. */
const LAYER_GAP = { top: 0.002, outer: 0.016 };
const THICK_TYPES: GarmentType[] = ['sweater', 'hoodie', 'blazer', 'jacket', 'coat', 'cardigan'];
/** In levels. */
const HEM_OVERLAP = 0.07;
const LOWEST_WAISTBAND = 0.86;

const clothOf = (garment: UpperGarment | Trousers | Skirt) =>
  garment.kind === 'upper' ? garment.torso : garment.kind === 'skirt' ? garment.cloth : garment.legs[0].cloth;

export function fitOutfit(body: Body, outfit: Outfit, fit: Fit, atlas: CreaseAtlas): FittedOutfit {
  const lightingOf = (garment: UpperGarment | Trousers | Skirt): Lighting => ({
    atlas,
    light: body.light,
    relief: 1 - OWN_FOLDS_SHARE * garment.folds,
    form: garment.shown === 'flat' ? FORM.flat : lerp(...FORM.filled, garment.folds),
    thick: THICK_TYPES.includes(garment.type),
    // It must not depend on the fit, or the folds would jump as that is adjusted.
    variant: Math.round(body.torsoLength + clothOf(garment).width),
  });
  const draped = underSkirt(body);
  const newLegs = hasNewLegs(outfit);

  // New bottoms rise to meet a top that stays.
  const highestNeeded = outfit.top
    ? Infinity
    : wearsDress(body)
      ? LEVEL.waist
      : wornHemLevel(body) - HEM_OVERLAP;
  const overSkirt = [fit.tucked ? undefined : outfit.top, outfit.outer].filter(
    (upper) => upper !== undefined,
  );
  const lowestCovered = () =>
    Math.max(
      outfit.top ? 0 : Math.max(highestNeeded, wornCoatLevel(body)),
      ...overSkirt.map((upper) => sizeUpper(draped, upper, fit).hemLevel - HEM_OVERLAP),
    );
  const bottom =
    outfit.bottom?.kind === 'skirt'
      ? fitSkirt(
          draped,
          outfit.bottom,
          fit,
          { highestNeeded, coveredTo: lowestCovered() },
          lightingOf(outfit.bottom),
        )
      : outfit.bottom && fitTrousers(body, outfit.bottom, fit, highestNeeded, lightingOf(outfit.bottom));
  const bottomWidth = bottom?.halfWidthAt ?? (newLegs ? () => 0 : wornBottomsWidth(body));

  const waistLevel = bottom?.waistLevel ?? clamp(wornWaistLevel(body), LEVEL.waist, LOWEST_WAISTBAND);
  const tuckedAt = fit.tucked && outfit.top?.layer === 'top' ? waistLevel : undefined;
  const seenFrom = newLegs || wearsDress(body) ? undefined : wornWaistLevel(body);
  const underTop: Underneath = {
    seenFrom,
    halfWidthAt: (level) => (tuckedAt ? 0 : bottomWidth(level) + LAYER_GAP.top * body.unit),
    tuckedAt,
  };
  const top =
    outfit.top && fitUpper(draped, outfit.top, { ...fit, open: false }, underTop, lightingOf(outfit.top));

  const underOuter: Underneath = {
    seenFrom: top ? top.hemLevel : seenFrom,
    halfWidthAt: (level) =>
      Math.max(bottomWidth(level), top?.halfWidthAt(level) ?? 0) + LAYER_GAP.outer * body.unit,
  };
  const outerFit = { ...fit, open: fit.open ?? Boolean(top) };
  const outer =
    outfit.outer && fitUpper(draped, outfit.outer, outerFit, underOuter, lightingOf(outfit.outer));
  return { bottom, top, outer, newLegs, tuckedAt };
}
