/**
 * The body model: plain data and typed arrays, in the pixels of the body photo.
 * Lengths that describe anatomy are multiples of `Body.unit`.
 */

import type { Pair, Point, Side } from '../geometry/index.ts';
import type { Plane } from '../image/index.ts';

/** What a pixel shows. Skin is split by the part of the body that it belongs to. */
export const Label = {
  background: 0,
  hair: 1,
  /** Face, neck, chest and belly. */
  skin: 2,
  top: 3,
  outer: 4,
  dress: 5,
  skirt: 6,
  /** Trousers, shorts and tights. */
  legwear: 7,
  shoes: 8,
  bag: 9,
  /** Jewellery, watches and gloves. */
  accessory: 10,
  hat: 11,
  glasses: 12,
  belt: 13,
  scarf: 14,
  /** Bare arms with their hands, and bare legs with their feet; add a `Side`. */
  arm: 15,
  leg: 17,
} as const;

/** A rectangle of the photo with its own bytes, row by row. */
export type Patch = { left: number; top: number; width: number; height: number; data: Uint8Array };
/** One byte a pixel: coverage, from 0 to 255. */
export type MaskPatch = Patch;
/** Four bytes a pixel: sRGB and straight alpha. */
export type ColorPatch = Patch;

/** One cross-section of an arm or leg. */
export type LimbSection = {
  centre: Point;
  /** Unit vector across the limb, pointing away from the body's middle when the limb hangs down. */
  outward: Point;
  /** Half the width of the bare limb. */
  radius: number;
  /** Length of the centre line from the shoulder or hip to here. */
  distance: number;
  /** Whether the photo shows skin here. */
  bare: boolean;
  /** From the centre to the outline of what is worn now; null where no outline shows. */
  wornOuter: number | null;
  wornInner: number | null;
};

/** A limb has `2 * SECTIONS_PER_BONE + 1` sections: shoulder or hip first, elbow or knee in the middle. */
export const SECTIONS_PER_BONE = 20;
export type Limb = { side: Side; sections: LimbSection[] };

export type Arm = Limb & {
  /** False for a hand in a pocket, behind the back or under the other arm. */
  handVisible: boolean;
  /** Whether a hand that is out of sight is made up, since nothing would hide the wrist. */
  handDrawn?: boolean;
  /** Where the photo has an arm that was moved for want of its hand. A sleeve that is left on stays there. */
  photographed?: LimbSection[];
  /** Where a hand comes out of a sleeve or goes into a pocket, if that hid its back, and half its width there. */
  knuckles?: { centre: Point; radius: number };
  /** The inner and outer end of the mouth of the pocket that the hand is in. It is drawn only if no pocket is left. */
  pocket?: Pair<Point>;
  /** Whether the outfit that is tried on has taken that pocket away. */
  lostPocket?: boolean;
  /** Whether the forearm passes behind the torso. */
  behind: boolean;
  /** Whether the person is turned so far that the upper arm is behind the torso too. */
  far: boolean;
};

/** Row `i` lies `i / ROWS_PER_TORSO` torso lengths below the shoulders; the hips are at 1, the last row at 3. */
export const ROWS_PER_TORSO = 20;
/** A cross-section of the bare trunk; below the hips it spans both legs. */
export type TorsoRow = {
  centre: Point;
  /** Unit vector along the row, towards the right of the picture. */
  across: Point;
  halfWidth: number;
};

/** The top outline of one bare shoulder. */
export type ShoulderLine = { neck: Point; middle: Point; tip: Point };

export type Neck = {
  /** The neck's axis, level with the shoulder joints. */
  base: Point;
  halfWidth: number;
  /** Unit vector from the base towards the head. */
  up: Point;
};

export type Head = {
  /** Midway between the ears, at eye level. */
  centre: Point;
  /** The top of the hair. */
  crown: Point;
  chin: Point;
  nose: Point;
  eyes: Pair<Point>;
  ears: Pair<Point>;
  /** Half the width of the skull at the ears, without hair. */
  halfWidth: number;
  /** Radians; positive when the face turns to the right of the picture. */
  yaw: number;
};

