import type { Body, ColorPatch } from '../../body/types.ts';
import {
  boxAround,
  linspace,
  move,
  overlap,
  padBox,
  SIDE_SIGN,
  smoothstep,
  type Point,
} from '../../geometry/index.ts';
import { LEVEL, rowAt } from '../fit/anatomy.ts';
import { DEEPEST_DENT } from '../fit/press.ts';
import type { FittedUpper } from '../fit/upper.ts';
import type { Canvas } from './canvas.ts';
import { allOf, inside, under, withoutPart } from './patch.ts';

/** In levels below a hem, and in body units beyond its width: how far cloth that it holds in can spread. */
const SPREAD = { drops: [0, 0.05, 0.12, 0.22, 0.4], gains: [0, 0.022, 0.07, 0.17, 0.45] };
/** In body units. */
const FARTHEST = 0.5;
/** In levels. */
const ABOVE_HEM = 0.3;

/** What lies beside a top, and beside the cloth that comes out from under it. */
function besideHem(body: Body, top: FittedUpper, sign: number): Point[] {
  const at = (level: number, aside: number) => {
    const { centre, across } = rowAt(body, level);
    return move(centre, across, sign * aside);
  };
  const width = top.halfWidthAt(top.hemLevel);
  const highest = Math.min(LEVEL.waist, top.hemLevel - ABOVE_HEM);
  const flank = linspace(highest, top.hemLevel - 0.05, 8).map((level) =>
    at(
      level,
      top.halfWidthAt(level) - DEEPEST_DENT * body.unit * smoothstep(0.05, 0.15, top.hemLevel - level),
    ),
  );
  const funnel = SPREAD.drops.map((drop, step) =>
    at(top.hemLevel + drop, width + SPREAD.gains[step] * body.unit),
  );
  return [...flank, ...funnel, at(highest, width + FARTHEST * body.unit)];
}

/** A new top holds in a skirt or wide trousers that stood out from the old one. Returns what is left of them. */
export function gatherUnder(
  canvas: Canvas,
  body: Body,
  top: FittedUpper,
  bottoms: ColorPatch[],
): ColorPatch[] {
  return SIDE_SIGN.reduce((patches, sign) => {
    const outline = besideHem(body, top, sign);
    const box = overlap(padBox(boxAround(outline), 1, body), body.outfit.lowerArea);
    if (box.width <= 0 || box.height <= 0) return patches;
    const beside = inside(outline);
    canvas.erase(body.plate, allOf(beside, under(body.outfit.lowerArea)), box);
    return patches.map((patch) => withoutPart(patch, beside, box));
  }, bottoms);
}
