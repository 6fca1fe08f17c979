import type { Category, GarmentType, TryOn, TryOnRequest } from '#contract';

/** What the member has chosen to try on. */
export type GarmentChoice = Omit<TryOnRequest, 'fit'>;

export type ShownPiece = { imageUrl: string; category: Category; type: GarmentType | null; color: string };

/** A try-on that has its result. */
export type Look = TryOn & { resultUrl: string };

export type ShareForm = 'photo' | 'beforeAfter' | 'story';
