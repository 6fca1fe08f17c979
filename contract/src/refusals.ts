/** Why the engine will not work with a picture. Each is also an error code. */
export const REFUSAL_CODES = [
  'picture_unreadable',
  'picture_too_many_pixels',
  'no_person',
  'several_people',
  'head_cut_off',
  'feet_cut_off',
  'turned_away',
  'too_dark',
  'too_small',
  'no_garment',
  'garment_unclear',
  'nothing_to_wear',
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];
