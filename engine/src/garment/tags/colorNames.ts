import type { Oklab } from 'culori';
import type { Color } from '#contract';

/*
 * Colour words are regions of Oklab's lightness (0 to 1), chroma (0 to about 0.3) and hue (degrees), not
 * points: "blue" runs from pale denim to cobalt, and "brown" is only a dark orange.
 */

type Tone = { lightness: number; chroma: number };

function neutral({ lightness }: Tone): Color {
  return lightness < 0.375 ? 'black' : lightness < 0.76 ? 'grey' : 'white';
}

function magenta({ lightness, chroma }: Tone): Color {
  return lightness > 0.52 || chroma > 0.15 ? 'pink' : 'purple';
}

function rose({ lightness, chroma }: Tone): Color {
  if (lightness < (chroma < 0.09 ? 0.52 : 0.43)) return 'burgundy';
  return lightness < 0.55 && chroma > 0.12 ? 'red' : 'pink';
}

function red({ lightness, chroma }: Tone): Color {
  if (lightness < 0.42) return chroma < 0.055 ? 'brown' : chroma < 0.135 ? 'burgundy' : 'red';
  if (chroma < 0.085) return lightness < 0.55 ? 'brown' : 'pink';
  return lightness > 0.66 ? 'pink' : 'red';
}

function orange({ lightness, chroma }: Tone): Color {
  if (lightness < 0.55) return 'brown';
  if (chroma > 0.095) return 'orange';
  return lightness < 0.68 && chroma > 0.062 ? 'brown' : 'beige';
}

function yellow({ lightness, chroma }: Tone): Color {
  if (lightness < 0.56) return 'olive';
  return chroma > 0.075 ? 'yellow' : 'beige';
}

const lime = ({ lightness, chroma }: Tone): Color => (lightness < 0.62 && chroma < 0.1 ? 'olive' : 'green');
const blue = ({ lightness, chroma }: Tone): Color => (lightness < 0.4 && chroma < 0.13 ? 'navy' : 'blue');

/** Each band ends at `hue`. Below `leastChroma` its colours look grey: warm ones soonest, as lamps are warm. */
const BANDS: { hue: number; leastChroma: number; name: (tone: Tone) => Color }[] = [
  { hue: 14, leastChroma: 0.022, name: rose },
  { hue: 41, leastChroma: 0.022, name: red },
  { hue: 82, leastChroma: 0.024, name: orange },
  { hue: 114, leastChroma: 0.024, name: yellow },
  { hue: 138, leastChroma: 0.024, name: lime },
  { hue: 196, leastChroma: 0.026, name: () => 'green' },
  { hue: 284, leastChroma: 0.024, name: blue },
  { hue: 322, leastChroma: 0.028, name: () => 'purple' },
  { hue: 352, leastChroma: 0.024, name: magenta },
  { hue: 360, leastChroma: 0.022, name: rose },
];

export function nameOf({ l: lightness, a, b }: Oklab): Color {
  const tone = { lightness, chroma: Math.hypot(a, b) };
  const hue = ((Math.atan2(b, a) * 180) / Math.PI + 360) % 360;
  const band = BANDS.find((one) => hue <= one.hue) ?? BANDS[0];
  return tone.chroma < band.leastChroma ? neutral(tone) : band.name(tone);
}
