import type { GarmentType } from '#contract';
import type { Box, Pair, Point } from '../geometry/index.ts';
import type { Pixels } from '../image/index.ts';
import type { Block } from '../solid/block.ts';
import type { Skin } from '../solid/draw.ts';
import type { Last } from '../solid/last.ts';

/*
 * A prepared garment is plain data. All its points share one frame, in pixels: the garment upright and
 * level, seen from the front, with y pointing down.
 */

/**
 * One part's own pixels: sRGB with straight alpha, four bytes each. The alpha is the part's outline. Colour
 * carries on under transparent pixels, so sampling across the edge picks up no fringe.
 */
export type Cloth = Pixels & {
  /** Where the first pixel lies in the garment's frame. */
  origin: Point;
};

/** A part between two edges with the same number of points; points of equal index face each other. */
export type Strip = { cloth: Cloth; outer: Point[]; inner: Point[] };

/** `outer` runs from the shoulder tip to the cuff, `inner` from the armpit to the cuff. */
export type Sleeve = Strip & {
  /** Along the outer edge. Both sleeves have the same length and reach. */
  length: number;
  /** `wrist` ends at the wrist whatever its length; the others end where their length takes them. */
  reach: 'upperArm' | 'forearm' | 'wrist';
};

/** `collar` is a shirt's or a lapel; `roll` stands up around the neck, as a roll neck or a funnel does. */
export type NeckStyle = 'crew' | 'wide' | 'v' | 'collar' | 'roll' | 'hood';

export type Neck = {
  style: NeckStyle;
  /** Where the shoulder seams meet the neck, or the middle of each strap. */
  sides: Pair<Point>;
  /** The front edge of the opening, left to right. The torso's cloth is already cut away above it. */
  opening: Point[];
  /** Then `sides` are where straps would end, and none is drawn. */
  isStrapless?: boolean;
  /** What rises behind the wearer's neck (the back of a collar, a hood), without the shop's tag. */
  back?: Cloth;
};

type Common = {
  type: GarmentType;
  /** 0 for smooth cloth, 1 when the picture already shows the folds of being worn. */
  folds: number;
  /** A garment laid flat looks wider for its length than one that is filled out by a body or a shop's form. */
  shown: 'flat' | 'filled';
};

/** Tops, dresses and outerwear. */
export type UpperGarment = Common & {
  kind: 'upper';
  layer: 'top' | 'dress' | 'outer';
  torso: Cloth;
  neck: Neck;
  /** The shoulder tips, or the outer edges of the straps. */
  shoulders: Pair<Point>;
  /** Half the distance between the armpits. */
  halfChest: number;
  /** The side seams, on shared, evenly spaced rows from the armpits down to the middle of the hem. */
  sides: Pair<Point[]>;
  sleeves?: Pair<Sleeve>;
};

/** `outer` runs from the waist's side to the hem, `inner` from the waist's middle through the crotch to the hem. */
export type Leg = Strip;

/** The index of a leg's points that lie level with the crotch. */
export const CROTCH_ROW = 8;

/** Trousers and shorts. */
export type Trousers = Common & {
  kind: 'trousers';
  legs: Pair<Leg>;
  /** `ankle` ends at the ankle whatever its length; the others end where their length takes them. */
  reach: 'thigh' | 'calf' | 'ankle';
};

export type Skirt = Common & {
  kind: 'skirt';
  cloth: Cloth;
  /** From the waist to the hem's corners. */
  sides: Pair<Point[]>;
  /** From the waistband's front edge to the hem, with as many points as a side. */
  middle: Point[];
};

/** Things that are placed rather than draped. */
export type Accessory = {
  kind: 'accessory';
  type: GarmentType;
  /** Everything that was cut out, cropped to its outline. */
  cloth: Cloth;
} & (
  | { slot: 'shoes'; shoe: Shoe }
  | { slot: 'hat'; hat: Hat }
  | { slot: 'glasses'; front: Cloth | null }
  | { slot: 'bag'; bag: Bag }
  | { slot: 'belt' | 'other' }
);

/** A shape in the round, with a skin from the photo for each of its sheets. */
export type Shoe = { last: Last; skins: Skin[] };
export type Hat = { block: Block; skins: Skin[] };

/** `box` leaves out the handles, and `grip` is their top if it has any. */
export type Bag = { cloth: Cloth; box: Box; grip: Point | null };

export type Garment = UpperGarment | Trousers | Skirt | Accessory;
