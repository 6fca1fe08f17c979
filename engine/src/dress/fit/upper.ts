import type { Fit } from '#contract';
import type { Figure } from '../../body/types.ts';
import type { UpperGarment } from '../../garment/types.ts';
import { bothSides, interpolate, mix, type Pair, type Point } from '../../geometry/index.ts';
import type { Part } from '../part.ts';
import type { Lighting } from '../shade/lighting.ts';
import { sectionAt } from './anatomy.ts';
import { placeTrunk, wornOpen } from './placement.ts';
import { trunkProfile, type Underneath } from './profile.ts';
import { roundShoulder } from './shoulder.ts';
import { easeFor, sizeUpper } from './size.ts';
import { fitSleeve, type FittedSleeve } from './sleeve.ts';
import { cutSleeve } from './sleeveCut.ts';
import { fitTorso } from './torso.ts';

export type FittedUpper = {
  torso: Part;
  /** The back of a collar or hood, which goes behind the neck. */
  back?: Part;
  sleeves?: Pair<FittedSleeve>;
  neckline: Point[];
  hemLevel: number;
  halfWidthAt(level: number): number;
};

/** In body units. */
const EASE = { top: 0.014, dress: 0.012, outer: 0.034 };
const THICK_TOP_EASE = 0.02;
/** The share of the ease by which cloth stands off the shoulder; a looser fit rests on it all the same. */
const SHOULDER_LIFT = 0.55;

/** The back of a collar spans the opening, no higher than its ends. */
const behindNeck = (neckline: Point[]): Point[] =>
  neckline.map((at, index) => mix(at, neckline[neckline.length - 1 - index], -0.04));

export function fitUpper(
  body: Figure,
  garment: UpperGarment,
  fit: Fit,
  underneath: Underneath,
  lighting: Lighting,
): FittedUpper {
  const size = sizeUpper(body, garment, fit, underneath.seenFrom);
  const { tuckedAt } = underneath;
  if (tuckedAt) size.hemLevel = Math.max(size.hemLevel, tuckedAt + 0.12);
  const usualEase = lighting.thick && garment.layer === 'top' ? THICK_TOP_EASE : EASE[garment.layer];
  const ease = easeFor(body, fit, usualEase);
  const { sleeves } = garment;
  const cuts =
    sleeves &&
    bothSides((side) =>
      cutSleeve(body, body.arms[side], garment, sleeves[side], { zoom: size.zoom, ease, fit }),
    );
  const shoulders = bothSides((side) =>
    roundShoulder(
      body,
      side,
      SHOULDER_LIFT * Math.min(ease, usualEase * body.unit),
      cuts?.[side].radiusAt ?? ((travelled) => sectionAt(body.arms[side], travelled).radius),
    ),
  );
  const profile = trunkProfile(body, garment, size, fit, ease, underneath);
  const closed = placeTrunk(body, garment, profile, shoulders, size);
  const placement = fit.open ? wornOpen(body, closed) : closed;
  const { part, armpits, neckline } = fitTorso(
    body,
    garment,
    { profile, placement, shoulders, zoom: size.zoom, tuckedAt, open: fit.open },
    lighting,
  );
  const levels = profile.map(({ level }) => level);
  const widths = profile.map(({ halfWidth }) => halfWidth);
  return {
    torso: part,
    back: garment.neck.back && {
      ...part,
      cloth: garment.neck.back,
      outline: [],
      trim: behindNeck(neckline),
      gap: undefined,
      borrowsFrom: [],
    },
    sleeves:
      cuts &&
      bothSides((side) =>
        fitSleeve(body, body.arms[side], sleeves[side], cuts[side], shoulders[side], armpits[side], lighting),
      ),
    neckline,
    hemLevel: size.hemLevel,
    halfWidthAt: (level) => (level > size.hemLevel ? 0 : interpolate(level, levels, widths)),
  };
}
