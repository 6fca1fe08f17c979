import { clamp, padBox, point } from '../../geometry/index.ts';
import {
  area,
  blurAt,
  boundsOf,
  crop,
  grow,
  indexesIn,
  runsOf,
  shrink,
  without,
  type Mask,
  type Pixels,
} from '../../image/index.ts';
import { Refusal } from '../../refusal.ts';
import type { Cloth } from '../types.ts';
import { extendCloth } from './extend.ts';

/** Room for the soft edge, and for sampling across it. */
const MARGIN = 10;
/** Blurring and then steepening the outline rounds off its pixel steps. */
const EDGE_SIGMA = 1.1;
const EDGE_STEEPNESS = 2;
const EDGE_REACH = 1.5;

/** The runs are indexes into the cloth. */
function copyRuns(picture: Pixels, { origin, width, data }: Cloth, runs: number[]): void {
  const from = picture.data;
  const words = new DataView(data.buffer);
  for (let run = 0; run < runs.length; run += 2) {
    const y = Math.floor(runs[run] / width);
    let source = 3 * ((origin.y + y) * picture.width + origin.x + runs[run] - y * width);
    for (let index = runs[run], end = runs[run + 1]; index < end; index++, source += 3)
      words.setInt32(4 * index, from[source] | (from[source + 1] << 8) | (from[source + 2] << 16), true);
  }
}

function paintAlpha({ data }: Cloth, shape: Mask): void {
  const runs = runsOf(shape);
  for (let run = 0; run < runs.length; run += 2)
    for (let index = runs[run], end = runs[run + 1]; index < end; index++) data[4 * index + 3] = 255;
  const edge = indexesIn(without(grow(shape, EDGE_REACH), shrink(shape, EDGE_REACH)));
  const soft = blurAt(shape, edge, EDGE_SIGMA);
  for (let place = 0; place < edge.length; place++)
    data[4 * edge[place] + 3] = 255 * clamp(0.5 + EDGE_STEEPNESS * (soft[place] - 0.5), 0, 1) + 0.5;
}

/**
 * Cuts `shape` from the RGB picture. Only `known` pixels keep their colour; the rest continue them, all over
 * the cloth or, for one that is only shown, up to `bleed` pixels beyond the shape.
 */
export function cutCloth(picture: Pixels, shape: Mask, known: Mask, bleed?: number): Cloth {
  const bounds = boundsOf(shape);
  if (!bounds) throw new Refusal('garment_unclear');
  const box = padBox(bounds, MARGIN, picture);
  const { left, top, width, height } = box;
  const [ownShape, ownKnown] = [crop(shape, box), crop(known, box)];
  const cloth: Cloth = {
    origin: point(left, top),
    width,
    height,
    channels: 4,
    data: new Uint8Array(4 * width * height),
  };
  const source = area(ownKnown) ? ownKnown : ownShape;
  copyRuns(picture, cloth, runsOf(source));
  paintAlpha(cloth, ownShape);
  extendCloth(cloth, source, bleed === undefined ? undefined : grow(ownShape, bleed));
  return cloth;
}
