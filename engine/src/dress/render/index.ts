import { FOLD_SCALE, type Body, type ColorPatch } from '../../body/types.ts';
import { boxAround, padBox, smoothstep, type Box, type Point } from '../../geometry/index.ts';
import { blur, maskOf, pick, planeOf, type Plane } from '../../image/index.ts';
import { placesOf, shadingAt } from '../fit/strip.ts';
import type { Part, Vertex } from '../part.ts';
import { coverage } from './coverage.ts';
import { GRAIN_SPREAD, expose, grainAt } from './exposure.ts';
import { FIELDS, Field, rasterise } from './raster.ts';
import { readCloth } from './texture.ts';

/** No lens draws an edge sharper than this, in pixels. */
const EDGE_SIGMA = 0.55;
/** How far a crease shifts the print, in body units for each unit of log brightness. */
const CREASE_SHIFT = 0.012;
/** The share of the old clothes' creases that is carried over. */
const BORROWED_GAIN = 0.75;

function borrowing(body: Body, part: Part): (vertex: Vertex) => number {
  const labels = { width: body.width, height: body.height, data: body.labels };
  return ({ at }) => (part.borrowsFrom.includes(pick(labels, at)) ? BORROWED_GAIN : 0);
}

/** The log brightness of the old clothes' creases at a pixel, as far as it can be trusted. */
function oldCrease({ folds }: Body, x: number, y: number): number {
  const column = x - folds.left;
  const row = y - folds.top;
  if (column < 0 || column >= folds.width || row < 0 || row >= folds.height) return 0;
  const record = (row * folds.width + column) * 2;
  return ((folds.data[record] - 128) / FOLD_SCALE) * (folds.data[record + 1] / 255);
}

/** Fades inwards, since there is no cloth past the mesh. */
function meshCoverage(box: Box, fields: Float32Array): Plane {
  const { data } = blur(
    maskOf(box, (index) => fields[index * FIELDS + Field.triangle]),
    1.5 * EDGE_SIGMA,
  );
  return planeOf(box, (index) => smoothstep(0.45, 0.95, data[index]));
}

/** Draws one part at the photo's own resolution, lit as the photo is. `dim` is added to its log brightness. */
export function renderPart(body: Body, part: Part, dim = 0): ColorPatch {
  const box = padBox(boxAround(part.trim ?? part.outline ?? placesOf(part.mesh.flat())), 2, body);
  const { fields, footprints } = rasterise(part.mesh, box, borrowing(body, part));
  const softened = (outline: Point[]): Plane => blur(coverage(box, outline), EDGE_SIGMA);
  const solid = (part.outline ? softened(part.outline) : meshCoverage(box, fields)).data;
  const trim = part.trim ? softened(part.trim).data : solid;
  const gap = part.gap && softened(part.gap).data;
  const bytes = new Uint8ClampedArray(box.width * box.height * 4);
  const texel = new Float32Array(4);
  const { light } = body;

  for (let y = box.top, index = 0; y < box.top + box.height; y++) {
    for (let x = box.left; x < box.left + box.width; x++, index++) {
      const record = index * FIELDS;
      const triangle = fields[record + Field.triangle];
      if (!triangle || trim[index] + solid[index] < 0.004) continue;
      const borrowed = fields[record + Field.borrowed] * oldCrease(body, x, y);
      const shade =
        shadingAt(part.shading, fields[record + Field.across], fields[record + Field.along]) + borrowed;
      const shift =
        CREASE_SHIFT *
        body.unit *
        (borrowed + shadingAt(part.creases, fields[record + Field.across], fields[record + Field.along]));
      const sourceX = fields[record + Field.sourceX] + shift * footprints[triangle * 4 + 2];
      const sourceY = fields[record + Field.sourceY] + shift * footprints[triangle * 4 + 3];
      readCloth(part.cloth, sourceX, sourceY, footprints, triangle, texel);

      const brightness = Math.exp(shade + dim);
      const grain = (grainAt(x, y) * light.grain) / GRAIN_SPREAD;
      for (let channel = 0; channel < 3; channel++) {
        bytes[index * 4 + channel] = 255 * (expose(texel[channel], channel, brightness, light) + grain);
      }
      bytes[index * 4 + 3] =
        255 *
        (gap ? 1 - gap[index] : 1) *
        Math.max(solid[index], trim[index] * smoothstep(0.1, 0.9, texel[3]));
    }
  }
  return { ...box, data: new Uint8Array(bytes.buffer) };
}
