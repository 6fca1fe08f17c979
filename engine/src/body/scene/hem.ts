import {
  crop,
  grow,
  intersect,
  maskedBlur,
  paste,
  shrink,
  toPlane,
  threshold,
  union,
  withLabels,
  without,
  type Mask,
} from '../../image/index.ts';
import { soften } from '../edges.ts';
import { ARMS } from '../labels.ts';
import { Label, type ColorPatch } from '../types.ts';
import { boundsAround, colorPatch, narrow, nearMask, type View } from '../view.ts';
import { matte, type Edge } from './matte/index.ts';
import { findTails } from './tails.ts';

/** What is worn above the waist, and below it. */
export type Halves = { upper: Mask; lower: Mask };

const HEM: Edge = { inwards: 0.045, outwards: 0.08, doubt: 0.011, mixing: 0, fraying: 0 };
/** In body units. */
const SURROUNDINGS = 0.12;
const RAGGED = 0.007;
/** The outermost pixel of the top has some of the bottoms' colour. */
const INSET = 0.15;

function withTails(view: View, { upper, lower }: Halves): Halves {
  const top = intersect(upper, withLabels(view.labels, Label.top, Label.outer, Label.scarf));
  const tailsOn = (...bottoms: number[]) =>
    findTails(view, top, intersect(lower, withLabels(view.labels, ...bottoms)));
  const tails = union(tailsOn(Label.legwear), tailsOn(Label.skirt, Label.dress));
  return { upper: union(upper, tails), lower: without(lower, tails) };
}

/** Moves the line between the halves onto the hem that the photo shows, and lifts the top and the arms off along it. */
export function partAtHem(view: View, labelled: Halves): Halves & { lifted: ColorPatch } {
  const { unit } = view;
  const halves = withTails(view, labelled);
  const arms = withLabels(view.labels, ...ARMS);
  const above = union(halves.upper, arms);
  const box = boundsAround(intersect(grow(halves.upper, 2), halves.lower), SURROUNDINGS * unit);
  const [thing, cloth] = [crop(above, box), crop(halves.lower, box)];
  const { coverage } = matte(narrow(view, box), thing, cloth, HEM);
  const both = union(thing, cloth);
  // Edges against the scene are no part of the question.
  const deepInside = shrink(both, 2);
  const isTop = union(intersect(threshold(coverage), deepInside), without(thing, deepInside));
  const smoothTop = threshold(maskedBlur(toPlane(isTop), both, RAGGED * unit));
  const lower = without(
    paste({ ...halves.lower, data: halves.lower.data.slice() }, without(both, smoothTop), box),
    arms,
  );
  const upper = without(union(halves.upper, halves.lower), lower);
  const lifted = nearMask(view, union(upper, arms), 3, (near, part) =>
    colorPatch(near, near.picture, soften(part, INSET)),
  );
  return { upper, lower, lifted };
}
