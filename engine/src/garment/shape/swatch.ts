import { mix, pointAt, type Point } from '../../geometry/index.ts';
import { sample, toRgb } from '../../image/index.ts';
import type { Cloth, Strip } from '../types.ts';

/** Reads a channel, from 0 to 1, at a share across from the outer edge and a share down. */
export type Swatch = (channel: number, across: number, along: number) => number;

export function swatchOf(cloth: Cloth, placeAt: (across: number, along: number) => Point): Swatch {
  const rgb = toRgb(cloth);
  return (channel, across, along) => {
    const { x, y } = placeAt(across, along);
    return sample(rgb[channel], x - cloth.origin.x, y - cloth.origin.y);
  };
}

export const onStrip = ({ outer, inner }: Strip, across: number, along: number): Point =>
  mix(pointAt(outer, along * (outer.length - 1)), pointAt(inner, along * (inner.length - 1)), across);

export const stripSwatch = (strip: Strip): Swatch =>
  swatchOf(strip.cloth, (across, along) => onStrip(strip, across, along));
