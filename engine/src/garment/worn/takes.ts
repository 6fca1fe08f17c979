import { CATEGORY_OF_TYPE, type Take } from '#contract';
import { area } from '../../image/index.ts';
import type { GarmentHints } from '../../types.ts';
import type { WornPiece } from './outfit.ts';

export type Choice = { pieces: WornPiece[]; takes: Take[]; take: Take };

function wantedTake({ take, type }: GarmentHints): Take | undefined {
  if (take || !type) return take;
  return CATEGORY_OF_TYPE[type] === 'bottoms' ? 'bottom' : 'top';
}

/** What a dressed person offers, and which of it to take. Unasked, that is whatever the photo shows whole. */
export function choosePieces(worn: WornPiece[], hints: GarmentHints): Choice {
  if (worn.length === 1) {
    const take = worn[0].place === 'dress' ? 'look' : worn[0].place;
    return { pieces: worn, takes: [take], take };
  }
  const whole = worn.filter(({ isCropped }) => !isCropped);
  const [main] = (whole.length ? whole : worn).toSorted((a, b) => area(b.mask) - area(a.mask));
  const take =
    wantedTake(hints) ?? (whole.length === worn.length ? 'look' : main.place === 'top' ? 'top' : 'bottom');
  return {
    pieces: worn.filter(({ place }) => take === 'look' || place === take),
    takes: ['top', 'bottom', 'look'],
    take,
  };
}
