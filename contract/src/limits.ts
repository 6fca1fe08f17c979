export const PICTURE_MAX_SIDE = 1600;
export const PICTURE_MAX_MEGABYTES = 25;
export const PICTURE_MAX_MEGAPIXELS = 100;

export const TRY_ON_TIME_LIMIT_SECONDS = 90;
export const MAX_UNFINISHED_TRY_ONS = 20;

/** Sign-ups that one member's invites may bring from one address, which caps the bonuses from made-up friends. */
export const INVITEES_PER_ADDRESS_AND_DAY = 20;

export const PASSWORD_LENGTH = { min: 8, max: 256 } as const;
export const HANDLE_LENGTH = { min: 3, max: 20 } as const;

export const PAGE_SIZE = { default: 30, max: 100 } as const;
