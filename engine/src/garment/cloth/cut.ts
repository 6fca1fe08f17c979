import { clamp, padBox, point } from '../../geometry/index.ts';
import {
  area,
  blurAt,
  boundsOf,
  crop,
  gapsBetween,
  grow,
  indexesOfRuns,
  runsAlongEdge,
  runsOf,
  sharedRuns,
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
function copyRuns(picture: Pixels, { origin, width, data }: Cloth, runs: number[], alpha: number): void {
  const from = new DataView(picture.data.buffer, picture.data.byteOffset, picture.data.length);
  const words = new DataView(data.buffer);
  for (let run = 0; run < runs.length; run += 2) {
    const y = Math.floor(runs[run] / width);
    let source = (3 * ((origin.y + y) * picture.width + origin.x + runs[run] - y * width)) | 0;
    for (let target = 4 * runs[run], end = 4 * runs[run + 1]; target < end; target += 4, source += 3)
      words.setInt32(
        target,
        from.getUint16(source, true) | (from.getUint8(source + 2) << 16) | (alpha << 24),
        true,
      );
  }
}

function softenEdge({ data }: Cloth, shape: Mask, runs: number[]): void {
  const edge = indexesOfRuns(runsAlongEdge(runs, shape, EDGE_REACH));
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
  const runs = runsOf(ownShape);
  copyRuns(picture, cloth, runs, 255);
  copyRuns(picture, cloth, sharedRuns(runsOf(source), gapsBetween(runs, box)), 0);
  softenEdge(cloth, ownShape, runs);
  extendCloth(cloth, source, bleed === undefined ? undefined : grow(ownShape, bleed));
  return cloth;
}