export type Foot = { ankle: Point; heel: Point; toe: Point };

/** All values are in linear light. */
export type Light = {
  /** What white cloth and black cloth come out as in this photo. */
  white: number;
  black: [number, number, number];
  /** The light's colour, as gains near 1. */
  tint: [number, number, number];
  /** Change in log brightness from the middle of a limb to its right edge. */
  side: number;
  /** What light from behind and from the sides adds to that, or lacks, at the left and right outline. */
  rims: Pair<number>;
  /** From 0 under an overcast sky to 1 in full sun. */
  hardness: number;
  /** From 0 to 1: that the sun is behind the person, and lights only their outline. */
  backlight: number;
  /** Standard deviation of the photo's noise, on an sRGB scale of 0 to 1. */
  grain: number;
};

/** Creases of the clothes worn now. Two bytes a pixel: `128 + FOLD_SCALE * log shading`, then trust, 0 to 255. */
export type Folds = Patch;
export const FOLD_SCALE = 127;

/** Broad light and shade on the person, as log brightness. `corner` and `cellSize` place the cells in the photo. */
export type LightField = { corner: Point; cellSize: number; cells: Plane };

export type Figure = {
  width: number;
  height: number;
  /** The body's scale: a typical distance from mid-shoulder to mid-hip for this height. */
  unit: number;
  /** A `Label` for each pixel. */
  labels: Uint8Array;
  torso: TorsoRow[];
  /** The measured distance from mid-shoulder to mid-hip. */
  torsoLength: number;
  shoulders: Pair<ShoulderLine>;
  neck: Neck;
  head: Head;
  arms: Pair<Arm>;
  legs: Pair<Limb>;
  feet: Pair<Foot>;
  /** Radians; positive when the chest turns to the right of the picture. */
  yaw: number;
};

/** The person without clothes: real skin where it shows, drawn skin elsewhere. */
export type BareSkin = {
  /** Neck, shoulders and chest. */
  trunk: ColorPatch;
  arms: Pair<ColorPatch>;
  /** An arm that has a pocket, as far as its mouth. */
  pocketed: Pair<ColorPatch | null>;
  legs: Pair<ColorPatch>;
};

/** Parts of the photo that stay in front of new clothes. Their soft edges are rid of the old clothes' colours. */
export type Foreground = {
  /** Face, hair, beard and headwear. */
  head: ColorPatch;
  hands: Pair<ColorPatch>;
  bag: ColorPatch;
  /** Drawn for a bag that hangs from the shoulder; it goes under the bag and the hair. */
  strap: ColorPatch;
  shoes: ColorPatch;
};

/** The clothes worn now, for a try-on that replaces only some of them. */
export type Outfit = {
  /** What a new top and what new bottoms replace: clothes and bare limbs, with a margin. */
  upperArea: MaskPatch;
  lowerArea: MaskPatch;
  /** Everything worn above the waist, and the arms, as photographed. */
  upper: ColorPatch;
  /** The bottoms, continued up to the waist wherever something hid them: legwear, then a skirt. */
  lower: ColorPatch[];
  /** The innermost top on the trunk alone, continued under a coat and, if it was tucked in, down to the hips. */
  inner: ColorPatch;
};

/** `collar` lies just inside the shoe's opening. */
export type StandIn = { shoe: ColorPatch; collar: Point[] };

/** What the hems in the photo hide of the person's own shoes. */
export type Footwear = {
  /** Plain shoes that take their place, when too little of them shows. */
  standIns: Pair<StandIn> | null;
  /** Whether enough of their toes shows to be worn with other long trousers. */
  showsToes: boolean;
  /** Just inside where a hem lay on each shoe. Drawn skin has to come down to all of it. */
  hiddenEdges: Pair<Point[]>;
};

export type Body = Figure & {
  /** The photo: three sRGB bytes a pixel. */
  pixels: Uint8Array;
  light: Light;
  lightField: LightField;
  folds: Folds;
  /** The scene without the person, opaque over the person and a margin around them. */
  plate: ColorPatch;
  bare: BareSkin;
  outfit: Outfit;
  foreground: Foreground;
  footwear: Footwear;
};
