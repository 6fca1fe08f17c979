import type { Category, Color, Fit, GarmentType, Language, Pattern, SkipReason, Take } from '#contract';

/** An encoded picture that is upright, sRGB and at most 1600 px, as `normalisePhoto` returns it. */
export type Photo = Uint8Array;

/** Opaque and self-contained. Worth storing; valid for one `ENGINE_VERSION`. */
export type PreparedBody = Uint8Array;
export type PreparedGarment = Uint8Array;

export type GarmentTags = {
  category: Category;
  type: GarmentType;
  color: Color;
  pattern: Pattern;
  /** The probability that `category` is right. */
  confidence: number;
};

export type AnalysedPiece = {
  /** The piece alone, upright and cropped, as WebP with alpha. */
  cutout: Uint8Array;
  /** The cut-out's placeholder. */
  thumbhash: string;
  tags: GarmentTags;
};

export type GarmentPiece = AnalysedPiece & { prepared: PreparedGarment };

export type GarmentHints = {
  take?: Take;
  /** The member's correction, which overrules the recognised type. */
  type?: GarmentType;
};

export type GarmentReading<Piece = GarmentPiece> = {
  /** One piece, or several for the whole look of a dressed person. */
  pieces: Piece[];
  /** What a photo of a dressed person offers; empty for a garment alone. */
  takes: Take[];
  take?: Take;
};

/** PNG is lossless: whatever the try-on leaves alone is the photo's own pixels. */
export type LookFormat = 'jpeg' | 'png';

export type Look = {
  /** At the body photo's size, marked as an edited picture in its XMP. */
  picture: Uint8Array;
  /** Pieces that are not in the picture, by their place in the request. */
  skipped: { index: number; reason: SkipReason }[];
};

/** Bytes and plain data only, so that every call can cross a process boundary. Calls reject with `Refusal`. */
export type Engine = {
  /** The quick part of `prepareBody`: it refuses the same photos. */
  checkBody(photo: Photo): Promise<void>;
  /** Carries on from a recent `checkBody`, if there was one. With `partial`, a photo that stops short of the feet is accepted. */
  prepareBody(photo: Photo, options?: { partial?: boolean }): Promise<PreparedBody>;
  /** The quick part of `prepareGarment`: the same cut-outs and tags. */
  analyseGarment(photo: Photo, hints?: GarmentHints): Promise<GarmentReading<AnalysedPiece>>;
  /** Carries on from a recent `analyseGarment` with the same arguments, if there was one. */
  prepareGarment(photo: Photo, hints?: GarmentHints): Promise<GarmentReading>;
  dress(body: PreparedBody, garments: PreparedGarment[], fit?: Fit, format?: LookFormat): Promise<Look>;
  /** Refuses what `dress` would refuse, without drawing. */
  requireWearable(body: PreparedBody, garments: PreparedGarment[]): Promise<void>;
  /** Reads a piece's `cutout` and matches it to known brands and `ownBrands`; null when unsure. */
  readBrand(cutout: Uint8Array, ownBrands: string[]): Promise<string | null>;
  /** The label's text, in any of the 8 languages; `language` is the likeliest. */
  readCareLabel(photo: Photo, language: Language): Promise<string>;
};

export type EngineOptions = {
  modelsDir: string;
  threads?: number;
  /** Starts loading the networks at once, so that the first photo does not wait for them. */
  preload?: boolean;
  /** When set, each stage writes its picture there. */
  stagesDir?: string;
};
