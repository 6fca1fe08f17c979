export const colors = {
  page: '#FCFAF7',
  tile: '#F2F0E8',
  accent: '#F4C753',
  accentSoft: '#FFE9B1',
  ink: '#1E1E1E',
  muted: '#625845',
  /** For outlines and idle marks. Too light for text. */
  faint: '#A39E9E',
  divider: '#DDDDDD',
  chip: '#2C2C2C',
  onDark: '#FCFAF7',
  scrim: 'rgba(0, 0, 0, 0.25)',
  /** Behind light text on a photo. */
  veil: 'rgba(30, 30, 30, 0.72)',
  /** Dark enough for a contrast of 4.5 on the page and on tiles. */
  danger: '#C81A00',
  dangerSoft: '#FDE7E1',
} as const;
export type ColorName = keyof typeof colors;

export const fonts = {
  regular: 'Jakarta400',
  medium: 'Jakarta500',
  semibold: 'Jakarta600',
  bold: 'Jakarta700',
} as const;

export const textStyles = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const;

/** How far text follows the system's size: in bars of fixed height, in boxes of fixed width, and elsewhere. */
export const TEXT_SCALE = { bar: 1.15, box: 1.3, free: 1.8 } as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 20, round: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 480;
export const PORTRAIT = 3 / 4;

export const PRESS_FADE = { opacity: 0.55, inMs: 60, outMs: 260 } as const;
