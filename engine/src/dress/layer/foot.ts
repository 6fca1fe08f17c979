import type { Body, ColorPatch, Limb } from '../../body/types.ts';
import {
  blurSeries,
  boxAround,
  clamp,
  lerp,
  linspace,
  median,
  padBox,
  point,
  SIDE_SIGN,
  smoothstep,
  type Point,
} from '../../geometry/index.ts';
import { ray, threshold } from '../../image/index.ts';
import { legAt } from '../accessories/stance.ts';
import { coverage } from '../render/coverage.ts';
import { grainAt } from '../render/exposure.ts';
import { bump } from '../shade/lighting.ts';
import { alphaOf } from './patch.ts';

/** In body units: the stretch of shin above the ankle that the foot takes its colours from and fades into. */
const SHIN = { from: 0.02, to: 0.14 };
const FADE = 0.05;
/** An outline further than this from the leg's is a shoe's, or the other leg's. */
const LEEWAY = 0.03;
const STEPS = 0.012;
const COLUMNS = 9;
/** The outline leaves the ankle straight and flares late, as an instep does. */
const FLARE = 1.5;
/** Shares of the colour: the foot turns from the light at its sides, most of all under the ankle bones. */
const RIM_SHADE = 0.12;
const HOLLOW = { at: 0.01, height: 0.05, depth: 0.16 };

/** The shin's colours from its left edge to its right, each the median over a few rows. */
function shinColors(body: Body, leg: Limb, ankle: number): number[][] {
  const { left, top, width, height, data } = body.bare.legs[leg.side];
  return linspace(-0.8, 0.8, COLUMNS).map((across) => {
    const bytes = linspace(SHIN.from, SHIN.to, 8).map((above) => {
      const y = ankle - above * body.unit;
      const { x, radius } = legAt(leg, y);
      const row = clamp(Math.round(y) - top, 0, height - 1);
      return 4 * (row * width + clamp(Math.round(x + across * radius) - left, 0, width - 1));
    });
    return [0, 1, 2].map((channel) => median(bytes.map((byte) => data[byte + channel])));
  });
}

/** The leg at any height, moved and widened to the outline that its skin has at height `from`. */
function matchedLeg(body: Body, leg: Limb, from: number): (y: number) => { x: number; radius: number } {
  const { x, radius } = legAt(leg, from);
  const row = { left: 0, top: Math.floor(from), width: body.width, height: 1 };
  const skin = threshold(alphaOf(body.bare.legs[leg.side], row));
  const leeway = LEEWAY * body.unit;
  const [left, right] = SIDE_SIGN.map((sign) => {
    const gap = ray(skin, point(x, 0), point(sign, 0), radius + 2 * leeway) - 0.5 - radius;
    return Math.abs(gap) < leeway ? gap : 0;
  });
  return (y) => {
    const own = legAt(leg, y);
    return { x: own.x + (right - left) / 2, radius: own.radius + (right + left) / 2 };
  };
}

/** Skin that carries the leg on `from` a height, and below the `ankle` spreads out to every point of `rim`. */
export function drawFoot(body: Body, leg: Limb, ankle: number, rim: Point[], from = ankle): ColorPatch {
  const top = Math.floor(from - FADE * body.unit);
  const bottom = Math.max(from + 1, ...rim.map(({ y }) => y));
  const shinAt = matchedLeg(body, leg, from);
  const spans = Array.from({ length: Math.ceil(bottom - top) }, (_, row) => {
    const y = top + row;
    const { x, radius } = shinAt(y);
    const start = Math.max(from, ankle - FADE * body.unit);
    const reached = rim.filter((at) => at.y >= y);
    const edge = (sign: number) =>
      sign *
      Math.max(
        ...reached.map(
          (at) =>
            sign *
            lerp(x + sign * radius, at.x, clamp((y - start) / Math.max(1, at.y - start), 0, 1) ** FLARE),
        ),
      );
    return y <= start || !reached.length
      ? { left: x - radius, right: x + radius }
      : { left: edge(-1), right: edge(1) };
  });
  // Each point of the rim leaves a step.
  const [lefts, rights] = (['left', 'right'] as const).map((edge) =>
    blurSeries(
      spans.map((span) => span[edge]),
      STEPS * body.unit,
    ).map((x, row) => point(x, top + row)),
  );
  const outline = [...lefts, ...rights.reverse()];
  const box = padBox(boxAround(outline), 2, body);
  const covered = coverage(box, outline).data;
  const colors = shinColors(body, leg, from);
  const data = new Uint8ClampedArray(4 * covered.length);
  for (let y = box.top, index = 0; y < box.top + box.height; y++) {
    const { left, right } = spans[clamp(y - top, 0, spans.length - 1)];
    const shown = smoothstep(top, from, y);
    const hollow = bump((y - ankle) / body.unit, HOLLOW.at, HOLLOW.height);
    for (let x = box.left; x < box.left + box.width; x++, index++) {
      const column = clamp((x - left) / Math.max(1, right - left), 0, 0.999) * (COLUMNS - 1);
      const [before, after] = [colors[column | 0], colors[(column | 0) + 1]];
      const aside = Math.abs((2 * column) / (COLUMNS - 1) - 1);
      const lit = 1 - shown * aside ** 2 * (RIM_SHADE + HOLLOW.depth * hollow);
      for (let channel = 0; channel < 3; channel++)
        data[4 * index + channel] =
          lit * lerp(before[channel], after[channel], column % 1) + grainAt(x, y, body.light);
      data[4 * index + 3] = 255 * shown * covered[index];
    }
  }
  return { ...box, data: new Uint8Array(data.buffer) };
}
